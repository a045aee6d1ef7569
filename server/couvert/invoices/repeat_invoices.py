"""Creates the open invoices of a repeat. Nothing here pays one."""

from collections.abc import Sequence
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import exists, select

from couvert.core.database import db
from couvert.core.row_filters import include_hidden_rows
from couvert.invoices.manual import add_manual_invoice
from couvert.invoices.models import Invoice, InvoiceField, InvoiceFieldChange
from couvert.invoices.repeat_dates import add_interval
from couvert.invoices.repeat_models import InvoiceRepeat
from couvert.invoices.templates import Template, list_changes
from couvert.swiss_payments.currency import Currency

LEAD_TIME = timedelta(days=10)


def list_due_repeat_ids(today: date) -> Sequence[UUID]:
    is_due = InvoiceRepeat.is_active & (InvoiceRepeat.next_due_date <= today + LEAD_TIME)
    return db.session.scalars(select(InvoiceRepeat.id).where(is_due)).all()


def lock_repeat(repeat_id: UUID) -> InvoiceRepeat | None:
    return db.session.get(
        InvoiceRepeat, repeat_id, with_for_update={"key_share": True}, populate_existing=True
    )


@include_hidden_rows()
def create_due_invoices(repeat: InvoiceRepeat, today: date) -> None:
    """Create each invoice of the locked `repeat` that is due by `today` plus `LEAD_TIME`.

    A due date gets one invoice, also if that was removed or `next_due_date` was moved back.
    """
    while repeat.is_active and repeat.next_due_date <= today + LEAD_TIME:
        if not _has_invoice(repeat, repeat.next_due_date):
            _add_invoice(repeat, repeat.next_due_date)
        repeat.next_due_date = add_interval(
            repeat.next_due_date, repeat.interval, repeat.day_of_month
        )


def _has_invoice(repeat: InvoiceRepeat, due_date: date) -> bool:
    condition = exists().where(Invoice.repeat_id == repeat.id, Invoice.repeat_date == due_date)
    return db.session.scalars(select(condition)).one()


def _add_invoice(repeat: InvoiceRepeat, due_date: date) -> None:
    invoice = Invoice(
        account_id=repeat.account_id,
        added_by_id=repeat.added_by_id,
        repeat_id=repeat.id,
        repeat_interval=repeat.interval,
        repeat_date=due_date,
    )
    template = Template(repeat.details, list_changes(InvoiceFieldChange.repeat_id == repeat.id))
    add_manual_invoice(invoice, parse_details(repeat) | {InvoiceField.DUE_DATE: due_date}, template)


def parse_details(repeat: InvoiceRepeat) -> dict[InvoiceField, object]:
    return {
        **{InvoiceField(name): value for name, value in repeat.details.items()},
        InvoiceField.AMOUNT: Decimal(str(repeat.details[InvoiceField.AMOUNT])),
        InvoiceField.CURRENCY: Currency(str(repeat.details[InvoiceField.CURRENCY])),
    }
