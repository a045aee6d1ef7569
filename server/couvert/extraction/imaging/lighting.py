"""Removes the shadows and the colour cast of a page, and keeps what is printed on it.

Light changes gradually, whereas printed areas such as banners and photographs have sharp edges.
The light is therefore measured on the bare paper, and interpolated across everything else.
"""

from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

from couvert.extraction.imaging.filters import (
    WHITE,
    apply_morphology,
    convert_to_gray,
    reduce_image,
)

# The sizes below are pixels of a page at 200 dpi after this reduction, about two a millimetre.
_REDUCTION = 4
_MAX_STROKE_WIDTH = 7
_EDGE_CONTEXT = 9
_MIN_PRINTED_SIZE = 12

# Steps are differences of the natural logarithm of brightness.
_MIN_EDGE_STEP = 0.045
_MIN_EDGE_SHARPNESS = 0.68
_MAX_SHADOW_HUE_STEP = 0.3
_MAX_PAPER_STEP = 0.2

# The white point is just below the paper, which removes its noise and keeps pencil marks.
_WHITE_POINT = 0.95
_BLACK_POINT = 0.08
# A lamp tints a photo of white paper up to this saturation. A scanner's light is bright and even.
_MAX_LAMP_SATURATION = 0.45
_MAX_SCANNER_SATURATION = 0.06
_MIN_SCANNER_BRIGHTNESS = 235

Mask = NDArray[np.bool_]


@dataclass(frozen=True)
class LitPage:
    """An evenly lit page. `paper_share` is the part of it that is bare paper or text."""

    pixels: MatLike
    paper_share: float


def correct_lighting(page: MatLike) -> LitPage:
    """Return the RGB or grayscale `page`, at about 200 dpi, as if a scanner had lit it."""
    reduced = reduce_image(page, _REDUCTION)
    background = apply_morphology(reduced, cv2.MORPH_CLOSE, _MAX_STROKE_WIDTH, _MAX_STROKE_WIDTH)
    is_paper = _find_paper(background)
    if not is_paper.any():
        return LitPage(page, paper_share=0)
    light = _interpolate(background, is_paper) / _get_paper_tint(background[is_paper])
    light = np.clip(light * _WHITE_POINT, 1, WHITE).astype(np.uint8)
    lit = cv2.divide(page, cv2.resize(light, page.shape[1::-1]), scale=WHITE)
    levels = np.interp(np.arange(WHITE + 1), (_BLACK_POINT * WHITE, WHITE), (0, WHITE))
    return LitPage(cv2.LUT(lit, levels.astype(np.uint8)), float(is_paper.mean()))


def _find_paper(background: MatLike) -> Mask:
    """Return where `background`, a page without its text, shows paper in light or shadow."""
    brightness = convert_to_gray(background).astype(np.float32)
    logarithm = np.log(np.atleast_3d(background) + np.float32(16))
    edges = _find_sharp_edges(logarithm)
    labels = np.asarray(cv2.connectedComponents(1 - edges, connectivity=4)[1], np.intp)
    labels[_fill_printed_areas(edges) > 0] = 0
    weights = np.bincount(labels.ravel(), np.square(brightness).ravel())
    if not weights[1:].any():
        return np.zeros(labels.shape, bool)
    is_main_region = labels == weights[1:].argmax() + 1

    hue = logarithm - logarithm.mean(axis=2, keepdims=True)
    paper_hue = np.median(hue[is_main_region][::16], axis=0)
    has_paper_hue = np.abs(hue - paper_hue).max(axis=2) <= _MAX_SHADOW_HUE_STEP
    # A banner can divide the paper into several regions.
    steps = np.log((_interpolate(brightness, is_main_region) + 1) / (brightness + 1))
    mean_steps = np.bincount(labels.ravel(), steps.ravel()) / np.bincount(labels.ravel()).clip(1)
    return np.asarray((mean_steps <= _MAX_PAPER_STEP)[labels] & (labels > 0) & has_paper_hue)


def _find_sharp_edges(logarithm: MatLike) -> MatLike:
    """Return a mask of the steps that are complete within three pixels, in any channel."""
    near, far = (
        np.atleast_3d(apply_morphology(logarithm, cv2.MORPH_GRADIENT, size, size))
        for size in (3, _EDGE_CONTEXT)
    )
    is_edge = (near >= _MIN_EDGE_STEP) & (near >= _MIN_EDGE_SHARPNESS * far)
    return apply_morphology(np.asarray(is_edge.any(axis=2), np.uint8), cv2.MORPH_DILATE, 3, 3)


def _fill_printed_areas(edges: MatLike) -> MatLike:
    """Fill the convex hull of each edge, so that a gap in a photograph's outline does no harm."""
    height, width = edges.shape
    filled = edges.copy()
    connected_edges = apply_morphology(edges, cv2.MORPH_CLOSE, _EDGE_CONTEXT, _EDGE_CONTEXT)
    for outline in cv2.findContours(connected_edges, cv2.RETR_LIST, cv2.CHAIN_APPROX_SIMPLE)[0]:
        left, top, outline_width, outline_height = cv2.boundingRect(outline)
        # An outline that reaches the border can be the edge of the sheet or of a hard shadow.
        margin = min(left, top, width - left - outline_width, height - top - outline_height)
        is_page_sized = outline_width * outline_height > edges.size / 2
        if margin > 1 and not is_page_sized and outline_width >= _MIN_PRINTED_SIZE:
            cv2.fillConvexPoly(filled, cv2.convexHull(outline), [1])
    return filled


def _interpolate(image: MatLike, is_known: Mask) -> NDArray[np.float32]:
    """Return `image` with the pixels outside `is_known` filled in smoothly from those inside."""
    weights = is_known.astype(np.float32)
    weights = np.dstack([weights] * 3) if image.ndim == 3 else weights
    return _fill_gaps(np.asarray(image * weights, np.float32), weights)


def _fill_gaps(weighted: NDArray[np.float32], weights: NDArray[np.float32]) -> NDArray[np.float32]:
    if max(weights.shape[:2]) <= 2:
        mean = weighted.sum(axis=(0, 1)) / weights.sum(axis=(0, 1))
        return np.broadcast_to(mean, weighted.shape).copy()
    coarse = _fill_gaps(
        *(np.asarray(cv2.pyrDown(part), np.float32) for part in (weighted, weights))
    )
    return np.asarray(weighted + (1 - weights) * cv2.resize(coarse, weights.shape[1::-1]))


def _get_paper_tint(paper_pixels: MatLike) -> NDArray[np.float32] | float:
    """Return the factor of each channel that coloured paper keeps, or 1 for white paper."""
    sample = np.asarray(paper_pixels[::16], np.uint8)
    darkest, color = np.percentile(sample.reshape(len(sample), -1), (5, 75), axis=0) + 1
    is_scanned = darkest.max() >= _MIN_SCANNER_BRIGHTNESS
    max_saturation = _MAX_SCANNER_SATURATION if is_scanned else _MAX_LAMP_SATURATION
    tint = np.asarray(color / color.max(), np.float32)
    return tint if 1 - tint.min() > max_saturation else 1
