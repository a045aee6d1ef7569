"""A credit transfer, and the Swiss business rules for it that the pain.001 schema cannot check."""

import re
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from couvert.swiss_payments.address import Address, Party
from couvert.swiss_payments.character_set import transliterate_text
from couvert.swiss_payments.currency import Currency
from couvert.swiss_payments.iban import is_valid_iban
from couvert.swiss_payments.references import (
    ReferenceType,
    find_reference_violation,
    get_reference_type,
)

MAX_AMOUNT = Decimal("999999999.99")
_IDENTIFIER = re.compile(r"(?![ /])(?!.*//)[A-Za-z0-9 '()+,./:?-]{1,35}(?<!/)")
# The IBAN prefixes of the SEPA area, without CH and LI, whose transfers are domestic.
_FOREIGN_SEPA_IBAN = re.compile(
    "AD|AL|AT|BE|BG|CY|CZ|DE|DK|EE|ES|FI|FR|GB|GI|GR|HR|HU|IE|IS|IT|LT|LU|LV|MC|MD|ME|MK|MT|NL|NO"
    "|PL|PT|RO|RS|SE|SI|SK|SM|VA"
)


class InvalidTransferError(ValueError):
    """A bank would reject the transfer, or the whole file. The message contains no content."""


@dataclass(frozen=True, repr=False)
class CreditTransfer:
    """One payment. `iban` and `reference` are normalised.

    Attributes:
        id: Its `PmtInfId`, `InstrId` and `EndToEndId`, such as a `UUID.hex`.
        reference: A QR reference, a creditor reference or free text.
        ultimate_debtor: The payer whom the creditor sees, if that is not the account's holder.
    """

    id: str
    creditor: Party
    iban: str
    amount: Decimal
    currency: Currency
    execution_date: date
    reference: str | None = None
    message: str | None = None
    ultimate_debtor: Party | None = None

    @property
    def reference_type(self) -> ReferenceType:
        return get_reference_type(self.iban, self.reference)

    @property
    def is_sepa(self) -> bool:
        return self.currency == Currency.EUR and bool(_FOREIGN_SEPA_IBAN.match(self.iban))

    @property
    def unstructured_text(self) -> str:
        """The message, preceded by `reference` if that is free text."""
        reference = self.reference if self.reference_type is ReferenceType.NON else None
        return " ".join(filter(None, [reference, self.message]))


def validate_transfer(transfer: CreditTransfer) -> None:
    """Raise `InvalidTransferError` if `transfer` violates a business rule."""
    validate_identifier("id", transfer.id)
    if not is_valid_iban(transfer.iban):
        raise InvalidTransferError("iban is invalid")
    if violation := find_reference_violation(transfer.iban, transfer.reference):
        raise InvalidTransferError(f"reference violates the rule {violation}")
    if not 0 < transfer.amount <= MAX_AMOUNT or transfer.amount != round(transfer.amount, 2):
        raise InvalidTransferError(f"amount must be 0.01 to {MAX_AMOUNT}, with at most 2 decimals")
    if not transliterate_text(transfer.creditor.name or ""):
        raise InvalidTransferError("creditor.name has no allowed character")
    if not is_complete_address(transfer.creditor.address):
        raise InvalidTransferError("creditor.address needs a town and a two-letter country")


def validate_identifier(parameter_name: str, value: str) -> None:
    if not _IDENTIFIER.fullmatch(value):
        raise InvalidTransferError(f"{parameter_name} is not a valid identifier: {value!r}")


def is_complete_address(address: Address) -> bool:
    """Return whether `address` has the town and the country that banks require."""
    has_country = bool(re.fullmatch("[A-Z]{2}", address.country or ""))
    return has_country and bool(transliterate_text(address.town or ""))
