"""The due dates and the payment term that pages state."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from couvert.extraction.bills.amounts import find_amounts
from couvert.extraction.bills.dates import DATE, get_month_end, parse_date
from couvert.extraction.bills.passages import Mention, SearchablePage, find_mentions
from couvert.extraction.layout import PageText, TextBox
from couvert.extraction.wording import compile_wording, find_number, fold_text

# A single letter is what OCR leaves of a short word or of a table border.
_GAP = r"(?:[\s:.,'\[]|{date_fillers}|{deadline_prepositions}|\([^)]{0,25}\)|\b[b-df-z]\b){0,14}"
_LABELLED_DATE = compile_wording("{due_date_labels}" + _GAP + DATE)
_DEADLINE_DATE = compile_wording("{deadline_prepositions}" + _GAP + DATE)
_INSTALMENT_DATE = compile_wording(r"{instalment_words}(?: [0-9]{1,2}(?=[\s:]))?" + _GAP + DATE)
_PERIOD_START = compile_wording(rf"(?:{DATE}|[0-9]\.)\s$")
_DATE = compile_wording(DATE)

_DURATION = (
    r"(?<![0-9.])(?P<count>[0-9]{1,3}|{numbers})(?: \(\w+\))?\s?"
    r"(?:{day_words}|(?P<weeks>{week_words}))"
)
_EXPLICIT_TERMS = [
    compile_wording(r"{term_labels}[\s:]{1,3}(?:[a-z]+ ){0,3}?" + _DURATION),
    compile_wording(_DURATION + r"[\s.,]{1,2}(?:{date_fillers} )?{net_words}"),
    compile_wording(r"{net_words}\s" + _DURATION),
    compile_wording(r"{net_words} (?P<count>[0-9]{1,3})(?![0-9%]|[.,' ][0-9%-])"),
]
_TERM_IN_SENTENCE = compile_wording(r"{term_prepositions}[\s:]{1,3}" + _DURATION)
_IMMEDIATE_TERM = compile_wording("{immediate_words}")
_MONTH_END = compile_wording("{month_end_terms}")

_PAYMENT_WORD = compile_wording("{payment_words}|{term_labels}")
_OTHER_DEADLINE_WORD = compile_wording("{other_deadline_words}")
_DISCOUNT_WORD = compile_wording("{discount_words}")
_NET_WORD = compile_wording("{net_words}")


@dataclass(frozen=True)
class PrintedDueDate:
    """A due date, with the amounts that are printed on its line."""

    value: date
    amounts: tuple[Decimal, ...]


@dataclass(frozen=True, order=True)
class PaymentTerm:
    day_count: int
    runs_to_month_end: bool = False

    def get_due_date(self, issue_date: date) -> date:
        due_date = issue_date + timedelta(days=self.day_count)
        return get_month_end(due_date) if self.runs_to_month_end else due_date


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
            if _concerns_payment(mention) and not _PERIOD_START.search(mention.text_before)
        ),
    ]
    mentions.sort(key=lambda mention: (mention.page.index, mention.passage.cell.top))
    return [
        due_date
        for mention in filter(_is_net_payment_deadline, mentions)
        for due_date in _read_due_dates(mention, issue_date)
    ]


def find_payment_term(pages: Sequence[SearchablePage]) -> PaymentTerm | None:
    """Return the net term of the first page that states one. Later pages hold general terms."""
    for page in pages:
        mentions = [
            *(mention for pattern in _EXPLICIT_TERMS for mention in find_mentions([page], pattern)),
            *filter(_concerns_payment, find_mentions([page], _TERM_IN_SENTENCE)),
            *filter(_concerns_payment, find_mentions([page], _IMMEDIATE_TERM)),
        ]
        if terms := [_read_term(mention) for mention in filter(_is_net_payment_deadline, mentions)]:
            return max(terms)
    return None


def _concerns_payment(mention: Mention) -> bool:
    """Return whether the sentence of `mention`, or the label of its cell, is about payment."""
    if _PAYMENT_WORD.search(mention.sentence):
        return True
    page_text, cell = mention.page.page_text, mention.passage.cell
    cells_to_left = [other for other in page_text.get_row(cell) if other.left < cell.left]
    labels = filter(None, [*cells_to_left[-1:], page_text.find_cell_above(cell)])
    return any(_PAYMENT_WORD.fullmatch(fold_text(label.text).strip(" :")) for label in labels)


def _is_numbered_instalment(mention: Mention) -> bool:
    """Tell "2e acompte 30.06.2027" from a row that deducts a payment made on that date."""
    label = mention.text_before + mention.match[0].removesuffix(mention.match["date"])
    has_deduction = any(amount.value < 0 for amount in find_amounts(mention.text_after))
    return any(map(str.isdigit, label)) and not has_deduction


def _is_net_payment_deadline(mention: Mention) -> bool:
    clause = mention.clause
    is_discount = _DISCOUNT_WORD.search(clause) and not _NET_WORD.search(clause)
    return not is_discount and not _OTHER_DEADLINE_WORD.search(clause)


def _read_due_dates(mention: Mention, issue_date: date | None) -> Iterator[PrintedDueDate]:
    """Yield the date of `mention`, or all dates of the column whose heading it is."""
    page_text, cell = mention.page.page_text, mention.passage.cell
    date_offset = mention.match.start("date") - mention.passage.cell_range.stop
    if date_offset != 1 or "\t" in mention.match[0]:
        if value := parse_date(mention.match["date"], issue_date):
            yield PrintedDueDate(value, _find_row_amounts(page_text, cell))
        return
    for date_cell in page_text.iterate_column(cell):
        match = _DATE.match(fold_text(date_cell.text))
        if not match or not (value := parse_date(match["date"], issue_date)):
            return
        yield PrintedDueDate(value, _find_row_amounts(page_text, date_cell))


def _find_row_amounts(page_text: PageText, cell: TextBox) -> tuple[Decimal, ...]:
    row_text = "\t".join(other.text for other in page_text.get_row(cell))
    return tuple(amount.value for amount in find_amounts(fold_text(row_text)))


def _read_term(mention: Mention) -> PaymentTerm:
    groups = mention.match.groupdict()
    count_text = groups.get("count", "0")
    count = find_number("numbers", count_text) or int(count_text)
    return PaymentTerm(
        day_count=count * 7 if groups.get("weeks") else count,
        runs_to_month_end=bool(_MONTH_END.search(mention.text_after)),
    )
