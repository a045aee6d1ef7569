from typing import TypedDict
from uuid import UUID

from marshmallow import ValidationError, fields

from couvert.api.schemas.base import (
    EnumField,
    RequestSchema,
    ResponseSchema,
    RetryableRequest,
    RetryableRequestSchema,
    Text,
)
from couvert.api.schemas.personal_details import EmailAddress, SingleLineText
from couvert.extraction.naming import MAX_NAME_LENGTH
from couvert.invoices.errors import InvoiceFieldError
from couvert.partners.models import PartnerKind
from couvert.swiss_payments.iban import is_valid_iban

MAX_TYPED_IBAN_LENGTH = 60


def validate_iban(iban: str) -> None:
    if not is_valid_iban(iban):
        raise ValidationError(InvoiceFieldError.INVALID_IBAN)


class PartnerInput(RetryableRequest):
    name: str
    kind: PartnerKind
    iban: str | None
    email: str | None


class PartnerInputSchema(RetryableRequestSchema):
    name = SingleLineText(max_length=MAX_NAME_LENGTH, required=True)
    kind = EnumField(PartnerKind, required=True)
    iban = Text(max_length=MAX_TYPED_IBAN_LENGTH, load_default=None, validate=validate_iban)
    email = EmailAddress(load_default=None)


class PartnerChange(TypedDict, total=False):
    name: str
    kind: PartnerKind
    iban: str | None
    email: str | None


class PartnerChangeSchema(RequestSchema):
    name = SingleLineText(max_length=MAX_NAME_LENGTH)
    kind = EnumField(PartnerKind)
    iban = Text(max_length=MAX_TYPED_IBAN_LENGTH, allow_none=True, validate=validate_iban)
    email = EmailAddress(allow_none=True)


class PartnerMerge(RetryableRequest):
    source_partner_id: UUID


class PartnerMergeSchema(RetryableRequestSchema):
    source_partner_id = fields.UUID(required=True)


class PartnerDetailsSchema(ResponseSchema):
    name = fields.String()
    kind = EnumField(PartnerKind)
    iban = fields.String(allow_none=True)
    email = fields.String(allow_none=True)


class PartnerSchema(PartnerDetailsSchema):
    id = fields.UUID()
    document_count = fields.Integer()


class PartnerListSchema(ResponseSchema):
    items = fields.List(fields.Nested(PartnerSchema))
