"""Finds the QR codes of a page, including those that decode only after a repair."""

from collections.abc import Iterator

import cv2
import numpy as np
from cv2.typing import MatLike, Rect

from couvert.extraction.imaging.filters import (
    apply_morphology,
    create_dark_mask,
    find_outlines,
    get_reduction_for_area,
    reduce_image,
    remove_shadows,
    scale_image,
    sharpen_image,
)
from couvert.extraction.imaging.qr_decoding import QrCode, decode_qr_codes
from couvert.extraction.imaging.qr_flattening import flatten_code
from couvert.swiss_payments.qr_payload import parse_qr_payload

# At this size a millimetre of an A4 page is two to three pixels.
_OVERVIEW_PIXELS = 400_000
_OVERVIEW_FEATURE_SIZE = 40
_MAX_MODULE_GAP = 7

# Relative to the square root of the image area. On a full A4 page the code has 0.18.
_MIN_CODE_SIZE = 0.07
_MAX_ASPECT_RATIO = 1.8
_MIN_DARK_SHARE = 0.2
_MIN_TRANSITION_SHARE = 0.08
_MAX_CANDIDATE_COUNT = 3
_REPAIR_SIZES = (700, 1000, 500)


def find_qr_codes(page: MatLike, *, has_raster_content: bool = True) -> list[QrCode]:
    """Return the QR codes of the grayscale `page`, from top to bottom."""
    codes = decode_qr_codes(page)
    # Vector codes cannot be damaged. They fail only if they are too small, and then all do.
    has_bill = any(parse_qr_payload(code.payload) for code in codes)
    for region in _find_candidate_regions(page) if has_raster_content or not has_bill else []:
        if not any(_contains_code(region, code) for code in codes):
            codes += _decode_region(page, region)
    return sorted(codes, key=lambda code: code.upright_top)


def _find_candidate_regions(page: MatLike) -> list[Rect]:
    """Return the largest regions of `page` that are roughly square and densely printed."""
    reduction = get_reduction_for_area(page, _OVERVIEW_PIXELS)
    overview = remove_shadows(reduce_image(page, reduction), _OVERVIEW_FEATURE_SIZE)
    dark_mask = create_dark_mask(overview)
    blocks = apply_morphology(dark_mask, cv2.MORPH_CLOSE, _MAX_MODULE_GAP, _MAX_MODULE_GAP)
    min_size = round(_MIN_CODE_SIZE * overview.size**0.5) | 1
    blocks = apply_morphology(blocks, cv2.MORPH_OPEN, min_size, min_size)
    regions: list[Rect] = []
    for outline in sorted(find_outlines(blocks), key=cv2.contourArea, reverse=True):
        left, top, width, height = cv2.boundingRect(outline)
        is_square = max(width, height) <= _MAX_ASPECT_RATIO * min(width, height)
        if is_square and _has_module_pattern(dark_mask[top : top + height, left : left + width]):
            regions.append([value * reduction for value in (left, top, width, height)])
    return regions[:_MAX_CANDIDATE_COUNT]


def _has_module_pattern(dark_mask: MatLike) -> bool:
    """Return whether `dark_mask` can be a code. Text has blank rows; a picture is smoother."""
    height, width = dark_mask.shape
    center = dark_mask[height // 4 : -height // 4, width // 4 : -width // 4] > 0
    return min(center.shape) > _MAX_MODULE_GAP and all(
        np.diff(center, axis=axis).mean() >= _MIN_TRANSITION_SHARE
        and np.percentile(center.mean(axis=axis), 20) >= _MIN_DARK_SHARE
        for axis in (0, 1)
    )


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
    for repaired in _iterate_repairs(crop):
        scale = len(repaired) / len(crop)
        for code in decode_qr_codes(repaired):
            corners = [(crop_left + x / scale, crop_top + y / scale) for x, y in code.corners]
            return [QrCode(code.payload, tuple(corners))]
    return []


def _iterate_repairs(crop: MatLike) -> Iterator[MatLike]:
    for size in _REPAIR_SIZES:
        code = scale_image(crop, size / max(crop.shape))
        yield code
        yield sharpen_image(code, radius=4, amount=1.5)  # Soft focus.
        yield cv2.GaussianBlur(code, (0, 0), 1.5)  # Noise and dithering.
        yield apply_morphology(code, cv2.MORPH_DILATE, 3, 3)  # Toner spread.
        yield apply_morphology(code, cv2.MORPH_ERODE, 3, 3)  # Faded print.
        yield cv2.medianBlur(code, 5)  # Feeder streaks.
    for window_modules in (2, 4):
        yield flatten_code(scale_image(crop, _REPAIR_SIZES[0] / max(crop.shape)), window_modules)
