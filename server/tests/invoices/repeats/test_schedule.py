from datetime import date
from functools import partial

import pytest
from sqlalchemy import select

from couvert.core.database import db
from couvert.deletion.trash import move_to_trash, purge_from_trash
from couvert.invoices.tasks import create_repeat_invoices
from couvert.payments.models import Payment
from tests.factories.accounts import create_client, get_owner_membership
from tests.factories.payments import create_invoice
from tests.factories.repeats import create_repeat
from tests.invoices.repeats.helpers import create_rent_bill, list_created_invoices
from tests.support.concurrency import run_concurrently
from tests.support.events import capture_events


def list_due_dates():
    return [str(invoice.due_date) for invoice in list_created_invoices()]


@pytest.mark.parametrize(
    ("day", "expected"), [("2026-12-21T23:59", []), ("2026-12-22", ["2027-01-01"])]
)
def test_invoice_is_created_ten_days_before_it_is_due(account, rent, run_beat_on, day, expected):
    create_repeat(account, rent, "2027-01-01")

    run_beat_on(day)

    assert list_due_dates() == expected


def test_created_invoice_is_an_open_copy_without_a_payment(account, rent, run_beat_on):
    create_repeat(account, rent, "2027-01-01")

    run_beat_on("2027-01-01")

    [invoice] = list_created_invoices()
    assert invoice.serialized_values == rent.serialized_values | {"dueDate": "2027-01-01"}
    assert (invoice.status, db.session.scalars(select(Payment)).all()) == ("open", [])


def test_created_invoice_emits_an_event(account, rent, run_beat_on, move_to):
    create_repeat(account, rent, "2027-01-01")
    move_to("2026-12-22")

    with capture_events(get_owner_membership(account).user) as events:
        run_beat_on("2026-12-22")

    assert [event["type"] for event in events] == ["invoice_changed"]


@pytest.mark.parametrize(
    ("interval", "first_date", "day", "expected"),
    [
        ("monthly", "2026-12-31", "2027-03-21", ["2027-01-31", "2027-02-28", "2027-03-31"]),
        ("quarterly", "2027-05-31", "2028-02-19", ["2027-08-31", "2027-11-30", "2028-02-29"]),
        (
            "yearly",
            "2028-02-29",
            "2032-03-01",
            ["2029-02-28", "2030-02-28", "2031-02-28", "2032-02-29"],
        ),
    ],
)
def test_downtime_loses_no_period_and_a_short_month_keeps_the_day(
    account, rent, run_beat_on, interval, first_date, day, expected
):
    create_repeat(account, rent, first_date, interval)

    run_beat_on(day)

    assert list_due_dates() == [first_date, *expected]


def test_repeat_that_starts_in_a_short_month_returns_to_the_day_of_its_invoice(
    account, run_beat_on
):
    create_repeat(account, create_rent_bill(account, "2027-01-31"), "2027-02-28")

    run_beat_on("2027-03-21")

    assert list_due_dates() == ["2027-02-28", "2027-03-31"]


def test_two_workers_create_one_invoice(account, rent, move_to):
    repeat = create_repeat(account, rent, "2027-01-01")
    move_to("2026-12-22")

    run_concurrently([partial(create_repeat_invoices, repeat.id)] * 4)

    assert list_due_dates() == ["2027-01-01"]


def test_retried_start_creates_the_first_invoice_once(owner_client, rent):
    body = {"interval": "monthly", "nextDueDate": "2026-12-05"}
    owner_client.put(f"/invoices/{rent.id}/repeat", json=body)

    response = owner_client.put(f"/invoices/{rent.id}/repeat", json=body)

    assert (response.json["nextDueDate"], list_due_dates()) == ("2027-01-05", ["2026-12-05"])


def test_restarted_repeat_does_not_create_a_period_again(account, owner_client, rent):
    repeat = create_repeat(account, rent, "2026-12-05")
    owner_client.delete(f"/repeats/{repeat.id}")

    create_repeat(account, rent, "2026-12-05")

    assert list_due_dates() == ["2026-12-05"]


def test_end_date_is_the_last_possible_due_date(account, rent, run_beat_on):
    create_repeat(account, rent, "2027-01-01", end_date=date(2027, 2, 1))

    run_beat_on("2027-06-01")

    assert list_due_dates() == ["2027-01-01", "2027-02-01"]
    assert create_client(account).get("/repeats").json["items"] == []


def test_ended_repeat_creates_nothing(account, owner_client, rent, run_beat_on):
    repeat = create_repeat(account, rent, "2027-01-01")
    owner_client.delete(f"/repeats/{repeat.id}")

    run_beat_on("2027-01-01")

    assert list_due_dates() == []


def test_ended_repeat_cannot_be_changed(account, owner_client, rent):
    repeat = create_repeat(account, rent, "2027-01-01")
    owner_client.delete(f"/repeats/{repeat.id}")

    assert owner_client.patch(f"/repeats/{repeat.id}", json={"amount": "1.00"}).status_code == 404


def test_changed_amount_applies_to_later_invoices_only(account, owner_client, rent, run_beat_on):
    repeat = create_repeat(account, rent, "2026-12-05")

    owner_client.patch(f"/repeats/{repeat.id}", json={"amount": "1720.00"})
    run_beat_on("2027-01-05")

    assert [str(invoice.amount) for invoice in list_created_invoices()] == ["1670.00", "1720.00"]


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ({"nextDueDate": "2026-11-30"}, {"nextDueDate": "next_due_date_out_of_range"}),
        ({"nextDueDate": "9999-12-31"}, {"nextDueDate": "next_due_date_out_of_range"}),
        ({"endDate": "2026-12-31"}, {"endDate": "end_before_next_due_date"}),
        ({"amount": "0.00"}, {"amount": "amount_out_of_range"}),
    ],
)
def test_invalid_settings_start_no_repeat(owner_client, rent, values, expected):
    body = {"interval": "monthly", "nextDueDate": "2027-01-01"} | values

    response = owner_client.put(f"/invoices/{rent.id}/repeat", json=body)

    assert (response.json["fields"], owner_client.get("/repeats").json["items"]) == (expected, [])


@pytest.mark.parametrize("slip_values", [{"confidence": 0.5}, {"iban": None}])
def test_unchecked_or_incomplete_invoice_cannot_be_repeated(account, owner_client, slip_values):
    invoice = create_invoice(account, **slip_values)

    response = owner_client.put(
        f"/invoices/{invoice.id}/repeat", json={"interval": "yearly", "nextDueDate": "2027-01-01"}
    )

    assert response.json["code"] == "invoice_not_repeatable"


def test_repeat_outlives_the_document_of_its_invoice(account, rent, run_beat_on):
    create_repeat(account, rent, "2027-01-01")
    move_to_trash(account.id, get_owner_membership(account).user_id, [rent.document_id])
    purge_from_trash(account.id, rent.document_id)
    db.session.commit()

    run_beat_on("2027-01-01")

    assert list_due_dates() == ["2027-01-01"]


def test_repeat_of_an_invoice_without_a_due_date_can_start_today(account):
    create_repeat(account, create_invoice(account, due_date=None), "2026-12-01")

    assert list_due_dates() == ["2026-12-01"]


def test_marking_an_unchecked_invoice_as_paid_does_not_make_it_repeatable(account, owner_client):
    invoice = create_invoice(account, confidence=0.5)
    owner_client.post(
        "/invoices/mark-paid", json={"invoiceIds": [invoice.id], "paidDate": "2026-12-01"}
    )

    assert owner_client.get(f"/invoices/{invoice.id}").json["canRepeat"] is False
