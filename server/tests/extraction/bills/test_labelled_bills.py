"""The rules on the text layer of each labelled document.

Rendering and decoding codes would take most of the time, so a QR-bill gets its payload directly.
`benchmarks.extraction_accuracy` reads the same documents as whole files, scans and photos.
"""

from contextlib import closing

import pypdfium2 as pdfium
import pytest

from benchmarks.extraction_cases import compare_slips, load_cases
from benchmarks.extraction_samples import render_pages
from couvert.extraction.bills.slips import PageContent
from couvert.extraction.formats.pdf_text_layer import read_text_layer
from tests.extraction.builders import read_slips
from tests.swiss_payments.payloads import create_payload


@pytest.mark.parametrize("case", load_cases(), ids=lambda case: case.name)
def test_document_gives_its_labelled_values(case):
    payloads = (create_payload(amount=case.amount),) if case.kind == "qr" else ()
    with closing(pdfium.PdfDocument(render_pages(case.html))) as pdf:
        slips = read_slips(PageContent(read_text_layer(pdf[0]), payloads))

    assert [metric for metric, is_correct in compare_slips(case, slips) if not is_correct] == []
