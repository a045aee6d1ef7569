import pytest

from tests.extraction.blind_documents.loader import load_blind_documents
from tests.extraction.builders import read_with_ocr

# The labels that the rules do not reach.
MISSED_FIELDS = {
    "f/de_doctor_handover": {"documentDate"},
    "f/en_rail_receipt": {"documentDate"},
    "f/fr_health_tax": {"taxYear"},
    "f/it_loan_contract": {"title", "category"},
}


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
    matches = {
        "senderName": sender in fold_texts(labels["senderNames"]),
        "title": title in fold_texts(labels["titles"]),
        "documentDate": format_date(details.document_date) == labels["documentDate"],
        "category": details.category == labels["category"],
        "taxYear": details.tax_year == labels["taxYear"],
        "deadline": format_date(details.deadline) == labels["deadline"],
    }
    missed_fields = {field for field, is_match in matches.items() if not is_match}
    assert not extraction.slips
    assert missed_fields == MISSED_FIELDS.get(document.name, set())
