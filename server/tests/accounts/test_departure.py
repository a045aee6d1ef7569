from uuid import uuid4

import pytest

from couvert.accounts.invitations import invite_member
from couvert.accounts.models import MemberAccess, Role
from couvert.accounts.ownership import lock_for_new_owner, replace_owner
from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.documents.models import DocumentReminder
from couvert.reminders.document_reminders import list_account_ids_with_due_reminders
from tests.factories.accounts import (
    create_account,
    create_business_account,
    create_client,
    create_member,
)
from tests.factories.documents import create_document
from tests.support.events import capture_events
from tests.support.lock_contention import run_before_commit


@pytest.fixture
def account(app):
    return create_business_account()


@pytest.fixture
def admin(account):
    return create_member(account, Role.ADMIN)


def leave_account(account, user=None):
    return create_client(account, user).delete(f"/me/memberships/{account.id}")


@pytest.mark.parametrize("access", MemberAccess)
@pytest.mark.parametrize("create_joined_account", [create_account, create_business_account])
def test_member_loses_access(create_joined_account, access):
    account = create_joined_account()
    user = create_member(account, access=access).user

    leave_account(account, user)

    assert create_client(account, user).get("/documents").status_code == 404


def test_owner_cannot_leave(account):
    assert leave_account(account).json["code"] == "role_forbidden"


def test_admin_who_concurrently_becomes_the_owner_cannot_leave(account, admin):
    client = create_client(account, admin.user)
    lock_for_new_owner(account.id, admin.user)
    replace_owner(admin)

    response = run_before_commit(lambda: client.delete(f"/me/memberships/{account.id}"))

    assert (response.status_code, admin.status) == (403, "active")


def test_assignments_end(account, admin):
    document = create_document(account, assignee_id=admin.user_id)

    leave_account(account, admin.user)

    assert document.assignee_id is None


def test_reminders_end(account, admin):
    document = create_document(account)
    values = {"due_date": get_today(), "repeats_yearly": False}
    db.session.add(DocumentReminder(document_id=document.id, author_id=admin.user_id, **values))

    leave_account(account, admin.user)

    assert list_account_ids_with_due_reminders() == []


def test_open_invitations_end(account, admin):
    invitation = invite_member(admin, "eva@example.ch", Role.MEMBER, False, uuid4())

    leave_account(account, admin.user)

    assert invitation.status == "revoked"


def test_other_devices_erase_the_account(account, admin):
    with capture_events(admin.user) as events:
        leave_account(account, admin.user)

    assert [event["type"] for event in events] == ["membership_revoked"]
