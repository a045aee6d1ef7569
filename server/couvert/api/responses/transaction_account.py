from couvert.core.pagination import Page
from couvert.invoices.dismissed import find_dismissed_ids
from couvert.ledger.models import TransactionMovement


def describe_movement_page(page: Page[TransactionMovement]) -> dict[str, object]:
    """Return the values of `MovementPageSchema`, without the ids of dismissed invoices."""
    dismissed_ids = find_dismissed_ids([item.invoice_id for item in page.items if item.invoice_id])
    items = [
        {
            "id": movement.id,
            "kind": movement.kind,
            "amount": movement.amount,
            "booking_date": movement.booking_date,
            "reference": movement.reference,
            "creditor_name": movement.creditor_name,
            "invoice_id": None if movement.invoice_id in dismissed_ids else movement.invoice_id,
        }
        for movement in page.items
    ]
    return {"items": items, "next_cursor": page.next_cursor}
