from marshmallow import fields

from couvert.accounts.events import AccountEvent
from couvert.accounts.models import (
    AccountType,
    MailRefusalCause,
    MemberAccess,
    Plan,
    RedirectStatus,
    Role,
)
from couvert.accounts.permissions import Permission
from couvert.api.schemas.base import (
    EnumField,
    Money,
    ResponseSchema,
    RetryableRequest,
    RetryableRequestSchema,
)
from couvert.api.schemas.personal_details import (
    MAX_NAME_LENGTH,
    PostalAddressSchema,
    SingleLineText,
)
from couvert.api.schemas.profile import PasswordConfirmation, PasswordConfirmationSchema
from couvert.auth.postal_address import PostalAddress
from couvert.subscriptions.queries import PlanEndCause


class MailRefusalSchema(ResponseSchema):
    """The latest incoming e-mail that a limit refused. It is null once the cause has ended."""

    cause = EnumField(MailRefusalCause)
    refused_at = fields.DateTime()


class PlanEndSchema(ResponseSchema):
    """After lastDay, the account returns to its first plan."""

    last_day = fields.Date()
    cause = EnumField(PlanEndCause)


class AccountSchema(ResponseSchema):
    """The usage and the amounts are null without the permission view_all_mail."""

    id = fields.UUID()
    type = EnumField(AccountType)
    name = fields.String()
    business_address = fields.Nested(PostalAddressSchema, allow_none=True)
    postbox_email = fields.String()
    role = EnumField(Role)
    access = EnumField(MemberAccess)
    visibility_version = fields.Integer(
        metadata={"description": "When it changes, a client erases what it stored of the account."}
    )
    permissions = fields.List(EnumField(Permission))
    needs_address_verification = fields.Boolean()
    plan = EnumField(Plan)
    plan_end = fields.Nested(PlanEndSchema, allow_none=True)
    starter_uploads_used = fields.Integer(allow_none=True)
    starter_upload_limit = fields.Integer()
    storage_used_bytes = fields.Integer(allow_none=True)
    storage_limit_bytes = fields.Integer()
    mail_refusal = fields.Nested(MailRefusalSchema, allow_none=True)
    forwarding_limit_bytes = fields.Integer()
    plan_allows_redirecting = fields.Boolean()
    redirect_status = EnumField(RedirectStatus)
    redirect_address = fields.Nested(PostalAddressSchema, allow_none=True)
    redirect_code = fields.String()
    is_transaction_account_enabled = fields.Boolean(
        metadata={"description": "If false, the balance can be neither topped up nor spent."}
    )
    balance_chf = Money(allow_none=True)
    uncovered_reversal_chf = Money(
        allow_none=True,
        metadata={"description": "Reversed top-ups. The balance is blocked until it covers them."},
    )
    deletion_due_at = fields.DateTime(allow_none=True)
    web_app_url = fields.String()


class AccountListSchema(ResponseSchema):
    items = fields.List(fields.Nested(AccountSchema))


class AccountEventSchema(ResponseSchema):
    """The payload of the Socket.IO event `account_event`."""

    type = EnumField(AccountEvent)
    account_id = fields.UUID()
    resource_id = fields.UUID(allow_none=True)


class NewBusinessAccount(RetryableRequest):
    name: str
    address: PostalAddress


class NewBusinessAccountSchema(RetryableRequestSchema):
    name = SingleLineText(required=True, max_length=MAX_NAME_LENGTH)
    address = fields.Nested(PostalAddressSchema, required=True)


class AccountDeletion(PasswordConfirmation):
    includes_login: bool


class AccountDeletionSchema(PasswordConfirmationSchema):
    includes_login = fields.Boolean(load_default=False)
