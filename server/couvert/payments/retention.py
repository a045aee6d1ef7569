"""The retention rules for payments when a document or an account is deleted."""

from uuid import UUID

from sqlalchemy import delete, exists, select, update

from couvert.core.database import db
from couvert.invoices.models import UNPAID_STATUSES, Invoice
from couvert.payments.models import UNSETTLED_STATUSES, Payment


def has_unsettled_payment(account_id: UUID) -> bool:
    is_unsettled = exists().where(
        Payment.account_id == account_id, Payment.status.in_(UNSETTLED_STATUSES)
    )
    return db.session.scalars(select(is_unsettled)).one()


def delete_document_invoices(document_id: UUID) -> None:
    """Delete the invoices of a document that is being purged, except those that have a payment.

    Of those, the unpaid ones are dismissed, so that they do not return to the invoice lists.
    """
    is_in_document = Invoice.document_id == document_id
    has_payment = exists().where(Payment.invoice_id == Invoice.id)
    db.session.execute(delete(Invoice).where(is_in_document, ~has_payment))
    db.session.execute(
        update(Invoice)
        .where(is_in_document, Invoice.status.in_(UNPAID_STATUSES))
        .values(is_dismissed=True)
    )
