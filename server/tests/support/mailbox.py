"""Reads the e-mails and letters that the server has sent, as their recipient does."""

import re

import pypdfium2
from flask import current_app

from tests.support.senders import get_mail_body
from tests.support.tasks import run_queued_tasks

CODE_PATTERN = re.compile(r"^\d{6}\b", re.MULTILINE)


def list_mails(recipient):
    run_queued_tasks()
    messages = current_app.extensions["mail_sender"].messages
    return [message for message in messages if message["To"] == recipient]


def list_subjects(recipient):
    return [message["Subject"] for message in list_mails(recipient)]


def read_last_mail(recipient):
    return get_mail_body(list_mails(recipient)[-1])


def read_mail_code(recipient):
    """Return the latest code. It can be sent before a notice that was queued before it."""
    return CODE_PATTERN.findall("\n".join(map(get_mail_body, list_mails(recipient))))[-1]


def read_invitation_token(recipient):
    return re.search(r"/web/invitation/(\w+)", read_last_mail(recipient))[1]


def list_letters():
    run_queued_tasks()
    return current_app.extensions["letter_sender"].letters


def read_last_letter():
    return pypdfium2.PdfDocument(list_letters()[-1].pdf)[0].get_textpage().get_text_bounded()


def read_letter_code():
    return CODE_PATTERN.search(read_last_letter())[0]


def get_wrong_code(code):
    return "000000" if code != "000000" else "111111"
