import pytest

from tests.extraction.details.builders import read_letter

RECIPIENT = """
@12
Velowerk Tannrüti GmbH
Sägeweg 14
8636 Wald
"""
TEXT = """
@24
Sehr geehrte Damen und Herren

Besten Dank für Ihre Nachricht. Wir haben die Adresse in unseren Unterlagen geändert.
"""


def read_sender(*parts):
    details = read_letter("".join(parts))
    origin = details.origins.get("senderName")
    return details.sender_name, origin and origin.rule


@pytest.mark.parametrize(
    "line",
    [
        "~Aarmatt Bank AG, Postfach, 3011 Bern",
        "~P.P. CH-3011 Bern · Aarmatt Bank AG",
        "~Aarmatt Bank AG Münzrain 1 3011 Bern",
        "~Aarmatt Bank AG   ~Postfach   ~3011 Bern",
    ],
)
def test_return_address_names_the_sender(line):
    assert read_sender(f"@11\n{line}", RECIPIENT, TEXT) == (
        "Aarmatt Bank AG",
        "find_return_addresses",
    )


def test_postal_operator_in_the_franking_mark_is_not_the_sender():
    assert read_sender("@11\n~P.P. 3011 Bern · Post CH AG", RECIPIENT, TEXT) == (None, None)


def test_organisation_below_the_closing_is_the_sender():
    signature = "\nFreundliche Grüsse\n\nGemeinde Oberrietlen\n\nMonika Bachofner"

    assert read_sender(RECIPIENT, TEXT, signature) == ("Gemeinde Oberrietlen", "find_signatures")


@pytest.mark.parametrize("signer", ["Monika Bachofner", "Die Verwaltung"])
def test_signer_alone_is_not_the_sender(signer):
    assert read_sender(RECIPIENT, TEXT, f"\nFreundliche Grüsse\n\n{signer}") == (None, None)


@pytest.mark.parametrize(
    "footer",
    [
        "~Cartalis SA · 021 000 11 22",
        "~Une carte émise par Cartalis SA, Rue Neuve 2, 1005 Lausanne",
    ],
)
def test_company_in_the_footer_is_the_sender(footer):
    assert read_sender(RECIPIENT, TEXT, f"@58\n{footer}") == ("Cartalis SA", "find_footer_names")


def test_town_of_a_dateline_above_the_footer_is_not_the_sender():
    footer = "@57\nBern, 14. Dezember 2026\n~Tel. 031 000 11 22"

    assert read_sender(RECIPIENT, TEXT, footer) == (None, None)


def test_insured_object_is_not_the_insurer():
    assert read_sender("@20\n#Police für Sie\n\nVersicherung: Hausrat Plus") == (None, None)


def test_parent_company_in_a_slogan_is_not_the_sender():
    assert read_sender("Ein Unternehmen der Alpina Holding AG", RECIPIENT, TEXT) == (None, None)


def test_only_address_on_one_line_is_not_a_return_address():
    assert read_sender("@12\nNora Zurflüh, Amselweg 14, 3007 Bern", TEXT) == (None, None)


def test_bank_in_the_footer_is_not_the_sender():
    footer = "@58\n~Bankverbindung\n~Aarmatt Bank AG\n~IBAN CH94 0839 1000 4711 2036 5"

    assert read_sender(RECIPIENT, TEXT, footer) == (None, None)


def test_address_with_a_telephone_number_is_the_sender_also_in_the_window_zone():
    address = "@17\nPraxis am Bach\nBachweg 2\n8610 Uster\nTel. 044 000 11 22\n"

    assert read_sender(RECIPIENT, address, TEXT) == ("Praxis am Bach", "find_address_names")


def test_organisation_at_the_top_is_the_sender():
    assert read_sender("Turnverein Oberwil", RECIPIENT, TEXT) == (
        "Turnverein Oberwil",
        "find_letterhead_names",
    )


def test_large_brand_at_the_top_is_the_sender():
    assert read_sender("#fibrano", RECIPIENT, TEXT)[0] == "fibrano"


