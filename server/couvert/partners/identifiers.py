"""The names, e-mail addresses and IBANs by which partners are recognised."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from couvert.accounts.queries import select_member_users
from couvert.core.database import db
from couvert.partners.company_names import NameMatch, compare_company_names
from couvert.partners.models import IdentifierKind, Partner, PartnerAlias
from couvert.search_terms.folding import collapse_umlauts, fold_letters


@dataclass(frozen=True)
class Identifier:
    """`partner` is None if the user chose "No partner" for `value`."""

    kind: IdentifierKind
    value: str
    partner: Partner | None


def fold_name(name: str) -> list[str]:
    """Return words that are equal for "Müller AG" and "MUELLER  AG"."""
    return collapse_umlauts(fold_letters(name)).split()


def is_same_value(kind: IdentifierKind, first_value: str, second_value: str) -> bool:
    if kind is IdentifierKind.NAME:
        return compare_company_names(first_value, second_value) is NameMatch.SAME
    return first_value.casefold() == second_value.casefold()


def load_identifiers(account_id: UUID) -> list[Identifier]:
    """Return the aliases, then the current values from the oldest partner to the newest.

    A member's own address identifies no partner, so it is omitted.
    """
    partners = db.session.scalars(
        select(Partner).filter_by(account_id=account_id).order_by(Partner.created_at)
    )
    partners_by_id: dict[UUID | None, Partner] = {partner.id: partner for partner in partners}
    aliases = [
        Identifier(alias.kind, alias.value, partners_by_id.get(alias.partner_id))
        for alias in db.session.scalars(select(PartnerAlias).filter_by(account_id=account_id))
    ]
    current_values = [
        Identifier(kind, value, partner)
        for partner in partners_by_id.values()
        for kind, value in partner.identifiers.items()
    ]
    member_addresses = list_member_addresses(account_id)
    return [
        identifier
        for identifier in aliases + current_values
        if identifier.kind is not IdentifierKind.EMAIL
        or identifier.value.casefold() not in member_addresses
    ]


def list_member_addresses(account_id: UUID) -> set[str]:
    return {user.email.casefold() for user in db.session.scalars(select_member_users(account_id))}


def filter_identifiers(
    identifiers: list[Identifier], kind: IdentifierKind, value: str | None
) -> list[Identifier]:
    """Return those of `identifiers` that equal `value`. Names spelled like `value` are first."""
    if not value:
        return []
    matches = [
        identifier
        for identifier in identifiers
        if identifier.kind is kind and is_same_value(kind, identifier.value, value)
    ]
    return sorted(matches, key=lambda match: fold_name(match.value) != fold_name(value))


def set_alias(account_id: UUID, kind: IdentifierKind, value: str, partner: Partner | None) -> None:
    """Make `value` identify `partner`, also if it is a current value of another partner."""
    delete_aliases(account_id, kind, value)
    partner_id = partner.id if partner else None
    db.session.add(
        PartnerAlias(account_id=account_id, partner_id=partner_id, kind=kind, value=value)
    )
    db.session.flush()


def keep_former_value(partner: Partner, kind: IdentifierKind, value: str) -> None:
    """Make `value` an alias of `partner`, unless it already identifies a partner."""
    if not filter_identifiers(load_identifiers(partner.account_id), kind, value):
        set_alias(partner.account_id, kind, value, partner)


def delete_aliases(account_id: UUID, kind: IdentifierKind, value: str) -> None:
    aliases = db.session.scalars(select(PartnerAlias).filter_by(account_id=account_id, kind=kind))
    for alias in aliases.all():
        if is_same_value(kind, alias.value, value):
            db.session.delete(alias)
