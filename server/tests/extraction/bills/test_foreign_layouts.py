"""Conventions of bills from other countries and other programs."""

from datetime import date
from decimal import Decimal

import pytest

from benchmarks.extraction_samples import render_pages
from couvert.extraction.formats.pdf import parse_pdf
from tests.extraction.builders import create_page, read_slips

IBAN_LINE = "IBAN CH93 0076 2011 6238 5295 7"


def read_bill(text, title="Rechnung"):
    (slip,) = read_slips(create_page(f"{title}\n\n\n{text}\n\n\n{IBAN_LINE}"))
    return slip


@pytest.mark.parametrize(
    ("term", "expected"),
    [
        ("Zahlbar innert 10 Arbeitstagen", date(2027, 1, 18)),
        ("Payable dans les 10 jours ouvrables", date(2027, 1, 18)),
        ("Zahlbar bis zum 15. des Folgemonats", date(2027, 2, 15)),
        ("Payment due by the 20th of the following month", date(2027, 2, 20)),
        ("A régler dans un délai d'un mois.", date(2027, 2, 4)),
        ("Es gilt eine 20-tägige Zahlungsfrist.", date(2027, 1, 24)),
    ],
)
def test_term_gives_due_date(term, expected):
    assert read_bill(f"Datum: 04.01.2027\n\nTotal  CHF 80.00\n\n{term}").due_date == expected


def test_field_with_an_unknown_name_is_the_due_date_after_a_customary_term():
    slip = read_bill("Datum: 04.01.2027\n\nVervaldatum: 18.01.2027\n\nTotal  CHF 80.00")

    assert slip.due_date == date(2027, 1, 18)
    assert slip.origins["dueDate"].rule == "find_customary_due_date"


@pytest.mark.parametrize("field", ["Kurstag: 21.01.2027", "Lieferdatum: 18.01.2027"])
def test_field_after_another_interval_or_about_an_event_is_no_due_date(field):
    assert read_bill(f"Datum: 04.01.2027\n\n{field}\n\nTotal  CHF 80.00").due_date is None


def test_american_address_makes_ambiguous_dates_month_first():
    text = "Salem, OR 97301\n\nTotal  USD 80.00\n\nDue date: 02/03/2027"

    assert read_bill(text, "Invoice").due_date == date(2027, 2, 3)


@pytest.mark.parametrize("label", ["Total", "Gesamtbetrag", "Zu bezahlen"])
def test_converted_total_yields_to_the_currency_of_the_items(label):
    slip = read_bill(f"Regal  CHF 94.00\n{label}  CHF 94.00\n{label}  EUR 100.00")

    assert (slip.amount, slip.currency) == (Decimal("94.00"), "CHF")


@pytest.mark.parametrize(("total", "expected"), [("GBP 80.00", True), ("80.00", False)])
def test_unsupported_currency_differs_from_a_missing_one(total, expected):
    slip = read_bill(f"Total  {total}")

    assert (slip.currency, slip.has_unsupported_currency) == (None, expected)


def test_iban_continues_on_the_next_line_of_its_column():
    footer = "Muster GmbH  IBAN DE89 3704 0044 0532\nUlm          0130 00"

    (slip,) = read_slips(create_page(f"Rechnung\n\nTotal  EUR 80.00\n\n{footer}"))

    assert slip.iban == "DE89370400440532013000"


def test_narrow_gap_separates_aligned_columns():
    table = (
        "<style>table { border-spacing: 0; width: auto } table td { padding: 0 0.35em }"
        "td:first-child { text-align: right }</style>"
        "<table><tr><td>Zahlbar bis<td>Lieferung<tr><td>03.02.2027<td>Paketpost</table>"
    )

    page = next(iter(parse_pdf(render_pages(table)).pages))

    cells = [cell.text for cell in page.text_layer.cells]
    assert cells == ["Zahlbar bis", "Lieferung", "03.02.2027", "Paketpost"]


def test_wrapped_delivery_term_is_no_paid_stamp():
    text = "Incoterms  RENDU DROITS NON\n           ACQUITTÉS\n\nTotal  EUR 80.00"

    assert read_bill(text, "Facture").amount == Decimal("80.00")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Nr.      Datum\n26/8005  04.01.2027", "26/8005"),
        ("Beleg-Nr.  W 58820", "W 58820"),
        ("Nr.   Artikel  Preis\n1001  Regal    80.00", None),
    ],
)
def test_number_is_read_from_a_field_but_not_from_a_line_item(text, expected):
    assert read_bill(f"{text}\n\nTotal  CHF 80.00").invoice_number == expected


def test_reminder_has_the_date_of_the_invoice_that_it_names():
    text = "Datum: 04.01.2027\n\nOffen ist die Rechnung Nr. 4711 vom 02.11.2026."

    assert read_bill(text, "Mahnung").invoice_date == date(2026, 11, 2)


def test_town_of_the_bank_is_not_that_of_the_account_holder():
    slip = read_bill("Total  CHF 80.00\n\nKontoinhaber: Urs Egli, Birstal Bank, 4410 Liestal")

    assert (slip.creditor_name, slip.creditor_address.town) == ("Urs Egli", None)


@pytest.mark.parametrize(
    ("heading", "slip_count"), [("Cotisation 2027 n° 1075", 1), ("Cotisations 2026", 0)]
)
def test_charge_with_thanks_and_no_deadline_is_a_bill_only_with_a_number(heading, slip_count):
    text = f"{heading}\n\nTotal  CHF 75.00\n\nMerci de votre versement.\n\n\n{IBAN_LINE}"

    assert len(read_slips(create_page(text))) == slip_count


def test_two_vat_rates_in_one_line_have_their_own_amounts():
    text = "Total  CHF 340.80\n\ninkl. 8.1 % MWST CHF 22.48 / inkl. 2.6 % MWST CHF 1.03"

    assert [str(line.amount) for line in read_bill(text).vat_lines] == ["22.48", "1.03"]


def test_bill_that_confirms_the_receipt_of_its_payment_is_settled():
    text = f"Rechnung\n\nTotal  CHF 80.00\n\nWir haben Ihre Zahlung erhalten.\n\n\n{IBAN_LINE}"

    assert read_slips(create_page(text)) == ()
