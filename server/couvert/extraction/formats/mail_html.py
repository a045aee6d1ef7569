"""Reduces the HTML of a message to what is safe and shows all of its content on a page."""

import base64
import binascii
import re
from urllib.parse import unquote

import nh3

from couvert.extraction.formats.html_rendering import break_long_words, create_image_url
from couvert.extraction.mail.html_text import INVISIBLE_TAGS

_ATTRIBUTES = {
    "*": {"style", "align", "valign", "width", "colspan", "rowspan", "cellpadding"},
    "a": {"href"},
    "img": {"src", "alt"},
}
# Positions, heights and overflow are left out: on paper they hide text. So do colours, since the
# background of light text is often a remote image.
_STYLE_PROPERTIES = {
    "border-collapse",
    "font-size",
    "font-style",
    "font-weight",
    "max-width",
    "text-align",
    "text-decoration",
    "vertical-align",
    *(
        f"{name}{side}"
        for name in ("border", "margin", "padding")
        for side in ("", "-top", "-right", "-bottom", "-left")
    ),
}
# A negative margin, a font size of 0, and a maximum width below 100 px, which a word overflows.
_HIDING_DECLARATION = re.compile(
    r"\s*(?:margin[a-z-]*\s*:.*-|font-size\s*:\s*[0.]+(?![.0-9])"
    r"|max-width\s*:\s*(?:0|[0-9]{1,2}px))",
    re.IGNORECASE,
)
_WIDTH = re.compile(r"\s*(?P<number>[0-9]{1,9})[.0-9]*(?P<percent>%)?")
# Scaled to fit a wider element, text would be unreadable.
_MAX_WIDTH_PIXELS = 1500
# WeasyPrint drops a table header or footer that is taller than a page, and the part of a floating
# table that continues after the last page.
_STYLE = """<style>
td + td, th + th, th + td { padding-left: 12pt }
blockquote { margin: 6pt 0 6pt 8pt }
table { float: none }
thead, tfoot { display: table-row-group }
</style>"""


def sanitize_html(html: str, images_by_id: dict[str, bytes]) -> str:
    """Return `html` as a section to render. `images_by_id` holds the parts that `cid:` names."""

    def filter_attribute(tag: str, attribute: str, value: str) -> str | None:
        match attribute:
            case "src":
                return _resolve_image(value, images_by_id)
            case "width":
                return value if _is_readable_width(value) else None
            case "style" if tag != "img":
                declarations = value.split(";")
                return ";".join(
                    text for text in declarations if not _HIDING_DECLARATION.match(text)
                )
            case _:
                return value

    sanitized_html = nh3.clean(
        html,
        tags=nh3.ALLOWED_TAGS | {"tfoot"},
        clean_content_tags=INVISIBLE_TAGS,
        attributes=_ATTRIBUTES,
        attribute_filter=filter_attribute,
        url_schemes={"cid", "data", "http", "https", "mailto", "tel"},
        filter_style_properties=_STYLE_PROPERTIES,
    )
    return _STYLE + break_long_words(sanitized_html)


def _is_readable_width(value: str) -> bool:
    width = _WIDTH.match(value)
    if width is None:
        return False
    return int(width["number"]) <= (100 if width["percent"] else _MAX_WIDTH_PIXELS)


def _resolve_image(url: str, images_by_id: dict[str, bytes]) -> str | None:
    """Return a `data:` URL for an image that the message contains, and None for a remote one."""
    scheme, _, path = unquote(url).partition(":")
    if scheme.lower() == "cid":
        return create_image_url(images_by_id.get(path, b""))
    if scheme.lower() != "data":
        return None
    try:
        return create_image_url(base64.b64decode(path.partition(",")[2].encode()))
    except binascii.Error:
        return None
