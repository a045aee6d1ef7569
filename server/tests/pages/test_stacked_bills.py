"""Stacks whose bills the first reading merged, and which a split has to separate."""

import pytest

from dev.letters.pdf_files import join_pdfs
from tests.factories.incoming import render_bill, render_letter
from tests.factories.payments import REGULAR_IBAN
from tests.pages.helpers import (
    OTHER_IBAN,
    build_page_edit,
    edit_and_read,
    list_field_values,
    list_invoices,
    post_page_edit,
    read_parts_in_reverse,
    upload_and_read,
)
from tests.support.tasks import run_queued_tasks


def render_text_bill(creditor_name, number, amount, iban):
    """Without a title, the reader takes the page for a continuation of the one before."""
    return render_letter(
        f"<p>{creditor_name}<p>Guten Tag<p>Wir danken für Ihren Auftrag zur Rechnung Nr. {number}."
        f"<p>Total CHF {amount}<p>Bitte überweisen Sie den Betrag bis 15.03.2027 auf IBAN {iban}."
    )


TWO_TEXT_BILLS = join_pdfs(
    render_text_bill("Velowerk AG", 418, "80.00", OTHER_IBAN),
    render_text_bill("Malerei Huber GmbH", 77, "950.00", REGULAR_IBAN),
)
QR_BILL = render_bill(text="<h1>Rechnung</h1><p>Rechnung Nr. 1001")


@pytest.mark.parametrize("read_parts", [run_queued_tasks, read_parts_in_reverse])
def test_each_of_two_merged_bills_gets_its_own_values(client, read_parts):
    document_id = upload_and_read(client, TWO_TEXT_BILLS)
    assert len(list_invoices(client, document_id)) == 1

    post_page_edit(client, document_id, build_page_edit(client, document_id, splitAfterPages=[1]))
    read_parts()

    assert list_field_values(client, "amount") == [["80.00"], ["950.00"]]
    assert list_field_values(client, "iban") == [[OTHER_IBAN], [REGULAR_IBAN]]


@pytest.mark.parametrize("read_parts", [run_queued_tasks, read_parts_in_reverse])
def test_invoice_with_the_iban_of_another_letter_is_corrected(client, read_parts):
    bill = render_letter(
        f"<p>Velowerk AG<p>IBAN {OTHER_IBAN}<h1>Rechnung</h1><p>Total CHF 80.00"
        "<p>Zahlbar bis 15.03.2027"
    )
    letter = render_letter(f"<p>Ihr Lohn wird künftig überwiesen auf das Konto {REGULAR_IBAN}.")
    document_id = upload_and_read(client, join_pdfs(letter, bill))
    assert list_field_values(client, "iban") == [[REGULAR_IBAN]]

    post_page_edit(client, document_id, build_page_edit(client, document_id, splitAfterPages=[1]))
    read_parts()

    assert list_field_values(client, "iban") == [[], [OTHER_IBAN]]


def test_second_bill_of_one_creditor_gets_an_invoice(client):
    text_bill = render_text_bill("Aarlicht Energie AG", 1002, "80.00", REGULAR_IBAN)
    document_id = upload_and_read(client, join_pdfs(QR_BILL, text_bill))

    edit_and_read(client, document_id, splitAfterPages=[1])

    assert list_field_values(client, "amount") == [["248.65"], ["80.00"]]


def test_bill_of_another_creditor_with_the_same_amount_gets_an_invoice(client):
    text_bill = render_text_bill("Velowerk AG", 418, "248.65", OTHER_IBAN)
    document_id = upload_and_read(client, join_pdfs(render_bill(), text_bill))

    edit_and_read(client, document_id, splitAfterPages=[1])

    assert list_field_values(client, "iban") == [[REGULAR_IBAN], [OTHER_IBAN]]
