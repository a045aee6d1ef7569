"""A client that has lost a response sends the same request again."""

from copy import deepcopy
from datetime import timedelta

import pytest
from sqlalchemy import select

from couvert.accounts.models import Plan
from couvert.accounts.queries import get_owner
from couvert.core.clock import get_now
from couvert.core.config import get_settings
from couvert.core.database import Base, db
from tests.access.route_table import ROUTES, SCANNING_CENTRE
from tests.access.scenario import Scenario
from tests.factories.accounts import create_business_account, create_client

MUTATING_ROUTES = [route for route in ROUTES if not route.operation.startswith("GET ")]
# The first request deletes the row. The app treats this status as a success.
REPEAT_STATUS_BY_OPERATION = {
    "DELETE /recent-searches/{search_id}": 404,
    "DELETE /me/memberships/{joined_account_id}": 404,
    "DELETE /me/sessions/{session_id}": 404,
    "DELETE /partners/{partner_id}": 404,
    "DELETE /tags/{tag_id}": 404,
    "DELETE /trash/{document_id}": 404,
}
# A repeat stores a new password salt or consent state, neither of which has an effect until used.
IGNORED_TABLE_NAMES = {"pending_registrations", "pending_consents"}
# A repeated search moves to the top of the recent ones.
IGNORED_COLUMN_NAME = "searched_at"


@pytest.fixture(params=MUTATING_ROUTES, ids=lambda route: route.operation)
def route(request):
    return request.param


@pytest.fixture
def repeat_request(route, time_machine):
    """Send the request of `route`, and return a function that sends it again a minute later."""
    account = create_business_account(plan=Plan.STANDARD)
    client = create_client(account)
    if route.audience is SCANNING_CENTRE:
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {get_settings().scanning_centre_token}"
    arguments = route.build_request(Scenario(account, get_owner(account.id)))
    # Sending closes an uploaded file, so the first request gets a copy.
    assert client.open(**deepcopy(arguments)).status_code == route.success_status
    time_machine.move_to(get_now() + timedelta(minutes=1))
    return lambda: client.open(**arguments)


def read_rows(table):
    columns = [column for column in table.columns if column.name != IGNORED_COLUMN_NAME]
    return db.session.execute(select(*columns).order_by(*table.primary_key)).all()


def read_all_rows():
    """Return the decrypted rows by table. They include unsent mail and letters."""
    return {
        name: read_rows(table)
        for name, table in Base.metadata.tables.items()
        if name not in IGNORED_TABLE_NAMES
    }


def test_repeated_request_is_accepted(route, repeat_request):
    expected_status = REPEAT_STATUS_BY_OPERATION.get(route.operation, route.success_status)

    assert repeat_request().status_code == expected_status


def test_repeated_request_changes_no_row(repeat_request):
    expected_rows = read_all_rows()

    repeat_request()

    assert read_all_rows() == expected_rows
