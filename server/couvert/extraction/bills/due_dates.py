"""Assigns a due date to each slip of a document."""

from collections.abc import Iterable, Sequence
from dataclasses import replace
from datetime import date, timedelta
from decimal import Decimal

from couvert.extraction.bills.confidence import mark_field
from couvert.extraction.bills.deadlines import (
    PrintedDueDate,
    find_customary_due_date,
    find_likely_due_date,
    find_printed_due_dates,
)
from couvert.extraction.bills.issue_date import find_issue_date, find_issue_month
from couvert.extraction.bills.payment_terms import PaymentTerm, find_grace_period, find_payment_term
from couvert.extraction.bills.titles import TitleKind, find_title_kind
from couvert.extraction.details.finding import Finding
from couvert.extraction.results import Origin, PaymentSlip, SlipField
from couvert.extraction.tokens.page import TokenPage, tokenize_text

_MAX_USUAL_TERM = timedelta(days=62)
_MAX_POSSIBLE_TERM = timedelta(days=300)


class _BillDates:
    """The dates that `pages` state about one bill."""

    def __init__(self, pages: Sequence[TokenPage]) -> None:
        self.pages = pages
        self.is_reminder = find_title_kind(pages) is TitleKind.REMINDER
        issue_date = find_issue_date(pages, self.is_reminder)
        self.issue_date = issue_date.value if issue_date else None
        self.earliest_date = self.issue_date or find_issue_month(pages[0])
        self.all_due_dates = find_printed_due_dates(pages, self.earliest_date, self.is_reminder)
        # A date before the bill's own is the due date of an earlier bill.
        self.due_dates = [
            due for due in self.all_due_dates if due.value >= (self.issue_date or date.min)
        ]

    def find_likely_date(self, amount: Decimal | None) -> Finding[date] | None:
        if self.earliest_date is None:
            return None
        return find_likely_due_date(self.pages, self.earliest_date, amount, self.is_reminder)


def assign_due_dates(slips: Sequence[PaymentSlip], pages: Sequence[TokenPage]) -> list[PaymentSlip]:
    """Return `slips` with due dates: a printed date, else Swico data, else a payment term.

    `pages` includes the page of each slip. A slip that has a due date keeps it.
    """
    document = _BillDates(pages)
    slips = [slip if slip.due_date else _apply_message_date(slip, document) for slip in slips]
    if len(slips) > 1:
        slips = _apply_schedule(slips, document.due_dates)
    return [slip if slip.due_date else _apply_bill_dates(slip, slips, document) for slip in slips]


def select_own_pages(
    slip: PaymentSlip, slips: Sequence[PaymentSlip], pages: Sequence[TokenPage]
) -> list[TokenPage]:
    """Return the pages since the previous slip, which are a bill of their own in a merged file."""
    if all(other.page_index == slip.page_index for other in slips):
        return list(pages)
    earlier_indexes = [other.page_index for other in slips if other.page_index < slip.page_index]
    return [
        page for page in pages if max(earlier_indexes, default=-1) < page.index <= slip.page_index
    ]


def states_deadline(pages: Sequence[TokenPage], amount: Decimal | None) -> bool:
    """Return whether `pages` have a due date or a payment term for a bill of `amount`."""
    bill = _BillDates(pages)
    return bool(
        find_printed_due_dates(pages, bill.earliest_date or date.min)
        or find_payment_term(pages)
        or bill.find_likely_date(amount)
    )


def _set_due_date(
    slip: PaymentSlip, due_date: Finding[date] | None, is_ambiguous: bool = False
) -> PaymentSlip:
    if due_date is None:
        return slip
    origins = {**slip.origins, SlipField.DUE_DATE: due_date.origin}
    slip = replace(slip, due_date=due_date.value, origins=origins)
    return mark_field(slip, SlipField.DUE_DATE) if is_ambiguous else slip


def _tokenize_message(slip: PaymentSlip) -> TokenPage:
    return tokenize_text(slip.message or "", slip.page_index)


def _apply_message_date(slip: PaymentSlip, document: _BillDates) -> PaymentSlip:
    due_dates = find_printed_due_dates([_tokenize_message(slip)], document.issue_date)
    return _set_due_date(slip, _get_latest(due_dates))


