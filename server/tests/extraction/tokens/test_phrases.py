import pytest

from couvert.extraction.layout import PageText
from couvert.extraction.tokens.languages import detect_languages
from couvert.extraction.tokens.page import TokenPage, tokenize_text

ENGLISH = "Thank you for your order.\n\n"
GERMAN = "Wir danken Ihnen für den Auftrag.\n\n"


def find_texts(text, key):
    return [phrase.text for phrase in tokenize_text(text).find(key)]


def test_entry_matches_whole_words_only():
    assert find_texts(ENGLISH + "Subtotals, totalisator, total", "amounts.total_labels") == [
        "total"
    ]


def test_entry_matches_an_inflected_form():
    assert find_texts(GERMAN + "fällige Beträge", "amounts.due_labels") == ["fällige Beträge"]


def test_word_forms_keep_a_participle_apart_from_its_verb():
    assert find_texts("pagare pagata", "settlement.paid_words") == ["pagata"]


def test_asterisk_matches_a_compound():
    assert find_texts(GERMAN + "Stromrechnungen", "titles.invoice") == ["Stromrechnungen"]


def test_longer_part_of_a_compound_hides_a_shorter_one():
    assert find_texts(GERMAN + "Steuerberechnung", "titles.invoice") == []


def test_phrase_hides_a_word_inside_it():
    assert find_texts(GERMAN + "ohne Skonto", "topics.discount_words") == []


@pytest.mark.parametrize("text", ["Falligkeit", "FAELLIGKEIT", "Zahibar"])
def test_entry_matches_despite_lost_accents_and_ocr_errors(text):
    assert find_texts(GERMAN + text, "date_labels.due_date") == [text]


def test_phrase_continues_over_a_wrapped_line():
    text = "Wir danken Ihnen für den Auftrag und erwarten die Zahlung ohne\nAbzug."

    assert find_texts(text, "topics.net_words") == ["ohne Abzug"]


def test_phrase_ends_with_its_sentence():
    assert find_texts(GERMAN + "Es geht ohne. Abzug folgt.", "topics.net_words") == []


def test_no_cue_matches_inside_a_date():
    assert find_texts(ENGLISH + "15 May 2027", "grammar.condition_words") == []


def test_wording_of_another_language_does_not_apply():
    assert find_texts(ENGLISH + "Payee", "settlement.paid_words") == []


def test_unknown_list_is_an_error():
    with pytest.raises(KeyError):
        tokenize_text("Total").find("amounts.unknown")


def test_point_of_an_abbreviation_does_not_end_a_sentence():
    sentences = tokenize_text("Preis inkl. Versand. Danke.").sentences

    assert [sentence.text for sentence in sentences] == ["Preis inkl. Versand.", "Danke."]


def test_sentence_continues_over_a_wide_word_gap():
    (sentence,) = tokenize_text("Bei Zahlung bis 16.01.2027 gewähren wir  3% Skonto").sentences

    assert sentence.text == "Bei Zahlung bis 16.01.2027 gewähren wir 3% Skonto"


def test_line_that_is_printed_twice_is_one_cell():
    words = PageText.from_plain_text("Total  80.00").words

    assert TokenPage(0, PageText("", words * 2)).text == "Total\n80.00"


def test_main_language_of_a_bilingual_text_is_first():
    assert detect_languages("Merci pour votre facture. Vielen Dank für") == ("fr", "de")


def test_text_without_common_words_has_no_language():
    assert detect_languages("Velo 480.00") == ()
