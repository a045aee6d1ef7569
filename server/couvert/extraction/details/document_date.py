"""The date of issue. Each public function is one rule."""

import re
import statistics
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import date

from couvert.extraction.bills.titles import TitleKind, find_title_kind
from couvert.extraction.details.date_fields import (
    find_first_date,
    find_label_value,
    follows_postal_code,
    get_token_date,
    has_date_label,
    is_in_table,
    starts_label,
    strip_fillers,
)
from couvert.extraction.details.finding import Finding
from couvert.extraction.details.letter import Letter
from couvert.extraction.details.lines import (
    get_size,
    get_top,
    has_amount_in_row,
    split_parts,
)
from couvert.extraction.details.names import DOCUMENT_NAME_KEYS
from couvert.extraction.tokens.spans import Cell, DateToken, MonthToken, Phrase, Span, Token

# Capitalised words and particles, as in "Yverdon-les-Bains" or "Wangen an der Aare".
_TOWN_WORD = r"[A-ZÀ-Ý][^\s\d,:;]*"
_TOWN = re.compile(
    rf"(?:[0-9]{{4,5}} )?{_TOWN_WORD}(?: (?:[a-z/.]{{1,4}} ){{0,2}}{_TOWN_WORD}){{0,2}}"
)
# The initials of the author can follow the date, and so can a page number or another field.
_DATELINE_END = re.compile(r"\.?|\s?[/–-].{0,25}|(?:\s?[|·•]| [–-] ).*")
_TIME = re.compile(r"(?<![0-9:])[0-2]?[0-9]:[0-5][0-9]")
_TIME_AFTER_DATE = re.compile(r"[ ,/-]{1,3}[0-2]?[0-9][:.h][0-5][0-9](?![0-9]|\.[0-9])")
_MAX_HEAD_TOP = 0.45
# A date to the right of this fraction of the page's width is in a margin column.
_TEXT_COLUMN_END = 0.7
_MAX_SIZE_RATIO = 1.25
# An older date is that of a birth, or of the form's edition.
_MAX_AGE_YEARS = 5


@dataclass(frozen=True)
class DocumentDate(Finding[date]):
    """If `is_month`, no day is printed, and `value` is the first of the month."""

    is_month: bool


def find_document_date(letter: Letter) -> DocumentDate | None:
    """Return the first result of the rules that is not much older than the page's other dates."""
    years = [token.year for token in letter.first_page.get_tokens(DateToken) if token.year]
    min_year = max(statistics.multimode(years), default=0) - _MAX_AGE_YEARS
    findings = filter(None, _iterate_findings(letter))
    recent_findings = (finding for finding in findings if finding.value.year >= min_year)
    # A reminder also prints the date of the bill that it is about.
    if find_title_kind(letter.pages[:1]) is TitleKind.REMINDER:
        return max(recent_findings, key=lambda finding: finding.value, default=None)
    return next(recent_findings, None)


def _iterate_findings(letter: Letter) -> Iterator[DocumentDate | None]:
    """Run the rules from the strongest evidence to the weakest."""
    head_cells = [
        cell
        for cell in letter.cells
        if letter.is_above_salutation(cell) and (letter.salutation or get_top(cell) < _MAX_HEAD_TOP)
    ]
    outer_cells = [cell for cell in letter.cells if not _is_in_letter_text(letter, cell)]
    yield from map(find_dateline, head_cells)
    yield from find_labelled_dates(outer_cells, "dating.issue_labels")
    yield from map(find_dateline, letter.cells)
    yield from find_labelled_dates(outer_cells, "date_labels.invoice_date")
    yield from map(find_title_date, head_cells)
    yield from (find_lone_date(letter, cell) for cell in head_cells)
    if letter.salutation is None:
        yield from map(find_time_stamp, letter.cells)
    elif letter.closing and (above := letter.closing.cell_above):
        yield find_lone_date(letter, above) if _is_own_paragraph(above) else None
    for page in dict.fromkeys([*letter.pages[1:], letter.last_page]):
        yield from map(find_dateline, page.cells)
    yield from find_labelled_dates(outer_cells, "dating.secondary_labels")
    if letter.salutation is None:
        yield from find_labelled_dates(letter.last_page.cells, "dating.issue_labels")
    yield from (find_lone_date(letter, cell) for cell in filter(letter.is_in_footer, letter.cells))
    # A receipt that greets its reader has the date of the payment in its text.
    if any(cell.find_leading("categories.receipt_titles") for cell in head_cells):
        yield from find_labelled_dates(letter.cells, "dating.secondary_labels")


