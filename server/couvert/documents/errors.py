from couvert.core.errors import ConflictError, FieldErrorCode, NotFoundError


class TagFieldError(FieldErrorCode):
    TAG_NAME_TAKEN = "tag_name_taken"


class DocumentFieldError(FieldErrorCode):
    DATE_NOT_IN_FUTURE = "date_not_in_future"
    WRONG_DOCUMENT_PASSWORD = "wrong_document_password"


class DocumentNotFoundError(NotFoundError):
    code = "document_not_found"


class DocumentInTrashError(ConflictError):
    code = "document_in_trash"


class DocumentHasScheduledPaymentError(ConflictError):
    code = "document_has_scheduled_payment"


class PagesNotEditableError(ConflictError):
    code = "pages_not_editable"


class PagesChangedError(ConflictError):
    code = "pages_changed"


class TagNotFoundError(NotFoundError):
    code = "tag_not_found"


class TagNameTakenError(ConflictError):
    code = "tag_name_taken"
