"""Loads what an export holds, batch by batch: files, invoices and payment confirmations."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import count
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.orm import joinedload, load_only, selectinload

from couvert.core.database import db
from couvert.core.file_storage import StoredFile, get_stored_file
from couvert.core.translations import Language
from couvert.documents.file_names import sanitize_stem
from couvert.documents.models import Document
from couvert.documents.queries import DATE_ORDER_COLUMNS
from couvert.documents.search import resolve_criteria
from couvert.documents.search_criteria import SearchCriteria
from couvert.documents.shared_files import SharedFile, get_original_file, get_shared_file
from couvert.exports import batches
from couvert.exports.confirmations import select_executed_payments, write_confirmations
from couvert.extraction.file_types import FileType
from couvert.invoices.models import Invoice
from couvert.invoices.search import match_documentless
from couvert.invoices.selection import HAS_ALTERNATIVE_SLIP
from couvert.payments.models import Payment

TRASH_DIRECTORY = "trash"
DOCUMENT_COLUMNS = load_only(
    Document.title,
    Document.sender_name,
    Document.sender_partner_id,
    Document.received_at,
    Document.deleted_at,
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
    size_bytes: int
    file: StoredFile
    document: Document
    invoices: Sequence[ExportInvoice]


@dataclass(frozen=True)
class ExportBatch:
    """`confirmations` maps each file name to its HTML."""

    entries: Sequence[ExportEntry]
    documentless_invoices: Sequence[ExportInvoice]
    confirmations: dict[str, str]


def load_batches(
    account_id: UUID, criteria: SearchCriteria, language: Language
) -> Iterator[ExportBatch]:
    """Yield the documents by date, and then the invoices without a document."""
    used_names: set[str] = set()

    def name_confirmations(invoices: Sequence[ExportInvoice]) -> dict[str, str]:
        payments = [(item.invoice, item.payment) for item in invoices if item.payment]
        return {
            reserve_name(confirmation.file_stem, FileType.PDF, used_names): confirmation.html
            for confirmation in write_confirmations(account_id, payments, language)
        }

    matching_ids = select(Document.id).where(*resolve_criteria(account_id, criteria))
    for document_ids in _split_ids(matching_ids.order_by(*DATE_ORDER_COLUMNS)):
        invoices = _list_invoices(account_id, Invoice.document_id.in_(document_ids))
        invoices_by_document = defaultdict(list)
        for item in invoices:
            invoices_by_document[item.invoice.document_id].append(item)
        entries = [
            _create_entry(document, invoices_by_document[document.id], criteria, used_names)
            for document in _list_documents(document_ids)
        ]
        yield ExportBatch(entries, [], name_confirmations(invoices))

    documentless_ids = select(Invoice.id).where(match_documentless(account_id, criteria))
    for invoice_ids in _split_ids(documentless_ids.order_by(Invoice.sort_date)):
        invoices = _list_invoices(account_id, Invoice.id.in_(invoice_ids))
        yield ExportBatch([], invoices, name_confirmations(invoices))


def choose_file(document: Document, criteria: SearchCriteria) -> SharedFile:
    """The export of a tax year holds the clean PDF of a camera scan."""
    return get_shared_file(document) if criteria.filters.tax_year else get_original_file(document)


def _split_ids(id_query: Select[UUID]) -> Iterator[list[UUID]]:
    """Read all ids at once, so that an edit during the download omits and repeats no row."""
    # One text is read many times faster than one row for each id.
    id_array = func.array(id_query.scalar_subquery())
    ids = db.session.scalars(select(func.array_to_string(id_array, " "))).one().split()
    for start in range(0, len(ids), batches.BATCH_SIZE):
        yield list(map(UUID, ids[start : start + batches.BATCH_SIZE]))


def _create_entry(
    document: Document,
    invoices: Sequence[ExportInvoice],
    criteria: SearchCriteria,
    used_names: set[str],
) -> ExportEntry:
    file = choose_file(document, criteria)
    description = " - ".join(filter(None, [document.sender_display_name, document.title]))
    stem = sanitize_stem(f"{document.sort_date} {description}")
    if document.deleted_at is not None:
        stem = f"{TRASH_DIRECTORY}/{stem}"
    name = reserve_name(stem, file.file_type, used_names)
    return ExportEntry(name, file.size_bytes, get_stored_file(file.file_key), document, invoices)


def _list_documents(document_ids: Sequence[UUID]) -> Sequence[Document]:
    return db.session.scalars(
        select(Document)
        .where(Document.id.in_(document_ids))
        .order_by(*DATE_ORDER_COLUMNS)
        .options(DOCUMENT_COLUMNS)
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
