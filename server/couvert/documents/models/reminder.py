from datetime import date

from sqlalchemy import ColumnElement, Index, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from couvert.core.database import Base
from couvert.core.encrypted_types import EncryptedText
from couvert.documents.models.columns import DocumentId, UserId


class DocumentReminder(Base):
    """One user's reminder on a document. The row stays after it was sent, to show its note."""

    __tablename__ = "document_reminders"
    __table_args__ = (
        Index(
            "ix_document_reminders_pending",
            "due_date",
            postgresql_where=text("due_date IS DISTINCT FROM last_due_date"),
        ),
    )

    document_id: Mapped[DocumentId] = mapped_column(primary_key=True)
    author_id: Mapped[UserId] = mapped_column(primary_key=True)
    due_date: Mapped[date]
    # The `due_date` for which it was last sent. Only a yearly reminder then gets a new `due_date`.
    last_due_date: Mapped[date | None]
    note: Mapped[str | None] = mapped_column(EncryptedText)
    repeats_yearly: Mapped[bool]

    @hybrid_property
    def is_pending(self) -> bool:
        return self.due_date != self.last_due_date

    @is_pending.inplace.expression
    @classmethod
    def _build_pending_condition(cls) -> ColumnElement[bool]:
        return cls.due_date.is_distinct_from(cls.last_due_date)
