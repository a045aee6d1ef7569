"""The due dates of a repeat."""

from datetime import date

from dateutil.relativedelta import relativedelta

from couvert.invoices.repeat_models import RepeatInterval

MONTH_COUNTS = {RepeatInterval.MONTHLY: 1, RepeatInterval.QUARTERLY: 3, RepeatInterval.YEARLY: 12}


def add_interval(due_date: date, interval: RepeatInterval, day_of_month: int) -> date:
    """Return the due date after `due_date`: on `day_of_month`, or on a shorter month's last day."""
    return due_date + relativedelta(months=MONTH_COUNTS[interval], day=day_of_month)


def choose_day_of_month(next_due_date: date, previous_day: int) -> int:
    """Keep `previous_day` if it falls on `next_due_date`, as the 31st does on 28 February."""
    is_same_day = next_due_date + relativedelta(day=previous_day) == next_due_date
    return previous_day if is_same_day else next_due_date.day
