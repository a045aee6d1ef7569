import pytest

from couvert.extraction.bills.text_slip import guess_slip
from couvert.swiss_payments.address import Address
from tests.extraction.builders import create_page, read_slips

SWISS_IBAN = "CH93 0076 2011 6238 5295 7"
GERMAN_IBAN = "DE89 3704 0044 0532 0130 00"
LETTERHEAD = "Malerei Egli GmbH\nFalkgasse 9\n3280 Murten"
RECIPIENT = "Frau\nAnna Keller\nLindenweg 4\n3007 Bern"


def read_bill(head=LETTERHEAD, footer="", iban=SWISS_IBAN):
    request = f"Total CHF 80.00\n\nBitte überweisen Sie den Betrag auf das Konto {iban}."
    text = "\n\n\n\n".join([head, RECIPIENT, "Rechnung Nr. 114", request, "\n" * 20, footer])
    [slip] = read_slips(create_page(text))
    return slip


@pytest.mark.parametrize(
    ("lines", "expected"),
    [
        (" · Falkgasse 9 · CH-3280 Murten", Address("Falkgasse", "9", "3280", "Murten", "CH")),
        (", Falkgasse 9 3280 Murten", Address("Falkgasse", "9", "3280", "Murten", "CH")),
        (
            "\nFalkgasse 9\nPostfach 1200\n3280 Murten 1",
            Address("Falkgasse", "9", "3280", "Murten", "CH"),
        ),
        ("\n3280 Murten Tel. 026 555 01 02", Address(None, None, "3280", "Murten", "CH")),
        (
            "\n12, rue Haute\n74000 Annecy Cedex\nFrance",
            Address("rue Haute", "12", "74000", "Annecy", "FR"),
        ),
        (
            "\nVia Roma, 12\n22100 Como (CO), Italia",
            Address("Via Roma", "12", "22100", "Como", "IT"),
        ),
        ("\n4 Mill Lane\nLeeds LS1 4AP", Address("Mill Lane", "4", "LS1 4AP", "Leeds", "GB")),
    ],
)
def test_address_follows_the_name(lines, expected):
    assert read_bill(f"Malerei Egli GmbH{lines}").creditor_address == expected


@pytest.mark.parametrize(
    ("footer", "rule"),
    [
        ("Malerei Egli GmbH  Falkgasse 9  3280 Murten", "_find_address_after_name"),
        ("Falkgasse 9 | 3280 Murten | Tel. 026 555 01 02", "_find_letterhead_address"),
    ],
)
def test_address_is_read_from_the_footer(footer, rule):
    slip = read_bill("Malerei Egli GmbH", footer)

    assert (slip.creditor_address.town, slip.origins["creditorAddress"].rule) == ("Murten", rule)


@pytest.mark.parametrize("footer", ["", "Bankverbindung:\nSeelandbank, 2502 Biel"])
def test_town_of_the_recipient_or_the_bank_is_not_the_creditors(footer):
    assert read_bill("Malerei Egli GmbH", footer).creditor_address == Address()


def test_return_address_ends_before_the_recipient():
    text = f"Malerei Egli GmbH, Falkgasse 9, 3280 Murten\n{RECIPIENT}" + "\n\n\nRechnung" * 10

    assert guess_slip(text).creditor_address.town == "Murten"


@pytest.mark.parametrize(
    ("town_line", "iban", "expected"),
    [
        ("79539 Lörrach", GERMAN_IBAN, "DE"),
        ("9490 Vaduz", SWISS_IBAN, "LI"),
        ("79539 Lörrach\nUSt-IdNr. DE136695976", SWISS_IBAN, "DE"),
        ("3280 Murten\nTel. +41 26 555 01 02", GERMAN_IBAN, "CH"),
        ("79539 Lörrach", SWISS_IBAN, None),
    ],
)
def test_country_fits_the_postal_code(town_line, iban, expected):
    slip = read_bill(f"Malerei Egli GmbH\nFalkgasse 9\n{town_line}", iban=iban)

    assert slip.creditor_address.country == expected


@pytest.mark.parametrize(
    ("holder", "town"),
    [("Urs Egli", "Murten"), ("Faktura AG", None), ("Faktura AG, 6300 Zug", "Zug")],
)
def test_only_a_person_shares_the_address_of_the_sender(holder, town):
    slip = read_bill(footer=f"Kontoinhaber: {holder}")

    assert (slip.origins["creditorName"].rule, slip.creditor_address.town) == (
        "_find_account_holder",
        town,
    )


@pytest.mark.parametrize(
    ("lines", "expected"),
    [("Aarlicht Energie AG", "Aarlicht Energie AG"), ("Aarlicht Energie AG\nSolvia AG", None)],
)
def test_company_outside_the_letterhead_counts_only_if_it_is_the_only_one(lines, expected):
    text = "Total CHF 80.00\n" * 8 + lines + "\nTotal CHF 80.00" * 8

    assert guess_slip(text).creditor_name == expected


@pytest.mark.parametrize(
    ("sender_name", "expected"), [("Cicli Rossi", "Cicli Rossi"), ("Urs Meier", None)]
)
def test_stored_sender_is_the_creditor_only_if_the_text_names_it(sender_name, expected):
    assert guess_slip("Ricevuta Cicli Rossi 80.00", (), sender_name).creditor_name == expected


def test_labelled_debtor_is_not_the_creditor():
    text = "Total CHF 80.00\n" * 8 + "Zahlbar durch\nSolvia AG" + "\nTotal CHF 80.00" * 8

    assert guess_slip(text).creditor_name is None
