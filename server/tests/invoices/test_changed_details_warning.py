from unittest.mock import ANY

import pytest

from tests.factories.accounts import create_business_account, create_client, create_member
from tests.factories.payments import post_payment


@pytest.fixture
def account():
    return create_business_account()


@pytest.fixture
def member(account):
    return create_member(account, may_pay_invoices=False)


def change_amount(client, invoice):
    client.patch(f"/invoices/{invoice.id}", json={"version": invoice.version, "amount": "180.00"})


def test_warning_names_the_member_and_both_values(account, owner_client, invoice, member):
    change_amount(create_client(account, member.user), invoice)

    [warning] = owner_client.get(f"/invoices/{invoice.id}").json["warnings"]

    assert warning["kind"] == "changed_details"
    assert warning["changes"] == [
        {
            "field": "amount",
            "previousValue": "80.00",
            "newValue": "180.00",
            "authorName": member.user.name,
            "changedAt": ANY,
        }
    ]


def test_own_change_causes_no_warning(owner_client, invoice):
    change_amount(owner_client, invoice)

    detail = owner_client.get(f"/invoices/{invoice.id}").json

    assert (detail["invoice"]["amount"], detail["warnings"]) == ("180.00", [])


@pytest.mark.parametrize(("confirmed", "expected"), [([], 409), (["changed_details"], 201)])
def test_pay_needs_the_warning_confirmed(
    account, owner_client, invoice, bank_account, member, confirmed, expected
):
    change_amount(create_client(account, member.user), invoice)

    response = post_payment(owner_client, invoice, bank_account, confirmedWarnings=confirmed)

    assert response.status_code == expected
