from collections.abc import Sequence

from couvert.accounts.permissions import Permission
from couvert.api.access import get_current_membership, require_membership
from couvert.api.blueprint import ApiBlueprint
from couvert.api.schemas.invoices import extract_details
from couvert.api.schemas.new_payments import (
    InvoiceTemplateSchema,
    NewPaymentInput,
    NewPaymentSchema,
    RecentInvoiceListSchema,
    TemplateQuery,
    TemplateQuerySchema,
)
from couvert.api.schemas.payments import InvoiceDetailSchema
from couvert.invoices import manual, templates
from couvert.invoices.models import Invoice
from couvert.payments.invoice_detail import InvoiceDetail, get_invoice_detail

blueprint = ApiBlueprint("new_payments", __name__)


@blueprint.get("/invoices/recently-paid")
@require_membership()
@blueprint.response(200, RecentInvoiceListSchema)
def list_recently_paid_invoices() -> dict[str, Sequence[Invoice]]:
    """List the last paid invoice of up to 100 creditors, latest first."""
    return {"items": templates.list_recently_paid_invoices(get_current_membership().account_id)}


@blueprint.get("/invoices/template")
@require_membership(Permission.PAY_INVOICES)
@blueprint.arguments(TemplateQuerySchema, location="query")
@blueprint.response(200, InvoiceTemplateSchema)
def get_template(query: TemplateQuery) -> templates.Template:
    """Return the initial values of a new payment that copies an invoice or goes to a partner."""
    return _load_template(query)


@blueprint.post("/invoices")
@require_membership(Permission.PAY_INVOICES)
@blueprint.arguments(NewPaymentSchema)
@blueprint.response(201, InvoiceDetailSchema)
def create_new_payment(body: NewPaymentInput) -> InvoiceDetail:
    """Create an open invoice without a document. Invalid details create nothing."""
    membership = get_current_membership()
    invoice = manual.create_new_payment(
        membership,
        body["client_id"],
        extract_details(body),
        _load_template(body),
        body["template_iban"],
    )
    return get_invoice_detail(membership, invoice.id)


def _load_template(query: TemplateQuery) -> templates.Template:
    return templates.get_template(
        get_current_membership(), query["source_invoice_id"], query["partner_id"]
    )
