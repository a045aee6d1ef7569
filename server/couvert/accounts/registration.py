"""Registration. No user exists until the e-mailed code confirms the address."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import delete, select

from couvert.accounts.address_verification import add_private_account
from couvert.accounts.models import PendingRegistration
from couvert.auth.challenges import (
    create_challenge,
    find_challenge,
    redeem_challenge,
    send_code,
    verify_challenge,
)
from couvert.auth.mails import queue_already_registered_mail
from couvert.auth.models import Challenge, ChallengePurpose, User, UserSession
from couvert.auth.passwords import hash_password
from couvert.auth.postal_address import PostalAddress
from couvert.auth.users import create_user, find_user_by_email
from couvert.core.database import db
from couvert.core.translations import Language

PURPOSE = ChallengePurpose.REGISTRATION


@dataclass(frozen=True)
class Registration:
    name: str
    birth_date: date
    address: PostalAddress
    email: str
    password: str
    language: Language
    client_id: UUID


def start_registration(registration: Registration) -> Challenge:
    """Send a code to a new address, or a notice to a registered one. The response is the same.

    A repeat of `registration.client_id` sends nothing, and replaces the stored form.
    """
    client_id = registration.client_id
    challenge = find_challenge(client_id, PURPOSE, registration.email)
    if challenge is None:
        challenge = create_challenge(client_id, PURPOSE, registration.email, registration.language)
        if registered_user := find_user_by_email(registration.email):
            queue_already_registered_mail(registered_user)
        else:
            send_code(challenge)
    # Storing the form in both cases keeps the response time independent of the address.
    db.session.execute(delete(PendingRegistration).filter_by(challenge_id=challenge.id))
    db.session.add(
        PendingRegistration(
            challenge_id=challenge.id,
            name=registration.name,
            iso_birth_date=registration.birth_date.isoformat(),
            address=registration.address,
            password_hash=hash_password(registration.password),
        )
    )
    return challenge


def complete_registration(challenge_id: UUID, code: str, client_id: UUID) -> UserSession:
    """Create the user and their private account, once. A wrong code commits its attempt."""
    challenge = verify_challenge(challenge_id, code, PURPOSE, client_id)
    if challenge.user_id is None:
        challenge.user_id = _create_registered_user(challenge).id
    return redeem_challenge(challenge, client_id)


def _create_registered_user(challenge: Challenge) -> User:
    pending = db.session.scalars(
        select(PendingRegistration).filter_by(challenge_id=challenge.id)
    ).one()
    user = create_user(challenge.email, pending.name, pending.password_hash, challenge.language)
    add_private_account(user, date.fromisoformat(pending.iso_birth_date), pending.address)
    db.session.delete(pending)
    return user
