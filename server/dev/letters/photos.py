"""Turns a sample letter into a camera scan."""

from contextlib import closing
from io import BytesIO

import pypdfium2 as pdfium
from PIL import Image, ImageChops, ImageOps

_TABLE_COLOR = (128, 92, 60)


def photograph_pdf(pdf: bytes) -> bytes:
    """Return a JPEG of the first page of `pdf`: sideways on a table, and darker to one side."""
    with closing(pdfium.PdfDocument(pdf)) as document:
        page = document[0].render(scale=2.5).to_pil().convert("RGB")
    photo = page.rotate(95, Image.Resampling.BICUBIC, expand=True, fillcolor=_TABLE_COLOR)
    photo = ImageOps.expand(photo, border=100, fill=_TABLE_COLOR)
    light = Image.linear_gradient("L").resize(photo.size).point(lambda value: 235 - value // 3)
    output = BytesIO()
    ImageChops.multiply(photo, light.convert("RGB")).save(output, "JPEG")
    return output.getvalue()
