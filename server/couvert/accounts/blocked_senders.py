"""The From addresses whose mail goes to the trash."""

from contextlib import suppress
from uuid import UUID

import idna
from sqlalchemy import Select, delete, select

from couvert.accounts.errors import AccountFieldError
from couvert.accounts.events import AccountEvent, emit_account_event
from couvert.accounts.models import BlockedSender
from couvert.accounts.queries import lock_account, select_member_users
from couvert.auth.users import normalize_email
from couvert.core.database import db
from couvert.core.encryption import compute_keyed_hash
from couvert.core.errors import InvalidInputError

MAX_BLOCKED_SENDER_COUNT = 500


def list_blocked_senders(account_id: UUID) -> list[BlockedSender]:
    """Return the blocked senders by address."""
    senders = db.session.scalars(_select_blocked_senders(account_id))
    return sorted(senders, key=lambda sender: sender.address)


def find_blocked_sender(account_id: UUID, address: str) -> BlockedSender | None:
    address_hash = _hash_address(account_id, address)
    return db.session.scalar(
        _select_blocked_senders(account_id).filter_by(address_hash=address_hash)
    )


def can_block_sender(account_id: UUID, address: str | None) -> bool:
    """Return whether `address` is known, and neither a member's nor already blocked."""
    if address is None:
        return False
    is_member = _hash_address(account_id, address) in _list_member_hashes(account_id)
    return not is_member and find_blocked_sender(account_id, address) is None


def block_sender(account_id: UUID, address: str) -> BlockedSender:
    """Block later mail from `address`. An address that is already blocked returns its row.

    Raises:
        InvalidInputError: If `address` is a member's, or the list has `MAX_BLOCKED_SENDER_COUNT`.
    """
    lock_account(account_id)
    if sender := find_blocked_sender(account_id, address):
        return sender
    address_hash = _hash_address(account_id, address)
    if address_hash in _list_member_hashes(account_id):
        raise InvalidInputError(
            "address belongs to a member", fields={"address": AccountFieldError.SENDER_IS_MEMBER}
        )
    if len(list_blocked_senders(account_id)) >= MAX_BLOCKED_SENDER_COUNT:
        raise InvalidInputError(
            f"The account has {MAX_BLOCKED_SENDER_COUNT} blocked senders",
            fields={"address": AccountFieldError.TOO_MANY_BLOCKED_SENDERS},
        )
    sender = BlockedSender(
        account_id=account_id, address=normalize_email(address), address_hash=address_hash
    )
    db.session.add(sender)
    emit_account_event(account_id, AccountEvent.BLOCKED_SENDER_CHANGED)
    return sender


def unblock_sender(account_id: UUID, address: str) -> None:
    """Remove `address` from the blocked senders. Its earlier mail stays in the trash."""
    address_hash = _hash_address(account_id, address)
    statement = delete(BlockedSender).filter_by(account_id=account_id, address_hash=address_hash)
    if db.session.scalar(statement.returning(BlockedSender.id)):
        emit_account_event(account_id, AccountEvent.BLOCKED_SENDER_CHANGED)


def _select_blocked_senders(account_id: UUID) -> Select[BlockedSender]:
    """Select the blocked senders, except those who have become members since."""
    return select(BlockedSender).where(
        BlockedSender.account_id == account_id,
        BlockedSender.address_hash.not_in(_list_member_hashes(account_id)),
    )


def _list_member_hashes(account_id: UUID) -> list[bytes]:
    users = db.session.scalars(select_member_users(account_id))
    return [_hash_address(account_id, user.email) for user in users]


def _hash_address(account_id: UUID, address: str) -> bytes:
    local_part, _, domain = normalize_email(address).rpartition("@")
    # A user types `müller.example`, and a header has its ASCII form. A header's can be invalid.
    with suppress(idna.IDNAError):
        domain = idna.encode(domain, uts46=True).decode()
    return compute_keyed_hash("blocked_sender", account_id, f"{local_part}@{domain}")
