"""Corrects the perspective of a photo and the skew of a scan."""

import math

import cv2
import numpy as np
from cv2.typing import MatLike

from couvert.extraction.imaging.filters import (
    WHITE,
    apply_morphology,
    create_dark_mask,
    get_reduction_for_area,
    reduce_image,
)

_OVERVIEW_PIXELS = 250_000
_MIN_SHEET_SHARE = 0.25
_MAX_OUTSIDE_PRINT_SHARE = 0.002
_MIN_PRINT_CONTRAST = 40
_MAX_CORNER_DEVIATION_DEGREES = 18
_MAX_SKEW_DEGREES = 20
_MIN_SKEW_DEGREES = 0.15
_MAX_SAMPLE_COUNT = 20_000


def crop_to_sheet(photo: MatLike) -> MatLike:
    """Return the sheet of paper in `photo` as a rectangle, or `photo` if it shows no outline."""
    reduction = get_reduction_for_area(photo, _OVERVIEW_PIXELS)
    overview_corners = _find_sheet_corners(reduce_image(photo, reduction))
    if overview_corners is None:
        return photo
    corners = overview_corners.astype(np.float32) * reduction
    top, right, bottom, left = np.linalg.norm(corners - np.roll(corners, -1, axis=0), axis=1)
    width, height = round(max(top, bottom)), round(max(left, right))
    target = np.array([(0, 0), (width, 0), (width, height), (0, height)], np.float32)
    matrix = cv2.getPerspectiveTransform(corners, target)
    return cv2.warpPerspective(photo, matrix, (width, height), borderMode=cv2.BORDER_REPLICATE)


def measure_skew(page: MatLike) -> float:
    """Return the clockwise angle, in degrees, at which the rows of `page` are most distinct."""
    y, x = np.nonzero(create_dark_mask(reduce_image(page, 2)))
    if not len(x):
        return 0
    step = math.ceil(len(x) / _MAX_SAMPLE_COUNT)
    y, x = y[::step], x[::step]

    def get_row_contrast(degrees: float) -> float:
        rows = y * math.cos(math.radians(degrees)) - x * math.sin(math.radians(degrees))
        profile = np.bincount(np.rint(rows - rows.min()).astype(np.intp))
        return float(np.square(np.diff(profile)).sum())

    coarse_angles = sorted(np.arange(-_MAX_SKEW_DEGREES, _MAX_SKEW_DEGREES, 0.5), key=abs)
    coarse_angle = max(coarse_angles, key=get_row_contrast)
    return float(max(coarse_angle + np.array([0, -0.1, 0.1, -0.2, 0.2]), key=get_row_contrast))


def remove_skew(page: MatLike) -> MatLike:
    """Return `page` with horizontal rows, on a canvas that is large enough for its corners."""
    degrees = measure_skew(page)
    if abs(degrees) < _MIN_SKEW_DEGREES:
        return page
    size = np.array(page.shape[::-1])
    matrix = cv2.getRotationMatrix2D((size / 2).tolist(), degrees, 1)
    rotated_size = np.abs(matrix[:, :2]) @ size
    matrix[:, 2] += (rotated_size - size) / 2
    return cv2.warpAffine(
        page, matrix, rotated_size.astype(int).tolist(), flags=cv2.INTER_CUBIC, borderValue=[WHITE]
    )


def _find_sheet_corners(overview: MatLike) -> MatLike | None:
    """Return the corners, clockwise from the top left, of an outline around all the print."""
    without_print = apply_morphology(overview, cv2.MORPH_CLOSE, 9, 9)
    edges = cv2.Canny(cv2.GaussianBlur(without_print, (5, 5), 0), 20, 70)
    edges = apply_morphology(edges, cv2.MORPH_DILATE, 3, 3)
    print_mask = _create_print_mask(overview)
    contours, _ = cv2.findContours(edges, cv2.RETR_LIST, cv2.CHAIN_APPROX_SIMPLE)
    for hull in sorted(map(cv2.convexHull, contours), key=cv2.contourArea, reverse=True):
        if cv2.contourArea(hull) < _MIN_SHEET_SHARE * overview.size:
            break
        tolerance = 0.02 * cv2.arcLength(hull, closed=True)
        corners = cv2.approxPolyDP(hull, tolerance, closed=True).reshape(-1, 2)
        if _is_nearly_rectangular(corners) and _encloses_print(corners, print_mask):
            return np.roll(corners, -corners.sum(axis=1).argmin(), axis=0)
    return None


def _is_nearly_rectangular(corners: MatLike) -> bool:
    """Return whether `corners` outline a whole sheet, not one that a diagonal shadow cuts."""
    sides = np.diff(corners, axis=0, append=corners[:1])
    directions = np.degrees(np.arctan2(sides[:, 1], sides[:, 0]))
    turns = np.diff(directions, append=directions[0]) % 360
    return len(corners) == 4 and bool(np.abs(turns - 90).max() <= _MAX_CORNER_DEVIATION_DEGREES)


def _create_print_mask(overview: MatLike) -> MatLike:
    contrast = apply_morphology(overview, cv2.MORPH_BLACKHAT, 5, 5)
    return cv2.threshold(contrast, _MIN_PRINT_CONTRAST, WHITE, cv2.THRESH_BINARY)[1]


def _encloses_print(corners: MatLike, print_mask: MatLike) -> bool:
    """Return whether `corners` enclose the print. Those of a shaded box or a shadow do not."""
    outside_mask = cv2.fillConvexPoly(print_mask.copy(), corners, [0])
    return cv2.countNonZero(outside_mask) <= _MAX_OUTSIDE_PRINT_SHARE * cv2.countNonZero(print_mask)
