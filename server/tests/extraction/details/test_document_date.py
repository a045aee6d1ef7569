from dataclasses import replace
from datetime import date

import pytest

from tests.extraction.builders import create_page, read_slips
from tests.extraction.details.builders import read_letter
from tests.swiss_payments.payloads import create_payload

TEXT = """

Sehr geehrte Frau Zurflüh

Besten Dank für Ihre Nachricht vom 28. April 2026, die wir gerne beantworten.
"""


def read_date(*page_texts):
    details = read_letter(*page_texts)
    origin = details.origins.get("documentDate")
    return details.document_date, origin and origin.rule


@pytest.mark.parametrize(
    "line",
    [
        "Bern, 1. Mai 2026",
        "Bern, den 01.05.2026 / ab",
        "Wangen an der Aare, im Mai 2026",
        "Yverdon-les-Bains, le 1er mai 2026",
        "Lausanne, le ler mai 2026",
        "Fait à Sion le 1er mai 2026, en deux exemplaires. Il est signé par les parties.",
        "Fait en deux exemplaires à Sion, le 1er mai 2026.",
        "Fatto in duplice copia a Lugano, il 1 maggio 2026.",
        "Im Doppel ausgefertigt in Bern, am 1. Mai 2026.",
        "Signed in duplicate at Zug, 1 May 2026.",
        "Chamoson, 01.05.2026 – votre commande du 21.04.2026",
        "Ort und Datum: Bern, 1.5.2026",
        "3011 Bern\n\nBern 1. Mai 2026",
    ],
)
def test_dateline_gives_the_date(line):
    assert read_date(line) == (date(2026, 5, 1), "find_dateline")


def test_town_beside_a_date_is_no_label():
    text = f"Werke AG, Seeweg 2, 8712 Stäfa\n\nZähler  881 204\nStäfa   1. Mai 2026{TEXT}"

    assert read_date(text) == (date(2026, 5, 1), "find_lone_date")


@pytest.mark.parametrize(
    "field",
    [
        "Datum: 01.05.2026",
        "Datum     01.05.2026",
        "Ihr Schreiben vom     Datum\n28.04.2026            01.05.2026",
        "Datum des Auszugs   Saldo\n01.05.2026          376.90",
        "Kontoauszug erstellt am 1. Mai 2026",
        "Gültig ab 01.06.2026, erstellt am 01.05.2026",
        "Geburtsdatum: 02.03.1980\nDruckdatum: 01.05.2026",
    ],
)
def test_label_gives_the_date(field):
    assert read_date(field + TEXT) == (date(2026, 5, 1), "find_labelled_dates")


def test_title_gives_the_date():
    assert read_date("*Verfügung vom 1. Mai 2026" + TEXT) == (date(2026, 5, 1), "find_title_date")


def test_date_alone_above_the_text_is_the_date():
    assert read_date("1. Mai 2026" + TEXT) == (date(2026, 5, 1), "find_lone_date")


@pytest.mark.parametrize("stamp", ["01.05.26 11.52 Kasse 3", "Kasse 3 01.05.2026      11:52"])
def test_time_stamp_of_a_till_gives_the_date(stamp):
    assert read_date(f"Brot    5.40\nTotal   5.40\n{stamp}") == (
        date(2026, 5, 1),
        "find_time_stamp",
    )


def test_dateline_on_the_last_page_gives_the_date():
    pages = ["#Mietvertrag\n\nBeginn: 01.10.2026", *["Bedingungen"] * 4, "Bern, 1. Mai 2026"]

    assert read_date(*pages)[0] == date(2026, 5, 1)


@pytest.mark.parametrize(
    "text",
    [
        "*Ihr Schadenfall vom 2. April 2026" + TEXT,
        "Eintritt    01.03.2026" + TEXT,
        "Delivery date: 1 May 2026",
        "Né le 09.11.1972, il habite à Sion.",
        "Reto Hablützel, 17.05.1984" + TEXT,
        TEXT + "\nDatum: 14.10.2026\nZeit: 09:20\n" + "\nWir freuen uns auf Sie.\n" * 4,
        "Datum        Text     Betrag\n02.08.2026   Miete    42.00\n09.08.2026   Strom    10.00",
        "Prämie    500.00\n@40\nLaufzeit 01.03.2027 - 29.02.2028",
        "#Sommerfest\n\n*Samstag, 4. Juli 2026",
    ],
)
def test_other_date_is_not_the_date_of_issue(text):
    assert read_date(text) == (None, None)


def test_time_stamp_of_a_till_can_name_the_month():
    assert read_date("Brot    5.40\nTotal   5.40\n1. Mai 2026 11:52")[0] == date(2026, 5, 1)


def test_time_of_an_event_is_no_time_stamp():
    assert read_date("Sommerfest im Hof\n\nWir feiern am 4. Juli 2026 14:00") == (None, None)


def test_date_above_the_closing_is_the_date():
    signature = "Freundliche Grüsse\n\nSeematt AG\nEva Roth\nLeiterin\nKundendienst"

    assert read_date(f"{TEXT}\n1. Mai 2026\n\n{signature}")[0] == date(2026, 5, 1)


def test_date_in_two_merged_columns_is_the_date():
    table = "Beleg     Datum Kontrollschild\nW 58820   01.05.2026 LU 184 220"

    assert read_date(table)[0] == date(2026, 5, 1)


def test_reminder_has_its_own_date_and_not_that_of_the_bill():
    text = "1. Mai 2026\n\n#Mahnung\n\nRechnungsdatum: 02.03.2026"

    assert read_date(text)[0] == date(2026, 5, 1)


def test_bill_without_a_printed_date_has_its_invoice_date():
    slip = replace(read_slips(create_page("", create_payload()))[0], invoice_date=date(2026, 5, 1))

    details = read_letter("Besten Dank", slips=[slip])

    assert details.document_date == date(2026, 5, 1)
    assert details.origins["documentDate"].rule == "_find_invoice_date"


def test_label_after_a_year_is_not_a_town():
    text = "#Police\n\nErsetzt die Police vom 03.05.2021\nBeginn: 01.11.2026"

    assert read_letter(text).document_date is None


def test_receipt_with_a_salutation_has_the_date_of_its_payment():
    text = "#Zahlungsbestätigung\n\nHallo Eva Roth\n\nBezahlt am    01.05.2026\n"
    items = "Saisonabo    CHF 790.00\nDepot    CHF 5.00\nTotal    CHF 795.00"

    assert read_letter(text + items).document_date == date(2026, 5, 1)
