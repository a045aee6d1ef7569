from datetime import timedelta
from uuid import uuid4

from couvert.auth.users import find_user_by_email
from couvert.core.clock import get_now
from couvert.core.database import Base, db
from couvert.deletion.tasks import enqueue_due_purges
from tests.factories.accounts import (
    create_account,
    create_business_account,
    create_client,
    create_member,
    create_user,
)
from tests.factories.documents import create_document
from tests.support.events import capture_event_names
from tests.support.mailbox import list_subjects
from tests.support.tasks import run_queued_tasks

EMAIL = "anna@example.ch"


def schedule_login_deletion(user):
    user.deletion_due_at = get_now()
    db.session.commit()


def find_user_after_purges():
    enqueue_due_purges()
    run_queued_tasks()
    return find_user_by_email(EMAIL)


def test_login_is_deleted_together_with_the_only_account():
    owner = create_user(EMAIL)
    create_account(owner, deletion_due_at=get_now())
    schedule_login_deletion(owner)

    assert find_user_after_purges() is None


def test_login_whose_deletion_was_not_requested_stays():
    owner = create_user(EMAIL)
    create_account(owner, deletion_due_at=get_now())

    assert find_user_after_purges() == owner


def test_user_is_notified_of_both_deletions():
    owner = create_user(EMAIL)
    create_account(owner, deletion_due_at=get_now())
    schedule_login_deletion(owner)

    enqueue_due_purges()

    assert list_subjects(EMAIL) == ["Your account was deleted", "Your login was deleted"]


def test_member_is_notified_that_the_business_was_deleted():
    create_member(create_business_account(deletion_due_at=get_now()), user=create_user(EMAIL))

    enqueue_due_purges()

    assert list_subjects(EMAIL) == ["Your account was deleted"]


def test_purge_signs_open_apps_out():
    with capture_event_names(create_user(EMAIL, deletion_due_at=get_now())) as event_names:
        find_user_after_purges()

    assert event_names == ["session_revoked"]


def test_employee_keeps_the_login_without_private_details():
    employee = create_member(create_business_account(), user=create_user(EMAIL)).user
    create_account(employee, deletion_due_at=get_now())

    user = find_user_after_purges()

    assert (user.private_address, user.iso_birth_date, user.address_verified) == (None, None, False)


def test_purge_of_a_business_account_keeps_the_login_of_its_owner():
    owner = create_user(EMAIL, address_verified=True)
    create_business_account(owner, deletion_due_at=get_now())

    assert find_user_after_purges() == owner


def test_login_is_deleted_with_the_last_owned_account(time_machine):
    owner = create_user(EMAIL)
    create_account(owner, deletion_due_at=get_now())
    create_business_account(owner, deletion_due_at=get_now() + timedelta(days=2))
    schedule_login_deletion(owner)
    assert find_user_after_purges() == owner

    time_machine.move_to(get_now() + timedelta(days=2))

    assert find_user_after_purges() is None


def test_login_is_kept_until_its_deletion_is_due():
    user = create_user(EMAIL, deletion_due_at=get_now() + timedelta(days=1))

    assert find_user_after_purges() == user


def test_business_keeps_the_comment_of_a_deleted_login_without_its_name():
    account = create_business_account()
    employee = create_member(account, user=create_user(EMAIL, deletion_due_at=get_now())).user
    document_path = f"/documents/{create_document(account).id}"
    body = {"clientId": uuid4(), "text": "Checked"}
    create_client(account, employee).post(f"{document_path}/comments", json=body)

    find_user_after_purges()

    [comment] = create_client(account).get(document_path).json["comments"]
    assert (comment["text"], comment["authorName"]) == ("Checked", None)


def test_no_foreign_key_blocks_the_deletion_of_a_user():
    keys = [key for table in Base.metadata.sorted_tables for key in table.foreign_keys]

    delete_rules = {key.ondelete for key in keys if key.target_fullname == "users.id"}

    assert delete_rules == {"CASCADE", "SET NULL"}
