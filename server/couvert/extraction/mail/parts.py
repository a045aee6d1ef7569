"""The bodies and attachments of an unpacked message."""

from dataclasses import dataclass

from couvert.extraction.mail.html_text import convert_html_to_text
from couvert.extraction.mail.senders import MailSender
from couvert.extraction.text_cleanup import clean_text


@dataclass(frozen=True)
class Body:
    text: str
    html: str | None


@dataclass(frozen=True)
class Attachment:
    """A decoded part that is not a body.

    Attributes:
        file_name: Empty if the part has none.
        sender: The sender of the attached message that contains the part, if there is one.
    """

    file_name: str
    content: bytes
    content_id: str = ""
    is_inline: bool = False
    sender: MailSender | None = None


def create_body(source: str, *, is_html: bool) -> Body:
    """Return the body whose plain text or HTML is `source`."""
    source = clean_text(source)
    if is_html:
        return Body(clean_text(convert_html_to_text(source)), source)
    return Body(source.strip("\n"), None)
