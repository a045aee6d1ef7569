"""Finds the e-invoice among the embedded files of a PDF."""

from contextlib import suppress

import pypdfium2 as pdfium

from couvert.extraction.e_invoices.parser import EInvoice, parse_e_invoice
from couvert.extraction.limits import MEGABYTE

# An e-invoice can contain attachments of its own, in Base64.
_MAX_XML_BYTES = 20 * MEGABYTE
_MAX_ATTACHMENT_COUNT = 20


def find_e_invoice(document: pdfium.PdfDocument) -> EInvoice | None:
    """Return the first embedded e-invoice. Its root element identifies it, since names differ."""
    for index in range(min(document.count_attachments(), _MAX_ATTACHMENT_COUNT)):
        with suppress(pdfium.PdfiumError, UnicodeDecodeError):  # A malformed entry or name.
            attachment = document.get_attachment(index)
            if not attachment.get_name().lower().endswith(".xml"):
                continue
            content = attachment.get_data()
            if len(content) <= _MAX_XML_BYTES and (e_invoice := parse_e_invoice(bytes(content))):
                return e_invoice
    return None