def test_emblem_that_ocr_read_is_not_part_of_the_name():
    assert read_sender("#©) salvenda", RECIPIENT, TEXT)[0] == "salvenda"


def test_legal_name_replaces_the_brand():
    footer = "@58\n~Fibrano Telecom AG"

    assert read_sender("#fibrano", RECIPIENT, TEXT, footer)[0] == "Fibrano Telecom AG"


def test_web_domain_confirms_a_name():
    assert read_sender("Lumina", RECIPIENT, TEXT, "@58\n~www.lumina.example")[0] == "Lumina"


def test_repeated_spelling_outvotes_an_ocr_error():
    signature = "\nFreundliche Grüsse\nFibrano Telecom AG\n@58\n~Fibrano Telecom AG"

    assert read_sender("Fihrano Telecom AG", RECIPIENT, TEXT, signature)[0] == "Fibrano Telecom AG"


def test_name_continues_on_a_second_line():
    head = "*Administration cantonale\n*des impôts\nRoute de Berne 46\n1014 Lausanne"

    assert read_sender(head, RECIPIENT, TEXT)[0] == "Administration cantonale des impôts"


def test_label_names_the_sender():
    assert read_sender(RECIPIENT, "@18\nAbsender: Eva Roth", TEXT) == (
        "Eva Roth",
        "find_labelled_names",
    )


def test_company_in_the_window_is_not_the_sender():
    assert read_sender(RECIPIENT, TEXT) == (None, None)


def test_recipient_is_not_the_sender_although_the_footer_repeats_it():
    recipient = "@12\nVelowerk Tannrüti GmbH\nHerr Urs Tann\nSägeweg 14\n8636 Wald\n"

    assert read_sender(recipient, TEXT, "@58\n~Velowerk Tannrüti GmbH") == (None, None)


def test_labelled_recipient_at_the_top_is_not_the_sender():
    assert read_sender("Rechnungsadresse\nVelowerk GmbH\nSägeweg 14\n8636 Wald") == (None, None)


def test_greeted_person_at_the_top_is_not_the_sender():
    assert read_sender("Nora Zurflüh\nAmselweg 14\n3007 Bern\n\nLiebe Nora") == (None, None)


def test_person_beside_a_company_in_the_window_zone_is_the_recipient():
    lines = ["@12", "Nora Zurflüh      Velowerk GmbH", "Amselweg 14       Sägeweg 14"]
    text = "\n".join([*lines, "3007 Bern         8636 Wald"])

    assert read_sender(text, TEXT)[0] == "Velowerk GmbH"


def test_only_address_beside_another_company_is_the_recipient():
    lines = ["*Datakade B.V.      Northlake GmbH", " " * 20 + "Seeweg 1", " " * 20 + "8005 Zürich"]

    assert read_sender("\n".join(lines), TEXT)[0] == "Datakade B.V."


def test_company_directly_below_a_logo_is_the_recipient():
    text = "@6\n#elin vogler\nKessler Planwerk GmbH\nIndustriestrasse 21\n6010 Kriens"

    assert read_sender(text, TEXT) == (None, None)


def test_second_address_of_a_text_file_is_the_recipient():
    text = "Eva Roth\nRebweg 1\n5000 Aarau\n\nVelowerk GmbH\nSägeweg 14\n8636 Wald\n"

    assert read_sender(text, TEXT)[0] == "Eva Roth"


def test_company_can_bear_the_surname_of_the_recipient():
    recipient = "\n@12\nHerr Beat Imhof\nGitschenweg 5\n6460 Altdorf\n"

    assert read_sender("Imhof AG", recipient, TEXT)[0] == "Imhof AG"


def test_landlord_after_the_tenant_is_the_sender_of_a_contract():
    text = """
    #Mietvertrag

    zwischen

    Velowerk Tannrüti GmbH, Sägeweg 14, 8636 Wald
    (nachfolgend Mieterin)

    und

    Immobilien Sonnhalde AG, Marktgasse 40, 3011 Bern
    (nachfolgend Vermieterin)
    """

    assert read_sender(text)[0] == "Immobilien Sonnhalde AG"


