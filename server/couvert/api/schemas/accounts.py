from typing import TypedDict

from marshmallow import fields

from couvert.accounts.events import AccountEvent
from couvert.accounts.links import get_plan_page_url
from couvert.accounts.models import AccountType, Membership, Plan, RedirectStatus, Role
from couvert.accounts.permissions import Permission, get_permissions, needs_address_verification
from couvert.accounts.plans import PLAN_LIMITS, STARTER_UPLOAD_LIMIT
from couvert.api.schemas.base import EnumField, Money, RequestSchema, ResponseSchema
from couvert.api.schemas.personal_details import (
    MAX_NAME_LENGTH,
    PostalAddressSchema,
    SingleLineText,
)
from couvert.auth.postal_address import PostalAddress


class AccountSchema(ResponseSchema):
    id = fields.UUID()
    type = EnumField(AccountType)
    name = fields.String()
    postbox_email = fields.String()
    role = EnumField(Role)
    permissions = fields.List(EnumField(Permission))
    needs_address_verification = fields.Boolean()
    plan = EnumField(Plan)
    starter_uploads_used = fields.Integer()
    starter_upload_limit = fields.Integer()
    storage_used_bytes = fields.Integer()
    storage_limit_bytes = fields.Integer()
    plan_allows_redirecting = fields.Boolean()
    redirect_status = EnumField(RedirectStatus)
    redirect_code = fields.String()
    balance_chf = Money()
    deletion_due_at = fields.DateTime(allow_none=True)
    web_app_url = fields.String()


class AccountListSchema(ResponseSchema):
    items = fields.List(fields.Nested(AccountSchema))


class AccountEventSchema(ResponseSchema):
    """The payload of the Socket.IO event `account_event`."""

    type = EnumField(AccountEvent)
    account_id = fields.UUID()
    resource_id = fields.UUID(allow_none=True)


class NewBusinessAccount(TypedDict):
    name: str
    address: PostalAddress


class NewBusinessAccountSchema(RequestSchema):
    name = SingleLineText(required=True, max_length=MAX_NAME_LENGTH)
    address = fields.Nested(PostalAddressSchema, required=True)


def describe_account(membership: Membership) -> dict[str, object]:
    """Return the values of `AccountSchema`: the account as the holder of `membership` sees it."""
    account = membership.account
    limits = PLAN_LIMITS[account.plan]
    return {
        "id": account.id,
        "type": account.type,
        "name": account.name,
        "postbox_email": account.postbox_email,
        "role": membership.role,
        "permissions": get_permissions(membership),
        "needs_address_verification": needs_address_verification(membership),
        "plan": account.plan,
        "starter_uploads_used": account.starter_uploads_used,
        "starter_upload_limit": STARTER_UPLOAD_LIMIT,
        "storage_used_bytes": account.storage_used_bytes,
        "storage_limit_bytes": limits.storage_bytes,
        "plan_allows_redirecting": limits.allows_redirecting,
        "redirect_status": account.redirect_status,
        "redirect_code": account.redirect_code,
        "balance_chf": account.balance_chf,
        "deletion_due_at": account.deletion_due_at,
        "web_app_url": get_plan_page_url(account.id),
    }
