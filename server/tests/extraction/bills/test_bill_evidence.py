import pytest

from tests.extraction.builders import create_page, read_slips

IBAN = "CH93 0076 2011 6238 5295 7"
INVOICE = "Rechnung\n\nTotal  CHF 80.00\n\n30 Tage netto"


def create_letter(*paragraphs):
    return create_page("\n\n".join(["Egli GmbH", *paragraphs, f"IBAN {IBAN}"]))


def count_slips(*paragraphs):
    return len(read_slips(create_letter(*paragraphs)))


@pytest.mark.parametrize(
    "body",
    [
        "Jahresbeitrag  Fr. 80.00\n\nEinzuzahlen innert 30 Tagen",
        "Nous t'invitons à t'acquitter de ta cotisation de Fr. 80.-.",
        "La quota di Fr. 80.– è da versare entro 30 giorni.",
        "The subscription of CHF 80 is payable by 1 February 2027.",
    ],
)
def test_claim_without_title_is_a_bill(body):
    assert count_slips(body) == 1


@pytest.mark.parametrize(
    "body",
    [
        "Bitte überweisen Sie die Miete von CHF 80.00 ab März per Dauerauftrag.",
        "Merci de verser votre don de CHF 80.00.",
        "Possiamo offrirvi un prezzo di CHF 80.00, pagabile a 30 giorni.",
        "Fee  CHF 80.00\n\nPayable within 30 days. The invoice will follow.",
    ],
)
def test_later_or_voluntary_payment_is_not_a_bill(body):
    assert count_slips(body) == 0


def test_letter_spaced_title_is_read():
    assert count_slips("R E C H N U N G", "Total  CHF 80.00") == 1


def test_deposit_clause_of_offer_is_not_a_bill():
    terms = "30 Tage netto. Wir bitten um eine Anzahlung von 30 %."

    assert count_slips("Offerte", "Total  CHF 80.00", terms) == 0


def test_confirmation_that_requests_an_amount_is_a_bill():
    assert count_slips("Booking confirmation", "Please transfer a deposit of CHF 80.00.") == 1


@pytest.mark.parametrize(
    "note",
    [
        "Sie nehmen am Lastschriftverfahren teil.",
        "Saldato alla consegna.",
        "Der Betrag wird mit LSV belastet.",
        "The amount will be collected by direct debit on or after 18 January 2027.",
        "Zahlungsart  Lieferart\nMastercard   Post",
        "Visa **** 4242",
        "Die Kosten rechnen wir mit Ihrer Krankenkasse ab.",
    ],
)
def test_settlement_cue_overrules_invoice_title(note):
    assert count_slips(INVOICE, note) == 0


@pytest.mark.parametrize(
    "note",
    [
        "Zahlung: TWINT oder Überweisung",
        "Die Recyclinggebühr ist bereits bezahlt.",
        "Der Beitrag wird nicht zurückerstattet.",
        "Pensez au LSV : vos factures sont débitées automatiquement.",
        "Goods remain our property until paid in full.",
        "Beilage: Rechnungskopie für Ihre Krankenkasse",
        "☐ bar bezahlt ☒ auf Rechnung",
        "Régie du Lac",
        "Mit dem LSV wird der Betrag Ihrem Konto belastet.",
    ],
)
def test_small_print_does_not_settle_invoice(note):
    assert count_slips(INVOICE, note) == 1


def test_general_terms_on_later_page_do_not_settle_invoice():
    general_terms = create_page("Der Betrag wird Ihrer Kreditkarte belastet.")

    assert len(read_slips(create_letter(INVOICE), general_terms)) == 1


def test_account_that_receives_refund_is_not_a_creditor_account():
    page = create_page(f"{INVOICE}\n\nDie Rückzahlung erfolgt auf {IBAN}.")

    assert read_slips(page) == ()
