import pytest

from tests.extraction.builders import extract_file
from tests.extraction.details.builders import read_letter
from tests.extraction.details.labelled_documents import render_html

HEAD = """
#Mehr Energie

@12
Frau
Nora Zurflüh
Amselweg 14
3007 Bern

Bern, 6. Mai 2026

@22
"""
TEXT = """

Sehr geehrte Frau Zurflüh

Besten Dank für Ihre Nachricht. Wir haben die Adresse in unseren Unterlagen geändert.
"""
TABLE = "\n\n*Text      *Betrag\nMiete      1'480.00\nStrom        59.00\nTotal      1'539.00"


def read_title(*parts):
    details = read_letter("".join(parts))
    origin = details.origins.get("title")
    return details.title, origin and origin.rule


@pytest.mark.parametrize("subject", ["Betreff: Ihr Umzug", "Betreff:    Ihr Umzug"])
def test_label_gives_the_subject(subject):
    assert read_title(HEAD, subject, TEXT) == ("Ihr Umzug", "find_labelled_subject")


def test_plain_line_above_the_salutation_is_the_subject():
    assert read_title(HEAD, "Ihr Umzug", TEXT) == ("Ihr Umzug", "find_prominent_line")


def test_letter_without_a_subject_has_no_title():
    assert read_title(HEAD, TEXT) == (None, None)


@pytest.mark.parametrize("line", ["Kundennummer: 7700 4129", "*Einschreiben", "Ihr Kontakt: Eva"])
def test_field_or_postal_mark_is_not_the_subject(line):
    assert read_title(HEAD, line, TEXT) == (None, None)


def test_subject_has_its_second_line():
    subject = "*Ihr Schadenfall\n*Fehlende Unterlagen"

    assert read_title(HEAD, subject, TEXT)[0] == "Ihr Schadenfall – Fehlende Unterlagen"


def test_hyphenated_word_is_joined():
    subject = "*Ihr Gesuch um Prämien-\n*verbilligung"

    assert read_title(HEAD, subject, TEXT)[0] == "Ihr Gesuch um Prämienverbilligung"


def test_subject_can_follow_the_salutation():
    text = "Dear Mr Whitcombe,\n\n*Re-enrolment for 2027\n\nWe hope that you are well."

    assert read_title("@20\n", text) == ("Re-enrolment for 2027", "find_subject_below_salutation")


def test_name_of_a_document_outranks_another_bold_line():
    assert read_title("@20\n*Privatkonto\n\n*Kontoauszug Mai", TABLE)[0] == "Kontoauszug Mai"


def test_column_heading_is_not_the_title():
    assert read_title("@20", TABLE) == (None, None)


def test_name_of_the_sender_is_not_the_title():
    assert read_title("#Dorfladen Rietli\nHauptstrasse 3\n9053 Teufen", TABLE) == (None, None)


def test_numbered_document_is_the_title_without_emphasis():
    assert read_title("@20\nRechnung Nr. 418", TABLE) == ("Rechnung Nr. 418", "find_numbered_title")


def test_spaced_letters_are_one_word():
    assert read_title("@20\n#Q U I T T U N G", TABLE)[0] == "Quittung"


def test_salary_certificate_has_neither_its_check_box_nor_the_other_option():
    text = "*A ☒ Lohnausweis\n*B ☐ Rentenbescheinigung"

    assert read_title(text, TABLE)[0] == "Lohnausweis"


def test_subject_that_wraps_at_the_margin_has_no_dash():
    first_line = "Ihr Gesuch vom Februar um eine Verbilligung der Prämien für Ihre obligatorische"
    subject = f"*{first_line}\n*Krankenversicherung"

    assert read_title(HEAD, subject, TEXT)[0] == f"{first_line} Krankenversicherung"


@pytest.mark.parametrize(
    ("form_of_address", "title"),
    [("Madame", "Certificat de salaire"), ("Frau", "Lohnausweis"), ("", "Lohnausweis")],
)
def test_multilingual_title_has_the_language_of_the_recipient(form_of_address, title):
    heading = "#Lohnausweis . Certificat de salaire: Certificato di salario"

    assert read_title(f"{heading}\n@12\n{form_of_address}\nNora Zurflüh")[0] == title


def test_multilingual_title_with_other_words_stays_whole():
    heading = "Lohnausweis / Certificat de salaire 2026"

    assert read_title(f"#{heading}", TABLE)[0] == heading


def test_large_heading_above_the_address_is_the_title():
    html = """<div class="head">Elektra Gürbematt AG</div>
    <h2 style="position: absolute; top: 38mm; left: 22mm">Geplanter Stromunterbruch</h2>
    <div class="window">Frau<br>Nora Zurflüh<br>Amselweg 14<br>3007 Bern</div>
    <div class="text"><p>Guten Tag<p>Wegen Arbeiten unterbrechen wir am Montag den Strom.</div>"""

    assert extract_file(render_html(html)).details.title == "Geplanter Stromunterbruch"


def test_title_keeps_the_fraction_of_a_room_count():
    assert read_title(HEAD, "*Ihre 3½-Zimmerwohnung", TEXT)[0] == "Ihre 3½-Zimmerwohnung"


def test_heading_of_a_bill_outranks_its_labelled_subject():
    text = "*Rechnung Nr. 1094\n*Betreff: Herbstarbeiten"

    assert read_title(HEAD, text, TABLE)[0] == "Rechnung Nr. 1094"


def test_subject_beside_its_label_outranks_the_salutation_below_it():
    text = "*Betreff   *Räumung der Keller\nGuten Tag\n\nDie Keller werden geräumt."

    assert read_title(HEAD, text)[0] == "Räumung der Keller"


@pytest.mark.parametrize("line", ["*Angaben zur Überweisung", "#Total EUR 1'539.00"])
def test_heading_below_a_table_is_not_the_title(line):
    assert read_title("@20", TABLE, f"\n\n{line}") == (None, None)


@pytest.mark.parametrize("line", ["Ticket 008841 Pompe 3", "Quittung 4412 Kasse 2"])
def test_numbered_fields_of_a_till_are_not_the_title(line):
    assert read_title(f"@20\n{line}", TABLE) == (None, None)
