"""The kinds of error that services raise. Feature packages subclass them with their own `code`.

`couvert.api.errors` maps each kind to an HTTP status. The app translates by `code`, so `message`
is for developers. It can reach the logs: never put users' content into it.
"""

from collections.abc import Mapping
from enum import StrEnum
from typing import ClassVar


class FieldErrorCode(StrEnum):
    """The base of each package's enum of codes for invalid fields."""


class CommonFieldError(FieldErrorCode):
    REQUIRED = "required"
    INVALID = "invalid"
    TOO_LONG = "too_long"


class ApplicationError(Exception):
    code: ClassVar[str] = "internal_error"

    def __init__(self, message: str, fields: Mapping[str, FieldErrorCode] | None = None) -> None:
        """`fields` maps the camelCase name of each invalid request field to its code."""
        super().__init__(message)
        self.message = message
        self.fields = dict(fields or {})


class InvalidInputError(ApplicationError):
    code = "invalid_input"


class UnauthenticatedError(ApplicationError):
    """The session is missing, expired or revoked. The app signs out when it receives this."""

    code = "unauthenticated"


class ForbiddenError(ApplicationError):
    code = "forbidden"


class NotFoundError(ApplicationError):
    code = "not_found"


class ConflictError(ApplicationError):
    code = "conflict"


class TooLargeError(ApplicationError):
    code = "too_large"


class AttachmentTooLargeError(TooLargeError):
    code = "attachment_too_large"


class UnsupportedTypeError(ApplicationError):
    code = "unsupported_type"


class RateLimitedError(ApplicationError):
    code = "rate_limited"


class UnavailableError(ApplicationError):
    code = "unavailable"
