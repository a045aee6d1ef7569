from datetime import date
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from couvert.accounts.models import NotificationKind
from couvert.core.database import AccountId, Base


class SentReminder(Base):
    """Exists once a reminder is queued. A new due date or a renewed consent gets a new one."""

    __tablename__ = "sent_reminders"

    kind: Mapped[NotificationKind] = mapped_column(primary_key=True)
    # The id of the invoice, the payment or the bank account.
    subject_id: Mapped[UUID] = mapped_column(primary_key=True)
    event_date: Mapped[date] = mapped_column(primary_key=True)
    account_id: Mapped[AccountId] = mapped_column(index=True)
