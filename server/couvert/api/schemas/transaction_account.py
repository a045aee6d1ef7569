from marshmallow import fields

from couvert.api.schemas.base import EnumField, Money, PageSchema, ResponseSchema
from couvert.ledger.models import MovementKind
from couvert.swiss_payments.qr_bill_image import render_qr_code_svg


class MovementSchema(ResponseSchema):
    id = fields.UUID()
    kind = EnumField(MovementKind)
    amount = Money(metadata={"description": "Signed. A reversed top-up is a negative topup."})
    date = fields.Date(attribute="booking_date")
    reference = fields.String(allow_none=True)
    creditor_name = fields.String(allow_none=True)
    invoice_id = fields.UUID(allow_none=True)


class MovementPageSchema(PageSchema):
    items = fields.List(fields.Nested(MovementSchema))


class TopUpRecipientSchema(ResponseSchema):
    name = fields.String()
    street = fields.String()
    building_number = fields.String()
    postal_code = fields.String()
    town = fields.String()


class TopUpInstructionsSchema(ResponseSchema):
    recipient = fields.Nested(TopUpRecipientSchema, attribute="creditor")
    iban = fields.String()
    reference = fields.String()
    qr_code_svg = fields.Function(render_qr_code_svg, metadata={"type": "string"})
