"""Recognises IBANs and structured references."""

from __future__ import annotations

import re
from collections.abc import Callable, Iterator
from typing import TYPE_CHECKING

from couvert.extraction.tokens.spans import IbanToken, ReferenceToken
from couvert.swiss_payments.iban import is_valid_iban
from couvert.swiss_payments.references import is_valid_creditor_reference, is_valid_qr_reference

if TYPE_CHECKING:
    from couvert.extraction.tokens.page import TokenPage

# Each pattern captures more than the value, since text can follow it after a space. The lookahead
# lets a match start inside the previous one.
_IBAN = re.compile(r"(?:\b|(?<=iban))(?=([a-z]{2} ?[0-9oil][0-9oilsb](?:[\s-]?[a-z0-9]){11,32}))")
_CREDITOR_REFERENCE = re.compile(r"\b(?=(rf ?[0-9oilsb]{2}(?:\s?[a-z0-9]){1,23}))")
_QR_REFERENCE = re.compile(r"(?<![0-9] )\b(?=([0-9o](?: ?[0-9oilsb]){26})(?![0-9]))")
# An IBAN of these countries is kept despite wrong check digits, for the user to correct.
_IBAN_SHAPE = re.compile(
    r"(?:CH|LI)[0-9]{7}[A-Z0-9]{12}|DE[0-9]{20}|AT[0-9]{18}|FR[0-9]{12}[A-Z0-9]{11}[0-9]{2}"
    r"|IT[0-9]{2}[A-Z][0-9]{10}[A-Z0-9]{12}|GB[0-9]{2}[A-Z]{4}[0-9]{14}"
)
_CREDITOR_REFERENCE_SHAPE = re.compile(r"RF[0-9]{4,23}")
_QR_REFERENCE_SHAPE = re.compile(r"[0-9]{27}")
# A following word would pass the mod-97 check of a creditor reference once in 97 times.
_FOLLOWING_WORD = re.compile(r"\s(?:[A-Z]?[a-z]+|[A-Z]{5,})(?:\s|$)")
_OCR_CONFUSIONS = str.maketrans("OILSB", "01158")


def scan_ibans(page: TokenPage, text: str) -> Iterator[IbanToken]:
    for match in _IBAN.finditer(text):
        if reading := _read_value(page, match, is_valid_iban, _IBAN_SHAPE):
            yield IbanToken(page, match.start(), *reading)


def scan_references(page: TokenPage, text: str) -> Iterator[ReferenceToken]:
    for pattern, is_valid, shape in (
        (_QR_REFERENCE, is_valid_qr_reference, _QR_REFERENCE_SHAPE),
        (_CREDITOR_REFERENCE, is_valid_creditor_reference, _CREDITOR_REFERENCE_SHAPE),
    ):
        for match in pattern.finditer(text):
            if reading := _read_value(page, match, is_valid, shape):
                yield ReferenceToken(page, match.start(), *reading)


def _read_value(
    page: TokenPage, match: re.Match[str], is_valid: Callable[[str], bool], shape: re.Pattern[str]
) -> tuple[int, str] | None:
    """Return the end and the value of the longest valid reading, else of one that has `shape`."""
    printed_text = _FOLLOWING_WORD.split(page.text[match.start(1) : match.end(1)])[0].upper()
    if not any(map(str.isdigit, printed_text)):
        return None
    readings = [(match.start() + end, value) for end, value in _iterate_readings(printed_text)]
    valid_readings = (reading for reading in readings if is_valid(reading[1]))
    # Only the check digits can show that a value continues in the next cell.
    shaped_readings = (
        (end, value)
        for end, value in readings
        if shape.fullmatch(value) and "\n" not in page.text[match.start() : end]
    )
    return next(valid_readings, None) or next(shaped_readings, None)


def _iterate_readings(text: str) -> Iterator[tuple[int, str]]:
    """Yield each run of leading groups of `text`, as printed and with OCR confusions undone."""
    for group in reversed(list(re.finditer(r"[^\s-]+", text))):
        value = re.sub(r"[\s-]", "", text[: group.end()])
        prefix_length = 2 if re.match("(?!OO)[A-Z]{2}", value) else 0
        yield group.end(), value
        yield group.end(), value[:prefix_length] + value[prefix_length:].translate(_OCR_CONFUSIONS)
