import re
from datetime import datetime

import pytest

from couvert.auth.passwords import verify_password
from couvert.core.clock import ZURICH
from couvert.core.config import get_settings
from couvert.core.letters import Letter, SpoolLetterSender
from tests.factories.accounts import (
    PASSWORD,
    create_account,
    create_business_account,
    create_user,
    create_user_client,
)
from tests.support.events import capture_event_names
from tests.support.invitations import invite_admin, preview_invitation
from tests.support.mailbox import (
    get_wrong_code,
    list_letters,
    list_subjects,
    read_last_letter,
    read_last_mail,
    read_mail_code,
)
from tests.support.web import Browser

OLD_EMAIL = "anna@example.ch"
NEW_EMAIL = "anna@keller.example"
NEW_PASSWORD = "a completely new password"
START_TIME = datetime(2027, 1, 9, 15, 0, tzinfo=ZURICH)
FIRST_VALID_TIME = datetime(2027, 1, 17, 0, 0, tzinfo=ZURICH)


@pytest.fixture
def user(app, time_machine):
    time_machine.move_to(START_TIME)
    user = create_user(OLD_EMAIL)
    create_account(user)
    return user


@pytest.fixture
def start_recovery(run_command, user):
    """Return a function that runs the command and returns the code of its letter."""

    def run_recovery_command():
        run_command(f"recover-login {OLD_EMAIL} --by mmuster")
        return re.search(r"\w{4}(-\w{4}){3}", read_last_letter())[0]

    return run_recovery_command


@pytest.fixture
def letter_code(start_recovery):
    return start_recovery()


@pytest.fixture
def usable_code(letter_code, time_machine):
    time_machine.move_to(FIRST_VALID_TIME)
    return letter_code


@pytest.fixture
def browser(client):
    return Browser(client)


def submit_credentials(browser, letter_code, email=NEW_EMAIL, password=NEW_PASSWORD):
    browser.open_url("/web/recovery")
    browser.submit_form("Continue", letter_code=letter_code, email=email, password=password)


def recover_login(browser, letter_code):
    submit_credentials(browser, letter_code)
    browser.submit_form("Confirm", code=read_mail_code(NEW_EMAIL))


def read_stop_path():
    return re.search(r"/web/recovery/stop/\w+", read_last_mail(OLD_EMAIL))[0]


@pytest.mark.usefixtures("letter_code")
def test_letter_is_marked_for_personal_delivery_to_the_verified_address():
    text = read_last_letter()

    assert list_letters()[0].is_personal
    assert "Personal delivery only · Do not redirect" in text
    assert "Lindmattweg 12" in text
    assert "Valid from 17.01.2027 until 15.02.2027" in text


def test_spool_names_a_personal_letter(tmp_path):
    SpoolLetterSender(tmp_path).send_letter(Letter("Anna Keller", b"%PDF", is_personal=True))

    assert len(list(tmp_path.glob("*-personal.pdf"))) == 1


def test_user_without_a_verified_address_gets_no_letter(run_command):
    create_user(OLD_EMAIL)

    result = run_command(f"recover-login {OLD_EMAIL} --by mmuster")

    assert (result.exit_code, list_letters()) == (1, [])
    assert "invite an employee again" in result.output


def test_mailbox_and_open_apps_are_notified(user, start_recovery):
    with capture_event_names(user) as event_names:
        start_recovery()

    assert event_names == ["profile_changed"]
    assert list_subjects(OLD_EMAIL) == ["The recovery of your login has started"]
    assert create_user_client(user).get("/me").json["recoveryUsableFrom"] == (
        "2027-01-16T23:00:00+00:00"
    )


def test_recovery_replaces_address_and_password(user, browser, usable_code):
    recover_login(browser, f" {usable_code.lower().replace('-', ' ')} ")

    assert browser.heading == "Your login is recovered"
    assert user.email == NEW_EMAIL
    assert verify_password(NEW_PASSWORD, user.password_hash)


def test_recovery_revokes_every_session(user, browser, usable_code):
    phone = create_user_client(user)

    recover_login(browser, usable_code)

    assert phone.get("/me").status_code == 401


def test_recovery_revokes_the_invitations_of_the_login(client, user, browser, usable_code):
    token = invite_admin(create_business_account(user), user)

    recover_login(browser, usable_code)

    assert preview_invitation(client, token).json["code"] == "invitation_revoked"


def test_recovery_ends_a_reset_code_in_the_previous_mailbox(client, browser, usable_code):
    challenge = client.post("/auth/password-reset", json={"email": OLD_EMAIL}).json
    body = {"challengeId": challenge["challengeId"], "code": read_mail_code(OLD_EMAIL)}

    recover_login(browser, usable_code)

    response = client.post("/auth/password-reset/confirm", json=body | {"newPassword": "x" * 10})
    assert response.json["code"] == "code_expired"


