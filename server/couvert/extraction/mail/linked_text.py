"""The text of a message with the positions of its links."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import NamedTuple


class TextLink(NamedTuple):
    """`start` and `end` are offsets in code points."""

    start: int
    end: int
    url: str


@dataclass(frozen=True)
class LinkedText:
    """`links` holds the anchors of an HTML body, whose addresses are not part of `text`."""

    text: str = ""
    links: tuple[TextLink, ...] = ()

    def extract_range(self, start: int, end: int) -> "LinkedText":
        """Return `text[start:end]` without trailing white space, and the links inside it."""
        text = self.text[start:end].rstrip()
        links = [TextLink(link.start - start, link.end - start, link.url) for link in self.links]
        return LinkedText(
            text, tuple(link for link in links if link.start >= 0 and link.end <= len(text))
        )

    def truncate(self, length: int) -> "LinkedText":
        return self.extract_range(0, length)


def join_paragraphs(paragraphs: Iterable[LinkedText]) -> LinkedText:
    """Return `paragraphs` with an empty line between them."""
    text = ""
    links = []
    for paragraph in paragraphs:
        if paragraph.text.strip():
            text += "\n\n" if text else ""
            offset = len(text)
            links += [
                TextLink(offset + start, offset + end, url) for start, end, url in paragraph.links
            ]
            text += paragraph.text.rstrip()
    return LinkedText(text, tuple(links))
