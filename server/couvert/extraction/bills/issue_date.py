"""The date of a bill, from which its payment term runs."""

import re
from collections.abc import Iterable, Iterator, Sequence
from datetime import date
from itertools import filterfalse, islice

from couvert.extraction.bills.amounts import find_amounts
from couvert.extraction.bills.dates import DATE, parse_date
from couvert.extraction.bills.passages import Mention, SearchablePage, find_mentions
from couvert.extraction.wording import compile_wording, fold_text

# A number can precede the date, as in "Nummer/Datum 90012 / 04.01.2027".
_GAP = r"(?:[\s:.,'/-]++|{number_labels}|{date_fillers}|[\w-]+ ?/ ){0,8}"
_REMINDER_DATE = compile_wording("{reminder_date_labels}" + _GAP + DATE)
_INVOICE_DATE = compile_wording("{invoice_date_labels}" + _GAP + DATE)
_GENERIC_DATE = compile_wording("{generic_date_labels}" + _GAP + DATE)
_TITLE = compile_wording("{invoice_titles}|{reminder_titles}")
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
_OTHER_DATE_CUE = compile_wording(
    "{due_date_labels}|{deadline_prepositions}|{payment_verbs}|{payment_words}|{instalment_words}"
    "|{event_words}|{other_deadline_words}|^{date_fillers}$"
)
_MONTH_DATELINE = compile_wording(r"(?m)(?:^|, )(?:[a-z]{2,3} )?(?P<month>{months} 20[0-9]{2})$")
# A date that ends a short cell, or a part of it, as in "No. 12 | 04.01.2027".
_UNLABELLED_DATE = compile_wording(DATE + r"(?=$|[\t\n]| ?[/|·•])")
_DATE = compile_wording(DATE)
_REFERENCE_TO_DATE = compile_wording(
    DATE + r"|(?:{period_start_words}|{period_end_words}|{date_fillers}|[0-9]\. ?-)$"
)
_PART_SEPARATOR = re.compile(r"[|·•]| / ")
_MAX_WORDS_BEFORE_DATE = 5


def find_issue_date(pages: Sequence[SearchablePage], *, is_reminder: bool) -> date | None:
    """Return the date of the bill. For a reminder, that is its own date, not the invoice's."""
    groups = map(_parse_dates, _iterate_candidates(pages))
    dates = (group[0] for group in groups if group)
    return max(dates, default=None) if is_reminder else next(dates, None)


def find_issue_month(page: SearchablePage) -> date | None:
    """Return the first day of the month of a letter that is dated like "Bern, im Januar 2027"."""
    match = _MONTH_DATELINE.search(page.folded_text)
    return parse_date(f"1 {match['month']}") if match else None


def _iterate_candidates(pages: Sequence[SearchablePage]) -> Iterator[Iterable[Mention]]:
    """Yield groups of possible dates, from the strongest evidence to the weakest."""
    yield find_mentions(pages, _REMINDER_DATE)
    yield find_mentions(pages, _INVOICE_DATE)
    yield filter(_is_dateline, find_mentions(pages, _DATELINE))
    yield filter(_is_title, find_mentions(pages, _TITLE_DATE))
    generic_dates = list(filter(_starts_phrase, find_mentions(pages, _GENERIC_DATE)))
    yield filterfalse(_is_column_heading, generic_dates)
    yield filter(_has_no_other_meaning, find_mentions(pages[:1], _UNLABELLED_DATE))
    yield filterfalse(_heads_several_dates, generic_dates)


def _parse_dates(mentions: Iterable[Mention]) -> list[date]:
    return [value for mention in mentions if (value := parse_date(mention.match["date"]))]


def _is_dateline(mention: Mention) -> bool:
    last_word = mention.get_printed_text("town").split()[-1]
    return (
        mention.starts_cell
        and last_word[0].isupper()
        and ("," in mention.match[0] or " le " in mention.match[0])
        and not _OTHER_DATE_CUE.search(mention.match["town"])
    )


def _is_title(mention: Mention) -> bool:
    """Return whether `mention` is a title, not a row or a sentence about an earlier invoice."""
    return mention.starts_cell and "\t" not in mention.text_after


def _starts_phrase(mention: Mention) -> bool:
    """Return whether `mention` starts its label, unlike "date" in "Delivery date"."""
    if mention.starts_cell and mention.passage.cell.text[0].isupper():
        return True
    return not re.search("[a-z] $", mention.text_before)


def _is_column_heading(mention: Mention) -> bool:
    return "\n" in mention.match[0]


def _heads_several_dates(heading: Mention) -> bool:
    """Return whether `heading` belongs to a list of services rather than to the bill."""
    second_cell = islice(heading.page.page_text.iterate_column(heading.passage.cell), 1, 2)
    return any(_DATE.match(fold_text(cell.text)) for cell in second_cell)


def _has_no_other_meaning(mention: Mention) -> bool:
    """Return whether a date is outside sentences, periods and lists, and has no other cue."""
    prefix = _PART_SEPARATOR.split(mention.text_before)[-1].strip()
    labels = [prefix] if prefix else mention.labels
    row = mention.page.page_text.get_row(mention.passage.cell)
    above = mention.page.page_text.find_cell_above(mention.passage.cell)
    return not (
        len(prefix.split()) > _MAX_WORDS_BEFORE_DATE
        or _REFERENCE_TO_DATE.search(prefix)
        or any(_OTHER_DATE_CUE.search(_TITLE.sub("", label)) for label in labels)
        or any(find_amounts(fold_text(cell.text)) for cell in row)
        or (above and _DATE.fullmatch(fold_text(above.text)))
    )
