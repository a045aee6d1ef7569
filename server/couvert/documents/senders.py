"""The senders of documents."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import distinct_on

from couvert.accounts.queries import select_member_users
from couvert.core.database import db
from couvert.core.encryption import compute_keyed_hash
from couvert.documents.models import Document
from couvert.documents.queries import IS_NOT_IN_TRASH
from couvert.partners.company_names import NameMatch, compare_company_names
from couvert.partners.identifiers import fold_name, list_member_addresses
from couvert.partners.models import IdentifierKind
from couvert.search_terms.folding import fold_letters


@dataclass(frozen=True)
class Sender:
    key: str
    name: str
    document_count: int


def hash_sender_name(account_id: UUID, name: str) -> bytes:
    return compute_keyed_hash("sender_name", account_id, *fold_name(name))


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


def find_usual_spelling(account_id: UUID, name: str) -> str:
    """Return the account's most frequent spelling of the sender `name`, else `name`.

    Letters of one sender print its name with and without the legal form, and OCR loses accents.
    """
    senders = [
        sender
        for sender in list_senders(account_id)
        if not sender.name.isupper() and compare_company_names(sender.name, name) is NameMatch.SAME
    ]
    return max(senders, key=lambda sender: sender.document_count).name if senders else name


def count_documents_by_partner(account_id: UUID) -> dict[UUID | None, int]:
    rows = db.session.execute(
        select(Document.sender_partner_id, func.count())
        .where(Document.account_id == account_id, IS_NOT_IN_TRASH)
        .group_by(Document.sender_partner_id)
    )
    return dict(rows.all())


def get_sender_identifiers(document: Document) -> dict[IdentifierKind, str]:
    """Return the sender's name and address, except those of a member who mailed `document`."""
    name, address = document.sender_name, document.mail_sender_address
    if address and address.casefold() in list_member_addresses(document.account_id):
        members = db.session.scalars(select_member_users(document.account_id))
        own_names = [address, *(member.name for member in members)]
        matches = {compare_company_names(name, own_name) for own_name in own_names if name}
        name, address = name if matches == {NameMatch.DIFFERENT} else None, None
    values = {IdentifierKind.NAME: name, IdentifierKind.EMAIL: address}
    return {kind: value for kind, value in values.items() if value}
