from uuid import UUID

from couvert.documents.history import list_events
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
            "detail": event.detail,
            "changes": [change for change in changes if change.event_id == event.id],
            "detail_changes": event.detail_changes or [],
            "created_at": event.created_at,
        }
        for event in events
    ]
