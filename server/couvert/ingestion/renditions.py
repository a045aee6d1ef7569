"""Stores a document's viewer PDF and thumbnail. They do not count against the plan's storage."""

from functools import partial

from couvert.core.database import run_after_commit
from couvert.core.file_storage import delete_file, store_file
from couvert.documents.forwarding import update_queued_attachments
from couvert.documents.models import Document
from couvert.extraction.results import Renditions


def save_renditions(document: Document, renditions: Renditions) -> None:
    """Store `renditions` in place of any earlier ones. The caller has locked `document`.

    Raises:
        OSError: If the storage volume fails. `document` is then unchanged.
    """
    viewer_pdf = renditions.viewer_pdf
    viewer_file_key = store_file(document.account_id, viewer_pdf) if viewer_pdf else None
    thumbnail_file_key = store_file(document.account_id, renditions.thumbnail)
    clear_renditions(document)
    document.thumbnail_file_key = thumbnail_file_key
    document.viewer_file_key = viewer_file_key or document.file_key
    document.viewer_size_bytes = len(viewer_pdf) if viewer_pdf else document.size_bytes
    update_queued_attachments(document)


def clear_renditions(document: Document) -> None:
    """Unset the renditions of the locked `document`, and delete their files after the commit."""
    if document.thumbnail_file_key is None:
        return
    file_keys = {document.viewer_file_key, document.thumbnail_file_key} - {document.file_key}
    for file_key in filter(None, file_keys):
        run_after_commit(partial(delete_file, file_key))
    document.viewer_file_key = document.viewer_size_bytes = document.thumbnail_file_key = None
    document.rendition_version += 1
