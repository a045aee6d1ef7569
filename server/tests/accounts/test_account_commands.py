import pytest

from couvert.accounts.models import Plan, RedirectStatus
from tests.factories.accounts import create_account, create_user
from tests.support.mailbox import list_subjects


@pytest.fixture
def account(app):
    return create_account(
        create_user("anna@example.ch"),
        plan=Plan.STANDARD,
        redirect_status=RedirectStatus.REQUESTED,
        redirect_code="K7M2X9PQ",
    )


def run_command(app, arguments):
    return app.test_cli_runner().invoke(args=f"accounts {arguments}", catch_exceptions=False)


def test_find_lists_the_accounts_of_a_user(app, account):
    result = run_command(app, "find Anna@example.ch")

    assert result.output == f"{account.id}\tAnna Keller\tstandard\towner\n"


def test_list_shows_only_requests_with_their_address(app, account):
    create_account(plan=Plan.STANDARD, redirect_status=RedirectStatus.ACTIVE)

    result = run_command(app, "list-redirect-requests")

    assert result.output == "K7M2X9PQ\tAnna Keller\tLindmattweg 12, 8049 Zürich\n"


@pytest.mark.parametrize("column", ["id", "postbox_email", "redirect_code"])
def test_activation_accepts_each_identifier(app, account, column):
    run_command(app, f"activate-redirecting {getattr(account, column)}")

    assert account.redirect_status == "active"


def test_activation_notifies_the_owner(app, account):
    run_command(app, "activate-redirecting K7M2X9PQ")

    assert list_subjects("anna@example.ch") == ["Mail redirecting is active"]


def test_activation_needs_a_request(app):
    result = run_command(app, f"activate-redirecting {create_account(plan=Plan.STANDARD).id}")

    assert result.output == "Error: Redirecting is off, expected requested\n"


def test_unknown_identifier_is_named(app):
    result = run_command(app, "activate-redirecting X9")

    assert result.output == "Error: No account has the id, postbox address or redirect code 'X9'\n"
