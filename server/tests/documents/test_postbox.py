from datetime import UTC, datetime

from couvert.documents.models import DocumentStatus
from tests.factories.accounts import (
    create_account,
    create_business_account,
    create_client,
    create_member,
)
from tests.factories.documents import create_document
from tests.support.documents import list_items, list_titles, post_comment, upload_file


def get_unread_count(client):
    return client.get("/documents/unread-count").json["count"]


def test_postbox_lists_the_newest_document_first(account, client):
    create_document(account, title="March", received_at=datetime(2026, 3, 1, tzinfo=UTC))
    create_document(account, title="May", received_at=datetime(2026, 5, 1, tzinfo=UTC))
    create_document(account, title="April", received_at=datetime(2026, 4, 1, tzinfo=UTC))

    assert list_titles(client) == ["May", "April", "March"]


def test_postbox_leaves_out_other_accounts(client):
    create_document(create_account())

    assert list_titles(client) == []


def test_pages_cover_documents_of_the_same_instant_once(account, client):
    for title in "abc":
        create_document(account, title=title, received_at=datetime(2026, 3, 1, tzinfo=UTC))

    first_page = client.get("/documents?limit=2").json
    last_page = client.get("/documents", query_string={"cursor": first_page["nextCursor"]}).json

    items = first_page["items"] + last_page["items"]
    assert sorted(item["title"] for item in items) == ["a", "b", "c"]
    assert last_page["nextCursor"] is None


def test_row_counts_its_comments(account, client):
    document = create_document(account)
    post_comment(client, document.id, "First")
    post_comment(client, document.id, "Second")

    assert list_items(client)[0]["commentCount"] == 2


def test_unread_state_is_per_user():
    account = create_business_account()
    owner_client = create_client(account)
    member_client = create_client(account, create_member(account).user)

    owner_client.post(f"/documents/{create_document(account).id}/read")

    assert list_items(owner_client)[0]["isUnread"] is False
    assert list_items(member_client)[0]["isUnread"] is True


def test_own_upload_is_not_unread(client):
    upload_file(client)

    assert get_unread_count(client) == 0


def test_unread_count_covers_only_the_postbox(account, client):
    create_document(account)
    create_document(account, status=DocumentStatus.ARCHIVED)
    client.delete(f"/documents/{create_document(account).id}")

    assert get_unread_count(client) == 1


def test_title_stays_text_in_the_download_header(account, client):
    document = create_document(account, title='../Prämie"\r\nSet-Cookie: a=b')

    response = client.get(f"/documents/{document.id}/file")

    assert response.headers["Content-Disposition"] == (
        "attachment; filename*=UTF-8''_Pr%C3%A4mie_%20Set-Cookie_%20a%3Db.pdf"
    )
