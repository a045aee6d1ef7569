"""When an unsettled payment is next submitted or polled."""

from datetime import date, datetime, time, timedelta

from couvert.core.clock import ZURICH

# While a change is likely, the interval is this share of the payment's age, within the two bounds.
POLL_INTERVAL_SHARE = 0.05
MIN_POLL_INTERVAL = timedelta(seconds=1)
MAX_POLL_INTERVAL = timedelta(minutes=30)
# A change is likely after the confirmation, and from the execution date until after a long weekend.
CONFIRMATION_PERIOD = timedelta(hours=1)
EXECUTION_PERIOD = timedelta(days=5)
IDLE_POLL_INTERVAL = timedelta(hours=12)


def compute_next_poll_time(created_at: datetime, execution_date: date, now: datetime) -> datetime:
    age = now - created_at
    interval = min(max(age * POLL_INTERVAL_SHARE, MIN_POLL_INTERVAL), MAX_POLL_INTERVAL)
    execution_start = datetime.combine(execution_date, time.min, ZURICH)
    is_executing = execution_start <= now < execution_start + EXECUTION_PERIOD
    if is_executing or age + interval < CONFIRMATION_PERIOD:
        return now + interval
    if now < execution_start:
        return min(now + IDLE_POLL_INTERVAL, execution_start)
    return now + IDLE_POLL_INTERVAL
