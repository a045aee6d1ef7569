"""Turns an evenly lit page into dark text on white, at the size that Tesseract reads best."""

import cv2
import numpy as np
from cv2.typing import MatLike

from couvert.extraction.imaging.filters import (
    WHITE,
    apply_morphology,
    create_dark_mask,
    find_outlines,
    reduce_image,
    remove_shadows,
    scale_image,
)

# The sizes below are pixels at 200 dpi, about 8 a millimetre.
_MAX_STROKE_WIDTH = 28
_MIN_BANNER_WIDTH = 150
_MIN_BANNER_HEIGHT = 28
_MIN_RULE_LENGTH = 81
_MIN_DASHED_RULE_LENGTH = 201
_MAX_RULE_THICKNESS = 7
_MAX_DASH_GAP = 9
_MIN_ROW_HEIGHT = 31
_MIN_LETTER_HEIGHT = 8
_MIN_LETTER_AREA = 24
_MAX_LETTER_SIZE = 150
_MAX_USUAL_LETTER_SIZE = 24
_MIN_LETTER_COUNT = 20

_MAX_BANNER_BRIGHTNESS = 170
_MAX_DARK_MODE_BRIGHTNESS = 140
_MAX_DARK_MODE_DEVIATION = 6
_MIN_BANNER_FILL = 0.65
_MAX_RULE_BRIGHTNESS = 200
_MIN_CONTRAST = 60


def isolate_text(page: MatLike) -> MatLike:
    """Return the grayscale `page` without shaded areas, and with light text inverted."""
    return _stretch_contrast(remove_shadows(_invert_banners(page), _MAX_STROKE_WIDTH))


def limit_text_size(page: MatLike) -> MatLike:
    """Scale `page` down if its text is far larger than a letter's, as on a till receipt."""
    statistics = cv2.connectedComponentsWithStats(create_dark_mask(reduce_image(page, 2)))[2]
    sizes = 2 * np.maximum(statistics[1:, cv2.CC_STAT_WIDTH], statistics[1:, cv2.CC_STAT_HEIGHT])
    sizes = sizes[(sizes >= _MIN_LETTER_HEIGHT) & (sizes <= _MAX_LETTER_SIZE)]
    if len(sizes) < _MIN_LETTER_COUNT:
        return page
    scale = _MAX_USUAL_LETTER_SIZE / float(np.percentile(sizes, 40))
    return scale_image(page, scale) if scale < 1 else page


def is_dark_mode(page: MatLike) -> bool:
    """Return whether most of `page` is one dark level, with light text on it."""
    sample = np.asarray(page[::8, ::8], np.int16)
    ground = np.median(sample)
    is_even = np.mean(np.abs(sample - ground) <= _MAX_DARK_MODE_DEVIATION) >= 0.5
    return bool(ground <= _MAX_DARK_MODE_BRIGHTNESS and is_even and _has_light_text(page))


def _has_light_text(page: MatLike) -> bool:
    """Return whether most marks are lighter than their surroundings."""
    reduced = reduce_image(page, 4)
    deviation = cv2.subtract(reduced, cv2.medianBlur(reduced, 21), dtype=cv2.CV_32F)
    return cv2.mean(cv2.pow(deviation, 3))[0] > 0


def erase_rules(page: MatLike) -> MatLike:
    """Remove table borders and feeder streaks, which Tesseract merges with nearby letters."""
    dark_mask = cv2.threshold(page, _MAX_RULE_BRIGHTNESS, WHITE, cv2.THRESH_BINARY_INV)[1]
    without_dashes = apply_morphology(dark_mask, cv2.MORPH_CLOSE, _MAX_DASH_GAP, 1)
    horizontal = cv2.max(
        _find_horizontal_strokes(dark_mask, _MIN_RULE_LENGTH),
        # The feet of a row of digits look like a short dashed line.
        _find_horizontal_strokes(without_dashes, _MIN_DASHED_RULE_LENGTH),
    )
    vertical = cv2.transpose(_find_horizontal_strokes(cv2.transpose(dark_mask), _MIN_ROW_HEIGHT))
    # The stem of a large letter is as tall as a cell border, but is not part of a long outline.
    strokes = apply_morphology(cv2.max(horizontal, vertical), cv2.MORPH_DILATE, 3, 3)
    for outline in find_outlines(apply_morphology(strokes, cv2.MORPH_DILATE, 7, 7)):
        if max(cv2.boundingRect(outline)[2:]) < _MIN_RULE_LENGTH:
            cv2.fillPoly(strokes, [outline], [0])
    return cv2.max(page, strokes)


