from uuid import UUID

from couvert.api.access import get_current_membership, get_current_user, require_membership
from couvert.api.blueprint import ApiBlueprint
from couvert.api.schemas.search import (
    RecentSearchListSchema,
    SearchCriteriaInput,
    SearchCriteriaSchema,
    create_criteria,
)
from couvert.documents import recent_searches

blueprint = ApiBlueprint("recent_searches", __name__)


@blueprint.get("/recent-searches")
@require_membership()
@blueprint.response(200, RecentSearchListSchema)
def list_recent_searches() -> dict[str, object]:
    """List the user's latest searches in this account, newest first."""
    account_id = get_current_membership().account_id
    return {"items": recent_searches.list_recent_searches(account_id, get_current_user().id)}


@blueprint.post("/recent-searches")
@require_membership(allows_read_only=True)
@blueprint.arguments(SearchCriteriaSchema)
@blueprint.response(204)
def record_search(body: SearchCriteriaInput) -> None:
    """Add a search to the history. Searching itself, which happens per keystroke, adds none."""
    account_id = get_current_membership().account_id
    recent_searches.record_search(account_id, get_current_user().id, create_criteria(body))


@blueprint.delete("/recent-searches")
@require_membership(allows_read_only=True)
@blueprint.response(204)
def clear_recent_searches() -> None:
    """Clear the user's search history in this account."""
    account_id = get_current_membership().account_id
    recent_searches.clear_recent_searches(account_id, get_current_user().id)


@blueprint.delete("/recent-searches/<uuid:search_id>")
@require_membership(allows_read_only=True)
@blueprint.response(204)
def delete_recent_search(search_id: UUID) -> None:
    """Remove one search from the history."""
    account_id = get_current_membership().account_id
    recent_searches.delete_recent_search(account_id, get_current_user().id, search_id)
