"""Delivers a sample letter to a postbox through the real ingestion."""

from datetime import timedelta

from slugify import slugify
from sqlalchemy import select, update

from couvert.accounts.models import Account
from couvert.accounts.queries import get_postal_address
from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.documents.models import Document, DocumentEvent, DocumentSource, ExtractionStatus
from couvert.ingestion.intake import IncomingDocument, ingest_document
from couvert.ingestion.mail_intake import deliver_message
from couvert.ingestion.tasks import extract_text_layer, recognize_text
from couvert.swiss_payments.qr_bill_image import QrBillParty
from dev.deployment.processes import wait_until
from dev.letters.catalog import SampleLetter
from dev.letters.rendering import insert_dates, pdf_lock, render_letter_mail, render_letter_pdf
from dev.mail_signing import sign_message


def deliver_sample_letter(
    account: Account,
    letter: SampleLetter,
    source: DocumentSource = DocumentSource.EMAIL,
    days_ago: int = 0,
    *,
    is_signed: bool = False,
) -> Document:
    """Ingest `letter` as if it had arrived `days_ago`, and commit. `is_signed` adds DKIM."""
    issue_date = get_today() - timedelta(days=days_ago)
    recipient = get_recipient(account)
    if source is DocumentSource.EMAIL:
        message = render_letter_mail(letter, recipient, issue_date)
        [document] = deliver_message(account.id, sign_message(message) if is_signed else message)
    else:
        title = insert_dates(letter.subject, issue_date)
        pdf = render_letter_pdf(letter, recipient, issue_date)
        incoming = IncomingDocument(pdf, f"{slugify(title)}.pdf", source, title, letter.sender.name)
        document = ingest_document(account.id, incoming)

    document.received_at -= timedelta(days=days_ago)
    events = update(DocumentEvent).filter_by(document_id=document.id)
    db.session.execute(events.values(created_at=document.received_at))
    db.session.commit()
    return document


def get_recipient(account: Account) -> QrBillParty:
    address = get_postal_address(account)
    return QrBillParty(account.name, address.postal_code, address.town, address.street)


def complete_extraction(document: Document) -> None:
    """Run the extraction in this process or, if a worker has taken the job, wait for its end."""
    with pdf_lock:
        extract_text_layer(document.id)
        recognize_text(document.id)
    status = select(Document.extraction_status).filter_by(id=document.id)
    wait_until(lambda: db.session.scalar(status) is not ExtractionStatus.PENDING)
    db.session.refresh(document)
