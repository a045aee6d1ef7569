"""Beat stores the time of each task that it enqueues, so a busy worker does not delay the tick."""

from datetime import datetime

from celery.signals import after_task_publish
from flask import current_app
from redis import Redis

from couvert.core.clock import get_now
from couvert.core.config import get_settings
from couvert.core.task_queue import celery


def start_recording_ticks(**_: object) -> None:
    after_task_publish.connect(record_tick)


def record_tick(**_: object) -> None:
    with celery.conf["flask_app"].app_context():
        _get_redis().set(_get_key(), get_now().isoformat())


def find_last_tick() -> datetime | None:
    value = _get_redis().get(_get_key())
    return datetime.fromisoformat(value.decode()) if isinstance(value, bytes) else None


def _get_redis() -> Redis:
    redis: Redis = current_app.extensions["redis"]
    return redis


def _get_key() -> str:
    return f"{get_settings().redis_key_prefix}:beat-tick"
