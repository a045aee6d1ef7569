from sqlalchemy import select

from couvert.core.database import db
from couvert.invoices.models import Invoice
from dev.letters.pdf_files import join_pdfs
from tests.factories.incoming import render_bill, render_letter, scan_pdf
from tests.factories.payments import create_payment, create_top_up
from tests.pages.helpers import (
    COVER_PAGE,
    LETTER_AND_BILL,
    OTHER_IBAN,
    edit_and_read,
    list_field_values,
    list_invoices,
    purge_document,
    upload_and_read,
)
from tests.support.documents import get_detail


def list_invoice_ids(client, part_ids):
    return [[invoice["id"] for invoice in list_invoices(client, part_id)] for part_id in part_ids]


def upload_with_invoice(client, content=LETTER_AND_BILL):
    document_id = upload_and_read(client, content)
    [invoice] = list_invoices(client, document_id)
    return document_id, invoice


def test_invoice_moves_with_its_page(client):
    document_id, invoice = upload_with_invoice(client)

    part_ids = edit_and_read(client, document_id, splitAfterPages=[1])

    assert list_invoice_ids(client, part_ids) == [[], [invoice["id"]]]
    assert [get_detail(client, part_id)["isInvoice"] for part_id in part_ids] == [False, True]


def test_moved_invoice_keeps_its_edit(client):
    document_id, invoice = upload_with_invoice(client)
    edit = {"version": invoice["version"], "amount": "200.00"}
    client.patch(f"/invoices/{invoice['id']}", json=edit)

    part_ids = edit_and_read(client, document_id, splitAfterPages=[1])

    assert [item["amount"] for item in list_invoices(client, part_ids[1])] == ["200.00"]


def test_scheduled_payment_protects_the_part_with_its_invoice(account, client):
    document_id, invoice = upload_with_invoice(client)
    create_top_up(account, "500.00")
    create_payment(account, db.session.get_one(Invoice, invoice["id"]))

    part_ids = edit_and_read(client, document_id, splitAfterPages=[1])

    details = [get_detail(client, part_id) for part_id in part_ids]
    assert [detail["hasScheduledPayment"] for detail in details] == [False, True]


def test_dismissed_invoice_does_not_return(client):
    document_id, invoice = upload_with_invoice(client)
    client.post(f"/invoices/{invoice['id']}/dismiss", json={"archiveDocument": False})

    part_ids = edit_and_read(client, document_id, splitAfterPages=[1])

    assert list_invoice_ids(client, part_ids) == [[], []]


def test_cover_page_of_a_bill_gets_no_second_invoice(client):
    assert len(list_invoices(client, upload_and_read(client, COVER_PAGE))) == 1
    document_id, _ = upload_with_invoice(client, join_pdfs(COVER_PAGE, render_bill()))

    part_ids = edit_and_read(client, document_id, splitAfterPages=[1])

    assert [len(list_invoices(client, part_id)) for part_id in part_ids[:2]] == [0, 1]


def test_invoice_keeps_the_due_date_of_a_page_that_it_lost(client):
    bill = join_pdfs(COVER_PAGE, render_bill(due_date_text=""))
    document_id, _ = upload_with_invoice(client, bill)

    part_ids = edit_and_read(client, document_id, splitAfterPages=[1])

    assert list_invoices(client, part_ids[1])[0]["dueDate"] == "2027-03-15"


def test_rotation_keeps_the_one_invoice(client):
    document_id, invoice = upload_with_invoice(client)

    part_ids = edit_and_read(client, document_id, rotations=[0, 90])

    assert list_invoice_ids(client, part_ids) == [[invoice["id"]]]


def test_bill_that_only_the_part_reveals_gets_an_invoice(client):
    document_id, _ = upload_with_invoice(client)
    db.session.delete(db.session.scalars(select(Invoice)).one())
    db.session.commit()

    part_ids = edit_and_read(client, document_id, splitAfterPages=[1])

    assert [item["amount"] for item in list_invoices(client, part_ids[1])] == ["248.65"]


def test_alternative_slips_stay_linked(client):
    slips = join_pdfs(render_bill(message="Rate 1"), render_bill(message="Rate 2"))
    part_ids = edit_and_read(client, upload_and_read(client, slips), splitAfterPages=[1])
    [[first_id], [second_id]] = list_invoice_ids(client, part_ids)

    detail = client.get(f"/invoices/{second_id}").json

    assert [sibling["id"] for sibling in detail["siblingInvoices"]] == [first_id]
    assert (detail["invoice"]["slipNumber"], detail["invoice"]["unpaidCopyId"]) == (2, None)


def test_bills_of_two_creditors_are_separate_after_a_split(client):
    bills = join_pdfs(render_bill(), render_bill("Velowerk AG", OTHER_IBAN))

    part_ids = edit_and_read(client, upload_and_read(client, bills), splitAfterPages=[1])

    assert [list_invoices(client, part_id)[0]["slipCount"] for part_id in part_ids] == [1, 1]
    assert [get_detail(client, part_id)["senderName"] for part_id in part_ids] == [
        "Aarlicht Energie AG",
        "Velowerk AG",
    ]


def test_payment_history_moves_with_its_invoice(client):
    document_id, invoice = upload_with_invoice(client)
    client.post(f"/invoices/{invoice['id']}/mark-paid")

    part_ids = edit_and_read(client, document_id, splitAfterPages=[1])

    histories = [get_detail(client, part_id)["history"] for part_id in part_ids]
    assert [[event["kind"] for event in history] for history in histories] == [
        ["received", "split"],
        ["marked_paid", "split_off"],
    ]


def test_cover_page_gets_no_invoice_after_its_bill_was_purged(client):
    document_id, invoice = upload_with_invoice(client, join_pdfs(COVER_PAGE, render_bill()))
    client.post(f"/invoices/{invoice['id']}/mark-paid")
    purge_document(client, edit_and_read(client, document_id, splitAfterPages=[1])[1])

    edit_and_read(client, document_id, rotations=[180])

    assert list_field_values(client, "id") == [[]]


def test_invoice_follows_its_page_through_two_splits(client):
    document_id, invoice = upload_with_invoice(client, join_pdfs(render_letter(), LETTER_AND_BILL))
    part_ids = edit_and_read(client, document_id, splitAfterPages=[1])

    edit_and_read(client, part_ids[1], splitAfterPages=[1])

    assert list_field_values(client, "id") == [[], [], [invoice["id"]]]


def test_invoice_of_a_scan_moves_with_its_page(client):
    scan = join_pdfs(scan_pdf(COVER_PAGE), scan_pdf(render_bill()))
    document_id, invoice = upload_with_invoice(client, scan)

    edit_and_read(client, document_id, splitAfterPages=[1])

    assert list_field_values(client, "id") == [[], [invoice["id"]]]


def test_declared_invoice_moves_to_the_part_with_its_values(client):
    document_id, _ = upload_with_invoice(client, join_pdfs(render_letter(), COVER_PAGE))
    db.session.delete(db.session.scalars(select(Invoice)).one())
    db.session.commit()
    [invoice] = client.post(f"/documents/{document_id}/invoices").json["items"]

    edit_and_read(client, document_id, splitAfterPages=[1])

    assert list_field_values(client, "id") == [[], [invoice["id"]]]
