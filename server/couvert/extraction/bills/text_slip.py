"""The payment details of a bill that gives its IBAN in the text."""

from collections.abc import Collection, Sequence

from couvert.extraction.bills.amounts import find_currency
from couvert.extraction.bills.bill_evidence import is_bill
from couvert.extraction.bills.creditor import (
    find_creditor_address,
    find_creditor_name,
    guess_creditor_name,
)
from couvert.extraction.bills.due_dates import assign_due_dates
from couvert.extraction.bills.identifiers import PrintedIban, find_ibans, find_reference
from couvert.extraction.bills.passages import Mention, SearchablePage, find_mentions
from couvert.extraction.bills.payable_amount import find_payable_amount
from couvert.extraction.bills.slip_draft import SlipDraft, SlipSource, create_slip
from couvert.extraction.layout import PageText
from couvert.extraction.results import PaymentSlip
from couvert.extraction.wording import compile_wording, fold_text
from couvert.swiss_payments.address import Address
from couvert.swiss_payments.currency import Currency
from couvert.swiss_payments.iban import is_qr_iban, is_valid_iban

_DEBTOR_ACCOUNT = compile_wording(r"{debtor_account_labels}(?:\W+\w+)?\W*$")
_REFUND_STATEMENT = compile_wording("{refund_statements}")
_ACCOUNT_MOVEMENT = compile_wording("{debtor_account_movements}")
_PAYMENT_VERB = compile_wording("{payment_verbs}")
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
    if amount and amount.value <= 0:
        return None
    draft = _read_details(pages, find_creditor_name(pages))
    return draft if is_bill(pages, draft.amount) else None


def guess_slip(text: str, recipient_names: Collection[str] = ()) -> PaymentSlip:
    """Return whatever payment details `text` has, for a document that the user calls a bill.

    None of `recipient_names` becomes the creditor.
    """
    page = SearchablePage(0, PageText.from_plain_text(text[:_MAX_GUESS_LENGTH]))
    draft = _read_details([page], guess_creditor_name(page, recipient_names))
    return create_slip(assign_due_dates([draft], [page])[0])


def _read_details(pages: Sequence[SearchablePage], name: str | None) -> SlipDraft:
    amount = find_payable_amount(pages)
    currency = find_currency(amount, pages)
    printed_iban = _choose_iban(pages, currency)
    iban = printed_iban.value if printed_iban else None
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
    return [iban for iban in find_ibans(pages) if not _is_debtor_account(iban.mention)]


def _is_debtor_account(iban: Mention) -> bool:
    """Return whether the words before `iban` call it the reader's, or debit or refund to it."""
    left_cell = iban.page.page_text.find_cell_to_left(iban.passage.cell)
    label = iban.text_before or fold_text(left_cell.text if left_cell else "")
    is_moved_by_sender = _ACCOUNT_MOVEMENT.search(label) and not _PAYMENT_VERB.search(iban.sentence)
    return bool(
        is_moved_by_sender or _REFUND_STATEMENT.search(label) or _DEBTOR_ACCOUNT.search(label)
    )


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
            iban.is_in_payment_instruction,
            is_valid_iban(iban.value),
        )

    return max(_find_creditor_ibans(pages), key=rank_iban, default=None)


def _find_message(pages: Sequence[SearchablePage]) -> str | None:
    """Return the stated payment purpose, else the invoice number with its label."""
    if purpose := next(find_mentions(pages, _MESSAGE), None):
        return purpose.get_printed_text("message")
    invoice_number = next(find_mentions(pages, _INVOICE_NUMBER), None)
    return " ".join(invoice_number.get_printed_text(0).split()) if invoice_number else None
