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
_MIN_STRAIGHT_LENGTH = 21
_MAX_GAP = 61
_MAX_FOLD_COUNT = 3
_MIN_PICTURE_EDGE_SHARE = 0.3

# Steps are differences of the natural logarithm of brightness.
_MIN_EDGE_STEP = 0.045
_MIN_EDGE_SHARPNESS = 0.68
_MAX_SHADOW_HUE_STEP = 0.3
_MAX_PAPER_STEP = 0.17
_MIN_SHADOW_BRIGHTNESS = 0.2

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
    light = _interpolate_pixels(background, is_paper) / _get_paper_tint(background[is_paper])
    # Where the estimate is too dark, it would bleach the text.
    light = np.clip(np.maximum(light, background) * _WHITE_POINT, 1, WHITE).astype(np.uint8)
    lit = cv2.divide(page, cv2.resize(light, page.shape[1::-1]), scale=WHITE)
    levels = np.interp(np.arange(WHITE + 1), (_BLACK_POINT * WHITE, WHITE), (0, WHITE))
    return LitPage(cv2.LUT(lit, levels.astype(np.uint8)), float(is_paper.mean()))


def _find_paper(background: MatLike) -> Mask:
    """Return where `background`, a page without its text, shows paper in light or shadow."""
    brightness = convert_to_gray(background).astype(np.float32)
    logarithm = np.log(np.atleast_3d(background) + np.float32(16))
    edges = _bridge_gaps(_find_sharp_edges(logarithm))
    labels = np.asarray(cv2.connectedComponents(1 - edges, connectivity=4)[1], np.intp)
    weights = np.bincount(labels.ravel(), np.square(brightness).ravel())
    if not weights[1:].any():
        return np.zeros(labels.shape, bool)
    main_label = weights[1:].argmax() + 1
    labels[_fill_printed_areas(edges, labels == main_label) > 0] = 0
    is_main_region = labels == main_label
    if not is_main_region.any():
        return np.asarray(is_main_region)

    hue = logarithm - logarithm.mean(axis=2, keepdims=True)
    paper_hue = np.median(hue[is_main_region][::16], axis=0)
    has_paper_hue = np.abs(hue - paper_hue).max(axis=2) <= _MAX_SHADOW_HUE_STEP
    is_light_enough = brightness >= _MIN_SHADOW_BRIGHTNESS * np.median(brightness[is_main_region])
    is_in_paper_region = _add_similar_regions(is_main_region, labels, brightness)
    return np.asarray(is_in_paper_region & has_paper_hue & is_light_enough)


def _add_similar_regions(is_paper: Mask, labels: NDArray[np.intp], brightness: MatLike) -> Mask:
    """Add the regions beyond folds and banners that are as bright as the paper where they meet."""
    for _ in range(_MAX_FOLD_COUNT):
        is_candidate = (labels > 0) & ~is_paper
        steps = np.log((_interpolate_pixels(brightness, is_paper) + 1) / (brightness + 1))
        distances = cv2.distanceTransform(np.asarray(~is_paper, np.uint8), cv2.DIST_L1, 3)
        # Only the part of a region that is nearest to the paper counts, since shadows differ.
        weights = (distances[is_candidate] + 1.0) ** -3
        step_sums, weight_sums = (
            np.bincount(labels[is_candidate], values, minlength=labels.max() + 1)
            for values in (steps[is_candidate] * weights, weights)
        )
        is_similar = (step_sums < _MAX_PAPER_STEP * weight_sums)[labels]
        if not is_similar.any():
            break
        is_paper = is_paper | is_similar
    return is_paper


def _find_sharp_edges(logarithm: MatLike) -> MatLike:
    """Return a mask of the steps that are complete within three pixels, in any channel."""
    near, far = (
        np.atleast_3d(apply_morphology(logarithm, cv2.MORPH_GRADIENT, size, size))
        for size in (3, _EDGE_CONTEXT)
    )
    is_edge = (near >= _MIN_EDGE_STEP) & (near >= _MIN_EDGE_SHARPNESS * far)
    return apply_morphology(np.asarray(is_edge.any(axis=2), np.uint8), cv2.MORPH_DILATE, 3, 3)


def _bridge_gaps(edges: MatLike) -> MatLike:
    """Continue straight edges where the border of a shadow crosses and hides them."""
    # The padding keeps an edge from being continued to the border of the page.
    padded = np.pad(edges, _MAX_GAP)
    horizontal = _bridge_horizontal_gaps(padded)
    vertical = cv2.transpose(_bridge_horizontal_gaps(cv2.transpose(padded)))
    return cv2.max(edges, cv2.max(horizontal, vertical)[_MAX_GAP:-_MAX_GAP, _MAX_GAP:-_MAX_GAP])


def _bridge_horizontal_gaps(edges: MatLike) -> MatLike:
    straight_edges = apply_morphology(edges, cv2.MORPH_OPEN, _MIN_STRAIGHT_LENGTH, 1)
    straight_edges = apply_morphology(straight_edges, cv2.MORPH_DILATE, 3, 3)
    return apply_morphology(straight_edges, cv2.MORPH_CLOSE, _MAX_GAP, 3)


def _fill_printed_areas(edges: MatLike, is_main_region: Mask) -> MatLike:
    """Fill the convex hull of each edge, so that a gap in a photograph's outline does no harm."""
    height, width = edges.shape
    filled = edges.copy()
    connected_edges = apply_morphology(edges, cv2.MORPH_CLOSE, _EDGE_CONTEXT, _EDGE_CONTEXT)
    for outline in cv2.findContours(connected_edges, cv2.RETR_LIST, cv2.CHAIN_APPROX_SIMPLE)[0]:
        left, top, outline_width, outline_height = cv2.boundingRect(outline)
        if outline_width < _MIN_PRINTED_SIZE:
            continue
        hull = cv2.fillConvexPoly(np.zeros_like(edges), cv2.convexHull(outline), [1])
        # The edge of the sheet, and a frame around the page, enclose mostly bare paper.
        if np.count_nonzero(hull[is_main_region]) > np.count_nonzero(is_main_region) / 2:
            continue
        margin = min(left, top, width - left - outline_width, height - top - outline_height)
        if margin > 1 or cv2.mean(edges, hull)[0] >= _MIN_PICTURE_EDGE_SHARE:
            filled = cv2.max(filled, hull)
    return filled


def _interpolate_pixels(image: MatLike, is_known: Mask) -> NDArray[np.float32]:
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
