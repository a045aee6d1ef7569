import pytest

from tests.extraction.builders import extract_file
from tests.extraction.details.labelled_documents import load_documents, render_html


@pytest.mark.parametrize("document", load_documents(), ids=lambda document: document.name)
def test_details_match_the_labels(document):
    details = extract_file(render_html(document.html)).details

    assert details.sender_name in (document.senders or [None])
    assert details.title in (document.titles or [None])
    assert (details.document_date, details.category, details.tax_year, details.deadline) == (
        document.date,
        document.category,
        document.tax_year,
        document.deadline,
    )
