"""Gauges that are read from PostgreSQL, Redis and the volume at each scrape."""

import math
from collections.abc import Iterator
from datetime import datetime

from prometheus_client.core import GaugeMetricFamily
from prometheus_client.registry import Collector
from sqlalchemy import DateTime, cast, func, select

from couvert.core.clock import ZURICH, get_now
from couvert.core.database import db
from couvert.core.file_storage import get_free_bytes
from couvert.core.models import OutboxMail
from couvert.ingestion.models import ExtractionJob
from couvert.monitoring.beat_ticks import find_last_tick
from couvert.payments.models import Payment
from couvert.subscriptions.models import BillingStatement

EXECUTION_START = func.timezone(ZURICH.key, cast(Payment.execution_date, DateTime))
# Only an unsettled payment has `next_poll_at`, which is indexed.
IS_UNSETTLED = Payment.next_poll_at.is_not(None)

OLDEST_TIME_QUERIES = {
    "extraction_job": select(func.min(ExtractionJob.created_at)).where(
        ~ExtractionJob.is_reprocessing
    ),
    "unsubmitted_payment": select(func.min(Payment.created_at)).where(
        IS_UNSETTLED, Payment.accepted_at.is_(None), Payment.notice.is_(None)
    ),
    # A payment can be scheduled a year ahead, so its age counts from its execution date.
    "unsettled_payment": select(func.min(func.greatest(Payment.created_at, EXECUTION_START))).where(
        IS_UNSETTLED
    ),
    "unsent_mail": select(func.min(OutboxMail.created_at)),
}
STATEMENT_END_QUERY = select(
    func.timezone(ZURICH.key, cast(func.max(BillingStatement.last_day) + 1, DateTime))
)


class StateCollector(Collector):
    def collect(self) -> Iterator[GaugeMetricFamily]:
        for name, query in OLDEST_TIME_QUERIES.items():
            oldest_time = db.session.scalar(query)
            yield GaugeMetricFamily(
                f"couvert_oldest_{name}_age_seconds",
                "0 if there is none.",
                _compute_age(oldest_time) if oldest_time else 0,
            )
        latest_times = {
            "beat_tick": find_last_tick(),
            "billing_statement": db.session.scalar(STATEMENT_END_QUERY),
        }
        for name, latest_time in latest_times.items():
            yield GaugeMetricFamily(
                f"couvert_{name}_age_seconds",
                "+Inf before the first one.",
                _compute_age(latest_time) if latest_time else math.inf,
            )
        yield GaugeMetricFamily(
            "couvert_storage_free_bytes", "The free space of the volume.", get_free_bytes()
        )


def _compute_age(instant: datetime) -> float:
    return max(0, (get_now() - instant).total_seconds())
