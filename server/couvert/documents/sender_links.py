"""Decides which partner a document belongs to, from all partners and documents of the account."""

from uuid import UUID

from sqlalchemy import ColumnElement, all_, select, update
from sqlalchemy.dialects.postgresql import distinct_on

from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.core.database import db
from couvert.core.row_filters import include_hidden_rows
from couvert.documents.events import list_viewer_ids
from couvert.documents.models import Document
from couvert.documents.senders import hash_sender_name, list_senders
from couvert.documents.term_lists import schedule_indexing
from couvert.extraction.results import DetailField
from couvert.partners.company_names import NameMatch, compare_company_names
from couvert.partners.directory import PartnerDetails, create_partner, lock_partner_creation
from couvert.partners.identifiers import (
    Identifier,
    filter_identifiers,
    is_same_value,
    load_identifiers,
)
from couvert.partners.models import IdentifierKind, Partner, PartnerKind
from couvert.swiss_payments.iban import is_valid_iban


def is_sender_edited(document: Document) -> bool:
    """A partner's name replaces the sender's in lists, so only that name can link an edited one."""
    return DetailField.SENDER_NAME in document.edited_details


@include_hidden_rows()
def link_sender(document: Document, iban: str | None = None) -> None:
    """Link `document` to the partner with its sender's name, else with `iban`, else its address.

    The link is unchanged if a user chose it, or if nothing matches.
    """
    if document.is_partner_set_by_user:
        return
    identifiers = load_identifiers(document.account_id)
    matches = _match_name(identifiers, document.sender_name, document)
    if not is_sender_edited(document):
        matches += filter_identifiers(identifiers, IdentifierKind.IBAN, iban)
        matches += filter_identifiers(
            identifiers, IdentifierKind.EMAIL, document.mail_sender_address
        )
    if matches:
        document.sender_partner = matches[0].partner


@include_hidden_rows()
def link_creditor(document: Document, name: str, iban: str | None) -> None:
    """Link the bill `document` to its creditor `name`, which becomes a partner if it is none.

    An existing partner is never changed, since anyone can mail a bill to a postbox.
    """
    if document.is_partner_set_by_user or is_sender_edited(document):
        return
    # Two workers that read bills of one new creditor must not both create it.
    lock_partner_creation(document.account_id)
    if match := _find_creditor(document, name, iban):
        document.sender_partner = match.partner
    else:
        valid_iban = iban if iban and is_valid_iban(iban) else None
        details = PartnerDetails(name, PartnerKind.COMPANY, valid_iban)
        document.sender_partner = create_partner(document.account_id, details)
        link_earlier_documents(document.sender_partner)


def can_be_creditor(partner: Partner, name: str, document: Document) -> bool:
    """Return whether `partner`, which has the IBAN of the bill `document`, is its creditor `name`.

    Until it has a bill, a partner can have any name that the user gave it.
    """
    first_name = _get_first_creditors(document).get(partner)
    return first_name is None or _is_similar(first_name, name) or _is_similar(partner.name, name)


@include_hidden_rows()
def link_earlier_documents(partner: Partner) -> None:
    """Link the documents without a partner whose sender has a name or an address of `partner`."""
    identifiers = load_identifiers(partner.account_id)
    own_identifiers = [identifier for identifier in identifiers if identifier.partner is partner]
    names = [item.value for item in own_identifiers if item.kind is IdentifierKind.NAME]
    addresses = {
        item.value.casefold() for item in own_identifiers if item.kind is IdentifierKind.EMAIL
    }
    link_documents(
        partner,
        Document.sender_hash.in_(_list_sender_hashes(partner.account_id, names))
        | Document.id.in_(_list_ids_by_address(partner.account_id, addresses)),
    )


def link_documents(partner: Partner, condition: ColumnElement[bool]) -> None:
    """Link the documents that meet `condition` and have no partner, unless a user chose that."""
    unlinked_ids = (
        select(Document.id)
        .filter_by(account_id=partner.account_id)
        .filter_by(sender_partner_id=None, is_partner_set_by_user=False)
        .where(condition)
        # Two workers that each hold one of these documents would otherwise deadlock.
        .with_for_update(key_share=True, skip_locked=True)
    )
    statement = update(Document).where(Document.id.in_(unlinked_ids)).returning(Document.id)
    if linked_ids := db.session.scalars(statement.values(sender_partner_id=partner.id)).all():
        schedule_indexing(Document.id.in_(linked_ids))
        viewer_ids = list_viewer_ids(Document.id.in_(linked_ids))
        emit_account_event(partner.account_id, AccountEvent.PARTNER_CHANGED, partner.id, viewer_ids)


def _match_name(
    identifiers: list[Identifier], name: str | None, document: Document
) -> list[Identifier]:
    """Release 1.0.0 stored no former names, but a partner's first bill has its original one."""
    matches = filter_identifiers(identifiers, IdentifierKind.NAME, name)
    if matches or not name:
        return matches
    original_names = [
        Identifier(IdentifierKind.NAME, creditor_name, partner)
        for partner, creditor_name in _get_first_creditors(document).items()
        if partner.is_from_bill
    ]
    return filter_identifiers(original_names, IdentifierKind.NAME, name)


def _find_creditor(document: Document, name: str, iban: str | None) -> Identifier | None:
    """Creditors can share an IBAN or a mailing service, so neither overrules another name."""
    identifiers = load_identifiers(document.account_id)
    if matches := _match_name(identifiers, name, document):
        return matches[0]
    for match in filter_identifiers(identifiers, IdentifierKind.IBAN, iban):
        if match.partner and can_be_creditor(match.partner, name, document):
            return match
    address = document.mail_sender_address
    for match in filter_identifiers(identifiers, IdentifierKind.EMAIL, address):
        if match.partner and _is_similar(match.partner.name, name):
            return match
    return None


def _is_similar(first_name: str, second_name: str) -> bool:
    return compare_company_names(first_name, second_name) is not NameMatch.DIFFERENT


def _get_first_creditors(excluded_document: Document) -> dict[Partner, str]:
    """Return the creditor of each partner's first bill. Release 1.0.0 added others by IBAN."""
    first_bills = (
        select(Document.sender_partner_id, Document.sender_name)
        .filter_by(account_id=excluded_document.account_id, is_invoice=True)
        .where(Document.id != excluded_document.id, Document.sender_name.is_not(None))
        .order_by(Document.sender_partner_id, Document.received_at)
        .ext(distinct_on(Document.sender_partner_id))
        .subquery()
    )
    rows = db.session.execute(
        select(Partner, first_bills.c.sender_name).join(
            first_bills, first_bills.c.sender_partner_id == Partner.id
        )
    )
    return dict(rows.all())


def _list_sender_hashes(account_id: UUID, names: list[str]) -> list[bytes]:
    other_spellings = [
        sender.name
        for sender in list_senders(account_id)
        if any(is_same_value(IdentifierKind.NAME, sender.name, name) for name in names)
    ]
    return [hash_sender_name(account_id, name) for name in names + other_spellings]


def _list_ids_by_address(account_id: UUID, addresses: set[str]) -> list[UUID]:
    if not addresses:
        return []
    rows = db.session.execute(
        select(Document.id, Document.mail_sender_address)
        .filter_by(account_id=account_id, sender_partner_id=None)
        .where(Document.mail_sender_address.is_not(None))
        .where(all_(Document.edited_details) != DetailField.SENDER_NAME.value)
    )
    return [document_id for document_id, address in rows if str(address).casefold() in addresses]
