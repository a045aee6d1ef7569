from datetime import UTC, datetime

import pytest

from couvert.accounts.models import Plan
from couvert.subscriptions.lifecycle import upgrade_plan
from couvert.subscriptions.queries import get_latest_bill
from tests.factories.accounts import create_account, create_user
from tests.support.billing import collect_on, import_file
from tests.support.tasks import run_queued_tasks

__all__ = ["collect_on", "import_file"]


@pytest.fixture
def account(app, time_machine):
    time_machine.move_to(datetime(2027, 1, 9, 12, tzinfo=UTC))
    return create_account(create_user("anna@example.ch"))


@pytest.fixture
def bill(account):
    """CHF 119.00, due on 8 February 2027. Unless it is paid, the plan's last day is 9 April."""
    upgrade_plan(account.id, Plan.STANDARD)
    run_queued_tasks()
    return get_latest_bill(account.id)
