"""Assigns a due date to each slip of a document."""

from collections.abc import Iterable, Sequence
from dataclasses import replace
from datetime import date, timedelta
from decimal import Decimal

from couvert.extraction.bills.deadlines import (
    PrintedDueDate,
    find_likely_due_dates,
    find_printed_due_dates,
)
from couvert.extraction.bills.document_kind import TitleKind, find_title_kind
from couvert.extraction.bills.issue_date import find_issue_date, find_issue_month
from couvert.extraction.bills.passages import SearchablePage
from couvert.extraction.bills.payment_terms import PaymentTerm, find_grace_period, find_payment_term
from couvert.extraction.bills.slip_draft import SlipDraft
from couvert.extraction.layout import PageText

_MAX_USUAL_TERM = timedelta(days=62)
_MAX_POSSIBLE_TERM = timedelta(days=300)


class _BillDates:
    """The dates that `pages` state about one bill."""

    def __init__(self, pages: Sequence[SearchablePage]) -> None:
        self.pages = pages
        self.is_reminder = find_title_kind(pages[0]) is TitleKind.REMINDER
        self.issue_date = find_issue_date(pages, is_reminder=self.is_reminder)
        self.earliest_date = self.issue_date or find_issue_month(pages[0])
        self.all_due_dates = find_printed_due_dates(pages, self.earliest_date)
        # A date before the bill's own is the due date of an earlier bill.
        self.due_dates = [
            printed
            for printed in self.all_due_dates
            if printed.value >= (self.issue_date or date.min)
        ]


def assign_due_dates(
    drafts: Sequence[SlipDraft], pages: Sequence[SearchablePage]
) -> list[SlipDraft]:
    """Return `drafts` with due dates: a printed date, else Swico data, else a payment term.

    `pages` includes the page of each draft.
    """
    document = _BillDates(pages)
    drafts = [_apply_message_date(draft, document.issue_date) for draft in drafts]
    if len(drafts) > 1:
        drafts = _apply_schedule(drafts, document.due_dates)
    return [
        draft if draft.due_date else _apply_bill_dates(draft, drafts, document) for draft in drafts
    ]


def states_deadline(pages: Sequence[SearchablePage], amount: Decimal | None) -> bool:
    """Return whether `pages` have a due date or a payment term for a bill of `amount`."""
    earliest_date = _BillDates(pages).earliest_date
    return bool(
        find_printed_due_dates(pages, earliest_date or date.min)
        or find_payment_term(pages)
        or (earliest_date and find_likely_due_dates(pages, earliest_date, amount))
    )


def _create_message_page(draft: SlipDraft) -> SearchablePage:
    return SearchablePage(draft.page_index, PageText.from_plain_text(draft.message or ""))


def _apply_message_date(draft: SlipDraft, issue_date: date | None) -> SlipDraft:
    due_dates = find_printed_due_dates([_create_message_page(draft)], issue_date)
    return replace(draft, due_date=max(_get_distinct_dates(due_dates), default=None))


def _apply_schedule(drafts: list[SlipDraft], schedule: list[PrintedDueDate]) -> list[SlipDraft]:
    """Pair slips with dates in order, wherever a group of slips has as many dates as slips."""
    dates_by_index = {index: draft.due_date for index, draft in enumerate(drafts) if draft.due_date}
    indexes = sorted(range(len(drafts)), key=lambda index: drafts[index].page_index)

    def pair_in_order(group: list[int], due_dates: Iterable[PrintedDueDate]) -> None:
        dates = _get_distinct_dates(due_dates)
        if len(group) == len(dates):
            for index, value in zip(group, dates, strict=True):
                dates_by_index.setdefault(index, value)

    for amount in {draft.amount for draft in drafts}:
        pair_in_order(
            [index for index in indexes if drafts[index].amount == amount],
            (printed for printed in schedule if amount in printed.amounts),
        )
    pair_in_order(indexes, schedule)
    # A slip for the total is an alternative to its instalments.
    total = sum(draft.amount or 0 for draft in drafts) / 2
    pair_in_order(
        [index for index in indexes if drafts[index].amount != total],
        (printed for printed in schedule if total not in printed.amounts),
    )
    return [
        replace(draft, due_date=dates_by_index.get(index)) for index, draft in enumerate(drafts)
    ]


