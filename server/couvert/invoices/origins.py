"""Where on its document's pages the fields of an invoice were read."""

from dataclasses import dataclass

from couvert.extraction.results import Box, SlipField
from couvert.invoices.models import Invoice, InvoiceField

# The payment details of a slip. The town stands for the whole address.
INVOICE_FIELDS_BY_SLIP_FIELD = {
    SlipField.CREDITOR_NAME: InvoiceField.CREDITOR_NAME,
    SlipField.CREDITOR_ADDRESS: InvoiceField.CREDITOR_TOWN,
    SlipField.IBAN: InvoiceField.IBAN,
    SlipField.REFERENCE: InvoiceField.REFERENCE,
    SlipField.AMOUNT: InvoiceField.AMOUNT,
    SlipField.CURRENCY: InvoiceField.CURRENCY,
    SlipField.DUE_DATE: InvoiceField.DUE_DATE,
}


@dataclass(frozen=True)
class FieldOrigin:
    field: InvoiceField
    page_number: int
    box: Box


def list_origins_to_check(invoice: Invoice) -> list[FieldOrigin]:
    """Return the origin of each field to check whose value is printed."""
    if not (invoice.is_unpaid and invoice.fields_to_check and invoice.document_id):
        return []
    origins = invoice.origins or {}
    return [
        FieldOrigin(field, origin.page_index + 1, origin.box)
        for slip_field, field in INVOICE_FIELDS_BY_SLIP_FIELD.items()
        if field in invoice.fields_to_check and (origin := origins.get(slip_field)) and origin.box
    ]
