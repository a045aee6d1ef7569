"""A warning persists while its invoice is edited, dismissed or left unpaid."""

from datetime import timedelta

from tests.factories.accounts import create_client
from tests.factories.payments import QR_IBAN, REGULAR_IBAN, create_invoice, create_paid_invoice
from tests.support.invoices import list_warning_kinds

WITHOUT_REFERENCE = {"iban": REGULAR_IBAN, "reference": None}


def test_renaming_the_creditor_keeps_the_new_iban_warning(account, owner_client):
    create_paid_invoice(account, creditor_name="Aarlicht Energie AG", iban=QR_IBAN)
    invoice = create_invoice(account, creditor_name="Aarlicht Energie AG", **WITHOUT_REFERENCE)

    edit = {"version": invoice.version, "creditorName": "Electricity"}
    response = owner_client.patch(f"/invoices/{invoice.id}", json=edit)

    assert list_warning_kinds(response) == ["new_iban"]


def test_restored_duplicate_keeps_its_warning(account, owner_client, invoice):
    create_paid_invoice(account, reference=invoice.reference)
    owner_client.post(f"/invoices/{invoice.id}/dismiss", json={"archiveDocument": True})

    response = owner_client.post(f"/invoices/{invoice.id}/restore")

    assert list_warning_kinds(response) == ["possible_duplicate"]


def test_duplicate_without_a_reference_keeps_its_warning_after_60_days(account, time_machine):
    time_machine.move_to("2027-01-04 12:00Z")
    create_paid_invoice(account, **WITHOUT_REFERENCE)
    time_machine.shift(timedelta(days=45))
    reminder = create_invoice(account, **WITHOUT_REFERENCE)

    time_machine.shift(timedelta(days=20))

    response = create_client(account).get(f"/invoices/{reminder.id}")
    assert list_warning_kinds(response) == ["possible_duplicate"]
