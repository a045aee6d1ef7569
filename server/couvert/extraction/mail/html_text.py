"""The visible text of an HTML body, and its links."""

from html.parser import HTMLParser

import nh3

from couvert.extraction.mail.linked_text import LinkedText, TextLink
from couvert.extraction.text_cleanup import clean_line

INVISIBLE_TAGS = {"script", "style", "title"}
_PARAGRAPH_TAGS = ("p", "blockquote", "table", "hr", "pre", "h1", "h2", "h3", "h4", "h5", "h6")
_SEPARATORS = {
    **dict.fromkeys(("td", "th"), " "),
    **dict.fromkeys(("div", "li", "tr"), "\n"),
    **dict.fromkeys(_PARAGRAPH_TAGS, "\n\n"),
}
_MAX_URL_LABEL_LENGTH = 40
# More than the text of `MAX_EXTRACTED_PAGES` pages.
_MAX_STRUCTURE_LENGTH = 10_000_000


def convert_html_to_text(source: str) -> LinkedText:
    """Return the text of `source`, with a line break for each block.

    A link without text shows the alternative text of its image, else the start of its address.
    """
    structure = nh3.clean(
        source,
        tags={*_SEPARATORS, "br", "a", "img"},
        clean_content_tags=INVISIBLE_TAGS,
        attributes={"*": set(), "a": {"href"}, "img": {"alt"}},
        url_schemes={"http", "https"},
        url_relative="deny",
    )
    parser = _TextParser()
    parser.feed(structure[:_MAX_STRUCTURE_LENGTH])
    parser.close()
    return LinkedText("".join(parser.fragments), tuple(parser.links))


class _TextParser(HTMLParser):
    """Reads sanitised HTML, in which every element is closed."""

    def __init__(self) -> None:
        super().__init__()
        self.fragments: list[str] = []
        self.links: list[TextLink] = []
        self._length = 0
        self._separator = ""
        self._url: str | None = None
        self._link_start: int | None = None
        self._image_label: str | None = None

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        if tag == "a":
            self._url, self._link_start, self._image_label = dict(attrs).get("href"), None, None
        elif tag == "img":
            self._image_label = clean_line(dict(attrs).get("alt") or "")
        elif tag == "br":
            self._separator = "\n\n" if "\n" in self._separator else "\n"
        else:
            self._add_separator(_SEPARATORS[tag])

    def handle_endtag(self, tag: str) -> None:
        if tag != "a":
            self._add_separator(_SEPARATORS.get(tag, ""))
        elif self._url:
            self._add_link(self._url)

    def handle_data(self, data: str) -> None:
        self._add_separator(" " if data[:1].isspace() else "")
        if text := clean_line(data):
            self._add_text(text)
        self._add_separator(" " if data[-1:].isspace() else "")

    def _add_separator(self, separator: str) -> None:
        """Of the separators between two texts, the one with the most line breaks is written."""
        if separator and separator.count("\n") >= self._separator.count("\n"):
            self._separator = separator

    def _add_text(self, text: str) -> None:
        fragment = (self._separator if self.fragments else "") + text
        self.fragments.append(fragment)
        self._length += len(fragment)
        self._separator = ""
        if self._link_start is None:
            self._link_start = self._length - len(text)

    def _add_link(self, url: str) -> None:
        if self._link_start is None and self._image_label is not None:
            self.handle_data(f" {self._image_label or url[:_MAX_URL_LABEL_LENGTH]} ")
        if self._link_start is not None:
            self.links.append(TextLink(self._link_start, self._length, url))
        self._url = None
