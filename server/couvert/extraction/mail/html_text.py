"""The visible text of an HTML body."""

import html
import re

import nh3

INVISIBLE_TAGS = {"script", "style", "title"}
_LINE_TAGS = {"br", "div", "li", "tr"}
_PARAGRAPH_TAGS = {"p", "blockquote", "table", "hr", "pre", "h1", "h2", "h3", "h4", "h5", "h6"}
_CELL_TAGS = {"td", "th"}


def convert_html_to_text(source: str) -> str:
    """Return the text of `source`, with a line break for each block."""
    structure = nh3.clean(
        source,
        tags=_LINE_TAGS | _PARAGRAPH_TAGS | _CELL_TAGS,
        clean_content_tags=INVISIBLE_TAGS,
        attributes={"*": set()},
    )
    text = " ".join(structure.split())
    text = re.sub(rf"</?(?:{'|'.join(_CELL_TAGS)})>", " ", text)
    text = re.sub(rf"(?:</?(?:{'|'.join(_LINE_TAGS - {'br'})})> *)+|<br>", "\n", text)
    text = re.sub(r"<[^>]*>", "\n\n", text)
    lines = (" ".join(line.split()) for line in html.unescape(text).split("\n"))
    return re.sub(r"\n{3,}", "\n\n", "\n".join(lines)).strip()
