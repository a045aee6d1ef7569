"""The export's index: a table of its documents and invoices."""

from collections.abc import Sequence
from decimal import Decimal

from couvert.core.clock import ZURICH
from couvert.core.translations import Language
from couvert.exports.confirmations import describe_source
from couvert.exports.csv_format import Cells, encode_row, stream_table, translate_label
from couvert.exports.entries import ExportEntry, ExportInvoice
from couvert.extraction.results import DocumentCategory, VatLine
from couvert.invoices.models import InvoiceStatus
from couvert.swiss_payments.iban import format_iban
from couvert.swiss_payments.references import format_reference

_COLUMNS = (
    *("file", "received", "title", "sender", "tags"),
    *("amount", "currency", "due_date", "invoice_status"),
    *("document_date", "category", "invoice_number", "vat_number", "vat_rate", "vat_amount"),
    *("iban", "reference", "paid_date", "source", "payer", "checker", "note"),
)


def render_index_header(language: Language) -> bytes:
    return b"".join(stream_table(_COLUMNS, [], language))


def render_index_rows(
    entries: Sequence[ExportEntry],
    documentless_invoices: Sequence[ExportInvoice],
    language: Language,
) -> bytes:
    """Return one row per invoice, and one per document without an invoice."""
    rows: list[Cells] = []
    for entry in entries:
        invoice_cells = [
            _describe_invoice(item, language) | _describe_other_bill(item, entry)
            for item in entry.invoices
        ]
        rows += [_describe_entry(entry, language) | cells for cells in invoice_cells or [{}]]
    rows += [
        _describe_missing_document(item, language) | _describe_invoice(item, language)
        for item in documentless_invoices
    ]
    return b"".join(encode_row(_COLUMNS, row) for row in rows)


def _describe_entry(entry: ExportEntry, language: Language) -> Cells:
    document = entry.document
    category = document.effective_category
    return {
        "file": entry.file_name,
        "received": document.received_at.astimezone(ZURICH).date(),
        "title": document.title,
        "sender": document.sender_display_name,
        "tags": ", ".join(tag.name for tag in document.tags),
        "amount": document.receipt_amount,
        "currency": document.receipt_currency,
        "document_date": document.document_date,
        "category": category and translate_label(language, f"category.{category}"),
    }


def _describe_other_bill(item: ExportInvoice, entry: ExportEntry) -> Cells:
    """A document has the sender and date of its first bill, and can hold those of others."""
    invoice = item.invoice
    if invoice.creditor_name in (None, entry.invoices[0].invoice.creditor_name):
        return {}
    return {"sender": invoice.creditor_name, "document_date": invoice.invoice_date}


def _describe_missing_document(item: ExportInvoice, language: Language) -> Cells:
    return {
        "received": item.invoice.created_at.astimezone(ZURICH).date(),
        "title": item.invoice.message,
        "sender": item.invoice.creditor_name,
        "document_date": item.invoice.invoice_date,
        "category": translate_label(language, f"category.{DocumentCategory.INVOICE}"),
    }


def _describe_invoice(item: ExportInvoice, language: Language) -> Cells:
    invoice = item.invoice
    return {
        "amount": invoice.amount,
        "currency": invoice.currency,
        "due_date": invoice.due_date,
        "invoice_status": translate_label(language, f"invoice_status.{invoice.status}"),
        "invoice_number": invoice.invoice_number,
        "vat_number": invoice.vat_number,
        # Without its spaces, Excel would round a reference to 15 digits.
        "reference": invoice.reference and format_reference(invoice.reference),
        "iban": invoice.iban and format_iban(invoice.iban),
        "paid_date": invoice.status_date if invoice.status is InvoiceStatus.PAID else None,
        "checker": invoice.checked_by.name if invoice.checked_by else None,
        "note": translate_label(language, "note.alternative")
        if item.has_alternative_slip
        else None,
        **_describe_vat(invoice.vat_lines or ()),
        **_describe_payment(item, language),
    }


def _describe_vat(lines: Sequence[VatLine]) -> Cells:
    """The amount is the sum over all rates, and empty if one of them has none."""
    amounts = [line.amount for line in lines if line.amount is not None]
    return {
        "vat_rate": ", ".join(f"{line.rate.normalize():f}%" for line in lines),
        "vat_amount": sum(amounts, Decimal()) if lines and len(amounts) == len(lines) else None,
    }


def _describe_payment(item: ExportInvoice, language: Language) -> Cells:
    if item.payment is None:
        is_marked_paid = item.invoice.is_marked_paid
        return {
            "source": translate_label(language, "source.marked_paid") if is_marked_paid else None
        }
    payer = item.payment.confirmed_by
    return {
        "source": describe_source(item.payment, language),
        "payer": payer.name if payer else None,
    }
