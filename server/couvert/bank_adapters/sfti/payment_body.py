"""The body of `POST /payments`."""

from couvert.swiss_payments.address import Party
from couvert.swiss_payments.character_set import transliterate_text
from couvert.swiss_payments.credit_transfer import (
    CreditTransfer,
    is_complete_address,
    validate_transfer,
)
from couvert.swiss_payments.iban import is_qr_iban, is_swiss_iban
from couvert.swiss_payments.references import ReferenceType

# The limit of SEPA and of a QR-bill.
MAX_NAME_LENGTH = 70
MAX_MESSAGE_LENGTH = 140
# The API requires a reference or a message. This is ISO 20022's value for a missing one.
MISSING_MESSAGE = "NOTPROVIDED"


def build_payment_body(
    transfer: CreditTransfer, debtor_iban: str, initiating_party_id: str
) -> dict[str, object]:
    """Return a submission with `transfer` as its only transaction.

    Raises:
        InvalidTransferError: If `transfer` violates a business rule.
    """
    validate_transfer(transfer)
    transaction = {
        "instructionId": transfer.id,
        "endToEndId": transfer.id,
        "instructedAmount": {"amount": f"{transfer.amount:.2f}", "currency": transfer.currency},
        "qrDetails" if is_swiss_iban(transfer.iban) else "ibanDetails": _build_details(transfer),
    }
    return {
        "messageId": transfer.id,
        "initiatingPartyId": initiating_party_id,
        "requestedExecutionDate": transfer.execution_date.isoformat(),
        "bookingInstruction": "SINGLEBOOKING_SIA",
        "debtorAccount": {"type": "IBAN", "identification": debtor_iban},
        "transactions": [transaction],
    }


def _build_details(transfer: CreditTransfer) -> dict[str, object]:
    account_type = "QR_IBAN" if is_qr_iban(transfer.iban) else "IBAN"
    details: dict[str, object] = {
        "creditorAccount": {"type": account_type, "identification": transfer.iban},
        "creditor": _build_party(transfer.creditor),
        **_build_remittance(transfer),
    }
    if transfer.is_sepa:
        details.update(sepaIndicator=True, chargeBearer="SLEV")
    # Only `qrDetails` has an ultimate debtor.
    if is_swiss_iban(transfer.iban) and (debtor := _build_party(transfer.ultimate_debtor)):
        details["ultimateDebtor"] = debtor
    return details


def _build_remittance(transfer: CreditTransfer) -> dict[str, object]:
    """`remittanceInformation` is `Ustrd`, which the Swiss standards forbid beside a reference."""
    if transfer.reference_type is ReferenceType.NON:
        text = _format_text(transfer.unstructured_text, MAX_MESSAGE_LENGTH)
        return {"remittanceInformation": text or MISSING_MESSAGE}
    reference = {"type": transfer.reference_type.name, "reference": transfer.reference}
    return {"remittanceReference": reference}


def _build_party(party: Party | None) -> dict[str, object] | None:
    """Return None for a party without the name, town and country that the API requires."""
    if party is None or not is_complete_address(party.address):
        return None
    name = _format_text(party.name, MAX_NAME_LENGTH)
    address = {
        "streetName": _format_text(party.address.street, 70),
        "buildingNumber": _format_text(party.address.building_number, 16),
        "postCode": _format_text(party.address.postal_code, 16),
        "townName": _format_text(party.address.town, 35),
        "country": party.address.country,
    }
    postal_address = {field: value for field, value in address.items() if value}
    return {"name": name, "postalAddress": postal_address} if name else None


def _format_text(text: str | None, max_length: int) -> str:
    return transliterate_text(text or "")[:max_length].rstrip()
