"""Tags, their assignment to documents, and suggestions."""

from collections.abc import Collection, Sequence
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import Select, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import with_expression

from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.core.database import db
from couvert.core.encryption import compute_keyed_hash
from couvert.core.row_filters import include_hidden_rows, match_visible_ids
from couvert.documents.errors import TagFieldError, TagNameTakenError, TagNotFoundError
from couvert.documents.events import list_viewer_ids
from couvert.documents.models import Document, DocumentTag, Tag, TagAuthor
from couvert.documents.queries import IS_NOT_IN_TRASH
from couvert.documents.term_lists import schedule_indexing
from couvert.search_terms.folding import fold_letters


def list_tags(account_id: UUID) -> list[Tag]:
    """Return the tags of `account_id` with their `document_count`, in alphabetical order."""
    tags = db.session.scalars(_select_tags(account_id))
    return sorted(tags, key=lambda tag: fold_letters(tag.name))


def get_or_create_tag(account_id: UUID, name: str, author_id: UUID | None = None) -> Tag:
    """Return the tag called `name`, ignoring case and outer spaces. Create it if there is none."""
    name_hash = _hash_name(account_id, name)
    db.session.execute(
        insert(Tag)
        .values(account_id=account_id, name=name.strip(), name_hash=name_hash)
        .on_conflict_do_nothing()
    )
    with include_hidden_rows():
        tag_id = db.session.scalars(
            select(Tag.id).filter_by(account_id=account_id, name_hash=name_hash)
        ).one()
    if author_id:
        authorship = insert(TagAuthor).values(tag_id=tag_id, user_id=author_id)
        db.session.execute(authorship.on_conflict_do_nothing())
    emit_account_event(account_id, AccountEvent.TAG_LIST_CHANGED)
    return _get_tag(account_id, tag_id)


def rename_tag(account_id: UUID, tag_id: UUID, name: str) -> Tag:
    """Rename the tag `tag_id` and return it.

    Raises:
        TagNotFoundError: If `account_id` has no such tag.
        TagNameTakenError: If another tag is called `name`.
    """
    tag = _get_tag(account_id, tag_id)
    schedule_indexing(Document.tags.contains(tag))
    tag.name = name.strip()
    tag.name_hash = _hash_name(account_id, name)
    try:
        db.session.flush()
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        raise TagNameTakenError(
            "Another tag has this name", fields={"name": TagFieldError.TAG_NAME_TAKEN}
        ) from error
    _emit_tag_changed(tag)
    # The flush has discarded `document_count`.
    return _get_tag(account_id, tag_id)


def delete_tag(account_id: UUID, tag_id: UUID) -> None:
    tag = _get_tag(account_id, tag_id)
    schedule_indexing(Document.tags.contains(tag))
    _emit_tag_changed(tag)
    db.session.delete(tag)


@include_hidden_rows()
def check_tags_exist(account_id: UUID, tag_ids: set[UUID]) -> None:
    """Verify `tag_ids`, and keep them from being deleted until the transaction ends.

    Hidden tags count, since Undo restores a tag that was on the member's only such document.

    Raises:
        TagNotFoundError: If one of them is not a tag of `account_id`.
    """
    statement = select(Tag.id).where(Tag.account_id == account_id, Tag.id.in_(tag_ids))
    existing_ids = db.session.scalars(statement.with_for_update(read=True, key_share=True))
    if missing_ids := tag_ids.difference(existing_ids):
        raise TagNotFoundError(f"Tag {min(missing_ids)} does not exist in this account")


def add_tags(document_id: UUID, tag_ids: Sequence[UUID]) -> list[UUID]:
    """Assign `tag_ids` to `document_id`, and return those that it did not have."""
    if not tag_ids:
        return []
    rows = [{"document_id": document_id, "tag_id": tag_id} for tag_id in tag_ids]
    statement = insert(DocumentTag).values(rows).on_conflict_do_nothing()
    return list(db.session.scalars(statement.returning(DocumentTag.tag_id)))


def remove_tags(document_id: UUID, tag_ids: Collection[UUID]) -> list[UUID]:
    """Remove `tag_ids` from `document_id`, and return those that it had."""
    if not tag_ids:
        return []
    statement = delete(DocumentTag).where(
        DocumentTag.document_id == document_id, DocumentTag.tag_id.in_(tag_ids)
    )
    return list(db.session.scalars(statement.returning(DocumentTag.tag_id)))


def suggest_tags(document: Document) -> list[Tag]:
    """Return the tags of the document from the same sender that was tagged last."""
    if document.sender_partner_id is not None:
        is_same_sender = Document.sender_partner_id == document.sender_partner_id
    elif document.sender_hash is not None:
        is_same_sender = Document.sender_hash == document.sender_hash
    else:
        return []
    last_tagged_document = db.session.scalar(
        select(Document)
        .join(DocumentTag)
        .where(Document.account_id == document.account_id, Document.id != document.id)
        .where(is_same_sender, IS_NOT_IN_TRASH)
        .order_by(DocumentTag.sequence_number.desc())
        .limit(1)
    )
    return last_tagged_document.tags if last_tagged_document else []


def _emit_tag_changed(tag: Tag) -> None:
    viewer_ids = list_viewer_ids(Document.tags.contains(tag))
    emit_account_event(tag.account_id, AccountEvent.TAG_CHANGED, tag.id, viewer_ids)


def _get_tag(account_id: UUID, tag_id: UUID) -> Tag:
    tag = db.session.scalar(_select_tags(account_id).where(Tag.id == tag_id))
    if tag is None:
        raise TagNotFoundError(f"Tag {tag_id} does not exist in this account")
    return tag


def _select_tags(account_id: UUID) -> Select[Tag]:
    # Excluding the few documents in the trash is much faster than joining all the others.
    trashed_ids = select(Document.id).where(Document.account_id == account_id, ~IS_NOT_IN_TRASH)
    document_ids = select(Document.id).filter_by(account_id=account_id)
    document_count = (
        select(func.count())
        .where(DocumentTag.tag_id == Tag.id, DocumentTag.document_id.not_in(trashed_ids))
        .where(match_visible_ids(DocumentTag.document_id, document_ids))
        .scalar_subquery()
    )
    return (
        select(Tag)
        .where(Tag.account_id == account_id)
        .options(with_expression(Tag.document_count, document_count))
        .execution_options(populate_existing=True)
    )


def _hash_name(account_id: UUID, name: str) -> bytes:
    return compute_keyed_hash("tag_name", account_id, *name.casefold().split())
