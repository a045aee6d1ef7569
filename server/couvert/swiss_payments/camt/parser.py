"""Parses camt.053 and camt.054 XML. Where versions differ, the paths of both are tried."""

import re
from dataclasses import replace
from datetime import date
from decimal import Decimal
from hashlib import sha256
from xml.etree.ElementTree import Element, ParseError

from defusedxml.ElementTree import fromstring

from couvert.swiss_payments.camt.free_text import find_reference_in_text
from couvert.swiss_payments.camt.transactions import (
    CamtTransaction,
    DetailLevel,
    Direction,
    MessageType,
)
from couvert.swiss_payments.iban import normalize_iban
from couvert.swiss_payments.separators import remove_separators

_ROOT_TAG = re.compile(r"\{urn:iso:std:iso:20022:tech:xsd:(camt\.05[34])\.001\.\d\d\}Document")
_AMOUNT = re.compile(r"\+?(\d{1,10}(\.\d{0,2}0{0,3})?|\.\d{1,2}0{0,3})", re.ASCII)
_CURRENCY = re.compile(r"[A-Z]{3}")
_DETAIL_AMOUNT_PATHS = ("Amt", "AmtDtls/TxAmt/Amt", "AmtDtls/CntrValAmt/Amt")
_ANY_NAMESPACE = {"": "*"}
_CENT = Decimal("0.01")


class InvalidCamtError(ValueError):
    """The file is not a camt.053 or camt.054 message, or a required value is malformed."""


def parse_camt(content: bytes) -> list[CamtTransaction]:
    """Return every transaction of `content`, in file order.

    Raises:
        InvalidCamtError: If `content` is not a well-formed camt.053 or camt.054 message.
    """
    try:
        root = fromstring(content, forbid_dtd=True)
    except (ParseError, ValueError, LookupError) as error:  # The last two: a DTD, an encoding.
        raise InvalidCamtError(f"not well-formed XML: {error}") from error
    root_match = _ROOT_TAG.fullmatch(root.tag)
    if root_match is None:
        raise InvalidCamtError(f"expected a camt.053 or camt.054 Document, got {root.tag}")

    reports = _find_elements(root, "*/Stmt") + _find_elements(root, "*/Ntfctn")
    if not reports:
        raise InvalidCamtError("the Document has no Stmt or Ntfctn element")
    message_type = MessageType(root_match[1])
    file_digest = sha256(content).hexdigest()
    transactions: list[CamtTransaction] = []
    for report in reports:
        account_iban = normalize_iban(_require_text(report, "Acct/Id/IBAN"))
        for entry in _find_elements(report, "Ntry"):
            transactions += _parse_entry(entry, message_type, file_digest, account_iban)
    return transactions


def _parse_entry(
    entry: Element, message_type: MessageType, file_digest: str, account_iban: str
) -> list[CamtTransaction]:
    amount, currency = _parse_amount(entry, "Amt")
    booking_text = _find_text(entry, "AddtlNtryInf") or ""
    batch_sizes = _find_texts(entry, "NtryDtls/Btch/NbOfTxs")
    total = CamtTransaction(
        message_type=message_type,
        file_digest=file_digest,
        account_iban=account_iban,
        amount=amount,
        currency=currency,
        direction=_parse_direction(_require_text(entry, "CdtDbtInd")),
        is_booked=_require_text(entry, "Sts/Cd", "Sts/Prtry", "Sts") == "BOOK",
        is_reversal=_find_text(entry, "RvslInd") in ("true", "1"),
        reference=find_reference_in_text(booking_text),
        value_date=_parse_value_date(entry),
        entry_id=_find_text(entry, "AcctSvcrRef"),
        transaction_id=None,
        uetr=None,
        detail_level=DetailLevel.ENTRY_ONLY,
        end_to_end_id=None,
        description=booking_text,
        is_batch_total=batch_sizes not in ([], ["1"]),
        has_sum_mismatch=False,
    )
    all_details = _find_elements(entry, "NtryDtls/TxDtls")
    if not all_details:
        return [total]
    if len(all_details) == 1:
        return [_parse_only_details(all_details[0], total)]

    # A reference in the text of a batch cannot be attributed to one of its transactions.
    total = replace(total, reference=None)
    transactions = [_parse_details(details, total) for details in all_details]
    details_sum = sum(transaction.signed_amount for transaction in transactions)
    has_sum_mismatch = details_sum != total.signed_amount
    return [replace(transaction, has_sum_mismatch=has_sum_mismatch) for transaction in transactions]


