from uuid import UUID

from couvert.api.access import get_current_membership, get_current_user, require_membership
from couvert.api.blueprint import ApiBlueprint
from couvert.api.schemas.forwarding import (
    EmailForwarding,
    EmailForwardingSchema,
    MemberForwarding,
    MemberForwardingSchema,
    RecipientListSchema,
)
from couvert.documents import assignments, forwarding, recent_recipients
from couvert.documents.queries import lock_editable_document

blueprint = ApiBlueprint("forwarding", __name__)


@blueprint.post("/documents/<uuid:document_id>/forward-by-email")
@require_membership()
@blueprint.arguments(EmailForwardingSchema)
@blueprint.response(204)
def forward_by_email(body: EmailForwarding, document_id: UUID) -> None:
    """Queue a mail with the original attached. A failure appears in the document's history."""
    document = lock_editable_document(get_current_membership().account_id, document_id)
    forwarding.forward_by_email(document, get_current_user(), **body)


@blueprint.post("/documents/<uuid:document_id>/forward-to-member")
@require_membership()
@blueprint.arguments(MemberForwardingSchema)
@blueprint.response(204)
def forward_to_member(body: MemberForwarding, document_id: UUID) -> None:
    """Assign the document to a member, mark it new and unread for them and notify them."""
    account_id = get_current_membership().account_id
    assignments.forward_to_member(account_id, document_id, get_current_user().id, **body)


@blueprint.get("/recent-recipients")
@require_membership()
@blueprint.response(200, RecipientListSchema)
def list_recent_recipients() -> dict[str, object]:
    """List the e-mail addresses to which the user last forwarded documents, newest first."""
    account_id = get_current_membership().account_id
    return {"items": recent_recipients.list_recent_recipients(account_id, get_current_user().id)}
