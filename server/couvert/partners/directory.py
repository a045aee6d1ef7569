"""Creating, reading and changing the partners of an account."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select, update

from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.accounts.models import Membership
from couvert.accounts.permissions import Permission, has_permission
from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.partners.errors import PartnerExistsError, PartnerFieldError, PartnerNotFoundError
from couvert.partners.identifiers import delete_aliases, fold_name, keep_former_value
from couvert.partners.models import Partner, PartnerAlias, PartnerKind
from couvert.search_terms.folding import fold_letters
from couvert.swiss_payments.iban import normalize_iban


@dataclass(frozen=True)
class PartnerDetails:
    name: str
    kind: PartnerKind
    iban: str | None = None
    email: str | None = None


def lock_partner_creation(account_id: UUID) -> None:
    """Serialise the creation of partners in `account_id` until the transaction ends."""
    lock_key = func.hashtextextended(f"partners:{account_id}", 0)
    db.session.execute(select(func.pg_advisory_xact_lock(lock_key)))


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


def lock_partner_rows(account_id: UUID, partner_ids: set[UUID]) -> None:
    """Lock `partner_ids` in one order, so that opposite merges cannot deadlock."""
    statement = select(Partner).where(Partner.account_id == account_id, Partner.id.in_(partner_ids))
    db.session.execute(statement.order_by(Partner.id).with_for_update(key_share=True))


def find_partner_by_client_id(account_id: UUID, client_id: UUID) -> Partner | None:
    return db.session.scalar(select(Partner).filter_by(account_id=account_id, client_id=client_id))


def get_partner_details(partner: Partner) -> PartnerDetails:
    return PartnerDetails(partner.name, partner.kind, partner.iban, partner.email)


def get_visible_details(partner: Partner, membership: Membership) -> PartnerDetails:
    """Omit the IBAN and the e-mail address where they can come from mail that is hidden."""
    is_own = partner.added_by_id == membership.user_id
    if is_own or has_permission(membership, Permission.VIEW_ALL_MAIL):
        return get_partner_details(partner)
    return PartnerDetails(partner.name, partner.kind)


def check_partner_is_distinct(
    account_id: UUID, details: PartnerDetails, edited_partner: Partner | None = None
) -> None:
    """Verify that `details` describe no other partner. An existing duplicate stays editable.

    Raises:
        PartnerExistsError: If a partner has the same name, and neither another IBAN nor another
            e-mail address.
    """
    for partner in list_partners(account_id):
        is_known = edited_partner and _is_duplicate(partner, get_partner_details(edited_partner))
        if not is_known and _is_duplicate(partner, details):
            raise PartnerExistsError(
                f"Partner {partner.id} has these details",
                fields={"name": PartnerFieldError.PARTNER_EXISTS},
            )


def create_partner(
    account_id: UUID,
    details: PartnerDetails,
    actor_id: UUID | None = None,
    client_id: UUID | None = None,
) -> Partner:
    partner = Partner(account_id=account_id, client_id=client_id, added_by_id=actor_id)
    db.session.add(partner)
    set_partner_details(partner, details, actor_id)
    return partner


def set_partner_details(partner: Partner, details: PartnerDetails, actor_id: UUID | None) -> None:
    """Store `details`, which `actor_id` entered. The replaced values become aliases."""
    previous_identifiers = partner.identifiers
    iban = normalize_iban(details.iban) if details.iban else None
    if actor_id and iban != partner.iban:
        partner.iban_changed_by_id, partner.iban_changed_at = actor_id, get_now()
    partner.kind = details.kind
    partner.name = details.name
    partner.iban = iban
    partner.email = details.email or None
    db.session.flush()

    if actor_id:
        for kind, value in partner.identifiers.items() - previous_identifiers.items():
            delete_aliases(partner.account_id, kind, value)
    for kind, value in previous_identifiers.items() - partner.identifiers.items():
        keep_former_value(partner, kind, value)
    emit_account_event(partner.account_id, AccountEvent.PARTNER_CHANGED, partner.id)


def merge_into_partner(target: Partner, source: Partner, actor_id: UUID) -> None:
    """Delete `source`. Its values fill the empty ones of `target`, or become its aliases."""
    if target.iban is None:
        target.iban = source.iban
        target.iban_changed_by_id = source.iban_changed_by_id
        target.iban_changed_at = source.iban_changed_at
        if source.iban and source.iban_changed_at is None:
            # An IBAN that was read from another creditor's bill counts as the actor's entry.
            target.iban_changed_by_id, target.iban_changed_at = actor_id, get_now()
    target.email = target.email or source.email
    db.session.execute(
        update(PartnerAlias).filter_by(partner_id=source.id).values(partner_id=target.id)
    )
    db.session.delete(source)
    for kind, value in source.identifiers.items():
        keep_former_value(target, kind, value)
    emit_account_event(target.account_id, AccountEvent.PARTNER_CHANGED, target.id)


def _is_duplicate(partner: Partner, details: PartnerDetails) -> bool:
    has_other_iban = partner.iban and details.iban and partner.iban != normalize_iban(details.iban)
    has_other_email = (
        partner.email and details.email and partner.email.casefold() != details.email.casefold()
    )
    is_same_name = fold_name(partner.name) == fold_name(details.name)
    return is_same_name and not has_other_iban and not has_other_email
