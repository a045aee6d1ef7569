import pytest
from hypothesis import given
from hypothesis import strategies as st

from couvert.extraction.wording import LANGUAGES, TABLES, compile_wording, fold_text


@pytest.mark.parametrize("language", LANGUAGES)
def test_every_language_has_the_same_keys(language):
    assert list(TABLES[language]) == list(TABLES["en"])


@pytest.mark.parametrize("language", LANGUAGES)
def test_entries_have_no_accents(language):
    entries = [entry for values in TABLES[language].values() for entry in values]

    assert [entry for entry in entries if not entry.isascii()] == []


def test_entry_matches_whole_words_only():
    pattern = compile_wording("{months}")

    assert [match[0] for match in pattern.finditer("domain mai maison")] == ["mai"]


def test_folding_removes_case_and_accents():
    assert fold_text("Fälligkeit, ÉCHÉANCE jusqu’au") == "falligkeit, echeance jusqu'au"


@given(st.text())
def test_folding_keeps_every_index(text):
    assert len(fold_text(text)) == len(text)
