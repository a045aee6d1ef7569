from couvert.api.access import get_current_user, require_user
from couvert.api.blueprint import ApiBlueprint
from couvert.api.responses.upcoming_dates import describe_upcoming_dates
from couvert.api.schemas.upcoming_dates import UpcomingDatesSchema

blueprint = ApiBlueprint("upcoming_dates", __name__)


@blueprint.get("/me/upcoming-dates")
@require_user
@blueprint.response(200, UpcomingDatesSchema)
def get_upcoming_dates() -> dict[str, object]:
    """List the due dates and reminders of all the user's accounts, and count their unread mail.

    A kind of notification that the user has switched off has no dates.
    """
    return describe_upcoming_dates(get_current_user().id)
