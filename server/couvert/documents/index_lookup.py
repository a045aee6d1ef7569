"""Finds the documents of an account that match a query, in its term lists and segments."""

from collections.abc import Collection
from uuid import UUID

import numpy as np
from sqlalchemy import ColumnElement, false, func, select

from couvert.core.database import db
from couvert.documents.index_segments import SegmentReplacedError, load_segment
from couvert.documents.models import Document, IndexSegment, TermList
from couvert.documents.term_lists import decrypt_term_lists
from couvert.search_terms.segments import concatenate_term_lists, find_documents

READ_BATCH_SIZE = 200


def find_matches(account_id: UUID, query: str) -> dict[int, int]:
    """Return the first matching passage of each match, by `Document.index_number`.

    The result covers hidden and deleted documents too, so it only serves to restrict a query.
    """
    # The lists are read first: one that a merge deletes meanwhile is then in a segment.
    batches = db.session.scalars(
        select(TermList)
        .filter_by(account_id=account_id)
        .execution_options(yield_per=READ_BATCH_SIZE, populate_existing=True)
    ).partitions()
    matches: dict[int, int] = {}
    unmerged_numbers: set[int] = set()
    for term_lists in map(decrypt_term_lists, batches):
        matches |= find_documents(concatenate_term_lists(term_lists), query)
        unmerged_numbers.update(term_lists)

    segment_matches = _search_segments(account_id, query)
    for number in unmerged_numbers:
        segment_matches.pop(number, None)
    return segment_matches | matches


def build_match_condition(index_numbers: Collection[int]) -> ColumnElement[bool]:
    """Return the condition for `index_numbers` as a bitmap, which is far shorter than a list."""
    if not index_numbers:
        return false()
    numbers = np.fromiter(index_numbers, np.intp)
    # Later documents all read the last bit, which is 0.
    last_index = int(numbers.max()) + 1
    bits = np.zeros(last_index + 1, np.bool_)
    bits[numbers] = True
    bitmap = np.packbits(bits, bitorder="little").tobytes()
    return func.get_bit(bitmap, func.least(Document.index_number, last_index)) > 0


def _search_segments(account_id: UUID, query: str) -> dict[int, int]:
    segment_ids = db.session.scalars(select(IndexSegment.id).filter_by(account_id=account_id)).all()
    matches: dict[int, int] = {}
    try:
        for segment_id in segment_ids:
            matches |= find_documents(load_segment(segment_id), query)
    except SegmentReplacedError:
        return _search_segments(account_id, query)
    return matches
