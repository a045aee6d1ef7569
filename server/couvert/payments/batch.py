"""Pays several invoices, each through `confirm_payment` and in its own transaction."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from couvert.accounts.models import Membership
from couvert.accounts.permissions import require_verified_address
from couvert.core.database import db
from couvert.core.errors import ApplicationError
from couvert.documents.models import Document
from couvert.documents.queries import IS_NOT_IN_TRASH, select_documents
from couvert.invoices.models import UNPAID_STATUSES, Invoice
from couvert.payments.confirmation import PaymentRequest, confirm_payment
from couvert.payments.models import Payment


@dataclass(frozen=True)
class PaymentResult:
    """Has either the `payment`, or the `error` with which it was refused."""

    invoice_id: UUID
    payment: Payment | None = None
    error: ApplicationError | None = None


def confirm_payments(
    membership: Membership, requests: Sequence[tuple[UUID, PaymentRequest]]
) -> list[PaymentResult]:
    """Confirm each pair of invoice id and request in order, and commit after each.

    A refusal does not stop the others. After an interruption, a retry returns the payments that
    are committed and confirms the rest.
    """
    require_verified_address(membership)
    return [_commit_payment(membership, invoice_id, request) for invoice_id, request in requests]


def _commit_payment(
    membership: Membership, invoice_id: UUID, request: PaymentRequest
) -> PaymentResult:
    try:
        payment = confirm_payment(membership, invoice_id, request)
    except ApplicationError as error:
        db.session.rollback()
        return PaymentResult(invoice_id, error=error)
    db.session.commit()
    return PaymentResult(invoice_id, payment)


def list_confirmed_payments(account_id: UUID, client_ids: Collection[UUID]) -> Sequence[Payment]:
    """Return the payments that the confirmations `client_ids` have created so far."""
    return db.session.scalars(
        select(Payment)
        .where(Payment.account_id == account_id, Payment.client_id.in_(client_ids))
        .options(joinedload(Payment.bank_account), joinedload(Payment.confirmed_by))
        .order_by(Payment.created_at)
    ).all()


def list_documents_to_archive(
    account_id: UUID, user_id: UUID, payments: Collection[Payment]
) -> Sequence[Document]:
    """Return the postbox documents of those `payments` whose invoice is scheduled or paid."""
    document_ids = select(Invoice.document_id).where(
        Invoice.id.in_([payment.invoice_id for payment in payments]),
        Invoice.status.not_in(UNPAID_STATUSES),
    )
    return db.session.scalars(
        select_documents(account_id, user_id)
        .where(Document.id.in_(document_ids), Document.archived_at.is_(None), IS_NOT_IN_TRASH)
        .order_by(Document.received_at, Document.id)
    ).all()
