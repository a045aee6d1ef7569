"""Stores encrypted index segments, and caches decrypted ones up to `SEARCH_CACHE_BYTES`."""

from collections.abc import Callable
from functools import cache
from threading import Condition
from uuid import UUID, uuid4

from cachetools import LRUCache, cached
from psycopg import Connection
from sqlalchemy import insert

from couvert.core.config import get_settings
from couvert.core.database import db
from couvert.core.encryption import get_key_ring
from couvert.documents.models import IndexSegment, IndexSegmentPart
from couvert.search_terms.segment_format import decode_segment, encode_segment
from couvert.search_terms.segments import Segment, TermLists

PART_SIZE_BYTES = 256 * 1024


class SegmentReplacedError(Exception):
    """A merge has deleted the segment since its id was read."""


def insert_segment(account_id: UUID, term_lists: TermLists) -> None:
    segment = IndexSegment(account_id=account_id, first_document_number=min(term_lists))
    db.session.add(segment)
    db.session.flush()
    content = memoryview(encode_segment(term_lists))
    for part_index, start in enumerate(range(0, len(content), PART_SIZE_BYTES)):
        part_id = uuid4()
        ciphertext = get_key_ring().encrypt(content[start : start + PART_SIZE_BYTES], part_id.bytes)
        db.session.execute(
            insert(IndexSegmentPart).values(
                id=part_id, segment_id=segment.id, part_index=part_index, ciphertext=ciphertext
            )
        )


def fetch_segment(segment_id: UUID) -> Segment:
    """Read and decrypt `segment_id`, or raise `SegmentReplacedError`."""
    # SQLAlchemy reads bytea as hexadecimal text, which takes twice as long as a binary cursor.
    connection: Connection[tuple[UUID, bytes]] | None
    connection = db.session.connection().connection.driver_connection
    assert connection is not None
    parts = connection.cursor(binary=True).stream(
        "SELECT id, ciphertext FROM index_segment_parts WHERE segment_id = %s ORDER BY part_index",
        [segment_id],
    )
    key_ring = get_key_ring()
    content = b"".join(key_ring.decrypt(ciphertext, part_id.bytes) for part_id, ciphertext in parts)
    if not content:
        raise SegmentReplacedError(f"Segment {segment_id} does not exist")
    return decode_segment(content)


def load_segment(segment_id: UUID) -> Segment:
    """Return `fetch_segment(segment_id)` from the cache. Concurrent calls fetch it once."""
    return _get_cached_loader(get_settings().search_cache_bytes)(segment_id)


def clear_segment_cache() -> None:
    _get_cached_loader.cache_clear()


@cache
def _get_cached_loader(max_size_bytes: int) -> Callable[[UUID], Segment]:
    segments: LRUCache[object, Segment] = LRUCache(max_size_bytes, getsizeof=_count_bytes)
    return cached(segments, condition=Condition())(fetch_segment)


def _count_bytes(segment: Segment) -> int:
    return sum(array.nbytes for array in segment)
