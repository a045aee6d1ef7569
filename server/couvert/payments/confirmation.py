"""Pay: turns the user's confirmation into a pending payment."""

from collections.abc import Collection
from dataclasses import asdict, dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import func, select

from couvert.accounts.models import Membership
from couvert.accounts.permissions import require_verified_address
from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.errors import CommonFieldError, ConflictError, FieldErrorCode, InvalidInputError
from couvert.core.task_names import TaskName
from couvert.core.task_queue import enqueue_after_commit
from couvert.documents.models import DocumentEventKind
from couvert.invoices.actions import mark_documents_read
from couvert.invoices.changes import set_status
from couvert.invoices.history import record_invoice_event
from couvert.invoices.locks import lock_unpaid_invoice
from couvert.invoices.models import Invoice, InvoiceStatus
from couvert.invoices.validation import find_field_errors
from couvert.invoices.warnings import InvoiceWarning, WarningKind, find_warnings
from couvert.ledger.movements import debit_payment
from couvert.payments.bank_accounts import lock_bank_account
from couvert.payments.bank_schedules import TASK_LEASE
from couvert.payments.debtors import get_ultimate_debtor
from couvert.payments.errors import ConsentExpiredError, WarningNotConfirmedError
from couvert.payments.limits import find_execution_date_error, find_transaction_account_error
from couvert.payments.models import BankAccount, BankAccountStatus, Payment, SourceType
from couvert.payments.user_devices import find_request_device


@dataclass(frozen=True)
class PaymentRequest:
    """`client_id` identifies one confirmation, and `invoice_version` the details that it showed.

    `duplicate_invoice_id` is the earlier invoice that its duplicate warning showed.
    """

    client_id: UUID
    invoice_version: int
    source_type: SourceType
    execution_date: date
    bank_account_id: UUID | None = None
    confirmed_warnings: Collection[WarningKind] = ()
    duplicate_invoice_id: UUID | None = None


def confirm_payment(membership: Membership, invoice_id: UUID, request: PaymentRequest) -> Payment:
    """Schedule the invoice and submit its payment after the commit. A retry returns that payment.

    Raises:
        InvoiceChangedError: If `request.invoice_version` is outdated.
        InvoiceStatusError: If the invoice is scheduled or paid.
        InvalidInputError: With every invalid field of the invoice and of `request`.
        WarningNotConfirmedError: If a warning applies that `request` does not confirm.
        ConsentExpiredError: If the bank account has to be reconnected.
        InsufficientBalanceError: If the transaction account does not cover the amount.
    """
    require_verified_address(membership)
    lock_confirmations(membership.account_id)
    if payment := _find_retried_payment(membership.account_id, invoice_id, request):
        return payment

    invoice = lock_unpaid_invoice(membership.account_id, invoice_id, request.invoice_version)
    _validate_fields(invoice, request)
    require_confirmed_warnings(
        find_warnings(invoice, membership.user_id),
        request.confirmed_warnings,
        request.duplicate_invoice_id,
    )
    payment = _add_payment(membership, invoice, request)
    if payment.source_type is SourceType.TRANSACTION:
        debit_payment(
            payment.account_id,
            payment.amount,
            payment_id=payment.id,
            invoice_id=invoice.id,
            creditor_name=payment.creditor_name,
            reference=payment.reference,
        )
    set_status(invoice, InvoiceStatus.SCHEDULED, payment.execution_date)
    record_invoice_event(invoice, DocumentEventKind.PAYMENT_SCHEDULED, membership.user_id)
    mark_documents_read([invoice], membership)
    enqueue_after_commit(TaskName.PROCESS_PAYMENT, payment.id)
    return payment


def lock_confirmations(account_id: UUID) -> None:
    """Serialise an account's confirmations, so that a concurrent duplicate gets its warning."""
    lock_key = func.hashtextextended(f"confirm-payment:{account_id}", 0)
    db.session.execute(select(func.pg_advisory_xact_lock(lock_key)))


def _find_retried_payment(
    account_id: UUID, invoice_id: UUID, request: PaymentRequest
) -> Payment | None:
    statement = select(Payment).filter_by(account_id=account_id, client_id=request.client_id)
    payment = db.session.scalar(statement)
    if payment is None:
        return None
    is_same_confirmation = (
        payment.invoice_id == invoice_id
        and payment.invoice_version == request.invoice_version
        and payment.bank_account_id == request.bank_account_id
        and payment.execution_date == request.execution_date
    )
    if not is_same_confirmation:
        raise ConflictError(f"clientId {request.client_id} belongs to another confirmation")
    return payment


def find_payment_errors(invoice: Invoice, execution_date: date) -> dict[str, FieldErrorCode]:
    """Return the errors that prevent paying `invoice` on `execution_date` from any source."""
    errors = find_field_errors(invoice)
    if date_error := find_execution_date_error(invoice, execution_date):
        errors["executionDate"] = date_error
    return errors


def _validate_fields(invoice: Invoice, request: PaymentRequest) -> None:
    errors = find_payment_errors(invoice, request.execution_date)
    if request.source_type is SourceType.BANK and request.bank_account_id is None:
        errors["bankAccountId"] = CommonFieldError.REQUIRED
    if request.source_type is SourceType.TRANSACTION:
        if request.bank_account_id is not None:
            errors["bankAccountId"] = CommonFieldError.INVALID
        if source_error := find_transaction_account_error(invoice):
            errors["sourceType"] = source_error
    if errors:
        raise InvalidInputError(f"Invalid payment details: {', '.join(errors)}", errors)


def require_confirmed_warnings(
    warnings: list[InvoiceWarning],
    confirmed_kinds: Collection[WarningKind],
    duplicate_invoice_id: UUID | None,
) -> None:
    for warning in warnings:
        if warning.kind not in confirmed_kinds:
            raise WarningNotConfirmedError(f"confirmedWarnings must contain {warning.kind}")
        if (
            warning.kind is WarningKind.POSSIBLE_DUPLICATE
            and warning.earlier_invoice is not None
            and duplicate_invoice_id not in (None, warning.earlier_invoice.id)
        ):
            raise WarningNotConfirmedError("duplicateInvoiceId is not the latest duplicate")


def _lock_source_bank_account(account_id: UUID, request: PaymentRequest) -> BankAccount | None:
    if request.bank_account_id is None:
        return None
    bank_account = lock_bank_account(account_id, request.bank_account_id)
    if bank_account.status is BankAccountStatus.EXPIRED:
        raise ConsentExpiredError(f"The consent of bank account {bank_account.id} has expired")
    return bank_account


def _add_payment(membership: Membership, invoice: Invoice, request: PaymentRequest) -> Payment:
    payment = Payment(
        account_id=invoice.account_id,
        invoice_id=invoice.id,
        client_id=request.client_id,
        confirmed_by_id=membership.user_id,
        source_type=request.source_type,
        bank_account=_lock_source_bank_account(invoice.account_id, request),
        invoice_version=invoice.version,
        creditor_name=invoice.creditor_name,
        creditor_address=asdict(invoice.creditor_address),
        iban=invoice.iban,
        reference=invoice.reference,
        message=invoice.message,
        amount=invoice.amount,
        currency=invoice.currency,
        execution_date=request.execution_date,
        ultimate_debtor=get_ultimate_debtor(invoice),
        user_device=find_request_device() if request.bank_account_id else None,
        next_poll_at=get_now() + TASK_LEASE,
    )
    db.session.add(payment)
    db.session.flush()
    return payment
