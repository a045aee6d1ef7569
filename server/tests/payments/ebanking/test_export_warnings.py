import pytest

from couvert.core.clock import get_today
from couvert.documents.models import DocumentSource
from tests.factories.documents import create_document
from tests.factories.payment_files import post_payment_file, post_qr_bills
from tests.factories.payments import REGULAR_IBAN, create_invoice, post_payment
from tests.support.invoices import list_warning_kinds


def list_warnings(client, invoice):
    return list_warning_kinds(client.get(f"/invoices/{invoice.id}"))


def create_mailed_invoice(account, **slip_values):
    document = create_document(account, source=DocumentSource.EMAIL)
    return create_invoice(account, document, **slip_values)


def confirm_warning(invoice, kind):
    return {str(invoice.id): {"confirmedWarnings": [kind]}}


@pytest.mark.parametrize("post_export", [post_payment_file, post_qr_bills])
def test_unconfirmed_warning_prevents_the_export(account, owner_client, post_export):
    response = post_export(owner_client, create_mailed_invoice(account))

    assert (response.status_code, response.json["code"]) == (409, "warning_not_confirmed")


@pytest.mark.parametrize("post_export", [post_payment_file, post_qr_bills])
def test_paying_an_exported_invoice_needs_a_confirmation(owner_client, invoice, post_export):
    post_export(owner_client, invoice)

    response = post_payment(owner_client, invoice, invoiceVersion=2)

    assert response.json["code"] == "warning_not_confirmed"


def test_second_export_needs_a_confirmation(owner_client, invoice):
    post_payment_file(owner_client, invoice)

    assert post_payment_file(owner_client, invoice).json["code"] == "warning_not_confirmed"


def test_confirmed_second_export_is_a_new_file(owner_client, invoice):
    first_id = post_payment_file(owner_client, invoice).json["id"]
    confirmations = confirm_warning(invoice, "possible_duplicate")

    response = post_payment_file(owner_client, invoice, confirmations=confirmations)

    assert response.json["id"] != first_id


def test_copy_of_an_exported_invoice_names_it_with_its_date(account, owner_client, invoice):
    post_payment_file(owner_client, invoice)
    copy = create_invoice(account, reference=invoice.reference)

    [warning] = owner_client.get(f"/invoices/{copy.id}").json["warnings"]

    assert warning["kind"] == "possible_duplicate"
    assert warning["earlierInvoice"]["id"] == str(invoice.id)
    assert warning["earlierInvoice"]["statusDate"] == str(get_today())


def test_copy_without_a_reference_is_a_duplicate_by_its_amount(account, owner_client):
    post_payment_file(owner_client, create_invoice(account, iban=REGULAR_IBAN, reference=None))

    copy = create_invoice(account, iban=REGULAR_IBAN, reference=None)

    assert list_warnings(owner_client, copy) == ["possible_duplicate"]


def test_two_copies_cannot_share_a_file(account, owner_client, invoice):
    copy = create_invoice(account, reference=invoice.reference)

    assert post_payment_file(owner_client, invoice, copy).json["code"] == "warning_not_confirmed"


def test_other_iban_of_an_exported_creditor_is_new(account, owner_client, invoice):
    post_payment_file(owner_client, invoice)

    next_invoice = create_invoice(account, iban=REGULAR_IBAN, reference=None)

    assert list_warnings(owner_client, next_invoice) == ["new_iban"]


def test_exported_iban_is_no_first_payment(account, owner_client, invoice):
    post_payment_file(owner_client, invoice)

    assert list_warnings(owner_client, create_mailed_invoice(account)) == []


def test_exported_iban_stays_known_after_mark_as_paid(account, owner_client, invoice):
    post_payment_file(owner_client, invoice)

    owner_client.post(f"/invoices/{invoice.id}/mark-paid")

    assert list_warnings(owner_client, create_mailed_invoice(account)) == []


def test_iban_that_was_entered_after_the_export_is_not_known(account, owner_client, invoice):
    post_payment_file(owner_client, invoice)
    edit = {"version": 2, "iban": REGULAR_IBAN, "reference": None}
    assert owner_client.patch(f"/invoices/{invoice.id}", json=edit).status_code == 200

    next_invoice = create_mailed_invoice(account, amount="5.00", iban=REGULAR_IBAN, reference=None)

    assert list_warnings(owner_client, next_invoice) == ["first_payment"]
