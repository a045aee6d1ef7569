from datetime import timedelta

import pytest

from couvert.invoices.warnings import find_warnings
from couvert.swiss_payments.currency import Currency
from dev.fake_bank.scenarios import reject_payment
from tests.factories.accounts import create_account
from tests.factories.documents import create_document
from tests.factories.payments import (
    QR_IBAN,
    QR_REFERENCE,
    REGULAR_IBAN,
    create_accepted_payment,
    create_invoice,
    create_invoices,
    create_paid_invoice,
    create_payment,
    create_slip,
    post_payment,
)

WITHOUT_REFERENCE = {"iban": REGULAR_IBAN, "reference": None}


def get_warning_kinds(invoice):
    return [warning.kind for warning in find_warnings(invoice, user_id=None)]


def test_reference_of_a_paid_invoice_is_a_duplicate_at_any_amount(account):
    create_paid_invoice(account, reference=QR_REFERENCE, amount="80.00")

    reminder = create_invoice(account, reference=QR_REFERENCE, amount="100.00")

    assert get_warning_kinds(reminder) == ["possible_duplicate"]


def test_reference_of_a_scheduled_invoice_is_a_duplicate(account, invoice):
    create_payment(account, invoice)

    copy = create_invoice(account, reference=invoice.reference)

    assert get_warning_kinds(copy) == ["possible_duplicate"]


def test_reference_of_an_open_invoice_is_not_a_duplicate(account, invoice):
    assert get_warning_kinds(create_invoice(account, reference=invoice.reference)) == []


def test_same_amount_with_another_reference_is_not_a_duplicate(account):
    create_paid_invoice(account, amount="80.00")

    assert get_warning_kinds(create_invoice(account, amount="80.00")) == []


def test_instalments_of_one_document_are_not_duplicates(account):
    first, second = create_invoices(create_document(account), [create_slip()] * 2)
    create_payment(account, first)

    assert get_warning_kinds(second) == []


def test_payments_of_another_account_cause_no_warning(account):
    create_paid_invoice(create_account(), reference=QR_REFERENCE)

    assert get_warning_kinds(create_invoice(account, reference=QR_REFERENCE)) == []


@pytest.mark.parametrize(
    ("day_count", "values", "expected"),
    [
        (60, {}, ["possible_duplicate"]),
        (61, {}, []),
        (1, {"amount": "80.05"}, []),
        (1, {"currency": Currency.EUR}, []),
    ],
)
def test_without_a_reference_the_amount_counts_for_60_days(
    account, time_machine, day_count, values, expected
):
    time_machine.move_to("2027-01-04 12:00Z")
    create_paid_invoice(account, **WITHOUT_REFERENCE)
    time_machine.shift(timedelta(days=day_count))

    assert get_warning_kinds(create_invoice(account, **WITHOUT_REFERENCE, **values)) == expected


@pytest.mark.parametrize(
    "name",
    [
        "Müller Bau AG",
        "MUELLER BAU",
        "Muller Bau AG",
        "Müller-Bau S.A.",
        "Bau Müller",
        "Müller Bau (Schweiz) AG",
    ],
)
def test_other_iban_of_a_paid_creditor_is_new(account, name):
    create_paid_invoice(account, creditor_name="Müller Bau AG", iban=QR_IBAN)

    invoice = create_invoice(account, creditor_name=name, **WITHOUT_REFERENCE)

    assert get_warning_kinds(invoice) == ["new_iban"]


@pytest.mark.parametrize(
    ("paid_name", "name"),
    [
        ("Aarlicht Energie AG", "Aarlicht Energie AG Inkasso"),
        ("Aarlicht Energie AG", "\N{CYRILLIC CAPITAL LETTER A}arlicht Energie AG"),
        ("Muster Ltd", "Muster Limited"),
    ],
)
def test_other_iban_of_a_similar_creditor_is_new(account, paid_name, name):
    create_paid_invoice(account, creditor_name=paid_name, iban=QR_IBAN)
    create_paid_invoice(account, creditor_name="Garage Rietwyl", iban=QR_IBAN)

    invoice = create_invoice(account, creditor_name=name, **WITHOUT_REFERENCE)

    assert get_warning_kinds(invoice) == ["new_iban"]


def test_other_iban_than_that_of_a_scheduled_payment_is_new(account, invoice):
    create_payment(account, invoice)

    assert get_warning_kinds(create_invoice(account, **WITHOUT_REFERENCE)) == ["new_iban"]


