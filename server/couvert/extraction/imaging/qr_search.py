"""Finds the QR codes of a page, including those that decode only after a repair."""

from collections.abc import Iterator

import cv2
from cv2.typing import MatLike, Rect

from couvert.extraction.imaging.filters import (
    apply_morphology,
    create_dark_mask,
    find_outlines,
    get_scale_for_area,
    remove_shadows,
    scale_image,
)
from couvert.extraction.imaging.qr_decoding import QrCode, decode_qr_codes

# At this size a millimetre of an A4 page is two to three pixels.
_OVERVIEW_PIXELS = 400_000
_OVERVIEW_FEATURE_SIZE = 40
_MAX_MODULE_GAP = 7
_MIN_CODE_SIZE = 35
_MAX_ASPECT_RATIO = 1.8
_MIN_DARK_SHARE = 0.35
_MAX_CANDIDATE_COUNT = 4
_REPAIR_SIZES = (700, 1000, 500)


def find_qr_codes(page: MatLike) -> list[QrCode]:
    """Return the QR codes of the grayscale `page`, from top to bottom."""
    codes = decode_qr_codes(page)
    for region in _find_candidate_regions(page):
        if not any(_contains_code(region, code) for code in codes):
            codes += _decode_region(page, region)
    return sorted(codes, key=lambda code: code.upright_top)


def _find_candidate_regions(page: MatLike) -> list[Rect]:
    """Return the largest regions of `page` that are roughly square and densely printed."""
    reduction = max(1, round(1 / get_scale_for_area(page, _OVERVIEW_PIXELS)))
    overview = remove_shadows(scale_image(page, 1 / reduction), _OVERVIEW_FEATURE_SIZE)
    dark_mask = create_dark_mask(overview)
    blocks = apply_morphology(dark_mask, cv2.MORPH_CLOSE, _MAX_MODULE_GAP, _MAX_MODULE_GAP)
    blocks = apply_morphology(blocks, cv2.MORPH_OPEN, _MIN_CODE_SIZE, _MIN_CODE_SIZE)
    regions: list[Rect] = []
    for outline in sorted(find_outlines(blocks), key=cv2.contourArea, reverse=True):
        left, top, width, height = cv2.boundingRect(outline)
        dark_count = cv2.countNonZero(dark_mask[top : top + height, left : left + width])
        is_square = max(width, height) <= _MAX_ASPECT_RATIO * min(width, height)
        if is_square and dark_count >= _MIN_DARK_SHARE * cv2.contourArea(outline):
            regions.append([value * reduction for value in (left, top, width, height)])
    return regions[:_MAX_CANDIDATE_COUNT]


def _contains_code(region: Rect, code: QrCode) -> bool:
    left, top, width, height = region
    center_x, center_y = (sum(values) / 4 for values in zip(*code.corners, strict=True))
    return bool(left <= center_x <= left + width and top <= center_y <= top + height)


def _decode_region(page: MatLike, region: Rect) -> list[QrCode]:
    left, top, width, height = region
    margin = max(width, height) // 6
    crop_left, crop_top = max(0, left - margin), max(0, top - margin)
    crop = page[crop_top : top + height + margin, crop_left : left + width + margin]
    crop = remove_shadows(crop, margin)
    for size in _REPAIR_SIZES:
        scale = size / max(crop.shape)
        for repaired in _iterate_repairs(scale_image(crop, scale)):
            for code in decode_qr_codes(repaired):
                corners = [(crop_left + x / scale, crop_top + y / scale) for x, y in code.corners]
                return [QrCode(code.payload, tuple(corners))]
    return []


def _iterate_repairs(crop: MatLike) -> Iterator[MatLike]:
    yield crop
    yield cv2.addWeighted(crop, 2.5, cv2.GaussianBlur(crop, (0, 0), 4), -1.5, 0)  # Soft focus.
    yield cv2.GaussianBlur(crop, (0, 0), 1.5)  # Noise and dithering.
    yield apply_morphology(crop, cv2.MORPH_DILATE, 3, 3)  # Toner spread.
    yield apply_morphology(crop, cv2.MORPH_ERODE, 3, 3)  # Faded print.
    yield cv2.medianBlur(crop, 5)  # Feeder streaks.
