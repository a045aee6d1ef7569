"""The postbox address and the redirect code, by which incoming mail finds its account."""

import re

from authlib.common.security import generate_token
from slugify import slugify
from sqlalchemy.dialects.postgresql import insert

from couvert.accounts.models import IssuedPostboxAddress
from couvert.auth.users import normalize_email
from couvert.core.config import get_settings
from couvert.core.database import db
from couvert.core.encryption import compute_keyed_hash

# Omits the characters that are misread on paper: 0, 1, i, l and o.
UNAMBIGUOUS_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789"
POSTBOX_SUFFIX_LENGTH = 6
MAX_POSTBOX_NAME_LENGTH = 32
REDIRECT_CODE_LENGTH = 8
NAME_REPLACEMENTS = [("ä", "ae"), ("ö", "oe"), ("ü", "ue"), ("’", " ")]


def hash_postbox_email(postbox_email: str) -> bytes:
    return compute_keyed_hash("postbox_email", normalize_email(postbox_email))


def issue_postbox_email(account_name: str) -> str:
    """Return an address such as `anna.keller.k7m2x9@…` that no account has ever had."""
    name = slugify(
        account_name.lower(),
        separator=".",
        max_length=MAX_POSTBOX_NAME_LENGTH,
        replacements=NAME_REPLACEMENTS,
    )
    while True:
        suffix = generate_token(POSTBOX_SUFFIX_LENGTH, UNAMBIGUOUS_ALPHABET)
        postbox_email = f"{name or 'postbox'}.{suffix}@{get_settings().postbox_domain}"
        inserted_hash = db.session.scalar(
            insert(IssuedPostboxAddress)
            .values(address_hash=hash_postbox_email(postbox_email))
            .on_conflict_do_nothing()
            .returning(IssuedPostboxAddress.address_hash)
        )
        if inserted_hash is not None:
            return postbox_email


def generate_redirect_code() -> str:
    return normalize_redirect_code(generate_token(REDIRECT_CODE_LENGTH, UNAMBIGUOUS_ALPHABET))


def normalize_redirect_code(redirect_code: str) -> str:
    return re.sub(r"[^A-Z0-9]", "", redirect_code.upper())
