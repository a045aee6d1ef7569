"""Finds the slips of a document: QR codes, payment parts, an e-invoice, and bills with an IBAN."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from couvert.extraction.bills.accounts import find_creditor_ibans
from couvert.extraction.bills.bill_data import add_bill_data_to_each
from couvert.extraction.bills.confidence import assess_slip, mark_field
from couvert.extraction.bills.due_dates import assign_due_dates, states_deadline
from couvert.extraction.bills.e_invoice_slips import apply_to_codes, read_e_invoice
from couvert.extraction.bills.epc_slips import read_epc_slips
from couvert.extraction.bills.payment_part import read_payment_parts
from couvert.extraction.bills.qr_slips import read_qr_slips
from couvert.extraction.bills.sections import Section, split_into_sections
from couvert.extraction.bills.settlement import SettlementSignal, find_settlement_signals
from couvert.extraction.bills.text_slip import read_text_bill
from couvert.extraction.e_invoices.parser import EInvoice
from couvert.extraction.layout import PageText
from couvert.extraction.results import PaymentSlip, Rejection, SlipField
from couvert.extraction.tokens.page import TokenPage, tokenize_text
from couvert.extraction.yield_points import add_yield_points
from couvert.swiss_payments.qr_payload import parse_qr_payload

# A bill states its terms at its start, at its end or beside a slip. Itemised pages lie between.
_LEADING_PAGE_COUNT = 4
_TRAILING_PAGE_COUNT = 3
_SIGNALS_TO_OVERRULE_SLIP = 2


@dataclass(frozen=True)
class PageContent:
    page_text: PageText
    qr_payloads: tuple[str, ...] = ()
    needs_ocr: bool = False


def find_slips(
    contents: Sequence[PageContent],
    pages: Sequence[TokenPage],
    *,
    is_text_complete: bool,
    e_invoice: EInvoice | None = None,
) -> tuple[PaymentSlip, ...]:
    """Return the distinct payable slips of a document. `pages` are the tokens of `contents`.

    While OCR is outstanding (`is_text_complete` is false), only QR codes count. They come first
    in every result, so a slip keeps its index when the text is complete.
    """
    bills_by_page = [
        list(filter(None, map(parse_qr_payload, content.qr_payloads))) for content in contents
    ]
    slips = read_qr_slips(pages, bills_by_page)
    slips += read_epc_slips(pages, [content.qr_payloads for content in contents], slips)
    text_slips: list[PaymentSlip] = []
    if is_text_complete:
        for page, bills in zip(add_yield_points(pages), bills_by_page, strict=True):
            slips += _read_undecoded_parts(page, len(bills), slips)
    if e_invoice and slips:
        slips = apply_to_codes(slips, e_invoice)
    elif e_invoice and is_text_complete:
        text_slips = _read_embedded_slips(e_invoice, _select_summary_pages(pages, []))
    elif is_text_complete:
        text_sections = _select_text_sections(pages, slips)
        text_slips = _read_text_slips(text_sections)
        text_indexes = {page.index for section in text_sections for page in section}
        pages = [page for page in pages if page.index not in text_indexes]
    if slips:
        can_drop = not any(content.needs_ocr for content in contents)
        slips = _select_payable(slips, pages[0], can_drop)
        pages = _select_summary_pages(pages, slips)
        slips = add_bill_data_to_each(assign_due_dates(slips, pages), pages)
    return tuple(map(assess_slip, slips + text_slips))


def find_rejection(pages: Sequence[TokenPage], e_invoice: EInvoice | None) -> Rejection:
    """Return the reason that `find_slips` has no result for the complete text of `pages`."""
    if e_invoice and not e_invoice.is_payable:
        return Rejection("the embedded e-invoice is not payable by transfer")
    result = read_text_bill(_select_summary_pages(pages, []))
    if isinstance(result, Rejection):
        return result
    return Rejection("the payment part or the e-invoice is a notice, or stated to be settled")


def _read_undecoded_parts(
    page: TokenPage, decoded_count: int, known_slips: list[PaymentSlip]
) -> list[PaymentSlip]:
    """Return the payment parts of `page` that neither a code nor an earlier page has supplied."""
    parts = read_payment_parts(page, decoded_count)
    known_keys = [_get_identity(slip) for slip in known_slips]
    new_parts = {key: part for part in parts if (key := _get_identity(part)) not in known_keys}
    return list(new_parts.values())[: max(0, len(parts) - decoded_count)]


def _get_identity(slip: PaymentSlip) -> tuple[object, ...]:
    """Instalments can differ only in a number in the message, whose letters OCR may misread."""
    message_digits = "".join(filter(str.isdigit, slip.message or ""))
    return (slip.iban, slip.reference, slip.amount, message_digits)


def _read_embedded_slips(e_invoice: EInvoice, pages: list[TokenPage]) -> list[PaymentSlip]:
    slip = read_e_invoice(e_invoice, pages)
    return add_bill_data_to_each(assign_due_dates([slip], pages), pages) if slip else []


def _select_text_sections(pages: Sequence[TokenPage], slips: list[PaymentSlip]) -> list[Section]:
    """Return the sections that have no slip and share no IBAN with a section that has one."""
    slip_indexes = {slip.page_index for slip in slips}
    if len(slip_indexes) == len(pages):
        return []
    sections = split_into_sections(pages)
    if slips and len(sections) == 1:
        return []
    slip_sections = [s for s in sections if any(page.index in slip_indexes for page in s)]
    slip_ibans = {slip.iban for slip in slips}
    slip_ibans |= {iban.value for section in slip_sections for iban in find_creditor_ibans(section)}
    return [
        section
        for section in sections
        if section not in slip_sections
        and not (slips and slip_ibans & {iban.value for iban in find_creditor_ibans(section)})
    ]


def _read_text_slips(sections: list[Section]) -> list[PaymentSlip]:
    slips_by_identity: dict[tuple[object, ...], PaymentSlip] = {}
    for section in add_yield_points(sections):
        pages = _select_summary_pages(section, [])
        if isinstance(slip := read_text_bill(pages), PaymentSlip):
            slips_by_identity.setdefault(_get_identity(slip), assign_due_dates([slip], pages)[0])
    return list(slips_by_identity.values())


def _select_summary_pages(pages: Sequence[TokenPage], slips: list[PaymentSlip]) -> list[TokenPage]:
    slip_indexes = {slip.page_index - offset for slip in slips for offset in (0, 1, 2)}
    inner_pages = pages[_LEADING_PAGE_COUNT:-_TRAILING_PAGE_COUNT]
    return [page for page in pages if page.index in slip_indexes or page not in inner_pages]


def _select_payable(
    slips: list[PaymentSlip], first_page: TokenPage, can_drop: bool
) -> list[PaymentSlip]:
    """Remove notices, and slips that billing software printed on a settled document.

    A missed bill costs more than a superfluous one, so weak evidence only lowers the confidence.
    So does evidence from OCR, which arrives after the slip has become an invoice.
    """
    slips = [slip for slip in slips if not _is_notice(slip)]
    # The first page says nothing about the other bills of a merged file.
    is_one_bill = len({slip.iban for slip in slips}) == 1
    signals = set(find_settlement_signals([first_page], slips[0].amount) if is_one_bill else ())
    if can_drop and len(slips) == 1 and _is_overruled(slips[0], first_page, signals):
        return []
    # Some billing software writes 0.00 for an amount that the payer chooses.
    slips = [replace(slip, amount=slip.amount or None) for slip in slips]
    return [mark_field(slip, SlipField.AMOUNT) if signals else slip for slip in slips]


def _is_notice(slip: PaymentSlip) -> bool:
    message = tokenize_text(slip.message or "")
    return slip.amount == 0 and bool(message.find("payment_part.notice_messages"))


def _is_overruled(slip: PaymentSlip, page: TokenPage, signals: set[SettlementSignal]) -> bool:
    if signals and slip.amount == 0:
        return True
    if len(signals) < _SIGNALS_TO_OVERRULE_SLIP:
        return False
    if signals & {SettlementSignal.ZERO_BALANCE, SettlementSignal.DIRECT_DEBIT}:
        return True
    # Beside a deadline, the other signals can concern another bill, such as one an insurer paid.
    return not states_deadline([page], slip.amount)
