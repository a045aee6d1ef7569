"""The web links in the text of the e-mail that delivered a document."""

from dataclasses import dataclass

from linkify_it import LinkifyIt
from pydantic import AnyHttpUrl, ValidationError

from couvert.documents.models import Document


@dataclass(frozen=True)
class MailLink:
    """A link in `Document.mail_body`. `start` and `end` are offsets in code points.

    Attributes:
        url: Normalised as by a browser, so that every browser connects to `host`.
        host: In Punycode, which reveals lookalike letters.
    """

    start: int
    end: int
    url: str
    host: str


def list_mail_links(document: Document) -> list[MailLink]:
    """Return the HTTP and HTTPS links of the HTML and of the plain text, in reading order."""
    html_links = document.mail_links or []
    text_links = [
        (match.index, match.last_index, match.url)
        for match in LinkifyIt().match(document.mail_body or "") or []
        if not any(start < match.last_index and match.index < end for start, end, _ in html_links)
    ]
    links = filter(None, (_create_link(*link) for link in [*html_links, *text_links]))
    return sorted(links, key=lambda link: link.start)


def _create_link(start: int, end: int, address: str) -> MailLink | None:
    try:
        url = AnyHttpUrl(address)
    except ValidationError:
        return None
    return MailLink(start, end, str(url), str(url.host))
