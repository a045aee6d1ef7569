"""Commands and queries on the fake bank, for the dev console and the tests."""

import time
from uuid import UUID

from sqlalchemy import delete, select

from couvert.payments.gateway import PaymentStatus
from couvert.swiss_payments.references import normalize_reference
from dev.fake_bank.records import (
    Behavior,
    BehaviorRecord,
    ConsentRecord,
    PaymentRecord,
    Record,
    RecordStore,
)

REJECTION_MESSAGE = "Daily payment limit exceeded."


class FakeBankControls:
    def __init__(self, store: RecordStore) -> None:
        self._store = store

    def set_next_behavior(
        self, behavior: Behavior, reference: str | None = None, consent_token: str | None = None
    ) -> None:
        """Apply `behavior` once, to the next new payment.

        `reference` and `consent_token` restrict it to a payment that has them, so that concurrent
        tests do not affect each other.
        """
        reference = normalize_reference(reference) if reference else None
        with self._store.begin_transaction() as session:
            session.add(
                BehaviorRecord(behavior=behavior, reference=reference, consent_token=consent_token)
            )

    def send_payment(self, payment_id: UUID) -> None:
        """Make a pending payment `sent` now, so that it can no longer be cancelled."""
        with self._store.begin_transaction() as session:
            session.get_one(PaymentRecord, payment_id).sends_at = time.time()

    def release_payment(self, payment_id: UUID) -> None:
        """Settle the payment now, also if it is held."""
        with self._store.begin_transaction() as session:
            session.get_one(PaymentRecord, payment_id).settles_at = time.time()

    def reject_payment(self, payment_id: UUID, message: str = REJECTION_MESSAGE) -> None:
        """Reject the payment now, unless its status is final."""
        with self._store.begin_transaction() as session:
            payment = session.get_one(PaymentRecord, payment_id)
            if payment.status in (PaymentStatus.PENDING, PaymentStatus.SENT):
                payment.rejection_message = message
                payment.settles_at = time.time()

    def expire_consent(self, consent_token: str) -> None:
        """Expire the consent at the bank. Couvert detects the expiry on its next call."""
        with self._store.begin_transaction() as session:
            session.get_one(ConsentRecord, consent_token).expires_at = time.time()

    def list_payments(self, reference: str | None = None) -> list[PaymentRecord]:
        """Return the payments that reached the bank, oldest first."""
        statement = select(PaymentRecord).order_by(PaymentRecord.created_at)
        if reference:
            statement = statement.where(PaymentRecord.reference == normalize_reference(reference))
        with self._store.begin_transaction() as session:
            return list(session.scalars(statement))

    def list_held_payments(self) -> list[PaymentRecord]:
        return [
            payment
            for payment in self.list_payments()
            if payment.settles_at is None and not payment.is_cancelled
        ]

    def clear_state(self) -> None:
        with self._store.begin_transaction() as session:
            for table in Record.metadata.sorted_tables:
                session.execute(delete(table))
