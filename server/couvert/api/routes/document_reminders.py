from uuid import UUID

from couvert.api.access import get_current_membership, get_current_user, require_membership
from couvert.api.blueprint import ApiBlueprint
from couvert.api.schemas.document_reminders import NewReminder, NewReminderSchema
from couvert.documents import reminders
from couvert.documents.queries import get_document, lock_editable_document

blueprint = ApiBlueprint("document_reminders", __name__)


@blueprint.put("/documents/<uuid:document_id>/reminder")
@require_membership()
@blueprint.arguments(NewReminderSchema)
@blueprint.response(204)
def set_reminder(body: NewReminder, document_id: UUID) -> None:
    """Set the user's one reminder on a document. Other members do not see it."""
    document = lock_editable_document(get_current_membership().account_id, document_id)
    reminders.set_reminder(document, get_current_user().id, **body)


@blueprint.delete("/documents/<uuid:document_id>/reminder")
@require_membership()
@blueprint.response(204)
def remove_reminder(document_id: UUID) -> None:
    """Remove the user's reminder on a document, if there is one."""
    document = get_document(get_current_membership().account_id, document_id, for_update=True)
    reminders.remove_reminder(document, get_current_user().id)
