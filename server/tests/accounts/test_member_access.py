import pytest

from couvert.accounts.models import MemberAccess, MembershipStatus, Role
from tests.factories.accounts import (
    create_business_account,
    create_client,
    create_member,
    create_user_client,
)
from tests.factories.documents import create_document
from tests.factories.payments import create_invoice
from tests.support.documents import get_detail, list_titles
from tests.support.mailbox import read_invitation_token


@pytest.fixture
def account():
    return create_business_account()


def update_member(member, **body):
    return create_client(member.account).patch(f"/members/{member.id}", json=body)


def test_change_of_access_applies_to_the_next_request(account):
    member = create_member(account)
    client = create_client(account, member.user)
    create_document(account)

    update_member(member, access="assigned")

    assert list_titles(client) == []


@pytest.mark.parametrize(
    ("previous_access", "access", "expected_version"),
    [("full", "assigned", 1), ("assigned", "assigned", 0), ("full", "read_only", 0)],
)
def test_visibility_version_increases_when_documents_become_hidden(
    account, previous_access, access, expected_version
):
    member = create_member(account, access=MemberAccess(previous_access))

    update_member(member, access=access)

    assert member.visibility_version == expected_version


def test_returning_member_gets_a_new_visibility_version(account):
    user = create_member(account, status=MembershipStatus.REVOKED).user
    invitation = {"email": user.email, "role": "member", "access": "assigned"}
    create_client(account).post("/members", json=invitation)

    response = create_user_client(user).post(
        "/invitations/accept", json={"token": read_invitation_token(user.email)}
    )

    assert response.json["visibilityVersion"] == 1


def test_promotion_gives_full_access(account):
    member = create_member(account, access=MemberAccess.ASSIGNED)

    assert update_member(member, role="admin").json["access"] == "full"


def test_admin_cannot_have_limited_access(account):
    response = update_member(create_member(account, Role.ADMIN), access="read_only")

    assert (response.status_code, response.json["fields"]) == (422, {"access": "invalid"})


def test_read_only_access_switches_paying_off(account):
    member = create_member(account, may_pay_invoices=True)

    assert update_member(member, access="read_only").json["mayPayInvoices"] is False


def test_invoice_offers_a_read_only_member_no_action(account):
    member = create_member(account, access=MemberAccess.READ_ONLY)
    invoice = create_invoice(account)

    detail = create_client(account, member.user).get(f"/invoices/{invoice.id}").json

    assert [name for name, value in detail.items() if name.startswith("can") and value] == []


def test_read_only_member_may_delete_no_document(account):
    member = create_member(account, access=MemberAccess.READ_ONLY)
    document = create_document(account)

    assert get_detail(create_client(account, member.user), document.id)["mayDelete"] is False
