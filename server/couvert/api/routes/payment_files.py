from uuid import UUID

from flask import Response

from couvert.accounts.permissions import Permission
from couvert.api.access import get_current_membership, get_current_user, require_membership
from couvert.api.blueprint import ApiBlueprint
from couvert.api.file_transfers import BINARY_SCHEMA, create_download_response
from couvert.api.schemas.payment_files import (
    InvoiceExportInput,
    PaymentFileDefaultsSchema,
    PaymentFileInput,
    PaymentFileRequestSchema,
    PaymentFileSchema,
    QrBillRequestSchema,
)
from couvert.payments.ebanking.creation import (
    ExportRequest,
    InvoiceConfirmation,
    create_payment_file,
)
from couvert.payments.ebanking.models import PaymentFile
from couvert.payments.ebanking.queries import find_last_debtor_iban, get_payment_file
from couvert.swiss_payments.iban import normalize_iban

blueprint = ApiBlueprint("payment_files", __name__)


@blueprint.post("/payment-files")
@require_membership(Permission.PAY_INVOICES)
@blueprint.arguments(PaymentFileRequestSchema)
@blueprint.response(201, PaymentFileSchema)
def export_payment_file(body: PaymentFileInput) -> PaymentFile:
    """Export all the invoices, or none, as one pain.001 file. A retry returns the same file."""
    return _export_invoices(body, normalize_iban(body["debtor_iban"]))


@blueprint.post("/payment-files/qr-bills")
@require_membership(Permission.PAY_INVOICES)
@blueprint.arguments(QrBillRequestSchema)
@blueprint.response(201, PaymentFileSchema)
def export_qr_bills(body: InvoiceExportInput) -> PaymentFile:
    """Export all the invoices, or none, as one PDF of QR-bills. A retry returns the same file."""
    return _export_invoices(body, debtor_iban=None)


@blueprint.get("/payment-files/defaults")
@require_membership(Permission.PAY_INVOICES)
@blueprint.response(200, PaymentFileDefaultsSchema)
def get_payment_file_defaults() -> dict[str, object]:
    """Return the values with which the export form starts."""
    return {"debtor_iban": find_last_debtor_iban(get_current_membership())}


@blueprint.get("/payment-files/<uuid:payment_file_id>")
@require_membership(Permission.PAY_INVOICES)
@blueprint.response(200, BINARY_SCHEMA, content_type="*/*")
def download_payment_file(payment_file_id: UUID) -> Response:
    """Return the stored XML or PDF file: the same bytes each time."""
    payment_file = get_payment_file(get_current_membership(), payment_file_id)
    content = payment_file.content
    return create_download_response(
        [content], payment_file.mime_type, len(content), payment_file.file_name
    )


def _export_invoices(body: InvoiceExportInput, debtor_iban: str | None) -> PaymentFile:
    confirmations = {
        invoice_id: InvoiceConfirmation(**values)
        for invoice_id, values in body.get("confirmations", {}).items()
    }
    request = ExportRequest(body["client_id"], body["invoice_ids"], debtor_iban, confirmations)
    return create_payment_file(get_current_membership(), request, get_current_user().language)
