from uuid import UUID

from flask import Response

from couvert.accounts.letterhead import convert_to_pdf
from couvert.api.access import get_current_membership, get_current_user, require_membership
from couvert.api.blueprint import ApiBlueprint
from couvert.api.file_transfers import BINARY_SCHEMA, create_download_response
from couvert.api.schemas.bookkeeping import (
    ReceiptAmountInput,
    ReceiptAmountInputSchema,
    VatInput,
    VatInputSchema,
)
from couvert.documents import receipts
from couvert.documents.queries import lock_editable_document
from couvert.exports.confirmations import get_confirmation
from couvert.extraction.file_types import FileType
from couvert.extraction.results import VatLine
from couvert.invoices import vat

blueprint = ApiBlueprint("bookkeeping", __name__)


@blueprint.get("/payments/<uuid:payment_id>/confirmation")
@require_membership()
@blueprint.response(200, BINARY_SCHEMA, content_type=FileType.PDF.value)
def download_payment_confirmation(payment_id: UUID) -> Response:
    """Return the confirmation of an executed payment, in the user's language."""
    account_id = get_current_membership().account_id
    confirmation = get_confirmation(account_id, payment_id, get_current_user().language)
    pdf = convert_to_pdf(confirmation.html)
    file_name = confirmation.file_stem + FileType.PDF.extension
    return create_download_response([pdf], FileType.PDF.value, len(pdf), file_name)


@blueprint.put("/invoices/<uuid:invoice_id>/vat")
@require_membership()
@blueprint.arguments(VatInputSchema)
@blueprint.response(204)
def edit_vat(body: VatInput, invoice_id: UUID) -> None:
    """Replace the VAT number, rates and amounts of an invoice in any status."""
    vat_lines = [VatLine(**line) for line in body["vat_lines"]]
    vat.edit_vat(get_current_membership(), invoice_id, body["vat_number"], vat_lines)


@blueprint.put("/documents/<uuid:document_id>/receipt-amount")
@require_membership()
@blueprint.arguments(ReceiptAmountInputSchema)
@blueprint.response(204)
def set_receipt_amount(body: ReceiptAmountInput, document_id: UUID) -> None:
    """Give a document an amount, which counts while it has no invoice. Null removes it."""
    document = lock_editable_document(get_current_membership().account_id, document_id)
    receipts.set_receipt_amount(document, get_current_user().id, **body)
