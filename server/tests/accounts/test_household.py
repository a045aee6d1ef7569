from uuid import uuid4

import pytest

from couvert.accounts.models import Plan, RedirectStatus, Role
from tests.factories.accounts import (
    PASSWORD,
    create_account,
    create_client,
    create_member,
    create_user,
    create_user_client,
)
from tests.factories.payments import create_invoice, create_top_up, post_payment
from tests.support.mailbox import list_subjects

EMAIL = "jonas@braendli.example"


@pytest.fixture
def account():
    return create_account(create_user(name="Lena Brändli"), plan=Plan.STANDARD)


def invite_member(client, email=EMAIL, **values):
    return client.post("/members", json={"email": email, "role": "member"} | values)


def test_invitation_has_the_text_for_a_household(account):
    invite_member(create_client(account))

    assert list_subjects(EMAIL) == ["Lena Brändli shares a postbox with you on Couvert"]


def test_fifth_person_is_refused(account):
    client = create_client(account)
    for _ in range(3):
        create_member(account)
    invite_member(client, "mia@braendli.example")

    response = invite_member(client)

    assert (response.json["code"], list_subjects(EMAIL)) == ("household_full", [])


def test_mistyped_fourth_invitation_can_be_corrected(account):
    client, client_id = create_client(account), uuid4()
    for _ in range(3):
        create_member(account)
    invite_member(client, "jonsa@braendli.example", clientId=client_id)

    assert invite_member(client, clientId=client_id).status_code == 201


@pytest.mark.parametrize("path", ["/members", "/account/redirecting"])
def test_admin_can_neither_invite_nor_redirect(account, path):
    admin = create_member(account, Role.ADMIN, create_user(address_verified=True))

    assert create_client(account, admin.user).post(path, json={}).json["code"] == "role_forbidden"


@pytest.mark.parametrize(("is_verified", "expected_status"), [(False, 403), (True, 201)])
def test_paying_needs_the_verified_address_of_the_payer(account, is_verified, expected_status):
    member = create_member(account, user=create_user(address_verified=is_verified))
    create_top_up(account, "80.00")

    response = post_payment(create_client(account, member.user), create_invoice(account))

    assert response.status_code == expected_status


def test_own_private_account_is_listed_before_a_shared_one(account):
    user = create_member(account, user=create_user(name="Zoe Brändli")).user
    create_account(user)

    items = create_user_client(user).get("/accounts").json["items"]

    assert [item["name"] for item in items] == ["Zoe Brändli", "Lena Brändli"]


def test_address_change_of_a_member_leaves_the_redirecting_of_the_owner(account):
    create_client(account).post("/account/redirecting")
    user = create_member(account).user
    create_account(user)
    address = {"street": "Rue du Lac 3", "postcode": "1800", "town": "Vevey"}

    assert create_user_client(user).put("/me/address", json=address).status_code == 200

    assert account.redirect_status is RedirectStatus.REQUESTED


def test_member_is_notified_of_the_deletion(account):
    member = create_member(account)

    create_client(account).post("/account/deletion", json={"password": PASSWORD})

    [subject] = list_subjects(member.user.email)
    assert subject.startswith("The postbox of Lena Brändli will be deleted on")
