"""Stores the token that an adapter has renewed."""

from collections.abc import Callable
from dataclasses import replace

from sqlalchemy.orm import Session

from couvert.core.database import db
from couvert.payments.errors import BankNotReachedError
from couvert.payments.gateway import Consent
from couvert.payments.models import BankConsent


def renew_token(consent: Consent, refresh_token: Callable[[str], str]) -> Consent:
    """Replace the token of `consent` by `refresh_token(token)`, and return the renewed consent.

    A rotating token is valid once, so this holds the consent's row lock and commits in its own
    transaction: the result is kept whatever follows. If another call has renewed the token since
    `consent` was loaded, it returns that token and does not call `refresh_token`.

    Raises:
        BankNotReachedError: If the user has replaced the consent meanwhile.
    """
    with Session(db.engine) as session, session.begin():
        stored = session.get(BankConsent, consent.id, with_for_update={"key_share": True})
        if stored is None:
            raise BankNotReachedError(f"Consent {consent.id} was replaced")
        if stored.token == consent.token:
            stored.token = refresh_token(stored.token)
        return replace(consent, token=stored.token)
