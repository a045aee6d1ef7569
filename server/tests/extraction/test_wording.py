from hypothesis import given
from hypothesis import strategies as st

from couvert.extraction.wording import fold_text


def test_folding_removes_case_and_accents():
    assert fold_text("Fälligkeit, ÉCHÉANCE jusqu’au") == "falligkeit, echeance jusqu'au"


@given(st.text())
def test_folding_keeps_every_index(text):
    assert len(fold_text(text)) == len(text)
