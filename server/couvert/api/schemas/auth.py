from typing import Any, TypedDict  # Any: marshmallow loads a dictionary of mixed values.
from uuid import UUID

from marshmallow import fields, post_load

from couvert.accounts.registration import Registration
from couvert.api.access import create_session_token
from couvert.api.schemas.base import EnumField, RequestSchema, ResponseSchema, Text
from couvert.api.schemas.personal_details import (
    MAX_NAME_LENGTH,
    EmailAddress,
    PostalAddressSchema,
    SingleLineText,
    validate_birth_date,
    validate_new_password,
)
from couvert.auth.challenges import RESEND_DELAY
from couvert.core.translations import Language

# A pasted code can have a space between its digits.
MAX_TYPED_CODE_LENGTH = 16


class RegistrationSchema(RequestSchema):
    name = SingleLineText(required=True, max_length=MAX_NAME_LENGTH)
    birth_date = fields.Date(required=True, validate=validate_birth_date)
    address = fields.Nested(PostalAddressSchema, required=True)
    email = EmailAddress(required=True)
    password = fields.String(required=True, validate=validate_new_password)
    language = EnumField(Language, required=True)

    @post_load
    def create_registration(self, values: dict[str, Any], **_options: object) -> Registration:
        return Registration(**values)


class CredentialsSchema(RequestSchema):
    email = EmailAddress(required=True)
    password = fields.String(required=True)


class PasswordResetRequestSchema(RequestSchema):
    email = EmailAddress(required=True)


class ChallengeReferenceSchema(RequestSchema):
    challenge_id = fields.UUID(required=True)


class CodeSchema(RequestSchema):
    code = Text(required=True, max_length=MAX_TYPED_CODE_LENGTH)


class CodeConfirmation(TypedDict):
    challenge_id: UUID
    code: str


class CodeConfirmationSchema(ChallengeReferenceSchema, CodeSchema):
    pass


class PasswordResetConfirmation(CodeConfirmation):
    new_password: str


class PasswordResetConfirmationSchema(CodeConfirmationSchema):
    new_password = fields.String(required=True, validate=validate_new_password)


class ChallengeSchema(ResponseSchema):
    challenge_id = fields.UUID(attribute="id")
    resend_after_seconds = fields.Integer(dump_default=RESEND_DELAY.seconds)


class SessionSchema(ResponseSchema):
    token = fields.Function(create_session_token, metadata={"type": "string"})
    user_id = fields.UUID()
