"""Writes pain.002.001.10, camt.053.001.08 and camt.054.001.08."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from typing import Literal
from uuid import uuid4

from lxml import etree
from lxml.builder import E

from couvert.core.clock import get_now, get_today
from dev.test_banks.files.orders import Order

Element = etree._Element
StatusLevel = Literal["group", "payment", "transaction"]


@dataclass(frozen=True)
class Booking:
    """An entry on the account. `amount` is negative for a debit."""

    amount: Decimal
    booking_date: date
    reference: str | None = None
    order: Order | None = None
    is_reversal: bool = False
    text: str = "Payment"
    bank_reference: str = field(default_factory=lambda: uuid4().hex)


def build_status_report(
    order: Order, level: StatusLevel, code: str, reason_code: str = "", reason_text: str = ""
) -> bytes:
    """Return a report that states `code` at `level` only, and leaves the other levels to it."""
    group = E.OrgnlGrpInfAndSts(E.OrgnlMsgId(order.message_id), E.OrgnlMsgNmId("pain.001.001.09"))
    payment = E.OrgnlPmtInfAndSts(E.OrgnlPmtInfId(order.payment_information_id))
    reasons = [E.StsRsnInf(E.Rsn(E.Cd(reason_code)), E.AddtlInf(reason_text))] * bool(reason_code)
    if level == "group":
        group.extend([E.GrpSts(code), *reasons])
    elif level == "payment":
        payment.extend([E.PmtInfSts(code), *reasons])
    else:
        ids = [E.OrgnlInstrId(order.instruction_id), E.OrgnlEndToEndId(order.end_to_end_id)]
        payment.append(E.TxInfAndSts(*ids, E.TxSts(code), *reasons))
    report = E.CstmrPmtStsRpt(_build_header(), group, *([] if level == "group" else [payment]))
    return _serialize_message("pain.002.001.10", report)


def build_notification(iban: str, booking: Booking) -> bytes:
    notification = E.Ntfctn(E.Id(uuid4().hex), E.Acct(E.Id(E.IBAN(iban))), _build_entry(booking))
    return _serialize_message(
        "camt.054.001.08", E.BkToCstmrDbtCdtNtfctn(_build_header(), notification)
    )


def build_statement(iban: str, bookings: Sequence[Booking]) -> bytes:
    balance = E.Bal(
        E.Tp(E.CdOrPrtry(E.Cd("CLBD"))),
        *_build_amount(sum((booking.amount for booking in bookings), Decimal(0))),
        E.Dt(E.Dt(get_today().isoformat())),
    )
    account = E.Acct(E.Id(E.IBAN(iban)))
    statement = E.Stmt(E.Id(uuid4().hex), account, balance, *map(_build_entry, bookings))
    return _serialize_message("camt.053.001.08", E.BkToCstmrStmt(_build_header(), statement))


def _build_entry(booking: Booking) -> Element:
    details = E.TxDtls(_build_references(booking), *_build_amount(booking.amount))
    if booking.reference:
        details.append(E.RmtInf(E.Strd(E.CdtrRefInf(E.Ref(booking.reference)))))
    family = E.Fmly(E.Cd("ICDT" if booking.order else "RCDT"), E.SubFmlyCd("DMCT"))
    entry: Element = E.Ntry(
        *_build_amount(booking.amount),
        E.RvslInd(str(booking.is_reversal).lower()),
        E.Sts(E.Cd("BOOK")),
        E.BookgDt(E.Dt(booking.booking_date.isoformat())),
        E.ValDt(E.Dt(booking.booking_date.isoformat())),
        E.AcctSvcrRef(booking.bank_reference),
        E.BkTxCd(E.Domn(E.Cd("PMNT"), family)),
        E.NtryDtls(details),
        E.AddtlNtryInf(booking.text),
    )
    return entry


def _build_references(booking: Booking) -> Element:
    order = booking.order
    references: Element = (
        E.Refs(E.EndToEndId("NOTPROVIDED"))
        if order is None
        else E.Refs(
            E.MsgId(order.message_id),
            E.PmtInfId(order.payment_information_id),
            E.InstrId(order.instruction_id),
            E.EndToEndId(order.end_to_end_id),
        )
    )
    return references


def _build_amount(amount: Decimal) -> list[Element]:
    return [E.Amt(str(abs(amount)), Ccy="CHF"), E.CdtDbtInd("DBIT" if amount < 0 else "CRDT")]


def _build_header() -> Element:
    header: Element = E.GrpHdr(E.MsgId(uuid4().hex), E.CreDtTm(get_now().isoformat()))
    return header


def _serialize_message(message_name: str, message: Element) -> bytes:
    document = E.Document(message, xmlns=f"urn:iso:std:iso:20022:tech:xsd:{message_name}")
    return etree.tostring(document, encoding="UTF-8", xml_declaration=True)
