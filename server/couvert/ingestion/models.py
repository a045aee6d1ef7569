from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from couvert.core.database import AccountId, Base, CreatedAt
from couvert.core.encrypted_types import EncryptedText
from couvert.documents.models import DocumentId


class ExtractionStage(StrEnum):
    TEXT_LAYER = "text_layer"
    OCR = "ocr"


class ExtractionJob(Base):
    """Outstanding extraction work. A worker holds the row's lock while it runs the stage."""

    __tablename__ = "extraction_jobs"

    document_id: Mapped[DocumentId] = mapped_column(primary_key=True)
    account_id: Mapped[AccountId] = mapped_column(index=True)
    stage: Mapped[ExtractionStage]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # A job of `flask ingestion reprocess` changes no title, invoice or extraction status.
    is_reprocessing: Mapped[bool] = mapped_column(server_default="false")
    enqueued_at: Mapped[datetime]
    created_at: Mapped[CreatedAt]


class PendingBody(Base):
    """A mail's body that can become a document once the mail's attachments are read."""

    __tablename__ = "pending_bodies"

    # The client id of that document, so a message that is delivered twice adds only one.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[AccountId] = mapped_column(index=True)
    attachment_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    content: Mapped[str] = mapped_column(EncryptedText, deferred=True)
    sender_name: Mapped[str | None] = mapped_column(EncryptedText)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Set once it is known to be a document, if a limit of the plan leaves no room for it.
    is_refused: Mapped[bool] = mapped_column(default=False)
    enqueued_at: Mapped[datetime]
