"""The bodies and attachments of an unpacked message."""

from dataclasses import dataclass

from couvert.extraction.mail.html_text import convert_html_to_text
from couvert.extraction.mail.linked_text import LinkedText
from couvert.extraction.text_cleanup import clean_text


@dataclass(frozen=True)
class Body(LinkedText):
    html: str | None = None


@dataclass(frozen=True)
class Attachment:
    """A decoded part that is not a body. `file_name` is empty if the part has none."""

    file_name: str
    content: bytes
    content_id: str = ""
    is_inline: bool = False


def create_body(source: str, *, is_html: bool) -> Body:
    """Return the body whose plain text or HTML is `source`."""
    source = clean_text(source)
    if not is_html:
        return Body(source.strip("\n"))
    visible_text = convert_html_to_text(source)
    return Body(visible_text.text, visible_text.links, source)
