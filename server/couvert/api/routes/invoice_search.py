"""The method is POST so that the query appears in no access log. Nothing is changed."""

from couvert.api.access import get_current_membership, require_membership
from couvert.api.blueprint import ApiBlueprint
from couvert.api.schemas.invoice_totals import MatchTotalsSchema
from couvert.api.schemas.invoices import InvoicePageSchema
from couvert.api.schemas.search import (
    SearchCriteriaInput,
    SearchCriteriaSchema,
    SearchRequest,
    SearchRequestSchema,
    create_criteria,
)
from couvert.core.pagination import Page
from couvert.invoices import search
from couvert.invoices.models import Invoice

blueprint = ApiBlueprint("invoice_search", __name__)


@blueprint.post("/search/invoice-totals")
@require_membership(allows_read_only=True)
@blueprint.arguments(SearchCriteriaSchema)
@blueprint.response(200, MatchTotalsSchema)
def sum_matching_invoices(body: SearchCriteriaInput) -> search.MatchTotals:
    """Sum the invoices of all matching documents, and the matching ones without a document."""
    return search.sum_matching_invoices(get_current_membership().account_id, create_criteria(body))


@blueprint.post("/search/documentless-invoices")
@require_membership(allows_read_only=True)
@blueprint.arguments(SearchRequestSchema)
@blueprint.response(200, InvoicePageSchema)
def list_documentless_invoices(body: SearchRequest) -> Page[Invoice]:
    """List the matching invoices that have no document, latest first."""
    return search.list_documentless_invoices(
        get_current_membership().account_id, create_criteria(body), body["cursor"], body["limit"]
    )
