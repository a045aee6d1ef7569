"""Postal addresses of a QR-bill."""

import re
from dataclasses import dataclass

_STREET_LINE = re.compile(r"(?P<street>.*[^\s,])[\s,]+(?P<number>\d[\w/.-]{0,9}(?: [A-Za-z])?)")
_TOWN_LINE = re.compile(
    r"(?:(?P<country>[A-Z]{1,2})\s?[-\u2013 ]\s?)?"
    r"(?P<postal_code>\d{4,5}(?: [A-Z]{2}(?= [A-Z][a-z]))?)\s+(?P<town>[^\W\d].*)"
)
_COUNTRIES_BY_POSTAL_PREFIX = {"A": "AT", "D": "DE", "F": "FR", "FL": "LI", "I": "IT"}


@dataclass(frozen=True)
class Address:
    """A structured address. A part that the bill does not state is None."""

    street: str | None = None
    building_number: str | None = None
    postal_code: str | None = None
    town: str | None = None
    country: str | None = None


@dataclass(frozen=True)
class Party:
    name: str | None
    address: Address


def is_town_line(line: str) -> bool:
    """Return whether `line` is a postal code followed by a town."""
    return bool(_TOWN_LINE.fullmatch(line))


def parse_address_lines(street_line: str, town_line: str, country: str | None) -> Address:
    """Split the two lines of a combined address.

    `postal_code` and `town` are None if `town_line` cannot be split. A country prefix in
    `town_line`, as in "D-79539 Lörrach", takes precedence over `country`.
    """
    street_match = _STREET_LINE.fullmatch(street_line)
    town_match = _TOWN_LINE.fullmatch(town_line)
    prefix = (town_match["country"] or "") if town_match else ""
    prefix_country = _COUNTRIES_BY_POSTAL_PREFIX.get(prefix, prefix)
    return Address(
        street=street_match["street"] if street_match else street_line or None,
        building_number=street_match["number"] if street_match else None,
        postal_code=town_match["postal_code"] if town_match else None,
        town=town_match["town"] if town_match else None,
        country=prefix_country if len(prefix_country) == 2 else country,
    )
