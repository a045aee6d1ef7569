"""Real concurrent transactions, each on its own PostgreSQL connection."""

from collections import Counter
from decimal import Decimal
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.deletion.trash import move_to_trash
from couvert.invoices.editing import edit_invoice
from couvert.invoices.models import InvoiceField
from couvert.ledger.movements import credit_top_up
from couvert.payments.bank_accounts import remove_bank_account
from couvert.payments.models import Payment
from couvert.payments.state_machine import lock_payment, mark_cancelled
from couvert.payments.tasks import process_payment
from tests.factories.accounts import create_client, get_owner_membership
from tests.factories.payments import (
    QR_REFERENCE,
    build_pay_body,
    create_accepted_payment,
    create_invoice,
    create_payment,
)
from tests.support.concurrency import run_concurrently
from tests.support.lock_contention import run_before_commit


def prepare_payment(account, invoice, bank_account=None, **values):
    """Return a function that sends the Pay request."""
    body = build_pay_body(invoice, bank_account, **values)
    return partial(create_client(account).post, f"/invoices/{invoice.id}/payments", json=body)


def prepare_cancellation(account, payment):
    return partial(create_client(account).post, f"/payments/{payment.id}/cancel")


def count_outcomes(responses):
    return Counter(response.json.get("code", "created") for response in responses)


def count_payments():
    return db.session.scalar(select(func.count(Payment.id)))


def test_twenty_simultaneous_pay_requests_create_one_payment(account, invoice, bank_account):
    requests = [prepare_payment(account, invoice, bank_account) for _ in range(20)]

    responses = run_concurrently(requests)

    assert count_outcomes(responses) == {"created": 1, "invoice_status_conflict": 19}
    assert count_payments() == 1


def test_twenty_simultaneous_retries_debit_once(account, invoice):
    client_id = str(uuid4())
    requests = [prepare_payment(account, invoice, clientId=client_id) for _ in range(20)]

    responses = run_concurrently(requests)

    assert count_outcomes(responses) == {"created": 20}
    assert (count_payments(), account.balance_chf) == (1, Decimal("20.00"))


def test_two_payments_of_80_against_100_leave_20(account):
    requests = [prepare_payment(account, create_invoice(account, amount="80.00")) for _ in range(2)]

    responses = run_concurrently(requests)

    assert count_outcomes(responses) == {"created": 1, "insufficient_balance": 1}
    assert account.balance_chf == Decimal("20.00")


def test_second_of_two_simultaneous_duplicates_gets_a_warning(account, bank_account):
    copies = [create_invoice(account, reference=QR_REFERENCE) for _ in range(2)]

    responses = run_concurrently([prepare_payment(account, copy, bank_account) for copy in copies])

    assert count_outcomes(responses) == {"created": 1, "warning_not_confirmed": 1}


def test_top_up_during_confirmation_is_not_lost(account, invoice):
    send_request = prepare_payment(account, invoice)
    credit_top_up(account.id, Decimal("50.00"), "transfer-2")

    run_before_commit(send_request)

    assert account.balance_chf == Decimal("70.00")


def test_edit_during_confirmation_gives_409(account, invoice):
    send_request = prepare_payment(account, invoice)
    edit_invoice(get_owner_membership(account), invoice.id, 1, {InvoiceField.AMOUNT: Decimal(95)})

    response = run_before_commit(send_request)

    assert (response.status_code, response.json["code"]) == (409, "invoice_changed")


def test_deletion_during_confirmation_gives_409(account, invoice):
    send_request = prepare_payment(account, invoice)
    move_to_trash(account.id, get_owner_membership(account).user_id, [invoice.document_id])

    response = run_before_commit(send_request)

    assert (response.status_code, response.json["code"]) == (409, "invoice_in_trash")


def test_bank_account_removed_during_confirmation_is_not_used(account, invoice, bank_account):
    send_request = prepare_payment(account, invoice, bank_account)
    remove_bank_account(account.id, bank_account.id)

    assert run_before_commit(send_request).status_code == 404


def test_submission_during_cancellation_sends_nothing(account, bank):
    payment = create_payment(account)
    lock_payment(payment)
    mark_cancelled(payment, cancelled_by_id=None)

    run_before_commit(partial(process_payment, payment.id))

    assert bank.controls.list_payments() == []


def test_cancellation_during_submission_does_not_cancel_an_executed_payment(account, bank):
    payment = create_payment(account)
    send_cancellation = prepare_cancellation(account, payment)
    payment.submission_attempted_at = get_now()
    bank.create_payment(None, payment.order)
    bank.controls.release_payment(payment.id)

    response = run_before_commit(send_cancellation)

    assert response.status_code == 409
    assert (payment.status, account.balance_chf) == ("executed", Decimal("20.00"))


@pytest.mark.parametrize("repetition", range(10))
def test_race_never_ends_both_cancelled_and_executed(account, bank, repetition):
    payment = create_payment(account)

    def submit_and_execute(payment_id):
        process_payment(payment_id)
        for record in bank.controls.list_payments():
            bank.controls.release_payment(record.payment_id)

    run_concurrently(
        [prepare_cancellation(account, payment), partial(submit_and_execute, payment.id)]
    )

    bank_statuses = [record.status for record in bank.controls.list_payments()]
    assert (payment.status, bank_statuses, account.balance_chf) in [
        ("cancelled", [], Decimal("100.00")),
        ("cancelled", ["cancelled"], Decimal("100.00")),
        ("executed", ["executed"], Decimal("20.00")),
    ]


def test_rejection_reported_to_ten_workers_refunds_once(account, bank):
    payment = create_accepted_payment(account)
    bank.controls.reject_payment(payment.id)

    run_concurrently([partial(process_payment, payment.id)] * 10)

    assert account.balance_chf == Decimal("100.00")


def test_ten_simultaneous_submissions_reach_the_bank_as_one_payment(account, bank):
    payment = create_payment(account)

    run_concurrently([partial(process_payment, payment.id)] * 10)

    assert [record.payment_id for record in bank.controls.list_payments()] == [payment.id]
