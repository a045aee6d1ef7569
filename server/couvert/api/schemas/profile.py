from datetime import date
from typing import TypedDict

from marshmallow import fields

from couvert.api.schemas.base import (
    EnumField,
    RequestSchema,
    ResponseSchema,
    RetryableRequest,
    RetryableRequestSchema,
)
from couvert.api.schemas.personal_details import (
    MAX_NAME_LENGTH,
    PostalAddressSchema,
    SingleLineText,
    validate_birth_date,
    validate_new_password,
)
from couvert.auth.postal_address import PostalAddress
from couvert.core.translations import Language


class NotificationFields:
    """One switch per `NotificationKind`."""

    new_mail = fields.Boolean()
    document_forwarded = fields.Boolean()
    document_reminder = fields.Boolean()
    invoice_due = fields.Boolean()
    payment_failed = fields.Boolean()
    payment_overdue = fields.Boolean()
    consent_expiring = fields.Boolean()


class NotificationSwitchesSchema(NotificationFields, ResponseSchema):
    pass


class NotificationChange(TypedDict, total=False):
    new_mail: bool
    document_forwarded: bool
    document_reminder: bool
    invoice_due: bool
    payment_failed: bool
    payment_overdue: bool
    consent_expiring: bool


class NotificationChangeSchema(NotificationFields, RequestSchema):
    pass


class ProfileSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    email = fields.String()
    language = EnumField(Language)
    birth_date = fields.String(allow_none=True, metadata={"format": "date"})
    private_address = fields.Nested(PostalAddressSchema, allow_none=True)
    address_verified = fields.Boolean()
    letter_sent_at = fields.DateTime(allow_none=True)
    next_letter_at = fields.DateTime(
        allow_none=True, metadata={"description": "Set while the letter limit is reached."}
    )
    notifications = fields.Nested(NotificationSwitchesSchema)
    deletion_due_at = fields.DateTime(allow_none=True)
    recovery_usable_from = fields.DateTime(
        allow_none=True, metadata={"description": "Set while a recovery by letter is open."}
    )


class ProfileChange(TypedDict, total=False):
    name: str
    language: Language


class ProfileChangeSchema(RequestSchema):
    name = SingleLineText(max_length=MAX_NAME_LENGTH)
    language = EnumField(Language)


class PasswordChange(RetryableRequest):
    current_password: str
    new_password: str


class PasswordChangeSchema(RetryableRequestSchema):
    current_password = fields.String(required=True)
    new_password = fields.String(required=True, validate=validate_new_password)


class PasswordConfirmation(TypedDict):
    password: str


class PasswordConfirmationSchema(RequestSchema):
    password = fields.String(required=True)


class NewPrivateAccount(RetryableRequest):
    birth_date: date
    address: PostalAddress


class NewPrivateAccountSchema(RetryableRequestSchema):
    birth_date = fields.Date(required=True, validate=validate_birth_date)
    address = fields.Nested(PostalAddressSchema, required=True)
