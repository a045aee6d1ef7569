from decimal import Decimal

import pytest

from couvert.core.errors import ConflictError
from couvert.ledger.review import list_unmatched_transactions
from couvert.payments.cancellation import cancel_payment
from couvert.payments.debits import reconcile_debits
from couvert.payments.reconciliation import assign_transaction, refund_returned_payments
from dev.fake_bank.scenarios import execute_payment, reject_payment
from tests.factories.camt import build_camt, build_details, build_entry
from tests.factories.payments import (
    QR_REFERENCE,
    REGULAR_IBAN,
    create_accepted_payment,
    create_funded_account,
    create_invoice,
    create_paid_invoice,
    import_camt,
)


def create_executed_payment(account, reference=QR_REFERENCE, **slip_values):
    invoice = create_invoice(account, reference=reference, **slip_values)
    payment = create_accepted_payment(account, invoice)
    execute_payment(payment)
    return payment


def import_return(amount="80.00", is_reversal=True, **values):
    details = build_details(amount=amount, **values)
    entry = build_entry(details, amount=amount, is_reversal=is_reversal, text="Account closed")
    import_camt(build_camt(entry))
    refund_returned_payments()


def get_review_reasons():
    return [transaction.review_reason for transaction in list_unmatched_transactions()]


def test_payment_explains_only_one_of_two_equal_debits(account):
    create_executed_payment(account)
    debit = build_entry(build_details(QR_REFERENCE), direction="DBIT")
    import_camt(build_camt(debit, debit))

    reconcile_debits()

    assert get_review_reasons() == ["unexplained_debit"]


def test_debit_of_a_cancelled_payment_waits_for_the_operator(account):
    payment = cancel_payment(account.id, create_accepted_payment(account).id)
    details = build_details(end_to_end_id=payment.id.hex)
    import_camt(build_camt(build_entry(details, direction="DBIT")))

    reconcile_debits()

    assert get_review_reasons() == ["unexplained_debit"]


def test_return_rejects_and_refunds_the_payment(account):
    payment = create_executed_payment(account)

    import_return(reference=QR_REFERENCE)

    assert (payment.status, payment.bank_message) == ("rejected", "Account closed")
    assert account.balance_chf == Decimal("100.00")


def test_end_to_end_id_selects_among_equal_payments(account):
    other_payment = create_executed_payment(create_funded_account("100.00"))
    payment = create_executed_payment(account)

    import_return(reference=QR_REFERENCE, end_to_end_id=payment.id.hex)

    assert (payment.status, other_payment.status) == ("rejected", "executed")


def test_return_that_fits_two_payments_waits_for_the_operator(account):
    create_executed_payment(create_funded_account("100.00"))
    create_executed_payment(account)

    import_return(reference=QR_REFERENCE)

    assert get_review_reasons() == ["unmatched_return"]


def test_amount_alone_does_not_identify_a_returned_payment(account):
    create_executed_payment(account, reference=None, iban=REGULAR_IBAN)

    import_return()

    assert get_review_reasons() == ["unmatched_return"]


def test_assigned_return_rejects_the_payment_of_that_account(account):
    payment = create_executed_payment(account, reference=None, iban=REGULAR_IBAN)
    import_return()

    assign_transaction(list_unmatched_transactions()[0].id, account.id)

    assert (payment.status, account.balance_chf) == ("rejected", Decimal("100.00"))


def test_return_of_a_refunded_payment_refunds_nothing_more(account):
    payment = create_accepted_payment(account)
    reject_payment(payment, "Account closed")

    import_return(end_to_end_id=payment.id.hex)

    assert (account.balance_chf, get_review_reasons()) == (Decimal("100.00"), [])


def test_return_never_matches_a_payment_from_a_linked_bank(account):
    invoice = create_paid_invoice(account, reference=QR_REFERENCE)

    import_return(reference=QR_REFERENCE)

    assert (invoice.status, get_review_reasons()) == ("paid", ["unmatched_return"])


def test_return_of_a_rejected_payment_does_not_fail_its_second_attempt(account):
    invoice = create_invoice(account, reference=QR_REFERENCE)
    reject_payment(create_accepted_payment(account, invoice), "Account blocked")
    execute_payment(create_accepted_payment(account, invoice))

    import_return(reference=QR_REFERENCE)

    assert (invoice.status, get_review_reasons()) == ("paid", ["unmatched_return"])


def test_assigned_return_of_a_refunded_payment_refunds_nothing_more(account):
    invoice = create_invoice(account, reference=QR_REFERENCE)
    reject_payment(create_accepted_payment(account, invoice), "Account blocked")
    create_executed_payment(create_funded_account("100.00"))
    import_return(reference=QR_REFERENCE)

    assign_transaction(list_unmatched_transactions()[0].id, account.id)

    assert account.balance_chf == Decimal("100.00")


def test_return_without_the_reversal_indicator_rejects_the_payment(account):
    payment = create_executed_payment(account)

    import_return(is_reversal=False, end_to_end_id=payment.id.hex)

    assert (payment.status, account.balance_chf) == ("rejected", Decimal("100.00"))


def test_assigned_credit_with_the_amount_of_a_payment_is_a_top_up(account):
    payment = create_executed_payment(account, reference=None, iban=REGULAR_IBAN)
    import_return(is_reversal=False)

    assign_transaction(list_unmatched_transactions()[0].id, account.id)

    assert (payment.status, account.balance_chf) == ("executed", Decimal("100.00"))


def test_return_less_a_fee_waits_for_the_operator(account):
    payment = create_executed_payment(account)

    import_return(amount="75.00", end_to_end_id=payment.id.hex)

    assert (payment.status, get_review_reasons()) == ("executed", ["unmatched_return"])


def test_assigned_return_less_a_fee_rejects_and_refunds_the_whole_payment(account):
    payment = create_executed_payment(account)
    import_return(amount="75.00", end_to_end_id=payment.id.hex)

    assign_transaction(list_unmatched_transactions()[0].id, account.id)

    assert (payment.status, account.balance_chf) == ("rejected", Decimal("100.00"))


def test_return_that_fits_two_payments_of_the_account_cannot_be_assigned_to_it():
    account = create_funded_account("200.00")
    payment = create_executed_payment(account)
    create_executed_payment(account)
    import_return(reference=QR_REFERENCE)

    with pytest.raises(ConflictError, match=str(payment.id)):
        assign_transaction(list_unmatched_transactions()[0].id, account.id)
