from couvert.accounts.permissions import Permission
from couvert.api.access import get_current_membership, get_current_user, require_membership
from couvert.api.blueprint import ApiBlueprint
from couvert.api.responses.documents import describe_documents
from couvert.api.schemas.invoice_selection import (
    ConfirmedPaymentsSchema,
    InvoiceIds,
    InvoiceIdsSchema,
    InvoiceSelectionQuery,
    InvoiceSelectionQuerySchema,
    InvoiceSelectionSchema,
    PaidMarking,
    PaidMarkingSchema,
    PaymentBatch,
    PaymentBatchSchema,
    PaymentLookup,
    PaymentLookupSchema,
    PaymentResultListSchema,
    PaymentReviewSchema,
)
from couvert.invoices import actions
from couvert.invoices.selection import InvoiceSelection, select_all_invoices
from couvert.payments import batch, review
from couvert.payments.confirmation import PaymentRequest

blueprint = ApiBlueprint("invoice_selection", __name__)


@blueprint.get("/invoices/selection")
@require_membership()
@blueprint.arguments(InvoiceSelectionQuerySchema, location="query")
@blueprint.response(200, InvoiceSelectionSchema)
def get_invoice_selection(query: InvoiceSelectionQuery) -> InvoiceSelection:
    """Return the open or failed invoices that "Select all" selects."""
    return select_all_invoices(get_current_membership().account_id, **query)


@blueprint.post("/invoices/mark-paid")
@require_membership(Permission.PAY_INVOICES)
@blueprint.arguments(PaidMarkingSchema)
@blueprint.response(204)
def mark_invoices_paid(body: PaidMarking) -> None:
    """Record that all the invoices, or none, were paid outside Couvert on a date."""
    actions.mark_invoices_paid(get_current_membership(), **body)


@blueprint.post("/invoices/mark-unpaid")
@require_membership(Permission.PAY_INVOICES)
@blueprint.arguments(InvoiceIdsSchema)
@blueprint.response(204)
def mark_invoices_unpaid(body: InvoiceIds) -> None:
    """Reopen all the invoices, which were marked as paid, or none."""
    actions.mark_invoices_unpaid(get_current_membership(), **body)


@blueprint.post("/payments/review")
@require_membership(Permission.PAY_INVOICES)
@blueprint.arguments(InvoiceIdsSchema)
@blueprint.response(200, PaymentReviewSchema)
def review_payments(body: InvoiceIds) -> review.PaymentReview:
    """Return which of the invoices can be paid together, and why the others cannot."""
    return review.review_payments(get_current_membership(), **body)


@blueprint.post("/payments")
@require_membership(Permission.PAY_INVOICES)
@blueprint.arguments(PaymentBatchSchema)
@blueprint.response(200, PaymentResultListSchema)
def pay_invoices(body: PaymentBatch) -> dict[str, object]:
    """Confirm several payments, with a result for each. A retry creates none twice."""
    requests = [
        (
            payment["invoice_id"],
            PaymentRequest(
                client_id=payment["client_id"],
                invoice_version=payment["invoice_version"],
                source_type=payment["source_type"],
                execution_date=payment["execution_date"],
                bank_account_id=payment.get("bank_account_id"),
                confirmed_warnings=payment.get("confirmed_warnings", ()),
            ),
        )
        for payment in body["payments"]
    ]
    return {"results": batch.confirm_payments(get_current_membership(), requests)}


@blueprint.post("/payments/lookup")
@require_membership(Permission.PAY_INVOICES)
@blueprint.arguments(PaymentLookupSchema)
@blueprint.response(200, ConfirmedPaymentsSchema)
def look_up_payments(body: PaymentLookup) -> dict[str, object]:
    """Return the payments that the confirmations have created, and their postbox documents."""
    account_id = get_current_membership().account_id
    payments = batch.list_confirmed_payments(account_id, **body)
    documents = batch.list_documents_to_archive(account_id, get_current_user().id, payments)
    return {"payments": payments, "documents_to_archive": describe_documents(documents)}
