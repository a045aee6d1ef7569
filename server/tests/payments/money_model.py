"""User and worker actions, and the money invariants. A subclass adds the actions of its banks."""

from collections import Counter
from contextlib import suppress
from datetime import timedelta
from decimal import Decimal

from dateutil.relativedelta import relativedelta
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    rule,
)
from sqlalchemy import select

from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.invoices.errors import InvoiceStatusError
from couvert.invoices.models import Invoice
from couvert.invoices.repeat_invoices import create_due_invoices, lock_repeat
from couvert.invoices.repeats import end_repeat
from couvert.ledger.errors import InsufficientBalanceError
from couvert.ledger.movements import credit_top_up, find_unbalanced_account_ids
from couvert.payments.batch import confirm_payments
from couvert.payments.cancellation import cancel_payment
from couvert.payments.confirmation import PaymentRequest, confirm_payment
from couvert.payments.errors import (
    BankUnavailableError,
    CancellationNotConfirmedError,
    ConsentExpiredError,
    PaymentNotCancellableError,
    PaymentOutcomeUnknownError,
)
from couvert.payments.gateway import PaymentStatus
from couvert.payments.models import Payment
from dev.fake_bank.scenarios import build_payment_request, poll_payment
from tests.factories.accounts import get_owner_membership
from tests.factories.payments import (
    create_funded_account,
    create_invoice,
    create_payment,
)
from tests.factories.repeats import create_repeat

EFFECTIVE_STATUSES = ("pending", "sent", "executed")
CANCELLATION_ERRORS = (
    BankUnavailableError,
    CancellationNotConfirmedError,
    ConsentExpiredError,
    PaymentNotCancellableError,
    PaymentOutcomeUnknownError,
)
TOP_UP_AMOUNTS = [Decimal("0.05"), Decimal("45.50"), Decimal("120.00")]

behaviors = st.runner().flatmap(
    lambda machine: st.sampled_from([*machine.submission_behaviors, None])
)


