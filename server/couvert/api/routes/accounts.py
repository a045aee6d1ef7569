from couvert.accounts import creation, redirecting
from couvert.accounts.permissions import Permission
from couvert.accounts.queries import list_memberships
from couvert.api.access import (
    get_current_membership,
    get_current_user,
    require_membership,
    require_user,
)
from couvert.api.blueprint import ApiBlueprint
from couvert.api.responses.accounts import describe_account
from couvert.api.schemas.accounts import (
    AccountDeletion,
    AccountDeletionSchema,
    AccountListSchema,
    AccountSchema,
    NewBusinessAccount,
    NewBusinessAccountSchema,
)
from couvert.deletion import scheduling

blueprint = ApiBlueprint("accounts", __name__)


@blueprint.get("/accounts")
@require_user
@blueprint.response(200, AccountListSchema)
def list_accounts() -> dict[str, object]:
    """List the user's accounts, the private one first."""
    memberships = list_memberships(get_current_user().id)
    return {"items": [describe_account(membership) for membership in memberships]}


@blueprint.post("/accounts")
@require_user
@blueprint.arguments(NewBusinessAccountSchema)
@blueprint.response(201, AccountSchema)
def create_business_account(body: NewBusinessAccount) -> dict[str, object]:
    """Create a business account on the starter plan."""
    return describe_account(creation.create_business_account(get_current_user(), **body))


@blueprint.post("/account/redirecting")
@require_membership(Permission.MANAGE_REDIRECTING)
@blueprint.response(200, AccountSchema)
def request_redirecting() -> dict[str, object]:
    """Request mail redirecting."""
    membership = get_current_membership()
    redirecting.request_redirecting(membership)
    return describe_account(membership)


@blueprint.delete("/account/redirecting")
@require_membership(Permission.MANAGE_REDIRECTING)
@blueprint.response(200, AccountSchema)
def stop_redirecting() -> dict[str, object]:
    """Switch mail redirecting off."""
    membership = get_current_membership()
    redirecting.stop_redirecting(membership.account_id)
    return describe_account(membership)


@blueprint.post("/account/deletion")
@require_membership(Permission.DELETE_ACCOUNT)
@blueprint.arguments(AccountDeletionSchema)
@blueprint.response(200, AccountSchema)
def request_account_deletion(body: AccountDeletion) -> dict[str, object]:
    """Delete the account in 30 days, and the login too if includesLogin is set."""
    membership = get_current_membership()
    scheduling.request_account_deletion(membership.account_id, get_current_user(), **body)
    return describe_account(membership)


@blueprint.delete("/account/deletion")
@require_membership(Permission.DELETE_ACCOUNT)
@blueprint.response(200, AccountSchema)
def cancel_account_deletion() -> dict[str, object]:
    """Cancel the deletion of the account."""
    membership = get_current_membership()
    scheduling.cancel_account_deletion(membership.account_id, get_current_user())
    return describe_account(membership)
