import pytest

from tests.extraction.details.builders import read_letter

TABLE = "\n\nBeitrag      1'480.00\nZins            59.00\n"
PROSE = """

Sehr geehrte Frau Zurflüh

Wir haben Ihre Nachricht erhalten und melden uns in den nächsten Tagen wieder bei Ihnen.

Freundliche Grüsse
"""


def read_category(text):
    details = read_letter("@20\n" + text)
    origin = details.origins.get("category")
    return details.category, origin and origin.rule


def read_tax_year(text):
    details = read_letter("@16\nBern, 8. Januar 2027\n\n" + text)
    origin = details.origins.get("taxYear")
    return details.tax_year, origin and origin.rule


@pytest.mark.parametrize(
    ("title", "expected_category"),
    [
        ("Lohnausweis", "certificate"),
        ("Attestation fiscale", "certificate"),
        ("Depotauszug", "statement"),
        ("Certificato di previdenza", "statement"),
        ("Ihre neue Versicherungspolice", "contract"),
        ("Contrat de bail", "contract"),
        ("Payment confirmation", "receipt"),
        ("Kündigung des Mietvertrags", "letter"),
        ("Fragen zu Ihrem Kontoauszug", "letter"),
    ],
)
def test_title_gives_the_category(title, expected_category):
    assert read_category(f"#{title}{TABLE}") == (
        expected_category,
        "classify_by_title",
    )


def test_insurance_certificate_of_a_pension_fund_is_a_statement():
    assert read_category("#Versicherungsausweis\n\nAltersguthaben   128'845.20")[0] == "statement"


def test_prose_without_amounts_about_a_contract_is_a_letter():
    assert read_category("*Ihr Mietvertrag" + PROSE)[0] == "letter"


@pytest.mark.parametrize(
    "text",
    [
        f"#Bestätigung{TABLE}\nBitte legen Sie sie der Steuererklärung bei.",
        f"#Jahresauszug\n\nFür Ihre Steuererklärung{TABLE}",
        f"#Informationen für Ihre Steuererklärung{TABLE}",
        f"#Bescheinigung Säule 3a{TABLE}",
    ],
)
def test_tax_purpose_makes_a_certificate(text):
    assert read_category(text) == ("certificate", "classify_by_tax_purpose")


@pytest.mark.parametrize(
    "remark",
    [
        "Dieser Auszug ist nicht für Steuerzwecke bestimmt.",
        "Einkäufe können Sie jedes Jahr in der Steuererklärung abziehen.",
    ],
)
def test_statement_that_mentions_taxes_stays_a_statement(remark):
    assert read_category(f"#Depotauszug{TABLE}\n{remark}")[0] == "statement"


def test_total_and_means_of_payment_make_a_receipt():
    text = "Brot     5.40\nTotal    5.40\nTWINT    5.40"

    assert read_category(text) == ("receipt", "classify_till_receipt")


def test_typical_words_make_a_statement():
    text = "Bruttolohn    4'600.00\nNettolohn     4'356.20\nAuszahlung    4'356.20"

    assert read_category(text) == ("statement", "classify_by_vocabulary")


def test_other_text_is_a_letter():
    assert read_category(PROSE) == ("letter", "classify_as_letter")


def test_few_words_have_no_category():
    assert read_category("am See") == (None, None)


@pytest.mark.parametrize(
    ("text", "expected_rule"),
    [
        ("#Steuerbescheinigung 2026\n\nEröffnet 2024", "find_year_in_title"),
        ("#Lohnausweis\n\nEintritt      Jahr\n01.03.2024    2026", "find_labelled_year"),
        ("#Zinsausweis\n\nSaldo 31.12.2025\nSaldo 31.12.2026\nAblauf 31.12.2030", "find_year_end"),
        ("#Spendenquittung\n\n14.04.2026\n02.12.2026\nseit 2024", "find_most_frequent_year"),
    ],
)
def test_certificate_has_its_tax_year(text, expected_rule):
    assert read_tax_year(text + TABLE) == (2026, expected_rule)


def test_year_of_issue_is_not_the_tax_year():
    assert read_tax_year("#Spendenquittung" + TABLE) == (None, None)


def test_statement_has_no_tax_year():
    assert read_tax_year("#Kontoauszug 2026" + TABLE) == (None, None)


def test_request_for_tax_records_is_a_letter():
    request = "\nWir bestätigen den Eingang Ihrer Steuererklärung mit Abzügen von CHF 900.00.\n"
    deadline = "\nBitte senden Sie uns die Belege bis 14.12.2026."

    assert read_category("*Aktenauflage\n\nGuten Tag\n" + request + deadline)[0] == "letter"


def test_advice_to_keep_a_statement_does_not_make_it_a_certificate():
    advice = "\nBewahren Sie diese Abrechnung für die Steuererklärung auf."

    assert read_category("#Leistungsabrechnung" + TABLE + advice)[0] == "statement"
