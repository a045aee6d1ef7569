"""The outbox of e-mails that the relay has not accepted yet."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from couvert.core.clock import get_now
from couvert.core.database import Base, CreatedAt, PrimaryKey
from couvert.core.encrypted_types import EncryptedText


class OutboxMail(Base):
    __tablename__ = "outbox_mails"

    id: Mapped[PrimaryKey]
    account_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    content_json: Mapped[str] = mapped_column(EncryptedText)
    # A `Priority`.
    priority: Mapped[int] = mapped_column(server_default="3")
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_now)
    created_at: Mapped[CreatedAt]
