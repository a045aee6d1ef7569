from datetime import date

import pytest

from couvert.swiss_payments.business_days import find_earlier_business_day, is_business_day


@pytest.mark.parametrize(
    "day",
    [
        *("2027-01-09", "2027-01-10"),
        *("2027-03-26", "2027-03-29", "2027-05-06", "2027-05-17"),
        *("2029-01-01", "2029-01-02", "2029-05-01", "2029-08-01", "2029-12-25", "2029-12-26"),
    ],
)
def test_banks_are_closed_on_weekends_and_holidays(day):
    assert not is_business_day(date.fromisoformat(day))


def test_business_day_before_easter_monday_is_the_thursday():
    assert find_earlier_business_day(date(2027, 3, 29), today=date(2027, 3, 1)) == date(2027, 3, 25)


def test_today_can_be_the_earlier_business_day():
    assert find_earlier_business_day(date(2027, 1, 10), today=date(2027, 1, 8)) == date(2027, 1, 8)


def test_past_business_day_is_not_offered():
    assert find_earlier_business_day(date(2027, 1, 10), today=date(2027, 1, 9)) is None


def test_business_day_needs_no_earlier_one():
    assert find_earlier_business_day(date(2027, 1, 15), today=date(2027, 1, 9)) is None
