from datetime import date, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.extraction.builders import create_page, read_slips
from tests.swiss_payments.payloads import create_payload

SWICO = "//S1/11/270104/40/0:20"
DATE_FORMATS = ["%d.%m.%Y", "%d.%m.%y", "%d/%m/%Y", "%Y-%m-%d", "%d %B %Y", "%b %d, %Y", "%d-%b-%Y"]

dates = st.dates(date(2001, 1, 1), date(2098, 12, 31))


def read_due_date(text, **payload_fields):
    return read_slips(create_page(text, create_payload(**payload_fields)))[0].due_date


def get_due_dates(slips):
    return [str(slip.due_date) for slip in slips]


@given(
    dates,
    st.sampled_from(DATE_FORMATS),
    st.sampled_from(["Zahlbar bis", "Fälligkeit:", "Échéance", "Pagabile entro il", "DUE DATE"]),
    st.sampled_from([" ", "      ", "\n", ";"]),
)
def test_labelled_date_is_read_in_any_format_and_layout(due_date, date_format, label, separator):
    assert read_due_date(f"{label}{separator}{due_date:{date_format}}") == due_date


@given(
    dates,
    st.integers(1, 180),
    st.sampled_from(["Zahlbar innert {} Tagen", "{} jours net", "Pagamento a {} giorni", "Net {}"]),
)
def test_term_counts_calendar_days_from_invoice_date(invoice_date, day_count, term):
    text = f"Datum: {invoice_date:%d.%m.%Y}\n\n{term.format(day_count)}"

    assert read_due_date(text) == invoice_date + timedelta(days=day_count)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Zahlbar sofort.", date(2027, 1, 4)),
        ("10 Tage 2% Skonto, 30 Tage netto", date(2027, 2, 3)),
        ("Zahlbar bis 14.01.2027 mit 2% Skonto oder innert 30 Tagen netto.", date(2027, 2, 3)),
        ("Payable dans les trente jours.", date(2027, 2, 3)),
        ("Payable à 30 jours fin de mois.", date(2027, 2, 28)),
        ("Payable jusqu’au 1er mars", date(2027, 3, 1)),
        ("Zahibar bis 03,02.2027", date(2027, 2, 3)),
        ("Fällig am 03 02 2027", date(2027, 2, 3)),
        ("Due date: 01/31/2027", date(2027, 1, 31)),
    ],
)
def test_wording_gives_due_date(text, expected):
    assert read_due_date(f"Bern, 4. Januar 2027\n\n{text}") == expected


@pytest.mark.parametrize(
    "text",
    [
        "Zahlung für die Zeit vom 01.02.2027 bis 31.03.2027",
        "Zahlungen sind bis 05.01.2027 berücksichtigt.",
        "Einsprachen gegen die Zahlung sind innert 30 Tagen möglich.",
        "Échange possible jusqu’au 31.01.2027.",
        "Your next invoice is due on 4 March 2027.",
        "Zahlbar innert 10 Tagen mit 2% Skonto",
        "Zahlbar bis 31.02.2027",
    ],
)
def test_other_deadline_is_not_a_due_date(text):
    assert read_due_date(f"Bern, 4. Januar 2027\n\n{text}") is None


def test_term_without_invoice_date_gives_no_due_date():
    assert read_due_date("Lieferdatum  02.01.2027\n\nZahlbar innert 30 Tagen") is None


def test_printed_date_takes_precedence_over_swico():
    assert read_due_date("Fällig am 31.01.2027", billing_information=SWICO) == date(2027, 1, 31)


def test_swico_takes_precedence_over_term():
    text = "Datum 04.01.2027\n30 Tage netto"

    assert read_due_date(text, billing_information=SWICO) == date(2027, 1, 24)


def test_due_date_is_read_from_slip_message():
    assert read_due_date("", message="2. Rate, zahlbar bis 30.06.2027") == date(2027, 6, 30)


def test_reminder_has_its_new_deadline():
    text = "Mahnung\n\nWar fällig am 14.11.2026.\n\nBitte zahlen Sie bis 18.01.2027."

    assert read_due_date(text) == date(2027, 1, 18)


def test_competing_due_dates_are_marked():
    page = create_page("Zahlbar bis 31.01.2027\n\nFällig am 28.02.2027", create_payload())

    assert read_slips(page)[0].fields_to_check == ("dueDate",)


def test_instalments_take_dates_of_schedule_in_order():
    payloads = [create_payload(message=f"Rate {number}") for number in (1, 2)]
    schedule = "Rate  Zahlbar bis\n1     31.03.2027\n2     30.06.2027"

    slips = read_slips(create_page(schedule), create_page("", *payloads))

    assert get_due_dates(slips) == ["2027-03-31", "2027-06-30"]


def test_total_and_instalments_are_matched_by_amount():
    text = (
        "1. Rate  31.03.2027  40.00\n2. Rate  30.06.2027  60.00\nTotal fällig am 30.04.2027  100.00"
    )
    payloads = [create_payload(amount=amount) for amount in ("100.00", "40.00", "60.00")]

    slips = read_slips(create_page(text), create_page("", *payloads))

    assert get_due_dates(slips) == ["2027-04-30", "2027-03-31", "2027-06-30"]


def test_merged_bills_keep_their_own_terms():
    slips = read_slips(
        create_page("Datum 04.01.2027\n30 Tage netto", create_payload(amount="10.00")),
        create_page("Datum 06.01.2027\n10 Tage netto", create_payload(amount="20.00")),
        create_page("Spende", create_payload(iban="CH9300762011623852957", reference=("NON", ""))),
    )

    assert get_due_dates(slips) == ["2027-02-03", "2027-01-16", "None"]
