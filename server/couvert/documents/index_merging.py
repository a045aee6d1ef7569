"""Moves term lists into the segments of their account."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, delete, func, select, tuple_

from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.documents.index_segments import fetch_segment, insert_segment
from couvert.documents.models import IndexSegment, TermList
from couvert.documents.term_lists import decrypt_term_lists
from couvert.search_terms.segment_format import (
    MAX_SEGMENT_WEIGHT,
    extract_term_lists,
    partition_term_lists,
)

# Every search decrypts the unmerged lists, and every merge rewrites a whole segment.
MAX_UNMERGED_BYTES = 128 * 1024
MAX_UNMERGED_AGE = timedelta(days=1)
MERGE_BATCH_SIZE = 2_000

_SIZE_BYTES = func.length(TermList.ciphertext)


def list_accounts_to_merge(limit: int) -> Sequence[UUID]:
    """Return the accounts whose term lists are due, those with the most bytes first."""
    statement = _select_due_accounts().order_by(func.sum(_SIZE_BYTES).desc()).limit(limit)
    return db.session.scalars(statement).all()


def is_merge_due(account_id: UUID) -> bool:
    return db.session.scalar(_select_due_accounts().filter_by(account_id=account_id)) is not None


def merge_next_segment(account_id: UUID) -> bool:
    """Rewrite the first segment that has term lists, and return whether that removed a list.

    Does nothing while another transaction merges `account_id`.
    """
    lock_key = func.hashtextextended(f"index-merge:{account_id}", 0)
    if not db.session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
        return False
    first_number = db.session.scalar(
        select(func.min(TermList.document_number)).filter_by(account_id=account_id)
    )
    if first_number is None:
        return False
    segments = db.session.scalars(
        select(IndexSegment)
        .filter_by(account_id=account_id)
        .order_by(IndexSegment.first_document_number)
    ).all()
    earlier_segments = [item for item in segments if item.first_document_number <= first_number]
    later_segments = segments[len(earlier_segments) :]
    end_number = later_segments[0].first_document_number if later_segments else None
    batch = _load_batch(account_id, end_number)

    term_lists = {}
    if earlier_segments:
        term_lists = extract_term_lists(fetch_segment(earlier_segments[-1].id))
        db.session.delete(earlier_segments[-1])
        db.session.flush()
    term_lists |= decrypt_term_lists(batch)
    remaining_lists = {number: terms for number, terms in term_lists.items() if terms}
    for partition in partition_term_lists(remaining_lists):
        insert_segment(account_id, partition)
    return _delete_unchanged_lists(batch) > 0


def _select_due_accounts() -> Select[UUID]:
    is_large = func.sum(_SIZE_BYTES) > MAX_UNMERGED_BYTES
    is_old = func.min(TermList.created_at) <= get_now() - MAX_UNMERGED_AGE
    return select(TermList.account_id).group_by(TermList.account_id).having(is_large | is_old)


def _load_batch(account_id: UUID, end_number: int | None) -> Sequence[TermList]:
    """Return the first term lists below `end_number`, up to the size of one segment."""
    preceding_bytes = func.sum(_SIZE_BYTES).over(order_by=TermList.document_number) - _SIZE_BYTES
    candidates = select(TermList.id, preceding_bytes.label("preceding_bytes")).filter_by(
        account_id=account_id
    )
    if end_number is not None:
        candidates = candidates.where(TermList.document_number < end_number)
    sizes = candidates.order_by(TermList.document_number).limit(MERGE_BATCH_SIZE).subquery()
    return db.session.scalars(
        select(TermList)
        .join(sizes, sizes.c.id == TermList.id)
        .where(sizes.c.preceding_bytes < MAX_SEGMENT_WEIGHT)
        .execution_options(populate_existing=True)
    ).all()


def _delete_unchanged_lists(batch: Sequence[TermList]) -> int:
    """Return the number of deleted lists. One that a request has changed or locked stays."""
    versions = [(term_list.id, term_list.version) for term_list in batch]
    unchanged_ids = (
        select(TermList.id)
        .where(tuple_(TermList.id, TermList.version).in_(versions))
        .with_for_update(skip_locked=True)
    )
    statement = delete(TermList).where(TermList.id.in_(unchanged_ids)).returning(TermList.id)
    return len(db.session.scalars(statement).all())
