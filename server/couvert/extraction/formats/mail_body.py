"""A message whose body is the document."""

import base64
import binascii
import re
from collections.abc import Iterator
from dataclasses import replace
from html import escape
from itertools import chain
from urllib.parse import unquote

import nh3

from couvert.extraction.errors import UnreadableFileError
from couvert.extraction.formats.html_rendering import create_image_url, render_sections
from couvert.extraction.formats.parsed_file import ParsedFile
from couvert.extraction.formats.plain_text import convert_text_to_sections
from couvert.extraction.mail.html_text import INVISIBLE_TAGS
from couvert.extraction.mail.unpacking import UnpackedMessage, unpack_message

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
# HTML is laid out in one piece, so a longer body is shown as plain text.
_MAX_TAG_COUNT = 10_000
_TAG_OR_LONG_WORD = re.compile(r'<(?:"[^"]*"|[^">])*+>|(?P<word>(?:&\w+;|[^\s<&]){40})')
_HTML_STYLE = "<style>td + td, th + th, th + td { padding-left: 12pt }</style>"


def parse_mail_body(content: bytes) -> ParsedFile:
    """Render the subject, the sender and the bodies of the message `content`.

    HTML that cannot be laid out is shown as plain text.
    """
    message = unpack_message(content)
    try:
        return render_sections(_convert_message(message))
    except UnreadableFileError:
        for nested_message in message.iterate_messages():
            nested_message.bodies = [replace(body, html=None) for body in nested_message.bodies]
        return render_sections(_convert_message(message))


def _convert_message(message: UnpackedMessage) -> Iterator[str]:
    sender_parts = (message.sender.name, message.sender.address) if message.sender else ()
    header = (
        '<header style="border-bottom: 0.5pt solid #ccc; margin-bottom: 12pt; padding-bottom: 8pt">'
        f"<h3 style='margin: 0'>{escape(message.subject)}</h3>"
        f"{escape(' · '.join(filter(None, sender_parts)))}</header>"
    )
    sections = chain.from_iterable(map(_convert_bodies, message.iterate_messages()))
    yield header + next(sections, "")
    yield from sections


def _convert_bodies(message: UnpackedMessage) -> Iterator[str]:
    images_by_id = {part.content_id: part.content for part in message.attachments}
    for body in message.bodies:
        if body.html is None or body.html.count("<") > _MAX_TAG_COUNT:
            yield from convert_text_to_sections(body.text)
        else:
            yield _HTML_STYLE + _break_long_words(_sanitize_html(body.html, images_by_id))


def _sanitize_html(html: str, images_by_id: dict[str, bytes]) -> str:
    def filter_attribute(_tag: str, attribute: str, value: str) -> str | None:
        return _resolve_image(value, images_by_id) if attribute == "src" else value

    return nh3.clean(
        html,
        tags=nh3.ALLOWED_TAGS | {"tfoot"},
        clean_content_tags=INVISIBLE_TAGS,
        attributes=_ATTRIBUTES,
        attribute_filter=filter_attribute,
        url_schemes={"cid", "data", "http", "https", "mailto", "tel"},
        filter_style_properties=_STYLE_PROPERTIES,
    )


def _break_long_words(html: str) -> str:
    """Insert zero-width spaces, so that a long URL pushes no table column off the page."""
    return _TAG_OR_LONG_WORD.sub(lambda match: match[0] + ("\u200b" if match["word"] else ""), html)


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
