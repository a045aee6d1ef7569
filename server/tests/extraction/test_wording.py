import re
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from couvert.extraction import wording
from couvert.extraction.wording import fold_text
from couvert.extraction.wording.tables import LANGUAGES, load_table

WORDING_DIRECTORY = Path(wording.__file__).parent
SUBJECTS = sorted({path.stem for path in WORDING_DIRECTORY.glob("*/*.toml")})


@pytest.mark.parametrize("subject", SUBJECTS)
def test_every_language_has_the_same_lists(subject):
    names = {language: set(load_table(subject, language)) for language in LANGUAGES}

    assert names == dict.fromkeys(LANGUAGES, names["en"])


@pytest.mark.parametrize("subject", SUBJECTS)
def test_entries_have_no_pattern_syntax(subject):
    tables = (load_table(subject, language) for language in LANGUAGES)
    entries = [entry for table in tables for entries in table.values() for entry in entries]

    assert [entry for entry in entries if re.search(r"[\\|?^\[\]{}]|\w\*\w", entry)] == []


def test_every_key_in_the_rules_names_a_list():
    source = "".join(path.read_text("utf-8") for path in WORDING_DIRECTORY.parent.rglob("*.py"))
    keys = re.findall(rf'"({"|".join(SUBJECTS)})\.([a-z_]+)"', source)

    assert [
        (subject, name) for subject, name in keys if name not in load_table(subject, "en")
    ] == []


def test_folding_removes_case_and_accents():
    assert fold_text("Fälligkeit, ÉCHÉANCE jusqu’au") == "falligkeit, echeance jusqu'au"


@given(st.text())
def test_folding_keeps_every_index(text):
    assert len(fold_text(text)) == len(text)
