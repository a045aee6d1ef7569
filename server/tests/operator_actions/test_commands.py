from datetime import UTC, datetime, timedelta

import pytest

from couvert.accounts.models import Role
from couvert.accounts.queries import get_owner
from couvert.core.clock import get_now
from couvert.core.database import db
from tests.factories.accounts import (
    PASSWORD,
    create_account,
    create_business_account,
    create_client,
    create_member,
    create_user,
    create_user_client,
    get_owner_membership,
)
from tests.factories.incoming import create_message
from tests.support.documents import receive_message
from tests.support.events import capture_event_names
from tests.support.invitations import invite_admin, preview_invitation
from tests.support.mailbox import read_mail_code
from tests.support.web import Browser

EMAIL = "anna@example.ch"
SUSPEND = f"suspend-user {EMAIL} --by mmuster"


@pytest.fixture
def user(app):
    return create_user(EMAIL)


def sign_in(client, password=PASSWORD):
    return client.post("/auth/sign-in", json={"email": EMAIL, "password": password})


def test_suspension_revokes_the_sessions(run_command, user):
    phone = create_user_client(user)

    run_command(SUSPEND)
    run_command(f"reinstate-user {EMAIL} --by mmuster")

    assert phone.get("/me").status_code == 401


def test_suspension_signs_out_open_apps(run_command, user):
    with capture_event_names(user) as event_names:
        run_command(SUSPEND)

    assert event_names == ["session_revoked"]


def test_session_concurrent_with_the_suspension_is_refused(user):
    phone = create_user_client(user)
    user.suspended_at = get_now()
    db.session.commit()

    assert phone.get("/me").status_code == 401


@pytest.mark.parametrize(
    ("password", "expected_code"),
    [(PASSWORD, "login_suspended"), ("not the password", "invalid_credentials")],
)
def test_only_the_right_password_reveals_the_suspension(
    client, run_command, user, password, expected_code
):
    run_command(SUSPEND)

    assert sign_in(client, password).json["code"] == expected_code


def test_web_sign_in_names_the_suspension(client, run_command, user):
    run_command(SUSPEND)
    browser = Browser(client)
    browser.open_url("/web/sign-in")

    browser.submit_form("Sign in", email=EMAIL, password=PASSWORD)

    assert "This login is suspended" in browser.text


def test_password_reset_does_not_end_a_suspension(client, run_command, user):
    run_command(SUSPEND)
    challenge_id = client.post("/auth/password-reset", json={"email": EMAIL}).json["challengeId"]
    body = {"challengeId": challenge_id, "code": read_mail_code(EMAIL), "newPassword": "x" * 10}

    assert client.post("/auth/password-reset/confirm", json=body).json["code"] == "login_suspended"


def test_suspended_user_still_receives_mail(run_command, user):
    account = create_account(user)
    run_command(SUSPEND)

    document = receive_message(account, create_message({"letter.txt": b"A letter"}))

    assert document.account_id == account.id


def test_suspension_revokes_the_invitations_of_the_user(client, run_command, user):
    token = invite_admin(create_account(user), user)

    run_command(SUSPEND)

    assert preview_invitation(client, token).json["code"] == "invitation_revoked"


def test_suspension_keeps_the_invitations_of_other_admins(client, run_command, user):
    account = create_business_account()
    create_member(account, Role.ADMIN, user)
    token = invite_admin(account, get_owner(account.id))

    run_command(SUSPEND)

    assert preview_invitation(client, token).status_code == 200


@pytest.mark.parametrize(("remaining_day_count", "expected_day_count"), [(-3, 7), (20, 20)])
def test_reinstated_user_has_at_least_a_week_to_cancel_a_deletion(
    run_command, user, time_machine, remaining_day_count, expected_day_count
):
    time_machine.move_to(get_now(), tick=False)
    account = create_account(user, deletion_due_at=get_now() + timedelta(days=remaining_day_count))
    run_command(SUSPEND)

    run_command(f"reinstate-user {EMAIL} --by mmuster")

    assert account.deletion_due_at == get_now() + timedelta(days=expected_day_count)


def test_reinstated_user_signs_in(client, run_command, user):
    run_command(SUSPEND)

    run_command(f"reinstate-user {user.id} --by mmuster")

    assert sign_in(client).status_code == 202


def test_postbox_address_identifies_its_owner(run_command, user):
    run_command(f"suspend-user {create_account(user).postbox_email} --by mmuster")

    assert user.suspended_at is not None


def test_unknown_user_is_named(run_command):
    assert "No user has" in run_command(SUSPEND).output


def test_transfer_adds_a_new_owner_and_keeps_the_previous_one_as_admin(run_command, user):
    account = create_business_account()
    previous_owner = get_owner_membership(account)

    run_command(f"transfer-account {account.id} {EMAIL} --by mmuster")

    assert (get_owner(account.id), previous_owner.role) == (user, "admin")


def test_transfer_gives_a_restricted_member_full_access(run_command, user):
    account = create_business_account()
    member = create_member(account, user=user, may_pay_invoices=False, access="read_only")

    run_command(f"transfer-account {account.id} {EMAIL} --by mmuster")

    assert (member.role, member.access, member.may_pay_invoices) == ("owner", "full", True)


def test_new_owner_can_cancel_a_requested_deletion(run_command, user):
    account = create_business_account(deletion_due_at=get_now())

    result = run_command(f"transfer-account {account.id} {EMAIL} --by mmuster")

    assert "deletion is still requested" in result.output
    assert create_client(account, user).delete("/account/deletion").status_code == 200


def test_private_account_is_not_transferred(run_command, user):
    result = run_command(f"transfer-account {create_account().id} {EMAIL} --by mmuster")

    assert (result.exit_code, "is private" in result.output) == (1, True)


def test_log_has_operator_command_and_time(run_command, user, time_machine):
    create_account(user)
    account = create_business_account()
    commands = ["suspend-user", "reinstate-user", "recover-login", f"transfer-account {account.id}"]
    for minute, command in enumerate(commands):
        time_machine.move_to(datetime(2027, 1, 9, 8, minute, tzinfo=UTC), tick=False)
        run_command(f"{command} {EMAIL} --by mmuster")

    assert run_command("list-actions").output.splitlines() == [
        f"2027-01-09T08:00:00+00:00\tmmuster\tsuspend_user\t{user.id}\t-",
        f"2027-01-09T08:01:00+00:00\tmmuster\treinstate_user\t{user.id}\t-",
        f"2027-01-09T08:02:00+00:00\tmmuster\trecover_login\t{user.id}\t-",
        f"2027-01-09T08:03:00+00:00\tmmuster\ttransfer_account\t{user.id}\t{account.id}",
    ]


def test_refused_command_is_not_logged(run_command, user):
    run_command(f"reinstate-user {EMAIL} --by mmuster")

    assert run_command("list-actions").output == ""


def test_command_needs_the_operator_id(run_command, user):
    result = run_command(f"suspend-user {EMAIL}")

    assert (result.exit_code, user.suspended_at) == (2, None)
