from datetime import date, datetime
from uuid import uuid4

import pytest

from couvert.core.clock import ZURICH
from couvert.documents.models import DocumentSource
from couvert.swiss_payments.currency import Currency
from tests.factories.accounts import (
    create_account,
    create_business_account,
    create_client,
    create_member,
)
from tests.factories.documents import create_document
from tests.factories.payment_batches import create_bill, create_regular_iban, post_review
from tests.factories.payments import (
    QR_REFERENCE,
    create_invoice,
    create_paid_invoice,
    create_payment,
)
from tests.support.statements import record_statements

OTHER_QR_IBAN = "CH0530998000771204456"


def list_payable_ids(response):
    return [item["invoice"]["id"] for item in response.json["payable"]]


def list_exclusions(response):
    return [(item["invoice"]["id"], item["reason"]) for item in response.json["excluded"]]


def test_invoices_are_reviewed_soonest_due_first(account, owner_client):
    undated = create_bill(account, 1)
    later = create_bill(account, 2, due_date=date(2030, 2, 1))
    sooner = create_bill(account, 3, due_date=date(2030, 1, 1))

    response = post_review(owner_client, [undated, later, sooner])

    assert list_payable_ids(response) == [str(sooner.id), str(later.id), str(undated.id)]


@pytest.mark.parametrize("slip_values", [{"confidence": 0.5}, {"amount": None}, {"iban": None}])
def test_invoice_with_a_field_to_check_is_excluded(account, owner_client, slip_values):
    invoice = create_invoice(account, **slip_values)

    assert list_exclusions(post_review(owner_client, [invoice])) == [
        (str(invoice.id), "needs_check")
    ]


def test_duplicate_of_a_paid_invoice_is_excluded(account, owner_client):
    create_paid_invoice(account, reference=QR_REFERENCE)
    invoice = create_invoice(account, reference=QR_REFERENCE)

    response = post_review(owner_client, [invoice])

    assert list_exclusions(response) == [(str(invoice.id), "possible_duplicate")]


def test_new_iban_is_excluded(account, owner_client):
    create_paid_invoice(account)
    invoice = create_invoice(account, iban=OTHER_QR_IBAN)

    assert list_exclusions(post_review(owner_client, [invoice])) == [(str(invoice.id), "new_iban")]


def test_second_copy_in_the_selection_is_excluded(account, owner_client):
    first, second = (create_invoice(account, reference=QR_REFERENCE) for _ in range(2))

    response = post_review(owner_client, [second, first])

    assert list_exclusions(response) == [(str(second.id), "duplicate_in_selection")]


def test_copy_of_an_excluded_invoice_is_payable(account, owner_client):
    uncertain = create_invoice(account, reference=QR_REFERENCE, confidence=0.5)
    certain = create_invoice(account, reference=QR_REFERENCE)

    assert list_payable_ids(post_review(owner_client, [uncertain, certain])) == [str(certain.id)]


def test_two_unknown_ibans_of_similar_creditors_are_both_excluded(account, owner_client):
    first = create_invoice(account, creditor_name="Muster AG")
    second = create_invoice(account, creditor_name="Mu5ter Inkasso", iban=OTHER_QR_IBAN)

    assert list_exclusions(post_review(owner_client, [first, second])) == [
        (str(first.id), "other_iban_in_selection"),
        (str(second.id), "other_iban_in_selection"),
    ]


def test_two_known_ibans_of_one_creditor_are_payable(account, owner_client):
    create_paid_invoice(account)
    create_paid_invoice(account, iban=OTHER_QR_IBAN)
    invoices = [create_invoice(account), create_invoice(account, iban=OTHER_QR_IBAN)]

    assert len(post_review(owner_client, invoices).json["payable"]) == 2


def test_first_payment_is_payable_with_its_warning(account, owner_client):
    document = create_document(
        account, source=DocumentSource.EMAIL, mail_from_address="bills@quickmail.example"
    )

    [item] = post_review(owner_client, [create_invoice(account, document)]).json["payable"]

    assert [(warning["kind"], warning["mail"]["fromAddress"]) for warning in item["warnings"]] == [
        ("first_payment", "bills@quickmail.example")
    ]


def test_changed_details_are_payable_with_their_warning():
    account = create_business_account()
    invoice = create_invoice(account)
    member_client = create_client(account, create_member(account).user)
    member_client.patch(f"/invoices/{invoice.id}", json={"version": 1, "amount": "800.00"})

    [item] = post_review(create_client(account), [invoice]).json["payable"]

    assert [warning["kind"] for warning in item["warnings"]] == ["changed_details"]


def test_eur_invoice_names_why_the_balance_cannot_pay_it(account, owner_client):
    invoice = create_bill(account, 1, currency=Currency.EUR)

    [item] = post_review(owner_client, [invoice]).json["payable"]

    assert item["transactionAccountError"] == "transaction_account_chf_only"


def test_due_date_on_a_sunday_offers_the_friday(account, time_machine):
    time_machine.move_to(datetime(2027, 1, 11, 9, tzinfo=ZURICH))
    invoice = create_invoice(account, due_date=date(2027, 1, 17))

    [item] = post_review(create_client(account), [invoice]).json["payable"]

    assert item["earlierBusinessDay"] == "2027-01-15"


def test_scheduled_invoice_is_unavailable(account, owner_client, invoice):
    create_payment(account, invoice)

    assert post_review(owner_client, [invoice]).json["unavailableInvoiceIds"] == [str(invoice.id)]


def test_invoice_of_another_account_is_unavailable(owner_client):
    invoice = create_invoice(create_account())

    assert post_review(owner_client, [invoice]).json == {
        "payable": [],
        "excluded": [],
        "unavailableInvoiceIds": [str(invoice.id)],
    }


def test_more_than_500_invoices_are_refused(owner_client):
    body = {"invoiceIds": [uuid4() for _ in range(501)]}

    assert owner_client.post("/payments/review", json=body).status_code == 422


def test_review_of_100_invoices_takes_as_many_statements_as_one_of_two(account, owner_client):
    create_paid_invoice(account)
    invoices = [create_invoice(account, iban=create_regular_iban(999), reference=None)] + [
        create_bill(account, index, document=create_document(account, source=DocumentSource.EMAIL))
        for index in range(99)
    ]
    invoice_ids = [invoice.id for invoice in invoices]

    with record_statements() as statements_for_two:
        owner_client.post("/payments/review", json={"invoiceIds": invoice_ids[:2]})
    with record_statements() as statements_for_all:
        response = owner_client.post("/payments/review", json={"invoiceIds": invoice_ids})

    assert len(response.json["payable"]) == 99
    assert len(statements_for_all) == len(statements_for_two)
