"""Reads the text of a scanned or photographed page in any orientation."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

import cv2
import numpy as np
from cv2.typing import MatLike

from couvert.extraction.imaging.filters import (
    WHITE,
    convert_to_gray,
    get_scale_for_area,
    scale_image,
)
from couvert.extraction.imaging.lighting import LitPage, correct_lighting
from couvert.extraction.imaging.orientation import turn_upright
from couvert.extraction.imaging.page_cleanup import is_dark_mode, isolate_text, limit_text_size
from couvert.extraction.imaging.qr_decoding import QrCode
from couvert.extraction.imaging.recognition import recognize_text
from couvert.extraction.imaging.sheet import Corners, cut_out_sheet, find_sheet
from couvert.extraction.imaging.skew import rotate_page
from couvert.extraction.imaging.tesseract import Word
from couvert.extraction.imaging.type_metrics import mark_bold_words, split_into_runs
from couvert.extraction.layout import PageText, TextBox, group_into_rows, merge_words

_PAGE_PIXELS = 1654 * 2339  # An A4 page at 200 dpi.
_MAX_UPSCALE = 2

_MIN_LEGIBLE_CONFIDENCE = 70
_MIN_LEGIBLE_LENGTH = 3
_MIN_LEGIBLE_SHARE = 0.15
# A picture is paper if it has one of these pairs: legible words, and share of bare paper.
_MIN_PAPER_EVIDENCE = ((25, 0.15), (8, 0.4))
_MIN_BLANK_PAPER_SHARE = 0.8
_MIN_BLANK_PAPER_BRIGHTNESS = 200


@dataclass(frozen=True)
class PageReading:
    """What OCR makes of a picture.

    Attributes:
        page_text: Its boxes are those of the upright, straight sheet.
        clean_image: The sheet, upright, straight and evenly lit. None if the picture is not paper.
        quarter_turns: The counter-clockwise turns that made the picture upright.
    """

    page_text: PageText
    clean_image: MatLike | None
    quarter_turns: int


def read_page_image(picture: MatLike, codes: Sequence[QrCode]) -> PageReading:
    """Read the RGB or grayscale `picture`. `codes` are its decoded QR codes."""
    corners = find_sheet(picture)
    sheet, matrix = _extract_sheet(picture, corners)
    is_inverted = is_dark_mode(convert_to_gray(sheet))
    lit_page = correct_lighting(cv2.bitwise_not(sheet) if is_inverted else sheet)

    text_image = isolate_text(_erase_codes(convert_to_gray(lit_page.pixels), codes, matrix))
    upright = turn_upright(limit_text_size(text_image), codes[-1].quarter_turns if codes else 0)
    lines = recognize_text(upright.pixels, upright.sample_text)
    legible_count = sum(_is_legible(word) for line in lines for word in line)

    may_be_blank = corners is not None or bool(codes) or _is_white(sheet)
    if is_inverted or not _is_paper(lit_page, legible_count, may_be_blank):
        # Grass, gravel and the like are read as hundreds of illegible words.
        has_text = legible_count >= _MIN_LEGIBLE_SHARE * sum(map(len, lines))
        page_text = _lay_out_lines(upright.pixels, lines if has_text else [])
        return PageReading(page_text, None, upright.quarter_turns)
    turned_page = np.ascontiguousarray(np.rot90(lit_page.pixels, upright.quarter_turns))
    clean_image = rotate_page(turned_page, upright.skew_degrees) if legible_count else turned_page
    return PageReading(_lay_out_lines(upright.pixels, lines), clean_image, upright.quarter_turns)


def read_image_text(image: MatLike) -> PageText:
    """Read the upright grayscale `image`, such as a logo. At 200 to 300 dpi it reads best."""
    page = isolate_text(cv2.bitwise_not(image) if is_dark_mode(image) else image)
    return _lay_out_lines(page, recognize_text(page, sample_text=""))


def _extract_sheet(picture: MatLike, corners: Corners | None) -> tuple[MatLike, MatLike]:
    """Return the sheet at about 200 dpi, and the matrix that maps points of `picture` onto it."""
    sheet, matrix = (picture, np.eye(3)) if corners is None else cut_out_sheet(picture, corners)
    scale = min(_MAX_UPSCALE, round(get_scale_for_area(sheet, _PAGE_PIXELS), 2))
    return scale_image(sheet, scale), np.diag([scale, scale, 1]) @ matrix


def _erase_codes(page: MatLike, codes: Sequence[QrCode], matrix: MatLike) -> MatLike:
    """Return `page` without `codes`, whose corners `matrix` maps onto it."""
    page = page.copy()
    for code in codes:
        corners = cv2.perspectiveTransform(np.array([code.corners], np.float32), matrix)[0]
        center = corners.mean(axis=0)
        cv2.fillConvexPoly(page, (center + 1.04 * (corners - center)).astype(np.int32), [WHITE])
    return page


def _is_legible(word: Word) -> bool:
    return word.confidence >= _MIN_LEGIBLE_CONFIDENCE and len(word.box.text) >= _MIN_LEGIBLE_LENGTH


def _is_white(sheet: MatLike) -> bool:
    sample = np.asarray(sheet[::8, ::8], np.uint8)
    return bool(np.percentile(sample, 25) >= _MIN_BLANK_PAPER_BRIGHTNESS)


def _is_paper(lit_page: LitPage, legible_count: int, may_be_blank: bool) -> bool:
    share = lit_page.paper_share
    return (may_be_blank and share >= _MIN_BLANK_PAPER_SHARE) or any(
        legible_count >= min_count and share >= min_share
        for min_count, min_share in _MIN_PAPER_EVIDENCE
    )


def _lay_out_lines(page: MatLike, lines: Sequence[list[Word]]) -> PageText:
    """Return the text of `lines` row by row, with two spaces between the cells of a row."""
    runs = [run for line in lines for run in split_into_runs([word.box for word in line])]
    words_by_run: dict[TextBox, list[TextBox]] = {
        replace(run[0], right=run[-1].right): run for run in mark_bold_words(page, runs)
    }
    rows = [
        [word for run in row for word in words_by_run[run]] for row in group_into_rows(words_by_run)
    ]
    text = "\n".join("  ".join(cell.text for cell in merge_words(row)) for row in rows)
    height, width = page.shape
    return PageText(text, (word for row in rows for word in row), width=width, height=height)
