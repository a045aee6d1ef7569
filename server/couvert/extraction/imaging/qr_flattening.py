"""Straightens a QR code on crumpled, folded or curled paper.

On flat paper the module edges repeat at one frequency along each axis. The local phase of that
frequency therefore measures how far each point of a warped code is displaced.
"""

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

from couvert.extraction.imaging.filters import reduce_image

# The number of modules that fit across a crop, which includes a margin around the code.
_MIN_MODULE_COUNT = 45
_MAX_MODULE_COUNT = 170
_SPECTRUM_BLUR = 5
_PHASE_REDUCTION = 4
_INVERSION_STEPS = 4


def flatten_code(crop: MatLike, window_modules: int) -> MatLike:
    """Return `crop` resampled so that the modules of the code at its center are evenly spaced.

    A small `window_modules` follows sharp creases; a large one tolerates noise.
    """
    positions = np.dstack(list(np.indices(crop.shape, np.float32))[::-1])
    frequencies, phases = zip(
        *(_measure_grid(crop, positions, axis, window_modules) for axis in (0, 1)), strict=True
    )
    displacements = (np.dstack(phases) @ np.linalg.pinv(frequencies).T).astype(np.float32)
    sources = positions
    for _ in range(_INVERSION_STEPS):
        sources = positions - _sample_image(displacements, sources).astype(np.float32)
    return _sample_image(crop, sources)


def _measure_grid(
    crop: MatLike, positions: NDArray[np.float32], axis: int, window_modules: int
) -> tuple[NDArray[np.float32], NDArray[np.float32]]:
    """Return the edge frequency along `axis` (0 is x) and its local phase, both in cycles."""
    edges = np.abs(cv2.Sobel(crop, cv2.CV_32F, dx=1 - axis, dy=axis))
    frequency = _find_module_frequency(edges, axis)
    carrier = 2 * np.pi * (positions @ frequency)
    window = window_modules / float(np.hypot(*frequency)) / _PHASE_REDUCTION
    real, imaginary = (
        cv2.GaussianBlur(reduce_image(edges * wave(-carrier), _PHASE_REDUCTION), (0, 0), window)
        for wave in (np.cos, np.sin)
    )
    phase = _unwrap_from_center(np.arctan2(imaginary, real)) / (2 * np.pi)
    return frequency, np.asarray(cv2.resize(phase, crop.shape[::-1]), np.float32)


def _find_module_frequency(edges: NDArray[np.float32], axis: int) -> NDArray[np.float32]:
    shape = [cv2.getOptimalDFTSize(length) for length in edges.shape]
    frequencies = np.dstack(np.meshgrid(*map(np.fft.fftfreq, shape[::-1])))
    module_counts = np.linalg.norm(frequencies, axis=2) * max(edges.shape)
    is_along_axis = frequencies[..., axis] > np.abs(frequencies[..., 1 - axis])
    is_plausible = (module_counts >= _MIN_MODULE_COUNT) & (module_counts <= _MAX_MODULE_COUNT)
    power = cv2.GaussianBlur(np.abs(np.fft.fft2(edges, shape)) ** 2, (0, 0), _SPECTRUM_BLUR)
    peak_index = np.argmax(np.where(is_along_axis & is_plausible, power, -1))
    return np.asarray(frequencies.reshape(-1, 2)[peak_index], np.float32)


def _unwrap_from_center(phase: NDArray[np.float32]) -> NDArray[np.float32]:
    """Unwrap along paths from the center, so that noise around the code does not spread into it."""
    center_y, center_x = (length // 2 for length in phase.shape)
    rows = np.unwrap(phase, axis=1)
    center_column = np.unwrap(phase[:, [center_x]], axis=0)
    unwrapped = rows - rows[:, [center_x]] + center_column - center_column[center_y]
    return np.asarray(unwrapped, np.float32)


def _sample_image(image: MatLike, positions: NDArray[np.float32]) -> MatLike:
    x, y = positions[..., 0], positions[..., 1]
    return cv2.remap(image, x, y, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE)
