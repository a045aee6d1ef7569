"""The days on which Swiss banks execute payments."""

from datetime import date, timedelta

from dateutil.easter import easter

SATURDAY = 5
# (month, day) of New Year, Berchtold's Day, Labour Day, National Day, Christmas and St Stephen.
FIXED_HOLIDAYS = {(1, 1), (1, 2), (5, 1), (8, 1), (12, 25), (12, 26)}
# Days after Easter Sunday of Good Friday, Easter Monday, Ascension and Whit Monday.
MOVABLE_HOLIDAY_OFFSETS = {-2, 1, 39, 50}


def is_business_day(day: date) -> bool:
    return (
        day.weekday() < SATURDAY
        and (day.month, day.day) not in FIXED_HOLIDAYS
        and (day - easter(day.year)).days not in MOVABLE_HOLIDAY_OFFSETS
    )


def get_previous_business_day(day: date) -> date:
    """Return the last business day before `day`."""
    day -= timedelta(days=1)
    while not is_business_day(day):
        day -= timedelta(days=1)
    return day


def find_earlier_business_day(day: date, today: date) -> date | None:
    """Return the last business day before `day`, if banks are closed on `day`.

    The result is None if banks are open on `day`, or if that business day is before `today`.
    """
    if is_business_day(day) or day <= today:
        return None
    previous_day = get_previous_business_day(day)
    return previous_day if previous_day >= today else None
