from uuid import UUID

from couvert.accounts import blocked_senders
from couvert.accounts.models import BlockedSender
from couvert.accounts.permissions import Permission
from couvert.accounts.postbox_address import replace_postbox_email
from couvert.api.access import get_current_membership, require_membership
from couvert.api.blueprint import ApiBlueprint
from couvert.api.responses.accounts import describe_account
from couvert.api.schemas.accounts import AccountSchema
from couvert.api.schemas.postbox_address import (
    BlockedSenderListSchema,
    BlockedSenderSchema,
    PostboxAddressReplacement,
    PostboxAddressReplacementSchema,
    SenderAddress,
    SenderToBlockSchema,
    SenderToUnblockSchema,
)
from couvert.documents.queries import get_document
from couvert.ingestion import blocked_mail

blueprint = ApiBlueprint("postbox_address", __name__)


@blueprint.post("/account/postbox-address")
@require_membership(Permission.REPLACE_POSTBOX_ADDRESS)
@blueprint.arguments(PostboxAddressReplacementSchema)
@blueprint.response(200, AccountSchema)
def replace_postbox_address(body: PostboxAddressReplacement) -> dict[str, object]:
    """Get a new postbox address. A repeated request returns it without another change."""
    membership = get_current_membership()
    replace_postbox_email(membership.account_id, **body)
    return describe_account(membership)


@blueprint.get("/blocked-senders")
@require_membership(Permission.VIEW_ALL_MAIL)
@blueprint.response(200, BlockedSenderListSchema)
def list_blocked_senders() -> dict[str, object]:
    """List the blocked From addresses."""
    return {"items": blocked_senders.list_blocked_senders(get_current_membership().account_id)}


@blueprint.post("/blocked-senders")
@require_membership(Permission.BLOCK_SENDERS)
@blueprint.arguments(SenderToBlockSchema)
@blueprint.response(201, BlockedSenderSchema)
def block_sender(body: SenderAddress) -> BlockedSender:
    """Send later mail from an address to the trash."""
    return blocked_senders.block_sender(get_current_membership().account_id, **body)


@blueprint.post("/blocked-senders/unblock")
@require_membership(Permission.BLOCK_SENDERS)
@blueprint.arguments(SenderToUnblockSchema)
@blueprint.response(204)
def unblock_sender(body: SenderAddress) -> None:
    """Remove an address from the blocked senders."""
    blocked_senders.unblock_sender(get_current_membership().account_id, **body)


@blueprint.post("/documents/<uuid:document_id>/block-sender")
@require_membership(Permission.BLOCK_SENDERS)
@blueprint.response(201, BlockedSenderSchema)
def block_document_sender(document_id: UUID) -> BlockedSender:
    """Block the From address of the message that delivered the document."""
    document = get_document(get_current_membership().account_id, document_id)
    return blocked_mail.block_document_sender(document)
