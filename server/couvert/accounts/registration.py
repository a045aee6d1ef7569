"""Registration. No user exists until the e-mailed code confirms the address."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import select

from couvert.accounts.address_verification import add_private_account
from couvert.accounts.models import PendingRegistration
from couvert.auth.challenges import create_challenge, send_code, verify_challenge
from couvert.auth.mails import queue_already_registered_mail
from couvert.auth.models import Challenge, ChallengePurpose, UserSession
from couvert.auth.passwords import hash_password
from couvert.auth.postal_address import PostalAddress
from couvert.auth.rate_limits import count_address_attempt
from couvert.auth.sessions import create_session
from couvert.auth.users import create_user, find_user_by_email
from couvert.core.database import db
from couvert.core.translations import Language


@dataclass(frozen=True)
class Registration:
    name: str
    birth_date: date
    address: PostalAddress
    email: str
    password: str
    language: Language


def start_registration(registration: Registration) -> Challenge:
    """Send a code to a new address, or a notice to a registered one. The result looks the same."""
    purpose = ChallengePurpose.REGISTRATION
    count_address_attempt(purpose, registration.email)
    # Hashing in both cases keeps the response time independent of the address.
    password_hash = hash_password(registration.password)
    challenge = create_challenge(purpose, registration.email, registration.language)
    if registered_user := find_user_by_email(registration.email):
        queue_already_registered_mail(registered_user)
        return challenge
    db.session.add(
        PendingRegistration(
            challenge_id=challenge.id,
            name=registration.name,
            iso_birth_date=registration.birth_date.isoformat(),
            address=registration.address,
            password_hash=password_hash,
        )
    )
    send_code(challenge)
    return challenge


def complete_registration(challenge_id: UUID, code: str) -> UserSession:
    """Create the user and their private account, and send the address verification letter."""
    challenge = verify_challenge(challenge_id, code, ChallengePurpose.REGISTRATION)
    pending = db.session.scalars(
        select(PendingRegistration).where(PendingRegistration.challenge_id == challenge.id)
    ).one()
    user = create_user(challenge.email, pending.name, pending.password_hash, challenge.language)
    add_private_account(user, date.fromisoformat(pending.iso_birth_date), pending.address)
    db.session.delete(challenge)
    return create_session(user)
