"""Finds the partner that sent an incoming document."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from couvert.core.database import db
from couvert.partners.company_names import NameMatch, compare_company_names
from couvert.partners.directory import (
    PartnerDetails,
    create_partner,
    hash_address,
    hash_iban,
    hash_sender_name,
)
from couvert.partners.models import Partner, PartnerKind
from couvert.swiss_payments.iban import is_valid_iban


def find_sender(account_id: UUID, email: str | None, name: str | None) -> Partner | None:
    """Return the partner with `email`, else the one with `name`."""
    return _find_by_email(account_id, email) or _find_by_name(account_id, name)


def find_partner_by_iban(account_id: UUID, iban: str | None) -> Partner | None:
    if not iban:
        return None
    return _find_partner(account_id, Partner.iban_hash == hash_iban(account_id, iban))


def get_or_create_creditor(
    account_id: UUID, name: str, iban: str | None, sender_address: str | None
) -> Partner:
    """Return the partner with `iban`, else with `name`, else the company at `sender_address`.

    A creditor that matches none becomes a partner. An existing partner is never changed, since
    anyone can mail a bill to a postbox.
    """
    # Two workers that read bills of one new creditor must not both create it.
    lock_key = func.hashtextextended(f"partners:{account_id}", 0)
    db.session.execute(select(func.pg_advisory_xact_lock(lock_key)))

    valid_iban = iban if iban and is_valid_iban(iban) else None
    return (
        find_partner_by_iban(account_id, iban)
        or _find_by_name(account_id, name)
        or _find_company_by_email(account_id, sender_address)
        or create_partner(account_id, PartnerDetails(name, PartnerKind.COMPANY, valid_iban))
    )


def _find_company_by_email(account_id: UUID, email: str | None) -> Partner | None:
    """A person who mails another creditor's bill has only forwarded it."""
    partner = _find_by_email(account_id, email)
    return partner if partner and partner.kind is PartnerKind.COMPANY else None


def _find_by_email(account_id: UUID, email: str | None) -> Partner | None:
    if not email:
        return None
    return _find_partner(account_id, Partner.email_hash == hash_address(account_id, email))


def _find_by_name(account_id: UUID, name: str | None) -> Partner | None:
    """Of several partners with the same name, the one that is also spelled like `name` is first."""
    if not name:
        return None
    partners = db.session.scalars(
        select(Partner)
        .where(Partner.account_id == account_id)
        .order_by(Partner.name_hash != hash_sender_name(account_id, name), Partner.created_at)
    )
    for partner in partners:
        if compare_company_names(partner.name, name) is NameMatch.SAME:
            return partner
    return None


def _find_partner(account_id: UUID, condition: ColumnElement[bool]) -> Partner | None:
    statement = select(Partner).where(Partner.account_id == account_id, condition)
    return db.session.scalar(statement.order_by(Partner.created_at).limit(1))
