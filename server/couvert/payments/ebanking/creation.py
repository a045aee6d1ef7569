"""Exports invoices after the checks of Pay, and records the export on each of them."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import select

from couvert.accounts.models import Membership
from couvert.accounts.permissions import require_verified_address
from couvert.core.clock import ZURICH, get_now, get_today
from couvert.core.database import db
from couvert.core.errors import CommonFieldError, ConflictError, FieldErrorCode, InvalidInputError
from couvert.core.translations import Language
from couvert.documents.models import DocumentEventKind
from couvert.invoices.actions import mark_documents_read
from couvert.invoices.changes import publish_change
from couvert.invoices.errors import InvoiceFieldError
from couvert.invoices.history import add_history_entry
from couvert.invoices.locks import lock_invoices, require_editable, require_version
from couvert.invoices.models import Invoice
from couvert.invoices.warnings import WarningKind, find_warnings_by_invoice
from couvert.payments.confirmation import (
    find_payment_errors,
    lock_confirmations,
    require_confirmed_warnings,
)
from couvert.payments.ebanking.errors import DebtorIbanError
from couvert.payments.ebanking.models import PaymentFile, PaymentFileFormat
from couvert.payments.ebanking.qr_bills import find_qr_bill_error, render_qr_bills
from couvert.payments.ebanking.transfers import build_transfer
from couvert.payments.errors import WarningNotConfirmedError
from couvert.payments.limits import get_latest_execution_date
from couvert.payments.review import find_selection_conflicts
from couvert.swiss_payments.character_set import transliterate_text
from couvert.swiss_payments.credit_transfer import CreditTransfer
from couvert.swiss_payments.iban import is_qr_iban, is_swiss_iban, is_valid_iban
from couvert.swiss_payments.pain001 import build_pain001

# A bank takes the debtor's name from its own records, but requires the element.
UNKNOWN_DEBTOR_NAME = "NOTPROVIDED"
EVENT_KINDS = {
    PaymentFileFormat.PAIN_001: DocumentEventKind.PAYMENT_FILE_EXPORTED,
    PaymentFileFormat.QR_BILL: DocumentEventKind.QR_BILL_EXPORTED,
}


@dataclass(frozen=True)
class InvoiceConfirmation:
    """What the user confirmed for one invoice. The fields are those of `PaymentRequest`."""

    invoice_version: int | None = None
    execution_date: date | None = None
    confirmed_warnings: Collection[WarningKind] = ()
    duplicate_invoice_id: UUID | None = None


@dataclass(frozen=True)
class ExportRequest:
    """A `debtor_iban`, which is normalised, requests a pain.001 file. None requests QR-bills."""

    client_id: UUID
    invoice_ids: Collection[UUID]
    debtor_iban: str | None
    confirmations: Mapping[UUID, InvoiceConfirmation] = field(default_factory=dict)

    @property
    def format(self) -> PaymentFileFormat:
        return PaymentFileFormat.QR_BILL if self.debtor_iban is None else PaymentFileFormat.PAIN_001

    def get_confirmation(self, invoice: Invoice) -> InvoiceConfirmation:
        return self.confirmations.get(invoice.id, InvoiceConfirmation())


def create_payment_file(
    membership: Membership, request: ExportRequest, language: Language
) -> PaymentFile:
    """Export all the invoices of `request`, or none. A retry returns the same file.

    Raises:
        InvoiceChangedError: If a confirmed version is outdated.
        InvoiceStatusError: If an invoice is scheduled or paid.
        InvalidInputError: For `debtor_iban`, or with the fields of the first invalid invoice.
        WarningNotConfirmedError: If a warning applies that `request` does not confirm.
    """
    require_verified_address(membership)
    lock_confirmations(membership.account_id)
    if payment_file := _find_retried_file(membership, request):
        return payment_file
    if request.debtor_iban is not None and (error := _find_debtor_iban_error(request.debtor_iban)):
        raise InvalidInputError("debtorIban cannot be debited", {"debtorIban": error})

    invoices = sorted(
        lock_invoices(membership.account_id, request.invoice_ids),
        key=lambda invoice: (invoice.default_execution_date, invoice.created_at),
    )
    transfers = [_validate_invoice(invoice, request) for invoice in invoices]
    _require_confirmed_warnings(membership, invoices, request)
    _record_export(membership, invoices, request.format)

    file_id = uuid4()
    payment_file = PaymentFile(
        id=file_id,
        account_id=membership.account_id,
        client_id=request.client_id,
        author_id=membership.user_id,
        format=request.format,
        debtor_iban=request.debtor_iban,
        invoice_versions={str(invoice.id): invoice.version for invoice in invoices},
        content=render_qr_bills(transfers, language)
        if request.debtor_iban is None
        else build_pain001(
            message_id=file_id.hex,
            created_at=get_now().astimezone(ZURICH),
            debtor_name=transliterate_text(membership.account.name) or UNKNOWN_DEBTOR_NAME,
            debtor_iban=request.debtor_iban,
            transfers=transfers,
        ),
    )
    db.session.add(payment_file)
    db.session.flush()
    return payment_file


def _find_retried_file(membership: Membership, request: ExportRequest) -> PaymentFile | None:
    payment_file = db.session.scalar(
        select(PaymentFile).filter_by(account_id=membership.account_id, client_id=request.client_id)
    )
    if payment_file is None:
        return None
    is_same_export = (
        payment_file.author_id == membership.user_id
        and payment_file.invoice_ids == set(request.invoice_ids)
        and payment_file.debtor_iban == request.debtor_iban
    )
    if not is_same_export:
        raise ConflictError(f"clientId {request.client_id} belongs to another export")
    return payment_file


def _find_debtor_iban_error(iban: str) -> FieldErrorCode | None:
    if not iban:
        return CommonFieldError.REQUIRED
    if not is_valid_iban(iban):
        return InvoiceFieldError.INVALID_IBAN
    if not is_swiss_iban(iban):
        return DebtorIbanError.NOT_SWISS
    return DebtorIbanError.IS_QR_IBAN if is_qr_iban(iban) else None


def _validate_invoice(invoice: Invoice, request: ExportRequest) -> CreditTransfer:
    """Return the transfer that pays `invoice`, or raise the error that Pay would."""
    confirmation = request.get_confirmation(invoice)
    require_editable(invoice)
    require_version(invoice, confirmation.invoice_version)
    execution_date = confirmation.execution_date or min(
        invoice.default_execution_date, get_latest_execution_date(invoice)
    )
    errors = find_payment_errors(invoice, execution_date)
    if request.format is PaymentFileFormat.QR_BILL and (error := find_qr_bill_error(invoice)):
        errors["invoiceIds"] = error
    if errors:
        raise InvalidInputError(f"Invoice {invoice.id} has invalid {', '.join(errors)}", errors)
    return build_transfer(invoice, execution_date)


def _require_confirmed_warnings(
    membership: Membership, invoices: Sequence[Invoice], request: ExportRequest
) -> None:
    warnings = find_warnings_by_invoice(invoices, membership.user_id)
    for invoice in invoices:
        confirmation = request.get_confirmation(invoice)
        require_confirmed_warnings(
            warnings[invoice.id], confirmation.confirmed_warnings, confirmation.duplicate_invoice_id
        )
    for invoice_id, reason in find_selection_conflicts(membership.account_id, invoices).items():
        raise WarningNotConfirmedError(f"Invoice {invoice_id} needs its own export: {reason}")


def _record_export(
    membership: Membership, invoices: Sequence[Invoice], file_format: PaymentFileFormat
) -> None:
    for invoice in invoices:
        invoice.export_date = get_today()
        invoice.exported_iban_hash = invoice.iban_hash
        add_history_entry(invoice, EVENT_KINDS[file_format], membership.user_id)
    publish_change(*invoices)
    mark_documents_read(invoices, membership)
