from datetime import timedelta
from uuid import uuid4

import pytest

from couvert.auth.passwords import verify_password
from couvert.auth.users import find_user_by_email
from couvert.core.clock import get_now
from couvert.core.translations import Language
from tests.factories.accounts import (
    PASSWORD,
    create_account,
    create_business_account,
    create_client,
    create_member,
    create_user,
    create_user_client,
)
from tests.support.mailbox import list_subjects, read_invitation_token

EMAIL = "nadia@lindhorn.example"


@pytest.fixture
def account(app):
    return create_business_account()


def invite_member(account, **changes):
    body = {"email": EMAIL, "role": "member"} | changes
    return create_client(account).post("/members", json=body)


def preview_invitation(client, token=None):
    body = {"token": token or read_invitation_token(EMAIL)}
    return client.post("/invitations/preview", json=body)


def join_account(client, **changes):
    form = {"name": "Nadia Caflisch", "password": "another password", "language": "it"} | changes
    return client.post("/invitations/join", json={"token": read_invitation_token(EMAIL), **form})


def accept_invitation(user):
    body = {"token": read_invitation_token(EMAIL)}
    return create_user_client(user).post("/invitations/accept", json=body)


def test_preview_shows_the_business_and_the_role(client, account):
    invite_member(account, email=" Nadia@Lindhorn.example ", role="admin")

    assert preview_invitation(client).json == {
        "access": "full",
        "accountType": "business",
        "accountName": "Atelier Lindhorn GmbH",
        "role": "admin",
        "email": "nadia@lindhorn.example",
        "hasLogin": False,
    }


def test_invitee_joins_with_only_the_business_account(client, account):
    invite_member(account)

    token = join_account(client).json["token"]

    accounts = client.get("/accounts", headers={"Authorization": f"Bearer {token}"}).json["items"]
    assert [item["name"] for item in accounts] == ["Atelier Lindhorn GmbH"]


@pytest.mark.parametrize(
    ("changes", "expected_permissions"),
    [
        ({}, ["change_content", "manage_directory", "view_all_mail"]),
        ({"access": "assigned", "mayPayInvoices": True}, ["change_content", "pay_invoices"]),
        ({"access": "read_only", "mayPayInvoices": True}, ["view_all_mail"]),
    ],
)
def test_user_with_login_accepts_with_the_invited_permissions(
    account, changes, expected_permissions
):
    invite_member(account, **changes)

    assert accept_invitation(create_user(EMAIL)).json["permissions"] == expected_permissions


def test_invitation_never_changes_a_password(client, account):
    user = create_user(EMAIL)
    invite_member(account)

    assert join_account(client).json["code"] == "invitation_requires_sign_in"
    assert verify_password(PASSWORD, user.password_hash)


def test_user_with_another_address_cannot_accept(account):
    invite_member(account)

    assert accept_invitation(create_user()).json["code"] == "invitation_email_mismatch"


def test_invitation_is_single_use(client, account):
    invite_member(account)
    join_account(client)

    assert join_account(client).json["code"] == "invitation_used"


def test_invitation_expires_after_seven_days(client, account, time_machine):
    invite_member(account)

    time_machine.move_to(get_now() + timedelta(days=7))

    assert join_account(client).json["code"] == "invitation_expired"


def test_revoked_invitation_cannot_be_used(client, account):
    member_id = invite_member(account).json["id"]

    create_client(account).delete(f"/members/{member_id}")

    assert join_account(client).json["code"] == "invitation_revoked"


def test_resend_renews_an_expired_invitation(client, account, time_machine):
    member_id = invite_member(account).json["id"]
    time_machine.move_to(get_now() + timedelta(days=8))

    create_client(account).post(f"/members/{member_id}/resend-invitation")

    assert join_account(client).status_code == 201


def test_resend_invalidates_the_previous_link(client, account):
    member_id = invite_member(account).json["id"]
    previous_token = read_invitation_token(EMAIL)

    create_client(account).post(f"/members/{member_id}/resend-invitation")

    assert preview_invitation(client, previous_token).json["code"] == "invitation_not_found"


def test_second_invitation_of_an_address_replaces_the_first(account):
    invite_member(account)
    invite_member(account, role="admin")

    members = create_client(account).get("/members").json["items"]

    assert [member["role"] for member in members] == ["owner", "admin"]


def test_active_member_cannot_be_invited(account):
    create_member(account, user=create_user(EMAIL))

    assert invite_member(account).json["fields"] == {"email": "already_member"}


def test_revoked_member_can_be_invited_again(account):
    member = create_member(account, user=create_user(EMAIL))
    create_client(account).delete(f"/members/{member.id}")

    invite_member(account)

    assert accept_invitation(member.user).status_code == 200


def test_mail_is_in_the_language_of_an_invitee_with_login(account):
    create_user(EMAIL, language=Language.FR)

    invite_member(account)

    assert list_subjects(EMAIL) == ["Rejoignez Atelier Lindhorn GmbH sur Couvert"]


def test_repeated_invitation_sends_one_link(account):
    client_id = uuid4()

    statuses = [invite_member(account, clientId=client_id).status_code for _ in range(2)]

    assert (statuses, len(list_subjects(EMAIL))) == ([201, 201], 1)


def test_repeated_invitation_withdraws_the_link_to_a_mistyped_address(client, account):
    client_id, mistyped_email = uuid4(), "nadja@lindhorn.example"
    invite_member(account, clientId=client_id, email=mistyped_email)

    invite_member(account, clientId=client_id)

    response = preview_invitation(client, read_invitation_token(mistyped_email))
    assert response.json.get("code") == "invitation_revoked"


def test_repeated_resend_sends_one_new_link(account):
    path = f"/members/{invite_member(account).json['id']}/resend-invitation"
    body = {"clientId": uuid4()}

    statuses = [create_client(account).post(path, json=body).status_code for _ in range(2)]

    assert (statuses, len(list_subjects(EMAIL))) == ([200, 200], 2)


def test_repeated_join_signs_in(client, account):
    invite_member(account)
    client_id = uuid4()
    join_account(client, clientId=client_id)

    token = join_account(client, clientId=client_id).json["token"]

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).json["email"] == EMAIL


def test_repeated_join_applies_a_corrected_name(client, account):
    invite_member(account)
    client_id = uuid4()
    join_account(client, clientId=client_id, name="Nadia Calfisch")

    join_account(client, clientId=client_id, name="Nadia Caflisch")

    assert create_client(account).get("/members").json["items"][1]["name"] == "Nadia Caflisch"


def test_name_in_a_repeated_join_needs_a_new_verification(client, account):
    invite_member(account)
    client_id = uuid4()
    join_account(client, clientId=client_id)
    user = find_user_by_email(EMAIL)
    create_account(user)

    join_account(client, clientId=client_id, name="Reto Zumbühl")

    assert create_user_client(user).get("/me").json["addressVerified"] is False


def test_repeated_join_needs_the_same_password(client, account):
    invite_member(account)
    client_id = uuid4()
    join_account(client, clientId=client_id)

    response = join_account(client, clientId=client_id, password="a third password")

    assert response.json["code"] == "invitation_used"


def test_repeated_acceptance_returns_the_account(account):
    user = create_user(EMAIL)
    invite_member(account)
    accept_invitation(user)

    assert accept_invitation(user).json["id"] == str(account.id)


def test_revoked_member_cannot_repeat_the_acceptance(account):
    user = create_user(EMAIL)
    member_id = invite_member(account).json["id"]
    accept_invitation(user)

    create_client(account).delete(f"/members/{member_id}")

    assert accept_invitation(user).json["code"] == "invitation_revoked"
