from datetime import timedelta
from decimal import Decimal
from unittest.mock import Mock

import pytest

from couvert.core.clock import get_now, get_today
from couvert.core.database import db
from couvert.core.task_queue import Queue
from couvert.documents.history import list_events
from couvert.payments.gateway import PaymentOrder, PaymentStatus, StatusReport
from couvert.payments.state_machine import apply_status_report
from couvert.payments.tasks import enqueue_due_payments
from couvert.swiss_payments.address import Address, Party
from dev.fake_bank.records import Behavior
from dev.fake_bank.scenarios import execute_payment, poll_payment, reject_payment
from tests.factories.accounts import get_owner_membership
from tests.factories.payments import (
    REGULAR_IBAN,
    create_accepted_payment,
    create_bank_account,
    create_invoice,
    create_payment,
)
from tests.support.events import capture_events
from tests.support.tasks import pop_queued_tasks, run_queued_tasks

TIMEOUTS = [Behavior.TIME_OUT_BEFORE_ACCEPTING, Behavior.TIME_OUT_AFTER_ACCEPTING]


def test_bank_receives_what_the_user_confirmed(account, bank_account, bank, monkeypatch):
    monkeypatch.setattr(bank, "create_payment", Mock(wraps=bank.create_payment))
    due_date = get_today() + timedelta(days=30)
    invoice = create_invoice(
        account, iban=REGULAR_IBAN, reference="Flat 3b", message="Rent", due_date=due_date
    )

    payment = create_payment(account, invoice, bank_account)
    run_queued_tasks([Queue.PAYMENTS])

    bank.create_payment.assert_called_once_with(
        bank_account.consent,
        PaymentOrder(
            payment_id=payment.id,
            creditor_name="Aarlicht Energie AG",
            creditor_address=Address("Werkstrasse", "8", "5000", "Aarau", "CH"),
            iban="CH9300762011623852957",
            reference="Flat 3b",
            reference_type="NON",
            message="Rent",
            amount=Decimal("80.00"),
            currency="CHF",
            execution_date=due_date,
            ultimate_debtor=Party(
                "Anna Keller", Address("Lindmattweg", "12", "8049", "Zürich", "CH")
            ),
        ),
    )


def test_payment_is_polled_until_its_invoice_is_paid(run_beat_after, account, invoice):
    payment = create_payment(account, invoice)
    statuses = []

    for seconds in (0, 8, 3):
        run_beat_after(seconds)
        statuses.append((payment.status, invoice.status))

    assert statuses == [("pending", "scheduled"), ("sent", "scheduled"), ("executed", "paid")]


def test_reference_reject_fails_with_the_bank_message(run_beat_after, account, owner_client):
    invoice = create_invoice(account, iban=REGULAR_IBAN, reference="REJECT")
    create_payment(account, invoice)
    run_queued_tasks()

    run_beat_after(11)

    detail = owner_client.get(f"/invoices/{invoice.id}").json
    assert detail["invoice"]["status"] == "failed"
    assert detail["payment"]["bankMessage"] == "Daily payment limit exceeded."


def test_rejected_payment_is_refunded(account):
    reject_payment(create_accepted_payment(account), "Account closed")

    assert account.balance_chf == Decimal("100.00")


def test_execution_enters_the_history_with_the_payer(account, invoice):
    execute_payment(create_accepted_payment(account, invoice))

    assert [(event.kind, event.actor.name) for event in list_events(invoice.document_id)] == [
        ("payment_scheduled", "Anna Keller"),
        ("paid", "Anna Keller"),
    ]


def test_rejection_enters_the_history_without_a_user(account, invoice):
    reject_payment(create_accepted_payment(account, invoice), "Account closed")

    event = list_events(invoice.document_id)[-1]
    assert (event.kind, event.actor) == ("payment_rejected", None)


def test_rejected_payment_keeps_its_details_after_an_edit(account, owner_client, invoice):
    reject_payment(create_accepted_payment(account, invoice), "Account closed")
    edit = {"version": invoice.version, "amount": "70", "message": "Rent", "creditorTown": "Bern"}

    payment = owner_client.patch(f"/invoices/{invoice.id}", json=edit).json["payment"]

    assert (payment["amount"], payment["message"]) == ("80.00", None)
    assert payment["creditorTown"] == "Aarau"


def test_rejection_emits_events(account):
    payment = create_accepted_payment(account)

    with capture_events(get_owner_membership(account).user) as events:
        reject_payment(payment, "Account closed")

    assert {event["type"] for event in events} == {
        "invoice_changed",
        "document_changed",
        "balance_changed",
    }


def test_lost_task_is_enqueued_again(run_beat_after, account, bank):
    create_payment(account)
    pop_queued_tasks()

    run_beat_after(30)

    assert len(bank.controls.list_payments()) == 1


def test_settled_payment_is_not_polled(account, time_machine):
    execute_payment(create_accepted_payment(account))
    pop_queued_tasks()
    time_machine.move_to(get_now() + timedelta(days=1))

    enqueue_due_payments()

    assert pop_queued_tasks() == []


@pytest.mark.parametrize("behavior", TIMEOUTS)
def test_timeout_leaves_the_payment_pending_without_a_refund(account, bank, behavior):
    bank.controls.set_next_behavior(behavior)
    payment = create_payment(account)

    run_queued_tasks()

    assert (payment.status, account.balance_chf) == ("pending", Decimal("20.00"))


@pytest.mark.parametrize("behavior", TIMEOUTS)
def test_timeout_ends_in_one_executed_payment(run_beat_after, account, bank, behavior):
    bank.controls.set_next_behavior(behavior)
    payment = create_payment(account)

    for seconds in (0, 2, 11):
        run_beat_after(seconds)

    assert payment.status == "executed"
    assert [record.status for record in bank.controls.list_payments()] == ["executed"]


def test_attempt_is_committed_before_the_bank_is_called(account, bank, monkeypatch):
    monkeypatch.setattr(bank, "create_payment", Mock(side_effect=SystemExit))
    payment = create_payment(account)

    with pytest.raises(SystemExit):
        poll_payment(payment)
    db.session.rollback()

    assert payment.submission_attempted_at is not None


@pytest.mark.parametrize("status", PaymentStatus)
def test_late_report_does_not_change_an_executed_payment(account, status):
    payment = create_accepted_payment(account)
    execute_payment(payment)

    apply_status_report(payment, StatusReport(status))

    assert (payment.status, account.balance_chf) == ("executed", Decimal("20.00"))


def test_consent_refused_at_the_first_attempt_fails_the_payment(account, bank_account, bank):
    bank.controls.expire_consent(bank_account.consent.token)
    payment = create_payment(account, bank_account=bank_account)

    run_queued_tasks()

    assert (payment.status, bank_account.status) == ("rejected", "expired")


def test_consent_refused_after_a_timeout_leaves_the_payment_pending(account, bank_account, bank):
    bank.controls.set_next_behavior(Behavior.TIME_OUT_AFTER_ACCEPTING)
    payment = create_payment(account, bank_account=bank_account)
    poll_payment(payment)
    bank.controls.expire_consent(bank_account.consent.token)

    poll_payment(payment)

    assert (payment.status, bank_account.status) == ("pending", "expired")


def test_reconnecting_resumes_the_polling_at_once(run_beat_after, account, bank_account):
    payment = create_payment(account, bank_account=bank_account)
    run_queued_tasks()
    run_beat_after(timedelta(days=91).total_seconds())

    create_bank_account(account)
    run_beat_after(0)

    assert payment.status == "executed"
