"""Records which user changed which detail of an invoice, with the previous and the new value."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from itertools import takewhile
from uuid import UUID

from sqlalchemy import select

from couvert.core.database import db
from couvert.documents.models import DocumentEvent
from couvert.invoices.models import Invoice, InvoiceField, InvoiceFieldChange

PAYMENT_FIELDS = (
    InvoiceField.IBAN,
    InvoiceField.REFERENCE,
    InvoiceField.AMOUNT,
    InvoiceField.CURRENCY,
)


@dataclass(frozen=True)
class NetFieldChange:
    """Consecutive changes of one field, with the author and time of the last.

    The values are in the API's notation. `author_name` is None if that login is deleted.
    `field` and both values are None if only the author and time of an edit are known.
    """

    field: InvoiceField | None
    previous_value: str | None
    new_value: str | None
    author_name: str | None
    changed_at: datetime


def record_field_changes(
    invoice: Invoice,
    previous_values: Mapping[str, str | None],
    author_id: UUID | None,
    event: DocumentEvent | None,
) -> None:
    """Record each field of `invoice` that differs from `previous_values`, as part of `event`."""
    db.session.add_all(
        InvoiceFieldChange(
            invoice_id=invoice.id,
            event=event,
            field=InvoiceField(field),
            previous_value=previous_values[field],
            new_value=new_value,
            author_id=author_id,
        )
        for field, new_value in invoice.serialized_values.items()
        if new_value != previous_values[field]
    )


def list_event_changes(event_ids: Collection[UUID]) -> Sequence[InvoiceFieldChange]:
    statement = select(InvoiceFieldChange).where(InvoiceFieldChange.event_id.in_(event_ids))
    return db.session.scalars(statement.order_by(InvoiceFieldChange.sequence_number)).all()


def get_changes_by_other_users(
    invoices: Collection[Invoice], user_id: UUID | None
) -> dict[UUID, list[NetFieldChange]]:
    """Return, by invoice id, a change for each of `PAYMENT_FIELDS` that another user entered.

    `previous_value` is the last value that `user_id` entered, or else the extracted one, so that
    a second edit cannot hide it.
    """
    changes_by_invoice_id = defaultdict(list)
    for change in db.session.scalars(
        select(InvoiceFieldChange)
        .where(InvoiceFieldChange.invoice_id.in_([invoice.id for invoice in invoices]))
        .order_by(InvoiceFieldChange.sequence_number.desc())
    ):
        changes_by_invoice_id[change.invoice_id].append(change)
    return {
        invoice.id: _list_net_changes(invoice, changes_by_invoice_id[invoice.id], user_id)
        for invoice in invoices
    }


def _list_net_changes(
    invoice: Invoice, changes: Sequence[InvoiceFieldChange], user_id: UUID | None
) -> list[NetFieldChange]:
    values = invoice.serialized_values
    net_changes = [
        *(
            _merge_changes_by_others(changes, field, values[field], user_id)
            for field in PAYMENT_FIELDS
        ),
        _find_edit_of_unknown_fields(changes, user_id),
    ]
    return [change for change in net_changes if change]


def _merge_changes_by_others(
    changes: Sequence[InvoiceFieldChange],
    field: InvoiceField,
    current_value: str | None,
    user_id: UUID | None,
) -> NetFieldChange | None:
    """Merge the changes of `field` since the last one by `user_id`. `changes` is latest first.

    Return None unless they changed another value to `current_value`.
    """
    field_changes = (change for change in changes if change.field is field)
    changes_by_others = list(takewhile(lambda change: change.author_id != user_id, field_changes))
    if not changes_by_others:
        return None
    latest, earliest = changes_by_others[0], changes_by_others[-1]
    if latest.new_value != current_value or earliest.previous_value == current_value:
        return None
    return _create_net_change(latest, earliest.previous_value)


def _find_edit_of_unknown_fields(
    changes: Sequence[InvoiceFieldChange], user_id: UUID | None
) -> NetFieldChange | None:
    for change in changes:
        if change.field is None and change.author_id != user_id:
            return _create_net_change(change, previous_value=None)
    return None


def _create_net_change(latest: InvoiceFieldChange, previous_value: str | None) -> NetFieldChange:
    author_name = latest.author.name if latest.author else None
    return NetFieldChange(
        latest.field, previous_value, latest.new_value, author_name, latest.changed_at
    )
