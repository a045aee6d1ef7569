"""The database keeps the money invariants also against code that skips the services."""

from decimal import Decimal

import pytest
from sqlalchemy import delete, update
from sqlalchemy.exc import IntegrityError

from couvert.accounts.models import Account
from couvert.core.database import db
from couvert.invoices.models import Invoice
from couvert.ledger.models import MovementKind, TransactionMovement
from couvert.payments.cancellation import cancel_payment
from couvert.payments.models import Payment
from tests.factories.documents import create_document
from tests.factories.payments import create_invoices, create_payment, create_slip, create_top_up


def assert_violates(statement, constraint_name):
    with pytest.raises(IntegrityError, match=constraint_name):
        db.session.execute(statement)


@pytest.mark.parametrize("status", ["pending", "sent", "executed"])
def test_invoice_has_at_most_one_active_or_executed_payment(account, invoice, status):
    cancelled = cancel_payment(account.id, create_payment(account, invoice).id)
    create_payment(account, invoice)

    assert_violates(
        update(Payment).filter_by(id=cancelled.id).values(status=status),
        "uq_payments_effective_invoice",
    )


def test_client_id_is_unique_in_an_account(account, bank_account):
    payment = create_payment(account)
    create_payment(account, bank_account=bank_account)

    assert_violates(update(Payment).values(client_id=payment.client_id), "account_id_client_id")


def test_slip_index_is_unique_in_a_document(account):
    create_invoices(create_document(account), [create_slip(), create_slip()])

    assert_violates(update(Invoice).values(slip_index=0), "document_id_slip_index")


def test_invoice_with_a_payment_cannot_be_deleted(account, bank_account):
    create_payment(account, bank_account=bank_account)

    assert_violates(delete(Invoice), "fk_payments_invoice_id")


def test_bank_payment_cannot_fall_back_to_the_operator_account(account, bank_account):
    create_payment(account, bank_account=bank_account)

    assert_violates(update(Payment).values(bank_account_id=None), "source_consistent")


def test_balance_cannot_be_negative(account):
    assert_violates(update(Account).values(balance_chf=Decimal("-0.01")), "balance_not_negative")


def test_payment_cannot_have_two_refunds(account):
    cancel_payment(account.id, create_payment(account).id)

    assert_violates(update(TransactionMovement).values(kind=MovementKind.REFUND), "payment_id_kind")


def test_two_top_ups_cannot_share_a_deduplication_key(account):
    create_top_up(account, "50.00")

    assert_violates(update(TransactionMovement).values(deduplication_key="k"), "deduplication_key")
