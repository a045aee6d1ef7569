"""Questions about one printed line that several rules ask."""

import re
from collections.abc import Iterator

from couvert.extraction.tokens.spans import AmountToken, Cell, Phrase, Span, Word

# OCR reads a middle dot as a hyphen, an asterisk, a point or a plus sign. The plus sign also joins
# the partners of a firm, so it separates only before a street or a postal code.
_SEPARATOR = re.compile(
    r"\s*[,;·•|∙●▪■]\s*|\s[-–—−*/.][-–—−*+/.]*\s|\s\+\s(?=(?:[^\s,·]+ ){0,3}\d)|(?<=\d) \+ "
)
_CENTS = re.compile(r"[0-9][.,](?:[0-9]{2}|[-–])(?![0-9.])")
_WEB_OR_PHONE = re.compile(r"www\.|https?:|\w@\w|(?<![\d.])(?:\+\d\d|0\d\d)[ /]\(?\d[\d )]{7}")

# OCR measures the size of equal type within this ratio.
SIMILAR_SIZE_RATIO = 0.88

# In line heights.
_MAX_LINE_GAP = 0.9
_MAX_ALIGNMENT_OFFSET = 1.2
_MAX_LABEL_GAP = 8


def get_top(cell: Cell) -> float:
    """Return the distance of `cell` from the top of its page, as a fraction of the page."""
    page_text = cell.page.page_text
    return cell.box.top / (page_text.height or page_text.cells[-1].bottom)


def get_size(cell: Cell) -> float:
    return cell.box.font_size or cell.box.height


def is_same_size(cell: Cell, other: Cell) -> bool:
    smaller, larger = sorted((get_size(cell), get_size(other)))
    return smaller >= SIMILAR_SIZE_RATIO * larger


def is_same_type(cell: Cell, other: Cell) -> bool:
    return is_same_size(cell, other) and cell.box.is_bold == other.box.is_bold


def is_next_line(cell: Cell, below: Cell) -> bool:
    """Return whether `below` continues the block of `cell`: flush left, flush right or centred."""
    upper, lower = cell.box, below.box
    left_offset, right_offset = lower.left - upper.left, lower.right - upper.right
    offset = min(abs(left_offset), abs(right_offset), abs(left_offset + right_offset) / 2)
    height = max(upper.height, lower.height)
    return (
        lower.top - upper.bottom <= _MAX_LINE_GAP * height
        and offset <= _MAX_ALIGNMENT_OFFSET * height
    )


def split_parts(span: Span) -> list[Span]:
    """Return the parts of a line such as "Muster AG · Postfach · 3001 Bern"."""
    parts, start = [], span.start
    for separator in _SEPARATOR.finditer(span.page.text, span.start, span.end):
        parts.append(Span(span.page, start, separator.start()))
        start = separator.end()
    parts.append(Span(span.page, start, span.end))
    return [part for part in parts if part.text]


def get_rest_of_cell(span: Span) -> Span:
    """Return what follows `span` in its cell, without a leading colon or point."""
    end = span.page.get_cell(span.end - 1).end
    rest = span.page.text[span.end : end].lstrip(" :.")
    return Span(span.page, end - len(rest), end)


def find_label(cell: Span, *keys: str) -> Phrase | None:
    """Return the phrase of `keys` that is the whole `cell`, or all of it before a colon."""
    phrase = cell.find_leading(*keys)
    rest = cell.page.text[phrase.end : cell.end].lstrip(" .") if phrase else ""
    # A translation or a second form can follow, as in "Mieter/in" or "Bailleur ou gérance".
    if not phrase or not rest or rest[0] in ":/(":
        return phrase
    has_alternative = Span(cell.page, phrase.end, cell.end).find_leading("letter.alternatives")
    return phrase if has_alternative else None


def has_label(cell: Cell, *keys: str) -> bool:
    """Return whether a label of `keys` starts `cell`, or is to its left or above it."""
    neighbours = filter(None, (cell.left_cell, cell.cell_above))
    # A label with a value after its colon belongs to no other cell.
    bare_labels = (other for other in neighbours if not other.text.partition(":")[2])
    return any(find_label(other, *keys) for other in (cell, *bare_labels))


def iterate_label_values(label: Phrase) -> Iterator[Span]:
    """Yield the rest of the cell of `label` after a colon, else the cells beside and below it."""
    cell = label.cell
    _, _, rest = cell.page.text[label.end : cell.end].partition(":")
    if rest.strip():
        yield Span(cell.page, cell.end - len(rest.lstrip()), cell.end)
        return
    below = cell.cell_below
    neighbours = [*cell.right_cells[:1], *filter(None, [below])]
    # In a row of headings, the cell to the right is the next heading.
    is_heading = below and not below.text.endswith(":") and is_next_line(cell, below)
    yield from reversed(neighbours) if is_heading else neighbours


def is_close_beside(left_cell: Cell, cell: Cell) -> bool:
    """Return whether the two cells are near enough to be a label and its value."""
    return cell.box.left - left_cell.box.right < _MAX_LABEL_GAP * cell.box.height


def has_contact_data(span: Span) -> bool:
    """Return whether `span` has a telephone number, or a web or e-mail address."""
    return bool(_WEB_OR_PHONE.search(span.text) or span.find_leading("letter.contact_labels"))


def has_amount_in_row(cell: Cell) -> bool:
    """Return whether `cell` is a row of a table of amounts, or a line item."""
    return any(
        len(other.tokens) == 1 or (other is cell and _CENTS.search(cell.text))
        for other in (cell, *cell.right_cells)
        if other.get_tokens(AmountToken)
    )


def list_words(span: Span) -> list[str]:
    """Return the folded words of `span`, without punctuation."""
    return [word.folded for word in span.get_tokens(Word) if word.folded[0].isalnum()]
