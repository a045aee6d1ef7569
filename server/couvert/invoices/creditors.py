"""Derives partner data from the invoices of a document."""

from collections import defaultdict

from sqlalchemy import exists, select

from couvert.accounts.events import AccountEvent
from couvert.core.database import db
from couvert.core.row_filters import include_hidden_rows
from couvert.documents.events import emit_to_viewers
from couvert.documents.models import Document
from couvert.documents.partner_changes import delete_partner
from couvert.documents.sender_links import (
    can_be_creditor,
    is_sender_edited,
    link_creditor,
    link_documents,
)
from couvert.documents.senders import get_sender_identifiers, set_sender_name
from couvert.documents.term_lists import index_document
from couvert.invoices.changes import hash_iban
from couvert.invoices.models import Invoice, InvoiceField
from couvert.partners.directory import PartnerDetails
from couvert.partners.models import IdentifierKind, Partner, PartnerKind
from couvert.swiss_payments.iban import is_valid_iban


@include_hidden_rows()
def link_earlier_bills(partner: Partner) -> None:
    """Link the bills without a partner that have the IBAN of `partner` and no other creditor."""
    if partner.iban is None:
        return
    iban_hash = hash_iban(partner.account_id, partner.iban)
    documents = db.session.scalars(
        select(Document)
        .filter_by(account_id=partner.account_id, sender_partner_id=None)
        .where(Document.id.in_(select(Invoice.document_id).filter_by(iban_hash=iban_hash)))
        .order_by(Document.received_at)
    )
    bills_by_creditor: defaultdict[str | None, list[Document]] = defaultdict(list)
    for document in documents:
        if not is_sender_edited(document):
            bills_by_creditor[document.sender_name].append(document)
    for name, bills in bills_by_creditor.items():
        if name is None or can_be_creditor(partner, name, bills[0]):
            link_documents(partner, Document.id.in_([bill.id for bill in bills]))


def get_edited_creditor(document: Document) -> Invoice | None:
    """Return the first invoice of `document` with a creditor, if a user has entered that name."""
    invoice = db.session.scalar(
        select(Invoice)
        .filter_by(document_id=document.id, is_dismissed=False)
        .where(Invoice.creditor_name.is_not(None))
        .order_by(Invoice.slip_index)
        .limit(1)
    )
    return invoice if invoice and InvoiceField.CREDITOR_NAME in invoice.edited_fields else None


@include_hidden_rows()
def apply_edited_creditor(invoice: Invoice) -> None:
    """Make the creditor of the locked `invoice` the sender and the partner of its document."""
    document, name = invoice.document, invoice.creditor_name
    if not document or not name or is_sender_edited(document):
        return
    if get_edited_creditor(document) is not invoice:
        return
    previous_partner = document.sender_partner
    if previous_partner and _is_made_from(previous_partner, document):
        document.sender_partner = None
        delete_partner(previous_partner)
    set_sender_name(document, name)
    # An entered IBAN would reach a new partner without the record of who entered it.
    link_creditor(document, name, invoice.extracted_values[InvoiceField.IBAN])
    index_document(document)
    emit_to_viewers(document.account_id, [document], AccountEvent.PARTNER_LIST_CHANGED)


def suggest_partner_details(document: Document) -> PartnerDetails:
    """Return what `document` states about its sender. The name is empty if there is none."""
    identifiers = get_sender_identifiers(document)
    name, email = identifiers.get(IdentifierKind.NAME, ""), identifiers.get(IdentifierKind.EMAIL)
    ibans = db.session.scalars(
        select(Invoice.iban)
        .filter_by(document_id=document.id, is_dismissed=False)
        .order_by(Invoice.slip_index)
    )
    iban = next((iban for iban in ibans if iban and is_valid_iban(iban)), None)
    # A sender without a display name is listed under its address.
    return PartnerDetails("" if name == email else name, PartnerKind.COMPANY, iban, email)


def _is_made_from(partner: Partner, document: Document) -> bool:
    """Return whether `partner` holds nothing but what was read from the bill `document`."""
    is_unedited = (
        partner.name == document.sender_name and not partner.email and not partner.iban_changed_at
    )
    other_documents = exists().where(
        Document.sender_partner_id == partner.id, Document.id != document.id
    )
    return (
        partner.is_from_bill
        and is_unedited
        and not document.is_partner_set_by_user
        and not db.session.scalar(select(other_documents))
    )
