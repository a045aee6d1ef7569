from datetime import date
from decimal import Decimal

import pytest

from couvert.extraction.layout import PageText
from couvert.extraction.tokens.page import tokenize_pages, tokenize_text
from couvert.extraction.tokens.spans import (
    AmountToken,
    DateToken,
    DurationToken,
    IbanToken,
    MonthToken,
    ReferenceToken,
)


def read_dates(*texts):
    pages = tokenize_pages([PageText.from_plain_text(text) for text in texts])
    return [token.get_date(date(2027, 1, 1)) for token in pages[0].get_tokens(DateToken)]


@pytest.mark.parametrize(
    "text",
    [
        "03.05.2027",
        "3.5.27",
        "2027-05-03",
        "03/05/2027",
        "3. Mai 2027",
        "3rd of May 2027",
        "May 3, 2027",
        "3-May-27",
        '3" May 2027',
        "bis 3.5.",
        "entro il 3 maggio",
    ],
)
def test_date_is_read_in_any_format(text):
    assert read_dates(text) == [date(2027, 5, 3)]


def test_unambiguous_date_on_another_page_puts_month_first():
    assert read_dates("03/05/2027", "01/31/2027") == [date(2027, 3, 5)]


def test_date_with_points_keeps_day_first():
    assert read_dates("03.05.2027", "01/31/2027") == [date(2027, 5, 3)]


def test_month_of_another_language_needs_a_year():
    assert read_dates("Wir liefern Ihnen die 2 Set") == []


def test_month_with_year_is_not_a_day():
    (token,) = tokenize_text("im Januar 2027").get_tokens(MonthToken)

    assert token.value == date(2027, 1, 1)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("innert einundzwanzig Tagen", 21),
        ("dans les vingt et un jours", 21),
        ("entro quarantacinque giorni", 45),
        ("within twenty-one (21) days", 21),
        ("within 2 weeks", 14),
    ],
)
def test_duration_is_read_from_digits_or_words(text, expected):
    (token,) = tokenize_text(text).get_tokens(DurationToken)

    assert token.day_count == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Fr. 1'250.–", (Decimal("1250.00"), "CHF")),
        ("1.250,50 €", (Decimal("1250.50"), "EUR")),
        ("-$1,250.50", (Decimal("-1250.50"), "USD")),
        ("8.1% MWST 90.00-", (Decimal("-90.00"), None)),
    ],
)
def test_amount_has_its_sign_and_currency(text, expected):
    (token,) = tokenize_text(text).get_tokens(AmountToken)

    assert (token.value, token.currency) == expected


def test_end_of_a_phone_number_is_no_amount():
    assert tokenize_text("Tel. 041 000 58 79").get_tokens(AmountToken) == []


def test_iban_ends_before_the_following_word():
    (token,) = tokenize_text("IBAN CH93 0076 2011 6238 5295 7 BIC UBSWCHZH").get_tokens(IbanToken)

    assert (token.text, token.value) == ("CH93 0076 2011 6238 5295 7", "CH9300762011623852957")


def test_digits_of_reference_are_one_token():
    (token,) = tokenize_text("21 00000 00003 13947 14300 09017").tokens

    assert isinstance(token, ReferenceToken)
