"""Parses a pain.002 payment status report."""

import re
from dataclasses import dataclass
from xml.etree.ElementTree import Element

from couvert.swiss_payments.xml_messages import (
    find_elements,
    find_text,
    find_texts,
    parse_document,
    require_text,
)

MESSAGE_TYPE = "pain.002"
# The bank has received an identifier twice, and can still execute the first copy. It states that
# by a reason code, or only in the reason's text, in any of its languages.
DUPLICATE_PATTERN = re.compile(r"\b(AM05|DU0[1-5]|DUPL|RF01)\b|(?i:dupli[ck]|dopp(el|i)|doubl)")


@dataclass(frozen=True)
class OrderStatus:
    """The status of a transaction, or of a payment or file for which the report lists none.

    Attributes:
        order_ids: The original ids, from `EndToEndId` to `MsgId`.
        code: The most specific status code. Whatever is not listed under `PART` is accepted.
        reason_codes: Those of all three levels, the most specific first.
        reason_text: The most specific `AddtlInf`.
    """

    order_ids: tuple[str, ...] = ()
    code: str | None = None
    reason_codes: tuple[str, ...] = ()
    reason_text: str | None = None

    @property
    def is_rejected(self) -> bool:
        return self.code == "RJCT"

    @property
    def is_duplicate(self) -> bool:
        reasons = (*self.reason_codes, self.reason_text or "")
        return any(DUPLICATE_PATTERN.search(reason) for reason in reasons)


def parse_pain002(content: bytes) -> list[OrderStatus]:
    """Return the statuses of `content`, in file order.

    Raises:
        InvalidMessageError: If `content` is not a well-formed pain.002 message.
    """
    root, _ = parse_document(content, MESSAGE_TYPE)
    require_text(root, "*/OrgnlGrpInfAndSts/OrgnlMsgId")
    group = find_elements(root, "*/OrgnlGrpInfAndSts")[0]
    group_status = _parse_level(group, OrderStatus(), "GrpSts", "OrgnlMsgId")
    statuses: list[OrderStatus] = []
    for payment in find_elements(root, "*/OrgnlPmtInfAndSts"):
        payment_status = _parse_level(payment, group_status, "PmtInfSts", "OrgnlPmtInfId")
        transaction_statuses = [
            _parse_level(transaction, payment_status, "TxSts", "OrgnlEndToEndId", "OrgnlInstrId")
            for transaction in find_elements(payment, "TxInfAndSts")
        ]
        statuses += transaction_statuses or [payment_status]
    return statuses or [group_status]


def _parse_level(
    element: Element, parent: OrderStatus, code_path: str, *id_paths: str
) -> OrderStatus:
    """Return the status of `element`, which inherits from `parent` what it does not state."""
    reason_codes = find_texts(element, "StsRsnInf/Rsn/Cd", "StsRsnInf/Rsn/Prtry")
    return OrderStatus(
        order_ids=(*find_texts(element, *id_paths), *parent.order_ids),
        code=find_text(element, code_path) or parent.code,
        reason_codes=(*reason_codes, *parent.reason_codes),
        reason_text=" ".join(find_texts(element, "StsRsnInf/AddtlInf")) or parent.reason_text,
    )
