"""The files as they arrived, for exported documents that were unlocked, rotated or split."""

from collections import defaultdict
from pathlib import PurePath
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import contains_eager, load_only

from couvert.core.database import db
from couvert.core.row_filters import get_row_filters
from couvert.documents.models import Document, OriginalFile
from couvert.documents.originals import get_original_name
from couvert.documents.search import resolve_criteria
from couvert.documents.search_criteria import ALL_DOCUMENTS, SearchCriteria
from couvert.exports.entries import reserve_name
from couvert.extraction.file_types import FileType

ORIGINALS_DIRECTORY = "originals"


def list_originals(account_id: UUID, criteria: SearchCriteria) -> dict[str, OriginalFile]:
    """Return the originals by their paths in the export.

    A search result can be meant for a third party, so it gets only those of which it has all parts.
    """
    if criteria.filters.tax_year:
        return {}
    rows = db.session.execute(
        select(OriginalFile, Document)
        .join_from(Document, Document.original)
        .where(*resolve_criteria(account_id, criteria))
        .order_by(Document.received_at)
        .options(load_only(Document.file_name), contains_eager(Document.original))
    )
    parts_by_original = defaultdict(list)
    for original, document in rows:
        parts_by_original[original].append(document)

    is_whole_account = criteria in (SearchCriteria(), ALL_DOCUMENTS) and not get_row_filters()
    used_names: set[str] = set()
    originals = {}
    for original, parts in parts_by_original.items():
        if len(parts) == original.part_count or is_whole_account:
            stem = PurePath(get_original_name(parts[0])).stem
            name = reserve_name(stem, FileType(original.mime_type), used_names)
            originals[f"{ORIGINALS_DIRECTORY}/{name}"] = original
    return originals
