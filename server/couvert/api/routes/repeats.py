from collections.abc import Sequence
from uuid import UUID

from couvert.accounts.permissions import Permission
from couvert.api.access import get_current_membership, require_membership
from couvert.api.blueprint import ApiBlueprint
from couvert.api.schemas.repeats import (
    RepeatChangeSchema,
    RepeatListSchema,
    RepeatSchema,
    RepeatStartSchema,
)
from couvert.invoices import repeats
from couvert.invoices.repeat_models import InvoiceRepeat

blueprint = ApiBlueprint("repeats", __name__)


@blueprint.get("/repeats")
@require_membership()
@blueprint.response(200, RepeatListSchema)
def list_repeats() -> dict[str, Sequence[InvoiceRepeat]]:
    """List the active repeats."""
    return {"items": repeats.list_repeats(get_current_membership().account_id)}


@blueprint.put("/invoices/<uuid:invoice_id>/repeat")
@require_membership(Permission.PAY_INVOICES)
@blueprint.arguments(RepeatStartSchema)
@blueprint.response(200, RepeatSchema)
def start_repeat(body: repeats.RepeatSettings, invoice_id: UUID) -> InvoiceRepeat:
    """Create an open copy of an invoice ten days before each due date."""
    return repeats.start_repeat(get_current_membership(), invoice_id, body)


@blueprint.patch("/repeats/<uuid:repeat_id>")
@require_membership(Permission.PAY_INVOICES)
@blueprint.arguments(RepeatChangeSchema)
@blueprint.response(200, RepeatSchema)
def change_repeat(body: repeats.RepeatSettings, repeat_id: UUID) -> InvoiceRepeat:
    """Change a repeat. The invoices that it has created stay unchanged."""
    return repeats.change_repeat(get_current_membership(), repeat_id, body)


@blueprint.delete("/repeats/<uuid:repeat_id>")
@require_membership(Permission.PAY_INVOICES)
@blueprint.response(204)
def end_repeat(repeat_id: UUID) -> None:
    """End a repeat. The invoices that it has created stay."""
    repeats.end_repeat(get_current_membership(), repeat_id)
