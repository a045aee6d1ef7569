"""One named message of each kind that Couvert or the test bank writes."""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from decimal import Decimal
from typing import get_args

from couvert.core.clock import get_now, get_today
from couvert.swiss_payments.address import Address, Party
from couvert.swiss_payments.credit_transfer import CreditTransfer
from couvert.swiss_payments.currency import Currency
from couvert.swiss_payments.pain001 import build_pain001
from dev.test_banks.files.messages import (
    Booking,
    StatusLevel,
    build_notification,
    build_statement,
    build_status_report,
)
from dev.test_banks.files.orders import parse_order

DEBTOR_IBAN = "CH6307990000471100815"
GERMAN_IBAN = "DE89370400440532013000"
QR_REFERENCE = "210000000003139471430009017"
CREDITOR_REFERENCE = "RF18539007547034"

PLAIN = CreditTransfer(
    id="PAYMENT",
    creditor=Party("L’Atelier – Gene\u0300ve", Address("Rue d’Aoste", "4", "1204", "Genève", "CH")),
    iban="CH9300762011623852957",
    amount=Decimal("80.50"),
    currency=Currency.CHF,
    execution_date=get_today(),
    message="Miete & <Nebenkosten>\nJanuar",
    ultimate_debtor=Party("Lena Bra\u0308ndli", Address(town="Zürich", country="CH")),
)
SEPA = replace(PLAIN, iban=GERMAN_IBAN, currency=Currency.EUR)
LONG_PARTY = Party("…" * 70, Address("…" * 70, "…" * 16, "…" * 16, "…" * 35, "CH"))
TRANSFERS = {
    "QRR": replace(PLAIN, iban="CH4431999123000889012", reference=QR_REFERENCE),
    "SCOR": replace(PLAIN, reference=CREDITOR_REFERENCE),
    "free text": replace(PLAIN, reference="Nr. 17"),
    "no optional element": replace(PLAIN, message=None, ultimate_debtor=None),
    "SEPA with a message": SEPA,
    "SEPA with SCOR": replace(SEPA, reference=CREDITOR_REFERENCE),
    "domestic EUR": replace(PLAIN, currency=Currency.EUR, reference=CREDITOR_REFERENCE),
    "foreign CHF": replace(PLAIN, iban=GERMAN_IBAN),
    "longest texts": replace(PLAIN, creditor=LONG_PARTY, message="…" * 140),
}


def iterate_payment_files() -> Iterator[tuple[str, bytes]]:
    for name, transfer in TRANSFERS.items():
        yield f"pain.001, {name}", _build_payment_file([transfer])
    transfers = [replace(item, id=str(index)) for index, item in enumerate(TRANSFERS.values())]
    yield "pain.001, all cases in one file", _build_payment_file(transfers)


def iterate_bank_messages() -> Iterator[tuple[str, bytes]]:
    order = parse_order(_build_payment_file([TRANSFERS["QRR"]]))
    yield "pain.002, ACCP", build_status_report(order, "group", "ACCP")
    yield "pain.002, ACWC", build_status_report(order, "payment", "ACWC", "DT06", "Date changed")
    yield "pain.002, duplicate", build_status_report(order, "group", "RJCT", "DU01", "Duplicate")
    for level in get_args(StatusLevel):
        report = build_status_report(order, level, "RJCT", "AC04", "Account closed")
        yield f"pain.002, RJCT of the {level}", report

    bookings = {
        "top-up": Booking(Decimal("500.00"), get_today(), QR_REFERENCE),
        "debit": Booking(-order.amount, get_today(), order.reference, order),
        "return": Booking(order.amount, get_today(), order=order, is_reversal=True),
    }
    for name, booking in bookings.items():
        yield f"camt.054, {name}", build_notification(DEBTOR_IBAN, booking)
    yield "camt.053", build_statement(DEBTOR_IBAN, list(bookings.values()))


def _build_payment_file(transfers: Sequence[CreditTransfer]) -> bytes:
    return build_pain001(
        message_id="MESSAGE",
        created_at=get_now(),
        debtor_name="Couvert AG",
        debtor_iban=DEBTOR_IBAN,
        transfers=transfers,
    )
