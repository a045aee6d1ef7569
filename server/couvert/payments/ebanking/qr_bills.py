"""Renders credit transfers as one PDF, with a QR-bill on each page."""

from collections.abc import Sequence

from iso3166 import countries_by_alpha2

from couvert.accounts.letterhead import render_letter
from couvert.core.translations import Language
from couvert.invoices.models import Invoice
from couvert.invoices.validation import find_field_errors
from couvert.payments.ebanking.errors import QrBillError
from couvert.payments.ebanking.transfers import build_transfer
from couvert.swiss_payments.address import Party
from couvert.swiss_payments.character_set import transliterate_text
from couvert.swiss_payments.credit_transfer import CreditTransfer
from couvert.swiss_payments.iban import is_swiss_iban
from couvert.swiss_payments.qr_bill_image import QrBillContent, QrBillParty, render_payment_part_svg
from couvert.swiss_payments.references import ReferenceType

# Keeps a request within the app's timeout.
MAX_QR_BILL_COUNT = 20
MAX_MESSAGE_LENGTH = 140


def find_qr_bill_error(invoice: Invoice) -> QrBillError | None:
    """Return why `invoice` has no QR-bill. An invoice with a field error is not examined."""
    if find_field_errors(invoice):
        return None
    transfer = build_transfer(invoice, invoice.default_execution_date)
    if not is_swiss_iban(transfer.iban):
        return QrBillError.SWISS_IBAN_ONLY
    if _convert_party(transfer.creditor) is None:
        return QrBillError.POSTAL_CODE_REQUIRED
    if len(transliterate_text(transfer.unstructured_text)) > MAX_MESSAGE_LENGTH:
        return QrBillError.TEXT_TOO_LONG
    return None


def render_qr_bills(transfers: Sequence[CreditTransfer], language: Language) -> bytes:
    """The invoices of `transfers` must have no `QrBillError`."""
    pages = [
        (transfer, render_payment_part_svg(_build_content(transfer), language))
        for transfer in transfers
    ]
    return render_letter("payments", "qr_bills.html", language, pages=pages)


def _build_content(transfer: CreditTransfer) -> QrBillContent:
    creditor = _convert_party(transfer.creditor)
    assert creditor is not None
    return QrBillContent(
        iban=transfer.iban,
        creditor=creditor,
        amount=transfer.amount,
        currency=transfer.currency,
        reference=None if transfer.reference_type is ReferenceType.NON else transfer.reference,
        message=transliterate_text(transfer.unstructured_text),
        debtor=_convert_party(transfer.ultimate_debtor) if transfer.ultimate_debtor else None,
    )


def _convert_party(party: Party) -> QrBillParty | None:
    """Return None unless `party` has the name, postal code, town and country of a QR-bill."""
    address = party.address
    name, postal_code, town, street, building_number = (
        transliterate_text(text or "")
        for text in (
            party.name,
            address.postal_code,
            address.town,
            address.street,
            address.building_number,
        )
    )
    country = address.country or ""
    if not (name and postal_code and town and country in countries_by_alpha2):
        return None
    return QrBillParty(name, postal_code, town, street, building_number, country)
