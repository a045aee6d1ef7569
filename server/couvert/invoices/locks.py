"""Row locks on invoices.

To avoid deadlocks, every transaction locks in this order: payment, document, invoice, bank
account, account. `key_share=True` is FOR NO KEY UPDATE, which does not block foreign key checks.
"""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import selectinload
from sqlalchemy.orm.interfaces import ORMOption

from couvert.core.database import db
from couvert.core.errors import NotFoundError
from couvert.documents.models import Document
from couvert.invoices.errors import InvoiceChangedError, InvoiceInTrashError, InvoiceStatusError
from couvert.invoices.models import Invoice


def lock_invoice(account_id: UUID, invoice_id: UUID, *, include_dismissed: bool = False) -> Invoice:
    """Lock and reload the invoice and its document."""
    is_requested = (Invoice.id == invoice_id) & (Invoice.account_id == account_id)
    _lock_documents(
        Document.id == select(Invoice.document_id).where(is_requested).scalar_subquery()
    )
    invoices = _lock_invoices(is_requested)
    if not invoices or (invoices[0].is_dismissed and not include_dismissed):
        raise NotFoundError(f"Invoice {invoice_id} does not exist")
    return invoices[0]


def lock_invoices(account_id: UUID, invoice_ids: Collection[UUID]) -> Sequence[Invoice]:
    """Lock and reload the invoices and their documents, each in the order of their ids."""
    is_requested = Invoice.id.in_(invoice_ids) & (Invoice.account_id == account_id)
    _lock_documents(Document.id.in_(select(Invoice.document_id).where(is_requested)))
    invoices = _lock_invoices(is_requested & ~Invoice.is_dismissed, selectinload(Invoice.document))
    if missing_ids := set(invoice_ids) - {invoice.id for invoice in invoices}:
        raise NotFoundError(f"Invoice {min(missing_ids)} does not exist")
    return invoices


def lock_unpaid_invoice(
    account_id: UUID, invoice_id: UUID, expected_version: int | None = None
) -> Invoice:
    """Lock an invoice that is about to be edited or paid.

    Raises:
        InvoiceStatusError: If it is scheduled or paid.
        InvoiceInTrashError: If its document is in the trash.
        InvoiceChangedError: If `expected_version` is given and is not its version.
    """
    invoice = lock_invoice(account_id, invoice_id)
    require_editable(invoice)
    require_version(invoice, expected_version)
    return invoice


def require_version(invoice: Invoice, expected_version: int | None) -> None:
    if expected_version not in (None, invoice.version):
        raise InvoiceChangedError(
            f"Invoice {invoice.id} has version {invoice.version}, not {expected_version}"
        )


def require_editable(invoice: Invoice) -> None:
    if not invoice.is_unpaid:
        raise InvoiceStatusError(f"Invoice {invoice.id} is {invoice.status}, not open or failed")
    require_not_in_trash(invoice)


def require_not_in_trash(invoice: Invoice) -> None:
    if invoice.is_in_trash:
        raise InvoiceInTrashError(f"The document of invoice {invoice.id} is in the trash")


def lock_document_invoices(document_id: UUID) -> Sequence[Invoice]:
    """Lock and reload the document and its invoices, dismissed ones included."""
    _lock_documents(Document.id == document_id)
    return _lock_invoices(Invoice.document_id == document_id)


def _lock_documents(condition: ColumnElement[bool]) -> None:
    statement = select(Document).where(condition).order_by(Document.id)
    statement = statement.with_for_update(key_share=True)
    db.session.scalars(statement.execution_options(populate_existing=True)).all()


def _lock_invoices(condition: ColumnElement[bool], *options: ORMOption) -> Sequence[Invoice]:
    statement = select(Invoice).where(condition).options(*options).order_by(Invoice.id)
    statement = statement.with_for_update(key_share=True)
    return db.session.scalars(statement.execution_options(populate_existing=True)).all()