def test_scheduled_payment_makes_an_iban_known(account, invoice):
    create_paid_invoice(account, **WITHOUT_REFERENCE)

    create_payment(account, invoice)

    assert get_warning_kinds(create_invoice(account, iban=invoice.iban)) == []


def test_payment_to_another_creditor_does_not_make_an_iban_known(account):
    create_paid_invoice(account, **WITHOUT_REFERENCE)

    create_paid_invoice(account, creditor_name="Garage Rietwyl", iban=QR_IBAN)

    assert get_warning_kinds(create_invoice(account, iban=QR_IBAN)) == ["new_iban"]


def test_iban_of_an_unknown_creditor_is_not_new(account):
    create_paid_invoice(account, creditor_name="Müller Bau AG", iban=QR_IBAN)

    invoice = create_invoice(account, creditor_name="Garage Rietwyl", **WITHOUT_REFERENCE)

    assert get_warning_kinds(invoice) == []


def test_iban_that_was_paid_earlier_is_not_new(account):
    create_paid_invoice(account, iban=QR_IBAN)
    create_paid_invoice(account, **WITHOUT_REFERENCE)

    assert get_warning_kinds(create_invoice(account, iban=QR_IBAN)) == []


def test_rejected_payment_does_not_make_an_iban_known(account):
    create_paid_invoice(account, iban=QR_IBAN)
    invoice = create_invoice(account, **WITHOUT_REFERENCE)

    reject_payment(create_accepted_payment(account, invoice), "Account closed")

    assert get_warning_kinds(invoice) == ["new_iban"]


def test_mark_as_paid_does_not_make_an_iban_known(account, owner_client):
    create_paid_invoice(account, **WITHOUT_REFERENCE)

    owner_client.post(f"/invoices/{create_invoice(account, iban=QR_IBAN).id}/mark-paid")

    assert get_warning_kinds(create_invoice(account, iban=QR_IBAN)) == ["new_iban"]


def test_copy_of_an_invoice_marked_as_paid_is_only_a_duplicate(account, owner_client, invoice):
    owner_client.post(f"/invoices/{invoice.id}/mark-paid")

    copy = create_invoice(account, reference=invoice.reference)

    assert get_warning_kinds(copy) == ["possible_duplicate"]


def test_edited_iban_shows_the_one_paid_before(account, owner_client, invoice):
    create_paid_invoice(account, iban=QR_IBAN)

    edit = {"version": 1, "iban": REGULAR_IBAN}
    [warning] = owner_client.patch(f"/invoices/{invoice.id}", json=edit).json["warnings"]

    assert (warning["kind"], warning["earlierInvoice"]["iban"]) == ("new_iban", QR_IBAN)


def test_duplicate_warning_names_the_source_of_the_earlier_payment(account, owner_client, invoice):
    create_paid_invoice(account, reference=invoice.reference)

    [warning] = owner_client.get(f"/invoices/{invoice.id}").json["warnings"]

    assert warning["earlierPayment"]["bankAccount"]["bankName"] == "Bank Aarhorn"


@pytest.mark.parametrize(
    ("confirmed_warnings", "expected"),
    [
        ([], (409, "warning_not_confirmed")),
        (["possible_duplicate"], (409, "warning_not_confirmed")),
        (["new_iban"], (409, "warning_not_confirmed")),
        (["new_iban", "possible_duplicate"], (201, None)),
    ],
)
def test_pay_needs_every_warning_confirmed(
    account, owner_client, invoice, confirmed_warnings, expected
):
    create_paid_invoice(account, **WITHOUT_REFERENCE)
    copy = create_invoice(account, reference=invoice.reference)
    owner_client.post(f"/invoices/{copy.id}/mark-paid")

    response = post_payment(owner_client, invoice, confirmedWarnings=confirmed_warnings)

    assert (response.status_code, response.json.get("code")) == expected


def test_confirmed_duplicate_does_not_cover_a_copy_that_was_paid_since(
    account, owner_client, invoice
):
    shown_duplicate = create_paid_invoice(account, reference=invoice.reference)
    create_paid_invoice(account, reference=invoice.reference)

    response = post_payment(
        owner_client,
        invoice,
        confirmedWarnings=["possible_duplicate"],
        duplicateInvoiceId=shown_duplicate.id,
    )

    assert response.json["code"] == "warning_not_confirmed"


def test_field_errors_come_before_warnings(account, owner_client):
    create_paid_invoice(account, reference=QR_REFERENCE)
    invoice = create_invoice(account, reference=QR_REFERENCE, amount=None)

    assert post_payment(owner_client, invoice).json["fields"] == {"amount": "required"}
