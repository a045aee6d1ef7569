from couvert.accounts.models import Role
from couvert.accounts.queries import get_owner
from tests.factories.accounts import create_business_account, create_client, create_member
from tests.payments.consent_steps import post_completion, visit_consent_page
from tests.support.mailbox import list_subjects


def test_link_is_reported_once_to_the_owner_and_the_admins():
    account = create_business_account()
    admin, member = (create_member(account, role).user for role in (Role.ADMIN, Role.MEMBER))
    client = create_client(account, admin)
    completion = visit_consent_page(client)

    post_completion(client, completion)
    post_completion(client, completion)

    assert [list_subjects(user.email) for user in (get_owner(account.id), admin, member)] == [
        ["A bank was connected"],
        ["A bank was connected"],
        [],
    ]


def test_declined_consent_is_not_reported(account, owner_client):
    post_completion(owner_client, visit_consent_page(owner_client, "decline"))

    assert list_subjects(get_owner(account.id).email) == []


def test_removal_is_reported_once(account, owner_client, bank_account):
    owner_client.delete(f"/bank-accounts/{bank_account.id}")
    owner_client.delete(f"/bank-accounts/{bank_account.id}")

    assert list_subjects(get_owner(account.id).email) == ["A bank account was removed"]
