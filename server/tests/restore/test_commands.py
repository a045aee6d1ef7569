import logging
from datetime import timedelta
from uuid import uuid4

import pytest

from couvert.accounts.members import revoke_member
from couvert.accounts.models import Account, Plan
from couvert.accounts.queries import get_owner
from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.deletion.tasks import enqueue_due_purges
from couvert.subscriptions.lifecycle import upgrade_plan
from couvert.subscriptions.queries import get_latest_bill
from tests.factories.accounts import (
    create_account,
    create_business_account,
    create_client,
    create_member,
    create_user,
    get_owner_membership,
)
from tests.factories.payments import (
    create_bank_account,
    create_funded_account,
    create_invoice,
    create_payment,
    post_payment,
)
from tests.support.invoices import list_warning_kinds
from tests.support.mailbox import list_subjects, read_last_mail
from tests.support.tasks import run_queued_tasks


@pytest.fixture
def run_command(app):
    def invoke_command(arguments):
        db.session.commit()
        result = app.test_cli_runner().invoke(args=f"restore {arguments}", catch_exceptions=False)
        db.session.expire_all()
        return result

    return invoke_command


def run_purges():
    enqueue_due_purges()
    run_queued_tasks()
    db.session.expunge_all()


def list_logged_ids(caplog, message):
    return [record.id for record in caplog.records if record.message == message]


def test_prepare_ends_every_session(run_command):
    client = create_client(create_account())

    run_command("prepare")

    assert client.get("/me").status_code == 401


def test_open_invoice_warns_of_a_second_payment(run_command):
    account = create_funded_account("100.00")
    invoice = create_invoice(account)

    run_command("prepare")

    response = create_client(account).get(f"/invoices/{invoice.id}")
    assert "possible_duplicate" in list_warning_kinds(response)
    assert post_payment(create_client(account), invoice).status_code == 409


def test_unsubmitted_payment_counts_as_attempted(run_command):
    account = create_account()
    payment = create_payment(account, bank_account=create_bank_account(account))

    run_command("prepare")

    assert payment.submission_attempt_count == 1


def test_deletion_that_may_have_been_cancelled_is_postponed(run_command):
    account_id = create_account(deletion_due_at=get_now() - timedelta(hours=1)).id

    run_command("prepare")
    run_purges()

    assert db.session.get(Account, account_id) is not None


def test_numbers_of_lost_bills_are_not_reused(run_command):
    account = create_account()

    run_command("prepare")
    upgrade_plan(account.id, Plan.STANDARD)

    assert get_latest_bill(account.id).number > 110_000


def test_revocation_is_logged_with_its_id(caplog):
    caplog.set_level(logging.INFO)
    account = create_business_account()
    member = create_member(account)

    revoke_member(get_owner_membership(account), member.id)
    db.session.commit()

    assert list_logged_ids(caplog, "Member revoked") == [member.id]


def test_member_is_revoked_again(run_command):
    account = create_business_account()
    member = create_member(account)

    run_command(f"revoke-members {uuid4()} {member.id}")

    assert create_client(account, member.user).get("/documents").status_code == 404


def test_owner_is_not_revoked(run_command):
    owner = get_owner_membership(create_business_account())

    result = run_command(f"revoke-members {owner.id}")

    assert "transfer-account" in result.output


def test_account_and_login_are_purged_again(run_command, caplog):
    caplog.set_level(logging.INFO)
    account = create_account()
    account_id, user_id = account.id, get_owner(account.id).id

    run_command(f"purge {account_id} {user_id}")
    run_purges()

    assert list_logged_ids(caplog, "Account purged") == [account_id]
    assert list_logged_ids(caplog, "Login purged") == [user_id]


def test_users_are_notified_of_the_time_of_the_backup(run_command):
    create_user("anna@example.ch")

    run_command("notify-users 2027-01-09T13:30+00:00")

    assert "09.01.2027, 14:30" in " ".join(read_last_mail("anna@example.ch").split())


def test_user_whose_login_is_purged_again_is_not_told(run_command):
    user = create_user("anna@example.ch")
    run_command(f"purge {user.id}")

    run_command("notify-users 2027-01-09T13:30+00:00")

    assert list_subjects("anna@example.ch") == []
