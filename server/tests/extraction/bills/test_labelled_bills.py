import pytest

from benchmarks.extraction_cases import compare_slips, load_cases, render_case
from tests.extraction.builders import extract_file


@pytest.mark.parametrize("case", load_cases(), ids=lambda case: case.name)
def test_document_gives_its_labelled_values(case):
    slips = extract_file(render_case(case)).slips

    assert [metric for metric, is_correct in compare_slips(case, slips) if not is_correct] == []
