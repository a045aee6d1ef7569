from io import BytesIO

from flask import Response, send_file

from couvert.accounts.permissions import Permission
from couvert.api.access import get_current_membership, get_current_user, require_membership
from couvert.api.blueprint import ApiBlueprint
from couvert.api.responses.transaction_account import describe_movement_page
from couvert.api.schemas.base import PageQuery, PageQuerySchema
from couvert.api.schemas.transaction_account import MovementPageSchema, TopUpInstructionsSchema
from couvert.ledger import movements
from couvert.ledger.top_up_instructions import get_top_up_bill, render_top_up_pdf
from couvert.swiss_payments.qr_bill_image import QrBillContent

PDF_MIME_TYPE = "application/pdf"

blueprint = ApiBlueprint("transaction_account", __name__)


@blueprint.get("/transaction-account/movements")
@require_membership(Permission.VIEW_ALL_MAIL)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, MovementPageSchema)
def list_movements(query: PageQuery) -> dict[str, object]:
    """List the movements, latest first."""
    page = movements.list_movements(get_current_membership().account_id, **query)
    return describe_movement_page(page)


@blueprint.get("/transaction-account/top-up-instructions")
@require_membership()
@blueprint.response(200, TopUpInstructionsSchema)
def get_top_up_instructions() -> QrBillContent:
    """Return the IBAN, the personal reference and their Swiss QR code."""
    return get_top_up_bill(get_current_membership())


@blueprint.get("/transaction-account/top-up-slip")
@require_membership()
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type=PDF_MIME_TYPE)
def get_top_up_slip() -> Response:
    """Return the top-up instructions as a QR-bill, to share with a banking app."""
    pdf = render_top_up_pdf(get_top_up_bill(get_current_membership()), get_current_user().language)
    return send_file(BytesIO(pdf), PDF_MIME_TYPE, as_attachment=True, download_name="Couvert.pdf")
