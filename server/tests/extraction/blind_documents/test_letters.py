import pytest

from tests.extraction.blind_documents.loader import load_blind_documents
from tests.extraction.builders import read_with_ocr


def fold_texts(texts):
    """Labels join two lines with a space, where the reader can put a dash."""
    return [text and text.casefold().replace(" – ", " ") for text in texts or [None]]


def format_date(value):
    return value.isoformat() if value else None


@pytest.mark.parametrize("document", load_blind_documents("letters"), ids=lambda item: item.name)
def test_details_match_the_labels(document):
    labels = document.labels["letter"]

    extraction = read_with_ocr(document.render_pdf())

    details = extraction.details
    sender, title = fold_texts([details.sender_name, details.title])
    assert not extraction.slips
    assert sender in fold_texts(labels["senderNames"])
    assert title in fold_texts(labels["titles"])
    assert format_date(details.document_date) == labels["documentDate"]
    assert (details.category, details.tax_year) == (labels["category"], labels["taxYear"])
    assert format_date(details.deadline) == labels["deadline"]
