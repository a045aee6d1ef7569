"""The export's index, in the CSV dialect that Excel expects with Swiss regional settings."""

import csv
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from io import StringIO

from couvert.core.clock import ZURICH
from couvert.core.translations import Language, translate
from couvert.documents.models import Document
from couvert.documents.shared_files import SharedFile
from couvert.invoices.models import Invoice

_COLUMNS = (
    "file",
    "received",
    "title",
    "sender",
    "tags",
    "amount",
    "currency",
    "due_date",
    "invoice_status",
    "document_date",
)
_FORMULA_PREFIXES = ("=", "+", "-", "@")


@dataclass(frozen=True)
class ExportEntry:
    file_name: str
    file: SharedFile
    document: Document
    invoices: Sequence[Invoice]


def render_index(entries: Sequence[ExportEntry], language: Language) -> bytes:
    """Return one row per entry, or one per invoice for a document with several invoices."""
    output = StringIO()
    writer = csv.DictWriter(output, _COLUMNS, delimiter=";")
    writer.writerow(
        {column: translate("couvert.exports", language, f"column.{column}") for column in _COLUMNS}
    )
    for entry in entries:
        invoice_cells = [_describe_invoice(invoice, language) for invoice in entry.invoices]
        writer.writerows(_describe_entry(entry) | cells for cells in invoice_cells or [{}])
    # Excel reads UTF-8 only after a byte order mark.
    return output.getvalue().encode("utf-8-sig")


def _describe_entry(entry: ExportEntry) -> dict[str, str]:
    document = entry.document
    return {
        "file": entry.file_name,
        "received": _format_date(document.received_at.astimezone(ZURICH)),
        "title": _escape_text(document.title),
        "sender": _escape_text(document.sender_display_name or ""),
        "tags": _escape_text(", ".join(tag.name for tag in document.tags)),
        "document_date": _format_date(document.document_date) if document.document_date else "",
    }


def _describe_invoice(invoice: Invoice, language: Language) -> dict[str, str]:
    status_key = f"invoice_status.{invoice.status}"
    return {
        "amount": "" if invoice.amount is None else f"{invoice.amount:.2f}",
        "currency": invoice.currency or "",
        "due_date": _format_date(invoice.due_date) if invoice.due_date else "",
        "invoice_status": translate("couvert.exports", language, status_key),
    }


def _format_date(value: date) -> str:
    return f"{value:%d.%m.%Y}"


def _escape_text(text: str) -> str:
    """Return `text` on one line, after an apostrophe if a spreadsheet would evaluate it."""
    line = " ".join(text.split())
    return f"'{line}" if line.startswith(_FORMULA_PREFIXES) else line
