from marshmallow import fields

from couvert.api.schemas.base import Money, ResponseSchema


class VatLineSchema(ResponseSchema):
    rate = fields.Function(
        lambda line: f"{line.rate.normalize():f}",
        metadata={"type": "string", "description": 'In percent, such as "8.1".'},
    )
    amount = Money(allow_none=True, metadata={"description": "The tax, not the taxed amount."})


class DebtorAddressSchema(ResponseSchema):
    street = fields.String(allow_none=True)
    building_number = fields.String(allow_none=True)
    postal_code = fields.String(allow_none=True)
    town = fields.String(allow_none=True)
    country = fields.String(allow_none=True)


class BillSchema(ResponseSchema):
    """What a bill states besides its payment details."""

    invoice_number = fields.String(allow_none=True)
    invoice_date = fields.Date(allow_none=True)
    vat_number = fields.String(allow_none=True)
    vat_lines = fields.List(
        fields.Nested(VatLineSchema),
        allow_none=True,
        metadata={"description": "Null if the VAT is unknown."},
    )
    debtor_name = fields.String(allow_none=True)
    debtor_address = fields.Nested(DebtorAddressSchema, allow_none=True)
