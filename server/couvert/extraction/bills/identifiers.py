"""IBANs and structured references in printed text."""

import re
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass

from couvert.extraction.bills.passages import Mention, SearchablePage, find_mentions
from couvert.extraction.wording import compile_wording
from couvert.swiss_payments.iban import is_qr_iban, is_swiss_iban, is_valid_iban
from couvert.swiss_payments.references import is_valid_creditor_reference, is_valid_qr_reference

# Each pattern captures more than the value, since text can follow it after a space. The lookahead
# lets a match start inside the previous one.
_IBAN = re.compile(r"(?:\b|(?<=iban))(?=([a-z]{2} ?[0-9oil][0-9oilsb](?:[\s-]?[a-z0-9]){11,32}))")
_CREDITOR_REFERENCE = re.compile(r"\b(?=(rf ?[0-9oilsb]{2}(?:\s?[a-z0-9]){1,23}))")
_QR_REFERENCE = re.compile(r"(?<![0-9] )\b(?=([0-9o](?:\s?[0-9oilsb]){26})(?![0-9]))")
_OCR_CONFUSIONS = str.maketrans("OILSB", "01158")
_SWISS_IBAN_SHAPE = re.compile(r"(?:CH|LI)[0-9]{7}[A-Z0-9]{12}")
_NUMERIC_CREDITOR_REFERENCE = re.compile(r"RF[0-9]{4,23}")
_PAYMENT_WORD = compile_wording("{payment_verbs}|{payment_words}|{creditor_labels}")


@dataclass(frozen=True)
class PrintedIban:
    value: str
    mention: Mention

    @property
    def is_in_payment_instruction(self) -> bool:
        return bool(_PAYMENT_WORD.search(self.mention.sentence))


def find_ibans(pages: Sequence[SearchablePage]) -> list[PrintedIban]:
    """Return the valid IBANs from top to bottom, then Swiss ones with wrong check digits."""
    ibans = [
        PrintedIban(value, mention)
        for mention in find_mentions(pages, _IBAN)
        if (value := _read_value(mention, is_valid_iban, _SWISS_IBAN_SHAPE))
    ]
    return sorted(ibans, key=lambda iban: not is_valid_iban(iban.value))


def find_reference(pages: Sequence[SearchablePage], iban: str | None) -> str | None:
    """Return the reference of the type that `iban` takes, preferably a valid one."""
    if is_qr_iban(iban or ""):
        pattern, is_valid, shape = _QR_REFERENCE, is_valid_qr_reference, re.compile("[0-9]{27}")
    else:
        pattern, is_valid = _CREDITOR_REFERENCE, is_valid_creditor_reference
        shape = _NUMERIC_CREDITOR_REFERENCE
    values = (_read_value(mention, is_valid, shape) for mention in find_mentions(pages, pattern))
    return max(filter(None, values), key=is_valid, default=None)


def get_iban_country(iban: str | None) -> str | None:
    """Return the country of a Swiss or Liechtenstein IBAN, whose holders omit it in addresses."""
    return iban[:2] if iban and is_swiss_iban(iban) else None


def _read_value(
    mention: Mention, is_valid: Callable[[str], bool], invalid_shape: re.Pattern[str]
) -> str | None:
    """Return the longest valid reading, else the longest that has `invalid_shape`."""
    readings = list(_iterate_readings(mention.get_printed_text(1)))
    valid_readings = filter(is_valid, readings)
    return next(valid_readings, None) or next(filter(invalid_shape.fullmatch, readings), None)


def _iterate_readings(text: str) -> Iterator[str]:
    """Yield each run of leading groups of `text`, as printed and with OCR confusions undone."""
    # A following word would pass the mod-97 check of a creditor reference once in 97 times.
    groups = re.split(r"[\s-]", re.split(r"\s(?:[A-Z]?[a-z]+|[A-Z]{5,})(?:\s|$)", text)[0].upper())
    for group_count in range(len(groups), 0, -1):
        value = "".join(groups[:group_count])
        prefix_length = 2 if re.match("(?!OO)[A-Z]{2}", value) else 0
        yield value
        yield value[:prefix_length] + value[prefix_length:].translate(_OCR_CONFUSIONS)
