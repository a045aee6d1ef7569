"""Invoices, bank accounts, top-ups and payments. Each factory commits."""

from dataclasses import replace
from decimal import Decimal
from itertools import count
from uuid import uuid4

from sqlalchemy import delete, select

from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.core.models import OutboxMail
from couvert.extraction.results import PaymentSlip
from couvert.invoices.queries import list_document_invoices
from couvert.invoices.slips import save_slips
from couvert.ledger.movements import credit_top_up
from couvert.ledger.statement_import import import_transactions
from couvert.swiss_payments.address import Address
from couvert.swiss_payments.camt.parser import parse_camt
from couvert.swiss_payments.currency import Currency
from couvert.swiss_payments.references import create_qr_reference
from dev.fake_bank import scenarios
from dev.fake_bank.gateway import get_fake_bank
from dev.fake_bank.records import Behavior
from tests.factories.accounts import create_account, get_owner_membership
from tests.factories.documents import create_document

QR_IBAN = "CH4431999123000889012"
REGULAR_IBAN = "CH9300762011623852957"
QR_REFERENCE = "210000000003139471430009017"

_reference_numbers = count(1)


def create_slip(amount="80.00", **values):
    """Return the slip of a valid QR-bill with a new reference; `values` overrides its fields."""
    slip = PaymentSlip(
        page_index=0,
        creditor_name="Aarlicht Energie AG",
        creditor_address=Address("Werkstrasse", "8", "5000", "Aarau", "CH"),
        iban=QR_IBAN,
        reference=create_qr_reference(str(next(_reference_numbers))),
        amount=None if amount is None else Decimal(amount),
        currency=Currency.CHF,
        message=None,
        due_date=None,
        confidence=1.0,
        fields_to_check=(),
    )
    return replace(slip, **values)


def create_invoices(document, slips):
    save_slips(document, slips)
    db.session.commit()
    return list_document_invoices(document.account_id, document.id)


def create_invoice(account, document=None, **slip_values):
    """Create an open invoice; `slip_values` are the arguments of `create_slip`."""
    return create_invoices(document or create_document(account), [create_slip(**slip_values)])[0]


def create_bank_account(account, bank_id="aarhorn"):
    """Link a bank account, and discard the e-mail that reports the link."""
    earlier_mail_ids = db.session.scalars(select(OutboxMail.id)).all()
    bank_account = scenarios.link_bank_account(get_owner_membership(account), bank_id)
    db.session.execute(delete(OutboxMail).where(OutboxMail.id.not_in(earlier_mail_ids)))
    db.session.commit()
    return bank_account


def create_top_up(account, amount):
    credit_top_up(account.id, Decimal(amount), deduplication_key=uuid4().hex)
    db.session.commit()


def create_funded_account(balance):
    account = create_account()
    create_top_up(account, balance)
    return account


def create_payment(account, invoice=None, bank_account=None):
    """Confirm a payment that is not yet submitted. Without `bank_account`, the balance pays it."""
    invoice = invoice or create_invoice(account)
    return scenarios.pay_invoice(get_owner_membership(account), invoice, bank_account)


def create_accepted_payment(account, invoice=None, bank_account=None):
    """Create a payment that the bank has accepted and keeps pending."""
    invoice = invoice or create_invoice(account)
    return scenarios.schedule_held_payment(get_owner_membership(account), invoice, bank_account)


def create_unknown_payment(account, bank_account=None):
    """Create a payment whose outcome is unknown, since the bank's response was lost."""
    invoice = create_invoice(account)
    get_fake_bank().controls.set_next_behavior(Behavior.LOSE_RESPONSE, invoice.reference)
    payment = create_payment(account, invoice, bank_account)
    scenarios.poll_payment(payment)
    scenarios.poll_payment(payment)
    return payment


def create_paid_invoice(account, **slip_values):
    invoice = create_invoice(account, **slip_values)
    payment = create_accepted_payment(account, invoice, create_bank_account(account))
    scenarios.execute_payment(payment)
    return invoice


def build_pay_body(invoice, bank_account=None, **values):
    """Return the JSON body of a valid Pay request; `values` overrides its fields."""
    return {
        "clientId": str(uuid4()),
        "invoiceVersion": invoice.version,
        "sourceType": "bank" if bank_account else "transaction",
        "bankAccountId": str(bank_account.id) if bank_account else None,
        "executionDate": get_today().isoformat(),
    } | values


def post_payment(client, invoice, bank_account=None, **values):
    body = build_pay_body(invoice, bank_account, **values)
    return client.post(f"/invoices/{invoice.id}/payments", json=body)


def import_camt(content):
    outcome_counts = import_transactions(parse_camt(content))
    db.session.commit()
    return outcome_counts