def _apply_schedule(slips: list[PaymentSlip], schedule: list[PrintedDueDate]) -> list[PaymentSlip]:
    """Pair slips with dates in order, wherever a group of slips has as many dates as slips."""
    slips = list(slips)
    indexes = sorted(range(len(slips)), key=lambda index: slips[index].page_index)

    def pair_in_order(group: list[int], due_dates: Iterable[PrintedDueDate]) -> None:
        distinct_dates = _get_distinct(due_dates)
        if len(group) == len(distinct_dates):
            for index, due_date in zip(group, distinct_dates, strict=True):
                if slips[index].due_date is None:
                    slips[index] = _set_due_date(slips[index], due_date)

    for amount in {slip.amount for slip in slips}:
        pair_in_order(
            [index for index in indexes if slips[index].amount == amount],
            (due_date for due_date in schedule if amount in due_date.amounts),
        )
    # The dates of several creditors are no schedule: one bill can have two, and the next none.
    if len({slip.iban for slip in slips}) == 1:
        pair_in_order(indexes, schedule)
        # A slip for the total is an alternative to its instalments.
        total = sum(slip.amount or 0 for slip in slips) / 2
        pair_in_order(
            [index for index in indexes if slips[index].amount != total],
            (due_date for due_date in schedule if total not in due_date.amounts),
        )
    return slips


def _apply_bill_dates(
    slip: PaymentSlip, slips: list[PaymentSlip], document: _BillDates
) -> PaymentSlip:
    own_pages = select_own_pages(slip, slips, document.pages)
    if len(own_pages) == len(document.pages):
        return _choose_due_date(slip, document)
    slip = _choose_due_date(slip, _BillDates(own_pages))
    if slip.due_date or any(other.iban != slip.iban for other in slips):
        return slip
    slip = _choose_due_date(slip, document)
    return mark_field(slip, SlipField.DUE_DATE) if slip.due_date else slip


def _choose_due_date(slip: PaymentSlip, bill: _BillDates) -> PaymentSlip:
    if bill.is_reminder and bill.due_dates:
        return _set_due_date(slip, _get_latest(bill.due_dates))
    dates_with_amount = [due_date for due_date in bill.due_dates if slip.amount in due_date.amounts]
    if candidates := dates_with_amount or bill.due_dates:
        return _choose_printed_date(slip, candidates, bill)
    term_date = _compute_due_date(slip, bill)
    if term_date and not bill.is_reminder:
        return _set_due_date(slip, term_date)
    likely_date = bill.find_likely_date(slip.amount)
    # A reminder can repeat the term of the original bill beside an earlier new deadline.
    if term_date and not (likely_date and likely_date.value < term_date.value):
        return _set_due_date(slip, term_date)
    if likely_date is None and bill.issue_date:
        likely_date = find_customary_due_date(bill.pages[0], bill.issue_date)
    return _set_due_date(slip, likely_date or _get_latest(bill.all_due_dates), is_ambiguous=True)


def _choose_printed_date(
    slip: PaymentSlip, candidates: list[PrintedDueDate], bill: _BillDates
) -> PaymentSlip:
    # Taxes and premiums fall due on one day, and are payable by a later one.
    first_date = candidates[0].value
    last_days = (
        candidate
        for candidate in candidates
        if candidate.is_last_day and first_date <= candidate.value <= first_date + _MAX_USUAL_TERM
    )
    due_date: Finding[date] = next(last_days, candidates[0])
    is_ambiguous = len(_get_distinct(candidates)) > 1

    # A distant date that contradicts the term can be the end of a contract or of an offer.
    distance = due_date.value - (bill.issue_date or due_date.value)
    if distance > _MAX_USUAL_TERM and (term_date := _compute_due_date(slip, bill)):
        is_ambiguous = is_ambiguous or term_date.value != due_date.value
        due_date = term_date if distance > _MAX_POSSIBLE_TERM else due_date
    return _set_due_date(slip, due_date, is_ambiguous or distance > _MAX_POSSIBLE_TERM)


def _compute_due_date(slip: PaymentSlip, bill: _BillDates) -> Finding[date] | None:
    swico = slip.billing_information
    swico_term = None
    if swico.net_term_days is not None:
        origin = Origin(slip.page_index, None, "_compute_due_date")
        swico_term = PaymentTerm(origin, day_count=swico.net_term_days)
    swico_date = _apply_term(swico_term, swico.invoice_date)
    # The Swico data of a reminder can be that of the original invoice.
    if swico_date and not bill.is_reminder:
        return swico_date
    term = (
        (find_grace_period(bill.pages[0]) if bill.is_reminder else None)
        or find_payment_term([*bill.pages, _tokenize_message(slip)])
        or (None if swico_date else swico_term)
    )
    return _apply_term(term, bill.issue_date or swico.invoice_date) or swico_date


def _apply_term(term: PaymentTerm | None, issue_date: date | None) -> Finding[date] | None:
    return Finding(term.get_due_date(issue_date), term.origin) if term and issue_date else None


def _get_latest(due_dates: Iterable[PrintedDueDate]) -> PrintedDueDate | None:
    return max(due_dates, key=lambda due_date: due_date.value, default=None)


def _get_distinct(due_dates: Iterable[PrintedDueDate]) -> list[PrintedDueDate]:
    first_by_value: dict[date, PrintedDueDate] = {}
    for due_date in due_dates:
        first_by_value.setdefault(due_date.value, due_date)
    return list(first_by_value.values())
