"""Runs an account's repeats as on a later day."""

from datetime import date
from uuid import UUID

from flask import Blueprint, request

from couvert.invoices.repeat_invoices import create_due_invoices, lock_repeat
from couvert.invoices.repeats import list_repeats

blueprint = Blueprint("e2e_repeats", __name__)


@blueprint.post("/accounts/<uuid:account_id>/repeat-runs")
def run_repeats(account_id: UUID) -> dict[str, object]:
    for repeat in list_repeats(account_id):
        lock_repeat(repeat.id)
        create_due_invoices(repeat, date.fromisoformat(request.get_json()["today"]))
    return {}
