from datetime import date

import pytest

from couvert.accounts.models import MemberAccess, MembershipStatus
from couvert.core.database import db
from couvert.reminders.tasks import send_reminders
from tests.factories.accounts import (
    create_business_account,
    create_client,
    create_member,
    get_owner_membership,
)
from tests.factories.documents import create_document
from tests.factories.payments import create_invoice, create_payment

DUE_DATE = date(2027, 1, 31)


@pytest.fixture(autouse=True)
def set_today(time_machine):
    time_machine.move_to("2027-01-11 12:00Z")


def get_dates(client):
    return client.get("/me/upcoming-dates").json


def set_reminder(client, document, due_date="2027-01-12", **options):
    client.put(f"/documents/{document.id}/reminder", json={"dueDate": due_date, **options})


def join_business(account, **columns):
    """Make the owner of `account` a member of a business, and return that membership."""
    user = get_owner_membership(account).user
    return create_member(create_business_account(), user=user, **columns)


def test_open_invoice_is_listed_by_ids_and_date_only(account, owner_client):
    invoice = create_invoice(account, due_date=DUE_DATE)

    assert get_dates(owner_client)["dueDates"] == [
        {
            "accountId": str(account.id),
            "dueDate": "2027-01-31",
            "invoiceCount": 1,
            "invoiceId": str(invoice.id),
        }
    ]


def test_invoices_of_one_day_share_an_entry(account, owner_client):
    create_invoice(account, due_date=DUE_DATE)
    create_invoice(account, due_date=DUE_DATE)

    [entry] = get_dates(owner_client)["dueDates"]

    assert (entry["invoiceCount"], entry["invoiceId"]) == (2, None)


def test_scheduled_invoice_is_not_listed(account, owner_client):
    create_payment(account, create_invoice(account, due_date=DUE_DATE))

    assert get_dates(owner_client)["dueDates"] == []


@pytest.mark.parametrize("due_date", [None, date(2027, 1, 10)])
def test_invoice_without_an_upcoming_date_only_counts_as_open(account, owner_client, due_date):
    create_invoice(account, due_date=due_date)

    dates = get_dates(owner_client)

    assert (dates["dueDates"], dates["hasOpenInvoices"]) == ([], True)


def test_dates_and_unread_count_span_the_accounts(account, owner_client):
    create_invoice(account, due_date=DUE_DATE)
    create_invoice(join_business(account).account, due_date=DUE_DATE)

    dates = get_dates(owner_client)

    assert (len(dates["dueDates"]), dates["unreadCount"]) == (2, 2)


@pytest.mark.parametrize(
    "columns", [{"access": MemberAccess.ASSIGNED}, {"status": MembershipStatus.REVOKED}]
)
def test_hidden_invoice_does_not_affect_the_response(account, owner_client, columns):
    create_invoice(join_business(account, **columns).account, due_date=DUE_DATE)

    assert get_dates(owner_client) == {
        "dueDates": [],
        "reminders": [],
        "unreadCount": 0,
        "hasOpenInvoices": False,
    }


def test_assigned_access_in_one_account_hides_nothing_in_the_next(account, owner_client):
    restricted = join_business(account, access=MemberAccess.ASSIGNED)
    business = create_business_account(restricted.user, name="Zumbühl AG")
    create_invoice(business, due_date=DUE_DATE)

    assert len(get_dates(owner_client)["dueDates"]) == 1


def test_reminder_is_listed_without_its_note(account, owner_client):
    document = create_document(account)

    set_reminder(owner_client, document, note="Cancel the contract")

    assert get_dates(owner_client)["reminders"] == [
        {"accountId": str(account.id), "dueDate": "2027-01-12", "documentId": str(document.id)}
    ]


def test_reminder_of_another_member_is_not_listed(account, owner_client):
    business = join_business(account).account

    set_reminder(create_client(business), create_document(business))

    assert get_dates(owner_client)["reminders"] == []


def test_reminder_in_the_trash_is_not_listed(account, owner_client):
    document = create_document(account)
    set_reminder(owner_client, document)

    owner_client.delete(f"/documents/{document.id}")

    assert get_dates(owner_client)["reminders"] == []


def test_yearly_reminder_stays_listed_on_the_day_of_its_e_mail(account, owner_client, time_machine):
    set_reminder(owner_client, create_document(account), repeatsYearly=True)
    time_machine.move_to("2027-01-12 05:00Z")
    send_reminders(account.id)
    db.session.commit()

    reminders = get_dates(owner_client)["reminders"]

    assert [reminder["dueDate"] for reminder in reminders] == ["2027-01-12", "2028-01-12"]


@pytest.mark.parametrize(
    ("kind", "expected_counts"), [("invoiceDue", (0, 1)), ("documentReminder", (1, 0))]
)
def test_kind_that_is_switched_off_has_no_dates(account, owner_client, kind, expected_counts):
    create_invoice(account, due_date=DUE_DATE)
    set_reminder(owner_client, create_document(account))

    owner_client.patch("/me/notifications", json={kind: False})

    dates = get_dates(owner_client)
    assert (len(dates["dueDates"]), len(dates["reminders"])) == expected_counts
