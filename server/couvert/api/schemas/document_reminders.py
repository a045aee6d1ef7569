from datetime import date
from typing import TypedDict

from marshmallow import fields

from couvert.api.schemas.base import RequestSchema, ResponseSchema
from couvert.api.schemas.personal_details import SingleLineText

MAX_NOTE_LENGTH = 200


class NewReminder(TypedDict):
    due_date: date
    note: str | None
    repeats_yearly: bool


class NewReminderSchema(RequestSchema):
    due_date = fields.Date(required=True)
    note = SingleLineText(max_length=MAX_NOTE_LENGTH, load_default=None)
    repeats_yearly = fields.Boolean(load_default=False)


class ReminderSchema(ResponseSchema):
    due_date = fields.Date(metadata={"description": "The next date, or the only one."})
    note = fields.String(allow_none=True)
    repeats_yearly = fields.Boolean()
    last_due_date = fields.Date(
        allow_none=True, metadata={"description": "The date for which it was last sent."}
    )
