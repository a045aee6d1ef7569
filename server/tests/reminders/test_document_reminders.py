from datetime import datetime
from functools import partial

import pytest

from couvert.accounts.models import MembershipStatus
from couvert.core.clock import ZURICH, get_now
from couvert.core.database import db
from couvert.documents.models import DocumentStatus
from couvert.reminders.tasks import enqueue_due_reminders, send_reminders
from tests.factories.accounts import (
    create_business_account,
    create_client,
    create_member,
)
from tests.factories.documents import create_document
from tests.factories.incoming import render_letter
from tests.support.concurrency import run_concurrently
from tests.support.documents import (
    change_documents,
    get_detail,
    get_error,
    list_titles,
    put_reminder,
    upload_file,
)
from tests.support.senders import get_mail_body
from tests.support.tasks import run_queued_tasks


@pytest.fixture
def account(time_machine):
    time_machine.move_to(datetime(2027, 1, 9, 12, tzinfo=ZURICH))
    return create_business_account()


@pytest.fixture
def client(account):
    return create_client(account)


@pytest.fixture
def document(account, client):
    """An archived document that the owner has read."""
    document = create_document(account, status=DocumentStatus.ARCHIVED)
    client.post(f"/documents/{document.id}/read")
    return document


@pytest.fixture
def run_beat(time_machine):
    """Run the beat task twice at the given time in Zurich."""

    def run_at(*date_and_time):
        time_machine.move_to(datetime(*date_and_time, tzinfo=ZURICH))
        db.session.commit()
        for _ in range(2):
            enqueue_due_reminders()
            run_queued_tasks()

    return run_at


def test_reminder_is_returned_with_its_document(client, document):
    put_reminder(client, document.id, "2027-01-20", note="Sign the form", repeatsYearly=True)

    assert get_detail(client, document.id)["reminder"] == {
        "dueDate": "2027-01-20",
        "note": "Sign the form",
        "repeatsYearly": True,
        "lastDueDate": None,
    }


def test_another_member_does_not_see_the_reminder(account, client, document):
    put_reminder(client, document.id, "2027-01-20")

    colleague = create_client(account, create_member(account).user)

    assert get_detail(colleague, document.id)["reminder"] is None


def test_today_is_refused(client, document):
    response = put_reminder(client, document.id, "2027-01-09")

    assert response.json["fields"] == {"dueDate": "date_not_in_future"}


def test_document_in_the_trash_takes_no_reminder(account, client):
    document = create_document(account, deleted_at=get_now())

    assert get_error(put_reminder(client, document.id, "2027-01-20")) == (409, "document_in_trash")


def test_nothing_happens_on_the_evening_before(client, document, run_beat, mail_sender):
    put_reminder(client, document.id, "2027-01-20")

    run_beat(2027, 1, 19, 23, 59)

    assert (list_titles(client), mail_sender.messages) == ([], [])


def test_document_returns_as_new_and_unread(client, document, run_beat):
    put_reminder(client, document.id, "2027-01-20")

    run_beat(2027, 1, 20, 0, 1)

    detail = get_detail(client, document.id)
    assert (detail["status"], detail["isUnread"]) == ("new", True)
    assert [event["kind"] for event in detail["history"]] == ["reminder_due"]


def test_document_returns_to_the_top_of_the_postbox(account, client, document, run_beat):
    put_reminder(client, document.id, "2027-01-20")
    create_document(account, title="Later letter")

    run_beat(2027, 1, 20)

    assert list_titles(client) == ["Household policy", "Later letter"]


def test_only_the_author_is_notified_and_only_once(account, document, run_beat, mail_sender):
    author = create_member(account).user
    put_reminder(create_client(account, author), document.id, "2027-01-20")

    run_beat(2027, 1, 20)
    run_beat(2027, 1, 21)

    assert [message["To"] for message in mail_sender.messages] == [author.email]


