from datetime import date
from typing import TypedDict
from uuid import UUID

from marshmallow import fields

from couvert.api.access import create_session_token
from couvert.api.schemas.base import (
    EnumField,
    RequestSchema,
    ResponseSchema,
    RetryableRequest,
    RetryableRequestSchema,
    Text,
)
from couvert.api.schemas.personal_details import (
    MAX_NAME_LENGTH,
    EmailAddress,
    PostalAddressSchema,
    SingleLineText,
    validate_birth_date,
    validate_new_password,
)
from couvert.auth.challenges import RESEND_DELAY
from couvert.auth.postal_address import PostalAddress
from couvert.core.translations import Language

# A pasted code can have a space between its digits.
MAX_TYPED_CODE_LENGTH = 16


class RegistrationInput(RetryableRequest):
    name: str
    birth_date: date
    address: PostalAddress
    email: str
    password: str
    language: Language


class RegistrationSchema(RetryableRequestSchema):
    name = SingleLineText(required=True, max_length=MAX_NAME_LENGTH)
    birth_date = fields.Date(required=True, validate=validate_birth_date)
    address = fields.Nested(PostalAddressSchema, required=True)
    email = EmailAddress(required=True)
    password = fields.String(required=True, validate=validate_new_password)
    language = EnumField(Language, required=True)


class Credentials(RetryableRequest):
    email: str
    password: str


class CredentialsSchema(RetryableRequestSchema):
    email = EmailAddress(required=True)
    password = fields.String(required=True)


class PasswordResetRequest(RetryableRequest):
    email: str


class PasswordResetRequestSchema(RetryableRequestSchema):
    email = EmailAddress(required=True)


class ChallengeReference(RetryableRequest):
    challenge_id: UUID


class ChallengeReferenceSchema(RetryableRequestSchema):
    challenge_id = fields.UUID(required=True)


class CodeInput(TypedDict):
    code: str


class CodeSchema(RequestSchema):
    code = Text(required=True, max_length=MAX_TYPED_CODE_LENGTH)


class CodeConfirmation(ChallengeReference):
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
    language = EnumField(Language, attribute="user.language")
