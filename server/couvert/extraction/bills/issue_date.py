"""The date of a bill, from which its payment term runs."""

from collections.abc import Iterable, Sequence
from datetime import date

from couvert.extraction.bills.dates import DATE, parse_date
from couvert.extraction.bills.passages import Mention, SearchablePage, find_mentions
from couvert.extraction.layout import TextBox
from couvert.extraction.wording import compile_wording, fold_text

_GAP = r"(?:[\s:.,'/-]++|{number_labels}|{date_fillers}){0,8}"
_REMINDER_DATE = compile_wording("{reminder_date_labels}" + _GAP + DATE)
_INVOICE_DATE = compile_wording("{invoice_date_labels}" + _GAP + DATE)
_GENERIC_DATE = compile_wording(r"(?<![a-z] ){generic_date_labels}" + _GAP + DATE)
_TITLE_DATE = compile_wording(
    r"(?:{invoice_titles}|{reminder_titles})(?: \S+){0,3}? {dated_words}" + _GAP + DATE
)
# As in "Chur, 4. Januar 2027" or "Fait à Sion le 4 janvier 2027".
_DATELINE = compile_wording(
    r"(?:[0-9]{4} )?(?P<town>[a-z][a-z.'/ -]{1,35})(?:, ?| (?={date_fillers}))"
    + r"(?:{date_fillers} ?)?"
    + DATE
    + r"(?! ?[a-z0-9])"
)
_NOT_A_TOWN = compile_wording(
    "{due_date_labels}|{deadline_prepositions}|{payment_words}|{instalment_words}|^{date_fillers}$"
)
_MONTH_DATELINE = compile_wording(r"(?m)(?:^|, )(?:[a-z]{2,3} )?(?P<month>{months} 20[0-9]{2})$")
_LONE_DATE = compile_wording(DATE)


def find_issue_date(pages: Sequence[SearchablePage], *, is_reminder: bool) -> date | None:
    """Return the date of the bill. For a reminder, that is its own date, not the invoice's."""
    groups = [
        _parse_dates(find_mentions(pages, _REMINDER_DATE)),
        _parse_dates(find_mentions(pages, _INVOICE_DATE)),
        _parse_dates(filter(_is_dateline, find_mentions(pages, _DATELINE))),
        _parse_dates(filter(_is_title, find_mentions(pages, _TITLE_DATE))),
        _parse_dates(sorted(find_mentions(pages, _GENERIC_DATE), key=_is_column_heading)),
    ]
    dates = [group[0] for group in groups if group]
    if is_reminder or not dates:
        dates += _find_lone_dates(pages[0])[:1]
    return max(dates, default=None) if is_reminder else next(iter(dates), None)


def find_issue_month(page: SearchablePage) -> date | None:
    """Return the first day of the month of a letter that is dated like "Bern, im Januar 2027"."""
    match = _MONTH_DATELINE.search(page.folded_text)
    return parse_date(f"1 {match['month']}") if match else None


def _parse_dates(mentions: Iterable[Mention]) -> list[date]:
    return [value for mention in mentions if (value := parse_date(mention.match["date"]))]


def _is_dateline(mention: Mention) -> bool:
    last_word = mention.get_printed_text("town").split()[-1]
    return (
        mention.starts_cell
        and last_word[0].isupper()
        and ("," in mention.match[0] or " le " in mention.match[0])
        and not _NOT_A_TOWN.search(mention.match["town"])
    )


def _is_title(mention: Mention) -> bool:
    """Tell a title from a row or a sentence that refers to an earlier invoice."""
    return mention.starts_cell and "\t" not in mention.text_after


def _is_column_heading(mention: Mention) -> bool:
    return "\n" in mention.match[0]


def _is_label(cell: TextBox | None) -> bool:
    """Tell a label from an address line, which has a house number or a postal code."""
    return cell is not None and not any(map(str.isdigit, cell.text))


def _find_lone_dates(page: SearchablePage) -> list[date]:
    """Return the dates that fill a cell of `page` and have no label."""
    return [
        value
        for cell in page.page_text.cells
        if (match := _LONE_DATE.fullmatch(fold_text(cell.text)))
        and not page.page_text.get_cells_to_right(cell)
        and not _is_label(page.page_text.find_cell_to_left(cell))
        and (value := parse_date(match["date"]))
    ]
