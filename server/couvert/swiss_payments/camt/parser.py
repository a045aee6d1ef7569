"""Parses camt.053 and camt.054 XML. Where versions differ, the paths of both are tried."""

import re
from dataclasses import replace
from datetime import date
from decimal import Decimal
from hashlib import sha256
from xml.etree.ElementTree import Element

from couvert.swiss_payments.camt.free_text import find_reference_in_text
from couvert.swiss_payments.camt.transactions import (
    CamtTransaction,
    DetailLevel,
    Direction,
    MessageType,
)
from couvert.swiss_payments.iban import normalize_iban
from couvert.swiss_payments.separators import remove_separators
from couvert.swiss_payments.xml_messages import (
    InvalidMessageError,
    find_elements,
    find_text,
    find_texts,
    parse_document,
    require_text,
)

_AMOUNT = re.compile(r"\+?(\d{1,10}(\.\d{0,2}0{0,3})?|\.\d{1,2}0{0,3})", re.ASCII)
_CURRENCY = re.compile(r"[A-Z]{3}")
_BOOKED_AMOUNT_PATHS = ("Amt", "AmtDtls/TxAmt/Amt", "AmtDtls/CntrValAmt/Amt")
_INSTRUCTED_AMOUNT_PATH = "AmtDtls/InstdAmt/Amt"
_DETAIL_ID_PATHS = ("Refs/EndToEndId", "Refs/InstrId", "Refs/PmtInfId", "Refs/MsgId")
_BATCH_ID_PATHS = ("NtryDtls/Btch/PmtInfId", "NtryDtls/Btch/MsgId")
_CENT = Decimal("0.01")


def parse_camt(content: bytes) -> list[CamtTransaction]:
    """Return every transaction of `content`, in file order.

    Raises:
        InvalidMessageError: If `content` is not a well-formed camt.053 or camt.054 message.
    """
    root, type_name = parse_document(content, *MessageType)
    reports = find_elements(root, "*/Stmt") + find_elements(root, "*/Ntfctn")
    if not reports:
        raise InvalidMessageError("the Document has no Stmt or Ntfctn element")
    message_type = MessageType(type_name)
    file_digest = sha256(content).hexdigest()
    transactions: list[CamtTransaction] = []
    for report in reports:
        account_iban = normalize_iban(require_text(report, "Acct/Id/IBAN"))
        for entry in find_elements(report, "Ntry"):
            transactions += _parse_entry(entry, message_type, file_digest, account_iban)
    return transactions


def _parse_entry(
    entry: Element, message_type: MessageType, file_digest: str, account_iban: str
) -> list[CamtTransaction]:
    amount, currency = parse_amount(entry, "Amt")
    booking_text = find_text(entry, "AddtlNtryInf") or ""
    batch_sizes = find_texts(entry, "NtryDtls/Btch/NbOfTxs")
    booking_date = parse_date(entry, "BookgDt/Dt", "BookgDt/DtTm")
    total = CamtTransaction(
        message_type=message_type,
        file_digest=file_digest,
        account_iban=account_iban,
        amount=amount,
        currency=currency,
        direction=_parse_direction(require_text(entry, "CdtDbtInd")),
        is_booked=require_text(entry, "Sts/Cd", "Sts/Prtry", "Sts") == "BOOK",
        is_reversal=find_text(entry, "RvslInd") in ("true", "1"),
        reference=find_reference_in_text(booking_text),
        booking_date=booking_date,
        value_date=parse_date(entry, "ValDt/Dt", "ValDt/DtTm") or booking_date,
        entry_id=find_text(entry, "AcctSvcrRef"),
        transaction_id=None,
        uetr=None,
        detail_level=DetailLevel.ENTRY_ONLY,
        order_ids=tuple(find_texts(entry, *_BATCH_ID_PATHS)),
        description=booking_text,
        is_batch_total=batch_sizes not in ([], ["1"]),
        has_sum_mismatch=False,
    )
    all_details = find_elements(entry, "NtryDtls/TxDtls")
    if not all_details:
        return [total]
    if len(all_details) == 1:
        has_charges = bool(find_elements(entry, ".//Chrgs"))
        return [_parse_only_details(all_details[0], total, has_charges)]
    return _parse_batch(all_details, total)


def _parse_batch(all_details: list[Element], total: CamtTransaction) -> list[CamtTransaction]:
    # The reference and the ids of a batch cannot be attributed to one of its transactions.
    total = replace(total, reference=None, order_ids=(), is_batch_total=True)
    transactions = [
        _parse_details(details, total) for details in all_details if _list_amount_paths(details)
    ]
    details_sum = sum(transaction.signed_amount for transaction in transactions)
    if details_sum == total.signed_amount:
        return transactions
    mismatches = [replace(transaction, has_sum_mismatch=True) for transaction in transactions]
    # The total stands for the transactions without an amount, until another file itemizes them.
    return mismatches if len(transactions) == len(all_details) else [total, *mismatches]


