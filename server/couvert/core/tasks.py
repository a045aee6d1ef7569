"""Delivers the outbox."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.mail import MAIL_SERIALIZER
from couvert.core.mail_rendering import render_mail
from couvert.core.mail_sender import MailRejectedError, get_mail_sender, report_mail_failure
from couvert.core.models import OutboxMail
from couvert.core.task_names import TaskName
from couvert.core.task_priorities import Priority
from couvert.core.task_queue import celery, enqueue_after_commit

logger = logging.getLogger(__name__)

# The delay doubles with each attempt, so the last one is made after about 34 hours.
FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_ATTEMPT_COUNT = 13
# Bounds the duplicate tasks of a backlog, and the time for which a code waits for the dispatch.
DISPATCH_BATCH_SIZE = 300


@celery.task(name=TaskName.DELIVER_MAIL)
def deliver_mail(mail_id: UUID) -> None:
    """Send the outbox row `mail_id` and delete it, or schedule its next attempt.

    A permanent refusal and the failure of the last attempt go to the mail failure handler.
    """
    row = db.session.get(OutboxMail, mail_id, with_for_update={"skip_locked": True})
    # A backlog holds several tasks for one row, which must not use up its attempts at once.
    if row is None or (row.attempt_count > 0 and row.next_attempt_at > get_now()):
        return
    mail = MAIL_SERIALIZER.validate_json(row.content_json)
    try:
        get_mail_sender().send_message(render_mail(mail, row.id))
    except Exception as error:
        # Every failure counts as an attempt, or beat would enqueue this row indefinitely.
        row.next_attempt_at = get_now() + FIRST_RETRY_DELAY * 2**row.attempt_count
        row.attempt_count += 1
        logger.exception("Mail %s failed at attempt %d", mail_id, row.attempt_count)
        if row.attempt_count < MAX_ATTEMPT_COUNT and not isinstance(error, MailRejectedError):
            return
        report_mail_failure(row.id, mail.recipient)
    db.session.delete(row)


@celery.task(name=TaskName.ENQUEUE_DUE_MAILS)
def enqueue_due_mails() -> None:
    due_mails = db.session.execute(
        select(OutboxMail.id, OutboxMail.priority)
        .where(OutboxMail.next_attempt_at <= get_now())
        .order_by(OutboxMail.priority, OutboxMail.next_attempt_at)
        .limit(DISPATCH_BATCH_SIZE)
    )
    for mail_id, priority in due_mails:
        enqueue_after_commit(TaskName.DELIVER_MAIL, mail_id, priority=Priority(priority))
