from couvert.core.errors import ConflictError, FieldErrorCode


class InvoiceFieldError(FieldErrorCode):
    INVALID_IBAN = "invalid_iban"
    QR_REFERENCE_REQUIRED = "qr_reference_required"
    INVALID_QR_REFERENCE = "invalid_qr_reference"
    QR_REFERENCE_ALL_ZEROS = "qr_reference_all_zeros"
    QR_IBAN_CHF_ONLY = "qr_iban_chf_only"
    INVALID_CREDITOR_REFERENCE = "invalid_creditor_reference"
    AMOUNT_OUT_OF_RANGE = "amount_out_of_range"
    INVALID_COUNTRY = "invalid_country"
    IBAN_OUTDATED = "iban_outdated"


class RepeatFieldError(FieldErrorCode):
    NEXT_DUE_DATE_OUT_OF_RANGE = "next_due_date_out_of_range"
    END_BEFORE_NEXT_DUE_DATE = "end_before_next_due_date"


class InvoiceChangedError(ConflictError):
    """The request names an older version of the invoice than the stored one."""

    code = "invoice_changed"


class InvoiceStatusError(ConflictError):
    """The invoice's status does not allow the action."""

    code = "invoice_status_conflict"


class InvoiceInTrashError(ConflictError):
    code = "invoice_in_trash"


class InvoiceNotRepeatableError(ConflictError):
    code = "invoice_not_repeatable"
