"""The operator sets TRANSACTION_ACCOUNT_ENABLED to false while a balance is CHF 100.00."""

import pytest

from couvert.payments.cancellation import cancel_payment
from tests.factories.camt import build_camt, build_details, build_entry
from tests.factories.payments import (
    create_bank_account,
    create_invoice,
    create_payment,
    import_camt,
    post_payment,
)
from tests.support.file_bank import run_ledger_command
from tests.support.ledger import get_result


@pytest.fixture
def payment(account):
    return create_payment(account)


@pytest.fixture
def disabled(settings, monkeypatch):
    monkeypatch.setattr(settings, "transaction_account_enabled", False)


@pytest.mark.usefixtures("disabled")
def test_payment_from_the_balance_is_refused(account, owner_client):
    response = post_payment(owner_client, create_invoice(account))

    assert response.json["fields"] == {"sourceType": "transaction_account_disabled"}


@pytest.mark.usefixtures("disabled")
def test_payment_from_a_linked_bank_is_accepted(account, owner_client):
    response = post_payment(owner_client, create_invoice(account), create_bank_account(account))

    assert response.status_code == 201


@pytest.mark.usefixtures("disabled")
@pytest.mark.parametrize("resource", ["top-up-instructions", "top-up-slip"])
def test_top_up_is_refused(owner_client, resource):
    response = owner_client.get(f"/transaction-account/{resource}")

    assert (response.status_code, response.json["code"]) == (409, "transaction_account_disabled")


@pytest.mark.usefixtures("disabled")
def test_account_keeps_its_balance(owner_client):
    [item] = owner_client.get("/accounts").json["items"]

    assert (item["isTransactionAccountEnabled"], item["balanceChf"]) == (False, "100.00")


def test_earlier_payment_is_still_refunded(account, payment, disabled):
    cancel_payment(account.id, payment.id)

    assert get_result(account) == ("100.00", [])


@pytest.mark.usefixtures("disabled")
def test_late_top_up_is_still_credited(account, reference):
    import_camt(build_camt(build_entry(build_details(reference))))

    assert get_result(account) == ("180.00", [])


@pytest.mark.usefixtures("disabled")
def test_operator_pays_out_a_listed_balance(app, account):
    account_id, _owner_email, balance = run_ledger_command("list-balances").output.split()

    app.test_cli_runner().invoke(args=["deletion", "record-payout", account_id, balance])

    assert (balance, run_ledger_command("list-balances").output) == ("100.00", "")
