"""The reminder for a payment that its bank does not report, and its settlement by a user."""

from datetime import date
from decimal import Decimal

import pytest

from couvert.accounts.models import NotificationKind
from couvert.accounts.notifications import set_notification_switches
from couvert.accounts.queries import get_owner
from couvert.core.database import db
from couvert.core.translations import Language
from couvert.documents.history import list_events
from couvert.exports.confirmations import get_confirmation
from couvert.reminders.sending import send_reminders
from dev.fake_bank.scenarios import execute_payment, reject_payment
from tests.factories.accounts import create_client
from tests.factories.payments import (
    create_accepted_payment,
    create_bank_account,
    create_invoice,
    create_unknown_payment,
)
from tests.support.mailbox import list_mails

FRIDAY, SATURDAY = date(2027, 1, 15), date(2027, 1, 16)


@pytest.fixture(autouse=True)
def start_on_monday(time_machine):
    time_machine.move_to("2027-01-11 12:00Z")


@pytest.fixture
def invoice(account):
    return create_invoice(account, due_date=FRIDAY)


@pytest.fixture
def payment(account, invoice, bank_account):
    return create_accepted_payment(account, invoice, bank_account)


@pytest.fixture
def overdue_payment(payment, time_machine):
    time_machine.move_to("2027-01-18 12:00Z")
    return payment


def post_settlement(client, payment, paid_date):
    return client.post(f"/payments/{payment.id}/settle", json={"paidDate": paid_date})


def count_reminders(account):
    send_reminders(account.id)
    subjects = [mail["Subject"] for mail in list_mails(get_owner(account.id).email)]
    return subjects.count("A payment is not confirmed")


@pytest.mark.parametrize(
    ("source", "execution_date", "first_overdue_day"),
    [
        ("bank", FRIDAY, "2027-01-16"),
        ("bank", SATURDAY, "2027-01-19"),
        ("bank", date(2027, 1, 11), "2027-01-13"),
        ("transaction", FRIDAY, "2027-01-19"),
    ],
)
def test_payment_is_overdue_once_its_report_is_late(
    account, time_machine, source, execution_date, first_overdue_day
):
    bank_account = create_bank_account(account) if source == "bank" else None
    invoice = create_invoice(account, due_date=execution_date)
    payment = create_accepted_payment(account, invoice, bank_account)

    time_machine.move_to(f"{first_overdue_day} 00:00+02:00")
    before_midnight = (payment.is_overdue, count_reminders(account))
    time_machine.move_to(f"{first_overdue_day} 00:00+01:00")
    at_midnight = (payment.is_overdue, count_reminders(account))

    assert (before_midnight, at_midnight) == ((False, 0), (True, 1))


def test_reminder_is_sent_once(account, overdue_payment):
    send_reminders(account.id)

    assert count_reminders(account) == 1


def test_executed_payment_gets_no_reminder(account, overdue_payment):
    execute_payment(overdue_payment)

    assert count_reminders(account) == 0


def test_reminder_can_be_switched_off(account, overdue_payment):
    set_notification_switches(get_owner(account.id).id, {NotificationKind.PAYMENT_OVERDUE: False})

    assert count_reminders(account) == 0


def test_overdue_payment_offers_its_settlement(owner_client, invoice, overdue_payment):
    assert owner_client.get(f"/invoices/{invoice.id}").json["canSettle"] is True


def test_settlement_as_paid_sets_the_paid_date(owner_client, overdue_payment):
    invoice = post_settlement(owner_client, overdue_payment, "2027-01-15").json["invoice"]

    assert (invoice["status"], invoice["statusDate"]) == ("paid", "2027-01-15")


def test_repeated_settlement_enters_the_history_once(owner_client, invoice, overdue_payment):
    for _ in range(2):
        assert post_settlement(owner_client, overdue_payment, "2027-01-15").status_code == 200

    assert [(event.kind, event.actor.name) for event in list_events(invoice.document_id)] == [
        ("payment_scheduled", "Anna Keller"),
        ("marked_paid", "Anna Keller"),
    ]


def test_confirmation_says_that_the_bank_has_not_confirmed(account, owner_client, overdue_payment):
    post_settlement(owner_client, overdue_payment, "2027-01-15")

    html = get_confirmation(account.id, overdue_payment.id, Language.EN).html

    assert "The bank has not confirmed it" in html


def test_settlement_as_unpaid_reopens_the_invoice_with_a_warning(owner_client, overdue_payment):
    detail = post_settlement(owner_client, overdue_payment, None).json

    assert detail["invoice"]["status"] == "open"
    assert [warning["kind"] for warning in detail["warnings"]] == ["possible_duplicate"]


@pytest.mark.parametrize("paid_date", ["2027-01-10", "2027-01-19"])
def test_paid_date_lies_between_the_confirmation_and_today(
    owner_client, overdue_payment, paid_date
):
    response = post_settlement(owner_client, overdue_payment, paid_date)

    assert response.json["fields"] == {"paidDate": "invalid"}


def test_payment_cannot_be_settled_before_it_is_overdue(owner_client, payment):
    assert post_settlement(owner_client, payment, None).json["code"] == "payment_not_settleable"


def test_settlement_does_not_overrule_the_bank(owner_client, overdue_payment):
    reject_payment(overdue_payment, "Account closed")

    response = post_settlement(owner_client, overdue_payment, "2027-01-15")

    assert (response.status_code, overdue_payment.status) == (409, "rejected")


def test_unknown_outcome_can_be_settled_at_once(account, owner_client, bank_account):
    payment = create_unknown_payment(account, bank_account)

    assert post_settlement(owner_client, payment, None).json["invoice"]["status"] == "open"


def test_user_cannot_settle_a_payment_from_the_transaction_account(account, invoice, time_machine):
    payment = create_accepted_payment(account, invoice)
    time_machine.move_to("2027-01-25 12:00Z")

    response = post_settlement(create_client(account), payment, None)

    assert (response.status_code, payment.status) == (409, "pending")


def test_operator_refunds_an_overdue_payment_from_the_transaction_account(
    run_ledger, account, invoice, time_machine
):
    payment = create_accepted_payment(account, invoice)
    time_machine.move_to("2027-01-25 12:00Z")

    run_ledger("settle-payment", payment.id, "cancelled")

    db.session.expire_all()
    assert account.balance_chf == Decimal("100.00")
