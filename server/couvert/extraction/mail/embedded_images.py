"""Classifies the inline images of a message as logos, illustrations or documents."""

import re
from collections.abc import Iterable
from enum import Enum, auto
from urllib.parse import unquote

import numpy as np
from PIL import Image

from couvert.extraction.file_types import EMBEDDED_IMAGE_FORMATS, IMAGE_DECODE_ERRORS, open_image
from couvert.extraction.imaging.qr_decoding import decode_qr_codes
from couvert.extraction.mail.parts import Attachment, Body
from couvert.swiss_payments.qr_payload import parse_qr_payload

_MAX_UNREFERENCED_LOGO_PIXELS = 70_000
_MAX_LOGO_PIXELS = 300_000
_MAX_ILLUSTRATION_PIXELS = 500_000
_MAX_BANNER_PIXELS = 4_000_000
_MAX_LOGO_DISPLAY_WIDTH = 300
_MIN_BANNER_ASPECT_RATIO = 1.85
_MAX_PAGE_ASPECT_RATIO = 0.8
_MIN_PAGE_HEIGHT = 600
_MIN_PAGE_DISPLAY_WIDTH = 200

_TAG = re.compile(r"<[^<>]*>")
_CONTENT_ID_URL = re.compile(r"cid:([^\s\"'<>)]+)", re.IGNORECASE)
_DISPLAY_WIDTH = re.compile(r"""[\s"';]width ?[=:] ?["']?([0-9]{1,4})(?:px|["'\s>])""", re.I)
# Outlook attaches the logos of a message under these names when it is forwarded as plain text.
_DETACHED_LOGO_NAME = re.compile(r"image[0-9]{3}\.\w+")


class ImageRole(Enum):
    """An `ILLUSTRATION` belongs to the body like a `LOGO`, but is large enough to hold content."""

    LOGO = auto()
    ILLUSTRATION = auto()
    DOCUMENT = auto()


def find_display_widths(bodies: Iterable[Body]) -> dict[str, int | None]:
    """Return the width in pixels that the HTML states for each content id that it refers to."""
    widths = {}
    for tag in (tag for body in bodies for tag in _TAG.findall(body.html or "")):
        for content_id in _CONTENT_ID_URL.findall(tag):
            width = _DISPLAY_WIDTH.search(tag)
            widths[unquote(content_id)] = int(width[1]) if width else None
    return widths


def classify_image(attachment: Attachment, display_widths: dict[str, int | None]) -> ImageRole:
    """Return the role of `attachment`, which is `DOCUMENT` for anything but an inline image."""
    is_embedded = attachment.content_id in display_widths
    is_detached_logo = _DETACHED_LOGO_NAME.fullmatch(attachment.file_name)
    if not (is_embedded or attachment.is_inline or is_detached_logo):
        return ImageRole.DOCUMENT
    try:
        image = open_image(attachment.content, EMBEDDED_IMAGE_FORMATS)
        if is_embedded:
            role = _classify_size(image, display_widths[attachment.content_id] or image.width)
        else:
            is_small = image.width * image.height <= _MAX_UNREFERENCED_LOGO_PIXELS
            role = ImageRole.LOGO if is_small else ImageRole.DOCUMENT
        # A pasted screenshot of a payment part has the size and the shape of a banner.
        return ImageRole.DOCUMENT if role is ImageRole.DOCUMENT or _has_qr_bill(image) else role
    except IMAGE_DECODE_ERRORS:
        return ImageRole.DOCUMENT


def _classify_size(image: Image.Image, display_width: int) -> ImageRole:
    pixel_count, aspect_ratio = image.width * image.height, image.width / image.height
    is_page = image.height >= _MIN_PAGE_HEIGHT and aspect_ratio <= _MAX_PAGE_ASPECT_RATIO
    if pixel_count > _MAX_BANNER_PIXELS or (is_page and display_width >= _MIN_PAGE_DISPLAY_WIDTH):
        return ImageRole.DOCUMENT
    if pixel_count <= _MAX_LOGO_PIXELS:
        return ImageRole.LOGO
    is_illustration = (
        pixel_count <= _MAX_ILLUSTRATION_PIXELS
        or display_width <= _MAX_LOGO_DISPLAY_WIDTH
        or aspect_ratio >= _MIN_BANNER_ASPECT_RATIO
    )
    return ImageRole.ILLUSTRATION if is_illustration else ImageRole.DOCUMENT


def _has_qr_bill(image: Image.Image) -> bool:
    codes = decode_qr_codes(np.asarray(image.convert("L")))
    return any(parse_qr_payload(code.payload) for code in codes)
