"""The original of a document whose file was replaced by an unlocked, rotated or split copy."""

from functools import partial
from pathlib import PurePath
from uuid import UUID

from sqlalchemy import exists, func, select

from couvert.accounts.models import Membership
from couvert.accounts.permissions import Permission, has_permission
from couvert.accounts.plans import release_storage
from couvert.core.database import db, run_after_commit
from couvert.core.file_storage import delete_file
from couvert.documents.file_names import sanitize_stem
from couvert.documents.models import Document, ExtractionStatus, OriginalFile
from couvert.extraction.file_types import FileType


def can_edit_pages(document: Document) -> bool:
    """Return whether the viewer PDF of `document` is final and holds all of its pages."""
    return (
        document.viewer_file_key is not None
        and document.extraction_status is not ExtractionStatus.PENDING
        and not document.is_truncated
        and document.deleted_at is None
    )


def is_part(document: Document) -> bool:
    return document.original is not None and document.original.part_count > 1


def may_see_original(membership: Membership, document: Document) -> bool:
    """Return whether `membership` may open the original, which holds the pages of every part."""
    return has_permission(membership, Permission.VIEW_ALL_MAIL) or not is_part(document)


def has_purged_part(document: Document) -> bool:
    """Return whether another document that was made from the original of `document` is purged."""
    stored_count = select(func.count()).where(Document.original_id == document.original_id)
    is_incomplete = exists().where(
        OriginalFile.id == document.original_id,
        OriginalFile.part_count > stored_count.scalar_subquery(),
    )
    return db.session.scalars(select(is_incomplete)).one()


def get_original_name(document: Document) -> str:
    original = document.original or document
    return sanitize_stem(PurePath(document.file_name).stem) + FileType(original.mime_type).extension


def delete_unused_original(original_id: UUID) -> None:
    """Delete the original and release its storage, unless a document still refers to it."""
    # With the lock, the later of two concurrent purges sees the deletion of the other part.
    original = db.session.get_one(OriginalFile, original_id, with_for_update={"key_share": True})
    if db.session.scalar(select(exists().where(Document.original_id == original_id))):
        return
    release_storage(original.account_id, original.size_bytes)
    db.session.delete(original)
    run_after_commit(partial(delete_file, original.file_key))
