from collections.abc import Sequence
from uuid import UUID

from couvert.accounts.permissions import Permission
from couvert.api.access import (
    get_current_membership,
    get_current_user,
    require_membership,
    require_user,
)
from couvert.api.blueprint import ApiBlueprint
from couvert.api.schemas.bank_accounts import (
    AccountSelection,
    AccountSelectionSchema,
    BankAccountListSchema,
    BankListSchema,
    ConsentCompletion,
    ConsentCompletionSchema,
    ConsentPageSchema,
    ConsentResultSchema,
    ConsentStart,
    ConsentStartSchema,
)
from couvert.payments import bank_accounts
from couvert.payments.consents import (
    ConsentResult,
    complete_consent,
    select_accounts,
    start_consent,
)
from couvert.payments.gateway import Bank, get_bank_gateway
from couvert.payments.models import BankAccount

blueprint = ApiBlueprint("bank_accounts", __name__)


@blueprint.get("/banks")
@require_membership()
@blueprint.response(200, BankListSchema)
def list_banks() -> dict[str, Sequence[Bank]]:
    """List the supported banks."""
    return {"items": get_bank_gateway().list_banks()}


@blueprint.get("/bank-accounts")
@require_membership()
@blueprint.response(200, BankAccountListSchema)
def list_bank_accounts() -> dict[str, Sequence[BankAccount]]:
    """List the linked bank accounts, expired ones included."""
    return {"items": bank_accounts.list_bank_accounts(get_current_membership().account_id)}


@blueprint.delete("/bank-accounts/<uuid:bank_account_id>")
@require_membership(Permission.MANAGE_BANK_ACCOUNTS)
@blueprint.response(204)
def remove_bank_account(bank_account_id: UUID) -> None:
    """Unlink a bank account that has no pending or sent payment."""
    bank_accounts.remove_bank_account(get_current_membership().account_id, bank_account_id)


@blueprint.post("/bank-consents")
@require_membership(Permission.MANAGE_BANK_ACCOUNTS)
@blueprint.arguments(ConsentStartSchema)
@blueprint.response(201, ConsentPageSchema)
def start_bank_consent(body: ConsentStart) -> dict[str, str]:
    """Return the bank's consent page, for the system browser."""
    language = get_current_user().language
    url = start_consent(
        get_current_membership(), body["bank_id"], language, body.get("bank_account_id")
    )
    return {"authorization_url": url}


@blueprint.post("/bank-consents/complete")
@require_user
@blueprint.arguments(ConsentCompletionSchema)
@blueprint.response(200, ConsentResultSchema)
def complete_bank_consent(body: ConsentCompletion) -> ConsentResult:
    """Complete a consent with the parameters of the link by which the bank returns to the app."""
    return complete_consent(
        get_current_user().id, body["state"], body.get("code"), body.get("issuer")
    )


@blueprint.post("/bank-consents/accounts")
@require_user
@blueprint.arguments(AccountSelectionSchema)
@blueprint.response(200, ConsentResultSchema)
def select_bank_accounts(body: AccountSelection) -> ConsentResult:
    """Link some of the accounts that a completed consent offers."""
    return select_accounts(get_current_user().id, body["state"], body["ibans"])
