"""Moves invoices with their pages when a document is rotated or split."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from itertools import combinations
from uuid import uuid4

from sqlalchemy import update

from couvert.accounts.events import AccountEvent
from couvert.core.database import db
from couvert.documents.events import emit_to_viewers
from couvert.documents.models import Document, DocumentEvent
from couvert.extraction.results import SlipField
from couvert.invoices.locks import lock_document_invoices
from couvert.invoices.models import Invoice
from couvert.invoices.queries import list_document_invoices
from couvert.invoices.slip_matching import is_unverified


@dataclass(frozen=True)
class PageTarget:
    """Where a page is after the edit."""

    document: Document
    page_index: int
    is_rotated: bool


def move_invoices(document: Document, targets: Mapping[int, PageTarget]) -> None:
    """Move each invoice of `document` to the target of its page index.

    One whose page is unknown stays, until `part_slips` finds it in another part.
    """
    invoices = lock_document_invoices(document.id)
    if not invoices:
        return
    for invoice in invoices:
        if invoice.page_index is not None:
            target = _choose_target(invoice, targets[invoice.page_index], targets)
            _move_to_page(invoice, target, targets)
    link_alternative_slips(invoices)
    for changed_document in {document, *(invoice.document for invoice in invoices)}:
        if changed_document:
            update_invoice_flag(changed_document)
    emit_to_viewers(document.account_id, [document], AccountEvent.INVOICE_CHANGED)


def move_to_document(invoice: Invoice, document: Document) -> None:
    """Move the locked `invoice`, and its history entries, to `document`."""
    invoice.document = document
    db.session.execute(
        update(DocumentEvent).filter_by(invoice_id=invoice.id).values(document_id=document.id)
    )


def link_alternative_slips(invoices: Sequence[Invoice]) -> None:
    """Give a common `slip_group_id` to the slips of one bill that are now in several documents."""
    for first, second in combinations(invoices, 2):
        if first.document is not second.document and _are_slips_of_one_bill(first, second):
            group_id = first.slip_group_id or second.slip_group_id or uuid4()
            first.slip_group_id = second.slip_group_id = group_id


def update_invoice_flag(document: Document) -> None:
    document.is_invoice = bool(list_document_invoices(document.account_id, document.id))


def _choose_target(
    invoice: Invoice, target: PageTarget, targets: Mapping[int, PageTarget]
) -> PageTarget:
    """An unverified invoice follows its amount, since a letter beside a bill can state an IBAN."""
    origin = (invoice.origins or {}).get(SlipField.AMOUNT)
    amount_target = targets.get(origin.page_index, target) if origin else target
    is_separated = amount_target.document is not target.document
    return amount_target if is_separated and is_unverified(invoice) else target


def _move_to_page(invoice: Invoice, target: PageTarget, targets: Mapping[int, PageTarget]) -> None:
    invoice.page_index = target.page_index
    invoice.origins = {
        field: replace(origin, page_index=origin_target.page_index)
        for field, origin in (invoice.origins or {}).items()
        if (origin_target := targets.get(origin.page_index))
        and origin_target.document is target.document
        and not origin_target.is_rotated
    }
    move_to_document(invoice, target.document)


def _are_slips_of_one_bill(first: Invoice, second: Invoice) -> bool:
    has_same_iban = first.iban_hash is not None and first.iban_hash == second.iban_hash
    has_same_name = first.creditor_hash is not None and first.creditor_hash == second.creditor_hash
    invoice_numbers = {first.invoice_number, second.invoice_number} - {None}
    invoice_dates = {first.invoice_date, second.invoice_date} - {None}
    return (has_same_iban or has_same_name) and len(invoice_numbers) < 2 and len(invoice_dates) < 2
