"""The fake bank's state, in an SQLite file that all processes share.

Like a real bank's, it is independent of Couvert's PostgreSQL and Redis. Times are Unix timestamps.
"""

import time
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date
from enum import StrEnum
from pathlib import Path
from uuid import UUID

from sqlalchemy import NullPool, create_engine, text
from sqlalchemy.orm import DeclarativeBase, Mapped, Session, mapped_column

from couvert.payments.gateway import PaymentNotice, PaymentStatus

LOCK_TIMEOUT_SECONDS = 30


class Record(DeclarativeBase):
    pass


class ConsentRecord(Record):
    """A consent. `code` is set from the customer's approval until it is exchanged for `token`."""

    __tablename__ = "consents"

    token: Mapped[str] = mapped_column(primary_key=True)
    code: Mapped[str | None] = mapped_column(unique=True)
    code_challenge: Mapped[str]
    redirect_uri: Mapped[str]
    bank_id: Mapped[str]
    iban: Mapped[str]
    expires_at: Mapped[float]


class PaymentRecord(Record):
    """A payment that reached the bank. While it is held, `settles_at` is None."""

    __tablename__ = "payments"

    payment_id: Mapped[UUID] = mapped_column(primary_key=True)
    consent_token: Mapped[str | None]
    creditor_name: Mapped[str]
    iban: Mapped[str]
    reference: Mapped[str | None]
    amount: Mapped[str]
    currency: Mapped[str]
    execution_date: Mapped[date]
    created_at: Mapped[float]
    sends_at: Mapped[float | None]
    settles_at: Mapped[float | None]
    rejection_message: Mapped[str | None]
    is_cancelled: Mapped[bool]

    @property
    def status(self) -> PaymentStatus:
        now = time.time()
        if self.is_cancelled:
            return PaymentStatus.CANCELLED
        if self.settles_at is not None and self.settles_at <= now:
            is_rejected = self.rejection_message is not None
            return PaymentStatus.REJECTED if is_rejected else PaymentStatus.EXECUTED
        if self.sends_at is not None and self.sends_at <= now:
            return PaymentStatus.SENT
        return PaymentStatus.PENDING


class NoticeRecord(Record):
    """The notice that a payment has while it is pending."""

    __tablename__ = "notices"

    payment_id: Mapped[UUID] = mapped_column(primary_key=True)
    notice: Mapped[PaymentNotice]


class Behavior(StrEnum):
    HOLD = "hold"
    AWAIT_APPROVAL = "await_approval"
    # Like a bank without an idempotency key: the outcome is unknown after the timeout.
    LOSE_RESPONSE = "lose_response"
    REJECT = "reject"
    EXECUTE_ON_DATE = "execute_on_date"
    TIME_OUT_BEFORE_ACCEPTING = "time_out_before_accepting"
    TIME_OUT_AFTER_ACCEPTING = "time_out_after_accepting"


class BehaviorRecord(Record):
    """How to treat the next new payment that matches `reference` and `consent_token`, where set."""

    __tablename__ = "behaviors"

    id: Mapped[int] = mapped_column(primary_key=True)
    behavior: Mapped[Behavior]
    reference: Mapped[str | None]
    consent_token: Mapped[str | None]


class RecordStore:
    def __init__(self, path: Path) -> None:
        self._engine = create_engine(
            f"sqlite:///{path}", poolclass=NullPool, connect_args={"timeout": LOCK_TIMEOUT_SECONDS}
        )
        with self.begin_transaction() as session:
            Record.metadata.create_all(session.connection())

    @contextmanager
    def begin_transaction(self) -> Iterator[Session]:
        """Yield a session that holds the file's write lock, and commit it."""
        with Session(self._engine, expire_on_commit=False) as session, session.begin():
            session.execute(text("PRAGMA synchronous = OFF"))
            session.execute(text("BEGIN IMMEDIATE"))
            yield session
