"""Fills an account with the letters of postboxes.toml, and replays what its owner did with them."""

import tomllib
from datetime import timedelta
from decimal import Decimal
from pathlib import Path
from typing import Literal
from uuid import UUID, uuid4

from pydantic import BaseModel, TypeAdapter
from sqlalchemy import update

from couvert.accounts.models import AccountType, Membership
from couvert.core.clock import ZURICH, get_today
from couvert.core.database import db
from couvert.documents.actions import DocumentChange, apply_changes
from couvert.documents.comments import add_comment
from couvert.documents.models import Document, DocumentSource, DocumentStatus
from couvert.documents.read_receipts import mark_read
from couvert.documents.receipts import set_receipt_amount
from couvert.documents.tags import get_or_create_tag
from couvert.documents.tax_returns import get_current_tax_year
from couvert.invoices.changes import set_details
from couvert.invoices.models import Invoice, InvoiceField
from couvert.invoices.queries import list_document_invoices
from couvert.ledger.models import TransactionMovement
from couvert.ledger.movements import credit_top_up
from couvert.payments.models import BankAccount
from couvert.swiss_payments.currency import Currency
from dev.fake_bank import scenarios
from dev.fake_bank.controls import REJECTION_MESSAGE
from dev.letters.catalog import load_letter
from dev.letters.delivery import complete_extraction, deliver_sample_letter

PaymentOutcome = Literal["scheduled", "paid", "paid_from_balance", "failed"]
# The owner pays or archives a letter this long after it arrives.
PROCESSING_DELAY = timedelta(days=2)


class PostboxEntry(BaseModel):
    letter: str
    days_ago: int
    source: DocumentSource = DocumentSource.EMAIL
    is_signed: bool = True
    status: DocumentStatus | None = None
    tags: list[str] = []
    # Whether the owner has added it to the current tax return.
    is_deductible: bool = False
    comments: list[str] = []
    details: dict[InvoiceField, str] = {}
    top_up_chf: Decimal | None = None
    receipt_chf: Decimal | None = None
    payment: PaymentOutcome | None = None


ENTRIES_BY_ACCOUNT_TYPE = TypeAdapter(dict[AccountType, list[PostboxEntry]]).validate_python(
    tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
)


def fill_postbox(membership: Membership) -> None:
    """Deliver the letters for the account's type, and link Bank Aarhorn to pay some of them."""
    assert membership.user_id is not None
    account = membership.account
    bank_account = scenarios.link_bank_account(membership)
    for entry in ENTRIES_BY_ACCOUNT_TYPE[account.type]:
        if entry.top_up_chf:
            value_date = get_today() - timedelta(days=entry.days_ago)
            credit_top_up(account.id, entry.top_up_chf, uuid4().hex, value_date)
        letter = load_letter(entry.letter)
        document = deliver_sample_letter(
            account, letter, entry.source, entry.days_ago, is_signed=entry.is_signed
        )
        complete_extraction(document)
        for invoice in list_document_invoices(account.id, document.id):
            set_details(invoice, entry.details)
            if entry.payment:
                _settle_invoice(membership, invoice, bank_account, entry.payment)
        _process_document(document, entry, membership.user_id)
        db.session.commit()


def _settle_invoice(
    membership: Membership, invoice: Invoice, bank_account: BankAccount, outcome: PaymentOutcome
) -> None:
    """Pay `invoice` through the fake bank, which ends the payment with `outcome`."""
    assert invoice.document is not None
    paid_at = invoice.document.received_at + PROCESSING_DELAY
    paid_on = paid_at.astimezone(ZURICH).date()
    source = None if outcome == "paid_from_balance" else bank_account
    payment = scenarios.schedule_held_payment(membership, invoice, source)
    if outcome == "scheduled":
        return

    if outcome == "failed":
        scenarios.reject_payment(payment, REJECTION_MESSAGE)
    else:
        scenarios.execute_payment(payment)
    if paid_at < payment.created_at:
        payment.created_at = payment.accepted_at = payment.sent_at = payment.settled_at = paid_at
        invoice.status_date = payment.execution_date = paid_on
        movements = update(TransactionMovement).filter_by(payment_id=payment.id)
        db.session.execute(movements.values(booking_date=paid_on))


def _process_document(document: Document, entry: PostboxEntry, user_id: UUID) -> None:
    tag_ids = [get_or_create_tag(document.account_id, name).id for name in entry.tags]
    tax_year = get_current_tax_year() if entry.is_deductible else None
    change = DocumentChange(document.id, entry.status, add_tag_ids=tag_ids, tax_year=tax_year)
    apply_changes(document.account_id, user_id, [change])
    if document.archived_at:
        document.archived_at = document.received_at + PROCESSING_DELAY
    set_receipt_amount(document, user_id, entry.receipt_chf, Currency.CHF)
    for text in entry.comments:
        add_comment(document, user_id, uuid4(), text)
    if entry.days_ago > 0:
        mark_read(user_id, [document.id])
