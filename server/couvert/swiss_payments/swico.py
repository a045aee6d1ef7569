"""Swico S1 billing information, line 32 of a QR-bill payload."""

import re
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from couvert.swiss_payments.vat import normalize_vat_number

_PREFIX = "//S1"
_FIELD = re.compile(r"/([0-9]{2})/((?:\\.|[^/\\])*)")
_DATE = re.compile(r"([0-9]{2})([0-9]{2})([0-9]{2})(?:[0-9]{4}|[0-9]{6})?")
_NET_CONDITION = re.compile(r"0+(?:\.0*)?:([0-9]{1,4})")
_VAT_RATE = re.compile(r"([0-9]{1,2}(?:\.[0-9]{1,3})?)(?::(-?[0-9]{1,9}(?:\.[0-9]{1,2})?))?")
_ESCAPE = re.compile(r"\\(.)")
_INVOICE_NUMBER_TAG = "10"
_INVOICE_DATE_TAG = "11"
_VAT_NUMBER_TAG = "30"
_VAT_RATES_TAG = "32"
_SERVICE_PERIOD_TAG = "31"
_CONDITIONS_TAG = "40"


@dataclass(frozen=True)
class VatRate:
    """A `rate` in percent. Without a `net_amount`, it applies to the whole bill."""

    rate: Decimal
    net_amount: Decimal | None


@dataclass(frozen=True)
class BillingInformation:
    invoice_date: date | None = None
    net_term_days: int | None = None
    invoice_number: str | None = None
    vat_number: str | None = None
    vat_rates: tuple[VatRate, ...] = ()

    @property
    def due_date(self) -> date | None:
        if self.invoice_date is None or self.net_term_days is None:
            return None
        return self.invoice_date + timedelta(days=self.net_term_days)


def parse_billing_information(line: str) -> BillingInformation:
    """Return the values of `line`, with the term without discount. Invalid S1 has no values."""
    fields_text = line.removeprefix(_PREFIX)
    if fields_text == line or _FIELD.sub("", fields_text).strip("/"):
        return BillingInformation()
    values_by_tag = dict(_FIELD.findall(fields_text))
    return BillingInformation(
        invoice_date=_parse_date(values_by_tag.get(_INVOICE_DATE_TAG, "")),
        net_term_days=_parse_net_term(values_by_tag.get(_CONDITIONS_TAG, "")),
        invoice_number=_ESCAPE.sub(r"\1", values_by_tag.get(_INVOICE_NUMBER_TAG, "")).strip()
        or None,
        vat_number=_parse_vat_number(values_by_tag.get(_VAT_NUMBER_TAG, "")),
        vat_rates=_parse_vat_rates(values_by_tag.get(_VAT_RATES_TAG, "")),
    )


def format_billing_information(
    *,
    invoice_number: int,
    invoice_date: date,
    vat_number: str,
    service_period: tuple[date, date],
    vat_rate: Decimal,
    net_term_days: int,
) -> str:
    """Return the line of a bill with one `vat_rate`, in percent, and a Swiss `vat_number`."""
    values_by_tag = {
        _INVOICE_NUMBER_TAG: invoice_number,
        _INVOICE_DATE_TAG: f"{invoice_date:%y%m%d}",
        _VAT_NUMBER_TAG: re.sub(r"\D", "", vat_number),
        _SERVICE_PERIOD_TAG: "".join(f"{day:%y%m%d}" for day in service_period),
        _VAT_RATES_TAG: f"{vat_rate.normalize():f}",
        _CONDITIONS_TAG: f"0:{net_term_days}",
    }
    return _PREFIX + "".join(f"/{tag}/{value}" for tag, value in values_by_tag.items())


def _parse_vat_number(value: str) -> str | None:
    """The standard omits the prefix "CHE", but some billing software writes it."""
    return normalize_vat_number("CHE" + value.strip().removeprefix("CHE"))


def _parse_vat_rates(value: str) -> tuple[VatRate, ...]:
    items = [item.strip() for item in value.split(";") if item.strip()]
    rates = tuple(
        VatRate(Decimal(match[1]), Decimal(match[2]) if match[2] else None)
        for match in map(_VAT_RATE.fullmatch, items)
        if match
    )
    has_net_amounts = all(rate.net_amount is not None for rate in rates)
    return rates if len(rates) == len(items) and (len(rates) == 1 or has_net_amounts) else ()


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