class PaymentMachine(RuleBasedStateMachine):
    submission_behaviors = ()
    payments = Bundle("payments")

    def __init__(self):
        super().__init__()
        self.account = create_funded_account("100.00")
        self.bank_account = self.link_bank_account()
        self.invoices = [create_invoice(self.account, amount=value) for value in ("80", "20", "65")]
        self.credited_amounts = {Decimal("100.00")}
        self.repeat = self.start_repeat()

    @initialize(target=payments, is_from_bank=st.booleans(), behavior=behaviors)
    def pay_first_invoice(self, is_from_bank, behavior):
        return self.pay_invoice(index=0, is_from_bank=is_from_bank, behavior=behavior)

    @rule(target=payments, index=st.integers(0, 2), is_from_bank=st.booleans(), behavior=behaviors)
    def pay_invoice(self, index, is_from_bank, behavior):
        return self.attempt_payment(self.invoices[index], is_from_bank, behavior)

    def attempt_payment(self, invoice, is_from_bank, behavior):
        """Without a `behavior` for its first submission, the payment stays unsubmitted."""
        source = self.bank_account if is_from_bank else None
        try:
            payment = create_payment(self.account, invoice, source)
        except (InvoiceStatusError, InsufficientBalanceError, ConsentExpiredError):
            db.session.rollback()
            return multiple()
        if behavior:
            self.submit_payment(payment, behavior)
        return payment

    @rule(
        target=payments,
        indexes=st.lists(st.integers(0, 2), min_size=2, max_size=4),
        is_from_bank=st.booleans(),
        interrupted_count=st.integers(0, 4),
    )
    def pay_several_invoices(self, indexes, is_from_bank, interrupted_count):
        """A first request ends after `interrupted_count` payments, and the retry sends all."""
        membership = get_owner_membership(self.account)
        source = self.bank_account if is_from_bank else None
        invoices = [self.invoices[index] for index in indexes]
        requests = [(invoice.id, build_payment_request(invoice, source)) for invoice in invoices]
        first_results = confirm_payments(membership, requests[:interrupted_count])

        results = confirm_payments(membership, requests)

        payments = [result.payment for result in results]
        assert [result.payment for result in first_results] == payments[:interrupted_count]
        return multiple(*filter(None, payments))

    @rule(day_count=st.sampled_from([0, 40, 70]), is_interrupted=st.booleans())
    def run_repeat(self, day_count, is_interrupted):
        """Run the task as in `day_count` days. It creates open invoices, and never a payment."""
        payment_count = len(self.list_payments(*PaymentStatus))
        create_due_invoices(lock_repeat(self.repeat.id), get_today() + timedelta(days=day_count))
        if is_interrupted:
            db.session.rollback()
        db.session.commit()
        assert len(self.list_payments(*PaymentStatus)) == payment_count

    @rule(should_restart=st.booleans())
    def end_repeat(self, should_restart):
        end_repeat(get_owner_membership(self.account), self.repeat.id)
        db.session.commit()
        if should_restart:
            self.start_repeat()

    @rule(target=payments, is_from_bank=st.booleans(), behavior=behaviors)
    def pay_latest_repeat_invoice(self, is_from_bank, behavior):
        return self.attempt_payment(self.list_repeat_invoices()[-1], is_from_bank, behavior)

    @rule(payment=payments)
    def retry_pay_request(self, payment):
        request = PaymentRequest(
            payment.client_id,
            payment.invoice_version,
            payment.source_type,
            payment.execution_date,
            payment.bank_account_id,
        )
        membership = get_owner_membership(self.account)
        assert confirm_payment(membership, payment.invoice_id, request) is payment
        db.session.commit()

    @rule(payment=payments)
    def request_cancellation(self, payment):
        with suppress(*CANCELLATION_ERRORS):
            cancel_payment(self.account.id, payment.id)
        db.session.rollback()

    @rule(payment=payments)
    def run_task(self, payment):
        poll_payment(payment)

    @rule(amount=st.sampled_from(TOP_UP_AMOUNTS))
    def import_top_up(self, amount):
        """Each amount stands for one bank transfer, which can be imported repeatedly."""
        credit_top_up(self.account.id, amount, deduplication_key=f"{self.account.id}:{amount}")
        db.session.commit()
        self.credited_amounts.add(amount)

    @rule(should_reconnect=st.booleans())
    def expire_consent(self, should_reconnect):
        self.expire_bank_consent()
        if should_reconnect:
            self.link_bank_account()

    @invariant()
    def check_balance(self):
        spent_amount = sum(
            payment.amount
            for payment in self.list_payments(*EFFECTIVE_STATUSES)
            if payment.source_type == "transaction"
        )
        db.session.refresh(self.account)
        assert self.account.balance_chf == sum(self.credited_amounts) - spent_amount >= 0
        assert find_unbalanced_account_ids() == []

    @invariant()
    def check_one_payment_per_scheduled_or_paid_invoice(self):
        payments = self.list_payments(*EFFECTIVE_STATUSES)
        invoices = [*self.invoices, *self.list_repeat_invoices()]
        assert Counter(payment.invoice_id for payment in payments) == Counter(
            invoice.id for invoice in invoices if not invoice.is_unpaid
        )

    @invariant()
    def check_final_statuses_against_the_bank(self):
        bank_statuses = self.get_bank_statuses()
        for payment in self.list_payments("executed"):
            assert bank_statuses[payment.id] == "executed"
        for payment in self.list_payments("rejected", "cancelled"):
            # A user records a rejection that Couvert could not see as a cancellation.
            unpaid_status = "rejected" if payment.is_settled_manually else payment.status
            assert bank_statuses.get(payment.id) in (None, payment.status, unpaid_status)

    @invariant()
    def check_one_invoice_per_period(self):
        due_dates = [invoice.due_date for invoice in self.list_repeat_invoices()]
        assert due_dates == [
            get_today() + relativedelta(months=index) for index in range(len(due_dates))
        ]

    def start_repeat(self):
        """The first invoice is due today, so it is created at once."""
        return create_repeat(self.account, self.invoices[1], get_today())

    def list_repeat_invoices(self):
        statement = select(Invoice).filter_by(account_id=self.account.id, is_manual=True)
        return db.session.scalars(statement.order_by(Invoice.due_date)).all()

    def list_payments(self, *statuses):
        statement = select(Payment).filter_by(account_id=self.account.id)
        return db.session.scalars(statement.where(Payment.status.in_(statuses))).all()

    def link_bank_account(self):
        """Link the bank account of `self.account`, or reconnect it, and return it."""
        raise NotImplementedError

    def submit_payment(self, payment, behavior):
        """Run the first task of `payment`, under one of `submission_behaviors`."""
        raise NotImplementedError

    def expire_bank_consent(self):
        """Expire the consent of `self.bank_account` at its bank."""
        raise NotImplementedError

    def get_bank_statuses(self):
        """Return the status of each payment that has reached a bank, by its id."""
        raise NotImplementedError
