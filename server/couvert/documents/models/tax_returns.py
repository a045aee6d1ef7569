from sqlalchemy.orm import Mapped, mapped_column

from couvert.core.database import Base
from couvert.documents.models.columns import DocumentId


class DismissedTaxHint(Base):
    """The sender of the certificate `document_id` is not expected to send one for `tax_year`."""

    __tablename__ = "dismissed_tax_hints"

    document_id: Mapped[DocumentId] = mapped_column(primary_key=True)
    tax_year: Mapped[int] = mapped_column(primary_key=True)
