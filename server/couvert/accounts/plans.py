"""The plans' limits and the counters that enforce them."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import case, or_, select, update

from couvert.accounts.errors import StarterAllowanceUsedError, StorageLimitReachedError
from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.accounts.models import Account, AccountType, Plan
from couvert.core.database import db

BYTES_PER_GIGABYTE = 1024**3
STARTER_UPLOAD_LIMIT = 25


@dataclass(frozen=True)
class PlanLimits:
    storage_bytes: int
    upload_count: int | None = None
    allows_redirecting: bool = False


PLAN_LIMITS = {
    Plan.FREE: PlanLimits(1 * BYTES_PER_GIGABYTE),
    Plan.STARTER: PlanLimits(2 * BYTES_PER_GIGABYTE, upload_count=STARTER_UPLOAD_LIMIT),
    Plan.STANDARD: PlanLimits(20 * BYTES_PER_GIGABYTE, allows_redirecting=True),
    Plan.PREMIUM: PlanLimits(100 * BYTES_PER_GIGABYTE, allows_redirecting=True),
}
INITIAL_PLANS = {AccountType.PRIVATE: Plan.FREE, AccountType.BUSINESS: Plan.STARTER}


def get_free_storage_bytes(account: Account) -> int:
    return max(0, PLAN_LIMITS[account.plan].storage_bytes - account.storage_used_bytes)


def reserve_quota(account_id: UUID, size_bytes: int, document_count: int = 1) -> None:
    """Count `document_count` new documents, of `size_bytes` in total, against the plan.

    Call it in the transaction that inserts the documents. One conditional `UPDATE` checks and
    counts, so concurrent callers cannot pass a limit together.

    Raises:
        StarterAllowanceUsedError: If a starter account would exceed `STARTER_UPLOAD_LIMIT`.
        StorageLimitReachedError: If `size_bytes` exceeds the plan's remaining storage.
    """
    is_starter = Account.plan == Plan.STARTER
    upload_count = Account.starter_uploads_used + case((is_starter, document_count), else_=0)
    fits_allowance = or_(~is_starter, upload_count <= STARTER_UPLOAD_LIMIT)
    storage_bytes = Account.storage_used_bytes + size_bytes
    storage_limit = case(
        *((Account.plan == plan, limits.storage_bytes) for plan, limits in PLAN_LIMITS.items())
    )
    updated_id = db.session.scalar(
        update(Account)
        .where(Account.id == account_id, fits_allowance, storage_bytes <= storage_limit)
        .values(starter_uploads_used=upload_count, storage_used_bytes=storage_bytes)
        .returning(Account.id)
    )
    if updated_id is None:
        if db.session.execute(select(fits_allowance).where(Account.id == account_id)).scalar_one():
            raise StorageLimitReachedError(f"{size_bytes} bytes exceed the remaining storage")
        raise StarterAllowanceUsedError("Starter allowance used")
    _emit_usage_changed(account_id)


def add_storage(account_id: UUID, size_bytes: int) -> None:
    """Record `size_bytes` without a limit, for documents that are always delivered."""
    db.session.execute(
        update(Account)
        .where(Account.id == account_id)
        .values(storage_used_bytes=Account.storage_used_bytes + size_bytes)
    )
    _emit_usage_changed(account_id)


def release_storage(account_id: UUID, size_bytes: int) -> None:
    """Free the `size_bytes` of a deleted document. The starter counter never decreases."""
    add_storage(account_id, -size_bytes)


def _emit_usage_changed(account_id: UUID) -> None:
    # The event would reveal the arrival of a hidden document to a member with assigned access.
    emit_account_event(account_id, AccountEvent.ACCOUNT_CHANGED, viewer_ids=())
