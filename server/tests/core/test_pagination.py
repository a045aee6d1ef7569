import pytest
from sqlalchemy import select

from couvert.core.clock import get_now
from couvert.core.errors import InvalidInputError
from couvert.core.pagination import encode_cursor, fetch_page
from couvert.documents.models import Document
from couvert.ledger.movements import list_movements
from tests.factories.accounts import create_account
from tests.factories.documents import create_document


def get_page(cursor=None):
    order_columns = [Document.received_at, Document.id]
    return fetch_page(select(Document), order_columns, cursor, limit=2, descending=True)


def test_rows_with_equal_timestamps_appear_once():
    account, received_at = create_account(), get_now()
    documents = [create_document(account, received_at=received_at) for _ in range(3)]

    first_page = get_page()
    second_page = get_page(first_page.next_cursor)

    expected = sorted(documents, key=lambda document: document.id, reverse=True)
    assert first_page.items + second_page.items == expected


def test_full_last_page_has_no_cursor():
    account = create_account()
    create_document(account)
    create_document(account)

    assert get_page().next_cursor is None


@pytest.mark.parametrize("cursor", ["", "ä", "abc", encode_cursor([1]), encode_cursor(["a", "b"])])
def test_malformed_cursor_is_invalid_input(cursor):
    with pytest.raises(InvalidInputError):
        get_page(cursor)


def test_cursor_with_an_integer_beyond_bigint_is_invalid_input():
    with pytest.raises(InvalidInputError):
        list_movements(create_account().id, encode_cursor(["2027-01-05", 2**63]), limit=2)
