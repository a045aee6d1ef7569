"""Lets reminders come due without waiting for their day."""

from uuid import UUID

from flask import Blueprint
from sqlalchemy import update

from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.core.task_names import TaskName
from couvert.core.task_queue import enqueue_after_commit
from couvert.documents.models import DocumentReminder

blueprint = Blueprint("e2e_reminders", __name__)


@blueprint.post("/users/<uuid:user_id>/due-reminders")
def move_reminders_to_today(user_id: UUID) -> dict[str, object]:
    """Enqueue the beat task at once, rather than within its interval."""
    reminders = update(DocumentReminder).filter_by(author_id=user_id)
    db.session.execute(reminders.values(due_date=get_today()))
    enqueue_after_commit(TaskName.ENQUEUE_DUE_REMINDERS)
    return {}
