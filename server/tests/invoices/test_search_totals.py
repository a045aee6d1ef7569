from datetime import date

import pytest

from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.invoices.changes import set_status
from couvert.invoices.models import InvoiceStatus
from couvert.swiss_payments.currency import Currency
from tests.factories.accounts import create_account
from tests.factories.documents import create_document, create_partner, create_tag
from tests.factories.payments import (
    REGULAR_IBAN,
    create_invoice,
    create_invoices,
    create_payment,
    create_slip,
)
from tests.factories.repeats import create_manual_invoice
from tests.support.statements import record_statements


def set_paid(invoice, paid_date="2026-06-01"):
    set_status(invoice, InvoiceStatus.PAID, date.fromisoformat(paid_date))
    db.session.commit()


def create_premium(account, amount, currency=Currency.CHF, **columns):
    document = create_document(account, title="Premium", **columns)
    return create_invoice(account, document, amount=amount, currency=currency)


def get_totals(client, query="", **filters):
    return client.post("/search/invoice-totals", json={"query": query, "filters": filters}).json


def get_sums(total):
    return {item["currency"]: item["amount"] for item in total["sums"]}


def test_total_covers_more_matches_than_a_page_holds(account, owner_client):
    for _ in range(31):
        set_paid(create_premium(account, "472.10"))
    set_paid(create_invoice(account, amount="80.00"))

    paid = get_totals(owner_client, "premium")["paid"]

    assert (paid["invoiceCount"], get_sums(paid)) == (31, {"CHF": "14635.10"})


def test_statuses_and_currencies_are_summed_separately(account, owner_client, bank_account):
    set_paid(create_premium(account, "1.00"))
    set_paid(create_premium(account, "20.00", Currency.EUR))
    create_payment(account, create_premium(account, "300.00"), bank_account)
    create_premium(account, "4000.00")

    totals = get_totals(owner_client, "premium")

    assert [get_sums(totals[name]) for name in ("paid", "scheduled", "unpaid")] == [
        {"CHF": "1.00", "EUR": "20.00"},
        {"CHF": "300.00"},
        {"CHF": "4000.00"},
    ]


def test_unpaid_alternative_slips_are_counted_and_not_summed(account, owner_client):
    slips = [create_slip(amount) for amount in ("900.00", "450.00", "450.00")]
    set_paid(create_invoices(create_document(account), slips)[0])

    totals = get_totals(owner_client)

    assert (get_sums(totals["paid"]), get_sums(totals["unpaid"])) == ({"CHF": "900.00"}, {})
    assert totals["uncountedSlipCount"] == 2


def test_bills_of_two_creditors_in_one_document_are_summed(account, owner_client):
    other_slip = create_slip("20.00", creditor_name="Fonaris", iban=REGULAR_IBAN, reference=None)
    create_invoices(create_document(account), [create_slip("1.00"), other_slip])

    assert get_sums(get_totals(owner_client)["unpaid"]) == {"CHF": "21.00"}


def test_date_filter_selects_last_years_documents(account, owner_client):
    set_paid(create_premium(account, "472.10", document_date=date(2026, 12, 4)))
    set_paid(create_premium(account, "495.85", document_date=date(2027, 1, 4)))

    totals = get_totals(owner_client, "premium", dateFrom="2026-01-01", dateTo="2026-12-31")

    assert get_sums(totals["paid"]) == {"CHF": "472.10"}


def test_paid_total_is_split_by_the_year_of_the_paid_date(account, owner_client):
    set_paid(create_premium(account, "472.10", document_date=date(2026, 11, 4)), "2026-12-31")
    set_paid(create_premium(account, "495.85", document_date=date(2026, 12, 4)), "2027-01-01")
    set_paid(create_manual_invoice(account, amount="20.00", message="Premium"), "2026-01-01")

    paid_years = get_totals(owner_client, "premium")["paidYears"]

    assert [(item["year"], get_sums(item["total"])) for item in paid_years] == [
        (2027, {"CHF": "495.85"}),
        (2026, {"CHF": "492.10"}),
    ]


def test_instalments_without_a_total_are_summed(account, owner_client):
    create_invoices(create_document(account), [create_slip("450.00"), create_slip("450.00")])

    assert get_sums(get_totals(owner_client)["unpaid"]) == {"CHF": "900.00"}


def test_document_in_the_trash_is_not_summed(account, owner_client):
    invoice = create_premium(account, "472.10")
    invoice.document.deleted_at = get_now()
    set_paid(invoice)

    assert get_totals(owner_client, "premium")["paid"]["invoiceCount"] == 0


@pytest.mark.parametrize(
    ("query", "filters", "expected_count"),
    [
        ("ceresiana", {}, 1),
        ("1670.00", {}, 1),
        ("premium", {}, 0),
        ("", {"type": "invoice"}, 1),
        ("", {"type": "other"}, 0),
        ("", {"dateTo": "2026-06-01"}, 1),
        ("", {"dateFrom": "2026-06-02"}, 0),
    ],
)
def test_criteria_apply_to_a_payment_without_a_document(
    account, owner_client, query, filters, expected_count
):
    set_paid(create_manual_invoice(account), "2026-06-01")
    create_manual_invoice(create_account())

    assert get_totals(owner_client, query, **filters)["documentlessCount"] == expected_count


def test_payment_without_a_document_has_no_tag(account, owner_client):
    create_manual_invoice(account)

    assert get_totals(owner_client, tagIds=[create_tag(account).id])["documentlessCount"] == 0


def test_partner_total_adds_its_documents_and_its_payments_without_one(account, owner_client):
    partner = create_partner(account, "Immobiliare Ceresiana")
    set_paid(create_premium(account, "30.00", sender_partner_id=partner.id))
    set_paid(create_manual_invoice(account))

    assert get_sums(get_totals(owner_client, partnerId=partner.id)["paid"]) == {"CHF": "1700.00"}


def test_creditors_name_outranks_a_shared_iban(account, owner_client):
    create_partner(account, "Immobiliare Ceresiana SA")
    collector = create_partner(account, "Inkasso AG", iban=REGULAR_IBAN)
    create_manual_invoice(account, amount="1.00")
    create_manual_invoice(account, amount="20.00", creditorName="Unknown name")

    assert get_sums(get_totals(owner_client, partnerId=collector.id)["unpaid"]) == {"CHF": "20.00"}


def test_matching_payments_without_a_document_are_listed(account, owner_client):
    invoice = create_manual_invoice(account)
    create_manual_invoice(account, creditorName="Annina Derungs")

    page = owner_client.post("/search/documentless-invoices", json={"query": "ceresiana"}).json

    assert [item["id"] for item in page["items"]] == [str(invoice.id)]


def test_statement_count_does_not_depend_on_the_matches(account, owner_client):
    def count_statements():
        create_premium(account, "1.00")
        create_manual_invoice(account, message="Premium")
        with record_statements() as statements:
            get_totals(owner_client, "premium")
        return len(statements)

    assert count_statements() == count_statements()
