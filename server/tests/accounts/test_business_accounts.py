from uuid import uuid4

import pytest

from couvert.accounts.models import Account, Role
from couvert.core.database import db
from tests.factories.accounts import (
    create_account,
    create_business_account,
    create_client,
    create_member,
)

ADDRESS = {"street": "Werkgasse 4", "postcode": "3018", "town": "Bern"}


def post_business_account(client, name="Atelier Lindhorn GmbH", **changes):
    return client.post("/accounts", json={"name": name, "address": ADDRESS} | changes)


def test_creator_owns_the_new_account_on_the_starter_plan():
    account = post_business_account(create_client(create_account())).json

    assert (account["type"], account["plan"], account["role"]) == ("business", "starter", "owner")


def test_creation_needs_a_verified_address():
    response = post_business_account(create_client(create_account(address_verified=False)))

    assert (response.status_code, response.json["code"]) == (403, "address_not_verified")


def test_repeated_creation_returns_the_first_account():
    client = create_client(create_account())
    body = {"clientId": uuid4(), "name": "Velowerk AG", "address": ADDRESS}

    first, second = (client.post("/accounts", json=body).json for _ in range(2))

    assert second["id"] == first["id"]


def test_repeated_creation_applies_a_corrected_name():
    client, client_id = create_client(create_account()), uuid4()
    first_id = post_business_account(client, "Velowrek", clientId=client_id).json["id"]

    account = post_business_account(client, "Velowerk", clientId=client_id).json

    assert (account["id"], account["name"]) == (first_id, "Velowerk")
    assert account["postboxEmail"].startswith("velowerk.")


def test_repeated_creation_applies_a_corrected_address():
    client, client_id = create_client(create_account()), uuid4()
    post_business_account(client, clientId=client_id, address=ADDRESS | {"town": "Bren"})

    account_id = post_business_account(client, clientId=client_id).json["id"]

    assert db.session.get_one(Account, account_id).business_address.town == "Bern"


def test_repeated_creation_refuses_the_name_of_another_business():
    client, client_id = create_client(create_account()), uuid4()
    post_business_account(client, "Velowerk")
    post_business_account(client, "Velowrek", clientId=client_id)

    response = post_business_account(client, "Velowerk", clientId=client_id)

    assert response.json["fields"] == {"name": "business_name_taken"}


def test_second_business_with_the_same_name_is_refused():
    client = create_client(create_account())
    post_business_account(client)

    assert post_business_account(client).json["fields"] == {"name": "business_name_taken"}


def test_list_has_the_private_account_first_and_then_businesses_by_name():
    client = create_client(create_account())
    post_business_account(client, "Velowerk AG")
    post_business_account(client, "aare design")

    names = [account["name"] for account in client.get("/accounts").json["items"]]

    assert names == ["Anna Keller", "aare design", "Velowerk AG"]


def test_business_membership_needs_no_address_verification():
    account = create_business_account()
    client = create_client(account, create_member(account).user)

    assert client.get("/accounts").json["items"][0]["needsAddressVerification"] is False


@pytest.mark.parametrize(
    ("role", "may_pay_invoices", "expected_permissions"),
    [
        (
            Role.MEMBER,
            True,
            [
                "block_senders",
                "change_content",
                "manage_directory",
                "pay_invoices",
                "view_all_mail",
            ],
        ),
        (Role.MEMBER, False, ["change_content", "manage_directory", "view_all_mail"]),
        (
            Role.ADMIN,
            False,
            [
                "block_senders",
                "change_content",
                "edit_account",
                "manage_bank_accounts",
                "manage_directory",
                "manage_members",
                "manage_plan",
                "manage_redirecting",
                "purge_documents",
                "replace_postbox_address",
                "view_all_mail",
            ],
        ),
    ],
)
def test_account_lists_the_permissions_of_the_member(role, may_pay_invoices, expected_permissions):
    account = create_business_account()
    member = create_member(account, role, may_pay_invoices=may_pay_invoices)

    response = create_client(account, member.user).get("/accounts")

    assert response.json["items"][0]["permissions"] == expected_permissions
