"""Values that a bill states by their position or in a sentence, without their usual label."""

from datetime import date
from decimal import Decimal

import pytest

from tests.extraction.builders import create_page, read_slips

IBAN = "IBAN CH93 0076 2011 6238 5295 7"
TOTAL = "Total  CHF 80.00"
OPEN_ITEMS = "Rechnung  Datum       Betrag  Bezahlt\n70552     06.10.2026  380.00  300.00"


def read_bill(*paragraphs, account=IBAN):
    (slip,) = read_slips(create_page("\n\n\n".join([*paragraphs, account])))
    return slip


def test_letter_spaced_title_is_evidence_of_a_bill():
    assert read_bill("R E C H N U N G", TOTAL).amount == Decimal("80.00")


def test_title_beside_the_address_outranks_a_cited_delivery_note():
    slip = read_bill("Lieferschein 12 vom 04.01.2027", "Firma      Rechnung", TOTAL)

    assert slip.amount == Decimal("80.00")


@pytest.mark.parametrize("verb", ["zu überweisen", "zu bezahlen", "zu begleichen"])
def test_infinitive_with_zu_is_a_request(verb):
    slip = read_bill("Auftragsbestätigung", f"Wir bitten Sie, CHF 80.00 {verb}.")

    assert slip.origins["iban"].phrases == (f"de/claims.payment_actions: {verb}",)


def test_reminder_with_a_deadline_outranks_a_settlement_cue():
    slip = read_bill("Mahnung", "Ihre Zahlung vom 04.12.2026", TOTAL, "Zahlbar bis 18.01.2027")

    assert slip.amount == Decimal("80.00")


def test_heading_of_a_column_with_a_partial_payment_settles_nothing():
    assert read_bill("Schlussrechnung", OPEN_ITEMS, TOTAL).amount == Decimal("80.00")


def test_home_delivery_is_not_a_direct_debit():
    slip = read_bill("Fattura", "Legna di faggio, franco domicilio", "Totale  CHF 80.00")

    assert slip.amount == Decimal("80.00")


def test_fee_earlier_in_the_clause_does_not_hide_the_amount_due():
    text = "Mit der Mahngebühr von 4,50 EUR ergibt sich ein offener Betrag von 172,50 EUR."

    assert read_bill("Mahnung", text).amount == Decimal("172.50")


@pytest.mark.parametrize(
    ("heading", "expected"),
    [
        (f"Mahnung\n\n\n{OPEN_ITEMS}", "70552"),
        ("Facture\nRéf. : FA2611-0382", "FA2611-0382"),
        ("Cotisation 2027, membre n° 412", None),
    ],
)
def test_number_is_read_below_a_heading_unless_it_is_a_members(heading, expected):
    assert read_bill(heading, "Amount due  CHF 80.00").invoice_number == expected


@pytest.mark.parametrize(
    ("heading", "rule"),
    [
        (f"Mahnung\n\n\n{OPEN_ITEMS}", "_find_dates_in_row"),
        ("Rapport / Rechnung 31907 vom 06.10.2026", "_find_quoted_dates"),
    ],
)
def test_date_follows_the_number(heading, rule):
    slip = read_bill(heading, TOTAL)

    assert (slip.invoice_date, slip.origins["invoiceDate"].rule) == (date(2026, 10, 6), rule)


@pytest.mark.parametrize(
    ("account", "expected"),
    [
        (f"Empfänger: Urs Egli\n{IBAN}", "Urs Egli"),
        (f"Please remit to Urs Egli, {IBAN}", "Urs Egli"),
        (f"Bonifico intestato a Geom. Paolo Rossi, {IBAN}", "Geom. Paolo Rossi"),
        (f"Please remit to Alpine Bank, {IBAN}", None),
        (f"Empfänger: Anna Keller\n\n\n\n{IBAN}", None),
    ],
)
def test_name_next_to_the_iban_is_the_account_holder(account, expected):
    assert read_bill("Rechnung", TOTAL, account=account).creditor_name == expected


@pytest.mark.parametrize(
    ("lines", "expected"),
    [
        ("18 Harbour Mews\nDublin\nD02 XK71, Ireland", "Dublin"),
        ("Unit 6, Mahon Quay, Cork, Ireland", "Cork"),
        ("To: Anna Keller, Lindenweg 4, 3007 Bern", None),
        ("Lumo Labs Sàrl\nRue du Lac 44\n1400 Yverdon", None),
    ],
)
def test_town_follows_the_holder_unless_another_party_does(lines, expected):
    slip = read_bill("Invoice", TOTAL, account=f"{IBAN}\n\nAccount holder: Corrib Ltd\n{lines}")

    assert slip.creditor_address.town == expected


def test_footer_without_a_name_gives_the_town_beside_the_vat_number():
    account = (
        f"Please remit to Urs Egli, {IBAN}\n\n\nFalkgasse 9, 3280 Murten · VAT CHE-191.751.129"
    )

    assert read_bill("Invoice", TOTAL, account=account).creditor_address.town == "Murten"
