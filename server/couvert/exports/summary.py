"""What the app shows before it downloads an export."""

import time
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select

from couvert.core.database import db
from couvert.core.file_storage import get_stored_file
from couvert.documents.models import Document
from couvert.documents.queries import DATE_ORDER_COLUMNS
from couvert.documents.search import resolve_criteria
from couvert.documents.search_criteria import SearchCriteria
from couvert.documents.shared_files import SHARED_SIZE_BYTES
from couvert.exports.entries import DOCUMENT_COLUMNS, choose_file
from couvert.exports.originals import list_originals

# The summary must arrive quickly. The download verifies every file.
MAX_VERIFIED_COUNT = 1_000
MAX_VERIFICATION_SECONDS = 3


@dataclass(frozen=True)
class ExportSummary:
    document_count: int
    size_bytes: int
    unreadable_titles: list[str]


def summarize_export(account_id: UUID, criteria: SearchCriteria) -> ExportSummary:
    """Count the files that meet `criteria`, and verify the first of them."""
    conditions = resolve_criteria(account_id, criteria)
    file_size = SHARED_SIZE_BYTES if criteria.filters.tax_year else Document.size_bytes
    document_count, size_bytes = db.session.execute(
        select(func.count(Document.id), func.coalesce(func.sum(file_size), 0)).where(*conditions)
    ).one()
    originals = list_originals(account_id, criteria).values()
    documents = db.session.scalars(
        select(Document)
        .where(*conditions)
        .order_by(*DATE_ORDER_COLUMNS)
        .limit(MAX_VERIFIED_COUNT)
        .options(DOCUMENT_COLUMNS)
    )
    deadline = time.monotonic() + MAX_VERIFICATION_SECONDS
    return ExportSummary(
        document_count=document_count,
        size_bytes=size_bytes + sum(original.size_bytes for original in originals),
        unreadable_titles=[
            document.title
            for document in documents
            if time.monotonic() < deadline
            and not get_stored_file(choose_file(document, criteria).file_key).is_readable()
        ],
    )
