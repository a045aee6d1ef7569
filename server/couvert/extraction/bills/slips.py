"""Finds the slips of a document: QR codes, else printed payment parts, else an IBAN in the text."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from couvert.extraction.bills.due_dates import assign_due_dates, states_deadline
from couvert.extraction.bills.passages import SearchablePage
from couvert.extraction.bills.payment_part import read_payment_parts
from couvert.extraction.bills.settlement import SettlementSignal, find_settlement_signals
from couvert.extraction.bills.slip_draft import SlipDraft, SlipSource, create_slip
from couvert.extraction.bills.text_slip import read_text_bill
from couvert.extraction.layout import PageText
from couvert.extraction.results import PaymentSlip
from couvert.swiss_payments.qr_payload import QrBill, parse_qr_payload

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
    contents: Sequence[PageContent], *, is_text_complete: bool
) -> tuple[PaymentSlip, ...]:
    """Return the distinct payable slips of a document.

    While OCR is outstanding (`is_text_complete` is false), only QR codes count. They come first
    in every result, so a slip keeps its index when the text is complete.
    """
    pages = [SearchablePage(index, content.page_text) for index, content in enumerate(contents)]
    bills_by_page = [
        list(filter(None, map(parse_qr_payload, content.qr_payloads))) for content in contents
    ]
    drafts = _create_qr_drafts(bills_by_page)
    if is_text_complete:
        for page, bills in zip(pages, bills_by_page, strict=True):
            drafts += _read_undecoded_parts(page, len(bills), drafts)
    summary_pages = _select_summary_pages(pages, drafts)

    if drafts:
        can_drop = not any(content.needs_ocr for content in contents)
        drafts = _select_payable(drafts, pages[0], can_drop=can_drop)
    elif is_text_complete and (text_draft := read_text_bill(summary_pages)):
        drafts = [text_draft]
    return tuple(map(create_slip, assign_due_dates(drafts, summary_pages))) if drafts else ()


def _create_qr_drafts(bills_by_page: list[list[QrBill]]) -> list[SlipDraft]:
    page_indexes_by_bill: dict[QrBill, int] = {}
    for page_index, bills in enumerate(bills_by_page):
        for bill in bills:
            page_indexes_by_bill.setdefault(bill, page_index)
    return [
        SlipDraft(
            source=SlipSource.QR_CODE if bill.is_well_formed else SlipSource.MALFORMED_QR_CODE,
            page_index=page_index,
            creditor_name=bill.creditor_name,
            creditor_address=bill.creditor_address,
            iban=bill.iban,
            reference=bill.reference,
            amount=bill.amount,
            currency=bill.currency,
            message=bill.message,
            billing_information=bill.billing_information,
        )
        for bill, page_index in page_indexes_by_bill.items()
    ]


def _read_undecoded_parts(
    page: SearchablePage, decoded_count: int, known_drafts: list[SlipDraft]
) -> list[SlipDraft]:
    """Return the payment parts of `page` that neither a code nor an earlier page has supplied."""
    parts = read_payment_parts(page, decoded_count)
    known_keys = [_get_identity(draft) for draft in known_drafts]
    new_parts = {key: part for part in parts if (key := _get_identity(part)) not in known_keys}
    return list(new_parts.values())[: max(0, len(parts) - decoded_count)]


def _get_identity(draft: SlipDraft) -> tuple[object, ...]:
    """Instalments can differ only in a number in the message, whose letters OCR may misread."""
    message_digits = "".join(filter(str.isdigit, draft.message or ""))
    return (draft.iban, draft.reference, draft.amount, message_digits)


def _select_summary_pages(
    pages: list[SearchablePage], drafts: list[SlipDraft]
) -> list[SearchablePage]:
    slip_indexes = {draft.page_index - offset for draft in drafts for offset in (0, 1, 2)}
    inner_indexes = range(_LEADING_PAGE_COUNT, len(pages) - _TRAILING_PAGE_COUNT)
    return [page for page in pages if page.index in slip_indexes or page.index not in inner_indexes]


def _select_payable(
    drafts: list[SlipDraft], first_page: SearchablePage, *, can_drop: bool
) -> list[SlipDraft]:
    """Remove notices, and slips that billing software printed on a settled document.

    A missed bill costs more than a superfluous one, so weak evidence only lowers the confidence.
    So does evidence from OCR, which arrives after the slip has become an invoice.
    """
    drafts = [draft for draft in drafts if draft.amount != 0]
    # The first page says nothing about the other bills of a merged file.
    if len({draft.iban for draft in drafts}) != 1:
        return drafts
    signals = find_settlement_signals([first_page], drafts[0].amount)
    if can_drop and len(drafts) == 1 and _is_overruled(drafts[0], first_page, signals):
        return []
    return [replace(draft, is_contradicted=bool(signals)) for draft in drafts]


def _is_overruled(draft: SlipDraft, page: SearchablePage, signals: set[SettlementSignal]) -> bool:
    if len(signals) < _SIGNALS_TO_OVERRULE_SLIP:
        return False
    if signals & {SettlementSignal.ZERO_BALANCE, SettlementSignal.DIRECT_DEBIT}:
        return True
    # Beside a deadline, the other signals can concern another bill, such as one an insurer paid.
    return not states_deadline([page], draft.amount)
