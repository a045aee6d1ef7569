from marshmallow import fields

from couvert.api.schemas.base import EnumField, ResponseSchema
from couvert.auth.devices import DEVICE_NAME_HEADER
from couvert.auth.models import SessionKind


class DeviceSessionSchema(ResponseSchema):
    id = fields.UUID()
    kind = EnumField(SessionKind)
    device_name = fields.String(
        allow_none=True,
        metadata={
            "description": f"The percent-decoded {DEVICE_NAME_HEADER} header of the app's "
            "sign-in, or the operating system of a browser."
        },
    )
    browser_name = fields.String(allow_none=True)
    last_used_at = fields.DateTime()
    is_current = fields.Boolean()


class DeviceSessionListSchema(ResponseSchema):
    items = fields.List(fields.Nested(DeviceSessionSchema))
