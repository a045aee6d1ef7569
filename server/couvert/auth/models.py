from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from couvert.auth.postal_address import EncryptedPostalAddress, PostalAddress
from couvert.core.database import Base, CreatedAt, PrimaryKey
from couvert.core.encrypted_types import EncryptedText
from couvert.core.translations import Language


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(EncryptedText)
    email_hash: Mapped[bytes] = mapped_column(unique=True)
    name: Mapped[str] = mapped_column(EncryptedText)
    password_hash: Mapped[str]
    password_change_client_id: Mapped[UUID | None]
    language: Mapped[Language]
    iso_birth_date: Mapped[str | None] = mapped_column(EncryptedText)
    private_address: Mapped[PostalAddress | None] = mapped_column(EncryptedPostalAddress)
    address_verified: Mapped[bool] = mapped_column(default=False)
    # Both are None for a login of release 1.0.0, which showed no terms.
    terms_accepted_at: Mapped[datetime | None]
    terms_version: Mapped[str | None]
    deletion_due_at: Mapped[datetime | None]
    suspended_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]


class SessionKind(StrEnum):
    APP = "app"
    WEB = "web"


class UserSession(Base):
    """A sign-in on one device. Deleting the row revokes it."""

    __tablename__ = "user_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    kind: Mapped[SessionKind]
    # A request that repeats this id and its credentials gets this session again.
    client_id: Mapped[UUID | None]
    # Release 1.0.0 stored neither name.
    device_name: Mapped[str | None] = mapped_column(EncryptedText)
    browser_name: Mapped[str | None] = mapped_column(EncryptedText)
    last_used_at: Mapped[datetime]
    created_at: Mapped[CreatedAt]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class ChallengePurpose(StrEnum):
    REGISTRATION = "registration"
    SIGN_IN = "sign_in"
    PASSWORD_RESET = "password_reset"
    EMAIL_CHANGE = "email_change"


class Challenge(Base):
    """A pending request that the code sent to `email` confirms.

    A challenge without `code_hash` accepts no code. It is issued when a request does not apply
    to `email`, so that the response does not reveal whether the address is registered.

    `client_id` identifies the request that sent the latest code. `session` is the result of the
    confirmation; it is kept for a client whose response was lost.
    """

    __tablename__ = "challenges"

    id: Mapped[PrimaryKey]
    client_id: Mapped[UUID | None] = mapped_column(index=True)
    purpose: Mapped[ChallengePurpose]
    email: Mapped[str] = mapped_column(EncryptedText)
    language: Mapped[Language]
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    code_hash: Mapped[bytes | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    sent_at: Mapped[datetime]
    session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True
    )

    session: Mapped[UserSession | None] = relationship()
