"""A bill in a mail's body, beside an attachment."""

from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import func, select

from couvert.accounts.blocked_senders import block_sender
from couvert.accounts.models import Plan
from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.task_queue import Queue
from couvert.ingestion import body_import
from couvert.ingestion.mail_intake import deliver_message
from couvert.ingestion.models import PendingBody
from couvert.ingestion.pending_bodies import enqueue_stale_bodies
from tests.factories.accounts import create_business_account, create_client
from tests.factories.incoming import BILL_TEXT, create_message, render_bill, render_letter, scan_pdf
from tests.support.documents import list_items, list_titles, receive_message
from tests.support.tasks import run_queued_tasks


def create_bill_message(attachment=None, body=BILL_TEXT):
    return create_message({"AGB.pdf": attachment or render_letter()}, "Rechnung 418", body=body)


def list_amounts(client):
    return [item["amount"] for item in client.get("/invoices?status=open").json["items"]]


def count_pending_bodies():
    return db.session.scalar(select(func.count()).select_from(PendingBody))


def run_recovery():
    for body in db.session.scalars(select(PendingBody)):
        body.enqueued_at = get_now() - timedelta(hours=1)
    enqueue_stale_bodies()
    run_queued_tasks()


@pytest.fixture
def starter_account():
    return create_business_account()


def test_bill_in_the_body_becomes_an_invoice(account, client):
    receive_message(account, create_bill_message())

    assert list_amounts(client) == ["318.40"]


def test_subject_titles_the_body_instead_of_the_enclosure(account, client):
    receive_message(account, create_bill_message())

    assert list_titles(client) == ["Rechnung 418", "AGB"]


def test_body_beside_an_attached_bill_is_discarded(account, client):
    receive_message(account, create_bill_message(render_bill()))

    assert (list_amounts(client), count_pending_bodies()) == (["248.65"], 0)


def test_body_that_only_mentions_an_amount_is_discarded(account, client):
    receive_message(account, create_bill_message(body="Der Selbstbehalt beträgt neu CHF 200.00."))

    assert (len(list_items(client)), count_pending_bodies()) == (1, 0)


def test_body_waits_for_the_text_recognition_of_an_attachment(account, client):
    attachments = {"AGB.pdf": render_letter(), "scan.pdf": scan_pdf(render_letter())}
    deliver_message(account.id, create_message(attachments, body=BILL_TEXT))

    run_queued_tasks([Queue.DEFAULT])

    assert (len(list_items(client)), count_pending_bodies()) == (2, 1)


def test_body_counts_once_for_a_message_that_is_delivered_twice(starter_account):
    message = create_bill_message()
    receive_message(starter_account, message)

    receive_message(starter_account, message)
    run_recovery()

    assert (starter_account.starter_uploads_used, count_pending_bodies()) == (2, 0)


def test_body_beyond_the_starter_allowance_is_reported_and_kept(starter_account):
    starter_account.starter_uploads_used = 24

    receive_message(starter_account, create_bill_message())

    assert (starter_account.starter_uploads_used, count_pending_bodies()) == (25, 1)
    assert starter_account.mail_refusal_cause == "starter_allowance"


def test_refused_body_arrives_after_an_upgrade(starter_account):
    starter_account.starter_uploads_used = 24
    receive_message(starter_account, create_bill_message())

    starter_account.plan = Plan.STANDARD
    run_recovery()

    assert list_amounts(create_client(starter_account)) == ["318.40"]


def test_body_of_a_blocked_sender_is_discarded(account, client):
    block_sender(account.id, "service@firnova.example")

    receive_message(account, create_bill_message())

    assert (len(list_items(client, "trash")), count_pending_bodies()) == (1, 0)


def test_body_that_always_fails_is_discarded_after_five_attempts(account, monkeypatch):
    monkeypatch.setattr(body_import, "extract_document", Mock(side_effect=MemoryError))
    with pytest.raises(MemoryError):
        receive_message(account, create_bill_message())
    for _ in range(4):
        with pytest.raises(MemoryError):
            run_recovery()

    run_recovery()

    assert count_pending_bodies() == 0
