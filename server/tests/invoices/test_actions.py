from tests.factories.documents import create_document
from tests.factories.payments import (
    create_invoices,
    create_paid_invoice,
    create_payment,
    create_slip,
    post_payment,
)


def post_dismissal(client, invoice, archive_document=False):
    body = {"archiveDocument": archive_document}
    return client.post(f"/invoices/{invoice.id}/dismiss", json=body)


def test_marked_invoice_is_paid_without_a_payment(owner_client, invoice):
    detail = owner_client.post(f"/invoices/{invoice.id}/mark-paid").json

    assert (detail["invoice"]["status"], detail["payment"]) == ("paid", None)


def test_mark_as_paid_is_reversible(owner_client, invoice):
    owner_client.post(f"/invoices/{invoice.id}/mark-paid")

    reopened = owner_client.post(f"/invoices/{invoice.id}/mark-unpaid").json["invoice"]

    assert (reopened["status"], reopened["isMarkedPaid"]) == ("open", False)


def test_invoice_that_a_bank_paid_cannot_be_reopened(account, owner_client):
    invoice = create_paid_invoice(account)

    assert owner_client.post(f"/invoices/{invoice.id}/mark-unpaid").status_code == 409


def test_scheduled_invoice_cannot_be_marked_as_paid(account, owner_client, invoice):
    create_payment(account, invoice)

    assert owner_client.post(f"/invoices/{invoice.id}/mark-paid").status_code == 409


def test_scheduled_invoice_cannot_be_dismissed(account, owner_client, invoice):
    create_payment(account, invoice)

    assert post_dismissal(owner_client, invoice).status_code == 409


def test_dismissed_invoice_leaves_the_list(owner_client, invoice):
    post_dismissal(owner_client, invoice)

    assert owner_client.get("/invoices?status=open").json["items"] == []


def test_dismissed_invoice_cannot_be_paid(owner_client, invoice):
    post_dismissal(owner_client, invoice)

    assert post_payment(owner_client, invoice).status_code == 404


def test_not_an_invoice_leaves_an_ordinary_document_in_the_postbox(owner_client, invoice):
    post_dismissal(owner_client, invoice)

    assert (invoice.document.is_invoice, invoice.document.status) == (False, "new")


def test_archive_without_paying_archives_the_document(owner_client, invoice):
    post_dismissal(owner_client, invoice, archive_document=True)

    assert invoice.document.status == "archived"


def test_document_stays_an_invoice_while_it_has_another_slip(account, owner_client):
    document = create_document(account)
    total, _instalment = create_invoices(document, [create_slip(), create_slip()])

    post_dismissal(owner_client, total)

    assert document.is_invoice


def test_declared_invoice_without_text_is_empty_and_needs_a_check(account, owner_client):
    document = create_document(account)

    [item] = owner_client.post(f"/documents/{document.id}/invoices").json["items"]

    assert (item["iban"], item["amount"], item["needsCheck"]) == (None, None, True)


def test_declared_invoice_takes_the_iban_that_the_text_states(account, owner_client):
    document = create_document(account, text_content="Konto: CH93 0076 2011 6238 5295 7")

    [item] = owner_client.post(f"/documents/{document.id}/invoices").json["items"]

    assert item["iban"] == "CH9300762011623852957"


def test_declaring_twice_creates_one_invoice(account, owner_client):
    path = f"/documents/{create_document(account).id}/invoices"
    owner_client.post(path)

    assert len(owner_client.post(path).json["items"]) == 1


def test_declaring_restores_a_dismissed_invoice_with_its_details(owner_client, invoice):
    post_dismissal(owner_client, invoice)

    [item] = owner_client.post(f"/documents/{invoice.document_id}/invoices").json["items"]

    assert (item["id"], item["amount"]) == (str(invoice.id), "80.00")
