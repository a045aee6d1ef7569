from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select, text

from couvert.accounts.models import Account, Plan, RedirectStatus
from couvert.core.clock import get_now
from couvert.core.database import Base, db
from couvert.deletion.tasks import enqueue_due_purges, purge_account
from couvert.subscriptions.lifecycle import upgrade_plan
from dev.fake_bank.scenarios import execute_payment
from tests.factories.accounts import (
    PASSWORD,
    create_account,
    create_business_account,
    create_client,
    create_member,
    create_user,
    get_owner_membership,
)
from tests.factories.documents import (
    create_document,
    create_partner,
    create_recent_search,
    create_tag,
)
from tests.factories.payment_files import create_payment_file
from tests.factories.payments import (
    create_accepted_payment,
    create_bank_account,
    create_invoice,
    create_paid_invoice,
    create_top_up,
)
from tests.support.events import capture_events
from tests.support.mailbox import list_subjects, read_last_mail
from tests.support.tasks import pop_queued_tasks, run_queued_tasks

OWNER_EMAIL = "anna@example.ch"
OPERATOR_EMAIL = "operator@office.couvert.example"


def create_filled_account():
    account = create_account()
    client = create_client(account)
    document = create_document(account, tags=[create_tag(account)])
    client.post(f"/documents/{document.id}/comments", json={"clientId": uuid4(), "text": "Paid"})
    client.post(f"/documents/{document.id}/read")
    create_partner(account)
    create_recent_search(get_owner_membership(account))
    create_paid_invoice(account)
    create_payment_file(get_owner_membership(account), create_invoice(account))
    create_top_up(account, "80.00")
    execute_payment(create_accepted_payment(account))
    upgrade_plan(account.id, Plan.STANDARD)
    run_queued_tasks()
    return account


def create_due_account(**columns):
    return create_account(create_user(OWNER_EMAIL), deletion_due_at=get_now(), **columns)


def read_stored_data(settings):
    """Return every row and file. The hashes that prevent reuse of an address are kept forever."""
    rows = {
        name: sorted(db.session.scalars(text(f"SELECT entry::text FROM {name} AS entry")))
        for name in Base.metadata.tables.keys() - {"issued_postbox_addresses"}
    }
    return rows, sorted(settings.storage_directory.rglob("*"))


def request_deletion(account):
    body = {"password": PASSWORD, "includesLogin": True}
    create_client(account).post("/account/deletion", json=body)


def run_purges():
    enqueue_due_purges()
    run_queued_tasks()


def list_account_ids():
    return db.session.scalars(select(Account.id)).all()


def test_purge_leaves_exactly_the_rows_and_files_of_other_accounts(settings, time_machine):
    create_filled_account()
    expected_data = read_stored_data(settings)
    request_deletion(create_filled_account())

    time_machine.move_to(get_now() + timedelta(days=30))
    run_purges()

    assert read_stored_data(settings) == expected_data


def test_every_account_column_cascades_from_the_account():
    delete_rules = {
        table.name: [key.ondelete for key in table.c.account_id.foreign_keys]
        for table in Base.metadata.sorted_tables
        if "account_id" in table.c
    }

    assert delete_rules == {name: ["CASCADE"] for name in delete_rules}


def test_request_cancelled_on_day_29_deletes_nothing(time_machine):
    account = create_account()
    document_id = create_document(account, content=b"%PDF-1.7 policy").id
    request_deletion(account)
    time_machine.move_to(get_now() + timedelta(days=29))
    run_purges()

    create_client(account).delete("/account/deletion")
    time_machine.shift(timedelta(days=2))
    run_purges()

    assert create_client(account).get(f"/documents/{document_id}/file").data == b"%PDF-1.7 policy"


def test_cancellation_stops_a_purge_that_is_already_queued():
    account = create_due_account()
    enqueue_due_purges()

    create_client(account).delete("/account/deletion")
    run_queued_tasks()

    assert list_account_ids() == [account.id]


def test_periodic_task_deletes_files_whose_task_was_lost(settings):
    account = create_due_account()
    create_document(account)
    purge_account(account.id)
    pop_queued_tasks()

    run_purges()

    assert list(settings.storage_directory.iterdir()) == []


def test_purge_emits_a_revocation_to_each_member():
    user = create_member(create_business_account(deletion_due_at=get_now())).user

    with capture_events(user) as events:
        run_purges()

    assert [event["type"] for event in events] == ["membership_revoked"]


def test_purge_notifies_the_operator_that_redirecting_ends():
    create_due_account(redirect_status=RedirectStatus.ACTIVE, redirect_code="K7M2X9PQ")

    run_purges()

    assert list_subjects(OPERATOR_EMAIL) == ["Mail redirecting stopped: K7M2X9PQ"]


def test_unsettled_payment_delays_the_purge_and_is_given_as_the_reason():
    account = create_due_account()
    create_accepted_payment(account, bank_account=create_bank_account(account))

    run_purges()

    assert list_account_ids() == [account.id]
    assert "a payment that is not yet settled" in read_last_mail(OWNER_EMAIL)


def test_balance_delays_the_purge_and_is_given_as_the_reason():
    account = create_due_account()
    create_top_up(account, "50.00")

    run_purges()

    assert list_account_ids() == [account.id]
    assert "There is still money in the transaction account" in read_last_mail(OWNER_EMAIL)


def test_suspension_of_the_owner_delays_the_purge_and_is_given_as_the_reason():
    account = create_account(
        create_user(OWNER_EMAIL, suspended_at=get_now()), deletion_due_at=get_now()
    )

    run_purges()

    assert list_account_ids() == [account.id]
    assert "while your login is suspended" in read_last_mail(OWNER_EMAIL)


def test_operator_is_notified_of_a_delay_once():
    account = create_due_account()
    create_top_up(account, "50.00")

    run_purges()
    run_purges()

    assert list_subjects(OPERATOR_EMAIL) == [f"Deletion delayed: account {account.id}"]
