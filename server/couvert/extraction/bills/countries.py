"""Infers the country of a creditor whose address omits it, as domestic addresses do."""

import re
from collections.abc import Sequence

from couvert.extraction.tokens.page import TokenPage

_POSTAL_CODES = {
    "LI": r"94(?:8[5-9]|9[0-8])",
    "CH": r"[0-9]{4}",
    "AT": r"[0-9]{4}",
    "BE": r"[0-9]{4}",
    "LU": r"[0-9]{4}",
    "DK": r"[0-9]{4}",
    "NL": r"[0-9]{4} ?[A-Z]{2}",
    "DE": r"[0-9]{5}",
    "ES": r"[0-9]{5}",
    "FI": r"[0-9]{5}",
    "FR": r"[0-9]{5}",
    "IT": r"[0-9]{5}",
}
_COUNTRIES_BY_CALLING_CODE = {"41": "CH", "49": "DE", "43": "AT", "33": "FR", "39": "IT"}
_CALLING_CODE = re.compile(r"\+([0-9]{2})[ (]")


def infer_country(
    postal_code: str, pages: Sequence[TokenPage], vat_number: str | None, iban: str | None
) -> str | None:
    """Return the first country that has such postal codes: by VAT number, telephone or IBAN.

    The IBAN is last, since a creditor can have an account in the country of its customers.
    """
    calling_codes = _CALLING_CODE.findall(pages[0].text)[:1]
    countries = [
        (vat_number or "")[:2],
        *(_COUNTRIES_BY_CALLING_CODE.get(code, "") for code in calling_codes),
        (iban or "")[:2],
    ]
    # Liechtenstein shares the postal codes and the VAT numbers of Switzerland.
    if {"CH", "LI"}.intersection(countries) and re.fullmatch(_POSTAL_CODES["LI"], postal_code):
        return "LI"
    for country in ("CH" if country == "LI" else country for country in countries):
        if country in _POSTAL_CODES and re.fullmatch(_POSTAL_CODES[country], postal_code):
            return country
    return None
