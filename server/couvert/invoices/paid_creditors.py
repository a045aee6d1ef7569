"""The creditors and IBANs that an account has paid. "Paid" includes scheduled and exported."""

from collections.abc import Collection, Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on

from couvert.core.database import db
from couvert.core.row_filters import include_hidden_rows
from couvert.invoices.duplicates import select_payment_date
from couvert.invoices.models import UNPAID_STATUSES, Invoice, InvoiceField
from couvert.partners.company_names import find_similar_names

# An IBAN that was entered after the export has passed no warning.
_HAS_EXPORTED_IBAN = Invoice.exported_iban_hash.is_not_distinct_from(Invoice.iban_hash)
_IS_PAID = Invoice.status.not_in(UNPAID_STATUSES) | (_HAS_EXPORTED_IBAN & ~Invoice.is_dismissed)
_IS_ONLY_MARKED_PAID = Invoice.is_marked_paid & ~_HAS_EXPORTED_IBAN


@dataclass(frozen=True)
class PaidCreditor:
    """A creditor's name and IBAN, with the latest paid invoice that has them."""

    invoice_id: UUID
    name: str | None
    iban_hash: bytes | None
    is_only_marked_paid: bool

    def confirms_iban(self, iban_hash: bytes | None) -> bool:
        """An invoice that is only marked as paid has confirmed no warning."""
        return self.iban_hash == iban_hash and not self.is_only_marked_paid


@include_hidden_rows()
def list_paid_creditors(account_id: UUID) -> list[PaidCreditor]:
    """Return the latest first. Names are encrypted, so callers compare them in Python."""
    creditor_key = (Invoice.creditor_hash, Invoice.iban_hash, _IS_ONLY_MARKED_PAID)
    latest_first = (select_payment_date(Invoice).desc(), Invoice.created_at.desc())
    latest_id_by_creditor = (
        select(Invoice.id)
        .where(Invoice.account_id == account_id, _IS_PAID)
        .where(Invoice.iban_hash.is_not(None))
        .ext(distinct_on(*creditor_key))
        .order_by(*creditor_key, *latest_first)
    )
    rows = db.session.execute(
        select(Invoice.id, Invoice.creditor_name, Invoice.iban_hash, _IS_ONLY_MARKED_PAID)
        .where(Invoice.id.in_(latest_id_by_creditor))
        .order_by(*latest_first)
    )
    return [PaidCreditor(*row) for row in rows]


def is_known_creditor_iban(invoice: Invoice, paid_creditors: Iterable[PaidCreditor]) -> bool:
    """Return whether the creditor of `invoice`, or a similar one, was paid to its IBAN."""
    iban_hash = invoice.iban_hash
    names = [creditor.name for creditor in paid_creditors if creditor.confirms_iban(iban_hash)]
    return bool(find_similar_creditor_names(invoice, names))


def find_similar_creditor_names(invoice: Invoice, names: Collection[str | None]) -> set[str]:
    """The extracted name of `invoice` counts too, so that an edit of it removes no warning."""
    own_names = {invoice.creditor_name}
    if InvoiceField.CREDITOR_NAME in invoice.edited_fields:
        own_names.add(invoice.extracted_values[InvoiceField.CREDITOR_NAME])
    return {
        name
        for own_name in filter(None, own_names)
        for name in find_similar_names(own_name, filter(None, names))
    }
