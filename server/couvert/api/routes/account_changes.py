"""Correcting a business account, handing it over, and leaving an account."""

from uuid import UUID

from couvert.accounts import business_details, departure, ownership
from couvert.accounts.permissions import Permission
from couvert.api.access import (
    get_current_membership,
    get_current_user,
    require_membership,
    require_user,
)
from couvert.api.blueprint import ApiBlueprint
from couvert.api.responses.accounts import describe_account
from couvert.api.schemas.account_changes import (
    BusinessChange,
    BusinessChangeSchema,
    Handover,
    HandoverSchema,
)
from couvert.api.schemas.accounts import AccountSchema
from couvert.documents.assignments import unassign_former_members

blueprint = ApiBlueprint("account_changes", __name__)


@blueprint.patch("/account")
@require_membership(Permission.EDIT_ACCOUNT)
@blueprint.arguments(BusinessChangeSchema)
@blueprint.response(200, AccountSchema)
def update_business_details(body: BusinessChange) -> dict[str, object]:
    """Correct the name or the address of a business account."""
    membership = get_current_membership()
    business_details.update_business_details(membership.account_id, **body)
    return describe_account(membership)


@blueprint.post("/account/handover")
# The service requires the owner. A repeat comes from the previous owner, who is now an admin.
@require_membership(Permission.EDIT_ACCOUNT)
@blueprint.arguments(HandoverSchema)
@blueprint.response(200, AccountSchema)
def hand_over_account(body: Handover) -> dict[str, object]:
    """Make an admin the owner of the business account. The caller becomes an admin."""
    membership = get_current_membership()
    ownership.hand_over_account(membership, **body)
    return describe_account(membership)


@blueprint.delete("/me/memberships/<uuid:joined_account_id>")
@require_user
@blueprint.response(204)
def leave_account(joined_account_id: UUID) -> None:
    """Leave an account that another user owns."""
    departure.leave_account(get_current_user().id, joined_account_id)
    unassign_former_members(joined_account_id)
