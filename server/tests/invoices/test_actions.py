import pytest

from couvert.documents.history import list_events
from tests.factories.accounts import create_business_account, create_client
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


def post_declaration(account, text):
    document = create_document(account, text_content=text)
    [item] = create_client(account).post(f"/documents/{document.id}/invoices").json["items"]
    return item


def list_event_kinds(invoice):
    return [event.kind for event in list_events(invoice.document_id)]


def list_slip_amounts(client, document_id):
    """Return the amounts of the document's invoices, and those of its dismissed ones."""
    body = client.get(f"/documents/{document_id}/invoices").json
    return tuple([item["amount"] for item in body[key]] for key in ("items", "dismissedItems"))


@pytest.fixture
def three_invoices(account):
    slips = [create_slip("10.00"), create_slip("20.00"), create_slip("30.00")]
    return create_invoices(create_document(account), slips)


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


def test_history_states_marking_as_paid_and_its_reversal(owner_client, invoice):
    owner_client.post(f"/invoices/{invoice.id}/mark-paid")

    owner_client.post(f"/invoices/{invoice.id}/mark-unpaid")

    assert list_event_kinds(invoice) == ["marked_paid", "marked_unpaid"]


@pytest.mark.parametrize(
    ("actions", "expected_kinds"),
    [
        (["mark-paid", "mark-paid"], ["marked_paid"]),
        (["mark-paid", "mark-unpaid", "mark-unpaid"], ["marked_paid", "marked_unpaid"]),
        (["dismiss", "dismiss"], ["invoice_dismissed"]),
        (["dismiss", "restore", "restore"], ["invoice_dismissed", "invoice_restored"]),
    ],
)
def test_repeated_action_succeeds_without_an_effect(owner_client, invoice, actions, expected_kinds):
    responses = [
        owner_client.post(f"/invoices/{invoice.id}/{action}", json={"archiveDocument": False})
        for action in actions
    ]

    assert responses[-1].status_code == responses[-2].status_code
    assert list_event_kinds(invoice) == expected_kinds


def test_invoice_in_the_trash_cannot_be_marked_as_unpaid(owner_client, invoice):
    owner_client.post(f"/invoices/{invoice.id}/mark-paid")
    owner_client.delete(f"/documents/{invoice.document_id}")

    response = owner_client.post(f"/invoices/{invoice.id}/mark-unpaid")

    assert (response.json["code"], invoice.status) == ("invoice_in_trash", "paid")


def test_restoring_one_slip_leaves_another_dismissed(owner_client, three_invoices):
    first, second, _third = three_invoices
    post_dismissal(owner_client, first)
    post_dismissal(owner_client, second)

    owner_client.post(f"/invoices/{second.id}/restore")

    assert list_slip_amounts(owner_client, first.document_id) == (["20.00", "30.00"], ["10.00"])


def test_restoring_the_only_slip_makes_the_document_an_invoice(owner_client, invoice):
    post_dismissal(owner_client, invoice)

    owner_client.post(f"/invoices/{invoice.id}/restore")

    assert invoice.document.is_invoice


def test_declaring_restores_nothing_while_a_slip_remains(owner_client, three_invoices):
    first = three_invoices[0]
    post_dismissal(owner_client, first)

    owner_client.post(f"/documents/{first.document_id}/invoices")

    assert list_slip_amounts(owner_client, first.document_id) == (["20.00", "30.00"], ["10.00"])


@pytest.mark.parametrize(
    ("sender_line", "expected"),
    [
        ("", None),
        ("Garage Rietwyl, Werkstrasse 8, 5000 Aarau", "Garage Rietwyl"),
        ("Aarlicht Energie AG", "Aarlicht Energie AG"),
    ],
)
def test_recipient_is_not_the_creditor_of_a_declared_invoice(account, sender_line, expected):
    text = f"Frau Anna Keller\nLindmattweg 12\n8049 Zürich\nTotal CHF 80.00\n{sender_line}"

    assert post_declaration(account, text)["creditorName"] == expected


def test_business_is_not_the_creditor_of_its_declared_invoice():
    account = create_business_account(name="Atelier Lindhorn GmbH")
    text = "Atelier Lindhorn GmbH, Werkgasse 4, 3018 Bern\nTotal CHF 80.00\nAarlicht Energie AG"

    assert post_declaration(account, text)["creditorName"] == "Aarlicht Energie AG"


def test_amount_without_a_currency_gets_chf_to_check(account):
    item = post_declaration(account, "Total 80.00")

    assert (item["amount"], item["currency"]) == ("80.00", "CHF")
    assert "currency" in item["fieldsToCheck"]
