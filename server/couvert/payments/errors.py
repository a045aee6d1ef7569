from couvert.core.errors import ConflictError, FieldErrorCode, UnavailableError


class PaymentFieldError(FieldErrorCode):
    EXECUTION_DATE_IN_PAST = "execution_date_in_past"
    EXECUTION_DATE_TOO_LATE = "execution_date_too_late"
    TRANSACTION_ACCOUNT_DISABLED = "transaction_account_disabled"
    TRANSACTION_ACCOUNT_CHF_ONLY = "transaction_account_chf_only"
    TRANSACTION_ACCOUNT_SWISS_IBAN_ONLY = "transaction_account_swiss_iban_only"


class BankUnavailableError(UnavailableError):
    """The bank did not respond. The request may or may not have reached it."""

    code = "bank_unavailable"


class BankNotReachedError(BankUnavailableError):
    """The request was certainly not sent, so repeating it is safe without an idempotency key."""


class ConsentExpiredError(ConflictError):
    """The consent has expired or was revoked. The user has to reconnect the bank account."""

    code = "consent_expired"


class InvalidConsentError(ConflictError):
    """The state or the authorization code of a consent is unknown, used or expired."""

    code = "consent_invalid"


class BankAccountInUseError(ConflictError):
    code = "bank_account_in_use"


class PaymentNotCancellableError(ConflictError):
    code = "payment_not_cancellable"


class CancellationNotConfirmedError(ConflictError):
    """The bank still reports the payment as pending. It can be deleted later, or be executed."""

    code = "cancellation_not_confirmed"


class PaymentNotSettleableError(ConflictError):
    """The bank has settled the payment, or can still be expected to."""

    code = "payment_not_settleable"


class PaymentOutcomeUnknownError(ConflictError):
    """Only the user's e-banking shows whether the bank holds the payment."""

    code = "payment_outcome_unknown"


class WarningNotConfirmedError(ConflictError):
    code = "warning_not_confirmed"
