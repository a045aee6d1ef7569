"""Outgoing mail, from the outbox through a real SMTP relay."""

from dataclasses import replace
from datetime import timedelta

import pytest
import time_machine
import trustme
from sqlalchemy import select

from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.mail import OutgoingMail, queue_mail
from couvert.core.models import OutboxMail
from couvert.core.tasks import enqueue_due_mails
from couvert.core.translations import Language
from tests.support.tasks import run_queued_tasks

RECIPIENT = "lena@braendli.example"
MAIL = OutgoingMail(RECIPIENT, Language.DE, "Neue Post", ["Guten Tag"])
COMMANDS = ["MAIL", f"RCPT {RECIPIENT}", "DATA"]


def send_mail(mail=MAIL):
    queue_mail(mail)
    run_queued_tasks()


def list_attempt_counts():
    return db.session.scalars(select(OutboxMail.attempt_count)).all()


def test_mail_reaches_a_relay_that_requires_starttls_and_a_login(start_relay):
    relay = start_relay()

    send_mail()

    assert (relay.list_recipients(), list_attempt_counts()) == ([RECIPIENT], [])


@pytest.mark.parametrize(
    "options",
    [{"authority": None}, {"authority": trustme.CA()}, {"password": "outdated password"}],
    ids=["no STARTTLS", "untrusted certificate", "wrong password"],
)
def test_mail_stays_queued_while_the_relay_is_misconfigured(start_relay, options):
    relay = start_relay(**options)

    send_mail()

    assert (relay.list_recipients(), list_attempt_counts()) == ([], [1])


@pytest.mark.parametrize("command", COMMANDS)
def test_mail_is_retried_after_a_4xx(start_relay, command):
    relay = start_relay()
    relay.replies[command] = "451 4.3.0 Try again later"
    send_mail()
    relay.replies.clear()

    with time_machine.travel(get_now() + timedelta(minutes=1)):
        enqueue_due_mails()
        run_queued_tasks()

    assert relay.list_recipients() == [RECIPIENT]


@pytest.mark.parametrize("command", COMMANDS)
def test_mail_is_not_retried_after_a_5xx(start_relay, command):
    relay = start_relay()
    relay.replies[command] = "550 5.7.1 Refused"

    send_mail()

    assert (relay.list_recipients(), list_attempt_counts()) == ([], [])


def test_mail_over_the_size_limit_of_the_relay_is_not_retried(start_relay):
    relay = start_relay(data_size_limit=100_000)

    send_mail(replace(MAIL, paragraphs=["Guten Tag"] * 20_000))

    assert (relay.list_recipients(), list_attempt_counts()) == ([], [])


def test_accepted_mail_is_not_retried_when_quit_fails(start_relay):
    relay = start_relay()
    relay.replies["QUIT"] = "421 4.3.2 Shutting down"

    send_mail()

    assert (relay.list_recipients(), list_attempt_counts()) == ([RECIPIENT], [])
