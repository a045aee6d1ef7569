"""What the invoices of a document tell about its partner."""

from sqlalchemy import select

from couvert.core.database import db
from couvert.documents.models import Document
from couvert.documents.sender_links import link_documents
from couvert.documents.senders import get_sender_identifiers
from couvert.invoices.models import Invoice
from couvert.partners.directory import PartnerDetails
from couvert.partners.models import IdentifierKind, Partner, PartnerKind
from couvert.swiss_payments.iban import is_valid_iban


def link_earlier_bills(partner: Partner) -> None:
    """Link the documents without a partner that have an invoice with the IBAN of `partner`."""
    if partner.iban is None:
        return
    rows = db.session.execute(
        select(Invoice.document_id, Invoice.iban)
        .join(Invoice.document)
        .where(Document.account_id == partner.account_id, Document.sender_partner_id.is_(None))
    )
    document_ids = [document_id for document_id, iban in rows if iban == partner.iban]
    link_documents(partner, Document.id.in_(document_ids))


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
