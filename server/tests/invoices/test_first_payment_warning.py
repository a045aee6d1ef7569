import pytest

from couvert.documents.models import DocumentSource
from couvert.invoices.queries import list_document_invoices
from dev.fake_bank.scenarios import reject_payment
from tests.factories.documents import create_document
from tests.factories.incoming import create_message, render_bill
from tests.factories.payments import (
    create_accepted_payment,
    create_invoice,
    create_payment,
    post_payment,
)
from tests.support.documents import receive_message

FORWARDED_BODY = """---------- Forwarded message ---------
From: Aarlicht Energie AG <billing@aarlicht.example>
Subject: Electricity bill

Please find your bill attached."""


@pytest.fixture
def mailed_invoice(account):
    document = create_document(
        account,
        source=DocumentSource.EMAIL,
        mail_from_address="billing@aarlicht.example",
        is_mail_from_verified=True,
    )
    return create_invoice(account, document)


def get_warnings(client, invoice):
    return client.get(f"/invoices/{invoice.id}").json["warnings"]


def test_unpaid_iban_is_a_first_payment_also_from_a_verified_sender(owner_client, mailed_invoice):
    [warning] = get_warnings(owner_client, mailed_invoice)

    assert (warning["kind"], warning["mail"]["isFromVerified"]) == ("first_payment", True)


def test_warning_shows_the_from_header_instead_of_a_quoted_sender(account, owner_client):
    message = create_message(
        {"bill.pdf": render_bill()},
        sender="aarlicht@quickmail.example",
        subject="Fwd: Electricity bill",
        body=FORWARDED_BODY,
    )
    [invoice] = list_document_invoices(account.id, receive_message(account, message).id)

    mail = get_warnings(owner_client, invoice)[0]["mail"]

    assert (mail["fromAddress"], mail["isFromVerified"]) == ("aarlicht@quickmail.example", False)


def test_uploaded_invoice_is_not_a_first_payment(owner_client, invoice):
    assert get_warnings(owner_client, invoice) == []


def test_iban_with_a_scheduled_payment_is_not_a_first_payment(
    account, owner_client, mailed_invoice
):
    create_payment(account)

    assert get_warnings(owner_client, mailed_invoice) == []


def test_warning_stays_after_a_rejected_payment(account, owner_client, mailed_invoice):
    reject_payment(create_accepted_payment(account), "Account closed")

    assert get_warnings(owner_client, mailed_invoice)[0]["kind"] == "first_payment"


@pytest.mark.parametrize(("confirmed", "expected"), [([], 409), (["first_payment"], 201)])
def test_pay_needs_the_warning_confirmed(owner_client, mailed_invoice, confirmed, expected):
    response = post_payment(owner_client, mailed_invoice, confirmedWarnings=confirmed)

    assert response.status_code == expected
