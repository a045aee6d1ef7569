import pytest

from couvert.accounts.errors import StarterAllowanceUsedError, StorageLimitReachedError
from couvert.accounts.models import Plan
from couvert.accounts.plans import add_storage, release_storage, reserve_quota
from couvert.core.database import db
from tests.factories.accounts import create_account
from tests.support.concurrency import run_concurrently

GIGABYTE = 1024**3
STORAGE_LIMITS = [
    (Plan.FREE, GIGABYTE),
    (Plan.STARTER, 2 * GIGABYTE),
    (Plan.STANDARD, 20 * GIGABYTE),
    (Plan.PREMIUM, 100 * GIGABYTE),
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
    account = create_account(storage_used_bytes=GIGABYTE)

    add_storage(account.id, size_bytes=1000)

    assert account.storage_used_bytes == GIGABYTE + 1000


def test_deletion_frees_storage_but_no_upload():
    account = create_account(plan=Plan.STARTER, starter_uploads_used=25, storage_used_bytes=3000)

    release_storage(account.id, size_bytes=1000)

    assert (account.starter_uploads_used, account.storage_used_bytes) == (25, 2000)


def test_one_of_ten_concurrent_reservations_gets_the_last_upload(app):
    account_id = create_account(plan=Plan.STARTER, starter_uploads_used=24).id

    def reserve_upload():
        with app.app_context():
            try:
                reserve_quota(account_id, size_bytes=1000)
            except StarterAllowanceUsedError:
                return "refused"
            db.session.commit()
            return "accepted"

    assert sorted(run_concurrently([reserve_upload] * 10)) == ["accepted"] + ["refused"] * 9
