from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, DateTime, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship
from sqlalchemy.types import BigInteger

from couvert.auth.models import User
from couvert.auth.postal_address import EncryptedPostalAddress, PostalAddress
from couvert.core.database import AccountId, Base, CreatedAt, PrimaryKey
from couvert.core.encrypted_types import EncryptedText


class AccountType(StrEnum):
    PRIVATE = "private"
    BUSINESS = "business"


class Plan(StrEnum):
    FREE = "free"
    STARTER = "starter"
    STANDARD = "standard"
    PREMIUM = "premium"


class RedirectStatus(StrEnum):
    OFF = "off"
    REQUESTED = "requested"
    ACTIVE = "active"


class Role(StrEnum):
    OWNER = "owner"
    ADMIN = "admin"
    MEMBER = "member"


class MemberAccess(StrEnum):
    FULL = "full"
    ASSIGNED = "assigned"
    READ_ONLY = "read_only"


class MembershipStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    REVOKED = "revoked"


class NotificationKind(StrEnum):
    NEW_MAIL = "new_mail"
    DOCUMENT_FORWARDED = "document_forwarded"
    DOCUMENT_REMINDER = "document_reminder"
    INVOICE_DUE = "invoice_due"
    PAYMENT_FAILED = "payment_failed"
    PAYMENT_OVERDUE = "payment_overdue"
    CONSENT_EXPIRING = "consent_expiring"


class MailRefusalCause(StrEnum):
    STARTER_ALLOWANCE = "starter_allowance"
    STORAGE_LIMIT = "storage_limit"
    RATE_LIMIT = "rate_limit"


class Account(Base):
    __tablename__ = "accounts"
    __table_args__ = (CheckConstraint("balance_chf >= 0", name="balance_not_negative"),)

    id: Mapped[PrimaryKey]
    client_id: Mapped[UUID | None]
    type: Mapped[AccountType]
    name: Mapped[str] = mapped_column(EncryptedText)
    business_address: Mapped[PostalAddress | None] = mapped_column(EncryptedPostalAddress)
    postbox_email: Mapped[str] = mapped_column(EncryptedText)
    postbox_email_hash: Mapped[bytes] = mapped_column(unique=True)
    plan: Mapped[Plan]
    starter_uploads_used: Mapped[int] = mapped_column(default=0)
    last_index_number: Mapped[int] = mapped_column(default=0, server_default="0")
    storage_used_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    # The latest incoming message that a limit refused, and the storage that was free then.
    mail_refusal_cause: Mapped[MailRefusalCause | None]
    mail_refusal_free_bytes: Mapped[int | None] = mapped_column(BigInteger)
    mail_refused_at: Mapped[datetime | None]
    mail_refusal_notified_at: Mapped[datetime | None]
    redirect_status: Mapped[RedirectStatus] = mapped_column(default=RedirectStatus.OFF)
    redirect_address: Mapped[PostalAddress | None] = mapped_column(EncryptedPostalAddress)
    redirect_code: Mapped[str] = mapped_column(unique=True)
    balance_chf: Mapped[Decimal] = mapped_column(default=Decimal("0.00"))
    deletion_due_at: Mapped[datetime | None]
    deletion_delay_notified_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]


class Membership(Base):
    """A user's role in an account. An invitation is a membership that has no user yet."""

    __tablename__ = "memberships"
    __table_args__ = (
        CheckConstraint("role = 'member' OR access = 'full'", name="admin_has_full_access"),
        Index("ix_memberships_account_id", "account_id"),
        Index(
            "uq_memberships_active_user",
            "user_id",
            "account_id",
            unique=True,
            postgresql_where=text("status = 'active'"),
        ),
        Index(
            "uq_memberships_owner",
            "account_id",
            unique=True,
            postgresql_where=text("role = 'owner'"),
        ),
        Index(
            "uq_memberships_pending_invitation",
            "account_id",
            "invited_email_hash",
            unique=True,
            postgresql_where=text("status = 'invited'"),
        ),
    )

    id: Mapped[PrimaryKey]
    account_id: Mapped[AccountId]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    role: Mapped[Role]
    status: Mapped[MembershipStatus]
    may_pay_invoices: Mapped[bool] = mapped_column(default=False)
    access: Mapped[MemberAccess] = mapped_column(default=MemberAccess.FULL, server_default="full")
    # Incremented when a document becomes hidden from the member. The app then erases its cache.
    visibility_version: Mapped[int] = mapped_column(default=0, server_default="0")
    # The request and the member that sent the latest link. Release 1.0.0 stored neither.
    client_id: Mapped[UUID | None]
    inviter_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("memberships.id", ondelete="SET NULL"), index=True
    )
    invited_email: Mapped[str | None] = mapped_column(EncryptedText)
    invited_email_hash: Mapped[bytes | None]
    invite_token_hash: Mapped[bytes | None] = mapped_column(unique=True)
    invited_at: Mapped[CreatedAt]

    account: Mapped[Account] = relationship()
    user: Mapped[User | None] = relationship()


class IssuedPostboxAddress(Base):
    """The keyed hash of a postbox address. It outlives the account, which prevents reuse."""

    __tablename__ = "issued_postbox_addresses"

    address_hash: Mapped[bytes] = mapped_column(primary_key=True)


class BlockedSender(Base):
    """A From address whose mail goes to the trash."""

    __tablename__ = "blocked_senders"
    __table_args__ = (UniqueConstraint("account_id", "address_hash"),)

    id: Mapped[PrimaryKey]
    account_id: Mapped[AccountId]
    address: Mapped[str] = mapped_column(EncryptedText)
    address_hash: Mapped[bytes]


class PendingRegistration(Base):
    """The registration form, held until the code of `challenge_id` confirms it."""

    __tablename__ = "pending_registrations"

    id: Mapped[PrimaryKey]
    challenge_id: Mapped[UUID] = mapped_column(
        ForeignKey("challenges.id", ondelete="CASCADE"), unique=True
    )
    name: Mapped[str] = mapped_column(EncryptedText)
    iso_birth_date: Mapped[str] = mapped_column(EncryptedText)
    address: Mapped[PostalAddress] = mapped_column(EncryptedPostalAddress)
    password_hash: Mapped[str]


class AddressLetter(Base):
    """A user's latest verification letter. `code_hash` is None until the letter is printed.

    `sent_at` lies in the future while the letter limit postpones the letter. `earlier_sent_times`
    holds the `sent_at` of the letters that this one replaced, oldest first.
    """

    __tablename__ = "address_letters"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    client_id: Mapped[UUID | None]
    code_hash: Mapped[bytes | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    sent_at: Mapped[datetime]
    earlier_sent_times: Mapped[list[datetime]] = mapped_column(ARRAY(DateTime(timezone=True)))


class NewMailNotification(Base):
    """When a user was last notified of new mail in an account."""

    __tablename__ = "new_mail_notifications"

    account_id: Mapped[AccountId] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    sent_at: Mapped[datetime]


class NotificationOptOut(Base):
    __tablename__ = "notification_opt_outs"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[NotificationKind] = mapped_column(primary_key=True)
