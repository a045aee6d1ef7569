"""Creating, reading and changing the partners of an account."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.core.database import db
from couvert.core.encryption import compute_keyed_hash
from couvert.partners.errors import PartnerNotFoundError
from couvert.partners.models import Partner, PartnerKind
from couvert.search_terms.folding import collapse_umlauts, fold_letters
from couvert.swiss_payments.iban import normalize_iban


@dataclass(frozen=True)
class PartnerDetails:
    name: str
    kind: PartnerKind
    iban: str | None = None
    email: str | None = None


def list_partners(account_id: UUID) -> list[Partner]:
    """Return every partner of `account_id`, in alphabetical order."""
    partners = db.session.scalars(select(Partner).where(Partner.account_id == account_id))
    return sorted(partners, key=lambda partner: fold_letters(partner.name))


def get_partner(account_id: UUID, partner_id: UUID) -> Partner:
    """Return the partner `partner_id`.

    Raises:
        PartnerNotFoundError: If `account_id` has no such partner.
    """
    partner = db.session.scalar(select(Partner).filter_by(id=partner_id, account_id=account_id))
    if partner is None:
        raise PartnerNotFoundError(f"Partner {partner_id} does not exist in this account")
    return partner


def find_partner_by_client_id(account_id: UUID, client_id: UUID) -> Partner | None:
    return db.session.scalar(select(Partner).filter_by(account_id=account_id, client_id=client_id))


def get_partner_details(partner: Partner) -> PartnerDetails:
    return PartnerDetails(partner.name, partner.kind, partner.iban, partner.email)


def create_partner(
    account_id: UUID, details: PartnerDetails, client_id: UUID | None = None
) -> Partner:
    partner = Partner(account_id=account_id, client_id=client_id)
    db.session.add(partner)
    set_partner_details(partner, details)
    return partner


def set_partner_details(partner: Partner, details: PartnerDetails) -> None:
    account_id = partner.account_id
    partner.kind = details.kind
    partner.name = details.name
    partner.name_hash = hash_sender_name(account_id, details.name)
    partner.iban = normalize_iban(details.iban) if details.iban else None
    partner.iban_hash = hash_iban(account_id, details.iban) if details.iban else None
    partner.email = details.email or None
    partner.email_hash = hash_address(account_id, details.email) if details.email else None
    db.session.flush()
    emit_account_event(account_id, AccountEvent.PARTNER_CHANGED, partner.id)


def hash_sender_name(account_id: UUID, name: str) -> bytes:
    """Return a lookup key that is equal for "Müller AG" and "MUELLER  AG"."""
    words = collapse_umlauts(fold_letters(name)).split()
    return compute_keyed_hash("sender_name", account_id, *words)


def hash_iban(account_id: UUID, iban: str) -> bytes:
    return compute_keyed_hash("partner_iban", account_id, normalize_iban(iban))


def hash_address(account_id: UUID, email: str) -> bytes:
    return compute_keyed_hash("partner_email", account_id, email.casefold())
