"""Decrypts term lists, and keeps them per account in a process-wide cache of bounded size.

Nothing needs invalidation: an edited term list has a new version, and every search asks
PostgreSQL which versions it has to read.
"""

from dataclasses import dataclass
from threading import Lock
from uuid import UUID

from cachetools import LRUCache
from psycopg import Connection
from sqlalchemy import Select, func, select

from couvert.core.database import db
from couvert.core.encryption import get_key_ring
from couvert.documents.models import Document
from couvert.search_terms.term_sets import SIGNATURE_BYTES, TermTable

CACHE_SIZE_BYTES = 256 * 1024 * 1024
# The table's copy of the signature, and Python's object headers.
OVERHEAD_BYTES_PER_TERM_SET = SIGNATURE_BYTES + 200


@dataclass(frozen=True)
class _CacheEntry:
    """The term sets that an account's searches have read, and the table of the last search.

    Attributes:
        checksum: The sum of the versions in `table`. Versions are random, so it identifies them.
    """

    term_sets: dict[int, bytes]
    table: TermTable
    checksum: int


def _get_entry_size(entry: _CacheEntry) -> int:
    """An account that exceeds the bound by itself evicts all others."""
    sizes = (len(term_set) + OVERHEAD_BYTES_PER_TERM_SET for term_set in entry.term_sets.values())
    return min(sum(sizes), CACHE_SIZE_BYTES)


_EMPTY_ENTRY = _CacheEntry({}, TermTable({}), checksum=0)
_cache: LRUCache[UUID, _CacheEntry] = LRUCache(CACHE_SIZE_BYTES, getsizeof=_get_entry_size)
_cache_lock = Lock()


def load_term_table(account_id: UUID, version_query: Select[int | None]) -> TermTable:
    """Return the term sets of the `Document.term_list_version` values of `version_query`.

    While a user types, the same documents are searched each time, so the table is reused.
    """
    with _cache_lock:
        entry = _cache.get(account_id, _EMPTY_ENTRY)
    checksum = func.coalesce(func.sum(Document.term_list_version), 0)
    if (
        db.session.scalar(version_query.with_only_columns(checksum).order_by(None))
        != entry.checksum
    ):
        entry = _build_entry(entry.term_sets, version_query)
        with _cache_lock:
            _cache[account_id] = entry
    return entry.table


def clear_term_cache() -> None:
    with _cache_lock:
        _cache.clear()


def _build_entry(cached: dict[int, bytes], version_query: Select[int | None]) -> _CacheEntry:
    # One array is read several times faster than one row per document.
    version_array = select(func.array(version_query.scalar_subquery()))
    versions: list[int] = db.session.scalars(version_array).one()
    term_sets = cached | _fetch_term_sets(
        [version for version in versions if version not in cached]
    )
    # A version is absent if its document was edited between the two statements.
    selected = {version: term_sets[version] for version in versions if version in term_sets}
    return _CacheEntry(term_sets, TermTable(selected), checksum=sum(selected))


def _fetch_term_sets(versions: list[int]) -> dict[int, bytes]:
    # SQLAlchemy reads bytea as hexadecimal text, which takes twice as long as a binary cursor.
    connection: Connection[tuple[UUID, int, bytes]] | None
    connection = db.session.connection().connection.driver_connection
    assert connection is not None
    rows = connection.execute(
        "SELECT id, version, ciphertext FROM term_lists WHERE version = ANY(%s)",
        [versions],
        binary=True,
    )
    key_ring = get_key_ring()
    return {
        version: key_ring.decrypt(ciphertext, document_id.bytes)
        for document_id, version, ciphertext in rows
    }
