"""Renders a subscription's QR-bill and delivers it to the account's postbox."""

import re
from uuid import UUID

from couvert.accounts.letterhead import render_letter
from couvert.accounts.models import Account
from couvert.accounts.queries import get_owner, get_postal_address
from couvert.auth.postal_address import PostalAddress
from couvert.core.config import get_settings
from couvert.core.database import db
from couvert.core.translations import Language, translate_key
from couvert.documents.models import DocumentSource
from couvert.ingestion.intake import IncomingDocument, ingest_document
from couvert.ledger.top_up_instructions import get_operator_party
from couvert.subscriptions.models import PAYMENT_TERM, SubscriptionBill
from couvert.swiss_payments.qr_bill_image import (
    QrBillContent,
    QrBillParty,
    render_payment_part_svg,
)
from couvert.swiss_payments.swico import format_billing_information

# Banks refuse a Swiss QR code with characters outside its Latin character set.
UNPERMITTED_CHARACTER = re.compile(r"[^\u0020-\u007e\u00a0-\u017f\u0218-\u021b€]")


def deliver_bill(bill_id: UUID) -> None:
    """Deliver the bill `bill_id` to its account's postbox, at most once."""
    bill = db.session.get(SubscriptionBill, bill_id, with_for_update={"skip_locked": True})
    if bill is None or bill.is_delivered:
        return
    account = db.session.get_one(Account, bill.account_id)
    language = get_owner(account.id).language
    title = translate_key(
        "couvert.subscriptions",
        language,
        "bill.document_title",
        plan=bill.plan.title(),
        year=bill.period_start.year,
    )
    document = IncomingDocument(
        content=_render_bill(bill, account, language),
        file_name=f"couvert-{bill.number}.pdf",
        source=DocumentSource.EMAIL,
        title=title,
        sender_name=get_settings().operator_name,
        client_id=bill.id,
        is_exempt_from_limits=True,
    )
    ingest_document(account.id, document)
    bill.is_delivered = True


def _render_bill(bill: SubscriptionBill, account: Account, language: Language) -> bytes:
    address = get_postal_address(account)
    content = _build_qr_bill_content(bill, account.name, address)
    return render_letter(
        "subscriptions",
        "bill.html",
        language,
        recipient_name=account.name,
        address=address,
        letter_date=bill.issue_date,
        bill=bill,
        payment_part_svg=render_payment_part_svg(content, language),
    )


def _build_qr_bill_content(
    bill: SubscriptionBill, debtor_name: str, address: PostalAddress
) -> QrBillContent:
    return QrBillContent(
        iban=get_settings().billing_iban,
        creditor=get_operator_party(),
        amount=bill.amount_chf,
        reference=bill.reference,
        message=f"Couvert {bill.plan.title()}",
        billing_information=_format_billing_information(bill),
        debtor=QrBillParty(
            _restrict_characters(debtor_name),
            address.postal_code,
            _restrict_characters(address.town),
            _restrict_characters(address.street),
        ),
    )


def _format_billing_information(bill: SubscriptionBill) -> str:
    if bill.vat_rate is None:
        return ""
    return format_billing_information(
        invoice_number=bill.number,
        invoice_date=bill.issue_date,
        vat_number=get_settings().operator_vat_number,
        service_period=(bill.period_start, bill.period_end),
        vat_rate=bill.vat_rate,
        net_term_days=PAYMENT_TERM.days,
    )


def _restrict_characters(text: str) -> str:
    return UNPERMITTED_CHARACTER.sub(".", text.replace("’", "'"))
