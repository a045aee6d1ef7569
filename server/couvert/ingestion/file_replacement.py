"""Replaces the file of a document with an edited copy, and keeps its original.

Only the original counts against the plan's storage, as long as any document refers to it.
"""

from functools import partial

from couvert.core.database import db, run_after_commit
from couvert.core.file_storage import delete_file, store_file
from couvert.documents.forwarding import update_queued_attachments
from couvert.documents.models import Document, OriginalFile
from couvert.extraction.file_types import FileType
from couvert.ingestion.jobs import restart_extraction
from couvert.ingestion.renditions import clear_renditions


def replace_file(document: Document, pdf: bytes) -> None:
    """Make `pdf` the file of the locked `document`, and have it read.

    Raises:
        ExtractionRunningError: If a worker is reading `document`.
    """
    restart_extraction(document)
    clear_renditions(document)
    if document.original_id is None:
        document.original = OriginalFile(
            account_id=document.account_id,
            file_key=document.file_key,
            mime_type=document.mime_type,
            size_bytes=document.size_bytes,
        )
    else:
        run_after_commit(partial(delete_file, document.file_key))
    document.file_key = store_file(document.account_id, pdf)
    document.mime_type = FileType.PDF.value
    document.size_bytes = len(pdf)
    update_queued_attachments(document)
    db.session.flush()
