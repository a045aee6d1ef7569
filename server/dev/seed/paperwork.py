"""Documents that show a deadline, reminders, a clean page, Edit pages and Unlock."""

from datetime import timedelta
from uuid import UUID

from couvert.accounts.models import Account
from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.documents.actions import archive_document
from couvert.documents.models import Document, DocumentReminder, DocumentSource
from couvert.ingestion.intake import IncomingDocument, ingest_document
from couvert.reminders.document_reminders import send_document_reminders
from dev.letters.catalog import load_letter
from dev.letters.delivery import complete_extraction, deliver_sample_letter, get_recipient
from dev.letters.pdf_files import encrypt_pdf, join_pdfs
from dev.letters.photos import photograph_pdf
from dev.letters.rendering import render_letter_pdf

DOCUMENT_PASSWORD = "14031988"


def add_paperwork(account: Account, user_id: UUID) -> None:
    _deliver_letter(account, "residence_form", days_ago=2)

    subscription = _deliver_letter(account, "mobile_contract", days_ago=90)
    archive_document(subscription, user_id)
    _add_reminder(subscription, user_id, 180, "Compare offers", repeats_yearly=True)
    offer = _deliver_letter(account, "winter_offer", days_ago=30)
    archive_document(offer, user_id)
    _add_reminder(offer, user_id, 0, "Book the service", repeats_yearly=False)
    send_document_reminders(account.id)

    photo = photograph_pdf(_render_letter(account, "club_outing"))
    _upload_file(account, user_id, photo, "IMG_0412.jpg")
    stack = join_pdfs(*(_render_letter(account, key) for key in ("lift_notice", "club_meeting")))
    _upload_file(account, user_id, stack, "Papierstapel.pdf")
    locked_pdf = encrypt_pdf(_render_letter(account, "account_conditions"), DOCUMENT_PASSWORD)
    _upload_file(account, user_id, locked_pdf, "Konditionen Sparkonto.pdf")


def _deliver_letter(account: Account, key: str, days_ago: int) -> Document:
    document = deliver_sample_letter(account, load_letter(key), days_ago=days_ago)
    complete_extraction(document)
    return document


def _add_reminder(
    document: Document, user_id: UUID, day_count: int, note: str, *, repeats_yearly: bool
) -> None:
    reminder = DocumentReminder(
        document_id=document.id,
        author_id=user_id,
        due_date=get_today() + timedelta(days=day_count),
        note=note,
        repeats_yearly=repeats_yearly,
    )
    db.session.add(reminder)


def _render_letter(account: Account, key: str) -> bytes:
    return render_letter_pdf(load_letter(key), get_recipient(account), get_today())


def _upload_file(account: Account, user_id: UUID, content: bytes, file_name: str) -> None:
    incoming = IncomingDocument(content, file_name, DocumentSource.UPLOAD, uploader_id=user_id)
    document = ingest_document(account.id, incoming)
    db.session.commit()
    complete_extraction(document)
