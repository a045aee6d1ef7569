from couvert.core.errors import FieldErrorCode


class DebtorIbanError(FieldErrorCode):
    NOT_SWISS = "debtor_iban_not_swiss"
    IS_QR_IBAN = "debtor_iban_is_qr_iban"


class QrBillError(FieldErrorCode):
    """Why an invoice that Pay accepts has no QR-bill."""

    SWISS_IBAN_ONLY = "qr_bill_swiss_iban_only"
    POSTAL_CODE_REQUIRED = "qr_bill_postal_code_required"
    TEXT_TOO_LONG = "qr_bill_text_too_long"
