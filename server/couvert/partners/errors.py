from couvert.core.errors import ConflictError, FieldErrorCode, NotFoundError


class PartnerFieldError(FieldErrorCode):
    PARTNER_EXISTS = "partner_exists"


class PartnerNotFoundError(NotFoundError):
    code = "partner_not_found"


class PartnerExistsError(ConflictError):
    code = "partner_exists"
