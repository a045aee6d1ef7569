from collections.abc import Sequence
from uuid import UUID

from couvert.accounts.permissions import Permission
from couvert.api.access import get_current_membership, require_membership
from couvert.api.blueprint import ApiBlueprint
from couvert.api.schemas.invoice_totals import InvoiceTotalsSchema
from couvert.api.schemas.invoices import (
    DocumentInvoicesSchema,
    InvoiceCheck,
    InvoiceCheckSchema,
    InvoiceDismissal,
    InvoiceDismissalSchema,
    InvoiceEdit,
    InvoiceEditSchema,
    InvoiceListSchema,
    InvoicePageQuery,
    InvoicePageQuerySchema,
    InvoicePageSchema,
    InvoiceSummarySchema,
    extract_details,
)
from couvert.api.schemas.payments import InvoiceDetailSchema
from couvert.core.pagination import Page
from couvert.documents.queries import get_document
from couvert.invoices import actions, checks, editing, queries
from couvert.invoices.dismissed import list_dismissed_invoices
from couvert.invoices.models import Invoice
from couvert.invoices.summary import InvoiceSummary, summarize_invoices
from couvert.invoices.totals import InvoiceTotals, compute_invoice_totals
from couvert.payments.invoice_detail import InvoiceDetail, get_invoice_detail

blueprint = ApiBlueprint("invoices", __name__)


@blueprint.get("/invoices")
@require_membership()
@blueprint.arguments(InvoicePageQuerySchema, location="query")
@blueprint.response(200, InvoicePageSchema)
def list_invoices(query: InvoicePageQuery) -> Page[Invoice]:
    """List the invoices of one status."""
    return queries.list_invoices(get_current_membership().account_id, **query)


@blueprint.get("/invoices/summary")
@require_membership()
@blueprint.response(200, InvoiceSummarySchema)
def get_invoice_summary() -> InvoiceSummary:
    """Return the open totals, the amounts due per week and the badge counts."""
    return summarize_invoices(get_current_membership().account_id)


@blueprint.get("/invoices/totals")
@require_membership()
@blueprint.response(200, InvoiceTotalsSchema)
def get_invoice_totals() -> InvoiceTotals:
    """Return the scheduled total, and the paid totals by year and month."""
    return compute_invoice_totals(get_current_membership().account_id)


@blueprint.get("/invoices/<uuid:invoice_id>")
@require_membership()
@blueprint.response(200, InvoiceDetailSchema)
def get_invoice(invoice_id: UUID) -> InvoiceDetail:
    """Return an invoice with its payment and warnings."""
    return get_invoice_detail(get_current_membership(), invoice_id)


@blueprint.patch("/invoices/<uuid:invoice_id>")
@require_membership()
@blueprint.arguments(InvoiceEditSchema)
@blueprint.response(200, InvoiceDetailSchema)
def edit_invoice(body: InvoiceEdit, invoice_id: UUID) -> InvoiceDetail:
    """Change the details of an open or failed invoice. A refused edit stores nothing."""
    editing.edit_invoice(
        get_current_membership(),
        invoice_id,
        body["version"],
        extract_details(body),
        is_checked=body["is_checked"],
        must_be_payable=body["must_be_payable"],
    )
    return get_invoice_detail(get_current_membership(), invoice_id)


@blueprint.post("/invoices/<uuid:invoice_id>/check")
@require_membership()
@blueprint.arguments(InvoiceCheckSchema)
@blueprint.response(200, InvoiceDetailSchema)
def check_invoice(body: InvoiceCheck, invoice_id: UUID) -> InvoiceDetail:
    """Record that the user has checked this version of an invoice. An edit clears the check."""
    checks.mark_invoice_checked(get_current_membership(), invoice_id, **body)
    return get_invoice_detail(get_current_membership(), invoice_id)


@blueprint.post("/invoices/<uuid:invoice_id>/mark-paid")
@require_membership(Permission.PAY_INVOICES)
@blueprint.response(200, InvoiceDetailSchema)
def mark_invoice_paid(invoice_id: UUID) -> InvoiceDetail:
    """Record that an invoice was paid outside Couvert today."""
    actions.mark_invoice_paid(get_current_membership(), invoice_id)
    return get_invoice_detail(get_current_membership(), invoice_id)


@blueprint.post("/invoices/<uuid:invoice_id>/mark-unpaid")
@require_membership(Permission.PAY_INVOICES)
@blueprint.response(200, InvoiceDetailSchema)
def mark_invoice_unpaid(invoice_id: UUID) -> InvoiceDetail:
    """Reopen an invoice that was marked as paid."""
    actions.mark_invoices_unpaid(get_current_membership(), [invoice_id])
    return get_invoice_detail(get_current_membership(), invoice_id)


@blueprint.post("/invoices/<uuid:invoice_id>/dismiss")
@require_membership(Permission.PAY_INVOICES)
@blueprint.arguments(InvoiceDismissalSchema)
@blueprint.response(204)
def dismiss_invoice(body: InvoiceDismissal, invoice_id: UUID) -> None:
    """Remove an invoice: "Not an invoice", or with archiveDocument "Archive without paying"."""
    actions.dismiss_invoice(
        get_current_membership(), invoice_id, should_archive=body["archive_document"]
    )


@blueprint.post("/invoices/<uuid:invoice_id>/restore")
@require_membership()
@blueprint.response(200, InvoiceDetailSchema)
def restore_invoice(invoice_id: UUID) -> InvoiceDetail:
    """Reverse the dismissal of one invoice."""
    actions.restore_invoice(get_current_membership(), invoice_id)
    return get_invoice_detail(get_current_membership(), invoice_id)


@blueprint.get("/documents/<uuid:document_id>/invoices")
@require_membership()
@blueprint.response(200, DocumentInvoicesSchema)
def list_document_invoices(document_id: UUID) -> dict[str, Sequence[Invoice]]:
    """List the invoices of a document, in the order of its slips."""
    document = get_document(get_current_membership().account_id, document_id)
    return {
        "items": queries.list_document_invoices(document.account_id, document.id),
        "dismissed_items": list_dismissed_invoices(document.id),
    }


@blueprint.post("/documents/<uuid:document_id>/invoices")
@require_membership()
@blueprint.response(200, InvoiceListSchema)
def declare_invoice(document_id: UUID) -> dict[str, Sequence[Invoice]]:
    """Restore the dismissed invoices of a document that has no invoice, or create one."""
    membership = get_current_membership()
    actions.declare_invoice(membership, document_id)
    return {"items": queries.list_document_invoices(membership.account_id, document_id)}
