"""At 00:30 on 10 January in Zurich, it is still 9 January in UTC and further west."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

import pytest

from tests.factories.payments import create_invoice, post_payment


@pytest.fixture(autouse=True, params=["UTC", "America/Los_Angeles"])
def move_past_midnight_in_zurich(request, time_machine):
    # time_machine also makes the destination's time zone the one of the process.
    server_time_zone = ZoneInfo(request.param)
    time_machine.move_to(datetime(2027, 1, 9, 23, 30, tzinfo=UTC).astimezone(server_time_zone))


@pytest.mark.parametrize(
    ("due_date", "expected"),
    [
        (date(2027, 1, 9), (True, "2027-01-10")),
        (date(2027, 1, 10), (False, "2027-01-10")),
        (date(2027, 1, 20), (False, "2027-01-20")),
        (None, (False, "2027-01-10")),
    ],
)
def test_due_date_is_compared_with_the_date_in_zurich(account, owner_client, due_date, expected):
    create_invoice(account, due_date=due_date)

    [item] = owner_client.get("/invoices?status=open").json["items"]

    assert (item["isOverdue"], item["defaultExecutionDate"]) == expected


def test_summary_counts_yesterday_as_overdue(account, owner_client):
    create_invoice(account, due_date=date(2027, 1, 9))

    assert owner_client.get("/invoices/summary").json["overdueCount"] == 1


def test_yesterday_is_refused_as_the_execution_date(owner_client, invoice):
    response = post_payment(owner_client, invoice, executionDate="2027-01-09")

    assert response.json["fields"] == {"executionDate": "execution_date_in_past"}


def test_movement_has_the_date_in_zurich(owner_client, invoice):
    post_payment(owner_client, invoice, executionDate="2027-01-10")

    movement = owner_client.get("/transaction-account/movements").json["items"][0]

    assert (movement["kind"], movement["date"]) == ("payment", "2027-01-10")
