"""A bill follows its creditor, also after an edit and in data of release 1.0.0."""

from couvert.invoices.queries import list_document_invoices
from couvert.partners.directory import list_partners
from tests.factories.documents import create_document, create_partner
from tests.factories.payments import QR_IBAN, REGULAR_IBAN, create_invoice
from tests.partners.test_aliases import receive_letter
from tests.partners.test_matching import get_creditor, receive_bill
from tests.support.documents import get_detail, search_titles
from tests.support.tasks import run_queued_tasks

MEIER, HUBER = "Dr. med. Anna Meier", "Dr. med. Peter Huber"


def edit_creditor(client, document, name):
    [invoice] = list_document_invoices(document.account_id, document.id)
    body = {"version": invoice.version, "creditorName": name}
    assert client.patch(f"/invoices/{invoice.id}", json=body).status_code == 200


def create_bill(account, name, partner=None):
    document = create_document(account, sender_name=name, sender_partner=partner)
    create_invoice(account, document, creditor_name=name, iban=QR_IBAN)
    return document


def list_partner_names(account):
    return [partner.name for partner in list_partners(account.id)]


def test_corrected_creditor_becomes_the_sender(account, client):
    document = receive_bill(account)

    edit_creditor(client, document, "Stadtwerk Rietwyl")

    assert get_detail(client, document.id)["senderName"] == "Stadtwerk Rietwyl"


def test_bill_is_found_under_its_corrected_creditor(account, client):
    edit_creditor(client, receive_bill(account), "Stadtwerk Rietwyl")

    assert len(search_titles(client, "stadtwerk")) == 1


def test_misread_creditor_leaves_no_partner(account, client):
    edit_creditor(client, receive_bill(account), "Stadtwerk Rietwyl")

    assert list_partner_names(account) == ["Stadtwerk Rietwyl"]


def test_corrected_creditor_leaves_the_partner_of_other_bills(account, client):
    receive_bill(account)

    edit_creditor(client, receive_bill(account), "Stadtwerk Rietwyl")

    assert list_partner_names(account) == ["Aarlicht Energie AG", "Stadtwerk Rietwyl"]


def test_corrected_creditor_leaves_a_partner_that_a_user_added(account, client):
    client.post("/partners", json={"name": "Aarlicht Energie AG", "kind": "company"})

    edit_creditor(client, receive_bill(account), "Stadtwerk Rietwyl")

    assert list_partner_names(account) == ["Aarlicht Energie AG", "Stadtwerk Rietwyl"]


def test_corrected_creditor_keeps_an_edited_sender(account, client):
    document = receive_bill(account)
    client.patch(f"/documents/{document.id}", json={"senderName": "Electricity"})

    edit_creditor(client, document, "Stadtwerk Rietwyl")

    assert get_detail(client, document.id)["senderName"] == "Electricity"


def test_rotation_keeps_the_corrected_creditor(account, client):
    document = receive_bill(account)
    edit_creditor(client, document, "Stadtwerk Rietwyl")

    body = {"renditionVersion": document.rendition_version, "rotations": [90]}
    assert client.post(f"/documents/{document.id}/page-edits", json=body).status_code == 204
    run_queued_tasks()

    assert get_detail(client, document.id)["senderName"] == "Stadtwerk Rietwyl"


def test_saved_partner_does_not_replace_an_edited_sender(account, client):
    document = receive_bill(account)
    partner_id = document.sender_partner_id
    client.patch(f"/documents/{document.id}", json={"senderName": "Electricity"})

    client.patch(f"/partners/{partner_id}", json={"email": "info@aarlicht.example"})

    assert get_detail(client, document.id)["senderName"] == "Electricity"


def test_saved_partner_does_not_take_the_bill_of_a_creditor_with_its_iban(account, client):
    partner = get_creditor(account, MEIER)
    document = create_bill(account, HUBER)

    client.patch(f"/partners/{partner.id}", json={"email": "meier@praxis.example"})

    assert get_detail(client, document.id)["senderName"] == HUBER


def test_creditors_that_release_1_0_0_joined_separate_with_the_next_bill(account):
    partner = create_partner(account, MEIER, iban=QR_IBAN)
    for name in (MEIER, HUBER):
        create_bill(account, name, partner)

    assert get_creditor(account, HUBER).name == HUBER


def test_partner_renamed_in_release_1_0_0_gets_a_bill_with_another_iban(account):
    partner = create_partner(account, "Electricity", iban=QR_IBAN)
    create_bill(account, "Aarlicht Energie AG", partner)

    assert get_creditor(account, "Aarlicht Energie AG", REGULAR_IBAN) == partner


def test_partner_renamed_in_release_1_0_0_gets_a_letter_with_its_former_name(account):
    partner = create_partner(account, "Electricity", iban=QR_IBAN)
    create_bill(account, "Aarlicht Energie AG", partner)

    assert receive_letter(account, "Aarlicht Energie AG").sender_partner == partner
