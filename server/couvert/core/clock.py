"""The current time, and the calendar date in Switzerland."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

ZURICH = ZoneInfo("Europe/Zurich")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today() -> date:
    """Return the date in Europe/Zurich, whatever the host's time zone."""
    return datetime.now(ZURICH).date()