def test_email_change_does_not_end_a_recovery(user, browser, usable_code):
    phone, email = create_user_client(user), "intruder@example.ch"
    challenge = phone.post("/me/email", json={"email": email, "password": PASSWORD}).json
    body = {"challengeId": challenge["challengeId"], "code": read_mail_code(email)}
    assert phone.post("/me/email/confirm", json=body).json["email"] == email

    recover_login(browser, usable_code)

    assert user.email == NEW_EMAIL


def test_recovery_does_not_end_a_suspension(client, run_command, browser, usable_code):
    run_command(f"suspend-user {OLD_EMAIL} --by mmuster")

    recover_login(browser, usable_code)

    response = client.post("/auth/sign-in", json={"email": NEW_EMAIL, "password": NEW_PASSWORD})
    assert response.json["code"] == "login_suspended"


def test_repeated_confirmation_reports_the_success(browser, usable_code):
    submit_credentials(browser, usable_code)
    code_page, code = browser.page, read_mail_code(NEW_EMAIL)
    browser.submit_form("Confirm", code=code)
    browser.page = code_page

    browser.submit_form("Confirm", code=code)

    assert browser.heading == "Your login is recovered"


def test_wrong_mail_code_changes_nothing(user, browser, usable_code):
    submit_credentials(browser, usable_code)

    browser.submit_form("Confirm", code=get_wrong_code(read_mail_code(NEW_EMAIL)))

    assert "This code is wrong" in browser.text
    assert (user.email, verify_password(PASSWORD, user.password_hash)) == (OLD_EMAIL, True)


@pytest.mark.parametrize(
    ("time", "expected_text"),
    [
        (datetime(2027, 1, 16, 23, 59, tzinfo=ZURICH), "not valid yet"),
        (datetime(2027, 2, 15, 23, 59, tzinfo=ZURICH), "Confirm your new address"),
        (datetime(2027, 2, 16, 0, 0, tzinfo=ZURICH), "has expired"),
    ],
)
def test_code_works_only_on_the_days_in_the_letter(
    browser, letter_code, time_machine, time, expected_text
):
    time_machine.move_to(time)

    submit_credentials(browser, letter_code)

    assert expected_text in browser.text


def test_code_works_once(browser, usable_code):
    recover_login(browser, usable_code)

    submit_credentials(browser, usable_code, "other@example.ch")

    assert "This code was used" in browser.text


def test_new_letter_replaces_the_code(browser, usable_code, start_recovery):
    start_recovery()

    submit_credentials(browser, usable_code)

    assert "This code is wrong" in browser.text


@pytest.mark.parametrize(
    ("values", "expected_text"),
    [({"email": "anna@"}, "valid e-mail address"), ({"password": "short"}, "10 to 128")],
)
def test_invalid_credentials_are_named(browser, usable_code, values, expected_text):
    submit_credentials(browser, usable_code, **values)

    assert expected_text in browser.text


def test_address_of_another_login_gets_no_code(browser, usable_code):
    create_user(NEW_EMAIL)

    submit_credentials(browser, usable_code)

    assert browser.heading == "Confirm your new address"
    assert list_subjects(NEW_EMAIL) == ["This address already has a Couvert login"]


def test_link_in_the_mail_stops_the_recovery(browser, usable_code):
    browser.open_url(read_stop_path())
    browser.submit_form("Stop the recovery")
    assert browser.heading == "The recovery is stopped"

    submit_credentials(browser, usable_code)

    assert "was stopped" in browser.text


def test_opening_the_link_alone_stops_nothing(user, browser, usable_code):
    browser.open_url(read_stop_path())

    recover_login(browser, usable_code)

    assert user.email == NEW_EMAIL


def test_link_reports_a_completed_recovery(browser, usable_code):
    stop_path = read_stop_path()
    recover_login(browser, usable_code)

    browser.open_url(stop_path)

    assert browser.heading == "The recovery is already complete"


def test_session_stops_a_recovery_that_awaits_its_mail_code(user, browser, usable_code):
    submit_credentials(browser, usable_code)

    create_user_client(user).delete("/me/recovery")
    browser.submit_form("Confirm", code=read_mail_code(NEW_EMAIL))

    assert "nothing was changed" in browser.text
    assert user.email == OLD_EMAIL


@pytest.mark.usefixtures("letter_code")
def test_operator_is_notified_of_a_stop(user):
    create_user_client(user).delete("/me/recovery")

    assert list_subjects(get_settings().operator_email) == [
        f"Login recovery stopped: user {user.id}"
    ]
