"""Where a user transfers money to, and the personal reference that identifies their account."""

import secrets
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from couvert.accounts.letterhead import convert_to_pdf
from couvert.accounts.models import Membership
from couvert.accounts.permissions import require_verified_address
from couvert.core.config import get_settings
from couvert.core.database import db
from couvert.core.translations import Language
from couvert.ledger.errors import TransactionAccountDisabledError
from couvert.ledger.models import TopUpReference
from couvert.swiss_payments.qr_bill_image import QrBillContent, QrBillParty, render_payment_part_svg
from couvert.swiss_payments.references import create_qr_reference

REFERENCE_PREFIX = "90"
RANDOM_DIGIT_COUNT = 24
PAGE_STYLE = "@page { size: 210mm 106mm; margin: 0 } body { margin: 0 } svg { display: block }"


def get_top_up_bill(membership: Membership) -> QrBillContent:
    """Return a QR-bill without an amount, which credits the account of `membership`."""
    settings = get_settings()
    if not settings.transaction_account_enabled or settings.collection_qr_iban is None:
        raise TransactionAccountDisabledError("The operator offers no transaction account")
    require_verified_address(membership)
    return QrBillContent(
        iban=settings.collection_qr_iban,
        creditor=get_operator_party(),
        reference=get_top_up_reference(membership.account_id),
    )


def render_top_up_pdf(bill: QrBillContent, language: Language) -> bytes:
    """Return `bill` as a PDF, which Swiss banking apps accept from the share sheet."""
    return convert_to_pdf(f"<style>{PAGE_STYLE}</style>{render_payment_part_svg(bill, language)}")


def get_operator_party() -> QrBillParty:
    settings = get_settings()
    return QrBillParty(
        name=settings.operator_name,
        street=settings.operator_street,
        building_number=settings.operator_building_number,
        postal_code=settings.operator_postal_code,
        town=settings.operator_town,
    )


def get_top_up_reference(account_id: UUID) -> str:
    """Return the account's QR reference, which is created at the first call.

    It is random, so that a mistyped reference matches no other account.
    """
    digits = str(secrets.randbelow(10**RANDOM_DIGIT_COUNT)).zfill(RANDOM_DIGIT_COUNT)
    db.session.execute(
        insert(TopUpReference)
        .values(account_id=account_id, reference=create_qr_reference(REFERENCE_PREFIX + digits))
        .on_conflict_do_nothing(index_elements=[TopUpReference.account_id])
    )
    return db.session.get_one(TopUpReference, account_id).reference


def find_account_id(reference: str | None) -> UUID | None:
    return db.session.scalar(select(TopUpReference.account_id).filter_by(reference=reference))
