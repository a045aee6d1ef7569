"""Writes each document's encrypted term list, and reads term lists through a process-wide cache."""

import secrets
from collections.abc import Sequence
from threading import Lock
from uuid import UUID

from cachetools import FIFOCache
from psycopg import Connection
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from couvert.core.database import db
from couvert.core.encryption import get_key_ring
from couvert.documents.models import Comment, Document, TermList
from couvert.search_terms.term_sets import TermSet, deserialize_terms, serialize_terms

CACHE_SIZE_BYTES = 256 * 1024 * 1024
# The signature, the key and Python's object headers.
CACHE_ENTRY_OVERHEAD_BYTES = 1024

_cache: FIFOCache[int, TermSet] = FIFOCache(
    CACHE_SIZE_BYTES, getsizeof=lambda term_set: len(term_set.terms) + CACHE_ENTRY_OVERHEAD_BYTES
)
_cache_lock = Lock()


def index_document(document: Document) -> None:
    """Rebuild the term list of `document`, whose row the caller has locked or inserted."""
    comment_texts = db.session.scalars(select(Comment.text).filter_by(document_id=document.id))
    texts = [
        document.title,
        document.sender_name,
        document.sender_display_name,
        document.mail_sender_address,
        document.text_content,
        document.mail_body,
        *comment_texts,
    ]
    # The separator keeps the digits at the end of one text from being joined with the next text.
    terms = serialize_terms(" ; ".join(filter(None, texts)))
    document.term_list_version = secrets.randbits(63)
    document.is_term_list_outdated = False
    columns = {
        "version": document.term_list_version,
        "ciphertext": get_key_ring().encrypt(terms, document.id.bytes),
    }
    db.session.execute(
        insert(TermList)
        .values(id=document.id, **columns)
        .on_conflict_do_update(index_elements=[TermList.id], set_=columns)
    )


def load_term_sets(versions: Sequence[int]) -> dict[int, TermSet]:
    """Return the decrypted term lists by version, without those that were replaced meanwhile."""
    with _cache_lock:
        term_sets = {version: _cache[version] for version in versions if version in _cache}
    if len(term_sets) < len(versions):
        fetched = _fetch_term_sets([version for version in versions if version not in term_sets])
        with _cache_lock:
            _cache.update(fetched)
        term_sets |= fetched
    return term_sets


def clear_term_set_cache() -> None:
    with _cache_lock:
        _cache.clear()


def _fetch_term_sets(versions: list[int]) -> dict[int, TermSet]:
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
        version: deserialize_terms(key_ring.decrypt(ciphertext, document_id.bytes))
        for document_id, version, ciphertext in rows
    }
