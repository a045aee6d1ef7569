from uuid import UUID

from couvert.accounts.permissions import Permission
from couvert.api.access import get_current_membership, get_current_user, require_membership
from couvert.api.blueprint import ApiBlueprint
from couvert.api.schemas.document_changes import DocumentIds, DocumentIdsSchema
from couvert.deletion.trash import move_to_trash, purge_from_trash, restore_from_trash

blueprint = ApiBlueprint("trash", __name__)


@blueprint.delete("/documents/<uuid:document_id>")
@require_membership()
@blueprint.response(204)
def delete_document(document_id: UUID) -> None:
    """Move a document to the trash for 30 days."""
    move_to_trash(get_current_membership().account_id, get_current_user().id, [document_id])


@blueprint.post("/trash")
@require_membership()
@blueprint.arguments(DocumentIdsSchema)
@blueprint.response(204)
def delete_documents(body: DocumentIds) -> None:
    """Move all the documents to the trash, or none."""
    move_to_trash(get_current_membership().account_id, get_current_user().id, **body)


@blueprint.post("/trash/restore")
@require_membership()
@blueprint.arguments(DocumentIdsSchema)
@blueprint.response(204)
def restore_documents(body: DocumentIds) -> None:
    """Return documents from the trash to the postbox or the archive."""
    restore_from_trash(get_current_membership().account_id, get_current_user().id, **body)


@blueprint.delete("/trash/<uuid:document_id>")
@require_membership(Permission.PURGE_DOCUMENTS)
@blueprint.response(204)
def purge_document(document_id: UUID) -> None:
    """Permanently delete a document that is in the trash. Its payment records stay."""
    purge_from_trash(get_current_membership().account_id, document_id)
