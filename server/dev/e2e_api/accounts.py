"""Creates users, accounts and members."""

from uuid import UUID, uuid4

from flask import Blueprint, request

from couvert.accounts.creation import add_member
from couvert.accounts.members import set_rights
from couvert.accounts.models import Account, MemberAccess, Membership, Role
from couvert.api.access import create_session_token
from couvert.auth.models import User
from couvert.auth.sessions import create_session
from couvert.core.database import db
from dev.seed.accounts import (
    PASSWORD,
    AccountState,
    CamelCaseModel,
    seed_business_account,
    seed_private_account,
    seed_user,
)
from dev.seed.postboxes import fill_postbox

blueprint = Blueprint("e2e_accounts", __name__)


class NewAccount(AccountState):
    has_sample_mail: bool = False


class NewUser(NewAccount):
    name: str = "Lena Brändli"
    email: str | None = None
    has_private_account: bool = True
    is_address_verified: bool = True


class NewBusiness(NewAccount):
    owner_id: UUID
    name: str = "Atelier Lindhorn GmbH"


class NewMember(CamelCaseModel):
    user_id: UUID
    role: Role = Role.MEMBER
    access: MemberAccess = MemberAccess.FULL
    may_pay_invoices: bool = True


@blueprint.post("/users")
def create_user() -> dict[str, object]:
    body = NewUser.model_validate(request.json)
    user = seed_user(body.email or f"lena.{uuid4().hex[:12]}@braendli.example", body.name)
    result: dict[str, object] = {
        "userId": user.id,
        "name": user.name,
        "email": user.email,
        "password": PASSWORD,
        "token": create_session_token(create_session(user)),
    }
    if body.has_private_account:
        result |= _complete_account(
            seed_private_account(user, body, body.is_address_verified), body
        )
    return result


@blueprint.post("/business-accounts")
def create_business_account() -> dict[str, object]:
    body = NewBusiness.model_validate(request.json)
    owner = db.session.get_one(User, body.owner_id)
    return _complete_account(seed_business_account(owner, body.name, body), body)


@blueprint.post("/accounts/<uuid:account_id>/members")
def create_member(account_id: UUID) -> dict[str, object]:
    body = NewMember.model_validate(request.json)
    account = db.session.get_one(Account, account_id)
    user = db.session.get_one(User, body.user_id)
    membership = add_member(account, user, body.role)
    set_rights(membership, body.role, body.access, body.may_pay_invoices)
    return {"membershipId": membership.id}


def _complete_account(membership: Membership, body: NewAccount) -> dict[str, object]:
    if body.has_sample_mail:
        fill_postbox(membership)
    account = membership.account
    return {
        "accountId": account.id,
        "name": account.name,
        "postboxEmail": account.postbox_email,
        "redirectCode": account.redirect_code,
    }
