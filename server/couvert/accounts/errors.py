from couvert.core.errors import (
    ConflictError,
    FieldErrorCode,
    ForbiddenError,
    NotFoundError,
    RateLimitedError,
)


class AccountFieldError(FieldErrorCode):
    INVALID_POSTAL_CODE = "invalid_postcode"
    INVALID_BIRTH_DATE = "invalid_birth_date"
    TOO_YOUNG = "too_young"
    BUSINESS_NAME_TAKEN = "business_name_taken"
    ALREADY_MEMBER = "already_member"
    SENDER_IS_MEMBER = "sender_is_member"
    TOO_MANY_BLOCKED_SENDERS = "too_many_blocked_senders"


class AccountNotFoundError(NotFoundError):
    """The account does not exist, or the user is not an active member of it."""

    code = "account_not_found"


class RoleForbiddenError(ForbiddenError):
    code = "role_forbidden"


class AddressNotVerifiedError(ForbiddenError):
    code = "address_not_verified"


class PrivateAccountExistsError(ConflictError):
    code = "private_account_exists"


class HouseholdFullError(ConflictError):
    code = "household_full"


class DeletionPendingError(ConflictError):
    code = "deletion_pending"


class NewOwnerUnavailableError(ConflictError):
    code = "new_owner_unavailable"


class LetterLimitReachedError(RateLimitedError):
    code = "letter_limit_reached"


class PlanLimitError(ForbiddenError):
    code = "plan_limit"


class StarterAllowanceUsedError(PlanLimitError):
    code = "starter_allowance_used"


class StorageLimitReachedError(PlanLimitError):
    code = "storage_limit_reached"


class PlanUpgradeRequiredError(ForbiddenError):
    code = "plan_upgrade_required"


class InvitationNotFoundError(NotFoundError):
    code = "invitation_not_found"


class InvitationExpiredError(ConflictError):
    code = "invitation_expired"


class InvitationUsedError(ConflictError):
    code = "invitation_used"


class InvitationRevokedError(ConflictError):
    code = "invitation_revoked"


class InvitationRequiresSignInError(ConflictError):
    code = "invitation_requires_sign_in"


class InvitationEmailMismatchError(ForbiddenError):
    code = "invitation_email_mismatch"
