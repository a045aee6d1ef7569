"""The Celery instance. Task arguments cross Redis unencrypted, so tasks take row ids only."""

import ssl
from collections.abc import Mapping
from enum import StrEnum
from uuid import UUID

from celery import Celery, Task
from celery.signals import setup_logging
from flask import Flask

from couvert.core.config import Settings
from couvert.core.database import db
from couvert.core.logs import request_id
from couvert.core.redis_client import REDIS_TIMEOUT_OPTIONS, publish_after_commit
from couvert.core.task_names import TaskName
from couvert.core.task_priorities import Priority

DEFAULT_TIME_LIMIT_SECONDS = 600
# Redis redelivers an unacknowledged task after this time, so it exceeds every task's time limit.
VISIBILITY_TIMEOUT_SECONDS = 2 * 3600


class Queue(StrEnum):
    DEFAULT = "default"
    # Outgoing mail has its own queue, so that a sign-in code never waits for a large PDF.
    MAIL = "mail"
    OCR = "ocr"
    PAYMENTS = "payments"


# Any other task uses `Queue.DEFAULT`.
QUEUE_BY_TASK_NAME = {
    TaskName.DELIVER_MAIL: Queue.MAIL,
    TaskName.ENQUEUE_DUE_MAILS: Queue.MAIL,
    TaskName.RECOGNIZE_TEXT: Queue.OCR,
    TaskName.PROCESS_PAYMENT: Queue.PAYMENTS,
    TaskName.ENQUEUE_DUE_PAYMENTS: Queue.PAYMENTS,
    TaskName.POLL_BANK: Queue.PAYMENTS,
    TaskName.REVOKE_CONSENT: Queue.PAYMENTS,
    TaskName.DELETE_EXPIRED_CONSENT_STATES: Queue.PAYMENTS,
}
# Any other task has `Priority.NORMAL`, unless `enqueue_after_commit` gets another.
BULK_TASK_NAMES = (
    TaskName.MERGE_INDEX,
    TaskName.POLL_BANK,
    TaskName.REFRESH_TERM_LISTS,
    TaskName.REVOKE_CONSENT,
)


class TransactionalTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
    """Runs in its own application context, and commits when the task returns."""

    def __call__(self, *args: object, **kwargs: object) -> object:
        request_id.set(self.request.id)
        flask_app: Flask = self.app.conf["flask_app"]
        with flask_app.app_context():
            result = self.run(*args, **kwargs)
            db.session.commit()
            return result


celery = Celery("couvert", task_cls=TransactionalTask)


@setup_logging.connect
def keep_logging_configuration(**_: object) -> None:
    """Celery replaces the log handlers unless this signal has a receiver."""


def build_broker_options(settings: Settings) -> dict[str, object]:
    uses_tls = settings.redis_url.startswith("rediss://")
    return {
        "broker_url": settings.redis_url,
        # Unlike the other Redis clients, Celery accepts any certificate by default.
        "broker_use_ssl": {"ssl_cert_reqs": ssl.CERT_REQUIRED} if uses_tls else None,
        "broker_transport_options": {
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "visibility_timeout": VISIBILITY_TIMEOUT_SECONDS,
            **REDIS_TIMEOUT_OPTIONS,
        },
    }


def init_task_queue(app: Flask, settings: Settings, beat_schedule: Mapping[str, object]) -> None:
    celery.conf.update(
        flask_app=app,
        beat_schedule=beat_schedule,
        **build_broker_options(settings),
        broker_connection_max_retries=None,
        task_default_queue=Queue.DEFAULT.value,
        task_routes={
            name: {
                "queue": QUEUE_BY_TASK_NAME.get(name, Queue.DEFAULT).value,
                "priority": int(_get_default_priority(name)),
            }
            for name in TaskName
        },
        task_publish_retry_policy={"max_retries": 1},
        task_ignore_result=True,
        task_time_limit=DEFAULT_TIME_LIMIT_SECONDS,
        # Only these three together redeliver the task of a killed pool process.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_prefetch_multiplier=1,
        timezone="Europe/Zurich",
    )


def enqueue_after_commit(
    task_name: TaskName, *row_ids: UUID, priority: Priority | None = None
) -> None:
    """Enqueue the task `task_name` with `row_ids` once the current transaction commits."""
    task = celery.tasks[task_name]
    level = _get_default_priority(task_name) if priority is None else priority
    publish_after_commit(lambda: task.apply_async(row_ids, priority=int(level)))


def _get_default_priority(task_name: TaskName) -> Priority:
    return Priority.BULK if task_name in BULK_TASK_NAMES else Priority.NORMAL
