import pytest

from couvert.accounts.models import Role
from tests.factories.accounts import (
    create_business_account,
    create_client,
    create_member,
    create_user,
    get_owner_membership,
)
from tests.support.events import capture_events


@pytest.fixture
def account(app):
    return create_business_account()


def invite_member(account):
    create_client(account).post("/members", json={"email": "eva@example.ch", "role": "admin"})


def test_list_orders_by_role_with_invitations_last(account):
    invite_member(account)
    create_member(account, Role.MEMBER)
    admin = create_member(account, Role.ADMIN, create_user(name="Lena Brändli"))

    members = create_client(account, admin.user).get("/members").json["items"]

    assert [(member["name"], member["status"], member["canManage"]) for member in members] == [
        ("Reto Zumbühl", "active", False),
        ("Lena Brändli", "active", False),
        ("Nadia Caflisch", "active", True),
        (None, "invited", True),
    ]


def test_member_sees_a_read_only_list_without_invitations(account):
    invite_member(account)

    members = create_client(account, create_member(account).user).get("/members").json["items"]

    assert [member["canManage"] for member in members] == [False, False]


def test_role_change_leaves_the_payment_switch_unchanged(account):
    member = create_member(account, may_pay_invoices=False)

    create_client(account).patch(f"/members/{member.id}", json={"role": "admin"})

    assert (member.role, member.may_pay_invoices) == ("admin", False)


def test_payment_switch_leaves_the_role_unchanged(account):
    member = create_member(account)

    create_client(account).patch(f"/members/{member.id}", json={"mayPayInvoices": False})

    assert (member.role, member.may_pay_invoices) == ("member", False)


def test_role_change_emits_an_event_to_the_member(account):
    member = create_member(account)

    with capture_events(member.user) as events:
        create_client(account).patch(f"/members/{member.id}", json={"role": "admin"})

    assert [event["type"] for event in events] == ["member_changed", "account_changed"]


def test_member_cannot_become_owner(account):
    member = create_member(account)

    response = create_client(account).patch(f"/members/{member.id}", json={"role": "owner"})

    assert response.json["fields"] == {"role": "invalid"}


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_owner_cannot_be_demoted_or_removed(account, method):
    client = create_client(account, create_member(account, Role.ADMIN).user)
    path = f"/members/{get_owner_membership(account).id}"

    response = client.open(path, method=method, json={"role": "member"})

    assert (response.status_code, response.json["code"]) == (403, "role_forbidden")


def test_admin_cannot_allow_their_own_payments(account):
    admin = create_member(account, Role.ADMIN, may_pay_invoices=False)
    client = create_client(account, admin.user)

    assert client.patch(f"/members/{admin.id}", json={"mayPayInvoices": True}).status_code == 403


def test_revoked_member_no_longer_has_the_account(account):
    member = create_member(account)
    member_client = create_client(account, member.user)

    create_client(account).delete(f"/members/{member.id}")

    assert member_client.get("/accounts").json["items"] == []


def test_repeated_revocation_succeeds(account):
    path = f"/members/{create_member(account).id}"

    assert [create_client(account).delete(path).status_code for _ in range(2)] == [204, 204]
