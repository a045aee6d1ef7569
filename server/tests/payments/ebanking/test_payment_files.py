from datetime import date, timedelta
from functools import partial

import pytest
from lxml import etree
from sqlalchemy import func, select, text

from couvert.core.clock import get_now, get_today
from couvert.core.database import db
from couvert.payments.ebanking.models import PaymentFile
from couvert.swiss_payments.address import Address
from couvert.swiss_payments.currency import Currency
from tests.factories.accounts import (
    create_account,
    create_business_account,
    create_client,
    create_member,
)
from tests.factories.payment_files import (
    DEBTOR_IBAN,
    build_export_body,
    download_file,
    post_payment_file,
)
from tests.factories.payments import QR_IBAN, REGULAR_IBAN, create_invoice, post_payment
from tests.support.concurrency import run_concurrently

GERMAN_IBAN = "DE89370400440532013000"


def read_texts(client, export_response, tag):
    root = etree.fromstring(download_file(client, export_response).data)
    return [element.text for element in root.iter(f"{{*}}{tag}")]


def count_files():
    return db.session.scalar(select(func.count()).select_from(PaymentFile))


def get_detail(client, invoice):
    return client.get(f"/invoices/{invoice.id}").json


def test_export_needs_no_bank_and_no_balance():
    account = create_account()
    client = create_client(account)

    response = post_payment_file(client, create_invoice(account))

    assert response.status_code == 201
    assert read_texts(client, response, "IBAN") == [DEBTOR_IBAN, QR_IBAN]


def test_selection_becomes_one_file_with_each_date_and_amount(account, owner_client):
    due_date = get_today() + timedelta(days=20)
    hotel_invoice = create_invoice(
        account,
        amount="354.00",
        currency=Currency.EUR,
        creditor_name="Hotel Adler",
        iban=GERMAN_IBAN,
        reference=None,
        due_date=due_date,
    )

    response = post_payment_file(owner_client, hotel_invoice, create_invoice(account))

    assert read_texts(owner_client, response, "InstdAmt") == ["80.00", "354.00"]
    assert read_texts(owner_client, response, "Dt") == [str(get_today()), str(due_date)]


def test_confirmed_execution_date_is_written(owner_client, invoice):
    execution_date = str(get_today() + timedelta(days=3))
    confirmations = {str(invoice.id): {"executionDate": execution_date}}

    response = post_payment_file(owner_client, invoice, confirmations=confirmations)

    assert read_texts(owner_client, response, "Dt") == [execution_date]


def test_due_date_beyond_the_limit_gives_the_latest_execution_date(account, owner_client):
    invoice = create_invoice(account, due_date=date(2099, 1, 1))
    expected_date = get_detail(owner_client, invoice)["latestExecutionDate"]

    response = post_payment_file(owner_client, invoice)

    assert read_texts(owner_client, response, "Dt") == [expected_date]


def test_invoice_that_is_named_twice_is_written_once(owner_client, invoice):
    response = post_payment_file(owner_client, invoice, invoice)

    assert read_texts(owner_client, response, "NbOfTxs") == ["1"]


def test_download_is_the_same_after_an_edit(owner_client, invoice, time_machine):
    response = post_payment_file(owner_client, invoice)
    expected_content = download_file(owner_client, response).data
    time_machine.move_to(get_now() + timedelta(days=2))

    edit = owner_client.patch(f"/invoices/{invoice.id}", json={"version": 2, "amount": "95.00"})

    assert edit.status_code == 200
    assert download_file(owner_client, response).data == expected_content


def test_concurrent_retries_get_one_file(account, invoice):
    body = build_export_body(invoice)
    requests = [partial(create_client(account).post, "/payment-files", json=body) for _ in range(3)]

    responses = run_concurrently(requests)

    assert len({response.json["id"] for response in responses}) == 1


def test_concurrent_exports_of_one_invoice_create_one_file(account, invoice):
    requests = [
        partial(create_client(account).post, "/payment-files", json=build_export_body(invoice))
        for _ in range(2)
    ]

    responses = run_concurrently(requests)

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_client_id_of_an_export_from_another_iban_is_refused(owner_client, invoice):
    body = build_export_body(invoice)
    owner_client.post("/payment-files", json=body)

    response = owner_client.post("/payment-files", json=body | {"debtorIban": REGULAR_IBAN})

    assert response.json["code"] == "conflict"


