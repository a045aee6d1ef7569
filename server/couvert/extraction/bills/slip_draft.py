"""A slip while it is being read, and the rules for its confidence."""

from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from enum import Enum

from couvert.extraction.results import PaymentSlip, SlipField
from couvert.swiss_payments.address import Address
from couvert.swiss_payments.currency import Currency
from couvert.swiss_payments.iban import is_qr_iban, is_swiss_iban, is_valid_iban
from couvert.swiss_payments.references import find_reference_violation, is_valid_qr_reference
from couvert.swiss_payments.swico import BillingInformation

_MAX_NAME_LENGTH = 70
_MAX_MESSAGE_LENGTH = 140


class SlipSource(Enum):
    """Where the payment details come from. The value is the confidence that it allows."""

    QR_CODE = 1.0
    MALFORMED_QR_CODE = 0.7
    PAYMENT_PART = 0.65
    TEXT = 0.5


_DEFECT_PENALTY = 0.25


@dataclass(frozen=True)
class SlipDraft:
    """The values of a `PaymentSlip`, with the evidence that decides its confidence.

    Attributes:
        is_contradicted: Whether the text of the document states that nothing is to be paid.
    """

    source: SlipSource
    page_index: int
    creditor_name: str | None
    creditor_address: Address
    iban: str | None
    reference: str | None
    amount: Decimal | None
    currency: Currency | None
    message: str | None
    billing_information: BillingInformation = field(default_factory=BillingInformation)
    due_date: date | None = None
    is_due_date_ambiguous: bool = False
    is_contradicted: bool = False


def create_slip(draft: SlipDraft) -> PaymentSlip:
    """Return the slip of `draft`, with its confidence and the fields to check."""
    defective_fields = _find_defective_fields(draft)
    fields_to_check = defective_fields | _find_unverified_fields(draft)
    return PaymentSlip(
        page_index=draft.page_index,
        creditor_name=draft.creditor_name and draft.creditor_name[:_MAX_NAME_LENGTH],
        creditor_address=draft.creditor_address,
        iban=draft.iban,
        reference=draft.reference,
        amount=draft.amount,
        currency=draft.currency,
        message=draft.message and draft.message[:_MAX_MESSAGE_LENGTH],
        due_date=draft.due_date,
        confidence=round(draft.source.value - (_DEFECT_PENALTY if defective_fields else 0), 2),
        fields_to_check=tuple(name for name in SlipField if name in fields_to_check),
    )


def _find_defective_fields(draft: SlipDraft) -> set[SlipField]:
    """Return the fields that a payment needs and that are missing or invalid."""
    iban = draft.iban or ""
    is_foreign_qr_bill = draft.source is not SlipSource.TEXT and not is_swiss_iban(iban)
    lacks_qr_iban = is_valid_qr_reference(draft.reference or "") and not is_qr_iban(iban)
    defects = {
        SlipField.CREDITOR_NAME: not draft.creditor_name,
        SlipField.IBAN: not is_valid_iban(iban) or is_foreign_qr_bill,
        SlipField.REFERENCE: find_reference_violation(iban, draft.reference) or lacks_qr_iban,
        SlipField.AMOUNT: draft.amount is None or draft.is_contradicted,
        SlipField.CURRENCY: draft.currency is None,
    }
    return {name for name, is_defective in defects.items() if is_defective}


def _find_unverified_fields(draft: SlipDraft) -> set[SlipField]:
    """Return the fields whose value was chosen by a heuristic."""
    if draft.source is SlipSource.QR_CODE:
        return {SlipField.DUE_DATE} if draft.is_due_date_ambiguous else set()
    values = {
        SlipField.CREDITOR_NAME: draft.creditor_name,
        SlipField.CREDITOR_ADDRESS: draft.creditor_address.town,
        SlipField.IBAN: draft.iban,
        SlipField.REFERENCE: draft.reference,
        SlipField.AMOUNT: draft.amount,
        SlipField.DUE_DATE: draft.due_date,
    }
    return {name for name, value in values.items() if value}
