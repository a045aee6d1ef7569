from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest

from couvert.accounts.errors import StarterAllowanceUsedError, StorageLimitReachedError
from couvert.accounts.models import Plan
from couvert.accounts.plans import add_storage, release_storage, reserve_quota
from couvert.core.database import db
from tests.factories.accounts import create_account

STORAGE_LIMITS = [
    (Plan.FREE, 1_000_000_000),
    (Plan.STARTER, 2_000_000_000),
    (Plan.STANDARD, 20_000_000_000),
    (Plan.PREMIUM, 100_000_000_000),
]


def test_starter_accepts_the_25th_document():
    account = create_account(plan=Plan.STARTER, starter_uploads_used=24)

    reserve_quota(account.id, size_bytes=1000)

    assert (account.starter_uploads_used, account.storage_used_bytes) == (25, 1000)


@pytest.mark.parametrize(("used_count", "document_count"), [(25, 1), (24, 2)])
def test_starter_refuses_more_than_25_documents(used_count, document_count):
    account = create_account(plan=Plan.STARTER, starter_uploads_used=used_count)

    with pytest.raises(StarterAllowanceUsedError, match="Starter allowance used"):
        reserve_quota(account.id, size_bytes=1000, document_count=document_count)


@pytest.mark.parametrize("plan", [Plan.FREE, Plan.STANDARD, Plan.PREMIUM])
def test_other_plans_leave_the_starter_counter_unchanged(plan):
    account = create_account(plan=plan, starter_uploads_used=25)

    reserve_quota(account.id, size_bytes=1000)

    assert account.starter_uploads_used == 25


@pytest.mark.parametrize(("plan", "limit_bytes"), STORAGE_LIMITS)
def test_storage_is_accepted_up_to_the_limit_of_the_plan(plan, limit_bytes):
    account = create_account(plan=plan, storage_used_bytes=limit_bytes - 1000)
    reserve_quota(account.id, size_bytes=1000)

    with pytest.raises(StorageLimitReachedError):
        reserve_quota(account.id, size_bytes=1)


def test_exempt_document_passes_the_storage_limit():
    account = create_account(storage_used_bytes=1_000_000_000)

    add_storage(account.id, size_bytes=1000)

    assert account.storage_used_bytes == 1_000_001_000


def test_deletion_frees_storage_but_no_upload():
    account = create_account(plan=Plan.STARTER, starter_uploads_used=25, storage_used_bytes=3000)

    release_storage(account.id, size_bytes=1000)

    assert (account.starter_uploads_used, account.storage_used_bytes) == (25, 2000)


def test_one_of_ten_concurrent_reservations_gets_the_last_upload(app):
    account_id = create_account(plan=Plan.STARTER, starter_uploads_used=24).id
    barrier = Barrier(10)

    def reserve_upload():
        with app.app_context():
            barrier.wait()
            reserve_quota(account_id, size_bytes=1000)
            db.session.commit()

    with ThreadPoolExecutor(10) as executor:
        futures = [executor.submit(reserve_upload) for _ in range(10)]

    errors = [type(future.exception()) for future in futures if future.exception()]
    assert errors == [StarterAllowanceUsedError] * 9
