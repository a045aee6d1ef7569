"""Reads pain.001 as a bank does. It shares no code with Couvert's writer."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from lxml import etree

NAMESPACES = {"": "urn:iso:std:iso:20022:tech:xsd:pain.001.001.09"}


@dataclass(frozen=True)
class Order:
    """One `PmtInf` with its `CdtTrfTxInf`."""

    message_id: str
    payment_information_id: str
    instruction_id: str
    end_to_end_id: str
    debtor_iban: str
    ultimate_debtor_name: str | None
    creditor_name: str
    creditor_iban: str
    amount: Decimal
    currency: str
    reference: str | None
    execution_date: date


def parse_order(content: bytes) -> Order:
    """Return the order of a file that has exactly one."""
    root = etree.fromstring(content)

    def find_text(path: str) -> str | None:
        return root.findtext(f".//{path}", namespaces=NAMESPACES)

    def require_text(path: str) -> str:
        [element] = root.findall(f".//{path}", NAMESPACES)
        return str(element.text)

    [amount] = root.findall(".//InstdAmt", NAMESPACES)
    return Order(
        message_id=require_text("GrpHdr/MsgId"),
        payment_information_id=require_text("PmtInfId"),
        instruction_id=require_text("InstrId"),
        end_to_end_id=require_text("EndToEndId"),
        debtor_iban=require_text("DbtrAcct/Id/IBAN"),
        ultimate_debtor_name=find_text("UltmtDbtr/Nm"),
        creditor_name=require_text("Cdtr/Nm"),
        creditor_iban=require_text("CdtrAcct/Id/IBAN"),
        amount=Decimal(str(amount.text)),
        currency=str(amount.get("Ccy")),
        reference=find_text("CdtrRefInf/Ref"),
        execution_date=date.fromisoformat(require_text("ReqdExctnDt/Dt")),
    )