def test_employer_is_not_the_sender_of_a_pension_statement():
    text = "@20\n#Vorsorgeausweis\n\nArbeitgeber    Drehtechnik AG\n\n" + "Zins    2'368.40\n" * 5

    assert read_sender(text) == (None, None)


@pytest.mark.parametrize(
    ("logo", "expected"),
    [
        ("#Commune de\n#Montbrelaz", "Commune de Montbrelaz"),
        ("#Geomatik Rüfenacht\n#AG", "Geomatik Rüfenacht AG"),
        ("#Fondation Épargne\n#Trois Lacs", "Fondation Épargne Trois Lacs"),
    ],
)
def test_logo_on_two_lines_is_one_name(logo, expected):
    assert read_sender(logo, RECIPIENT, TEXT)[0] == expected


def test_signature_on_behalf_of_a_company_names_only_the_company():
    signature = "\nFreundliche Grüsse\n\nFür die Seematt AG"

    assert read_sender(RECIPIENT, TEXT, signature)[0] == "Seematt AG"


def test_department_below_the_logo_is_not_part_of_the_name():
    assert read_sender("*Gemeinde Oberwil\n*Steueramt", RECIPIENT, TEXT)[0] == "Gemeinde Oberwil"


def test_logo_outranks_the_branch_beside_it():
    head = " " * 60 + "Agence de Delémont\n#La Jurassienne"

    assert read_sender(head, RECIPIENT, TEXT)[0] == "La Jurassienne"


def test_plus_sign_between_partners_is_part_of_the_name():
    head = "#Malerei Fankhauser + Söhne"

    assert read_sender(head, RECIPIENT, TEXT)[0] == "Malerei Fankhauser + Söhne"


def test_name_ends_before_a_street_without_a_separator():
    head = "Stiftung Provisa Lindenweg 42 8400 Winterthur"

    assert read_sender(head, RECIPIENT, TEXT)[0] == "Stiftung Provisa"


def test_hosts_below_a_logo_are_not_the_recipient():
    till = "#Café du Tilleul\nFamille Rime\nPlace du Marché 3, 1630 Bulle\n\nThé noir    8.40"

    assert read_sender(till)[0] == "Café du Tilleul"


@pytest.mark.parametrize(
    ("head", "expected"),
    [
        ("*COMMUNE DE\n*VILLARS-LE-GRAND", "Commune de Villars-le-Grand"),
        ("*CAISSE DE PENSIONS\n*DU NORD VAUDOIS", "Caisse de Pensions du Nord Vaudois"),
    ],
)
def test_connective_joins_two_lines_in_capitals(head, expected):
    text = "\n@24\nMadame, Monsieur,\n\nNous vous remercions de votre message et de votre visite."

    assert read_sender(head, RECIPIENT, text)[0] == expected


@pytest.mark.parametrize("head", ["*Amt für", "*Genossenschaft"])
def test_fragment_of_a_name_is_no_sender(head):
    assert read_sender(head, RECIPIENT, TEXT)[0] is None


def test_company_outranks_its_general_agency():
    head = "#Alpsteina\n\n~Generalagentur Wil, Marktgasse 3, 9500 Wil"

    assert read_sender(head, RECIPIENT, TEXT)[0] == "Alpsteina"


def test_organisation_below_the_closing_dateline_is_the_sender():
    last_page = "Es gelten die Bedingungen.\n\nChur, 4. Mai 2026\nCalanda Versicherungen AG"

    details = read_letter("#Police\n@12\nFrau\nEva Roth\nSägeweg 14\n8636 Wald", last_page)

    assert details.sender_name == "Calanda Versicherungen AG"


def test_company_above_contact_data_needs_no_postal_code():
    block = "#Receipt\n@12\nInkwell Ltd\n3 Quay Lane\nCork, Ireland\nhelp@example.ie"
    text = "\n@24\nYour plan\nrenews every year.\nYou can cancel it\nin your account."

    assert read_sender(block, text) == ("Inkwell Ltd", "find_contact_names")
