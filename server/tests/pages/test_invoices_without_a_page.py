"""Release 1.0.0 stored neither the page of an invoice nor the value that an edit replaced."""

import pytest
from sqlalchemy import update

from couvert.core.database import db
from couvert.invoices.models import Invoice
from dev.letters.pdf_files import join_pdfs
from tests.factories.incoming import render_bill, render_letter
from tests.factories.payments import REGULAR_IBAN
from tests.pages.helpers import (
    COVER_PAGE,
    LETTER_AND_BILL,
    OTHER_IBAN,
    build_page_edit,
    edit_and_read,
    list_field_values,
    list_invoices,
    post_page_edit,
    read_parts_in_reverse,
    upload_and_read,
)
from tests.support.documents import get_detail
from tests.support.tasks import run_queued_tasks


def update_invoices(**values):
    db.session.execute(update(Invoice).values(**values))
    db.session.commit()


def upload_without_pages(client, content):
    """Return the id of the document, and those of its invoices."""
    document_id = upload_and_read(client, content)
    update_invoices(page_index=None, origins=None, invoice_number=None, invoice_date=None)
    return document_id, [invoice["id"] for invoice in list_invoices(client, document_id)]


def test_invoice_moves_when_its_part_is_read(client):
    document_id, invoice_ids = upload_without_pages(client, LETTER_AND_BILL)

    part_ids = edit_and_read(client, document_id, splitAfterPages=[1])

    assert list_field_values(client, "id") == [[], invoice_ids]
    assert [get_detail(client, part_id)["isInvoice"] for part_id in part_ids] == [False, True]


def test_invoice_with_an_edited_amount_is_not_duplicated(client):
    document_id, _ = upload_without_pages(client, LETTER_AND_BILL)
    update_invoices(amount=200, edited_fields=["amount"], slip_values=None)

    edit_and_read(client, document_id, splitAfterPages=[1])

    assert list_field_values(client, "amount") == [[], ["200.00"]]


def test_cover_page_does_not_keep_the_invoice(client):
    document_id, invoice_ids = upload_without_pages(client, join_pdfs(COVER_PAGE, render_bill()))

    edit_and_read(client, document_id, splitAfterPages=[1])

    assert list_field_values(client, "id") == [[], invoice_ids]


@pytest.mark.parametrize("read_parts", [run_queued_tasks, read_parts_in_reverse])
def test_instalments_move_to_their_own_parts(client, read_parts):
    slips = join_pdfs(*(render_bill(message=f"Rate {number}") for number in (1, 2, 3)))
    document_id, _ = upload_without_pages(client, slips)
    body = build_page_edit(client, document_id, splitAfterPages=[1, 2])

    post_page_edit(client, document_id, body)
    read_parts()

    assert list_field_values(client, "message") == [["Rate 1"], ["Rate 2"], ["Rate 3"]]


def test_bill_in_the_first_part_gets_an_invoice_before_the_other_moves(client):
    text_bill = render_letter(
        f"<p>Velowerk AG<p>Total CHF 80.00<p>Bitte überweisen Sie den Betrag auf {OTHER_IBAN}."
    )
    document_id, _ = upload_without_pages(client, join_pdfs(text_bill, render_bill()))

    edit_and_read(client, document_id, splitAfterPages=[1])

    assert list_field_values(client, "iban") == [[OTHER_IBAN], [REGULAR_IBAN]]


def test_rotation_adds_no_invoice_for_a_bill_that_is_now_read_otherwise(client):
    document_id, invoice_ids = upload_without_pages(client, COVER_PAGE)
    update_invoices(amount=18)

    edit_and_read(client, document_id, rotations=[180])

    assert list_field_values(client, "id") == [invoice_ids]


def test_bills_with_two_numbers_are_not_linked(client):
    bills = [
        render_bill(text=f"<h1>Rechnung</h1><p>Rechnung Nr. {number}", message=f"Auftrag {number}")
        for number in (1001, 1002)
    ]
    document_id, _ = upload_without_pages(client, join_pdfs(*bills))

    edit_and_read(client, document_id, splitAfterPages=[1])

    assert list_field_values(client, "slipCount") == [[1], [1]]
