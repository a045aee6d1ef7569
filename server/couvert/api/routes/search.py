from couvert.api.access import get_current_membership, get_current_user, require_membership
from couvert.api.blueprint import ApiBlueprint
from couvert.api.responses.search import describe_search_page
from couvert.api.schemas.search import (
    SearchPageSchema,
    SearchRequest,
    SearchRequestSchema,
    SenderListSchema,
    create_criteria,
)
from couvert.documents import search, senders

blueprint = ApiBlueprint("search", __name__)


@blueprint.post("/search")
@require_membership(allows_read_only=True)
@blueprint.arguments(SearchRequestSchema)
@blueprint.response(200, SearchPageSchema)
def search_documents(body: SearchRequest) -> dict[str, object]:
    """Search the postbox and the archive, newest first.

    The method is POST so that the query appears in no access log. Nothing is changed.
    """
    page = search.search_documents(
        get_current_membership().account_id,
        get_current_user().id,
        create_criteria(body),
        body["cursor"],
        body["limit"],
    )
    return describe_search_page(page)


@blueprint.get("/senders")
@require_membership()
@blueprint.response(200, SenderListSchema)
def list_senders() -> dict[str, object]:
    """List the senders that are not partners, for the search filter."""
    return {"items": senders.list_senders(get_current_membership().account_id)}
