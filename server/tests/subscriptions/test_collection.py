from datetime import date

import pytest
from sqlalchemy import select

from couvert.accounts.models import MemberAccess, Plan, RedirectStatus
from couvert.core.database import db
from couvert.core.errors import ConflictError
from couvert.invoices.models import Invoice
from couvert.payments.gateway import PaymentStatus, StatusReport
from couvert.payments.state_machine import apply_status_report
from couvert.subscriptions.lifecycle import set_cancellation, set_plan, upgrade_plan
from couvert.subscriptions.queries import get_latest_bill, list_open_bills
from couvert.swiss_payments.iban import format_iban
from couvert.swiss_payments.references import format_reference
from tests.factories.accounts import create_client, create_member
from tests.factories.billing import (
    build_billing_notification,
    build_billing_statement,
    build_credit,
    build_reversal,
)
from tests.factories.payments import create_invoice, create_payment, create_top_up
from tests.support.mailbox import list_subjects, read_last_mail

OWNER_EMAIL = "anna@example.ch"
REMINDER_DAYS = ("2027-02-18", "2027-03-26")
DAY_AFTER_DEADLINE = "2027-04-10"
STATEMENT_UNTIL_DEADLINE = build_billing_statement("2027-01-01", "2027-04-09")


@pytest.fixture
def end_plan(bill, import_file, collect_on):
    def run_collection():
        import_file(STATEMENT_UNTIL_DEADLINE)
        collect_on(*REMINDER_DAYS, DAY_AFTER_DEADLINE)

    return run_collection


def list_reminder_subjects():
    return [subject for subject in list_subjects(OWNER_EMAIL) if "eminder" in subject]


def get_plan_end(account, user=None):
    accounts = create_client(account, user).get("/accounts").json["items"]
    return next(item["planEnd"] for item in accounts if item["id"] == str(account.id))


def pay_from_transaction_account(account):
    create_top_up(account, "200.00")
    return create_payment(account, db.session.scalars(select(Invoice)).one())


def test_unpaid_bill_gets_two_reminders(bill, collect_on):
    collect_on("2027-02-18", "2027-02-18", "2027-03-25", "2027-03-26", "2027-04-05")

    assert list_reminder_subjects() == [
        f"Reminder: your Couvert invoice {bill.number}",
        "Last reminder: Couvert Standard ends on 09.04.2027",
    ]


def test_no_reminder_is_sent_in_the_ten_days_after_the_due_date(bill, collect_on):
    collect_on("2027-02-17")

    assert list_reminder_subjects() == []


def test_reminder_names_the_open_amount_and_the_consequences(bill, import_file, collect_on):
    import_file(build_billing_notification(build_credit(bill.reference, "100.00")))

    collect_on("2027-02-18")

    text = " ".join(read_last_mail(OWNER_EMAIL).split())
    assert "CHF 19.00" in text
    assert "Standard ends on 09.04.2027" in text
    assert "returns to Free: its limits apply to new documents, and mail redirecting stops" in text


def test_reminder_can_be_paid_without_the_document(settings, bill, collect_on):
    collect_on("2027-02-18")

    iban, reference = format_iban(settings.billing_iban), format_reference(bill.reference)
    text = " ".join(read_last_mail(OWNER_EMAIL).split())
    assert f"{iban} with the reference {reference}" in text


def test_paid_bill_keeps_the_plan_without_a_reminder(account, bill, import_file, end_plan):
    import_file(build_billing_notification(build_credit(bill.reference)))

    end_plan()

    assert (account.plan, list_reminder_subjects()) == (Plan.STANDARD, [])


def test_plan_ends_60_days_after_the_due_date(account, end_plan):
    end_plan()

    assert account.plan == Plan.FREE
    assert list_subjects(OWNER_EMAIL)[-1] == "Couvert Standard has ended"


def test_plan_lasts_through_its_last_day(account, bill, import_file, collect_on):
    import_file(STATEMENT_UNTIL_DEADLINE)

    collect_on(*REMINDER_DAYS, "2027-04-09")

    assert account.plan == Plan.STANDARD


def test_plan_lasts_until_statements_cover_its_last_day(account, bill, import_file, collect_on):
    import_file(build_billing_statement("2027-01-01", "2027-04-08"))

    collect_on(*REMINDER_DAYS, "2027-06-01")

    assert account.plan == Plan.STANDARD


def test_scheduled_payment_keeps_the_plan(account, bill, import_file, collect_on):
    import_file(STATEMENT_UNTIL_DEADLINE)
    collect_on(*REMINDER_DAYS)
    pay_from_transaction_account(account)

    collect_on(DAY_AFTER_DEADLINE)

    assert account.plan == Plan.STANDARD


