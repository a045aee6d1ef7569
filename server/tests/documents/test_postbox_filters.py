from datetime import timedelta

from couvert.accounts.queries import get_owner
from couvert.core.clock import get_now, get_today
from couvert.documents.models import DocumentStatus
from tests.factories.accounts import create_client, create_member
from tests.factories.documents import create_document
from tests.support.documents import list_items, list_titles, put_reminder


def create_reminded_document(account, client, title, day_count, **columns):
    document = create_document(account, title=title, **columns)
    put_reminder(client, document.id, (get_today() + timedelta(days=day_count)).isoformat())
    return document


def test_unread_lists_the_unopened_documents_of_the_postbox(account, client):
    create_document(account, title="Unread")
    create_document(account, title="Archived", status=DocumentStatus.ARCHIVED)
    client.post(f"/documents/{create_document(account, title='Opened').id}/read")

    assert list_titles(client, "unread") == ["Unread"]


def test_assigned_lists_the_users_documents_of_the_postbox(account, client):
    owner = get_owner(account.id)
    create_document(account, title="Mine", assignee=owner)
    create_document(account, title="Archived", assignee=owner, status=DocumentStatus.ARCHIVED)
    create_document(account, title="Theirs", assignee=create_member(account).user)

    items = list_items(client, "assigned")

    assert [(item["title"], item["isAssignedToMe"]) for item in items] == [("Mine", True)]


def test_reminders_include_the_archive_and_start_with_the_soonest(account, client):
    create_reminded_document(account, client, "Soon", 2, status=DocumentStatus.ARCHIVED)
    create_reminded_document(account, client, "Later", 30)
    create_document(account, title="Without a reminder")

    assert list_titles(client, "reminders") == ["Soon", "Later"]


def test_reminders_continue_after_their_cursor(account, client):
    create_reminded_document(account, client, "Soon", 2)
    create_reminded_document(account, client, "Later", 30)
    cursor = client.get("/documents?view=reminders&limit=1").json["nextCursor"]

    page = client.get("/documents", query_string={"view": "reminders", "cursor": cursor}).json

    assert [item["title"] for item in page["items"]] == ["Later"]


def test_reminders_omit_the_trash(account, client):
    document = create_reminded_document(account, client, "Deleted", 2)
    client.post("/trash", json={"documentIds": [document.id]})

    assert list_titles(client, "reminders") == []


def test_reminders_omit_those_of_other_members(account, client):
    colleague = create_client(account, create_member(account).user)
    create_reminded_document(account, colleague, "Theirs", 2)

    assert list_titles(client, "reminders") == []


def test_account_with_one_member_has_no_assigned_count(client):
    assert client.get("/documents/unread-count").json["assignedCount"] is None


def test_assigned_count_covers_the_postbox(account, client):
    owner = get_owner(account.id)
    create_document(account, assignee=owner)
    create_document(account, assignee=owner, deleted_at=get_now())
    create_document(account, assignee=create_member(account).user)

    assert client.get("/documents/unread-count").json["assignedCount"] == 1
