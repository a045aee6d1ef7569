import pytest

from couvert.accounts import identifiers
from couvert.accounts.queries import find_account_by_postbox_email, find_account_by_redirect_code
from tests.factories.accounts import create_account


@pytest.mark.parametrize(
    ("account_name", "expected_name"),
    [
        ("Anna Keller", "anna.keller"),
        ("Özlem Müller-D’Amélie", "oezlem.mueller.d.amelie"),
        ("Huber & Söhne AG.", "huber.soehne.ag"),
        ("Genossenschaft für nachhaltiges Wohnen", "genossenschaft.fuer.nachhaltiges"),
        ("…", "postbox"),
    ],
)
def test_postbox_address_starts_with_the_ascii_name(account_name, expected_name):
    local_part = identifiers.issue_postbox_email(account_name).partition("@")[0]

    assert local_part.rpartition(".")[0] == expected_name


def test_postbox_address_is_never_issued_twice(monkeypatch):
    suffixes = iter(["k7m2x9", "k7m2x9", "p4q8r2"])
    monkeypatch.setattr(identifiers, "generate_token", lambda *_arguments: next(suffixes))
    identifiers.issue_postbox_email("Anna Keller")

    assert identifiers.issue_postbox_email("Anna Keller") == "anna.keller.p4q8r2@couvert.example"


def test_postbox_lookup_ignores_letter_case():
    account = create_account()

    assert find_account_by_postbox_email(account.postbox_email.upper()) == account


def test_redirect_code_lookup_ignores_letter_case_and_separators():
    account = create_account(redirect_code="K7M2X9PQ")

    assert find_account_by_redirect_code(" k7m2-x9pq") == account
