from typing import NotRequired, TypedDict
from uuid import UUID

from marshmallow import fields, validate

from couvert.api.schemas.base import EnumField, RequestSchema, ResponseSchema, Text
from couvert.payments.models import BankAccountStatus


class BankSchema(ResponseSchema):
    id = fields.String()
    name = fields.String()
    e_banking_url = fields.String(allow_none=True)


class BankListSchema(ResponseSchema):
    items = fields.List(fields.Nested(BankSchema))


class BankAccountSchema(ResponseSchema):
    id = fields.UUID()
    bank_id = fields.String()
    bank_name = fields.String()
    iban_masked = fields.String()
    consent_expires_at = fields.DateTime()
    status = EnumField(BankAccountStatus)


class BankAccountListSchema(ResponseSchema):
    items = fields.List(fields.Nested(BankAccountSchema))


class ConsentStart(TypedDict):
    bank_id: str
    bank_account_id: NotRequired[UUID]


class ConsentStartSchema(RequestSchema):
    bank_id = Text(max_length=100, required=True)
    bank_account_id = fields.UUID(metadata={"description": "The bank account to reconnect."})


class ConsentPageSchema(ResponseSchema):
    authorization_url = fields.String()


class ConsentCompletion(TypedDict):
    state: str
    code: NotRequired[str | None]
    issuer: NotRequired[str]


class ConsentCompletionSchema(RequestSchema):
    state = Text(max_length=200, required=True)
    code = Text(
        max_length=4000, allow_none=True, metadata={"description": "Absent if the user declined."}
    )
    issuer = Text(max_length=1000, metadata={"description": "The link's `iss` parameter."})


class AccountSelection(TypedDict):
    state: str
    ibans: list[str]


class AccountSelectionSchema(RequestSchema):
    state = Text(max_length=200, required=True)
    ibans = fields.List(Text(max_length=34), required=True, validate=validate.Length(1, 100))


class OfferedAccountSchema(ResponseSchema):
    iban = fields.String()
    name = fields.String(allow_none=True)
    is_linked = fields.Boolean()


class ConsentResultSchema(ResponseSchema):
    account_id = fields.UUID()
    bank_name = fields.String()
    bank_account = fields.Nested(BankAccountSchema, allow_none=True)
    offered_accounts = fields.List(
        fields.Nested(OfferedAccountSchema),
        allow_none=True,
        metadata={"description": "Set while the user has to select the accounts to link."},
    )
