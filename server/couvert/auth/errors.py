from couvert.core.errors import (
    ConflictError,
    FieldErrorCode,
    ForbiddenError,
    InvalidInputError,
    RateLimitedError,
)


class AuthFieldError(FieldErrorCode):
    EMAIL_UNCHANGED = "email_unchanged"
    INVALID_EMAIL = "invalid_email"
    PASSWORD_ALREADY_CHANGED = "password_already_changed"
    PASSWORD_TOO_SHORT = "password_too_short"
    WRONG_PASSWORD = "wrong_password"
    WRONG_CODE = "wrong_code"


class InvalidCredentialsError(InvalidInputError):
    code = "invalid_credentials"


class WrongPasswordError(InvalidInputError):
    code = "wrong_password"


class WrongCodeError(InvalidInputError):
    code = "wrong_code"


class CodeExpiredError(InvalidInputError):
    code = "code_expired"


class CodeAttemptsExceededError(InvalidInputError):
    code = "code_attempts_exceeded"


class TooManyAttemptsError(RateLimitedError):
    code = "too_many_attempts"


class EmailTakenError(ConflictError):
    code = "email_taken"


class LoginSuspendedError(ForbiddenError):
    code = "login_suspended"
