"""A user's changes to partners, and their effect on documents."""

from uuid import UUID

from sqlalchemy import update

from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.core.database import db
from couvert.core.errors import CommonFieldError, InvalidInputError
from couvert.documents.events import emit_document_changed, emit_to_viewers, list_viewer_ids
from couvert.documents.history import record_event
from couvert.documents.models import Document, DocumentEventKind
from couvert.documents.sender_links import link_earlier_documents
from couvert.documents.senders import get_sender_identifiers, hash_sender_name
from couvert.documents.term_lists import index_document, schedule_indexing
from couvert.partners import directory
from couvert.partners.company_names import NameMatch, compare_company_names
from couvert.partners.directory import PartnerDetails
from couvert.partners.identifiers import is_same_value, set_alias
from couvert.partners.models import IdentifierKind, Partner


def change_partner(document: Document, actor_id: UUID, partner_id: UUID | None) -> None:
    """Link the locked `document` to `partner_id` or to no partner.

    Raises:
        PartnerNotFoundError: If `partner_id` is not a partner of the document's account.
    """
    account_id = document.account_id
    partner = directory.get_partner(account_id, partner_id) if partner_id else None
    document.is_partner_set_by_user = True
    if partner_id != document.sender_partner_id:
        document.sender_partner = partner
        record_event(document.id, DocumentEventKind.EDITED, actor_id)
        index_document(document)
        emit_document_changed(document)
        emit_to_viewers(account_id, [document], AccountEvent.PARTNER_LIST_CHANGED)


def apply_partner_to_sender(document: Document) -> None:
    """Give the partner of `document`, or its lack of one, to its sender's other mail."""
    account_id, partner = document.account_id, document.sender_partner
    identifiers = get_sender_identifiers(document)
    if document.is_invoice or _is_passed_on(account_id, identifiers):
        # A service can mail the bills of many creditors, and a partner the letters of others.
        identifiers.pop(IdentifierKind.EMAIL, None)
    for kind, value in identifiers.items():
        set_alias(account_id, kind, value, partner)
    if partner:
        link_earlier_documents(partner)


def add_partner(
    account_id: UUID, details: PartnerDetails, actor_id: UUID, client_id: UUID
) -> Partner:
    """Create a partner and link its documents. A repeat of `client_id` updates that partner.

    Raises:
        PartnerExistsError: If another partner has `details`.
    """
    directory.lock_partner_creation(account_id)
    if partner := directory.find_partner_by_client_id(account_id, client_id):
        update_partner(partner, details, actor_id)
        return partner
    directory.check_partner_is_distinct(account_id, details)
    partner = directory.create_partner(account_id, details, actor_id, client_id)
    link_earlier_documents(partner)
    return partner


def update_partner(partner: Partner, details: PartnerDetails, actor_id: UUID) -> None:
    """Change `partner`. Its documents are then found under the new name.

    Raises:
        PartnerExistsError: If another partner has `details`.
    """
    directory.check_partner_is_distinct(partner.account_id, details, partner)
    if details.name != partner.name:
        _schedule_term_list_refresh(partner)
    directory.set_partner_details(partner, details, actor_id)
    link_earlier_documents(partner)


def merge_partners(
    account_id: UUID, target_id: UUID, source_id: UUID, client_id: UUID, actor_id: UUID
) -> Partner:
    """Move the documents and identifiers of `source_id` to `target_id`, and delete the source.

    Raises:
        InvalidInputError: If `source_id` equals `target_id`.
        PartnerNotFoundError: If either is not a partner of `account_id`.
    """
    directory.lock_partner_rows(account_id, {target_id, source_id})
    target = directory.get_partner(account_id, target_id)
    if target.merge_client_id == client_id:
        return target
    if source_id == target.id:
        raise InvalidInputError(
            "sourcePartnerId must differ from partner_id",
            fields={"sourcePartnerId": CommonFieldError.INVALID},
        )
    source = directory.get_partner(account_id, source_id)
    _schedule_term_list_refresh(source)
    db.session.execute(
        update(Document).filter_by(sender_partner_id=source.id).values(sender_partner_id=target.id)
    )
    target.merge_client_id = client_id
    directory.merge_into_partner(target, source, actor_id)
    return target


def delete_partner(partner: Partner) -> None:
    """Delete `partner`. Its documents stay, and those without a sender name keep its name."""
    sender_hash = hash_sender_name(partner.account_id, partner.name)
    db.session.execute(
        update(Document)
        .where(Document.sender_partner_id == partner.id, Document.sender_name.is_(None))
        .values(sender_name=partner.name, sender_hash=sender_hash)
    )
    _schedule_term_list_refresh(partner)
    db.session.delete(partner)
    emit_account_event(partner.account_id, AccountEvent.PARTNER_CHANGED, partner.id)


def _is_passed_on(account_id: UUID, identifiers: dict[IdentifierKind, str]) -> bool:
    """Return whether the sender's address is saved on a partner that has another name."""
    name, address = identifiers.get(IdentifierKind.NAME), identifiers.get(IdentifierKind.EMAIL)
    if not name or not address or name == address:
        return False
    return any(
        is_same_value(IdentifierKind.EMAIL, partner.email or "", address)
        and compare_company_names(partner.name, name) is NameMatch.DIFFERENT
        for partner in directory.list_partners(account_id)
    )


def _schedule_term_list_refresh(partner: Partner) -> None:
    is_linked = Document.sender_partner_id == partner.id
    schedule_indexing(is_linked)
    viewer_ids = list_viewer_ids(is_linked)
    emit_account_event(partner.account_id, AccountEvent.DOCUMENT_CHANGED, viewer_ids=viewer_ids)