def find_dateline(cell: Cell) -> DocumentDate | None:
    """Read "Bern, 6. Mai 2026", "Olten, im Oktober 2026" or "Fait à Sion le 4 mai 2026"."""
    token = find_first_date(cell)
    ends_sentence = cell.sentence.start != cell.start and cell.text.endswith(".")
    if token is None or ends_sentence or has_amount_in_row(cell):
        return None
    text = cell.page.text
    opening = cell.find_leading("dating.dateline_openings")
    if not (opening or _DATELINE_END.fullmatch(text[token.end : cell.end])):
        return None
    start = (
        opening.end
        if opening
        else max(text.rfind(mark, cell.start, token.start) + 1 for mark in "|·•")
    )
    town = strip_fillers(Span(cell.page, max(start, cell.start), token.start))
    if not _TOWN.fullmatch(town.text.strip(" :")) or town.find(*DOCUMENT_NAME_KEYS):
        return None
    # Without a comma, only an address shows that the word is a town and not a label.
    is_town = opening or "," in text[town.end : token.start] or follows_postal_code(town)
    return _create_finding(token, "find_dateline", opening) if is_town else None


def find_labelled_dates(cells: Iterable[Cell], key: str) -> Iterator[DocumentDate]:
    """Yield the dates after, beside or below a label of the list `key`."""
    for cell in cells:
        for label in cell.find(key):
            if starts_label(label) and (token := find_label_value(label)):
                yield from filter(None, [_create_finding(token, "find_labelled_dates", label)])


def find_title_date(cell: Cell) -> DocumentDate | None:
    """Read "Verfügung vom 3. März 2026" or "Facture n° 12 du 03.03.2026"."""
    name, token = (
        cell.find_leading(*DOCUMENT_NAME_KEYS, "letter.number_labels"),
        find_first_date(cell),
    )
    if not name or not isinstance(token, DateToken) or token.end < cell.end:
        return None
    gap = Span(cell.page, name.end, token.start)
    words = [
        word
        for word in strip_fillers(gap).tokens
        if word.text.isalpha() and not word.text.isupper()
    ]
    is_dated = gap.find_trailing("dating.fillers") and len(words) <= len(
        gap.find("letter.number_labels")
    )
    return _create_finding(token, "find_title_date", name) if is_dated else None


def find_lone_date(letter: Letter, cell: Cell) -> DocumentDate | None:
    """Read a date that has no label and is in no table. An emphasised one is an event's."""
    is_first_sentence = cell.start == cell.sentence.start and cell.sentence.end < cell.end
    line = cell.sentence if is_first_sentence else cell
    if len(line.get_tokens(DateToken)) > 1:
        return None
    for part in split_parts(line) if "," not in line.text else [line]:
        token = find_first_date(part)
        if token is None or token is not part.tokens[-1]:
            continue
        is_alone = not strip_fillers(Span(cell.page, part.start, token.start)).text
        is_heading = cell.box.is_bold or get_size(cell) > _MAX_SIZE_RATIO * letter.body_size
        is_event = is_heading and (isinstance(token, MonthToken) or not letter.address_blocks)
        if is_alone and not (is_event or has_date_label(letter, cell) or is_in_table(cell)):
            return _create_finding(token, "find_lone_date")
    return None


def find_time_stamp(cell: Cell) -> DocumentDate | None:
    """Read a date with the time of day, as a till prints it."""
    token = find_first_date(cell)
    if token is None or token.before.text.endswith(":"):
        return None
    # An invitation also names a month and a time, but has no total.
    if re.search(r"[^\W\d]", token.text) and not cell.page.find("contents.totals"):
        return None
    is_before_time = _TIME_AFTER_DATE.match(cell.page.text, token.end, cell.end)
    is_beside_time = any(_TIME.search(other.text) for other in cell.row) and not has_amount_in_row(
        cell
    )
    return _create_finding(token, "find_time_stamp") if is_before_time or is_beside_time else None


def _is_in_letter_text(letter: Letter, cell: Cell) -> bool:
    """Return whether `cell` is in the text's column, where "Date" is that of an appointment."""
    salutation, closing = letter.salutation, letter.closing
    if salutation is None or letter.is_above_salutation(cell) or letter.is_in_footer(cell):
        return False
    if closing and closing.page is cell.page and cell.box.top > closing.box.top:
        return False
    page_width = cell.page.page_text.width or cell.box.right
    return salutation.box.left < cell.box.right and cell.box.left < _TEXT_COLUMN_END * page_width


def _is_own_paragraph(cell: Cell) -> bool:
    above = cell.cell_above
    return cell.sentence.start == cell.start or bool(above and above.text.endswith("."))


def _create_finding(token: Token, rule: str, phrase: Phrase | None = None) -> DocumentDate | None:
    value = get_token_date(token)
    if value is None:
        return None
    return DocumentDate(value, token.create_origin(rule, phrase), isinstance(token, MonthToken))
