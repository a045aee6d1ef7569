import pytest

from couvert.core.database import db
from dev.fake_bank.scenarios import expire_consent
from tests.factories.accounts import get_owner_membership
from tests.factories.payments import create_accepted_payment


@pytest.fixture
def payment(account, invoice, bank_account):
    return create_accepted_payment(account, invoice, bank_account)


@pytest.fixture
def blocked_payment(payment, bank_account):
    expire_consent(bank_account)
    return payment


def test_blocked_payment_is_listed_with_the_owner(run_ledger, account, blocked_payment):
    assert run_ledger("list-blocked-payments").output.rstrip().split("\t") == [
        str(blocked_payment.id),
        str(blocked_payment.execution_date),
        "CHF 80.00",
        "pending",
        str(account.id),
        get_owner_membership(account).user.email,
    ]


@pytest.mark.parametrize(
    ("status", "expected"), [("executed", "paid"), ("rejected", "failed"), ("cancelled", "open")]
)
def test_settlement_sets_the_invoice_status(run_ledger, invoice, blocked_payment, status, expected):
    run_ledger("settle-payment", blocked_payment.id, status)

    db.session.rollback()
    assert invoice.status == expected


def test_payment_with_a_valid_consent_cannot_be_settled_manually(run_ledger, payment):
    result = run_ledger("settle-payment", payment.id, "cancelled")

    assert (result.exit_code, payment.status) == (1, "pending")


def test_payment_cannot_be_settled_twice(run_ledger, blocked_payment):
    run_ledger("settle-payment", blocked_payment.id, "executed")

    result = run_ledger("settle-payment", blocked_payment.id, "cancelled")

    assert (result.exit_code, blocked_payment.status) == (1, "executed")


@pytest.mark.parametrize("status", ["rejected", "cancelled"])
def test_paying_again_after_the_settlement_is_a_possible_duplicate(
    run_ledger, owner_client, invoice, blocked_payment, status
):
    run_ledger("settle-payment", blocked_payment.id, status)

    [warning] = owner_client.get(f"/invoices/{invoice.id}").json["warnings"]
    assert (warning["kind"], warning["earlierInvoice"]) == ("possible_duplicate", None)