def _parse_only_details(
    details: Element, total: CamtTransaction, has_charges: bool
) -> CamtTransaction:
    transaction = _parse_details(details, total)
    if total.is_batch_total and transaction.amount == total.amount:
        # Another file itemizes this batch.
        return total
    is_converted = transaction.currency != total.currency
    has_deducted_fee = (
        _list_amount_paths(details) == [_INSTRUCTED_AMOUNT_PATH]
        and total.direction is Direction.CREDIT
        and transaction.amount > total.amount
    )
    # Without stated charges, the entry can be an unmarked batch.
    has_added_fee = (
        has_charges
        and transaction.amount == transaction.instructed_amount
        and total.direction is Direction.DEBIT
        and not total.is_reversal
        and transaction.amount < total.amount
    )
    if not total.is_batch_total and (is_converted or has_deducted_fee or has_added_fee):
        # The entry holds the amount that the bank has booked.
        return replace(transaction, amount=total.amount, currency=total.currency)
    return replace(transaction, has_sum_mismatch=transaction.signed_amount != total.signed_amount)


def _parse_details(details: Element, total: CamtTransaction) -> CamtTransaction:
    """Return the transaction of `details`. A value that it omits is the one of its entry."""
    amount, currency = _parse_detail_amount(details, total)
    structured_reference = find_text(details, "RmtInf/Strd/CdtrRefInf/Ref") or ""
    message = " ".join(find_texts(details, "RmtInf/Ustrd", "RmtInf/Strd/AddtlRmtInf"))
    booking_text = find_text(details, "AddtlTxInf") or ""
    party_names = find_texts(details, "RltdPties/*/Pty/Nm", "RltdPties/*/Nm")
    return replace(
        total,
        amount=amount,
        currency=currency,
        direction=_parse_direction(find_text(details, "CdtDbtInd") or total.direction),
        reference=remove_separators(structured_reference)
        or find_reference_in_text(message)
        or find_reference_in_text(booking_text)
        or total.reference,
        transaction_id=find_text(details, "Refs/AcctSvcrRef", "Refs/UETR"),
        uetr=find_text(details, "Refs/UETR"),
        detail_level=_get_detail_level(details),
        order_ids=(*find_texts(details, *_DETAIL_ID_PATHS), *total.order_ids),
        description="; ".join(filter(None, [*party_names, message, total.description])),
        is_batch_total=False,
        instructed_amount=_parse_instructed_amount(details, total.currency),
    )


def _parse_instructed_amount(details: Element, entry_currency: str) -> Decimal | None:
    elements = find_elements(details, _INSTRUCTED_AMOUNT_PATH)
    if not elements or elements[0].get("Ccy") != entry_currency:
        return None
    return parse_amount(details, _INSTRUCTED_AMOUNT_PATH)[0]


def _get_detail_level(details: Element) -> DetailLevel:
    if find_text(details, "Refs/AcctSvcrRef"):
        return DetailLevel.BANK_REFERENCE
    return DetailLevel.UETR if find_text(details, "Refs/UETR") else DetailLevel.WITHOUT_ID


def _list_amount_paths(details: Element) -> list[str]:
    paths = (*_BOOKED_AMOUNT_PATHS, _INSTRUCTED_AMOUNT_PATH)
    return [path for path in paths if find_text(details, path)]


def _parse_detail_amount(details: Element, total: CamtTransaction) -> tuple[Decimal, str]:
    """A converted transfer states several amounts. The one in the entry's currency was booked."""
    paths = _list_amount_paths(details)
    for path in paths:
        amount, currency = parse_amount(details, path)
        if currency == total.currency:
            return amount, currency
    return parse_amount(details, paths[0]) if paths else (total.amount, total.currency)


def parse_amount(parent: Element, path: str) -> tuple[Decimal, str]:
    """Return the amount at `path`, with two decimals, and its currency."""
    text = require_text(parent, path)
    currency = find_elements(parent, path)[0].get("Ccy", "")
    if not _AMOUNT.fullmatch(text):
        raise InvalidMessageError(
            f"{path} must have at most 10 digits and 2 decimals, got {text!r}"
        )
    if not _CURRENCY.fullmatch(currency):
        raise InvalidMessageError(f"Ccy of {path} must be a currency code, got {currency!r}")
    return Decimal(text).quantize(_CENT), currency


def _parse_direction(text: str) -> Direction:
    try:
        return Direction(text)
    except ValueError as error:
        raise InvalidMessageError(f"CdtDbtInd must be CRDT or DBIT, got {text!r}") from error


def parse_date(parent: Element, *paths: str) -> date | None:
    text = find_text(parent, *paths)
    try:
        return date.fromisoformat(text[:10]) if text else None
    except ValueError as error:
        name = paths[0].removesuffix("/Dt")
        raise InvalidMessageError(f"{name} must be an ISO 8601 date, got {text!r}") from error
