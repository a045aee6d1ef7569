"""Parses the XML of an e-invoice. A malformed value is None, and leaves the others usable."""

import re
from collections import defaultdict
from contextlib import suppress
from dataclasses import dataclass, replace
from datetime import date
from decimal import Decimal
from xml.etree.ElementTree import Element, ParseError

from defusedxml.ElementTree import fromstring

from couvert.extraction.e_invoices.syntaxes import SYNTAXES_BY_ROOT_NAME, PartyPaths, Syntax
from couvert.extraction.results import VatLine
from couvert.extraction.text_cleanup import clean_line
from couvert.swiss_payments.address import Party, parse_address_lines
from couvert.swiss_payments.iban import normalize_iban
from couvert.swiss_payments.vat import normalize_vat_number

# UNTDID 1001: credit notes, and invoices that the buyer issues in the seller's name.
_REFUND_TYPE_CODES = {"81", "83", "261", "262", "296", "308", "381", "389", "396", "420", "532"}
# UNTDID 4461: cash, bank cards, direct debits, online payment services and set-off.
_MEANS_CODES_WITHOUT_TRANSFER = {"10", "48", "49", "54", "55", "59", "68", "97"}
_NUMBER = re.compile(r"[+-]?[0-9]{1,9}(?:\.[0-9]{0,12})?")
_DATE = re.compile(r"([0-9]{4})-?([0-9]{2})-?([0-9]{2})")
_COUNTRY_CODE = re.compile("[A-Z]{2}")
_MAX_TEXT_LENGTH = 140
_MAX_VAT_RATE = 100
_ANY_NAMESPACE = {"": "*"}


@dataclass(frozen=True)
class EInvoice:
    """The values of an e-invoice.

    Attributes:
        is_payable: False for a credit note, a direct debit, a card payment and a settled invoice.
        currency_code: Any ISO 4217 code, also one that cannot be paid here.
    """

    is_payable: bool
    number: str | None
    issue_date: date | None
    creditor: Party
    debtor: Party
    ibans: tuple[str, ...]
    remittance_text: str | None
    amount: Decimal | None
    currency_code: str | None
    due_date: date | None
    vat_number: str | None
    vat_lines: tuple[VatLine, ...]


def parse_e_invoice(content: bytes) -> EInvoice | None:
    """Return the invoice in the XML `content`, or None if it is none or has a DTD."""
    try:
        root = fromstring(content, forbid_dtd=True)
    except (ParseError, ValueError, LookupError):  # The last two: a DTD, an unknown encoding.
        return None
    syntax = SYNTAXES_BY_ROOT_NAME.get(root.tag.rpartition("}")[2])
    # Proprietary formats also have the root name "Invoice".
    if syntax is None or not _find_text(root, syntax.type_code):
        return None
    # The amount due is optional in ZUGFeRD 1.
    amount_path = syntax.amount_due if _find_text(root, syntax.amount_due) else syntax.total
    amount = _find_amount(root, amount_path)
    transfer_means = _list_transfer_means(root, syntax)
    ibans = (_find_text(means, syntax.iban) for means in transfer_means)
    is_refund = _find_text(root, syntax.type_code) in _REFUND_TYPE_CODES
    is_paid_otherwise = bool(_find_all(root, syntax.payment_means)) and not transfer_means
    vat_number = _find_text(root, f"{syntax.seller}/{syntax.party.vat_number}")
    return EInvoice(
        is_payable=not (is_refund or is_paid_otherwise) and (amount is None or amount > 0),
        number=_find_text(root, syntax.number),
        issue_date=max(_list_dates(root, syntax.issue_date), default=None),
        creditor=_read_creditor(root, syntax),
        debtor=_read_party(root, syntax.buyer, syntax.party),
        ibans=tuple(normalize_iban(iban) for iban in ibans if iban),
        remittance_text=_find_text(root, syntax.remittance_text),
        amount=amount,
        currency_code=_find_text(root, syntax.currency),
        # An earlier date ends a discount.
        due_date=max(_list_dates(root, syntax.due_dates), default=None),
        vat_number=normalize_vat_number(vat_number or ""),
        vat_lines=_read_vat_lines(root, syntax),
    )


def _list_transfer_means(root: Element, syntax: Syntax) -> list[Element]:
    return [
        means
        for means in _find_all(root, syntax.payment_means)
        if _find_text(means, syntax.means_code) not in _MEANS_CODES_WITHOUT_TRANSFER
    ]


def _read_creditor(root: Element, syntax: Syntax) -> Party:
    """Return the payee, such as a factoring company, else the seller."""
    seller = _read_party(root, syntax.seller, syntax.party)
    payee = _read_party(root, syntax.payee, syntax.party)
    return seller if payee.name in (None, seller.name) else payee


def _read_party(root: Element, party_path: str, paths: PartyPaths) -> Party:
    def find_text(path: str) -> str | None:
        return _find_text(root, f"{party_path}/{path}")

    # A department or a contact can precede the street.
    streets = [parse_address_lines(find_text(path) or "", "", None) for path in paths.address_lines]
    country = (find_text(paths.country) or "").upper()
    address = replace(
        max(streets, key=lambda street: bool(street.building_number)),
        postal_code=find_text(paths.postal_code),
        town=find_text(paths.town),
        country=country if _COUNTRY_CODE.fullmatch(country) else None,
    )
    return Party(next(filter(None, map(find_text, paths.names)), None), address)


def _read_vat_lines(root: Element, syntax: Syntax) -> tuple[VatLine, ...]:
    """Return one line a rate. Several tax categories can have the rate 0."""
    amounts_by_rate: dict[Decimal, Decimal] = defaultdict(Decimal)
    for tax in _find_all(root, syntax.taxes):
        rate, amount = _find_amount(tax, syntax.tax_rate), _find_amount(tax, syntax.tax_amount)
        if rate is not None and amount is not None and 0 <= rate < _MAX_VAT_RATE:
            amounts_by_rate[rate] += amount
    return tuple(VatLine(rate, amount) for rate, amount in amounts_by_rate.items())


def _list_dates(root: Element, path: str) -> list[date]:
    dates = []
    for element in _find_all(root, path):
        if match := _DATE.match((element.text or "").strip()):
            with suppress(ValueError):
                dates.append(date(*map(int, match.groups())))
    return dates


def _find_amount(element: Element, path: str) -> Decimal | None:
    text = _find_text(element, path) or ""
    return Decimal(text).quantize(Decimal("0.01")) if _NUMBER.fullmatch(text) else None


def _find_text(element: Element, path: str) -> str | None:
    text = element.findtext(path, "", _ANY_NAMESPACE)
    return clean_line(text.strip()[:_MAX_TEXT_LENGTH]) or None


def _find_all(element: Element, path: str) -> list[Element]:
    return element.findall(path, _ANY_NAMESPACE)
