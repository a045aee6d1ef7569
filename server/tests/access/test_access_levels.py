"""The status of every route for members with limited access, and for a household member."""

import pytest

from couvert.accounts.models import MemberAccess, Plan
from tests.access.assigned_member import make_account_visible
from tests.access.route_table import ROUTES, Audience
from tests.access.scenario import Scenario
from tests.factories.accounts import (
    create_account,
    create_business_account,
    create_client,
    create_member,
    create_user,
)

# They change nothing that another member sees.
OPEN_TO_READ_ONLY = {
    "POST /documents/{document_id}/read",
    "POST /search",
    "POST /search/invoice-totals",
    "POST /search/documentless-invoices",
    "POST /recent-searches",
    "DELETE /recent-searches",
    "DELETE /recent-searches/{search_id}",
    "POST /exports",
}
# They show or affect all mail.
CLOSED_TO_ASSIGNED = {
    "GET /blocked-senders",
    "POST /blocked-senders",
    "POST /blocked-senders/unblock",
    "POST /documents/{document_id}/block-sender",
    "PATCH /tags/{tag_id}",
    "DELETE /tags/{tag_id}",
    "PATCH /partners/{partner_id}",
    "DELETE /partners/{partner_id}",
    "POST /partners/{partner_id}/merge",
    "GET /transaction-account/movements",
}
ACCOUNT_AUDIENCES = (Audience.MEMBERS, Audience.PAYERS, Audience.ADMINS, Audience.OWNER)
ACCOUNT_ROUTES = [route for route in ROUTES if route.audience in ACCOUNT_AUDIENCES]


def get_status(route, member):
    scenario = Scenario(member.account, member.user, member)
    request = route.build_request(scenario)
    make_account_visible(member)
    return create_client(member.account, member.user).open(**request).status_code


@pytest.mark.parametrize("route", ACCOUNT_ROUTES, ids=lambda route: route.operation)
def test_route_admits_only_the_access_that_it_needs(route):
    business = create_business_account(plan=Plan.STANDARD)
    household = create_account(plan=Plan.STANDARD)
    members = {
        "assigned": create_member(business, access=MemberAccess.ASSIGNED),
        "read-only": create_member(create_business_account(), access=MemberAccess.READ_ONLY),
        "household": create_member(household, user=create_user(address_verified=True)),
    }
    is_for_members = route.audience in (Audience.MEMBERS, Audience.PAYERS)
    is_read = route.operation.startswith("GET") or route.operation in OPEN_TO_READ_ONLY
    is_admitted = {
        "assigned": is_for_members and route.operation not in CLOSED_TO_ASSIGNED,
        "read-only": route.audience is Audience.MEMBERS and is_read,
        "household": is_for_members,
    }

    statuses = {caller: get_status(route, member) for caller, member in members.items()}

    assert statuses == {
        caller: route.success_status if is_admitted[caller] else 403 for caller in members
    }
