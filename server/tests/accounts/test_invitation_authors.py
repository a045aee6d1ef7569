import pytest
from sqlalchemy import update

from couvert.accounts.errors import AccountNotFoundError
from couvert.accounts.invitations import invite_member
from couvert.accounts.models import Membership, MembershipStatus, Role
from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.deletion.login_purge import purge_login
from tests.factories.accounts import (
    create_business_account,
    create_client,
    create_member,
    get_owner_membership,
)
from tests.support.mailbox import read_invitation_token

EMAIL = "second.address@example.ch"


@pytest.fixture
def admin(app):
    return create_member(create_business_account(), Role.ADMIN)


def create_invitation(author):
    invitation = invite_member(author, EMAIL, Role.ADMIN, may_pay_invoices=True)
    db.session.commit()
    return invitation


def get_link_error(client):
    body = {"token": read_invitation_token(EMAIL)}
    return client.post("/invitations/preview", json=body).json.get("code")


@pytest.mark.parametrize("method", ["DELETE", "PATCH"], ids=["revoked", "demoted"])
def test_invitation_ends_when_its_author_stops_being_an_admin(client, admin, method):
    create_invitation(admin)

    owner_client = create_client(admin.account)
    owner_client.open(f"/members/{admin.id}", method=method, json={"role": "member"})

    assert get_link_error(client) == "invitation_revoked"


def test_invitation_ends_with_the_login_of_its_author(client, admin):
    admin.user.deletion_due_at = get_now()
    create_invitation(admin)

    purge_login(admin.user_id)
    db.session.commit()

    assert get_link_error(client) == "invitation_revoked"


def test_invitation_stays_when_its_author_may_no_longer_pay(client, admin):
    create_invitation(admin)

    create_client(admin.account).patch(f"/members/{admin.id}", json={"mayPayInvoices": False})

    assert get_link_error(client) is None


def test_invitation_of_another_author_stays(client, admin):
    create_invitation(get_owner_membership(admin.account))

    create_client(admin.account).delete(f"/members/{admin.id}")

    assert get_link_error(client) is None


def test_invitation_without_a_recorded_author_ends_with_any_admin(client, admin):
    create_invitation(get_owner_membership(admin.account)).inviter_id = None

    create_client(admin.account).delete(f"/members/{admin.id}")

    assert get_link_error(client) == "invitation_revoked"


def test_admin_who_is_revoked_during_the_request_cannot_invite(admin):
    revocation = update(Membership).filter_by(id=admin.id).values(status=MembershipStatus.REVOKED)
    db.session.execute(revocation, execution_options={"synchronize_session": False})

    with pytest.raises(AccountNotFoundError):
        create_invitation(admin)
