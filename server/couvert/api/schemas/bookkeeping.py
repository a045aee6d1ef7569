from decimal import Decimal
from typing import TypedDict

from marshmallow import fields, validate

from couvert.api.schemas.base import EnumField, Money, RequestSchema, Text
from couvert.swiss_payments.currency import Currency

MAX_VAT_NUMBER_LENGTH = 40
MAX_VAT_LINE_COUNT = 10


class VatLineInput(TypedDict):
    rate: Decimal
    amount: Decimal | None


class VatLineInputSchema(RequestSchema):
    rate = Money(
        required=True,
        validate=validate.Range(min=0, max=100),
        metadata={"description": 'In percent, such as "8.1".'},
    )
    amount = Money(load_default=None, validate=validate.Range(min=0))


class VatInput(TypedDict):
    vat_number: str | None
    vat_lines: list[VatLineInput]


class VatInputSchema(RequestSchema):
    vat_number = Text(max_length=MAX_VAT_NUMBER_LENGTH, load_default=None)
    vat_lines = fields.List(
        fields.Nested(VatLineInputSchema),
        required=True,
        validate=validate.Length(max=MAX_VAT_LINE_COUNT),
    )


class ReceiptAmountInput(TypedDict):
    amount: Decimal | None
    currency: Currency


class ReceiptAmountInputSchema(RequestSchema):
    amount = Money(required=True, allow_none=True, validate=validate.Range(min=0))
    currency = EnumField(Currency, load_default=Currency.CHF)
