from datetime import date, datetime

from couvert.core.clock import ZURICH
from couvert.core.database import db
from couvert.payments.gateway import PaymentStatus, StatusReport
from couvert.payments.state_machine import apply_status_report
from dev.fake_bank.scenarios import expire_consent, poll_payment
from tests.factories.payments import create_accepted_payment


def test_paid_date_is_the_banks_when_the_poll_follows_in_the_next_year(
    account, invoice, bank, time_machine
):
    time_machine.move_to(datetime(2026, 12, 31, 23, 50, tzinfo=ZURICH))
    payment = create_accepted_payment(account, invoice)
    bank.controls.release_payment(payment.id)
    time_machine.move_to(datetime(2027, 1, 2, 9, tzinfo=ZURICH))

    poll_payment(payment)

    assert (invoice.status, invoice.status_date) == ("paid", date(2026, 12, 31))


def test_paid_date_is_the_day_of_a_report_without_a_booking_date(account, invoice, time_machine):
    payment = create_accepted_payment(account, invoice)
    time_machine.move_to(datetime(2027, 1, 2, 9, tzinfo=ZURICH))

    apply_status_report(payment, StatusReport(PaymentStatus.EXECUTED, None))

    assert invoice.status_date == date(2027, 1, 2)


def test_operator_states_the_paid_date_of_a_blocked_payment(
    run_ledger, account, invoice, bank_account
):
    payment = create_accepted_payment(account, invoice, bank_account)
    expire_consent(bank_account)

    run_ledger("settle-payment", payment.id, "executed", "--date", "2026-12-30")

    db.session.rollback()
    assert invoice.status_date == date(2026, 12, 30)
