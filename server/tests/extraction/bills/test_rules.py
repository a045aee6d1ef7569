"""One example for each rule that an origin names."""

from datetime import date
from decimal import Decimal

import pytest

from benchmarks.extraction_samples import render_pages
from couvert.extraction.bills.issue_date import find_issue_date
from couvert.extraction.bills.payable_amount import find_payable_amount
from couvert.extraction.tokens.page import tokenize_text
from tests.extraction.builders import create_page, extract_file, read_slips
from tests.swiss_payments.payloads import create_payload

IBAN_LINE = "IBAN CH93 0076 2011 6238 5295 7"


@pytest.mark.parametrize(
    ("rule", "text"),
    [
        ("_read_due_date_label", "Fällig am  03.02.2027"),
        ("_read_due_date_label", "2. Rate  03.02.2027"),
        ("_read_payment_deadline", "Wir erwarten Ihre Überweisung bis 03.02.2027."),
        ("_read_payment_deadline", "bis 14.01.2027  2 % Skonto\n\nbis 03.02.2027  ohne Abzug"),
        ("_read_stated_terms", "Zahlbar innert 30 Tagen"),
        ("_read_day_counts", "Zahlungsziel (Tage): 30"),
        ("_read_implied_terms", "Den Betrag erwarten wir innert 30 Tagen."),
        ("_read_implied_terms", "Innert 30 Tagen"),
        ("find_grace_period", "Mahnung\n\nWir warten noch innert 30 Tagen."),
        ("find_likely_due_date", "Ihre Zahlung sollte uns am 03.02.2027 vorliegen."),
    ],
)
def test_rule_gives_due_date(rule, text):
    (slip,) = read_slips(create_page(f"Bern, 4. Januar 2027\n\n\n{text}", create_payload()))

    assert (slip.due_date, slip.origins["dueDate"].rule) == (date(2027, 2, 3), rule)


def test_immediate_term_precedes_statutory_term():
    text = "Datum 04.01.2027\n\nZahlbar sofort. Sie kommen 30 Tage nach Rechnungserhalt in Verzug."

    (slip,) = read_slips(create_page(text, create_payload()))

    assert slip.due_date == date(2027, 1, 4)
    assert slip.origins["dueDate"].rule == "_read_terms_in_words"


def test_swico_term_has_no_box():
    (slip,) = read_slips(
        create_page("", create_payload(billing_information="//S1/11/270104/40/0:30"))
    )

    assert (slip.origins["dueDate"].rule, slip.origins["dueDate"].box) == (
        "_compute_due_date",
        None,
    )


@pytest.mark.parametrize(
    ("rule", "text"),
    [
        ("_find_labelled_date", "Lieferdatum  02.01.2027\nRechnungsdatum  04.01.2027"),
        ("find_dateline", "Chur, 4. Januar 2027"),
        ("find_title_date", "Rechnung 12 vom 04.01.2027"),
        ("find_lone_date", "Nr. 12 | 04.01.2027"),
        ("_find_quoted_dates", "Mahnung\nChur, 8.3.2027\nDie Rechnung 12 vom 4.1.2027 ist offen."),
        ("_find_remaining_dates", "Lugano 4.1.2027"),
    ],
)
def test_rule_gives_issue_date(rule, text):
    issue_date = find_issue_date([tokenize_text(text)])

    assert (issue_date.value, issue_date.origin.rule) == (date(2027, 1, 4), rule)


@pytest.mark.parametrize(
    ("rule", "text"),
    [
        ("_read_labelled_amounts", "Total  960.00\n\nIm Total sind Löhne in der Höhe von 400.00."),
        ("_read_amounts_in_clause", "Preis  CHF 3000.00\n\nBitte überweisen Sie CHF 960.00."),
        ("_read_largest_sum", "Stimmen  900.00\nReparatur  60.00\nMacht  960.00"),
        ("_read_largest_sum", "Stimmen  888.07\nSteuer  71.94\nMacht  960.00"),
        ("_read_only_amount", "Stimmen  960.00"),
        ("_read_product", "12 Lektionen à Fr. 80.– macht Fr. 960.–"),
        ("_apply_adjustments", "Total  900.00\nA  20.00\nB  40.00\nA und B  60.00\nMacht  960.00"),
    ],
)
def test_rule_gives_amount(rule, text):
    amount = find_payable_amount([tokenize_text(text)])

    assert (amount.value, amount.origin.rule) == (Decimal("960.00"), rule)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Bitte überweisen Sie CHF 80.00.", "de/claims.payment_actions: überweisen"),
        ("Honorarrechnung\n\nTotal  CHF 80.00", "de/titles.invoice: *rechnung"),
        ("Offener Betrag  CHF 80.00", "de/amounts.due_labels: offener *betrag"),
    ],
)
def test_origin_of_iban_names_the_evidence_for_a_bill(text, expected):
    (slip,) = read_slips(create_page(f"{text}\n\n{IBAN_LINE}"))

    assert (slip.origins["iban"].rule, slip.origins["iban"].phrases) == ("choose_iban", (expected,))


def test_iban_is_chosen_by_the_currency():
    accounts = f"CHF: {IBAN_LINE}\n\nEUR: IBAN CH94 0839 1000 4711 2036 5"

    (slip,) = read_slips(create_page(f"Rechnung\n\nTotal  EUR 80.00\n\n{accounts}"))

    assert (slip.iban, slip.origins["currency"].rule) == ("CH9408391000471120365", "find_currency")


def test_foreign_iban_with_wrong_check_digits_is_kept_for_correction():
    (slip,) = read_slips(create_page("Rechnung\n\nTotal  EUR 80.00\n\nDE88370400440532013000"))

    assert (slip.iban, slip.confidence) == ("DE88370400440532013000", 0.25)


def test_request_for_payments_from_a_later_month_is_no_bill():
    text = f"Bitte überweisen Sie ab März die Miete von CHF 1500.00.\n\n{IBAN_LINE}"

    assert read_slips(create_page(text)) == ()


def test_box_of_origin_encloses_the_value_and_not_its_label():
    amount = '<p style="position:absolute;left:105mm;top:148mm;margin:0">CHF 80.00</p>'
    label = '<p style="position:absolute;left:20mm;top:148mm;margin:0">Total</p>'

    (slip,) = extract_file(render_pages(f"<h1>Rechnung</h1>{IBAN_LINE}{label}{amount}")).slips

    box = slip.origins["amount"].box
    assert (box.left, box.top, box.right) == pytest.approx((0.5, 0.5, 0.58), abs=0.01)
