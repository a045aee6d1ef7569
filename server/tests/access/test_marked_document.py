"""No route reveals a marked document to a member with assigned access."""

import json
import re
from io import BytesIO
from zipfile import ZipFile

import pytest

from tests.access.assigned_member import (
    create_assigned_member,
    create_marked_mail,
    make_account_visible,
)
from tests.access.route_table import ROUTES, Audience
from tests.access.scenario import Scenario
from tests.access.test_access_levels import CLOSED_TO_ASSIGNED
from tests.access.test_route_access import BODY_REFERENCES, PATH_REFERENCES, ROUTES_BY_OPERATION
from tests.factories.accounts import create_client
from tests.support.events import capture_events
from tests.support.mailbox import list_mails

MEMBER_AUDIENCES = (Audience.USERS, Audience.MEMBERS, Audience.PAYERS)
MEMBER_ROUTES = [route for route in ROUTES if route.audience in MEMBER_AUDIENCES]
READ_ROUTES = [
    route
    for route in MEMBER_ROUTES
    if route.operation.startswith(("GET", "POST /search")) or route.operation == "POST /exports"
]
MAIL_RESOURCES = {
    "document_id",
    "invoice_id",
    "payment_id",
    "payment_file_id",
    "repeat_id",
    "partner_id",
    "tag_id",
}
HIDDEN_REFERENCES = [
    (operation, name)
    for operation, name in PATH_REFERENCES + BODY_REFERENCES
    if name in MAIL_RESOURCES and ROUTES_BY_OPERATION[operation].audience in MEMBER_AUDIENCES
    if operation not in CLOSED_TO_ASSIGNED and (operation, name) != ("PATCH /documents", "tag_id")
]
MAIL_CHANGE_ROUTES = [
    route
    for route in ROUTES
    if re.match(
        r"(?!GET)\w+ /(documents|trash|invoices|payment|repeats|tags|partners|tax-returns)",
        route.operation,
    )
]
# They differ for each response.
UNSTABLE_FIELDS = re.compile(r'"(downloadPath|lastUsedAt)": ?("[^"]*"|\d+)')


def get_operation(route):
    return route.operation


def read_content(response):
    """Return the body as text. That of a ZIP file consists of its names and all but its PDFs."""
    if response.mimetype == "application/zip":
        archive = ZipFile(BytesIO(response.data))
        return str(
            {name: name.endswith(".pdf") or archive.read(name) for name in archive.namelist()}
        )
    return response.data.decode(errors="replace")


@pytest.fixture
def member():
    return create_assigned_member()


@pytest.mark.parametrize("route", MEMBER_ROUTES, ids=get_operation)
def test_response_events_and_mails_contain_no_marker(member, route):
    request = route.build_request(Scenario(member.account, member.user, member))
    make_account_visible(member)
    client = create_client(member.account, member.user)

    with capture_events(member.user) as events:
        markers = create_marked_mail(member.account)
        response = client.open(**request)
        mails = [mail.as_string() for mail in list_mails(member.user.email)]

    output = " ".join([read_content(response), json.dumps(events), *mails]).lower()
    expected_status = 403 if route.operation in CLOSED_TO_ASSIGNED else route.success_status
    assert response.status_code == expected_status
    assert [marker for marker in markers if marker in output] == []


@pytest.mark.parametrize("route", READ_ROUTES, ids=get_operation)
def test_marked_document_changes_no_list_count_or_total(member, route):
    request = route.build_request(Scenario(member.account, member.user, member))
    make_account_visible(member)
    client = create_client(member.account, member.user)

    def read_stable_content():
        response = client.open(**request)
        # A generated PDF holds its creation time.
        is_pdf = response.mimetype == "application/pdf"
        return response.status if is_pdf else UNSTABLE_FIELDS.sub("", read_content(response))

    expected_content = read_stable_content()
    create_marked_mail(member.account)

    assert read_stable_content() == expected_content


@pytest.mark.parametrize(("operation", "reference_name"), HIDDEN_REFERENCES)
def test_reference_to_a_hidden_row_is_not_found(member, operation, reference_name):
    scenario = Scenario(member.account, member.user, member)
    route = ROUTES_BY_OPERATION[operation]
    route.build_request(scenario)
    make_account_visible(member)
    setattr(
        scenario, reference_name, getattr(Scenario(member.account, member.user), reference_name)
    )

    response = route.send_request(create_client(member.account, member.user), scenario)

    assert response.status_code == 404


@pytest.mark.parametrize("route", MAIL_CHANGE_ROUTES, ids=get_operation)
def test_change_of_hidden_mail_sends_no_event_and_no_mail(member, route):
    request = route.build_request(Scenario(member.account, member.user))
    owner_client = create_client(member.account)

    with capture_events(member.user) as events:
        response = owner_client.open(**request)
        mails = list_mails(member.user.email)

    assert (response.status_code, events, mails) == (route.success_status, [], [])


def test_owner_sees_every_marker(member):
    markers = create_marked_mail(member.account)
    client = create_client(member.account)
    paths = [
        "/documents",
        "/invoices?status=open",
        "/invoices?status=paid",
        "/repeats",
        "/partners",
    ]
    paid_invoice_id = client.get("/invoices?status=paid").json["items"][0]["id"]

    output = " ".join(client.get(path).text for path in [*paths, f"/invoices/{paid_invoice_id}"])

    assert [marker for marker in markers if marker not in output.lower()] == []
