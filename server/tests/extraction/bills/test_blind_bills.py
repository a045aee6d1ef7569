"""The bills and look-alikes of authors who had not seen the rules."""

import pytest

from couvert.extraction.bills.slips import PageContent
from couvert.extraction.formats.pdf import parse_pdf
from tests.extraction.blind_documents.loader import load_blind_documents
from tests.extraction.builders import read_slips

DOCUMENTS = {document.name: document for document in load_blind_documents("bills")}
# The labels that the rules do not reach.
MISSED_FIELDS = {
    "c/fr_lawyer": {"creditorTown"},
    "f/de_gardener": {"amount", "currency"},
    "f/de_holiday_deposit": {"amount"},
    "f/de_seminar": {"dueDate"},
    "f/de_shop_de": {"reference"},
    "f/en_editor_ie": {"creditorTown"},
    "f/fr_fiduciary_reminder": {"invoiceNumber", "invoiceDate"},
    "f/fr_movers": {"creditorTown"},
    "f/it_photographer": {"creditorTown"},
}
FIELDS = {
    "iban",
    "reference",
    "amount",
    "currency",
    "dueDate",
    "creditorTown",
    "invoiceNumber",
    "invoiceDate",
}


def read_invoices(name):
    pdf = DOCUMENTS[name].render_pdf()
    slips = read_slips(*(PageContent(page.text_layer) for page in parse_pdf(pdf).pages))
    return [describe_slip(slip) for slip in slips]


def describe_slip(slip):
    return {
        "iban": slip.iban,
        "reference": slip.reference,
        "amount": slip.amount and f"{slip.amount:.2f}",
        "currency": slip.currency,
        "dueDate": slip.due_date and slip.due_date.isoformat(),
        "creditorTown": slip.creditor_address.town,
        "invoiceNumber": slip.invoice_number,
        "invoiceDate": slip.invoice_date and slip.invoice_date.isoformat(),
    }


def select_fields(invoices, fields):
    return [{field: invoice[field] for field in fields} for invoice in invoices]


@pytest.mark.parametrize("name", DOCUMENTS)
def test_document_gives_its_labelled_values(name):
    fields = FIELDS - MISSED_FIELDS.get(name, set())
    expected = select_fields(DOCUMENTS[name].labels["invoices"], fields)

    assert select_fields(read_invoices(name), fields) == expected
