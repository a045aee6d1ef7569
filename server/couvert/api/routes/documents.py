from uuid import UUID

from couvert.accounts.permissions import Permission, has_permission
from couvert.api.access import get_current_membership, get_current_user, require_membership
from couvert.api.blueprint import ApiBlueprint
from couvert.api.responses.documents import describe_document_detail, describe_documents
from couvert.api.responses.postbox_counts import describe_postbox_counts
from couvert.api.schemas.comments import CommentSchema, NewComment, NewCommentSchema
from couvert.api.schemas.document_changes import (
    DocumentChanges,
    DocumentChangesSchema,
    DocumentEdit,
    DocumentEditSchema,
    UndoChangesSchema,
)
from couvert.api.schemas.documents import (
    DocumentDetailSchema,
    DocumentListQuery,
    DocumentListQuerySchema,
    DocumentPageSchema,
    UnreadCountSchema,
)
from couvert.documents import actions, comments, queries
from couvert.documents.detail_edits import edit_details
from couvert.documents.models import Comment
from couvert.documents.partner_changes import apply_partner_to_sender, change_partner
from couvert.documents.read_receipts import mark_opened

blueprint = ApiBlueprint("documents", __name__)


@blueprint.get("/documents")
@require_membership()
@blueprint.arguments(DocumentListQuerySchema, location="query")
@blueprint.response(200, DocumentPageSchema)
def list_documents(query: DocumentListQuery) -> dict[str, object]:
    """List the postbox or the trash by arrival, or the archive by the documents' dates."""
    account_id = get_current_membership().account_id
    page = queries.list_documents(account_id, get_current_user().id, **query)
    return {"items": describe_documents(page.items), "next_cursor": page.next_cursor}


@blueprint.patch("/documents")
@require_membership()
@blueprint.arguments(DocumentChangesSchema)
@blueprint.response(200, UndoChangesSchema)
def change_documents(body: DocumentChanges) -> dict[str, object]:
    """Set the status, tags and tax year of all documents, or of none. The response undoes it."""
    account_id = get_current_membership().account_id
    changes = [actions.DocumentChange(**change) for change in body["changes"]]
    return {"undo_changes": actions.apply_changes(account_id, get_current_user().id, changes)}


@blueprint.get("/documents/unread-count")
@require_membership()
@blueprint.response(200, UnreadCountSchema)
def get_unread_count() -> dict[str, object]:
    """Count the documents in the postbox that the user has not opened, and those for them."""
    return describe_postbox_counts(get_current_membership().account_id, get_current_user().id)


@blueprint.get("/documents/<uuid:document_id>")
@require_membership()
@blueprint.response(200, DocumentDetailSchema)
def get_document(document_id: UUID) -> dict[str, object]:
    """Return a document with its comments and history."""
    return _load_detail(document_id)


@blueprint.patch("/documents/<uuid:document_id>")
@require_membership()
@blueprint.arguments(DocumentEditSchema)
@blueprint.response(200, DocumentDetailSchema)
def edit_document(body: DocumentEdit, document_id: UUID) -> dict[str, object]:
    """Edit the title, details or partner of a document. Extraction keeps each edited value."""
    document = queries.lock_editable_document(get_current_membership().account_id, document_id)
    if "title" in body:
        actions.rename_document(document, get_current_user().id, body["title"])
    edit_details(document, get_current_user().id, body)
    if "sender_partner_id" in body:
        change_partner(document, get_current_user().id, body["sender_partner_id"])
        if has_permission(get_current_membership(), Permission.MANAGE_DIRECTORY):
            apply_partner_to_sender(document)
    return _load_detail(document_id)


@blueprint.post("/documents/<uuid:document_id>/read")
@require_membership(allows_read_only=True)
@blueprint.response(204)
def mark_document_read(document_id: UUID) -> None:
    """Record that the user has opened a document."""
    document = queries.get_document(get_current_membership().account_id, document_id)
    mark_opened(get_current_user().id, document)


@blueprint.post("/documents/<uuid:document_id>/comments")
@require_membership()
@blueprint.arguments(NewCommentSchema)
@blueprint.response(201, CommentSchema)
def add_comment(body: NewComment, document_id: UUID) -> Comment:
    """Comment on a document."""
    document = queries.lock_editable_document(get_current_membership().account_id, document_id)
    return comments.add_comment(document, get_current_user().id, **body)


def _load_detail(document_id: UUID) -> dict[str, object]:
    account_id = get_current_membership().account_id
    document = queries.get_document_for_user(account_id, get_current_user().id, document_id)
    return describe_document_detail(document)
