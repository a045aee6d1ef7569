from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from couvert.auth.models import User
from couvert.core.database import Base, CreatedAt, PrimaryKey


class OperatorActionKind(StrEnum):
    RECOVER_LOGIN = "recover_login"
    SUSPEND_USER = "suspend_user"
    REINSTATE_USER = "reinstate_user"
    TRANSFER_ACCOUNT = "transfer_account"


class OperatorAction(Base):
    """The log entry of one command. In a transfer, `user_id` is the new owner."""

    __tablename__ = "operator_actions"

    id: Mapped[PrimaryKey]
    operator_id: Mapped[str]
    kind: Mapped[OperatorActionKind]
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    account_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[CreatedAt]


class RecoveryStatus(StrEnum):
    PENDING = "pending"
    STOPPED = "stopped"
    COMPLETED = "completed"


class LoginRecovery(Base):
    """A user's latest recovery by letter.

    `password_hash` becomes the user's once the code of `challenge_id` confirms the new address.
    """

    __tablename__ = "login_recoveries"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    status: Mapped[RecoveryStatus] = mapped_column(default=RecoveryStatus.PENDING)
    code_hash: Mapped[bytes] = mapped_column(unique=True)
    stop_token_hash: Mapped[bytes] = mapped_column(unique=True)
    usable_from: Mapped[datetime]
    expires_at: Mapped[datetime]
    challenge_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("challenges.id", ondelete="SET NULL"), index=True
    )
    password_hash: Mapped[str | None]

    user: Mapped[User] = relationship()
