import pytest

from couvert.accounts.queries import get_owner
from couvert.auth.users import find_user_by_email
from couvert.core.config import get_settings
from tests.access.scenario import Scenario
from tests.factories.accounts import create_business_account


@pytest.mark.parametrize(
    ("path", "build_body"),
    [
        ("/auth/register/confirm", Scenario.request_registration_code),
        ("/invitations/join", Scenario.invite_new_address),
    ],
)
def test_new_login_records_the_accepted_terms(client, monkeypatch, path, build_body):
    account = create_business_account()
    scenario = Scenario(account, get_owner(account.id))
    monkeypatch.setattr(get_settings(), "terms_version", "2027-03")

    client.post(path, json=build_body(scenario))

    user = find_user_by_email(scenario.new_email)
    assert user.terms_version == "2027-03"
    assert user.terms_accepted_at.date() == user.created_at.date()
