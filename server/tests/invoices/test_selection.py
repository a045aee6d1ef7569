from datetime import date

from tests.factories.documents import create_document
from tests.factories.payment_batches import create_bill, create_regular_iban
from tests.factories.payments import create_invoice, create_invoices, create_payment, create_slip


def select_all(client):
    return client.get("/invoices/selection?status=open").json


def test_selection_exceeds_one_page(account, owner_client):
    for index in range(31):
        create_bill(account, index)

    assert len(select_all(owner_client)["invoiceIds"]) == 31


def test_selection_has_only_the_requested_status(account, owner_client, invoice):
    create_payment(account)

    assert select_all(owner_client)["invoiceIds"] == [str(invoice.id)]


def test_invoice_in_the_trash_is_left_out(owner_client, invoice):
    owner_client.post("/trash", json={"documentIds": [invoice.document_id]})

    assert select_all(owner_client)["invoiceIds"] == []


def test_total_and_instalments_are_left_out_and_counted(account, owner_client, invoice):
    create_invoices(create_document(account), create_slips("90.00", "45.00", "45.00"))

    assert select_all(owner_client) == {"invoiceIds": [str(invoice.id)], "alternativeSlipCount": 3}


def test_instalment_is_left_out_after_the_total_is_paid(account, owner_client):
    total, _instalment = create_invoices(create_document(account), create_slips("90.00", "45.00"))
    create_payment(account, total)

    assert select_all(owner_client)["invoiceIds"] == []


def test_slip_is_selected_after_its_alternative_is_removed(account, owner_client):
    total, instalment = create_invoices(create_document(account), create_slips("90.00", "45.00"))
    owner_client.post(f"/invoices/{instalment.id}/dismiss", json={"archiveDocument": False})

    assert select_all(owner_client)["invoiceIds"] == [str(total.id)]


def test_bills_of_two_creditors_in_one_document_are_selected(account, owner_client):
    other_slip = create_slip(
        creditor_name="Fonaris AG", iban=create_regular_iban(1), reference=None
    )
    create_invoices(create_document(account), [create_slip(), other_slip])

    assert len(select_all(owner_client)["invoiceIds"]) == 2


def test_selection_beyond_the_limit_keeps_the_soonest(account, owner_client, monkeypatch):
    monkeypatch.setattr("couvert.invoices.selection.MAX_SELECTION_SIZE", 1)
    create_invoice(account, due_date=date(2030, 2, 1))
    sooner = create_invoice(account, due_date=date(2030, 1, 1))

    assert select_all(owner_client)["invoiceIds"] == [str(sooner.id)]


def create_slips(*amounts):
    return [create_slip(amount) for amount in amounts]
