"""A user's edits of the details of a document."""

from collections.abc import Mapping
from datetime import date
from typing import TypedDict
from uuid import UUID

from pydantic.alias_generators import to_camel

from couvert.accounts.events import AccountEvent
from couvert.documents.events import emit_document_changed, emit_to_viewers
from couvert.documents.history import record_event
from couvert.documents.models import DetailChange, Document, DocumentEventKind
from couvert.documents.sender_links import link_sender
from couvert.documents.senders import set_sender_name
from couvert.documents.term_lists import index_document
from couvert.extraction.results import DetailField, DocumentCategory


class DetailEdits(TypedDict, total=False):
    """An absent key keeps the value, and None clears it."""

    sender_name: str | None
    document_date: date | None
    category: DocumentCategory | None
    tax_year: int | None
    deadline: date | None


def edit_details(document: Document, actor_id: UUID, edits: DetailEdits) -> None:
    """Apply `edits` to the locked `document`, and emit its event."""
    if record_edits(document, actor_id, edits):
        emit_document_changed(document)


def record_edits(document: Document, actor_id: UUID, edits: DetailEdits) -> bool:
    """Store the values of `edits` that differ, with a history entry. Return whether any does."""
    previous_values = _get_values(document)
    new_values: Mapping[str, object] = edits
    changed_names = [
        name for name, value in previous_values.items() if new_values.get(name, value) != value
    ]
    if not changed_names:
        return False
    for name in changed_names:
        if name == "sender_name":
            _replace_sender(document, edits["sender_name"])
        else:
            setattr(document, name, new_values[name])
    changes = [
        DetailChange(
            field=DetailField(to_camel(name)),
            previous_value=_serialize_value(previous_values[name]),
            new_value=_serialize_value(new_values[name]),
        )
        for name in changed_names
    ]
    edited_fields = {change["field"] for change in changes}
    document.edited_details = sorted({*document.edited_details, *edited_fields})
    record_event(document.id, DocumentEventKind.EDITED, actor_id).detail_changes = changes
    if DetailField.SENDER_NAME in edited_fields:
        link_sender(document)
        index_document(document)
        emit_to_viewers(document.account_id, [document], AccountEvent.PARTNER_LIST_CHANGED)
    return True


def _get_values(document: Document) -> dict[str, object]:
    return {
        "sender_name": document.sender_display_name,
        "document_date": document.document_date,
        "category": document.category,
        "tax_year": document.tax_year,
        "deadline": document.deadline,
    }


def _replace_sender(document: Document, name: str | None) -> None:
    """The name of the previous partner would be shown in place of `name`."""
    set_sender_name(document, name)
    document.sender_partner = None
    document.is_partner_set_by_user = False


def _serialize_value(value: object) -> str | None:
    return None if value is None else str(value)
