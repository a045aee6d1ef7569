"""The senders and letters of senders.toml and letters.toml."""

import tomllib
import zlib
from decimal import Decimal
from pathlib import Path

from pydantic import BaseModel, ConfigDict

from couvert.core.translations import Language
from couvert.swiss_payments.iban import create_iban, is_qr_iban
from couvert.swiss_payments.qr_bill_image import QrBillParty
from couvert.swiss_payments.references import create_creditor_reference, create_qr_reference

DIRECTORY = Path(__file__).parent
SENDER_TABLES = tomllib.loads((DIRECTORY / "senders.toml").read_text(encoding="utf-8"))
LETTER_TABLES = tomllib.loads((DIRECTORY / "letters.toml").read_text(encoding="utf-8"))


class SampleSender(BaseModel):
    model_config = ConfigDict(frozen=True)

    name: str
    email: str
    address: tuple[str, str, str, str]
    color: str
    logo: str
    signer: str
    bank_code: str
    # The Swico data in the codes of its bills.
    billing_information: str = ""
    has_banner: bool = False
    language: Language = Language.DE

    @property
    def party(self) -> QrBillParty:
        street, building_number, postal_code, town = self.address
        return QrBillParty(self.name, postal_code, town, street, building_number)


class SampleLetter(BaseModel):
    model_config = ConfigDict(frozen=True)

    sender: SampleSender
    subject: str
    paragraphs: tuple[str, ...]
    rows: tuple[tuple[str, Decimal], ...] = ()
    appendix: tuple[tuple[str, str], ...] = ()
    payment_term_days: int | None = None
    currency: str = "CHF"
    has_qr_code: bool = True
    account_number: str = "771204456"
    # The key of the letter whose invoice number this one has. A reminder repeats its bill's.
    reference_of: str

    @property
    def total(self) -> Decimal:
        return sum((amount for _label, amount in self.rows), Decimal(0))

    @property
    def iban(self) -> str:
        return create_iban("CH", self.sender.bank_code + self.account_number.zfill(12))

    @property
    def invoice_number(self) -> str:
        return f"{zlib.crc32(self.reference_of.encode()):010d}"

    @property
    def reference(self) -> str:
        if is_qr_iban(self.iban):
            return create_qr_reference(f"1100000000048201{self.invoice_number}")
        return create_creditor_reference(self.invoice_number)


def load_letter(key: str, sender_name: str | None = None, **overrides: object) -> SampleLetter:
    """Return the letter `key`. Those `overrides` that are not None replace its fields."""
    table = LETTER_TABLES[key]
    sender = {**SENDER_TABLES[table["sender"]], "email": f"service@{table['sender']}.example"}
    if sender_name:
        sender["name"] = sender_name
    changes = {name: value for name, value in overrides.items() if value is not None}
    return SampleLetter.model_validate({"reference_of": key, **table, "sender": sender, **changes})
