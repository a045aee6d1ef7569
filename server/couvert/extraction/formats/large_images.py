"""Shrinks a large PNG or TIFF row by row. Pillow would hold all of it, at four bytes a pixel."""

import logging

from PIL import Image

from couvert.extraction.formats.parsed_file import get_max_scale, scale_size

# libvips logs a warning for each damaged row, and quotes metadata.
logging.getLogger("pyvips").setLevel(logging.CRITICAL)

MAX_DECODED_PIXELS = 40_000_000


def shrink_large_frame(image: Image.Image, content: bytes) -> Image.Image:
    """Return `image`, which was opened from `content`, or its current frame upright and smaller.

    Raises:
        OSError: If the frame is damaged.
    """
    if image.format not in ("PNG", "TIFF") or image.width * image.height <= MAX_DECODED_PIXELS:
        return image
    # Few workers ever need libvips, so it is not part of their idle memory.
    import pyvips

    pyvips.cache_set_max(0)
    pyvips.concurrency_set(1)
    long_edge = max(scale_size(image.size, get_max_scale(*image.size)))
    page_option = f",page={image.tell()}" if image.format == "TIFF" else ""
    try:
        thumbnail = pyvips.Image.thumbnail_buffer(
            content, long_edge, option_string=f"fail_on=truncated{page_option}"
        )
        frame = Image.fromarray(thumbnail.colourspace("srgb").numpy())
    except pyvips.Error as error:
        raise OSError("libvips failed to decode the frame") from error
    frame.info["dpi"] = image.info.get("dpi", (1, 1))
    return frame
