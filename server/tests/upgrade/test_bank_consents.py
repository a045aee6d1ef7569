from unittest.mock import Mock

from sqlalchemy import text

from couvert.core.database import db
from couvert.core.encryption import get_key_ring
from couvert.core.migration import upgrade_database
from couvert.core.task_names import TaskName
from couvert.core.task_queue import Queue, enqueue_after_commit
from couvert.payments.gateway import PaymentStatus, StatusReport
from couvert.payments.models import BankAccount
from tests.support.tasks import run_queued_tasks


def test_bank_account_keeps_its_token(restored_release, settings):
    rows = db.session.execute(
        text("SELECT id, consent_token FROM bank_accounts WHERE NOT is_removed")
    ).all()
    db.session.close()

    upgrade_database(settings.database_url)

    tokens = [db.session.get_one(BankAccount, row.id).consent.token for row in rows]
    assert tokens == [get_key_ring().decrypt(row.consent_token).decode() for row in rows] != []


def test_scheduled_payment_is_polled(release, bank, monkeypatch):
    report = StatusReport(PaymentStatus.EXECUTED)
    monkeypatch.setattr(bank, "get_payment_status", Mock(return_value=report))
    db.session.execute(
        text("UPDATE payments SET next_poll_at = created_at WHERE status = 'pending'")
    )

    enqueue_after_commit(TaskName.ENQUEUE_DUE_PAYMENTS)
    run_queued_tasks([Queue.PAYMENTS])

    assert release.create_client().get("/invoices?status=scheduled").json["items"] == []