def _parse_only_details(details: Element, total: CamtTransaction) -> CamtTransaction:
    transaction = _parse_details(details, total)
    repeats_total = (transaction.amount, transaction.reference) == (total.amount, total.reference)
    if total.is_batch_total and repeats_total:
        # Another file itemizes this batch.
        return total
    if not total.is_batch_total and transaction.currency != total.currency:
        # The bank has converted the transfer, and the entry holds the amount that it booked.
        return replace(transaction, amount=total.amount, currency=total.currency)
    return replace(transaction, has_sum_mismatch=transaction.signed_amount != total.signed_amount)


def _parse_details(details: Element, total: CamtTransaction) -> CamtTransaction:
    """Return the transaction of `details`. A value that it omits is the one of its entry."""
    amount, currency = _parse_detail_amount(details, total)
    structured_reference = _find_text(details, "RmtInf/Strd/CdtrRefInf/Ref") or ""
    message = " ".join(_find_texts(details, "RmtInf/Ustrd", "RmtInf/Strd/AddtlRmtInf"))
    booking_text = _find_text(details, "AddtlTxInf") or ""
    party_names = _find_texts(details, "RltdPties/*/Pty/Nm", "RltdPties/*/Nm")
    return replace(
        total,
        amount=amount,
        currency=currency,
        direction=_parse_direction(_find_text(details, "CdtDbtInd") or total.direction),
        reference=remove_separators(structured_reference)
        or find_reference_in_text(message)
        or find_reference_in_text(booking_text)
        or total.reference,
        transaction_id=_find_text(details, "Refs/AcctSvcrRef", "Refs/UETR"),
        uetr=_find_text(details, "Refs/UETR"),
        detail_level=_get_detail_level(details),
        end_to_end_id=_find_text(details, "Refs/EndToEndId"),
        description="; ".join(filter(None, [*party_names, message, total.description])),
        is_batch_total=False,
    )


def _get_detail_level(details: Element) -> DetailLevel:
    if _find_text(details, "Refs/AcctSvcrRef"):
        return DetailLevel.BANK_REFERENCE
    return DetailLevel.UETR if _find_text(details, "Refs/UETR") else DetailLevel.WITHOUT_ID


def _parse_detail_amount(details: Element, total: CamtTransaction) -> tuple[Decimal, str]:
    """A converted transfer states several amounts. The one in the entry's currency was booked."""
    paths = [path for path in _DETAIL_AMOUNT_PATHS if _find_text(details, path)]
    for path in paths:
        amount, currency = _parse_amount(details, path)
        if currency == total.currency:
            return amount, currency
    return _parse_amount(details, paths[0]) if paths else (total.amount, total.currency)


def _parse_amount(parent: Element, path: str) -> tuple[Decimal, str]:
    """Return the amount at `path`, with two decimals, and its currency."""
    text = _require_text(parent, path)
    currency = _find_elements(parent, path)[0].get("Ccy", "")
    if not _AMOUNT.fullmatch(text):
        raise InvalidCamtError(f"{path} must have at most 10 digits and 2 decimals, got {text!r}")
    if not _CURRENCY.fullmatch(currency):
        raise InvalidCamtError(f"Ccy of {path} must be a currency code, got {currency!r}")
    return Decimal(text).quantize(_CENT), currency


def _parse_direction(text: str) -> Direction:
    try:
        return Direction(text)
    except ValueError as error:
        raise InvalidCamtError(f"CdtDbtInd must be CRDT or DBIT, got {text!r}") from error


def _parse_value_date(entry: Element) -> date | None:
    text = _find_text(entry, "ValDt/Dt", "ValDt/DtTm", "BookgDt/Dt", "BookgDt/DtTm")
    try:
        return date.fromisoformat(text[:10]) if text else None
    except ValueError as error:
        raise InvalidCamtError(f"ValDt must be an ISO 8601 date, got {text!r}") from error


def _find_elements(parent: Element, path: str) -> list[Element]:
    return parent.findall(path, _ANY_NAMESPACE)


def _find_texts(parent: Element, *paths: str) -> list[str]:
    """Return the non-empty texts of all elements at `paths`, with whitespace collapsed."""
    elements = (element for path in paths for element in _find_elements(parent, path))
    texts = (" ".join((element.text or "").split()) for element in elements)
    return [text for text in texts if text]


def _find_text(parent: Element, *paths: str) -> str | None:
    return next(iter(_find_texts(parent, *paths)), None)


def _require_text(parent: Element, *paths: str) -> str:
    text = _find_text(parent, *paths)
    if text is None:
        raise InvalidCamtError(f"{paths[-1]} is missing")
    return text