def test_stored_file_is_encrypted(owner_client, invoice):
    post_payment_file(owner_client, invoice)

    row = db.session.execute(text("SELECT content, debtor_iban FROM payment_files")).one()

    assert DEBTOR_IBAN.encode() not in b"".join(row)


def test_invoice_stays_open_with_the_export_date(owner_client, invoice):
    post_payment_file(owner_client, invoice)

    exported_invoice = get_detail(owner_client, invoice)["invoice"]

    assert exported_invoice["status"] == "open"
    assert exported_invoice["exportDate"] == str(get_today())


def test_history_records_the_export(owner_client, invoice):
    post_payment_file(owner_client, invoice)

    event = owner_client.get(f"/documents/{invoice.document_id}").json["history"][-1]

    assert (event["kind"], event["actorName"]) == ("payment_file_exported", "Anna Keller")


def test_invoice_offers_its_file_again(owner_client, invoice):
    response = post_payment_file(owner_client, invoice)

    assert get_detail(owner_client, invoice)["paymentFile"] == response.json


def test_file_is_not_offered_once_another_of_its_invoices_is_paid(account, owner_client, invoice):
    other_invoice = create_invoice(account)
    post_payment_file(owner_client, invoice, other_invoice)

    owner_client.post(f"/invoices/{other_invoice.id}/mark-paid")

    assert get_detail(owner_client, invoice)["paymentFile"] is None


def test_debtor_iban_is_remembered_in_normalised_form(owner_client, invoice):
    post_payment_file(owner_client, invoice, debtorIban=" ch56 0483 5012 3456 7800 9 ")

    assert owner_client.get("/payment-files/defaults").json == {"debtorIban": DEBTOR_IBAN}


def test_debtor_iban_is_not_offered_to_another_member():
    account = create_business_account()
    post_payment_file(create_client(account), create_invoice(account))
    member_client = create_client(account, create_member(account).user)

    assert member_client.get("/payment-files/defaults").json == {"debtorIban": None}


@pytest.mark.parametrize(
    ("debtor_iban", "expected_code"),
    [
        (" ", "required"),
        ("CH5604835012345678008", "invalid_iban"),
        (GERMAN_IBAN, "debtor_iban_not_swiss"),
        (QR_IBAN, "debtor_iban_is_qr_iban"),
    ],
)
def test_unusable_debtor_iban_is_named(owner_client, invoice, debtor_iban, expected_code):
    response = post_payment_file(owner_client, invoice, debtorIban=debtor_iban)

    assert (response.status_code, response.json["fields"]) == (422, {"debtorIban": expected_code})


@pytest.mark.parametrize(
    ("slip_values", "expected_fields"),
    [
        ({"amount": None}, {"amount": "required"}),
        ({"creditor_address": Address(country="CH")}, {"creditorTown": "required"}),
        ({"creditor_name": "🙂"}, {"creditorName": "invalid"}),
    ],
)
def test_invalid_invoice_prevents_the_whole_export(
    account, owner_client, invoice, slip_values, expected_fields
):
    response = post_payment_file(owner_client, invoice, create_invoice(account, **slip_values))

    assert (response.status_code, response.json["fields"]) == (422, expected_fields)
    assert count_files() == 0


def test_outdated_version_is_refused(owner_client, invoice):
    confirmations = {str(invoice.id): {"invoiceVersion": invoice.version - 1}}

    response = post_payment_file(owner_client, invoice, confirmations=confirmations)

    assert response.json["code"] == "invoice_changed"


def test_scheduled_invoice_is_refused(owner_client, invoice):
    post_payment(owner_client, invoice)

    assert post_payment_file(owner_client, invoice).json["code"] == "invoice_status_conflict"


def test_unverified_address_is_refused():
    account = create_account(address_verified=False)

    response = post_payment_file(create_client(account), create_invoice(account))

    assert response.json["code"] == "address_not_verified"
