"""Splits a file into the bills that it holds."""

from collections.abc import Iterator, Sequence
from itertools import pairwise

from couvert.extraction.bills.accounts import find_creditor_ibans
from couvert.extraction.bills.bill_number import find_bill_number
from couvert.extraction.bills.issue_date import find_issue_date
from couvert.extraction.bills.payable_amount import find_total, may_have_total
from couvert.extraction.bills.titles import (
    TitleKind,
    find_largest_titles,
    find_title_kind,
    may_have_title,
)
from couvert.extraction.layout import group_into_rows
from couvert.extraction.tokens.page import TokenPage
from couvert.extraction.yield_points import add_yield_points

Section = list[TokenPage]

# A bill has its title and number on its first pages, and its total there or on its last ones.
_EDGE_PAGE_COUNT = 3
_MAX_BILLS_ON_PAGE = 4


def split_into_sections(pages: Sequence[TokenPage]) -> list[Section]:
    """Return the pages of each document in the file. Two bills on a page get a part each."""
    has_totals = [may_have_total(page) for page in add_yield_points(pages)]
    runs: list[Section] = []
    for index, page in enumerate(add_yield_points(pages)):
        can_start = any(has_totals[index : index + _EDGE_PAGE_COUNT]) and may_have_title(page)
        for part in _split_page(page) if can_start and has_totals[index] else [page]:
            if not runs or (can_start and find_largest_titles(part)):
                runs.append([])
            runs[-1].append(part)
    sections = runs[:1]
    for run in add_yield_points(runs[1:]):
        if _is_another_bill(_select_edges(sections[-1]), _select_edges(run)):
            sections.append(run)
        else:
            sections[-1] += run
    return sections


def _select_edges(section: Section) -> Section:
    return section[:_EDGE_PAGE_COUNT] + section[_EDGE_PAGE_COUNT:][-_EDGE_PAGE_COUNT:]


def _split_page(page: TokenPage) -> list[TokenPage]:
    parts = page.split(list(_iterate_cuts(page)))
    is_split = all(_is_another_bill([first], [second]) for first, second in pairwise(parts))
    return parts if is_split else [page]


def _iterate_cuts(page: TokenPage) -> Iterator[float]:
    """Yield the widest gap between each further title and the IBAN or the total above it."""
    for previous, title in pairwise(find_largest_titles(page)[:_MAX_BILLS_ON_PAGE]):
        top, bottom = previous.cell.box.bottom, title.cell.box.center_y
        values = [*find_creditor_ibans([page]), *page.find("amounts.total_labels")]
        ends = [value.cell.box.top for value in values if top < value.cell.box.center_y < bottom]
        rows = group_into_rows(
            box for box in page.page_text.cells if ends and max(ends) <= box.center_y <= bottom
        )
        gaps = [(below[0].top - above[0].bottom, below[0].top) for above, below in pairwise(rows)]
        if gaps:
            yield max(gaps, key=lambda gap: round(gap[0]))[1]


def _is_another_bill(first: Section, second: Section) -> bool:
    """Return whether each has a total, and they differ in the number, the IBAN or the date."""
    totals = find_total(first), find_total(second)
    kinds = find_title_kind(first[:1]), find_title_kind(second[:1])
    # A delivery note or an order confirmation can precede the bill.
    if kinds == (TitleKind.OTHER, TitleKind.INVOICE) and totals[1]:
        return bool(find_creditor_ibans(second))
    if not (totals[0] and totals[1]):
        return False
    ibans = [{iban.value for iban in find_creditor_ibans(pages)} for pages in (first, second)]
    has_other_iban = all(ibans) and ibans[0].isdisjoint(ibans[1])
    # A reminder encloses the bills that it is about.
    if kinds[0] is TitleKind.REMINDER and not has_other_iban:
        return False
    numbers = find_bill_number(first), find_bill_number(second)
    if numbers[0] and numbers[1] and not has_other_iban:
        return all(ibans) and numbers[0][1].text != numbers[1][1].text
    dates = find_issue_date(first), find_issue_date(second)
    has_other_date = dates[0] and dates[1] and dates[0].value != dates[1].value and all(ibans)
    return totals[0].value != totals[1].value and bool(has_other_iban or has_other_date)
