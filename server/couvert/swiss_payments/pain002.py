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
# The bank has received an identifier twice. It can still execute the first copy.
DUPLICATE_REASON_CODES = frozenset({"AM05", "DU01", "DU02", "DU03", "DU04", "DU05", "DUPL", "RF01"})
# A bank can state the cause only in the text of a general code, in any of its languages.
DUPLICATE_TEXT_PATTERN = re.compile("dupli[ck]|dopp(el|i)|doubl", re.IGNORECASE)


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
        has_code = not DUPLICATE_REASON_CODES.isdisjoint(self.reason_codes)
        return has_code or bool(DUPLICATE_TEXT_PATTERN.search(self.reason_text or ""))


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
