from datetime import date
from enum import StrEnum

from sqlalchemy import ColumnElement, func
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from couvert.core.database import AccountId, Base, CreatedAt, PrimaryKey
from couvert.core.encrypted_types import EncryptedJson
from couvert.documents.models import OptionalUserId


class RepeatInterval(StrEnum):
    MONTHLY = "monthly"
    QUARTERLY = "quarterly"
    YEARLY = "yearly"


class InvoiceRepeat(Base):
    """Creates an open invoice for each period. An ended one stays, and can be started again."""

    __tablename__ = "invoice_repeats"

    id: Mapped[PrimaryKey]
    account_id: Mapped[AccountId] = mapped_column(index=True)
    added_by_id: Mapped[OptionalUserId]
    # The serialised value of each `InvoiceField` but the due date.
    details: Mapped[dict[str, str | None]] = mapped_column(EncryptedJson)
    interval: Mapped[RepeatInterval]
    # From 1 to 31. In a shorter month, the due date is the last day.
    day_of_month: Mapped[int]
    # The due date of the first invoice that has not been created yet.
    next_due_date: Mapped[date]
    # The last day on which an invoice can be due.
    end_date: Mapped[date | None]
    is_ended: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]

    @hybrid_property
    def is_active(self) -> bool:
        return not self.is_ended and self.next_due_date <= (self.end_date or date.max)

    @is_active.inplace.expression
    @classmethod
    def _build_is_active_condition(cls) -> ColumnElement[bool]:
        return ~cls.is_ended & (cls.next_due_date <= func.coalesce(cls.end_date, date.max))
