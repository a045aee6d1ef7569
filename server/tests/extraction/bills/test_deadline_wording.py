from datetime import date

import pytest

from tests.extraction.builders import create_page, read_slips
from tests.swiss_payments.payloads import create_payload


def read_letter(body, heading="Bern, 4. Januar 2027"):
    return read_slips(create_page(f"{heading}\n\n\n{body}", create_payload()))[0]


@pytest.mark.parametrize(
    "body",
    [
        "Für die Begleichung haben Sie 30 Tage Zeit.",
        "Zahlungsfrist gemäss Vertrag: 30 Tage",
        "Votre versement dans les 30 prochains jours nous obligerait.",
        "Our standard 30-day payment terms apply.",
        "Den Restbetrag erwarten wir innerhalb 30 Tagen.",
    ],
)
def test_duration_near_payment_cue_is_the_term(body):
    assert read_letter(body).due_date == date(2027, 2, 3)


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ("Zahlbar innert zwei Monaten.", date(2027, 3, 4)),
        ("Zahlbar binnen Monatsfrist.", date(2027, 2, 4)),
        ("Payable sous quinzaine.", date(2027, 1, 19)),
        ("Da pagare entro la fine del mese.", date(2027, 1, 31)),
        ("Payment is due by the end of the following month.", date(2027, 2, 28)),
        ("Règlement : 30 jours fin de mois le 10", date(2027, 3, 10)),
    ],
)
def test_term_needs_no_day_count(body, expected):
    assert read_letter(body).due_date == expected


def test_month_term_ends_on_last_day_of_shorter_month():
    slip = read_letter("Zahlbar innert 1 Monat", heading="Datum 31.01.2027")

    assert slip.due_date == date(2027, 2, 28)


def test_numeric_date_takes_year_of_bill():
    assert read_letter("Bitte einzahlen bis 28.2.").due_date == date(2027, 2, 28)


@pytest.mark.parametrize(
    "body",
    [
        "Sie haben 14 Tage Zeit zum Bezahlen und 30 Tage für die Rücksendung.",
        "Ihr Abo läuft bis 31.03.2027, bitte zahlen Sie innert 14 Tagen.",
        "Zahlbar bis 11.01.2027 mit 2% Skonto bis 18.01.2027 netto",
        "Échéance du contrat   31.12.2029\nÉchéance de la prime  18.01.2027",
    ],
)
def test_deadline_belongs_to_its_nearest_cue(body):
    assert read_letter(body).due_date == date(2027, 1, 18)


@pytest.mark.parametrize(
    "body",
    [
        "Das Kursgeld ist 14 Tage vor Kursbeginn zu bezahlen.",
        "Spedizione entro 3 giorni dal pagamento.",
        "Le paiement est en souffrance depuis 20 jours.",
    ],
)
def test_duration_with_another_start_is_not_a_term(body):
    assert read_letter(body).due_date is None


def test_value_is_read_below_heading_that_it_does_not_overlap():
    table = "      Kunde            Fällig am\n1044          03.02.27"

    assert read_letter(table, heading="Rechnung").due_date == date(2027, 2, 3)


def test_label_of_previous_row_is_not_a_cue():
    table = "Délai de réclamation  10 jours\nÉchéance              03.02.2027"

    assert read_letter(table).due_date == date(2027, 2, 3)


def test_last_day_takes_precedence_over_day_of_maturity():
    body = "Fälligkeit   04.01.2027\nZahlbar bis  03.02.2027"

    assert read_letter(body).due_date == date(2027, 2, 3)


def test_term_takes_precedence_over_date_years_ahead():
    slip = read_letter("Scadenza  31.12.2029\n\nPagabile entro 30 giorni")

    assert (slip.due_date, slip.fields_to_check) == (date(2027, 2, 3), ("dueDate",))


@pytest.mark.parametrize("new_deadline", ["entro 10 giorni", "entro il 14 gennaio"])
def test_reminder_ignores_term_of_original_bill(new_deadline):
    body = f"Richiamo\n\nLa fattura era pagabile a 30 giorni. Voglia provvedere {new_deadline}."

    assert read_letter(body).due_date == date(2027, 1, 14)


@pytest.mark.parametrize(
    "heading",
    ["Nummer/Datum  9004 / 04.01.2027", "Rechnung 118 | 04.01.2027", "Lugano 4.1.2027", "4-Jan-27"],
)
def test_term_runs_from_date_in_heading(heading):
    assert read_letter("30 Tage netto", heading).due_date == date(2027, 2, 3)


def test_date_of_line_item_is_not_an_issue_date():
    items = "Datum       Betrag\n12.12.2026  30.00\n19.12.2026  28.00"

    assert read_letter("30 Tage netto", heading=items).due_date is None
