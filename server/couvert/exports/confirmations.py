"""The PDF that confirms an executed payment."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import partial
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from couvert.accounts.formats import format_date, format_money
from couvert.accounts.letterhead import render_letter_html
from couvert.accounts.models import Account
from couvert.accounts.queries import get_postal_address
from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.core.errors import NotFoundError
from couvert.core.translations import Language, translate_key
from couvert.documents.file_names import sanitize_stem
from couvert.invoices.models import Invoice
from couvert.payments.gateway import PaymentStatus
from couvert.payments.models import Payment
from couvert.swiss_payments.iban import format_iban
from couvert.swiss_payments.references import format_reference


@dataclass(frozen=True)
class Confirmation:
    file_stem: str
    html: str


def write_confirmations(
    account_id: UUID, payments: Sequence[tuple[Invoice, Payment]], language: Language
) -> list[Confirmation]:
    if not payments:
        return []
    account = db.session.get_one(Account, account_id)
    render_html = partial(
        render_letter_html,
        "exports",
        "payment_confirmation.html",
        language,
        recipient_name=account.name,
        address=get_postal_address(account),
        letter_date=get_today(),
    )
    title = translate_key("couvert.exports", language, "confirmation.title")
    return [
        Confirmation(
            sanitize_stem(f"{invoice.status_date} {title} - {payment.creditor_name}"),
            render_html(payment=payment, rows=_list_rows(invoice, payment, language)),
        )
        for invoice, payment in payments
    ]


def select_executed_payments(account_id: UUID) -> Select[Payment]:
    return (
        select(Payment)
        .filter_by(account_id=account_id, status=PaymentStatus.EXECUTED)
        .options(joinedload(Payment.bank_account), joinedload(Payment.confirmed_by))
    )


def get_confirmation(account_id: UUID, payment_id: UUID, language: Language) -> Confirmation:
    """Return the confirmation of `payment_id`.

    Raises:
        NotFoundError: If it is not an executed payment of `account_id`.
    """
    payment = db.session.scalar(select_executed_payments(account_id).filter_by(id=payment_id))
    if payment is None:
        raise NotFoundError(f"Payment {payment_id} does not exist or is not executed")
    invoice = db.session.get_one(Invoice, payment.invoice_id)
    return write_confirmations(account_id, [(invoice, payment)], language)[0]


def describe_source(payment: Payment, language: Language) -> str:
    if bank_account := payment.bank_account:
        return f"{bank_account.bank_name}, {bank_account.iban_masked}"
    return translate_key("couvert.exports", language, "source.transaction")


def _list_rows(invoice: Invoice, payment: Payment, language: Language) -> dict[str, str | None]:
    """Return the values by the key of their label. They are those that the bank received."""
    address = payment.order.creditor_address
    creditor_lines = [
        (payment.creditor_name,),
        (address.street, address.building_number),
        (address.postal_code, address.town, address.country),
    ]
    return {
        "amount": format_money(payment.amount, payment.currency),
        "paid_date": format_date(invoice.status_date or payment.execution_date),
        "creditor": "\n".join(" ".join(filter(None, line)) for line in creditor_lines if any(line)),
        "iban": format_iban(payment.iban),
        "reference": payment.reference and format_reference(payment.reference),
        "message": payment.message,
        "invoice_number": invoice.invoice_number,
        "source": describe_source(payment, language),
        "payer": payment.confirmed_by.name if payment.confirmed_by else None,
    }
