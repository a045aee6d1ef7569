from uuid import UUID

from couvert.accounts.permissions import Permission
from couvert.api.access import get_current_membership, require_membership
from couvert.api.blueprint import ApiBlueprint
from couvert.api.schemas.payments import (
    BusinessDayQuery,
    BusinessDayQuerySchema,
    BusinessDaySchema,
    InvoiceDetailSchema,
    PaymentInput,
    PaymentRequestSchema,
    Settlement,
    SettlementSchema,
)
from couvert.core.clock import get_today
from couvert.payments import cancellation, manual_settlement
from couvert.payments.confirmation import PaymentRequest, confirm_payment
from couvert.payments.invoice_detail import InvoiceDetail, get_invoice_detail
from couvert.swiss_payments.business_days import find_earlier_business_day, is_business_day

blueprint = ApiBlueprint("payments", __name__)


@blueprint.post("/invoices/<uuid:invoice_id>/payments")
@require_membership(Permission.PAY_INVOICES)
@blueprint.arguments(PaymentRequestSchema)
@blueprint.response(201, InvoiceDetailSchema)
def pay_invoice(body: PaymentInput, invoice_id: UUID) -> InvoiceDetail:
    """Confirm the payment of an invoice. A retry with the same clientId creates nothing."""
    confirm_payment(get_current_membership(), invoice_id, PaymentRequest(**body))
    return get_invoice_detail(get_current_membership(), invoice_id)


@blueprint.post("/payments/<uuid:payment_id>/cancel")
@require_membership(Permission.PAY_INVOICES)
@blueprint.response(200, InvoiceDetailSchema)
def cancel_payment(payment_id: UUID) -> InvoiceDetail:
    """Cancel a pending payment, and return its reopened invoice."""
    membership = get_current_membership()
    payment = cancellation.cancel_payment(membership.account_id, payment_id, membership.user_id)
    return get_invoice_detail(membership, payment.invoice_id)


@blueprint.post("/payments/<uuid:payment_id>/settle")
@require_membership(Permission.PAY_INVOICES)
@blueprint.arguments(SettlementSchema)
@blueprint.response(200, InvoiceDetailSchema)
def settle_payment(body: Settlement, payment_id: UUID) -> InvoiceDetail:
    """Record what the user's e-banking shows, for a payment that its bank does not report."""
    membership = get_current_membership()
    payment = manual_settlement.settle_payment(membership, payment_id, body["paid_date"])
    return get_invoice_detail(membership, payment.invoice_id)


@blueprint.get("/business-day")
@require_membership()
@blueprint.arguments(BusinessDayQuerySchema, location="query")
@blueprint.response(200, BusinessDaySchema)
def get_business_day(query: BusinessDayQuery) -> dict[str, object]:
    """Return whether banks are open on a date, and else the business day before it."""
    return {
        "is_business_day": is_business_day(query["day"]),
        "earlier_business_day": find_earlier_business_day(query["day"], get_today()),
    }
