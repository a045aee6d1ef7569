"""Creates users and accounts in a given state, for the seed and the end-to-end tests."""

from datetime import date
from decimal import Decimal
from functools import cache
from uuid import uuid4

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from couvert.accounts.address_verification import add_private_account
from couvert.accounts.creation import create_business_account, create_private_account
from couvert.accounts.models import Membership, Plan
from couvert.auth.models import User
from couvert.auth.passwords import hash_password
from couvert.auth.postal_address import PostalAddress
from couvert.auth.users import create_user
from couvert.core.database import db
from couvert.core.translations import Language
from couvert.ledger.movements import credit_top_up
from dev.fake_bank.scenarios import link_bank_account

PASSWORD = "couvert-dev-2027"
BIRTH_DATE = date(1988, 3, 14)
PRIVATE_ADDRESS = PostalAddress("Lindmattweg 12", "8049", "Zürich")
BUSINESS_ADDRESS = PostalAddress("Werkhofgasse 5", "8005", "Zürich")


class CamelCaseModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, extra="forbid")


class AccountState(CamelCaseModel):
    plan: Plan | None = None
    starter_uploads_used: int = 0
    balance_chf: Decimal = Decimal(0)
    bank_ids: tuple[str, ...] = ()


def seed_user(email: str, name: str, language: Language = Language.EN) -> User:
    return create_user(email, name, _get_password_hash(), language)


def seed_private_account(
    user: User, state: AccountState, is_address_verified: bool = True
) -> Membership:
    """Create the private account of `user`. An unverified address gets its letter."""
    create_account = create_private_account if is_address_verified else add_private_account
    membership = create_account(user, BIRTH_DATE, PRIVATE_ADDRESS)
    user.address_verified = is_address_verified
    return _apply_state(membership, state)


def seed_business_account(owner: User, name: str, state: AccountState) -> Membership:
    return _apply_state(create_business_account(owner, name, BUSINESS_ADDRESS), state)


def _apply_state(membership: Membership, state: AccountState) -> Membership:
    account = membership.account
    account.plan = state.plan or account.plan
    account.starter_uploads_used = state.starter_uploads_used
    db.session.flush()
    if state.balance_chf:
        credit_top_up(account.id, state.balance_chf, deduplication_key=uuid4().hex)
    for bank_id in state.bank_ids:
        link_bank_account(membership, bank_id)
    return membership


@cache
def _get_password_hash() -> str:
    return hash_password(PASSWORD)
