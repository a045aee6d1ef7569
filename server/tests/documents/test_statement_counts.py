import pytest

from couvert.documents.models import DocumentStatus
from tests.factories.accounts import create_member
from tests.factories.documents import create_document, create_partner, create_tag
from tests.factories.payments import create_invoice
from tests.support.documents import list_items, post_comment, search_items
from tests.support.statements import record_statements


@pytest.fixture(autouse=True)
def documents_with_every_relation(account, client):
    for number, status in enumerate([DocumentStatus.NEW, DocumentStatus.ARCHIVED] * 4):
        document = create_document(
            account,
            status=status,
            sender_partner=create_partner(account, f"Partner {number}"),
            assignee=create_member(account).user,
            tags=[create_tag(account, f"Tag {number}")],
        )
        create_invoice(account, document)
        post_comment(client, document.id, "Checked")


@pytest.mark.parametrize("view", ["postbox", "archive"])
def test_list_page_takes_at_most_eight_statements(client, view):
    with record_statements() as statements:
        items = list_items(client, view)

    assert len(items) == 4
    assert len(statements) <= 8


def test_search_takes_at_most_eight_statements(client):
    with record_statements() as statements:
        items = search_items(client, "checked")

    assert len(items) == 8
    assert len(statements) <= 8
