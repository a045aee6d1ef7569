"""The senders of documents, and the link between documents and partners."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import distinct_on

from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.core.client_ids import lock_client_id
from couvert.core.database import db
from couvert.documents.events import emit_document_changed
from couvert.documents.history import record_event
from couvert.documents.models import Document, DocumentEventKind
from couvert.documents.queries import IS_NOT_IN_TRASH
from couvert.documents.term_lists import index_document, schedule_indexing
from couvert.partners.company_names import NameMatch, compare_company_names
from couvert.partners.directory import (
    PartnerDetails,
    create_partner,
    find_partner_by_client_id,
    get_partner,
    hash_sender_name,
    set_partner_details,
)
from couvert.partners.models import Partner
from couvert.search_terms.folding import fold_letters


@dataclass(frozen=True)
class Sender:
    key: str
    name: str
    document_count: int


def set_sender_name(document: Document, name: str | None) -> None:
    document.sender_name = name
    document.sender_hash = hash_sender_name(document.account_id, name) if name else None


def list_senders(account_id: UUID) -> list[Sender]:
    """Return the senders of the documents without a partner, in alphabetical order."""
    document_count = func.count().over(partition_by=Document.sender_hash)
    rows = db.session.execute(
        select(Document.sender_hash, Document.sender_name, document_count)
        .where(Document.account_id == account_id, IS_NOT_IN_TRASH)
        .where(Document.sender_partner_id.is_(None))
        .ext(distinct_on(Document.sender_hash))
    )
    senders = [Sender(key.hex(), name, count) for key, name, count in rows if key and name]
    return sorted(senders, key=lambda sender: fold_letters(sender.name))


def count_documents_by_partner(account_id: UUID) -> dict[UUID | None, int]:
    rows = db.session.execute(
        select(Document.sender_partner_id, func.count())
        .where(Document.account_id == account_id, IS_NOT_IN_TRASH)
        .group_by(Document.sender_partner_id)
    )
    return dict(rows.all())


def change_partner(document: Document, actor_id: UUID, partner_id: UUID | None) -> None:
    """Link the locked `document` to `partner_id`, or to no partner. Extraction keeps that choice.

    Raises:
        PartnerNotFoundError: If `partner_id` is not a partner of the document's account.
    """
    partner = get_partner(document.account_id, partner_id) if partner_id else None
    document.is_partner_set_by_user = True
    if partner_id == document.sender_partner_id:
        return
    document.sender_partner = partner
    record_event(document.id, DocumentEventKind.EDITED, actor_id)
    index_document(document)
    emit_document_changed(document)
    emit_account_event(document.account_id, AccountEvent.PARTNER_LIST_CHANGED)


def link_documents_by_name(partner: Partner) -> None:
    """Link the earlier documents whose sender has the name of `partner`."""
    sender_hashes = [
        bytes.fromhex(sender.key)
        for sender in list_senders(partner.account_id)
        if compare_company_names(sender.name, partner.name) is NameMatch.SAME
    ]
    unlinked_ids = (
        select(Document.id)
        .filter_by(account_id=partner.account_id)
        .where(Document.sender_hash.in_([partner.name_hash, *sender_hashes]))
        .filter_by(sender_partner_id=None, is_partner_set_by_user=False)
        # Two workers that each hold one of these documents would otherwise deadlock.
        .with_for_update(key_share=True, skip_locked=True)
    )
    db.session.execute(
        update(Document).where(Document.id.in_(unlinked_ids)).values(sender_partner_id=partner.id)
    )
    emit_account_event(partner.account_id, AccountEvent.PARTNER_CHANGED, partner.id)


def add_partner(account_id: UUID, details: PartnerDetails, client_id: UUID) -> Partner:
    """Create a partner and link its documents. A repeat of `client_id` updates that partner."""
    lock_client_id(client_id)
    if partner := find_partner_by_client_id(account_id, client_id):
        update_partner(partner, details)
        return partner
    partner = create_partner(account_id, details, client_id)
    link_documents_by_name(partner)
    return partner


def update_partner(partner: Partner, details: PartnerDetails) -> None:
    """Change `partner`. Its documents are then found under the new name."""
    if details.name != partner.name:
        _schedule_term_list_refresh(partner)
    set_partner_details(partner, details)
    link_documents_by_name(partner)


def delete_partner(partner: Partner) -> None:
    """Delete `partner`. Its documents stay, and those without a sender name keep its name."""
    db.session.execute(
        update(Document)
        .where(Document.sender_partner_id == partner.id, Document.sender_name.is_(None))
        .values(sender_name=partner.name, sender_hash=partner.name_hash)
    )
    _schedule_term_list_refresh(partner)
    db.session.delete(partner)
    emit_account_event(partner.account_id, AccountEvent.PARTNER_CHANGED, partner.id)


def _schedule_term_list_refresh(partner: Partner) -> None:
    schedule_indexing(Document.sender_partner_id == partner.id)
    emit_account_event(partner.account_id, AccountEvent.DOCUMENT_CHANGED)
