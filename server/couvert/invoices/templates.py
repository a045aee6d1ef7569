"""The values from which a manual invoice starts, and the record of who entered them."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import distinct_on

from couvert.accounts.models import Membership
from couvert.core.database import db
from couvert.invoices.changes import hash_iban
from couvert.invoices.models import Invoice, InvoiceField, InvoiceFieldChange, InvoiceStatus
from couvert.invoices.queries import get_invoice
from couvert.partners.directory import get_partner, get_visible_details
from couvert.partners.models import Partner

MAX_RECENT_INVOICE_COUNT = 100
ADDRESS_FIELDS = (
    InvoiceField.CREDITOR_STREET,
    InvoiceField.CREDITOR_BUILDING_NUMBER,
    InvoiceField.CREDITOR_POSTAL_CODE,
    InvoiceField.CREDITOR_TOWN,
    InvoiceField.CREDITOR_COUNTRY,
)


@dataclass(frozen=True)
class Template:
    """`values` are serialised. `changes` led to them, the earliest first."""

    values: Mapping[str, str | None]
    changes: Sequence[InvoiceFieldChange] = ()


def get_template(
    membership: Membership, invoice_id: UUID | None, partner_id: UUID | None
) -> Template:
    """Return the template of `invoice_id`, else that of `partner_id`, else an empty one."""
    if invoice_id:
        return create_invoice_template(get_invoice(membership.account_id, invoice_id))
    if partner_id:
        return _create_partner_template(get_partner(membership.account_id, partner_id), membership)
    return Template({})


def create_invoice_template(invoice: Invoice) -> Template:
    values = invoice.serialized_values
    del values[InvoiceField.DUE_DATE]
    return Template(values, list_changes(InvoiceFieldChange.invoice_id == invoice.id))


def list_changes(condition: ColumnElement[bool]) -> Sequence[InvoiceFieldChange]:
    statement = select(InvoiceFieldChange).where(condition)
    return db.session.scalars(statement.order_by(InvoiceFieldChange.sequence_number)).all()


def copy_changes(
    template: Template, *, invoice_id: UUID | None = None, repeat_id: UUID | None = None
) -> None:
    """Copy the changes of `template`, so that a copy of an invoice keeps its warning."""
    db.session.add_all(
        InvoiceFieldChange(
            invoice_id=invoice_id,
            repeat_id=repeat_id,
            field=change.field,
            previous_value=change.previous_value,
            new_value=change.new_value,
            author_id=change.author_id,
            changed_at=change.changed_at,
        )
        for change in template.changes
    )
    db.session.flush()


def list_recently_paid_invoices(account_id: UUID) -> Sequence[Invoice]:
    """Return the last paid invoice of each creditor and IBAN, the latest first."""
    latest_first = (Invoice.status_date.desc(), Invoice.created_at.desc())
    latest_ids = (
        select(Invoice.id)
        .where(Invoice.account_id == account_id, Invoice.status == InvoiceStatus.PAID)
        .where(Invoice.iban_hash.is_not(None), Invoice.creditor_hash.is_not(None))
        .ext(distinct_on(Invoice.creditor_hash, Invoice.iban_hash))
        .order_by(Invoice.creditor_hash, Invoice.iban_hash, *latest_first)
    )
    statement = select(Invoice).where(Invoice.id.in_(latest_ids)).order_by(*latest_first)
    return db.session.scalars(statement.limit(MAX_RECENT_INVOICE_COUNT)).all()


def _create_partner_template(partner: Partner, membership: Membership) -> Template:
    iban = get_visible_details(partner, membership).iban
    values = _find_address(partner.account_id, iban) | {
        InvoiceField.CREDITOR_NAME: partner.name,
        InvoiceField.IBAN: iban,
    }
    if iban is None or partner.iban_changed_at is None:
        return Template(values)
    iban_change = InvoiceFieldChange(
        field=InvoiceField.IBAN,
        new_value=iban,
        author_id=partner.iban_changed_by_id,
        changed_at=partner.iban_changed_at,
    )
    return Template(values, [iban_change])


def _find_address(account_id: UUID, iban: str | None) -> dict[str, str | None]:
    """A partner has no postal address, so use that of the latest invoice to its IBAN."""
    if iban is None:
        return {}
    invoice = db.session.scalar(
        select(Invoice)
        .where(Invoice.account_id == account_id, ~Invoice.is_dismissed)
        .where(Invoice.iban_hash == hash_iban(account_id, iban))
        .order_by(Invoice.created_at.desc())
        .limit(1)
    )
    return {field: invoice.serialized_values[field] for field in ADDRESS_FIELDS} if invoice else {}
