from functools import partial

import pytest
from sqlalchemy.exc import IntegrityError

from couvert.accounts.models import MembershipStatus, Role
from couvert.accounts.ownership import lock_for_new_owner, replace_owner
from couvert.auth.users import lock_user
from couvert.core.clock import get_now
from couvert.core.database import db
from tests.factories.accounts import (
    PASSWORD,
    create_account,
    create_business_account,
    create_client,
    create_member,
    create_user,
    get_owner_membership,
)
from tests.support.lock_contention import run_before_commit
from tests.support.mailbox import list_subjects


@pytest.fixture
def account(app):
    return create_business_account()


@pytest.fixture
def owner(account):
    return get_owner_membership(account)


@pytest.fixture
def admin(account):
    return create_member(account, Role.ADMIN, may_pay_invoices=False)


def prepare_handover(account, member, password=PASSWORD):
    """Return a function that sends the request as the current owner."""
    body = {"memberId": member.id, "password": password}
    return partial(create_client(account).post, "/account/handover", json=body)


def hand_over(account, member, password=PASSWORD):
    return prepare_handover(account, member, password)()


def start_concurrent_handover(member):
    lock_for_new_owner(member.account_id, member.user)
    replace_owner(member)


def test_owner_and_admin_exchange_roles(account, owner, admin):
    response = hand_over(account, admin)

    assert (response.json["role"], owner.role, admin.role) == ("admin", "admin", "owner")


def test_new_owner_may_pay(account, admin):
    hand_over(account, admin)

    assert admin.may_pay_invoices


def test_both_owners_are_notified(account, owner, admin):
    hand_over(account, admin)

    assert [list_subjects(member.user.email) for member in (owner, admin)] == [
        ["Atelier Lindhorn GmbH has a new owner"]
    ] * 2


def test_wrong_password_changes_nothing(account, admin):
    response = hand_over(account, admin, "not the password")

    assert (response.json["fields"], admin.role) == ({"password": "wrong_password"}, "admin")


@pytest.mark.parametrize(
    "columns", [{"role": Role.MEMBER}, {"role": Role.ADMIN, "status": MembershipStatus.REVOKED}]
)
def test_only_an_active_admin_can_become_the_owner(account, columns):
    response = hand_over(account, create_member(account, **columns))

    assert response.json["code"] == "new_owner_unavailable"


@pytest.mark.parametrize("column", ["suspended_at", "deletion_due_at"])
def test_admin_whose_login_is_ending_cannot_become_the_owner(account, column):
    admin = create_member(account, Role.ADMIN, create_user(**{column: get_now()}))

    assert hand_over(account, admin).json["code"] == "new_owner_unavailable"


def test_private_account_cannot_be_handed_over():
    account = create_account()

    assert hand_over(account, create_member(account, Role.ADMIN)).status_code == 403


def test_pending_deletion_must_be_cancelled_first(account, admin):
    create_client(account).post("/account/deletion", json={"password": PASSWORD})

    assert hand_over(account, admin).json["code"] == "deletion_pending"


def test_previous_owner_can_delete_their_login(account, owner, admin):
    hand_over(account, admin)

    response = create_client(account, owner.user).post("/me/deletion", json={"password": PASSWORD})

    assert response.status_code == 200


def test_second_of_two_concurrent_handovers_is_refused(account, admin):
    other_admin = create_member(account, Role.ADMIN)
    send_request = prepare_handover(account, other_admin)
    start_concurrent_handover(admin)

    response = run_before_commit(send_request)

    assert (response.status_code, admin.role, other_admin.role) == (403, "owner", "admin")


def test_concurrent_deletion_request_of_the_previous_owner_is_refused(account, admin):
    client = create_client(account)
    start_concurrent_handover(admin)

    response = run_before_commit(
        lambda: client.post("/account/deletion", json={"password": PASSWORD})
    )

    assert (response.status_code, account.deletion_due_at) == (403, None)


def test_concurrent_login_deletion_of_the_admin_prevents_the_handover(account, admin):
    send_request = prepare_handover(account, admin)
    lock_user(admin.user)
    admin.user.deletion_due_at = get_now()

    assert run_before_commit(send_request).json["code"] == "new_owner_unavailable"


def test_database_refuses_a_second_owner(admin):
    admin.role = Role.OWNER

    with pytest.raises(IntegrityError, match="uq_memberships_owner"):
        db.session.flush()
