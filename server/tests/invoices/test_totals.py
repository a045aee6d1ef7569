from datetime import date

import pytest

from couvert.core.database import db
from couvert.invoices.changes import set_status
from couvert.invoices.models import InvoiceStatus
from couvert.swiss_payments.currency import Currency
from tests.factories.accounts import create_account
from tests.factories.payments import create_invoice, create_payment


@pytest.fixture
def add_paid_invoice(account):
    def add_invoice(paid_date, amount, owning_account=account, **values):
        invoice = create_invoice(owning_account, amount=amount, **values)
        set_status(invoice, InvoiceStatus.PAID, date.fromisoformat(paid_date))
        db.session.commit()

    return add_invoice


def get_paid_years(client):
    return client.get("/invoices/totals").json["paidYears"]


def build_total(invoice_count, **amounts):
    sums = [{"currency": currency, "amount": amount} for currency, amount in amounts.items()]
    return {"invoiceCount": invoice_count, "sums": sums}


def test_years_are_split_at_new_year_and_listed_latest_first(owner_client, add_paid_invoice):
    add_paid_invoice("2026-01-01", "0.10")
    add_paid_invoice("2026-12-31", "1670.20")
    add_paid_invoice("2027-01-01", "80.00")

    assert [(year["year"], year["total"]) for year in get_paid_years(owner_client)] == [
        (2027, build_total(1, CHF="80.00")),
        (2026, build_total(2, CHF="1670.30")),
    ]


def test_year_has_a_total_for_each_month(owner_client, add_paid_invoice):
    add_paid_invoice("2026-02-01", "10.00")
    add_paid_invoice("2026-02-28", "5.50")

    [year] = get_paid_years(owner_client)

    assert year["months"] == [build_total(0), build_total(2, CHF="15.50"), *[build_total(0)] * 10]


def test_currencies_are_summed_separately(owner_client, add_paid_invoice):
    add_paid_invoice("2026-03-05", "354.00", currency=Currency.EUR)
    add_paid_invoice("2026-03-06", "80.00")

    assert get_paid_years(owner_client)[0]["total"] == build_total(2, CHF="80.00", EUR="354.00")


def test_invoice_without_an_amount_is_counted_and_not_summed(owner_client, add_paid_invoice):
    add_paid_invoice("2026-03-05", None)

    assert get_paid_years(owner_client)[0]["total"] == build_total(1)


def test_totals_omit_other_accounts(owner_client, add_paid_invoice):
    add_paid_invoice("2026-03-05", "80.00", create_account())

    assert get_paid_years(owner_client) == []


def test_scheduled_total_omits_open_and_paid_invoices(
    owner_client, account, bank_account, add_paid_invoice
):
    add_paid_invoice("2026-03-05", "1.00")
    create_invoice(account, amount="2.00")
    create_payment(account, create_invoice(account, amount="30.00"), bank_account)
    create_payment(account, create_invoice(account, amount="400.00"), bank_account)

    assert owner_client.get("/invoices/totals").json["scheduled"] == build_total(2, CHF="430.00")


def test_list_is_limited_to_the_requested_year(owner_client, add_paid_invoice):
    for paid_date in ("2025-12-31", "2026-01-01", "2026-12-31", "2027-01-01"):
        add_paid_invoice(paid_date, "80.00")

    items = owner_client.get("/invoices?status=paid&year=2026").json["items"]

    assert [item["statusDate"] for item in items] == ["2026-12-31", "2026-01-01"]
