import json
import re
from pathlib import Path

import pytest
from flask import current_app

from couvert.accounts.models import MembershipStatus, Plan, Role
from couvert.accounts.queries import get_owner
from tests.access.route_table import ROUTES, Audience
from tests.access.scenario import Scenario
from tests.factories.accounts import (
    create_account,
    create_business_account,
    create_client,
    create_member,
    create_user,
    create_user_client,
)
from tests.support.statements import record_statements

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
OK = "the route's success status"
CALLERS = ("owner", "admin", "member", "non-paying", "revoked", "other account", "no user")
EXPECTED_STATUSES = {
    Audience.ANYONE: (OK, OK, OK, OK, OK, OK, OK),
    Audience.USERS: (OK, OK, OK, OK, OK, OK, 401),
    Audience.MEMBERS: (OK, OK, OK, OK, 404, 404, 401),
    Audience.PAYERS: (OK, OK, OK, 403, 404, 404, 401),
    Audience.ADMINS: (OK, OK, 403, 403, 404, 404, 401),
    Audience.OWNER: (OK, 403, 403, 403, 404, 404, 401),
    # The consent state of another user gets the same 409 as an unknown or expired one.
    Audience.INITIATOR: (OK, 409, 409, 409, 409, 409, 401),
    Audience.SCANNING_CENTRE: (401, 401, 401, 401, 401, 401, 401),
}
MEMBERSHIP_VALUES = {
    "admin": {"role": Role.ADMIN},
    "member": {"role": Role.MEMBER},
    "non-paying": {"role": Role.MEMBER, "may_pay_invoices": False},
    "revoked": {"role": Role.ADMIN, "status": MembershipStatus.REVOKED},
}
ROUTES_BY_OPERATION = {route.operation: route for route in ROUTES}
PATH_REFERENCES = [
    (operation, name)
    for operation in ROUTES_BY_OPERATION
    for name in re.findall(r"{(\w+)}", operation)
    if name != "page_number"
    if name != "year"
]
BODY_REFERENCES = [
    ("PATCH /documents", "document_id"),
    ("PATCH /documents", "tag_id"),
    ("PATCH /documents/{document_id}", "partner_id"),
    ("POST /documents/{document_id}/forward-to-member", "colleague_user_id"),
    ("POST /partners/{partner_id}/merge", "other_partner_id"),
    ("POST /account/handover", "admin_member_id"),
    ("POST /trash", "document_id"),
    ("POST /trash/restore", "document_id"),
    ("POST /invoices/mark-paid", "invoice_id"),
    ("POST /invoices/mark-unpaid", "invoice_id"),
    ("POST /invoices/{invoice_id}/payments", "bank_account_id"),
    ("POST /payment-files", "invoice_id"),
    ("POST /payment-files/qr-bills", "invoice_id"),
    ("POST /bank-consents", "bank_account_id"),
]


def create_scenario(caller):
    account = create_business_account(plan=Plan.STANDARD)
    if caller in MEMBERSHIP_VALUES:
        membership = create_member(account, **MEMBERSHIP_VALUES[caller])
        return Scenario(account, membership.user, membership)
    if caller == "other account":
        return Scenario(account, get_owner(create_business_account().id))
    return Scenario(account, get_owner(account.id))


def get_status(route, caller):
    scenario = create_scenario(caller)
    if caller == "no user":
        client = current_app.test_client()
        client.environ_base["HTTP_X_ACCOUNT_ID"] = str(scenario.account.id)
    else:
        client = create_client(scenario.account, scenario.user)
    return route.send_request(client, scenario).status_code


def test_table_has_every_operation_of_the_openapi_file():
    operations = {
        f"{method.upper()} {path}"
        for path, path_item in json.loads(OPENAPI_PATH.read_text())["paths"].items()
        for method in path_item.keys() - {"parameters"}
    }

    assert set(ROUTES_BY_OPERATION) == operations


@pytest.mark.parametrize("route", ROUTES, ids=ROUTES_BY_OPERATION)
def test_route_admits_only_its_audience(route):
    expected_statuses = {
        caller: route.success_status if status == OK else status
        for caller, status in zip(CALLERS, EXPECTED_STATUSES[route.audience], strict=True)
    }

    assert {caller: get_status(route, caller) for caller in CALLERS} == expected_statuses


@pytest.mark.parametrize(("operation", "reference_name"), PATH_REFERENCES + BODY_REFERENCES)
def test_reference_to_another_account_is_not_found(operation, reference_name):
    scenario, other_scenario = create_scenario("owner"), create_scenario("owner")
    setattr(scenario, reference_name, getattr(other_scenario, reference_name))
    route = ROUTES_BY_OPERATION[operation]

    assert route.send_request(create_client(scenario.account), scenario).status_code == 404


def test_missing_account_header_is_named():
    response = create_user_client(create_user()).get("/members")

    assert (response.status_code, response.json["fields"]) == (422, {"X-Account-Id": "required"})


def test_session_and_membership_check_take_two_statements():
    client = create_client(create_account())

    with record_statements() as statements:
        client.get("/business-day?date=2027-01-09")

    assert len(statements) == 2
