"""Users, accounts, members and signed-in HTTP clients. Each factory commits."""

from datetime import date
from functools import cache
from itertools import count

from flask import current_app

from couvert.accounts import creation
from couvert.accounts.models import Role
from couvert.accounts.queries import get_membership, get_owner
from couvert.api.access import create_session_token
from couvert.auth import users
from couvert.auth.passwords import hash_password
from couvert.auth.postal_address import PostalAddress
from couvert.auth.sessions import create_session
from couvert.core.database import db
from couvert.core.translations import Language

PASSWORD = "correct horse battery"
PRIVATE_ADDRESS = PostalAddress("Lindmattweg 12", "8049", "Zürich")
BUSINESS_ADDRESS = PostalAddress("Werkgasse 4", "3018", "Bern")

_user_numbers = count(1)
_hash_password_once = cache(hash_password)


def create_user(email=None, name="Anna Keller", language=Language.EN, **columns):
    """Create a user who has no account and whose password is `PASSWORD`."""
    email = email or f"user{next(_user_numbers)}@example.ch"
    user = users.create_user(email, name, _hash_password_once(PASSWORD), language)
    return _commit_columns(user, columns)


def create_account(owner=None, address_verified=True, **columns):
    """Create a private account on the free plan; `columns` overrides any `Account` column."""
    owner = owner or create_user()
    membership = creation.create_private_account(owner, date(1988, 3, 14), PRIVATE_ADDRESS)
    owner.address_verified = address_verified
    return _commit_columns(membership.account, columns)


def create_business_account(owner=None, name="Atelier Lindhorn GmbH", **columns):
    """Create a business account on the starter plan. The default owner has no private account."""
    owner = owner or create_user(name="Reto Zumbühl", address_verified=True)
    membership = creation.create_business_account(owner, name, BUSINESS_ADDRESS)
    return _commit_columns(membership.account, columns)


def create_member(account, role=Role.MEMBER, user=None, may_pay_invoices=True, **columns):
    """Return a new `Membership` of `account`; its user is `membership.user`."""
    user = user or create_user(name="Nadia Caflisch")
    return _commit_columns(creation.add_member(account, user, role, may_pay_invoices), columns)


def get_owner_membership(account):
    return get_membership(get_owner(account.id).id, account.id)


def create_token(user):
    """Return the bearer token of a new session of `user`."""
    session = create_session(user)
    db.session.commit()
    return create_session_token(session)


def create_user_client(user):
    """Return an HTTP client that is signed in as `user` and selects no account."""
    client = current_app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {create_token(user)}"
    return client


def create_client(account, user=None):
    """Return an HTTP client that selects `account`, signed in as `user` or as the owner."""
    client = create_user_client(user or get_owner(account.id))
    client.environ_base["HTTP_X_ACCOUNT_ID"] = str(account.id)
    return client


def _commit_columns(row, columns):
    for name, value in columns.items():
        assert hasattr(row, name), f"{type(row).__name__} has no column {name}"
        setattr(row, name, value)
    db.session.commit()
    return row
