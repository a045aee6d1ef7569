from contextlib import suppress
from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import text

from couvert.accounts.models import NotificationKind
from couvert.accounts.notifications import set_notification_switches
from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.core.encryption import DecryptionError
from couvert.core.task_queue import Queue, celery
from couvert.reminders.tasks import enqueue_due_reminders, send_reminders
from dev.fake_bank.scenarios import expire_consent, reject_payment
from tests.factories.accounts import create_account, get_owner_membership
from tests.factories.payments import (
    create_accepted_payment,
    create_bank_account,
    create_invoice,
    create_payment,
)
from tests.support.concurrency import run_concurrently
from tests.support.senders import get_mail_body
from tests.support.tasks import pop_queued_tasks, run_queued_tasks

DUE_SUBJECT = "An invoice is due soon"
FAILED_SUBJECT = "A payment failed"
CONSENT_SUBJECT = "Reconnect your bank"


@pytest.fixture
def run_reminders(mail_sender):
    """Run the beat task twice, and return the subjects of all e-mails sent so far."""

    def run_task():
        db.session.commit()
        enqueue_due_reminders()
        enqueue_due_reminders()
        run_queued_tasks([Queue.DEFAULT, Queue.MAIL])
        return [message["Subject"] for message in mail_sender.messages]

    return run_task


def create_due_invoice(account, day_count=3):
    return create_invoice(account, due_date=get_today() + timedelta(days=day_count))


@pytest.mark.parametrize(
    ("day_count", "expected"), [(4, []), (3, [DUE_SUBJECT]), (0, [DUE_SUBJECT]), (-1, [])]
)
def test_invoice_due_within_three_days_gets_one_reminder(
    account, run_reminders, day_count, expected
):
    create_due_invoice(account, day_count)

    assert run_reminders() == expected


def test_reminder_is_not_repeated_on_the_next_day(account, run_reminders, time_machine):
    time_machine.move_to("2027-01-09 12:00Z")
    create_due_invoice(account)
    run_reminders()

    time_machine.shift(timedelta(days=1))

    assert run_reminders() == [DUE_SUBJECT]


def test_simultaneous_tasks_send_one_reminder(account, run_reminders):
    create_due_invoice(account)

    run_concurrently([partial(send_reminders, account.id)] * 2)

    assert run_reminders() == [DUE_SUBJECT]


def test_account_without_an_unsent_reminder_gets_no_task(account, run_reminders):
    create_due_invoice(account)
    run_reminders()

    enqueue_due_reminders()

    assert pop_queued_tasks() == []


def test_invoices_of_one_account_share_an_e_mail(account, run_reminders):
    create_due_invoice(account)
    create_due_invoice(account)

    assert run_reminders() == [DUE_SUBJECT]


def test_scheduled_invoice_gets_no_reminder(account, run_reminders):
    create_payment(account, create_due_invoice(account))

    assert run_reminders() == []


def test_invoice_in_the_trash_gets_no_reminder(account, owner_client, run_reminders):
    owner_client.delete(f"/documents/{create_due_invoice(account).document_id}")

    assert run_reminders() == []


def test_reminder_can_be_switched_off(account, run_reminders):
    create_due_invoice(account)
    user_id = get_owner_membership(account).user_id

    set_notification_switches(user_id, {NotificationKind.INVOICE_DUE: False})

    assert run_reminders() == []


def test_reminder_does_not_name_the_creditor(account, run_reminders, mail_sender):
    create_due_invoice(account)

    run_reminders()

    assert "Aarlicht" not in get_mail_body(mail_sender.messages[0])


def test_each_failed_payment_gets_one_reminder(account, invoice, run_reminders):
    reject_payment(create_accepted_payment(account, invoice), "Account closed")
    run_reminders()

    reject_payment(create_accepted_payment(account, invoice), "Account closed")

    assert run_reminders() == [FAILED_SUBJECT, FAILED_SUBJECT]


@pytest.mark.parametrize(("day_count", "expected"), [(8, []), (6, [CONSENT_SUBJECT])])
def test_consent_expiring_within_a_week_gets_one_reminder(
    bank_account, run_reminders, time_machine, day_count, expected
):
    time_machine.move_to(bank_account.consent_expires_at - timedelta(days=day_count))

    assert run_reminders() == expected


def test_renewed_consent_gets_its_own_reminder(account, bank_account, run_reminders, time_machine):
    expire_consent(bank_account)
    run_reminders()

    time_machine.move_to(create_bank_account(account).consent_expires_at)

    assert run_reminders() == [CONSENT_SUBJECT, CONSENT_SUBJECT]


def test_removed_bank_account_gets_no_reminder(owner_client, bank_account, run_reminders):
    expire_consent(bank_account)

    owner_client.delete(f"/bank-accounts/{bank_account.id}")

    assert run_reminders() == ["A bank account was removed"]


def test_damaged_account_does_not_stop_the_reminders_of_another(account, mail_sender):
    create_due_invoice(account)
    create_due_invoice(create_account())
    db.session.execute(text("UPDATE accounts SET name = '' WHERE id = :id"), {"id": account.id})
    db.session.commit()

    enqueue_due_reminders()
    for task_name, arguments in pop_queued_tasks([Queue.DEFAULT]):
        with suppress(DecryptionError):
            celery.tasks[task_name](*arguments)
    run_queued_tasks([Queue.MAIL])

    assert [message["Subject"] for message in mail_sender.messages] == [DUE_SUBJECT]