def _apply_bill_dates(draft: SlipDraft, drafts: list[SlipDraft], document: _BillDates) -> SlipDraft:
    """Use the pages since the previous slip, which are a bill of their own in a merged file."""
    if all(other.page_index == draft.page_index for other in drafts):
        return _choose_due_date(draft, document)
    earlier_indexes = [other.page_index for other in drafts if other.page_index < draft.page_index]
    own_indexes = range(max(earlier_indexes, default=-1) + 1, draft.page_index + 1)
    own_pages = [page for page in document.pages if page.index in own_indexes]
    dated_draft = _choose_due_date(draft, _BillDates(own_pages))
    if dated_draft.due_date or any(other.iban != draft.iban for other in drafts):
        return dated_draft
    dated_draft = _choose_due_date(draft, document)
    return replace(dated_draft, is_due_date_ambiguous=dated_draft.due_date is not None)


def _choose_due_date(draft: SlipDraft, bill: _BillDates) -> SlipDraft:
    if bill.is_reminder and bill.due_dates:
        return replace(draft, due_date=max(_get_distinct_dates(bill.due_dates)))
    dates_with_amount = [printed for printed in bill.due_dates if draft.amount in printed.amounts]
    if candidates := dates_with_amount or bill.due_dates:
        return _choose_printed_date(draft, candidates, bill)
    due_date = _compute_due_date(draft, bill)
    if due_date and not bill.is_reminder:
        return replace(draft, due_date=due_date)
    likely_date = _find_likely_date(draft, bill)
    # A reminder can repeat the term of the original bill beside an earlier new deadline.
    if due_date and not (likely_date and likely_date < due_date):
        return replace(draft, due_date=due_date)
    guessed_date = likely_date or max(_get_distinct_dates(bill.all_due_dates), default=None)
    return replace(draft, due_date=guessed_date, is_due_date_ambiguous=guessed_date is not None)


def _choose_printed_date(
    draft: SlipDraft, candidates: list[PrintedDueDate], bill: _BillDates
) -> SlipDraft:
    # Taxes and premiums fall due on one day, and are payable by a later one.
    first_date = candidates[0].value
    last_days = (
        printed.value
        for printed in candidates
        if printed.is_last_day and first_date <= printed.value <= first_date + _MAX_USUAL_TERM
    )
    due_date = next(last_days, first_date)
    is_ambiguous = len(_get_distinct_dates(candidates)) > 1

    # A distant date that contradicts the term can be the end of a contract or of an offer.
    distance = due_date - (bill.issue_date or due_date)
    if distance > _MAX_USUAL_TERM and (term_date := _compute_due_date(draft, bill)):
        is_ambiguous = is_ambiguous or term_date != due_date
        due_date = term_date if distance > _MAX_POSSIBLE_TERM else due_date
    is_ambiguous = is_ambiguous or distance > _MAX_POSSIBLE_TERM
    return replace(draft, due_date=due_date, is_due_date_ambiguous=is_ambiguous)


def _find_likely_date(draft: SlipDraft, bill: _BillDates) -> date | None:
    if bill.earliest_date is None:
        return None
    dates = find_likely_due_dates(
        bill.pages, bill.earliest_date, draft.amount, is_reminder=bill.is_reminder
    )
    return next(iter(dates), None)


def _compute_due_date(draft: SlipDraft, bill: _BillDates) -> date | None:
    swico = draft.billing_information
    # The Swico data of a reminder can be that of the original invoice.
    if swico.due_date and not bill.is_reminder:
        return swico.due_date
    grace_period = find_grace_period(bill.pages[0]) if bill.is_reminder else None
    term = grace_period or find_payment_term([*bill.pages, _create_message_page(draft)])
    if term is None and swico.net_term_days is not None and swico.invoice_date is None:
        term = PaymentTerm(day_count=swico.net_term_days)
    issue_date = bill.issue_date or swico.invoice_date
    return term.get_due_date(issue_date) if term and issue_date else swico.due_date


def _get_distinct_dates(due_dates: Iterable[PrintedDueDate]) -> list[date]:
    return list(dict.fromkeys(printed.value for printed in due_dates))
