"""Download tokens. A phone downloads by GET, and a URL must not reveal the query to proxy logs."""

import base64
from uuid import UUID

from couvert.core.encryption import DecryptionError, get_key_ring
from couvert.core.errors import NotFoundError
from couvert.documents.search_criteria import CRITERIA_SERIALIZER, SearchCriteria


def encode_export_token(account_id: UUID, criteria: SearchCriteria) -> str:
    """Return `criteria` encrypted. The token grants no access: a download also needs a session."""
    ciphertext = get_key_ring().encrypt(CRITERIA_SERIALIZER.dump_json(criteria), account_id.bytes)
    return base64.urlsafe_b64encode(ciphertext).decode()


def decode_export_token(account_id: UUID, token: str) -> SearchCriteria:
    """Return the criteria of `token`.

    Raises:
        NotFoundError: If `token` was not issued for `account_id`.
    """
    try:
        criteria_json = get_key_ring().decrypt(base64.urlsafe_b64decode(token), account_id.bytes)
    except (ValueError, DecryptionError) as error:
        raise NotFoundError("The export does not exist in this account") from error
    return CRITERIA_SERIALIZER.validate_json(criteria_json)
