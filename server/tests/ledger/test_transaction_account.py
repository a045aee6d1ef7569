from decimal import Decimal

import pytest

from couvert.extraction.file_types import FileType
from couvert.extraction.pipeline import extract_document
from couvert.ledger.movements import (
    find_unbalanced_account_ids,
    pay_out_balance,
    refund_payment,
)
from couvert.payments.cancellation import cancel_payment
from tests.factories.accounts import create_account, create_client
from tests.factories.payments import create_payment

INSTRUCTIONS_PATH = "/transaction-account/top-up-instructions"
SLIP_PATH = "/transaction-account/top-up-slip"


def get_reference(client):
    return client.get(INSTRUCTIONS_PATH).json["reference"]


def test_movements_are_signed_and_ordered_latest_first(account, owner_client):
    cancel_payment(account.id, create_payment(account).id)

    items = owner_client.get("/transaction-account/movements").json["items"]

    assert [(item["kind"], item["amount"], item["creditorName"]) for item in items] == [
        ("refund", "80.00", "Aarlicht Energie AG"),
        ("payment", "-80.00", "Aarlicht Energie AG"),
        ("topup", "100.00", None),
    ]


def test_movement_links_to_its_invoice(account, owner_client):
    payment = create_payment(account)

    item = owner_client.get("/transaction-account/movements").json["items"][0]

    assert item["invoiceId"] == str(payment.invoice_id)


def test_movement_does_not_link_to_a_dismissed_invoice(account, owner_client):
    payment = create_payment(account)
    owner_client.post(f"/payments/{payment.id}/cancel")
    owner_client.post(f"/invoices/{payment.invoice_id}/dismiss", json={"archiveDocument": False})

    item = owner_client.get("/transaction-account/movements").json["items"][0]

    assert (item["kind"], item["invoiceId"]) == ("refund", None)


def test_second_refund_of_a_payment_changes_nothing(account):
    payment = create_payment(account)

    refund_payment(account.id, payment.id)
    refund_payment(account.id, payment.id)

    assert account.balance_chf == Decimal("100.00")


def test_payout_empties_the_balance_with_a_movement(account):
    assert pay_out_balance(account.id) == Decimal("100.00")
    assert (account.balance_chf, find_unbalanced_account_ids()) == (Decimal("0.00"), [])


def test_personal_reference_is_stable(owner_client):
    assert get_reference(owner_client) == get_reference(owner_client)


def test_accounts_have_different_references(owner_client):
    assert get_reference(owner_client) != get_reference(create_client(create_account()))


def test_shared_slip_is_a_qr_bill_with_the_personal_reference(owner_client):
    [slip] = extract_document(owner_client.get(SLIP_PATH).data, FileType.PDF).slips

    assert (slip.iban, slip.amount) == ("CH0331990000471100815", None)
    assert slip.reference == get_reference(owner_client)


@pytest.mark.parametrize("path", [INSTRUCTIONS_PATH, SLIP_PATH])
def test_topping_up_needs_a_verified_address(path):
    client = create_client(create_account(address_verified=False))

    assert client.get(path).json["code"] == "address_not_verified"
