"""The due dates that pages state."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from couvert.extraction.bills.amounts import find_amounts
from couvert.extraction.bills.dates import DATE, parse_date
from couvert.extraction.bills.deadline_topic import concerns_bill, concerns_payment, has_other_topic
from couvert.extraction.bills.passages import Mention, SearchablePage, find_mentions
from couvert.extraction.layout import PageText, TextBox
from couvert.extraction.wording import compile_wording, fold_text

# A single letter is what OCR leaves of a short word or of a table border.
_GAP = (
    r"(?:[\s:;.,'\"\[]++|{date_fillers}|{deadline_prepositions}|\([^)]{0,25}\)|\b[b-df-z]\b){0,14}"
)
# As in "Fälligkeit der Prämie:".
_LABEL_SUFFIX = r"(?:(?:[ '](?!{event_words})[a-z]+){1,4}(?= ?[:\t\n]))?"
_LABELLED_DATE = compile_wording("{due_date_labels}" + _LABEL_SUFFIX + _GAP + DATE)
_DEADLINE_DATE = compile_wording("{deadline_prepositions}" + _GAP + DATE)
_INSTALMENT_DATE = compile_wording(r"{instalment_words}(?: [0-9]{1,2}(?=[\s:]))?" + _GAP + DATE)
_BEFORE_PERIOD_BOUND = compile_wording(
    rf"(?:(?:{DATE}|[0-9]\.) ?(?:-|{{period_end_words}})?|{{period_start_words}}) ?$"
)
_AFTER_PERIOD_START = compile_wording(r" ?(?:-|{period_end_words}) ?" + DATE)
_LAST_DAY_WORD = compile_wording("{deadline_prepositions}|{last_day_words}")
_MAX_LIKELY_TERM = timedelta(days=120)
_DATE = compile_wording(DATE)


@dataclass(frozen=True)
class PrintedDueDate:
    """A due date, with the amounts that are printed on its line.

    Attributes:
        is_last_day: True for "payable by", and false for "due on", from which a term can run.
    """

    value: date
    amounts: tuple[Decimal, ...]
    is_last_day: bool


def find_printed_due_dates(
    pages: Sequence[SearchablePage], issue_date: date | None
) -> list[PrintedDueDate]:
    """Return the due dates without discount, from top to bottom. A date can occur repeatedly."""
    mentions = [
        *find_mentions(pages, _LABELLED_DATE),
        *filter(_is_numbered_instalment, find_mentions(pages, _INSTALMENT_DATE)),
        *(
            mention
            for mention in find_mentions(pages, _DEADLINE_DATE)
            if _is_payment_deadline(mention, issue_date)
        ),
    ]
    mentions.sort(key=lambda mention: (mention.page.index, mention.passage.cell.top))
    return [
        due_date
        for mention in mentions
        if not has_other_topic(mention)
        for due_date in _read_due_dates(mention, issue_date)
    ]


def find_likely_due_dates(
    pages: Sequence[SearchablePage],
    issue_date: date,
    amount: Decimal | None,
    *,
    is_reminder: bool = False,
) -> list[date]:
    """Return the dates soon after `issue_date` whose sentence names a payment or `amount`.

    This needs no particular phrase, and so covers wording that the tables lack.
    """
    return [
        value
        for mention in find_mentions(pages, _DATE)
        if (value := parse_date(mention.match["date"], issue_date))
        and issue_date < value <= issue_date + _MAX_LIKELY_TERM
        and not _is_period_bound(mention)
        and not has_other_topic(mention)
        and (
            concerns_payment(mention)
            or (_is_last_day(mention) and (is_reminder or _names_bill(mention, amount)))
        )
    ]


def _is_payment_deadline(mention: Mention, issue_date: date | None) -> bool:
    # "Until" with the date of the bill gives the last payment that the bill takes into account.
    is_cutoff = parse_date(mention.match["date"], issue_date) == issue_date
    return not is_cutoff and not _is_period_bound(mention) and concerns_payment(mention)


def _is_last_day(mention: Mention) -> bool:
    return any(map(_LAST_DAY_WORD.search, [mention.clause, *mention.labels]))


def _names_bill(mention: Mention, amount: Decimal | None) -> bool:
    has_amount = any(printed.value == amount for printed in find_amounts(mention.sentence))
    return (has_amount or concerns_bill(mention)) and "\t" not in mention.text_after


def _is_period_bound(mention: Mention) -> bool:
    before, after = mention.text_before, mention.text_after
    return bool(_BEFORE_PERIOD_BOUND.search(before) or _AFTER_PERIOD_START.match(after))


def _is_numbered_instalment(mention: Mention) -> bool:
    """Return whether `mention` is like "2e acompte 30.06.2027", and not a deducted payment."""
    label = mention.text_before + mention.match[0].removesuffix(mention.match["date"])
    has_deduction = any(amount.value < 0 for amount in find_amounts(mention.text_after))
    return any(map(str.isdigit, label)) and not has_deduction


def _read_due_dates(mention: Mention, issue_date: date | None) -> Iterator[PrintedDueDate]:
    """Yield the date of `mention`, or all dates of the column whose heading it is."""
    column = _read_date_column(mention) or [(mention.match["date"], mention.passage.cell)]
    is_last_day = bool(_LAST_DAY_WORD.search(mention.match[0]))
    for text, cell in column:
        if value := parse_date(text, issue_date):
            amounts = _find_row_amounts(mention.page.page_text, cell)
            yield PrintedDueDate(value, amounts, is_last_day)


def _read_date_column(heading: Mention) -> list[tuple[str, TextBox]]:
    """Return the run of cells below `heading` that start with a date, from its own date on."""
    column: list[tuple[str, TextBox]] = []
    if heading.match.start("date") in heading.passage.cell_range or "\t" in heading.match[0]:
        return column
    for cell in heading.page.page_text.iterate_column(heading.passage.cell):
        match = _DATE.match(fold_text(cell.text))
        if match and (column or match["date"] == heading.match["date"]):
            column.append((match["date"], cell))
        elif column:
            break
    return column


def _find_row_amounts(page_text: PageText, cell: TextBox) -> tuple[Decimal, ...]:
    row_text = "\t".join(other.text for other in page_text.get_row(cell))
    return tuple(amount.value for amount in find_amounts(fold_text(row_text)))
