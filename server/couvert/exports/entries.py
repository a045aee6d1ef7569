"""Loads what an export holds: files, invoices and payment confirmations."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import count
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import joinedload, load_only, selectinload

from couvert.core.database import db
from couvert.core.translations import Language
from couvert.documents.file_names import sanitize_stem
from couvert.documents.models import Document
from couvert.documents.queries import DATE_ORDER_COLUMNS
from couvert.documents.search import resolve_criteria
from couvert.documents.search_criteria import SearchCriteria
from couvert.documents.shared_files import SharedFile, get_original_file, get_shared_file
from couvert.exports.confirmations import select_executed_payments, write_confirmations
from couvert.extraction.file_types import FileType
from couvert.invoices.models import Invoice
from couvert.invoices.search import match_documentless
from couvert.invoices.selection import HAS_ALTERNATIVE_SLIP
from couvert.payments.models import Payment

# An export can cover a whole account, so only the columns that it uses are held in memory.
_DOCUMENT_COLUMNS = load_only(
    Document.title,
    Document.sender_name,
    Document.sender_partner_id,
    Document.received_at,
    Document.document_date,
    Document.sort_date,
    Document.source,
    Document.viewer_file_key,
    Document.viewer_size_bytes,
    Document.mime_type,
    Document.size_bytes,
    Document.file_key,
    Document.category,
    Document.is_invoice,
    Document.receipt_amount,
    Document.receipt_currency,
)


@dataclass(frozen=True)
class ExportInvoice:
    """`payment` is the executed one, if there is one."""

    invoice: Invoice
    payment: Payment | None
    has_alternative_slip: bool


@dataclass(frozen=True)
class ExportEntry:
    file_name: str
    file: SharedFile
    document: Document
    invoices: Sequence[ExportInvoice]


@dataclass(frozen=True)
class ExportContent:
    """`confirmations` maps each file name to its HTML."""

    entries: Sequence[ExportEntry]
    documentless_invoices: Sequence[ExportInvoice]
    confirmations: dict[str, str]


def load_content(account_id: UUID, criteria: SearchCriteria, language: Language) -> ExportContent:
    conditions = resolve_criteria(account_id, criteria)
    is_exported = Invoice.document_id.in_(select(Document.id).where(*conditions))
    invoices = _list_invoices(account_id, is_exported | match_documentless(account_id, criteria))
    invoices_by_document = defaultdict(list)
    for item in invoices:
        invoices_by_document[item.invoice.document_id].append(item)

    used_names: set[str] = set()
    entries = []
    for document in list_documents(conditions):
        file = choose_file(document, criteria)
        description = " - ".join(filter(None, [document.sender_display_name, document.title]))
        stem = sanitize_stem(f"{document.sort_date} {description}")
        name = reserve_name(stem, file.file_type, used_names)
        entries.append(ExportEntry(name, file, document, invoices_by_document[document.id]))

    payments = [(item.invoice, item.payment) for item in invoices if item.payment]
    confirmations = {
        reserve_name(confirmation.file_stem, FileType.PDF, used_names): confirmation.html
        for confirmation in write_confirmations(account_id, payments, language)
    }
    return ExportContent(entries, invoices_by_document[None], confirmations)


def choose_file(document: Document, criteria: SearchCriteria) -> SharedFile:
    """The export of a tax year holds the clean PDF of a camera scan."""
    return get_shared_file(document) if criteria.filters.tax_year else get_original_file(document)


def list_documents(conditions: Sequence[ColumnElement[bool]]) -> Sequence[Document]:
    return db.session.scalars(
        select(Document)
        .where(*conditions)
        .order_by(*DATE_ORDER_COLUMNS)
        .options(_DOCUMENT_COLUMNS)
        .options(selectinload(Document.sender_partner), selectinload(Document.tags))
    ).all()


def _list_invoices(account_id: UUID, condition: ColumnElement[bool]) -> list[ExportInvoice]:
    statement = (
        select(Invoice).filter_by(account_id=account_id, is_dismissed=False).where(condition)
    )
    payments = db.session.scalars(
        select_executed_payments(account_id).where(
            Payment.invoice_id.in_(statement.with_only_columns(Invoice.id))
        )
    )
    payments_by_invoice = {payment.invoice_id: payment for payment in payments}
    rows = db.session.execute(
        statement.add_columns(HAS_ALTERNATIVE_SLIP)
        .order_by(Invoice.slip_index, Invoice.sort_date)
        .options(joinedload(Invoice.checked_by))
    )
    return [
        ExportInvoice(invoice, payments_by_invoice.get(invoice.id), has_alternative_slip)
        for invoice, has_alternative_slip in rows
    ]


def reserve_name(stem: str, file_type: FileType, used_names: set[str]) -> str:
    """Return a name that is distinct also on a file system that ignores letter case."""
    name = stem + file_type.extension
    numbers = count(2)
    while name.casefold() in used_names:
        name = f"{stem} ({next(numbers)}){file_type.extension}"
    used_names.add(name.casefold())
    return name
