"""The confidence of a slip, and the fields that the user should check."""

from dataclasses import replace

from couvert.extraction.results import CONFIDENCE_THRESHOLD, PaymentSlip, SlipField
from couvert.swiss_payments.iban import is_qr_iban, is_valid_iban
from couvert.swiss_payments.references import find_reference_violation, is_valid_qr_reference

# The confidence that each source allows.
CODE_CONFIDENCE = 1.0
E_INVOICE_CONFIDENCE = 0.95
MALFORMED_CODE_CONFIDENCE = 0.7
UNCONFIRMED_E_INVOICE_CONFIDENCE = 0.7
PAYMENT_PART_CONFIDENCE = 0.65
TEXT_CONFIDENCE = 0.5

_DEFECT_PENALTY = 0.25
_MAX_NAME_LENGTH = 70
_MAX_MESSAGE_LENGTH = 140


def mark_field(slip: PaymentSlip, field: SlipField) -> PaymentSlip:
    return replace(slip, fields_to_check=(*slip.fields_to_check, field))


def assess_slip(slip: PaymentSlip) -> PaymentSlip:
    """Return `slip` with its final confidence and fields to check. Call it once, and last.

    `slip` has the confidence of its source, and the fields that a rule has marked.
    """
    defective_fields = _find_defective_fields(slip)
    fields = {*slip.fields_to_check, *defective_fields, *_find_unverified_fields(slip)}
    return replace(
        slip,
        creditor_name=slip.creditor_name and slip.creditor_name[:_MAX_NAME_LENGTH],
        message=slip.message and slip.message[:_MAX_MESSAGE_LENGTH],
        confidence=round(slip.confidence - (_DEFECT_PENALTY if defective_fields else 0), 2),
        fields_to_check=tuple(field for field in SlipField if field in fields),
    )


def _find_defective_fields(slip: PaymentSlip) -> set[SlipField]:
    """Return the fields that a payment needs and that are missing, invalid or marked."""
    iban = slip.iban or ""
    lacks_qr_iban = is_valid_qr_reference(slip.reference or "") and not is_qr_iban(iban)
    defects = {
        SlipField.CREDITOR_NAME: not slip.creditor_name,
        SlipField.IBAN: not is_valid_iban(iban),
        SlipField.REFERENCE: find_reference_violation(iban, slip.reference) or lacks_qr_iban,
        SlipField.AMOUNT: slip.amount is None,
        SlipField.CURRENCY: slip.currency is None,
    }
    return {field for field, defect in defects.items() if defect or field in slip.fields_to_check}


def _find_unverified_fields(slip: PaymentSlip) -> set[SlipField]:
    """Return the fields whose value was chosen by a heuristic."""
    if slip.confidence >= CONFIDENCE_THRESHOLD:
        return set()
    values = {
        SlipField.CREDITOR_NAME: slip.creditor_name,
        SlipField.CREDITOR_ADDRESS: slip.creditor_address.town,
        SlipField.IBAN: slip.iban,
        SlipField.REFERENCE: slip.reference,
        SlipField.AMOUNT: slip.amount,
        SlipField.DUE_DATE: slip.due_date,
    }
    return {field for field, value in values.items() if value}
