"""Reads payment files."""

from uuid import UUID

from sqlalchemy import Select, select

from couvert.accounts.models import Membership
from couvert.accounts.permissions import Permission, has_permission
from couvert.core.database import db
from couvert.core.errors import NotFoundError
from couvert.invoices.models import Invoice
from couvert.invoices.queries import IS_PAYABLE
from couvert.payments.ebanking.models import PaymentFile


def get_payment_file(membership: Membership, file_id: UUID) -> PaymentFile:
    payment_file = db.session.scalar(_select_latest_file(membership).filter_by(id=file_id))
    if payment_file is None or _has_hidden_invoice(membership, payment_file):
        raise NotFoundError(f"Payment file {file_id} does not exist")
    return payment_file


def find_current_file(membership: Membership, invoice: Invoice) -> PaymentFile | None:
    """Return the latest export of `invoice`, while it can be shared again.

    It is outdated once any of its invoices has been changed, paid, removed or exported anew.
    """
    if invoice.export_date is None:
        return None
    has_invoice = PaymentFile.invoice_versions.has_key(str(invoice.id))
    payment_file = db.session.scalar(_select_latest_file(membership).where(has_invoice))
    if payment_file is None:
        return None
    rows = db.session.execute(
        select(Invoice.id, Invoice.version).where(
            Invoice.id.in_(payment_file.invoice_ids), IS_PAYABLE
        )
    )
    current_versions = {str(invoice_id): version for invoice_id, version in rows}
    return payment_file if current_versions == payment_file.invoice_versions else None


def find_last_debtor_iban(membership: Membership) -> str | None:
    """Return the IBAN of the member's own latest pain.001 file in this account."""
    payment_file = db.session.scalar(
        _select_latest_file(membership).where(
            PaymentFile.author_id == membership.user_id, PaymentFile.debtor_iban.is_not(None)
        )
    )
    return payment_file.debtor_iban if payment_file else None


def _has_hidden_invoice(membership: Membership, payment_file: PaymentFile) -> bool:
    if has_permission(membership, Permission.VIEW_ALL_MAIL):
        return False
    visible_ids = select(Invoice.id).where(Invoice.id.in_(payment_file.invoice_ids))
    return set(db.session.scalars(visible_ids)) != payment_file.invoice_ids


def _select_latest_file(membership: Membership) -> Select[PaymentFile]:
    return (
        select(PaymentFile)
        .filter_by(account_id=membership.account_id)
        .order_by(PaymentFile.created_at.desc())
        .limit(1)
    )
