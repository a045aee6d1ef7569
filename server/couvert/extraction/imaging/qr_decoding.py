"""One pass of the QR decoder over an image."""

import math
from dataclasses import dataclass

import numpy as np
import zxingcpp
from numpy.typing import NDArray

Point = tuple[float, float]

_MIN_DOWNSCALE_PIXELS = 3_000_000


@dataclass(frozen=True)
class QrCode:
    """A decoded code. `corners` run clockwise from the code's own top left corner."""

    payload: str
    corners: tuple[Point, ...]

    @property
    def quarter_turns(self) -> int:
        """The number of counter-clockwise quarter turns that make the code upright."""
        (left_x, left_y), (right_x, right_y) = self.corners[:2]
        return round(math.atan2(right_y - left_y, right_x - left_x) / (math.pi / 2)) % 4

    @property
    def upright_top(self) -> float:
        """A value that grows from the top to the bottom of the upright page."""
        x, y = self.corners[0]
        return (y, -x, -y, x)[self.quarter_turns]


def decode_qr_codes(image: NDArray[np.number]) -> list[QrCode]:
    """Return the QR codes in the grayscale `image`."""
    barcodes = zxingcpp.read_barcodes(
        image,
        formats=zxingcpp.BarcodeFormats(zxingcpp.BarcodeFormat.QRCodeModel2),
        text_mode=zxingcpp.TextMode.Plain,
        try_invert=False,
        try_downscale=image.size >= _MIN_DOWNSCALE_PIXELS,
    )
    return [QrCode(barcode.text, _get_corners(barcode.position)) for barcode in barcodes]


def _get_corners(position: zxingcpp.Position) -> tuple[Point, ...]:
    corners = (position.top_left, position.top_right, position.bottom_right, position.bottom_left)
    return tuple((corner.x, corner.y) for corner in corners)
