from decimal import Decimal

import pytest
from sqlalchemy import select

from couvert.accounts.models import Account
from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.deletion.tasks import enqueue_due_purges
from tests.factories.accounts import create_account, create_user
from tests.factories.payments import create_funded_account, create_top_up
from tests.support.tasks import run_queued_tasks


@pytest.fixture
def delayed_account(app):
    account = create_account(create_user("anna@example.ch"), deletion_due_at=get_now())
    create_top_up(account, "50.00")
    return account


def run_command(app, arguments):
    return app.test_cli_runner().invoke(args=f"deletion {arguments}", catch_exceptions=False)


def test_list_names_the_owner_the_reason_and_the_balance(app, delayed_account):
    result = run_command(app, "list-delayed")

    assert result.output == f"{delayed_account.id}\tanna@example.ch\tremaining_balance\t50.00\n"


def test_recorded_payout_lets_the_purge_proceed(app, delayed_account):
    run_command(app, f"record-payout {delayed_account.id} 50")

    enqueue_due_purges()
    run_queued_tasks()

    assert db.session.scalars(select(Account.id)).all() == []


def test_payout_of_another_amount_is_refused(app, delayed_account):
    result = run_command(app, f"record-payout {delayed_account.id} 20")

    assert result.output == "Error: AMOUNT is 20.00, but the balance is 50.00\n"


def test_payout_needs_a_deletion_request(app):
    account = create_funded_account("50.00")

    result = run_command(app, f"record-payout {account.id} 50")

    assert (result.exit_code, account.balance_chf) == (1, Decimal("50.00"))
