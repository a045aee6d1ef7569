from dataclasses import replace
from datetime import timedelta
from unittest.mock import patch
from uuid import uuid4

import time_machine
from sqlalchemy import select

from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.file_storage import get_file_path, store_file
from couvert.core.mail import MailAttachment, OutgoingMail, queue_mail
from couvert.core.models import OutboxMail
from couvert.core.tasks import enqueue_due_mails
from couvert.core.translations import Language
from tests.factories.accounts import create_account
from tests.support.senders import get_mail_body
from tests.support.tasks import pop_queued_tasks, run_queued_tasks

MAIL = OutgoingMail("lena@braendli.example", Language.DE, "Neue Post", ["Guten Tag"])


def test_mail_of_a_rolled_back_transaction_is_not_sent(mail_sender):
    queue_mail(MAIL)
    db.session.rollback()

    run_queued_tasks()

    assert mail_sender.messages == []


def test_mail_whose_task_was_lost_is_sent_by_beat(mail_sender):
    queue_mail(MAIL)
    db.session.commit()
    pop_queued_tasks()

    enqueue_due_mails()
    run_queued_tasks()

    assert [message["To"] for message in mail_sender.messages] == ["lena@braendli.example"]


def test_mail_enqueued_twice_is_sent_once(mail_sender):
    queue_mail(MAIL)
    db.session.commit()

    enqueue_due_mails()
    run_queued_tasks()

    assert len(mail_sender.messages) == 1


def test_mail_is_retried_after_a_relay_failure(mail_sender):
    queue_mail(MAIL)
    with patch.object(mail_sender, "send_message", side_effect=ConnectionRefusedError):
        run_queued_tasks()

    with time_machine.travel(get_now() + timedelta(minutes=1)):
        enqueue_due_mails()
        run_queued_tasks()

    assert len(mail_sender.messages) == 1


def test_repeated_task_does_not_retry_before_the_delay(mail_sender):
    queue_mail(MAIL)
    db.session.commit()
    enqueue_due_mails()

    with patch.object(mail_sender, "send_message", side_effect=TimeoutError) as send_message:
        run_queued_tasks()

    assert send_message.call_count == 1


def test_mail_with_a_damaged_attachment_counts_its_attempt():
    file_key = store_file(uuid4(), b"%PDF-1.7")
    get_file_path(file_key).write_bytes(b"damaged")
    queue_mail(replace(MAIL, attachment=MailAttachment(file_key, "Police.pdf", "application/pdf")))

    run_queued_tasks()

    assert db.session.scalar(select(OutboxMail.attempt_count)) == 1


def test_domain_with_an_umlaut_is_sent_as_ascii(mail_sender):
    queue_mail(replace(MAIL, recipient="lena@müller.example", reply_to="reto@müller.example"))

    run_queued_tasks()

    assert (mail_sender.messages[0]["To"], mail_sender.messages[0]["Reply-To"]) == (
        "lena@xn--mller-kva.example",
        "reto@xn--mller-kva.example",
    )


def test_line_break_in_the_subject_adds_no_header(mail_sender):
    queue_mail(replace(MAIL, subject="Police\r\nBcc: other@mail.example"))

    run_queued_tasks()

    assert mail_sender.messages[0]["Subject"] == "Police Bcc: other@mail.example"


def test_markup_in_a_paragraph_is_escaped(mail_sender):
    queue_mail(replace(MAIL, paragraphs=["<b>Police</b>"]))

    run_queued_tasks()

    assert "&lt;b&gt;Police&lt;/b&gt;" in get_mail_body(mail_sender.messages[0], "html")


def test_attachment_is_the_stored_file(mail_sender):
    attachment = MailAttachment(store_file(uuid4(), b"%PDF-1.7"), "Zürich.pdf", "application/pdf")
    queue_mail(replace(MAIL, attachment=attachment))

    run_queued_tasks()

    [part] = mail_sender.messages[0].iter_attachments()
    assert (part.get_filename(), part.get_content()) == ("Zürich.pdf", b"%PDF-1.7")


def test_code_is_sent_before_waiting_mail(mail_sender):
    queue_mail(MAIL)
    queue_mail(replace(MAIL, subject="Code", code="123456"))

    run_queued_tasks()

    assert [message["Subject"] for message in mail_sender.messages] == ["Code", "Neue Post"]


def test_mail_is_sent_before_the_mailing_of_another_account(mail_sender):
    mailing_account_id = create_account().id
    for _ in range(10):
        queue_mail(MAIL, mailing_account_id)
    queue_mail(replace(MAIL, subject="Einladung"), create_account().id)

    run_queued_tasks()

    assert mail_sender.messages[3]["Subject"] == "Einladung"
