import pytest

from couvert.extraction import limits
from tests.extraction.builders import extract_file


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
@pytest.mark.parametrize("text", ["Grüezi", "Un chef-d’œuvre à 20 €", "è già"])
def test_text_is_decoded(encoding, text):
    assert extract_file(text.encode(encoding)).text == text


@pytest.mark.parametrize("line_break", ["\n", "\r\n", "\r"])
def test_line_breaks_are_kept(line_break):
    assert extract_file(f"Eins{line_break}Zwei".encode()).text == "Eins\nZwei"


def test_tab_at_a_tab_stop_separates_words():
    assert extract_file(b"Rechnung\tJanuar").text == "Rechnung Januar"


def test_terminal_color_codes_are_not_text():
    assert extract_file(b"\x1b[1;32mRechnung\x1b[0m").text == "Rechnung"


def test_markup_stays_text():
    assert extract_file(b"a </pre><b> &amp;").text == "a </pre><b> &amp;"


def test_long_line_wraps_between_words():
    assert extract_file(b"Versicherung " * 400).text.split() == ["Versicherung"] * 400


def test_symbols_are_kept_without_ocr():
    extraction = extract_file(b"+-+ |#| " * 10)

    assert (extraction.text.split(), extraction.needs_ocr) == (["+-+", "|#|"] * 10, False)


def test_blank_file_has_one_page():
    assert extract_file(b" \n").page_count == 1


def test_rendering_stops_at_page_limit(monkeypatch):
    monkeypatch.setattr(limits, "MAX_EXTRACTED_PAGES", 2)

    extraction = extract_file(b"Zeile\n" * 1_000_000)

    assert (extraction.page_count, extraction.is_truncated) == (2, True)


def test_long_lines_fill_their_pages():
    assert extract_file(b"Versicherung " * 7 * 61 * 4).page_count == 4
