"""Operations on 8-bit images that QR search, OCR and clean pages share."""

import math

import cv2
from cv2.typing import MatLike

# Each worker process has one core, and OpenCV's thread pool does not survive a fork.
cv2.setNumThreads(0)

WHITE = 255
_BACKGROUND_REDUCTION = 4


def scale_image(image: MatLike, scale: float) -> MatLike:
    height, width = image.shape[:2]
    size = (max(1, round(width * scale)), max(1, round(height * scale)))
    return cv2.resize(image, size, interpolation=cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC)


def reduce_image(image: MatLike, factor: int) -> MatLike:
    """Average blocks of `factor` pixels a side, which is several times faster than scaling."""
    extra_rows, extra_columns = (-length % factor for length in image.shape[:2])
    padded = cv2.copyMakeBorder(image, 0, extra_rows, 0, extra_columns, cv2.BORDER_REPLICATE)
    return scale_image(padded, 1 / factor)


def get_reduction_for_area(image: MatLike, pixel_count: int) -> int:
    """Return the factor for `reduce_image` that leaves about `pixel_count` pixels."""
    return max(1, round(1 / get_scale_for_area(image, pixel_count)))


def get_scale_for_area(image: MatLike, pixel_count: int) -> float:
    """Return the scale at which `image` has `pixel_count` pixels."""
    return math.sqrt(pixel_count / math.prod(image.shape[:2]))


def convert_to_gray(image: MatLike) -> MatLike:
    """Return the RGB or grayscale `image` in grayscale."""
    return cv2.cvtColor(image, cv2.COLOR_RGB2GRAY) if image.ndim == 3 else image


def apply_morphology(image: MatLike, operation: int, width: int, height: int) -> MatLike:
    kernel = cv2.getStructuringElement(cv2.MORPH_RECT, (width, height))
    return cv2.morphologyEx(image, operation, kernel)


def sharpen_image(image: MatLike, radius: float, amount: float) -> MatLike:
    return cv2.addWeighted(image, 1 + amount, cv2.GaussianBlur(image, (0, 0), radius), -amount, 0)


def remove_shadows(image: MatLike, feature_size: int) -> MatLike:
    """Divide `image` by its background: every dark area wider than `feature_size` pixels."""
    kernel_size = feature_size // _BACKGROUND_REDUCTION | 1
    reduced = reduce_image(image, _BACKGROUND_REDUCTION)
    background = apply_morphology(reduced, cv2.MORPH_CLOSE, kernel_size, kernel_size)
    return cv2.divide(image, cv2.resize(background, image.shape[::-1]), scale=WHITE)


def create_dark_mask(image: MatLike) -> MatLike:
    """Return a mask of the pixels below Otsu's threshold."""
    return cv2.threshold(image, 0, WHITE, cv2.THRESH_BINARY_INV | cv2.THRESH_OTSU)[1]


def find_outlines(mask: MatLike) -> list[MatLike]:
    """Return the outer contour of each region of `mask`, including regions inside a hole."""
    contours, hierarchy = cv2.findContours(mask, cv2.RETR_CCOMP, cv2.CHAIN_APPROX_SIMPLE)
    if not contours:
        return []
    parent_indexes = hierarchy.reshape(-1, 4)[:, 3]
    return [contour for contour, parent in zip(contours, parent_indexes, strict=True) if parent < 0]
