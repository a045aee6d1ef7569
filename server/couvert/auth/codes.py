"""Six-digit single-use codes, stored as keyed hashes."""

import hmac
import string
from datetime import datetime, timedelta
from typing import Protocol
from uuid import UUID

from authlib.common.security import generate_token

from couvert.auth.errors import (
    AuthFieldError,
    CodeAttemptsExceededError,
    CodeExpiredError,
    WrongCodeError,
)
from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.encryption import compute_keyed_hash

CODE_LENGTH = 6
MAX_CODE_ATTEMPTS = 5


class CodeRow(Protocol):
    id: UUID
    code_hash: bytes | None
    attempt_count: int
    sent_at: datetime


def assign_code(row: CodeRow) -> str:
    """Store the hash of a new random code in `row` and return the code."""
    code: str = generate_token(CODE_LENGTH, string.digits)
    row.code_hash = _hash_code(row, code)
    return code


def verify_code(row: CodeRow, code: str, lifetime: timedelta) -> None:
    """Check `code` against `row`, whose lock the caller holds. Commits if `code` is wrong.

    Raises:
        CodeExpiredError: If `row.sent_at` is older than `lifetime`.
        CodeAttemptsExceededError: If `MAX_CODE_ATTEMPTS` wrong codes were entered before.
        WrongCodeError: If `code` does not match.
    """
    if get_now() >= row.sent_at + lifetime:
        raise CodeExpiredError(f"The code is older than {lifetime}")
    if row.attempt_count >= MAX_CODE_ATTEMPTS:
        raise CodeAttemptsExceededError(f"The code allows {MAX_CODE_ATTEMPTS} attempts")
    if not hmac.compare_digest(row.code_hash or b"", _hash_code(row, code)):
        row.attempt_count += 1
        # The error rolls the request back, and the attempt must still count.
        db.session.commit()
        raise WrongCodeError("code does not match", fields={"code": AuthFieldError.WRONG_CODE})


def _hash_code(row: CodeRow, code: str) -> bytes:
    return compute_keyed_hash("code", row.id, "".join(code.split()))
