from marshmallow import fields

from couvert.api.schemas.base import ResponseSchema


class UpcomingDueDateSchema(ResponseSchema):
    account_id = fields.UUID()
    due_date = fields.Date()
    invoice_count = fields.Integer()
    invoice_id = fields.UUID(
        allow_none=True, metadata={"description": "Null if several invoices are due on that day."}
    )


class UpcomingReminderSchema(ResponseSchema):
    account_id = fields.UUID()
    due_date = fields.Date()
    document_id = fields.UUID()


class UpcomingDatesSchema(ResponseSchema):
    due_dates = fields.List(fields.Nested(UpcomingDueDateSchema))
    reminders = fields.List(fields.Nested(UpcomingReminderSchema))
    unread_count = fields.Integer()
    has_open_invoices = fields.Boolean()
