from datetime import date
from uuid import UUID

import pytest

from couvert.accounts.models import Account, Plan
from couvert.core.database import db
from couvert.subscriptions.queries import get_latest_bill, list_overdue_bills
from tests.factories.billing import build_billing_statement
from tests.support.billing import collect_on, import_file

__all__ = ["collect_on", "import_file"]


@pytest.fixture
def account(release):
    return db.session.get_one(Account, UUID(release.accounts["business"]))


def test_bill_of_the_release_is_not_collected(account, import_file, collect_on):
    import_file(build_billing_statement("2027-01-01", "2027-06-01"))

    collect_on("2027-02-18", "2027-03-26", "2027-06-02")

    assert (account.plan, get_latest_bill(account.id).reminder_count) == (Plan.STANDARD, 0)
    assert list_overdue_bills(account.id) == []


def test_operator_collects_a_bill_of_the_release_with_60_days(app, account, collect_on):
    collect_on("2027-06-01")

    app.test_cli_runner().invoke(args="subscriptions collect 10001")

    assert get_latest_bill(account.id).deadline == date(2027, 7, 31)
