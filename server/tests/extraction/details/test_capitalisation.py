import pytest

from couvert.extraction.details.capitalisation import normalize_name_case, normalize_title_case
from couvert.extraction.tokens.page import tokenize_text
from tests.extraction.details.builders import read_letter

GERMAN = "Wir danken Ihnen für Ihre Nachricht."
FRENCH = "Nous vous remercions pour votre message."
ENGLISH = "We thank you for your message."


@pytest.mark.parametrize(
    ("title", "body", "expected"),
    [
        ("MIETVERTRAG FÜR WOHNRÄUME", GERMAN, "Mietvertrag für Wohnräume"),
        ("AHV-BEITRÄGE UND MWST", GERMAN, "AHV-Beiträge und MWST"),
        ("POLICE ABCD-2041 SÄULE 3A", GERMAN, "Police ABCD-2041 Säule 3A"),
        ("L’ATTESTATION D’ASSURANCE", FRENCH, "L’attestation d’assurance"),
        ("TAXE DE SÉJOUR À SION", f"{FRENCH} Bienvenue à Sion.", "Taxe de séjour à Sion"),
        ("NOTICE OF TERMINATION", ENGLISH, "Notice of Termination"),
        ("Ihre SUVA-Karte", GERMAN, "Ihre SUVA-Karte"),
    ],
)
def test_title_has_the_case_of_its_language(title, body, expected):
    assert normalize_title_case(title, tokenize_text(f"{title}\n\n{body}")) == expected


@pytest.mark.parametrize(
    ("name", "body", "expected"),
    [
        ("GARAGE DU MOULIN SÀRL", FRENCH, "Garage du Moulin Sàrl"),
        ("UBS SWITZERLAND AG", GERMAN, "UBS Switzerland AG"),
        ("NAGELFIX GMBH", "www.nagelfix.example", "Nagelfix GmbH"),
        ("EPFL", "Bienvenue à l’EPFL.", "EPFL"),
        ("POSTFINANCE AG", "Ihre PostFinance", "PostFinance AG"),
    ],
)
def test_name_has_the_case_of_running_text(name, body, expected):
    assert normalize_name_case(name, tokenize_text(f"{name}\n\n{body}")) == expected


def test_details_of_a_till_receipt_are_not_in_capitals():
    details = read_letter("#GANTRIN MARKT\nLaubeggplatz 2, 3006 Bern\n\n*KASSENBON\n\nBrot   2.90")

    assert (details.sender_name, details.title) == ("Gantrin Markt", "Kassenbon")
