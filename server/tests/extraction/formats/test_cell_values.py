from datetime import date, time, timedelta
from decimal import Decimal

import openpyxl
import pytest
from hypothesis import given
from hypothesis import strategies as st

from couvert.extraction.formats.cell_values import format_cell
from tests.extraction.builders import extract_file, save_office_file

ACCOUNTING_FORMAT = r'_ [$CHF-807]\ * #,##0.00_ ;_ [$CHF-807]\ * \-#,##0.00_ ;_ "CHF"\ * "-"??_ '


@pytest.mark.parametrize(
    ("value", "number_format", "expected"),
    [
        (1 / 3, "0%", "33%"),
        (0.081, "0.0%", "8.1%"),
        (4711, "000000", "004711"),
        (7561234567897, r"000\.0000\.0000\.00", "756.1234.5678.97"),
        (1234567.5, "#,##0.00", "1’234’567.50"),
        (459.5, "#'##0.00", "459.50"),
        (2.675, "0.00", "2.68"),
        (1234.5, '"CHF" 0.00', "CHF 1234.50"),
        (12.5, "0.00 EUR", "12.50 EUR"),
        (60, "CHF 0.00", "CHF 60.00"),
        (3_000_000, "#,##0 USD", "3’000’000 USD"),
        (459.5, "Fr. 0.00", "Fr. 459.50"),
        (459.5, r"#\'##0.00", "459.50"),
        (1459.5, r"[$-10807]#,##0.00;\-#,##0.00", "1’459.50"),
        (-20.5, "0.00;[Red]0.00", "-20.50"),
        (-20.5, "[>=1000]#'##0.00;0.00", "-20.50"),
        (-0.001, "0.00", "0.00"),
        (-1459.5, ACCOUNTING_FORMAT, "CHF -1’459.50"),
        (-20, "0.00;[Red](0.00)", "(20.00)"),
        (12.5, '0.0 "kg"', "12.5 kg"),
        (5, '0"%"', "5%"),
        (1.5, "# ?/?", "1 1/2"),
        (0.1 + 0.2, "General", "0.3"),
        (123456789012345, "General", "123456789012345"),
        (1e308, "0.00", "1e+308"),
        (date(2027, 2, 3), "mm-dd-yy", "03.02.2027"),
        (time(8, 30), "h:mm", "08:30"),
        (timedelta(hours=38, minutes=30), "[h]:mm", "38:30"),
    ],
)
def test_value_is_shown_in_its_format(value, number_format, expected):
    workbook = openpyxl.Workbook()
    workbook.active.cell(1, 1, value).number_format = number_format

    assert extract_file(save_office_file(workbook)).text.splitlines()[-1] == expected


@given(st.floats(), st.text('0#?.,%/;"\\[]<>=$-+_*@Eehms: 1', max_size=12))
def test_malformed_format_still_gives_text(value, number_format):
    assert isinstance(format_cell(value, number_format), str)


def test_formatted_total_is_read_as_the_amount():
    workbook = openpyxl.Workbook()
    for row in (["Rechnung"], ["Total", 1459.004], ["IBAN", "CH93 0076 2011 6238 5295 7"]):
        workbook.active.append(row)
    workbook.active["B2"].number_format = ACCOUNTING_FORMAT

    (slip,) = extract_file(save_office_file(workbook)).slips

    assert (slip.currency, slip.amount) == ("CHF", Decimal("1459.00"))
