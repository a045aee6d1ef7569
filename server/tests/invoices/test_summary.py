from datetime import date

import pytest

from couvert.swiss_payments.currency import Currency
from dev.fake_bank.scenarios import reject_payment
from tests.factories.payments import create_accepted_payment, create_invoice, create_payment


@pytest.fixture(autouse=True)
def move_to_saturday(time_machine):
    time_machine.move_to("2027-01-09 12:00Z")


def get_summary(client, *names):
    summary = client.get("/invoices/summary").json
    return tuple(summary[name] for name in names)


def test_account_without_invoices_has_zero_totals(owner_client):
    assert get_summary(owner_client, "openCount", "openChf", "openEur") == (0, "0.00", "0.00")


@pytest.mark.parametrize(
    ("due_date", "expected_period"),
    [
        (date(2027, 1, 8), "overdue"),
        (date(2027, 1, 9), "this_week"),
        (date(2027, 1, 10), "this_week"),
        (date(2027, 1, 11), "next_week"),
        (date(2027, 1, 24), "in_two_weeks"),
        (date(2027, 1, 25), "later"),
        (None, "later"),
    ],
)
def test_amount_counts_in_the_week_of_its_due_date(
    account, owner_client, due_date, expected_period
):
    create_invoice(account, amount="80.00", due_date=due_date)

    [totals] = get_summary(owner_client, "periodTotals")

    assert [total for total in totals if total["amountChf"] != "0.00"] == [
        {"period": expected_period, "amountChf": "80.00"}
    ]


def test_euros_are_not_added_to_francs(account, owner_client):
    create_invoice(account, amount="186.40", due_date=date(2027, 1, 5))
    create_invoice(account, amount="80.00")
    create_invoice(account, amount="50.00", currency=Currency.EUR, due_date=date(2027, 1, 5))

    totals = get_summary(owner_client, "openChf", "overdueChf", "openEur", "overdueEur")

    assert totals == ("266.40", "186.40", "50.00", "50.00")


def test_invoice_without_an_amount_is_counted(account, owner_client):
    create_invoice(account, amount=None)

    assert get_summary(owner_client, "openCount", "openChf") == (1, "0.00")


def test_scheduled_invoice_is_neither_open_nor_overdue(account, owner_client):
    create_payment(account, create_invoice(account, due_date=date(2027, 1, 5)))

    assert get_summary(owner_client, "openCount", "overdueCount") == (0, 0)


def test_failed_invoice_past_its_due_date_counts_as_overdue(account, owner_client):
    invoice = create_invoice(account, due_date=date(2027, 1, 5))
    reject_payment(create_accepted_payment(account, invoice), "Account closed")

    assert get_summary(owner_client, "openCount", "failedCount", "overdueCount") == (0, 1, 1)
