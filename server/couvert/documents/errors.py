from couvert.core.errors import ConflictError, FieldErrorCode, NotFoundError


class TagFieldError(FieldErrorCode):
    TAG_NAME_TAKEN = "tag_name_taken"


class DocumentNotFoundError(NotFoundError):
    code = "document_not_found"


class DocumentInTrashError(ConflictError):
    code = "document_in_trash"


class DocumentHasScheduledPaymentError(ConflictError):
    code = "document_has_scheduled_payment"


class TagNotFoundError(NotFoundError):
    code = "tag_not_found"


class TagNameTakenError(ConflictError):
    code = "tag_name_taken"
