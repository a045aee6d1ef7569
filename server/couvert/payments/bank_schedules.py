"""The backoff of each bank, and the lease that lets one task at a time poll it."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, literal, select, update
from sqlalchemy.dialects.postgresql import insert

from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.encryption import compute_keyed_hash
from couvert.payments.models import DEFAULT_BANK_KEY, BankSchedule, Payment

# A payment or a bank is enqueued again when its task has not finished within this time.
TASK_LEASE = timedelta(seconds=30)
# The backoff doubles from one second with each failure, up to 2**6 = 64 seconds.
MAX_BACKOFF_EXPONENT = 6


def compute_bank_key(bank_id: str | None) -> UUID:
    """Return the key that groups the payments of a bank without naming it."""
    if bank_id is None:
        return DEFAULT_BANK_KEY
    return UUID(bytes=compute_keyed_hash("bank", bank_id)[:16])


def is_backing_off(bank_key: UUID) -> bool:
    is_waiting = exists().where(
        BankSchedule.id == bank_key,
        BankSchedule.failure_count > 0,
        BankSchedule.available_at > get_now(),
    )
    return db.session.scalars(select(is_waiting)).one()


def get_failure_count(bank_key: UUID) -> int:
    return db.session.scalar(select(BankSchedule.failure_count).filter_by(id=bank_key)) or 0


def record_failure(bank_key: UUID) -> None:
    failure_count = db.session.scalars(
        insert(BankSchedule)
        .values(id=bank_key, failure_count=1, available_at=get_now())
        .on_conflict_do_update(
            index_elements=["id"], set_={"failure_count": BankSchedule.failure_count + 1}
        )
        .returning(BankSchedule.failure_count)
    ).one()
    backoff = timedelta(seconds=2 ** min(failure_count - 1, MAX_BACKOFF_EXPONENT))
    db.session.execute(
        update(BankSchedule).filter_by(id=bank_key).values(available_at=get_now() + backoff)
    )


def record_response(bank_key: UUID) -> None:
    db.session.execute(
        update(BankSchedule)
        .where(BankSchedule.id == bank_key, BankSchedule.failure_count > 0)
        .values(failure_count=0)
    )


def lease_due_banks() -> Sequence[UUID]:
    """Lease each available bank that has a due payment, and return the keys."""
    now = get_now()
    due_banks = (
        select(Payment.bank_key, literal(now + TASK_LEASE))
        .where(Payment.next_poll_at <= now)
        .group_by(Payment.bank_key)
        .order_by(Payment.bank_key)
    )
    return db.session.scalars(
        insert(BankSchedule)
        .from_select(["id", "available_at"], due_banks)
        .on_conflict_do_update(
            index_elements=["id"],
            set_={"available_at": now + TASK_LEASE},
            where=BankSchedule.available_at <= now,
        )
        .returning(BankSchedule.id)
    ).all()


def set_lease(bank_key: UUID, duration: timedelta) -> None:
    """Set the bank's lease to expire after `duration`."""
    db.session.execute(
        update(BankSchedule).filter_by(id=bank_key).values(available_at=get_now() + duration)
    )
