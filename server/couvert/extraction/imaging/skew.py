"""Measures and corrects the skew of a page."""

import math

import cv2
import numpy as np
from cv2.typing import MatLike

from couvert.extraction.imaging.filters import WHITE, create_dark_mask, reduce_image

_MAX_SKEW_DEGREES = 20
_MIN_SKEW_DEGREES = 0.15
_MAX_LETTER_HEIGHT = 30
_MAX_SAMPLE_COUNT = 20_000


def measure_skew(page: MatLike) -> float:
    """Return the clockwise angle, in degrees, at which the rows of `page` are most distinct."""
    points = np.argwhere(_create_letter_mask(reduce_image(page, 2)))
    if not len(points):
        return 0
    points = points[:: math.ceil(len(points) / _MAX_SAMPLE_COUNT)]
    # Without jitter, the pixel grid itself forms rows at some angles.
    y, x = (points + np.random.default_rng(0).uniform(-0.5, 0.5, points.shape)).T

    def get_row_contrast(degrees: float) -> float:
        rows = y * math.cos(math.radians(degrees)) - x * math.sin(math.radians(degrees))
        profile = np.bincount(np.rint(rows - rows.min()).astype(np.intp))
        return float(np.square(np.diff(profile)).sum())

    coarse_angles = sorted(np.arange(-_MAX_SKEW_DEGREES, _MAX_SKEW_DEGREES, 0.5), key=abs)
    coarse_angle = max(coarse_angles, key=get_row_contrast)
    return float(max(coarse_angle + np.array([0, -0.1, 0.1, -0.2, 0.2]), key=get_row_contrast))


def _create_letter_mask(page: MatLike) -> MatLike:
    """Return the dark pixels of `page` without pictures and borders, which can run at any angle."""
    _, labels, statistics, _ = cv2.connectedComponentsWithStats(create_dark_mask(page))
    is_letter = statistics[:, cv2.CC_STAT_HEIGHT] <= _MAX_LETTER_HEIGHT
    is_letter[0] = False  # The background.
    return np.asarray(is_letter.astype(np.uint8)[np.asarray(labels, np.int32)])


def rotate_page(page: MatLike, degrees: float) -> MatLike:
    """Turn `page` counter-clockwise, on a white canvas that is large enough for its corners."""
    if abs(degrees) < _MIN_SKEW_DEGREES:
        return page
    size = np.array(page.shape[1::-1])
    matrix = cv2.getRotationMatrix2D((size / 2).tolist(), degrees, 1)
    rotated_size = np.abs(matrix[:, :2]) @ size
    matrix[:, 2] += (rotated_size - size) / 2
    canvas_size = rotated_size.astype(int).tolist()
    return cv2.warpAffine(page, matrix, canvas_size, flags=cv2.INTER_CUBIC, borderValue=[WHITE] * 3)
