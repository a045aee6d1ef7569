"""A message whose body is the document."""

from collections.abc import Iterator
from dataclasses import replace
from html import escape
from itertools import chain

from couvert.extraction.errors import UnreadableFileError
from couvert.extraction.formats.html_rendering import render_sections
from couvert.extraction.formats.mail_html import sanitize_html
from couvert.extraction.formats.parsed_file import ParsedFile
from couvert.extraction.formats.plain_text import convert_text_to_sections
from couvert.extraction.mail.unpacking import UnpackedMessage, unpack_message

# HTML is laid out in one piece, so a longer body is shown as plain text.
_MAX_TAG_COUNT = 10_000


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
    subject = next((nested.subject for nested in message.iterate_messages() if nested.subject), "")
    sender_parts = (message.sender.name, message.sender.address) if message.sender else ()
    header = (
        '<header style="border-bottom: 0.5pt solid #ccc; margin-bottom: 12pt; padding-bottom: 8pt">'
        f"<h3 style='margin: 0'>{escape(subject)}</h3>"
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
            yield sanitize_html(body.html, images_by_id)