def test_concurrent_tasks_notify_once(account, client, document, time_machine, mail_sender):
    put_reminder(client, document.id, "2027-01-20")
    time_machine.move_to(datetime(2027, 1, 20, tzinfo=ZURICH))

    run_concurrently([partial(send_reminders, account.id)] * 4)

    run_queued_tasks()
    assert len(mail_sender.messages) == 1


def test_mail_has_neither_title_nor_note(client, document, run_beat, mail_sender):
    put_reminder(client, document.id, "2027-01-20", note="Sign the form")

    run_beat(2027, 1, 20)

    body = get_mail_body(mail_sender.messages[0])
    assert "Household policy" not in body
    assert "Sign the form" not in body


def test_mail_links_to_the_document(account, client, document, run_beat, mail_sender):
    put_reminder(client, document.id, "2027-01-20")

    run_beat(2027, 1, 20)

    expected_path = f"/web/open/accounts/{account.id}/documents/{document.id}"
    assert expected_path in get_mail_body(mail_sender.messages[0])


def test_deadline_is_quoted_but_sets_no_reminder(client):
    text = "<p>Bern, 5. Januar 2027<p>Bitte senden Sie uns das Formular bis 27. Januar 2027 zurück."
    document_id = upload_file(client, render_letter(text), "letter.pdf").json["id"]
    run_queued_tasks()

    detail = get_detail(client, document_id)

    assert (detail["deadlineQuote"]["deadline"], detail["reminder"]) == ("27. Januar 2027", None)


def test_document_returns_although_the_mail_is_off(client, document, run_beat, mail_sender):
    client.patch("/me/notifications", json={"documentReminder": False})
    put_reminder(client, document.id, "2027-01-20")

    run_beat(2027, 1, 20)

    assert (list_titles(client), mail_sender.messages) == (["Household policy"], [])


def test_yearly_reminder_moves_to_its_next_future_date(account, client, document, run_beat):
    put_reminder(client, document.id, "2027-01-20", repeatsYearly=True)

    run_beat(2028, 3, 1)

    reminder = get_detail(create_client(account), document.id)["reminder"]
    assert (reminder["lastDueDate"], reminder["dueDate"]) == ("2028-01-20", "2029-01-20")


def test_sent_reminder_can_be_set_again(client, document, run_beat, mail_sender):
    put_reminder(client, document.id, "2027-01-20")
    run_beat(2027, 1, 20)

    put_reminder(client, document.id, "2027-01-22")
    run_beat(2027, 1, 22)

    assert len(mail_sender.messages) == 2


def test_removed_reminder_is_not_sent(client, document, run_beat):
    put_reminder(client, document.id, "2027-01-20")
    client.delete(f"/documents/{document.id}/reminder")

    run_beat(2027, 1, 20)

    assert list_titles(client) == []


def test_reminder_waits_until_its_document_is_restored(client, document, run_beat, mail_sender):
    put_reminder(client, document.id, "2027-01-20")
    client.post("/trash", json={"documentIds": [document.id]})
    run_beat(2027, 1, 20)
    assert mail_sender.messages == []

    client.post("/trash/restore", json={"documentIds": [document.id]})
    run_beat(2027, 1, 21)

    assert len(mail_sender.messages) == 1


def test_reminder_of_a_former_member_returns_nothing(account, client, document, run_beat):
    member = create_member(account)
    put_reminder(create_client(account, member.user), document.id, "2027-01-20")
    member.status = MembershipStatus.REVOKED

    run_beat(2027, 1, 20)

    assert list_titles(client) == []


def test_sent_reminder_is_listed_until_its_document_is_archived(client, document, run_beat):
    put_reminder(client, document.id, "2027-01-20")
    run_beat(2027, 1, 20)
    assert list_titles(client, "reminders") == ["Household policy"]

    change_documents(client, document, status="archived")

    assert list_titles(client, "reminders") == []
