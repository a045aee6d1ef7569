"""The invoices that "Select all" selects, over all pages of a list."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import exists, func, select

from couvert.core.database import db
from couvert.invoices.duplicates import IS_LINKED_SLIP, OtherInvoice
from couvert.invoices.models import Invoice, InvoiceStatus
from couvert.invoices.queries import IS_PAYABLE

MAX_SELECTION_SIZE = 500

# NULL if a name or an IBAN is missing.
_HAS_OTHER_CREDITOR = (OtherInvoice.iban_hash != Invoice.iban_hash) & (
    OtherInvoice.creditor_hash != Invoice.creditor_hash
)
HAS_ALTERNATIVE_SLIP = exists().where(
    IS_LINKED_SLIP,
    OtherInvoice.id != Invoice.id,
    ~OtherInvoice.is_dismissed,
    ~func.coalesce(_HAS_OTHER_CREDITOR, False),
)


@dataclass(frozen=True)
class InvoiceSelection:
    invoice_ids: list[UUID]
    alternative_slip_count: int


def select_all_invoices(account_id: UUID, status: InvoiceStatus) -> InvoiceSelection:
    """Return the first `MAX_SELECTION_SIZE` unpaid invoices of `status`, soonest first.

    Slips of one document and creditor are left out, since a total and its instalments, or one
    amount in two currencies, are alternatives.
    """
    rows = db.session.execute(
        select(Invoice.id, HAS_ALTERNATIVE_SLIP)
        .where(Invoice.account_id == account_id, Invoice.status == status, IS_PAYABLE)
        .order_by(Invoice.sort_date, Invoice.created_at, Invoice.id)
    ).all()
    invoice_ids = [invoice_id for invoice_id, has_alternative in rows if not has_alternative]
    return InvoiceSelection(invoice_ids[:MAX_SELECTION_SIZE], len(rows) - len(invoice_ids))
