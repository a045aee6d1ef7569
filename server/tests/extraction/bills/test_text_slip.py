from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from couvert.extraction.bills.text_slip import guess_slip
from couvert.swiss_payments.address import Address
from tests.extraction.builders import create_page, read_slips

LETTERHEAD = "Malerei Egli GmbH\nFalkgasse 9\n3280 Murten"
IBAN_LINE = "IBAN CH93 0076 2011 6238 5295 7"


def read_letter(body="Total  CHF 80.00", title="Rechnung", footer=IBAN_LINE):
    return read_slips(create_page("\n\n\n".join([LETTERHEAD, title, body, footer])))


@given(
    st.decimals(Decimal("0.05"), Decimal("9999999.95"), places=2),
    st.sampled_from(["'.", "’.", " .", " ,", ".,", ",."]),
)
def test_amount_is_read_in_any_notation(amount, separators):
    printed_amount = f"{amount:,}".translate(str.maketrans(",.", separators))

    assert read_letter(f"Total CHF  {printed_amount}")[0].amount == amount


@pytest.mark.parametrize(
    "body",
    [
        "Total  Fr. 960.–",
        "Total exkl. MWST  888.05\nTotal inkl. 8.1% MWST  960.00\nTotal MWST  71.95",
        "Rechnungsbetrag  1'460.00\nBereits bezahlt  500.00\nRestbetrag  960.00",
        "Merci de verser 960 francs.",
        "Datum       Rechnungsbetrag\n04.01.2027  CHF 960.00",
        "Total à payer  CHF 960 00",
        "Betrag\n900\n\n\nTotal CHF  960  geprüft",
        "960  Total CHF",
        "Total\nCHF\n960",
    ],
)
def test_payable_amount_is_chosen(body):
    assert read_letter(body)[0].amount == Decimal("960.00")


@pytest.mark.parametrize(
    ("total", "expected"),
    [("Fr. 80.00", "CHF"), ("80,00 €", "EUR"), ("USD 80.00", None), ("80.00", None)],
)
def test_currency_is_read_and_never_assumed(total, expected):
    assert read_letter(f"Total  {total}")[0].currency == expected


@pytest.mark.parametrize(
    "body",
    [
        "Rechnungsbetrag  940.00\nMahnspesen  20.00\nTotal  960.00",
        "Total inkl. MWST  1'460.00\nAkonto  500.00\nVerbleiben  960.00",
        "Stimmen  900.00\nReparatur  60.00\nMacht  960.00",
    ],
)
def test_result_of_rows_is_the_amount_whatever_its_label(body):
    assert read_letter(body)[0].amount == Decimal("960.00")


@pytest.mark.parametrize(
    "note", ["Total Stunden  7.50", "Bitte zahlen Sie den Betrag inkl. Mahngebühr von CHF 20.00."]
)
def test_quantity_or_fee_is_not_the_amount(note):
    assert read_letter(f"Total CHF  960.00\n\n{note}")[0].amount == Decimal("960.00")


@pytest.mark.parametrize(
    "body", ["Rechnungsbetrag  CHF 90.00-", "Solde en votre faveur  CHF 90.00"]
)
def test_credit_balance_creates_no_slip(body):
    assert read_letter(body) == ()


def test_creditor_is_read_from_letterhead():
    (slip,) = read_letter()

    assert slip.creditor_name == "Malerei Egli GmbH"
    assert slip.creditor_address == Address("Falkgasse", "9", "3280", "Murten", "CH")


def test_account_holder_takes_precedence_over_letterhead():
    assert read_letter(footer=f"{IBAN_LINE}, lautend auf Urs Egli.")[0].creditor_name == "Urs Egli"


@pytest.mark.parametrize("line", ["Kontoinhaber;Urs Egli", '"Kontoinhaber","Urs Egli"'])
def test_account_holder_is_read_from_delimited_text(line):
    assert read_letter(footer=f"{line}\n{IBAN_LINE}")[0].creditor_name == "Urs Egli"


def test_label_is_never_the_creditor():
    assert guess_slip("Kontoinhaber\nFällig am\nTotal CHF").creditor_name is None


def test_invoice_number_is_the_message_and_no_reference():
    (slip,) = read_letter(title="Rechnung Nr. 27-0412")

    assert (slip.message, slip.reference) == ("Rechnung Nr. 27-0412", None)


def test_creditor_reference_is_read_across_a_line_break():
    body = "Please transfer CHF 80.00 to our account and quote the reference RF18 5390\n0754 7034."

    assert read_letter(body)[0].reference == "RF18539007547034"


def test_iban_with_wrong_check_digits_is_kept_for_correction():
    (slip,) = read_letter(footer="IBAN CH94 0076 2011 6238 5295 7")

    assert (slip.iban, slip.confidence) == ("CH9400762011623852957", 0.25)


def test_account_of_recipient_is_not_a_creditor_account():
    assert read_letter(footer="Ihr Konto: CH93 0076 2011 6238 5295 7") == ()


@pytest.mark.parametrize(
    "title", ["Offerte", "Note de crédit", "Ricevuta", "Bank statement", "Info"]
)
def test_other_title_creates_no_slip(title):
    assert read_letter("Total  CHF 80.00\n30 Tage netto", title) == ()


@pytest.mark.parametrize(
    "statement",
    [
        "Betrag dankend erhalten.",
        "Le montant sera débité de votre compte.",
        "Copia per il paziente, non pagare.",
        "Balance due  0.00",
    ],
)
def test_settled_invoice_creates_no_slip(statement):
    assert read_letter(f"Total  CHF 80.00\n30 Tage netto\n\n{statement}") == ()


def test_guess_reads_details_of_any_document():
    slip = guess_slip("Offerte\nTotal CHF 80.00")

    assert (slip.amount, slip.iban) == (Decimal("80.00"), None)
