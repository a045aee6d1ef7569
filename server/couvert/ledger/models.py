from collections.abc import Iterable
from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from couvert.core.database import AccountId, Base, CreatedAt, PrimaryKey
from couvert.core.encrypted_types import EncryptedText
from couvert.swiss_payments.camt.transactions import DetailLevel, MessageType


class MovementKind(StrEnum):
    """A reversed top-up is a negative `TOP_UP`. `PAYOUT` empties the balance before a purge."""

    TOP_UP = "topup"
    PAYMENT = "payment"
    REFUND = "refund"
    PAYOUT = "payout"


class ReviewReason(StrEnum):
    UNKNOWN_REFERENCE = "unknown_reference"
    NOT_CHF = "not_chf"
    BATCH_WITHOUT_DETAILS = "batch_without_details"
    SUM_MISMATCH = "sum_mismatch"
    POSSIBLE_DUPLICATE = "possible_duplicate"
    REVERSAL_NOT_COVERED = "reversal_not_covered"
    UNEXPLAINED_DEBIT = "unexplained_debit"
    UNMATCHED_RETURN = "unmatched_return"


class TransactionMovement(Base):
    """One change of `Account.balance_chf`, by the signed `amount`."""

    __tablename__ = "transaction_movements"
    __table_args__ = (
        UniqueConstraint("payment_id", "kind"),
        Index("ix_transaction_movements_list", "account_id", "booking_date", "sequence_number"),
    )

    id: Mapped[PrimaryKey]
    account_id: Mapped[AccountId]
    kind: Mapped[MovementKind]
    amount: Mapped[Decimal]
    booking_date: Mapped[date]
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    reference: Mapped[str | None] = mapped_column(EncryptedText)
    creditor_name: Mapped[str | None] = mapped_column(EncryptedText)
    payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"))
    invoice_id: Mapped[UUID | None] = mapped_column(ForeignKey("invoices.id"), index=True)
    deduplication_key: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[CreatedAt]


class TopUpReference(Base):
    """The personal reference by which a bank transfer reaches an account."""

    __tablename__ = "top_up_references"

    account_id: Mapped[AccountId] = mapped_column(primary_key=True)
    reference: Mapped[str] = mapped_column(unique=True)


class StatementTransaction(Base):
    """A booking on the operator's collection account. Its row prevents a second import.

    It belongs to no account and outlives a purge. It therefore keeps `reference` and `description`
    only while it has a `review_reason`.
    """

    __tablename__ = "statement_transactions"
    __table_args__ = (
        Index(
            "ix_statement_transactions_review",
            "review_reason",
            postgresql_where=text("review_reason IS NOT NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    deduplication_key: Mapped[str] = mapped_column(unique=True)
    entry_id: Mapped[str | None] = mapped_column(index=True)
    uetr: Mapped[str | None] = mapped_column(index=True)
    # None in a row that release 1.0.0 imported.
    message_type: Mapped[MessageType | None]
    detail_level: Mapped[DetailLevel]
    # The SHA-256 of the file. None in a row that release 1.0.0 imported.
    file_digest: Mapped[str | None]
    is_batch_total: Mapped[bool]
    is_reversal: Mapped[bool]
    # Whether both a statement and a notification have stated it, under the same ids.
    is_restated: Mapped[bool] = mapped_column(default=False, server_default="false")
    # Negative for a debit.
    amount: Mapped[Decimal]
    # What the payer ordered, if the bank states it. It excludes fees, and is never negative.
    instructed_amount: Mapped[Decimal | None]
    currency: Mapped[str]
    booking_date: Mapped[date | None]
    value_date: Mapped[date] = mapped_column(index=True)
    # The payment whose debit or return this is.
    payment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("payments.id", ondelete="SET NULL"), index=True
    )
    review_reason: Mapped[ReviewReason | None]
    reference: Mapped[str | None] = mapped_column(EncryptedText)
    # `CamtTransaction.order_ids`, one a line.
    order_ids: Mapped[str | None] = mapped_column(EncryptedText)
    description: Mapped[str | None] = mapped_column(EncryptedText)
    imported_at: Mapped[CreatedAt]

    def add_order_ids(self, order_ids: Iterable[str]) -> None:
        all_ids = dict.fromkeys([*(self.order_ids or "").splitlines(), *order_ids])
        self.order_ids = "\n".join(all_ids) or None

    def mark_reviewed(self) -> None:
        """Clear `review_reason` and the values that identify the payer."""
        self.review_reason = None
        self.reference = None
        self.order_ids = None
        self.description = None
