from uuid import UUID

from couvert.accounts.permissions import Permission
from couvert.api.access import get_current_membership, get_current_user, require_membership
from couvert.api.blueprint import ApiBlueprint
from couvert.api.schemas.tags import TagListSchema, TagName, TagNameSchema, TagWithCountSchema
from couvert.documents import tags
from couvert.documents.models import Tag

blueprint = ApiBlueprint("tags", __name__)


@blueprint.get("/tags")
@require_membership()
@blueprint.response(200, TagListSchema)
def list_tags() -> dict[str, object]:
    """List every tag, in alphabetical order."""
    return {"items": tags.list_tags(get_current_membership().account_id)}


@blueprint.post("/tags")
@require_membership()
@blueprint.arguments(TagNameSchema)
@blueprint.response(201, TagWithCountSchema)
def create_tag(body: TagName) -> Tag:
    """Create a tag, or return the one that has this name in any letter case."""
    account_id = get_current_membership().account_id
    return tags.get_or_create_tag(account_id, body["name"], get_current_user().id)


@blueprint.patch("/tags/<uuid:tag_id>")
@require_membership(Permission.MANAGE_DIRECTORY)
@blueprint.arguments(TagNameSchema)
@blueprint.response(200, TagWithCountSchema)
def rename_tag(body: TagName, tag_id: UUID) -> Tag:
    """Rename a tag."""
    return tags.rename_tag(get_current_membership().account_id, tag_id, body["name"])


@blueprint.delete("/tags/<uuid:tag_id>")
@require_membership(Permission.MANAGE_DIRECTORY)
@blueprint.response(204)
def delete_tag(tag_id: UUID) -> None:
    """Delete a tag. Its documents stay."""
    tags.delete_tag(get_current_membership().account_id, tag_id)
