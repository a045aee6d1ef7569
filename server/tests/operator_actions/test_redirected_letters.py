import pytest

from couvert.core.config import get_settings
from couvert.core.database import db
from couvert.ingestion.scanning_centre import ScannedLetter, deliver_letter
from couvert.operator_actions.recovery import find_open_recovery
from tests.factories.accounts import create_account, create_user
from tests.factories.incoming import render_letter, scan_pdf
from tests.support.mailbox import list_letters, list_subjects
from tests.support.tasks import run_queued_tasks


@pytest.fixture
def user(app):
    return create_user("anna@example.ch")


@pytest.fixture
def account(user, run_command):
    """Return the private account of a user with an open recovery."""
    account = create_account(user)
    run_command(f"recover-login {user.id} --by mmuster")
    return account


def redirect_letter(account, pdf):
    deliver_letter(ScannedLetter(account.redirect_code, "2027-000417"), pdf, "letter.pdf")
    db.session.commit()
    run_queued_tasks()


def test_scanned_recovery_letter_stops_the_recovery(user, account):
    redirect_letter(account, scan_pdf(list_letters()[-1].pdf))

    assert find_open_recovery(user.id) is None


def test_operator_is_notified_of_a_redirected_recovery_letter(user, account):
    redirect_letter(account, list_letters()[-1].pdf)

    assert list_subjects(get_settings().operator_email) == [
        f"Recovery letter redirected: user {user.id}"
    ]


def test_other_letter_leaves_the_recovery_open(user, account):
    redirect_letter(account, render_letter())

    assert find_open_recovery(user.id) is not None


def test_letter_in_another_account_leaves_the_recovery_open(user, account):
    redirect_letter(create_account(), list_letters()[-1].pdf)

    assert find_open_recovery(user.id) is not None
