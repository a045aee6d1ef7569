from uuid import UUID

from couvert.accounts.permissions import Permission, has_permission
from couvert.api.access import get_current_membership
from couvert.documents.history import list_events
from couvert.documents.models import DocumentEvent, DocumentEventKind
from couvert.invoices.field_changes import list_event_changes


def describe_history(document_id: UUID) -> list[dict[str, object]]:
    """Return the values of `DocumentEventSchema` for each event, oldest first."""
    events = list_events(document_id)
    changes = list_event_changes([event.id for event in events])
    return [
        {
            "id": event.id,
            "kind": event.kind,
            "actor_name": event.actor_name,
            "detail": _get_detail(event),
            "changes": [change for change in changes if change.event_id == event.id],
            "detail_changes": event.detail_changes or [],
            "created_at": event.created_at,
        }
        for event in events
    ]


def _get_detail(event: DocumentEvent) -> str | None:
    """That of a split is the title of another document, which can be hidden from the member."""
    sees_all = has_permission(get_current_membership(), Permission.VIEW_ALL_MAIL)
    return event.detail if sees_all or event.kind is not DocumentEventKind.SPLIT_OFF else None
