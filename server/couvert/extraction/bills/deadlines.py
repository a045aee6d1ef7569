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
_GAP = (
    r"(?:[\s:;.,'\"\[]++|{date_fillers}|{deadline_prepositions}|\([^)]{0,25}\)|\b[b-df-z]\b){0,14}"
)
_LABELLED_DATE = compile_wording("{due_date_labels}" + _GAP + DATE)
_DEADLINE_DATE = compile_wording("{deadline_prepositions}" + _GAP + DATE)
_INSTALMENT_DATE = compile_wording(r"{instalment_words}(?: [0-9]{1,2}(?=[\s:]))?" + _GAP + DATE)
_BEFORE_PERIOD_BOUND = compile_wording(
    rf"(?:(?:{DATE}|[0-9]\.) ?(?:-|{{period_end_words}})?|{{period_start_words}}) ?$"
)
_AFTER_PERIOD_START = compile_wording(r" ?(?:-|{period_end_words}) ?" + DATE)
_MAX_LIKELY_TERM = timedelta(days=120)
_DATE = compile_wording(DATE)

_DURATION = (
    r"(?<![0-9.])(?P<count>[0-9]{1,3}|{numbers})(?: \(\w+\))?\s?"
    r"(?:{day_words}|(?P<weeks>{week_words}))"
)
_EXPLICIT_TERMS = [
    compile_wording(r"(?:{term_labels}|{payment_words})[\s:.]{1,40}(?:[a-z]+ ){0,3}?" + _DURATION),
    compile_wording(_DURATION + r"[\s.,]{1,2}(?:{date_fillers} )?{net_words}"),
    compile_wording(_DURATION + r"\.?\s{term_starts}"),
    compile_wording(r"{net_words}\s" + _DURATION),
    compile_wording(r"{net_words} (?P<count>[0-9]{1,3})(?![0-9%]|[.,' ][0-9%-])"),
]
_TERM_IN_SENTENCE = compile_wording(r"{term_prepositions}[\s:]{1,3}" + _DURATION)
_IMMEDIATE_TERM = compile_wording("{immediate_words}")
_MONTH_END = compile_wording("{month_end_terms}")

_PAYMENT_WORD = compile_wording(r"{payment_words}|{term_labels} ?[:\t]")
_PAYMENT_LABEL = compile_wording(
    r"(?:(?:[a-z']+ ){0,6}{payment_words}(?: [a-z]+){0,3}|{term_labels}) ?:?"
)
_BILL_WORD = compile_wording(
    r"^(?:\w+[ '])?(?:{invoice_titles}|{amount_labels}|{grand_total_labels})"
)
_OTHER_DEADLINE_WORD = compile_wording("{other_deadline_words}")
_OTHER_BILL_WORD = compile_wording("{later_bill_words}")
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
            if _concerns_payment(mention) and not _is_period_bound(mention)
        ),
    ]
    mentions.sort(key=lambda mention: (mention.page.index, mention.passage.cell.top))
    return [
        due_date
        for mention in filter(_is_net_payment_deadline, mentions)
        for due_date in _read_due_dates(mention, issue_date)
    ]


def find_likely_due_dates(
    pages: Sequence[SearchablePage], issue_date: date, amount: Decimal | None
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
        and _is_net_payment_deadline(mention)
        and (_concerns_payment(mention) or _is_deadline_for_amount(mention, amount))
    ]


def find_payment_term(pages: Sequence[SearchablePage]) -> PaymentTerm | None:
    """Return the net term of the first page that states one. Later pages hold general terms."""
    for page in pages:
        mentions = [
            *(mention for pattern in _EXPLICIT_TERMS for mention in find_mentions([page], pattern)),
            *filter(_is_term_for_bill, find_mentions([page], _TERM_IN_SENTENCE)),
            *filter(_concerns_payment, find_mentions([page], _IMMEDIATE_TERM)),
        ]
        if terms := [_read_term(mention) for mention in filter(_is_net_payment_deadline, mentions)]:
            return max(terms)
    return None


def _concerns_payment(mention: Mention) -> bool:
    """Return whether the sentence of `mention`, or the label of its cell, is about payment."""
    if _PAYMENT_WORD.search(mention.sentence):
        return True
    # A label belongs to a value, not to a paragraph.
    if mention.text_before.count(" ") > 1:
        return False
    page_text, cell = mention.page.page_text, mention.passage.cell
    labels = filter(None, (page_text.find_cell_to_left(cell), page_text.find_cell_above(cell)))
    return any(
        _PAYMENT_LABEL.fullmatch(text) and not _OTHER_DEADLINE_WORD.search(text)
        for text in (fold_text(label.text) for label in labels)
    )


def _is_term_for_bill(mention: Mention) -> bool:
    return _concerns_payment(mention) or bool(_BILL_WORD.search(mention.sentence))


def _is_deadline_for_amount(mention: Mention, amount: Decimal | None) -> bool:
    has_amount = any(printed.value == amount for printed in find_amounts(mention.sentence))
    is_about_bill = has_amount or bool(_BILL_WORD.search(mention.sentence))
    return is_about_bill and bool(_DEADLINE_DATE.search(mention.sentence))


def _is_period_bound(mention: Mention) -> bool:
    before, after = mention.text_before, mention.text_after
    return bool(_BEFORE_PERIOD_BOUND.search(before) or _AFTER_PERIOD_START.match(after))


def _is_numbered_instalment(mention: Mention) -> bool:
    """Tell "2e acompte 30.06.2027" from a row that deducts a payment made on that date."""
    label = mention.text_before + mention.match[0].removesuffix(mention.match["date"])
    has_deduction = any(amount.value < 0 for amount in find_amounts(mention.text_after))
    return any(map(str.isdigit, label)) and not has_deduction


def _is_net_payment_deadline(mention: Mention) -> bool:
    clause = mention.clause
    is_discount = _DISCOUNT_WORD.search(clause) and not _NET_WORD.search(clause)
    concerns_other_bill = _OTHER_BILL_WORD.search(mention.text_before)
    return not (is_discount or concerns_other_bill or _OTHER_DEADLINE_WORD.search(clause))


def _read_due_dates(mention: Mention, issue_date: date | None) -> Iterator[PrintedDueDate]:
    """Yield the date of `mention`, or all dates of the column whose heading it is."""
    column = _read_date_column(mention) or [(mention.match["date"], mention.passage.cell)]
    for text, cell in column:
        if value := parse_date(text, issue_date):
            yield PrintedDueDate(value, _find_row_amounts(mention.page.page_text, cell))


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


def _read_term(mention: Mention) -> PaymentTerm:
    groups = mention.match.groupdict()
    count_text = groups.get("count", "0")
    count = find_number("numbers", count_text) or int(count_text)
    return PaymentTerm(
        day_count=count * 7 if groups.get("weeks") else count,
        runs_to_month_end=bool(_MONTH_END.search(mention.text_after)),
    )