def test_scheduled_payment_of_a_part_does_not_keep_the_plan(settings, account, bill, end_plan):
    create_top_up(account, "0.05")
    slip_values = {"amount": "0.05", "iban": settings.billing_iban, "reference": bill.reference}
    create_payment(account, create_invoice(account, **slip_values))

    end_plan()

    assert account.plan == Plan.FREE


def test_operator_sees_the_payment_that_keeps_the_plan(app, account, bill):
    pay_from_transaction_account(account)

    result = app.test_cli_runner().invoke(args="subscriptions list-bills")

    assert "payment pending for 2027-" in result.output


def test_paid_upgrade_ends_with_the_unpaid_bill_that_it_credited(account, import_file, end_plan):
    upgrade_plan(account.id, Plan.PREMIUM)
    upgrade_reference = get_latest_bill(account.id).reference
    import_file(build_billing_notification(build_credit(upgrade_reference, "120.00")))

    end_plan()

    assert account.plan == Plan.FREE


def test_executed_payment_keeps_the_plan_until_its_statement(
    account, bill, import_file, collect_on
):
    collect_on(*REMINDER_DAYS, "2027-04-09")
    apply_status_report(pay_from_transaction_account(account), StatusReport(PaymentStatus.EXECUTED))
    import_file(STATEMENT_UNTIL_DEADLINE)

    collect_on(DAY_AFTER_DEADLINE)

    assert account.plan == Plan.STANDARD


def test_operator_is_notified_to_stop_redirecting(settings, account, end_plan):
    account.redirect_status = RedirectStatus.ACTIVE

    end_plan()

    assert list_subjects(settings.operator_email) == [
        f"Mail redirecting stopped: {account.redirect_code}"
    ]


def test_late_reversal_gets_four_weeks_of_notice(bill, import_file, collect_on):
    import_file(build_billing_notification(build_credit(bill.reference)))
    import_file(build_billing_notification(build_reversal(bill.reference)))

    collect_on("2027-06-01")

    assert bill.deadline == date(2027, 6, 29)


def test_late_payment_restores_the_rest_of_the_year(account, bill, import_file, end_plan):
    end_plan()

    import_file(build_billing_notification(build_credit(bill.reference, value_date="2027-04-10")))

    assert account.plan == Plan.STANDARD
    assert get_plan_end(account) == {"lastDay": "2028-01-08", "cause": "cancelled"}


def test_plan_that_the_operator_has_set_does_not_end(account, bill, end_plan):
    set_plan(account.id, Plan.PREMIUM)

    end_plan()

    assert account.plan == Plan.PREMIUM


def test_no_upgrade_is_sold_while_a_bill_is_overdue(account, bill, collect_on):
    collect_on("2027-02-09")

    with pytest.raises(ConflictError, match="overdue"):
        upgrade_plan(account.id, Plan.PREMIUM)


def test_closing_a_bill_allows_an_upgrade(app, account, bill, collect_on):
    collect_on("2027-02-09")

    app.test_cli_runner().invoke(args=f"subscriptions close {bill.number}")

    upgrade_plan(account.id, Plan.PREMIUM)
    assert account.plan == Plan.PREMIUM


def test_closing_a_bill_restores_the_plan(app, account, bill, end_plan):
    end_plan()

    app.test_cli_runner().invoke(args=f"subscriptions close {bill.number}")

    db.session.refresh(account)
    assert account.plan == Plan.STANDARD


def test_writing_off_a_bill_does_not_restore_the_plan(app, account, bill, end_plan):
    end_plan()

    app.test_cli_runner().invoke(args=f"subscriptions write-off {bill.number}")

    db.session.refresh(account)
    assert (account.plan, list_open_bills(account.id)) == (Plan.FREE, [])


def test_renewing_plan_has_no_end(account, bill):
    assert get_plan_end(account) is None


def test_app_gets_the_end_of_a_cancelled_plan(account, bill):
    set_cancellation(account.id, is_cancelled=True)
    db.session.commit()

    assert get_plan_end(account) == {"lastDay": "2028-01-08", "cause": "cancelled"}


def test_app_gets_the_deadline_after_a_reminder(account, bill, collect_on):
    collect_on("2027-02-18")

    assert get_plan_end(account) == {"lastDay": "2027-04-09", "cause": "unpaid_bill"}


def test_app_gets_no_deadline_once_the_payment_is_scheduled(account, bill, collect_on):
    collect_on("2027-02-18")

    pay_from_transaction_account(account)

    assert get_plan_end(account) is None


def test_member_with_assigned_access_does_not_learn_of_the_bill(account, bill, collect_on):
    member = create_member(account, access=MemberAccess.ASSIGNED)

    collect_on("2027-02-18")

    assert get_plan_end(account, member.user) is None
