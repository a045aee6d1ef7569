"""Swico S1 billing information, line 32 of a QR-bill payload."""

import re
from dataclasses import dataclass
from datetime import date, timedelta

_PREFIX = "//S1"
_FIELD = re.compile(r"/([0-9]{2})/((?:\\.|[^/\\])*)")
_DATE = re.compile(r"([0-9]{2})([0-9]{2})([0-9]{2})(?:[0-9]{4}|[0-9]{6})?")
_NET_CONDITION = re.compile(r"0+(?:\.0*)?:([0-9]{1,4})")
_INVOICE_DATE_TAG = "11"
_CONDITIONS_TAG = "40"


@dataclass(frozen=True)
class BillingInformation:
    invoice_date: date | None = None
    net_term_days: int | None = None

    @property
    def due_date(self) -> date | None:
        if self.invoice_date is None or self.net_term_days is None:
            return None
        return self.invoice_date + timedelta(days=self.net_term_days)


def parse_billing_information(line: str) -> BillingInformation:
    """Return the invoice date and the term without discount. Invalid S1 gives empty values."""
    fields_text = line.removeprefix(_PREFIX)
    if fields_text == line or _FIELD.sub("", fields_text).strip("/"):
        return BillingInformation()
    values_by_tag = dict(_FIELD.findall(fields_text))
    return BillingInformation(
        invoice_date=_parse_date(values_by_tag.get(_INVOICE_DATE_TAG, "")),
        net_term_days=_parse_net_term(values_by_tag.get(_CONDITIONS_TAG, "")),
    )


def _parse_date(value: str) -> date | None:
    match = _DATE.fullmatch(value.strip())
    if not match:
        return None
    year, month, day = map(int, match.groups())
    try:
        return date(2000 + year, month, day)
    except ValueError:
        return None


def _parse_net_term(conditions: str) -> int | None:
    for condition in conditions.split(";"):
        if match := _NET_CONDITION.fullmatch(condition.strip()):
            return int(match[1])
    return None
