from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from couvert.core.database import Base
from couvert.documents.models import DocumentId


class ExtractionStage(StrEnum):
    TEXT_LAYER = "text_layer"
    OCR = "ocr"


class ExtractionJob(Base):
    """Outstanding extraction work. A worker holds the row's lock while it runs the stage."""

    __tablename__ = "extraction_jobs"

    document_id: Mapped[DocumentId] = mapped_column(primary_key=True)
    stage: Mapped[ExtractionStage]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # A job of `flask ingestion reprocess` changes no title, invoice or extraction status.
    is_reprocessing: Mapped[bool] = mapped_column(server_default="false")
    enqueued_at: Mapped[datetime]
