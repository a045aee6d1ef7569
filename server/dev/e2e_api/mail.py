"""Delivers sample letters, and shows the mail and letters that the server sent."""

from decimal import Decimal
from uuid import UUID, uuid4

from flask import Blueprint, Response, request
from pydantic import Field

from couvert.accounts.models import Account
from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.documents.models import DocumentSource
from couvert.invoices.changes import publish_change, set_details
from couvert.invoices.models import InvoiceField
from couvert.invoices.queries import list_document_invoices
from dev.console.codes import find_letter_code, find_mail_code, find_mail_url
from dev.letters.catalog import SampleLetter, load_letter
from dev.letters.delivery import complete_extraction, deliver_sample_letter
from dev.letters.pdf_files import encrypt_pdf
from dev.letters.rendering import DEFAULT_RECIPIENT, render_letter_pdf
from dev.outbox import get_outbox
from dev.seed.accounts import CamelCaseModel

blueprint = Blueprint("e2e_mail", __name__)


class LetterOptions(CamelCaseModel):
    letter: str = "electricity"
    sender_name: str | None = None
    subject: str | None = None
    paragraphs: list[str] | None = None
    amount: Decimal | None = None
    currency: str | None = None
    payment_term_days: int | None = None
    has_qr_code: bool | None = None
    account_number: str | None = None
    reference_of: str = Field(default_factory=lambda: uuid4().hex)

    def build_letter(self) -> SampleLetter:
        overrides = self.model_dump(include=set(SampleLetter.model_fields))
        rows = [("Leistungen", self.amount)] if self.amount else None
        return load_letter(self.letter, self.sender_name, rows=rows, **overrides)


class PdfOptions(LetterOptions):
    password: str | None = None


class Delivery(LetterOptions):
    source: DocumentSource = DocumentSource.EMAIL
    days_ago: int = 0
    is_signed: bool = False
    details: dict[InvoiceField, str | None] = Field(default_factory=dict)


@blueprint.post("/letter-pdf")
def render_pdf() -> Response:
    options = PdfOptions.model_validate(request.json)
    pdf = render_letter_pdf(options.build_letter(), DEFAULT_RECIPIENT, get_today())
    if options.password:
        pdf = encrypt_pdf(pdf, options.password)
    return Response(pdf, mimetype="application/pdf")


@blueprint.post("/accounts/<uuid:account_id>/letters")
def deliver_letter(account_id: UUID) -> dict[str, object]:
    body = Delivery.model_validate(request.json)
    account = db.session.get_one(Account, account_id)
    document = deliver_sample_letter(
        account, body.build_letter(), body.source, body.days_ago, is_signed=body.is_signed
    )
    complete_extraction(document)
    result: dict[str, object] = {"documentId": document.id, "title": document.title}
    for invoice in list_document_invoices(account_id, document.id):
        if set_details(invoice, body.details):
            publish_change(invoice)
        result |= {"invoiceId": invoice.id, "iban": invoice.iban, "reference": invoice.reference}
    return result


@blueprint.get("/sent-mails")
def list_sent_mails() -> list[dict[str, object]]:
    return [
        {
            "subject": str(mail.message["Subject"]),
            "text": mail.get_body(),
            "code": find_mail_code(mail),
            "url": find_mail_url(mail),
            "attachmentNames": [part.get_filename() for part in mail.message.iter_attachments()],
        }
        for mail in get_outbox().list_mails(request.args["recipient"])
    ]


@blueprint.get("/sent-letters")
def list_sent_letters() -> list[dict[str, object]]:
    letters = get_outbox().list_letters(request.args["recipientName"])
    return [{"code": find_letter_code(letter.path)} for letter in letters]
