"""The payment details of a bill that gives its IBAN in the text."""

from collections.abc import Sequence
from datetime import date

from couvert.extraction.bills.amounts import find_currency, find_payable_amount
from couvert.extraction.bills.creditor import find_creditor_address, find_creditor_name
from couvert.extraction.bills.deadlines import find_payment_term, find_printed_due_dates
from couvert.extraction.bills.document_kind import (
    TitleKind,
    count_settlement_signals,
    find_title_kind,
    hints_at_settlement,
    requests_payment,
)
from couvert.extraction.bills.due_dates import assign_due_dates
from couvert.extraction.bills.identifiers import PrintedIban, find_ibans, find_reference
from couvert.extraction.bills.passages import SearchablePage, find_mentions
from couvert.extraction.bills.slip_draft import SlipDraft, SlipSource, create_slip
from couvert.extraction.layout import PageText
from couvert.extraction.results import PaymentSlip
from couvert.extraction.wording import compile_wording, fold_text
from couvert.swiss_payments.address import Address
from couvert.swiss_payments.currency import Currency
from couvert.swiss_payments.iban import is_qr_iban, is_valid_iban

_DEBTOR_ACCOUNT = compile_wording(r"{debtor_account_labels}(?:\W+\w+)?\W*$")
_PAYMENT_WORD = compile_wording("{payment_words}|{creditor_labels}")
_BILL_LABEL = compile_wording("{amount_due_labels}|{invoice_words}[ -]?(?:{number_labels}|#)")
_MESSAGE = compile_wording(r"{message_labels} ?[:\t]\s?(?P<message>[^\t\n]+)")
_INVOICE_NUMBER = compile_wording(
    r"{invoice_words}[ -]?{number_labels}?[ \t.:°#]{1,4}[a-z]{0,4}-?[0-9][\w/-]{2,24}"
)
_MAX_GUESS_LENGTH = 20_000


def read_text_bill(pages: Sequence[SearchablePage]) -> SlipDraft | None:
    """Return the details of `pages` if they ask for a payment to an IBAN."""
    if not _find_creditor_ibans(pages):
        return None
    amount = find_payable_amount(pages)
    if (amount and amount.value <= 0) or count_settlement_signals(pages):
        return None
    draft = _read_details(pages)
    return draft if _is_bill(draft, pages) else None


def guess_slip(text: str) -> PaymentSlip:
    """Return whatever payment details `text` has, for a document that the user calls a bill."""
    pages = [SearchablePage(0, PageText.from_plain_text(text[:_MAX_GUESS_LENGTH]))]
    return create_slip(assign_due_dates([_read_details(pages)], pages)[0])


def _is_bill(draft: SlipDraft, pages: Sequence[SearchablePage]) -> bool:
    title_kind = find_title_kind(pages[0])
    has_bill_title = title_kind in (TitleKind.INVOICE, TitleKind.REMINDER)
    if not has_bill_title and draft.amount is None:
        return False
    if requests_payment(pages):
        return True
    if title_kind is TitleKind.OTHER:
        return False
    if find_printed_due_dates(pages, date.min):
        return True
    if not has_bill_title and not any(find_mentions(pages, _BILL_LABEL)):
        return False  # An offer states payment terms too.
    # With neither a request nor a deadline, one word about a settlement decides.
    return bool(find_payment_term(pages)) or not hints_at_settlement(pages)


def _read_details(pages: Sequence[SearchablePage]) -> SlipDraft:
    amount = find_payable_amount(pages)
    currency = find_currency(amount, pages)
    printed_iban = _choose_iban(pages, currency)
    iban = printed_iban.value if printed_iban else None
    name = find_creditor_name(pages)
    return SlipDraft(
        source=SlipSource.TEXT,
        page_index=printed_iban.mention.page.index if printed_iban else 0,
        creditor_name=name,
        creditor_address=(
            find_creditor_address(pages, name, iban and iban[:2]) if name else Address()
        ),
        iban=iban,
        reference=find_reference(pages, iban),
        amount=amount.value if amount and amount.value > 0 else None,
        currency=currency,
        message=_find_message(pages),
    )


def _find_creditor_ibans(pages: Sequence[SearchablePage]) -> list[PrintedIban]:
    ibans = find_ibans(pages)
    return [iban for iban in ibans if not _DEBTOR_ACCOUNT.search(iban.mention.text_before)]


def _choose_iban(pages: Sequence[SearchablePage], currency: Currency | None) -> PrintedIban | None:
    """Prefer the IBAN that the payment instructions name to one in the footer."""

    def rank_iban(iban: PrintedIban) -> tuple[bool, ...]:
        row = iban.mention.page.page_text.get_row(iban.mention.passage.cell)
        label = iban.mention.text_before[-25:] or fold_text(row[0].text)
        has_qr_reference = is_qr_iban(iban.value) and bool(find_reference(pages, iban.value))
        return (
            has_qr_reference,
            not is_qr_iban(iban.value),
            currency is not None and currency.lower() in label,
            bool(_PAYMENT_WORD.search(iban.mention.sentence)),
            is_valid_iban(iban.value),
        )

    return max(_find_creditor_ibans(pages), key=rank_iban, default=None)


def _find_message(pages: Sequence[SearchablePage]) -> str | None:
    """Return the stated payment purpose, else the invoice number with its label."""
    if purpose := next(find_mentions(pages, _MESSAGE), None):
        return purpose.get_printed_text("message")
    invoice_number = next(find_mentions(pages, _INVOICE_NUMBER), None)
    return " ".join(invoice_number.get_printed_text(0).split()) if invoice_number else None
