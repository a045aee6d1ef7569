"""Starts, changes and ends repeats. Invoices that a repeat has created stay as they are."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from typing import TypedDict
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import delete, select

from couvert.accounts.errors import RoleForbiddenError
from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.accounts.models import Membership
from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.core.errors import FieldErrorCode, InvalidInputError, NotFoundError
from couvert.invoices.changes import InvoiceDetails, normalize_value
from couvert.invoices.errors import InvoiceNotRepeatableError, RepeatFieldError
from couvert.invoices.locks import lock_invoice
from couvert.invoices.models import Invoice, InvoiceField, InvoiceFieldChange, serialize_value
from couvert.invoices.repeat_dates import choose_day_of_month
from couvert.invoices.repeat_invoices import create_due_invoices, lock_repeat, parse_details
from couvert.invoices.repeat_models import InvoiceRepeat, RepeatInterval
from couvert.invoices.templates import copy_changes, create_invoice_template
from couvert.invoices.validation import find_field_errors

MAX_DELAY = relativedelta(years=2)


class RepeatSettings(TypedDict, total=False):
    interval: RepeatInterval
    next_due_date: date
    end_date: date | None
    amount: Decimal
    iban: str | None
    reference: str | None
    message: str | None


def is_repeatable(invoice: Invoice) -> bool:
    """Return whether a copy of `invoice` could be paid without a check."""
    # Unlike a payment, "Mark as paid" confirms no detail.
    is_unchecked = invoice.has_unchecked_details and (invoice.is_unpaid or invoice.is_marked_paid)
    return not (invoice.is_in_trash or is_unchecked or find_field_errors(invoice))


def list_repeats(account_id: UUID) -> Sequence[InvoiceRepeat]:
    """Return the active repeats, the next one that is due first."""
    return db.session.scalars(
        select(InvoiceRepeat)
        .where(InvoiceRepeat.account_id == account_id, InvoiceRepeat.is_active)
        .order_by(InvoiceRepeat.next_due_date, InvoiceRepeat.created_at)
    ).all()


def start_repeat(
    membership: Membership, invoice_id: UUID, settings: RepeatSettings
) -> InvoiceRepeat:
    """Repeat the invoice, or change its active repeat. `settings` needs the interval and date.

    Raises:
        RoleForbiddenError: If the invoice has a repeat that the member does not see.
        InvoiceNotRepeatableError: Unless `is_repeatable` holds.
        InvalidInputError: If one of `settings` is invalid. The caller must roll back.
    """
    invoice = lock_invoice(membership.account_id, invoice_id)
    repeat = lock_repeat(invoice.repeat_id) if invoice.repeat_id else None
    if invoice.repeat_id and repeat is None:
        raise RoleForbiddenError(f"The repeat of invoice {invoice_id} is hidden from the member")
    if repeat is None or not repeat.is_active:
        repeat = repeat or InvoiceRepeat(added_by_id=membership.user_id)
        _reset_repeat(repeat, invoice, settings)
    _apply_settings(membership, repeat, settings)
    return repeat


def change_repeat(
    membership: Membership, repeat_id: UUID, settings: RepeatSettings
) -> InvoiceRepeat:
    """Change the given `settings`.

    Raises:
        NotFoundError: If a user has ended the repeat.
        InvalidInputError: If one of `settings` is invalid. The caller must roll back.
    """
    repeat = _lock_own_repeat(membership, repeat_id)
    if repeat.is_ended:
        raise NotFoundError(f"Repeat {repeat_id} has ended")
    _apply_settings(membership, repeat, settings)
    return repeat


def end_repeat(membership: Membership, repeat_id: UUID) -> None:
    repeat = _lock_own_repeat(membership, repeat_id)
    repeat.is_ended = True
    _emit_repeat_changed(repeat)


def _emit_repeat_changed(repeat: InvoiceRepeat) -> None:
    viewer_ids = [repeat.added_by_id] if repeat.added_by_id else []
    emit_account_event(repeat.account_id, AccountEvent.INVOICE_CHANGED, viewer_ids=viewer_ids)


def _lock_own_repeat(membership: Membership, repeat_id: UUID) -> InvoiceRepeat:
    repeat = lock_repeat(repeat_id)
    if repeat is None or repeat.account_id != membership.account_id:
        raise NotFoundError(f"Repeat {repeat_id} does not exist")
    return repeat


def _reset_repeat(repeat: InvoiceRepeat, invoice: Invoice, settings: RepeatSettings) -> None:
    """Give the new or inactive `repeat` the details of `invoice`, which then belongs to it."""
    if not is_repeatable(invoice):
        raise InvoiceNotRepeatableError(f"Invoice {invoice.id} is unchecked, invalid or deleted")
    template = create_invoice_template(invoice)
    repeat.account_id = invoice.account_id
    repeat.details = dict(template.values)
    repeat.interval = settings["interval"]
    repeat.next_due_date = settings["next_due_date"]
    repeat.day_of_month = (invoice.due_date or invoice.status_date or get_today()).day
    repeat.end_date = None
    repeat.is_ended = False
    db.session.add(repeat)
    db.session.flush()
    db.session.execute(delete(InvoiceFieldChange).filter_by(repeat_id=repeat.id))
    copy_changes(template, repeat_id=repeat.id)
    if invoice.repeat_id is None:
        invoice.repeat = repeat
        invoice.repeat_date = invoice.due_date
    invoice.repeat_interval = repeat.interval


def _apply_settings(
    membership: Membership, repeat: InvoiceRepeat, settings: RepeatSettings
) -> None:
    details = _extract_details(settings)
    if errors := _find_date_errors(repeat, settings) | _find_detail_errors(repeat, details):
        raise InvalidInputError(f"Invalid repeat settings: {', '.join(errors)}", errors)
    repeat.interval = settings.get("interval", repeat.interval)
    repeat.next_due_date = settings.get("next_due_date", repeat.next_due_date)
    repeat.day_of_month = choose_day_of_month(repeat.next_due_date, repeat.day_of_month)
    repeat.end_date = settings.get("end_date", repeat.end_date)
    for field, value in details.items():
        _set_detail(repeat, field, value, membership.user_id)
    create_due_invoices(repeat, get_today())
    _emit_repeat_changed(repeat)


def _find_date_errors(repeat: InvoiceRepeat, settings: RepeatSettings) -> dict[str, FieldErrorCode]:
    errors: dict[str, FieldErrorCode] = {}
    today = get_today()
    next_due_date = settings.get("next_due_date", repeat.next_due_date)
    end_date = settings.get("end_date", repeat.end_date)
    if "next_due_date" in settings and not today <= next_due_date <= today + MAX_DELAY:
        errors["nextDueDate"] = RepeatFieldError.NEXT_DUE_DATE_OUT_OF_RANGE
    if end_date is not None and end_date < next_due_date:
        errors["endDate"] = RepeatFieldError.END_BEFORE_NEXT_DUE_DATE
    return errors


def _extract_details(settings: RepeatSettings) -> InvoiceDetails:
    values: dict[str, object] = dict(settings)
    return {
        field: normalize_value(field, values[field.attribute_name])
        for field in InvoiceField
        if field.attribute_name in values
    }


def _find_detail_errors(
    repeat: InvoiceRepeat, details: InvoiceDetails
) -> dict[str, FieldErrorCode]:
    """Return the errors that an invoice of `repeat` would have with the changed `details`."""
    values = {**parse_details(repeat), **details}
    return find_field_errors(Invoice(**{field.attribute_name: values[field] for field in values}))


def _set_detail(
    repeat: InvoiceRepeat, field: InvoiceField, value: object, author_id: UUID | None
) -> None:
    previous_value, new_value = repeat.details[field], serialize_value(value)
    if new_value == previous_value:
        return
    repeat.details = repeat.details | {field: new_value}
    db.session.add(
        InvoiceFieldChange(
            repeat_id=repeat.id,
            field=field,
            previous_value=previous_value,
            new_value=new_value,
            author_id=author_id,
        )
    )
