"""Everything that the Invoice Detail screen shows: an invoice with its payment and warnings."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import select

from couvert.accounts.models import Membership
from couvert.accounts.permissions import Permission, has_permission
from couvert.core.database import db
from couvert.core.errors import FieldErrorCode
from couvert.documents.models import Document
from couvert.invoices.models import Invoice, InvoiceStatus
from couvert.invoices.origins import FieldOrigin, list_origins_to_check
from couvert.invoices.queries import get_invoice, list_sibling_invoices
from couvert.invoices.repeat_models import InvoiceRepeat
from couvert.invoices.repeats import is_repeatable
from couvert.invoices.validation import find_field_errors
from couvert.invoices.warnings import InvoiceWarning, find_warnings
from couvert.payments.ebanking.errors import QrBillError
from couvert.payments.ebanking.models import PaymentFile
from couvert.payments.ebanking.qr_bills import find_qr_bill_error
from couvert.payments.ebanking.queries import find_current_file
from couvert.payments.errors import PaymentFieldError
from couvert.payments.gateway import PaymentNotice, PaymentStatus
from couvert.payments.limits import find_transaction_account_error, get_latest_execution_date
from couvert.payments.manual_settlement import is_settleable_by_user
from couvert.payments.models import Payment


@dataclass(frozen=True)
class WarningDetail(InvoiceWarning):
    earlier_payment: Payment | None = None


@dataclass(frozen=True)
class InvoiceDetail:
    invoice: Invoice
    origins_to_check: list[FieldOrigin]
    sibling_invoices: Sequence[Invoice]
    field_errors: dict[str, FieldErrorCode]
    warnings: list[WarningDetail]
    payment: Payment | None
    cancelled_payment: Payment | None
    latest_execution_date: date
    transaction_account_error: PaymentFieldError | None
    qr_bill_error: QrBillError | None
    payment_file: PaymentFile | None
    can_pay: bool
    can_cancel: bool
    can_settle: bool
    can_check: bool
    can_archive_document: bool
    can_mark_paid: bool
    can_mark_unpaid: bool
    can_dismiss: bool
    can_pay_again: bool
    can_repeat: bool
    repeat: InvoiceRepeat | None


def get_invoice_detail(membership: Membership, invoice_id: UUID) -> InvoiceDetail:
    invoice = get_invoice(membership.account_id, invoice_id)
    payment = _find_current_payment(invoice)
    warnings = find_warnings(invoice, membership.user_id)
    field_errors = find_field_errors(invoice) if invoice.is_unpaid else {}
    repeat = invoice.repeat if invoice.repeat and invoice.repeat.is_active else None
    has_hidden_repeat = invoice.repeat_id is not None and invoice.repeat is None
    may_change = has_permission(membership, Permission.CHANGE_CONTENT)
    may_pay = has_permission(membership, Permission.PAY_INVOICES)
    return InvoiceDetail(
        invoice=invoice,
        origins_to_check=list_origins_to_check(invoice),
        sibling_invoices=list_sibling_invoices(invoice) if invoice.slip_count > 1 else [],
        field_errors=field_errors,
        warnings=[_add_earlier_payment(warning) for warning in warnings],
        payment=payment,
        cancelled_payment=_find_cancelled_payment(invoice),
        latest_execution_date=get_latest_execution_date(invoice),
        transaction_account_error=find_transaction_account_error(invoice),
        qr_bill_error=find_qr_bill_error(invoice),
        payment_file=find_current_file(membership, invoice) if may_pay else None,
        can_pay=may_pay and invoice.can_edit,
        can_cancel=may_pay and payment is not None and _is_cancellable(payment),
        can_settle=may_pay and payment is not None and is_settleable_by_user(payment),
        can_check=(
            may_change
            and invoice.can_edit
            and not field_errors
            and invoice.checked_by_id != membership.user_id
        ),
        can_archive_document=may_change
        and not invoice.is_unpaid
        and _is_in_postbox(invoice.document),
        can_mark_paid=may_pay and invoice.can_edit,
        can_mark_unpaid=may_pay and invoice.is_marked_paid and not invoice.is_in_trash,
        can_dismiss=may_pay and invoice.can_edit,
        can_pay_again=may_pay and invoice.status is InvoiceStatus.PAID,
        can_repeat=may_pay
        and not has_hidden_repeat
        and (repeat is not None or is_repeatable(invoice)),
        repeat=repeat,
    )


def _is_cancellable(payment: Payment) -> bool:
    is_known = payment.notice is not PaymentNotice.OUTCOME_UNKNOWN
    return is_known and payment.status is PaymentStatus.PENDING


def _is_in_postbox(document: Document | None) -> bool:
    return document is not None and document.archived_at is None and document.deleted_at is None


def _find_current_payment(invoice: Invoice) -> Payment | None:
    """Return the payment that caused the status of `invoice`, if a payment did."""
    if invoice.status is InvoiceStatus.OPEN or invoice.is_marked_paid:
        return None
    return _find_last_payment(invoice)


def _find_cancelled_payment(invoice: Invoice) -> Payment | None:
    """Return the payment whose cancellation reopened `invoice`, if one did."""
    payment = _find_last_payment(invoice) if invoice.status is InvoiceStatus.OPEN else None
    return payment if payment and payment.status is PaymentStatus.CANCELLED else None


def _find_last_payment(invoice: Invoice) -> Payment | None:
    payments = select(Payment).where(Payment.invoice_id == invoice.id)
    return db.session.scalar(payments.order_by(Payment.invoice_version.desc()).limit(1))


def _add_earlier_payment(warning: InvoiceWarning) -> WarningDetail:
    earlier_invoice = warning.earlier_invoice
    if earlier_invoice is None or earlier_invoice.is_unpaid:
        return WarningDetail(**vars(warning))
    return WarningDetail(**vars(warning), earlier_payment=_find_current_payment(earlier_invoice))
