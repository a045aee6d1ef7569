"""Enlarges the pages of a rendition around content that overflows them."""

from contextlib import closing
from io import BytesIO

import pypdfium2 as pdfium

_MARGIN_POINTS = 36
# PDF viewers need not support a longer page edge.
_MAX_EDGE_POINTS = 14_400


def fit_pages_to_content(pdf: bytes) -> bytes:
    """Return `pdf` with all content inside its pages. A viewer scales a larger page to fit."""
    with closing(pdfium.PdfDocument(pdf)) as document:
        enlarged_pages = [page for page in document if _enlarge_page(page)]
        if not enlarged_pages:
            return pdf
        output = BytesIO()
        document.save(output)
    return output.getvalue()


def _enlarge_page(page: pdfium.PdfPage) -> bool:
    """Keep a margin around every object of `page`, and return whether that enlarged it."""
    left, bottom, right, top = media_box = page.get_mediabox()
    for page_object in page.get_objects(max_depth=1):
        object_left, object_bottom, object_right, object_top = page_object.get_bounds()
        left = min(left, object_left - _MARGIN_POINTS)
        bottom = min(bottom, object_bottom - _MARGIN_POINTS)
        right = max(right, object_right + _MARGIN_POINTS)
        top = max(top, object_top + _MARGIN_POINTS)
    if (left, bottom, right, top) == media_box:
        return False
    box = (left, max(bottom, top - _MAX_EDGE_POINTS), min(right, left + _MAX_EDGE_POINTS), top)
    for set_box in (page.set_mediabox, page.set_bleedbox, page.set_trimbox):
        set_box(*box)
    return True