def erase_speckles(page: MatLike) -> MatLike:
    """Remove dust and dithering. Points and accents stay, since they are beside a letter."""
    dark_mask = cv2.threshold(page, _MAX_RULE_BRIGHTNESS, WHITE, cv2.THRESH_BINARY_INV)[1]
    _, labels, statistics, _ = cv2.connectedComponentsWithStats(dark_mask)
    is_letter = (statistics[:, cv2.CC_STAT_HEIGHT] >= _MIN_LETTER_HEIGHT) & (
        statistics[:, cv2.CC_STAT_AREA] >= _MIN_LETTER_AREA
    )
    is_letter[0] = False  # The background.
    letter_mask = is_letter.astype(np.uint8)[np.asarray(labels, np.int32)]
    text_mask = apply_morphology(letter_mask, cv2.MORPH_DILATE, 27, 15)
    return np.where(text_mask, page, WHITE)


def _find_horizontal_strokes(mask: MatLike, min_length: int) -> MatLike:
    # A blurred line of text is as long as a rule, but thicker.
    thin_mask = apply_morphology(mask, cv2.MORPH_TOPHAT, _MAX_RULE_THICKNESS, _MAX_RULE_THICKNESS)
    return apply_morphology(thin_mask, cv2.MORPH_OPEN, min_length, 1)


def _invert_banners(page: MatLike) -> MatLike:
    """Invert dark bars, such as table headings with white text."""
    page = page.copy()
    dark_mask = cv2.threshold(page, _MAX_BANNER_BRIGHTNESS, WHITE, cv2.THRESH_BINARY_INV)[1]
    dark_mask = apply_morphology(dark_mask, cv2.MORPH_OPEN, 5, 5)
    for outline in find_outlines(dark_mask):
        short_side, long_side = sorted(cv2.minAreaRect(outline)[1])
        if short_side < _MIN_BANNER_HEIGHT or long_side < _MIN_BANNER_WIDTH:
            continue
        left, top, width, height = cv2.boundingRect(outline)
        region = np.s_[top : top + height, left : left + width]
        hull = cv2.convexHull(outline) - (left, top)
        inside = cv2.fillConvexPoly(np.zeros((height, width), np.uint8), hull, [1]) > 0
        if np.count_nonzero(dark_mask[region][inside]) < _MIN_BANNER_FILL * short_side * long_side:
            continue
        ground = _get_percentile(page[region][inside], 50)
        # A hard shadow or a tinted box has dark text.
        if _has_light_text(np.where(inside, page[region], np.uint8(ground))):
            gain = WHITE / max(1, WHITE - ground)
            page[region][inside] = ((WHITE - page[region][inside]) * gain).clip(0, WHITE)
            cv2.polylines(
                page, [cv2.convexHull(outline)], isClosed=True, color=[WHITE], thickness=7
            )
    return page


def _stretch_contrast(page: MatLike) -> MatLike:
    """Map the print to black, and the paper with its noise to white."""
    sample = np.ascontiguousarray(page[::3, ::3])
    is_dark = create_dark_mask(sample) > 0
    if is_dark.all() or not is_dark.any():
        return np.full_like(page, WHITE)
    white_point = _get_percentile(sample[~is_dark], 10)
    black_point = min(_get_percentile(sample[is_dark], 1), white_point - _MIN_CONTRAST)
    levels = np.interp(np.arange(WHITE + 1), (black_point, white_point), (0, WHITE))
    return cv2.LUT(page, levels.astype(np.uint8))


def _get_percentile(pixels: MatLike, percent: int) -> float:
    return float(np.percentile(np.asarray(pixels, np.uint8), percent))
