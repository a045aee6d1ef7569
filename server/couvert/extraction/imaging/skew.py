"""Measures and corrects the skew of a page."""

import math

import cv2
import numpy as np
from cv2.typing import MatLike

from couvert.extraction.imaging.filters import WHITE, create_dark_mask, reduce_image

_MAX_SKEW_DEGREES = 20
_MIN_SKEW_DEGREES = 0.15
_MAX_SAMPLE_COUNT = 20_000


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
