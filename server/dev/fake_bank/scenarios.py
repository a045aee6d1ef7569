"""Steps that span Couvert and the fake bank, for the seed data, the dev console and the tests."""

from urllib.parse import parse_qsl, urlsplit
from uuid import uuid4

from couvert.accounts.models import Membership
from couvert.core.database import db
from couvert.core.translations import Language
from couvert.invoices.models import Invoice
from couvert.invoices.warnings import WarningKind
from couvert.payments.bank_accounts import mark_consent_expired
from couvert.payments.confirmation import PaymentRequest, confirm_payment
from couvert.payments.consents import complete_consent, start_consent
from couvert.payments.models import BankAccount, Payment, SourceType
from couvert.payments.submission import advance_payment
from dev.fake_bank.banks import BANKS
from dev.fake_bank.gateway import get_fake_bank
from dev.fake_bank.records import Behavior


def approve_consent(membership: Membership, bank_id: str, iban: str) -> tuple[str, str]:
    """Start a consent, allow it at the bank, and return its state and authorization code."""
    query = dict(parse_qsl(urlsplit(start_consent(membership, bank_id, Language.EN)).query))
    code = get_fake_bank().approve_consent(
        bank_id, iban, query["code_challenge"], query["redirect_uri"]
    )
    return query["state"], code


def link_bank_account(membership: Membership, bank_id: str = "aarhorn") -> BankAccount:
    """Allow the consent for the current account at `bank_id`, and commit. Also reconnects."""
    state, code = approve_consent(membership, bank_id, BANKS[bank_id].ibans[0])
    assert membership.user_id is not None
    bank_account = complete_consent(membership.user_id, state, code).bank_account
    assert bank_account is not None
    db.session.commit()
    return bank_account


def expire_consent(bank_account: BankAccount) -> None:
    """Expire the consent at the bank and in Couvert, and commit."""
    get_fake_bank().controls.expire_consent(bank_account.consent.token)
    mark_consent_expired(bank_account)
    db.session.commit()


def build_payment_request(invoice: Invoice, bank_account: BankAccount | None) -> PaymentRequest:
    """Return a request that pays from `bank_account`, or else the transaction account."""
    return PaymentRequest(
        client_id=uuid4(),
        invoice_version=invoice.version,
        source_type=SourceType.BANK if bank_account else SourceType.TRANSACTION,
        execution_date=invoice.default_execution_date,
        bank_account_id=bank_account.id if bank_account else None,
        confirmed_warnings=list(WarningKind),
    )


def pay_invoice(
    membership: Membership, invoice: Invoice, bank_account: BankAccount | None = None
) -> Payment:
    """Confirm the payment of `build_payment_request`, and commit."""
    payment = confirm_payment(membership, invoice.id, build_payment_request(invoice, bank_account))
    db.session.commit()
    return payment


def schedule_held_payment(
    membership: Membership, invoice: Invoice, bank_account: BankAccount | None = None
) -> Payment:
    """Pay `invoice`, and let the bank accept the payment and keep it pending."""
    get_fake_bank().controls.set_next_behavior(Behavior.HOLD, reference=invoice.reference)
    payment = pay_invoice(membership, invoice, bank_account)
    poll_payment(payment)
    return payment


def execute_payment(payment: Payment) -> None:
    """Let the bank execute a payment that it has accepted."""
    get_fake_bank().controls.release_payment(payment.id)
    poll_payment(payment)


def reject_payment(payment: Payment, bank_message: str) -> None:
    """Let the bank reject a payment that it has accepted."""
    get_fake_bank().controls.reject_payment(payment.id, bank_message)
    poll_payment(payment)


def poll_payment(payment: Payment) -> None:
    """Run the payment's next task in this process, and commit."""
    advance_payment(payment)
    db.session.commit()
