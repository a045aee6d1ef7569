"""Reads rows for a response that is streamed after its request's context has ended."""

from collections.abc import Iterator, Sequence
from typing import TypeVar

from flask import current_app
from sqlalchemy import Select

from couvert.core.pagination import OrderColumn, fetch_page
from couvert.core.row_filters import get_row_filters

BATCH_SIZE = 500

RowT = TypeVar("RowT")


def read_in_batches(
    statement: Select[RowT], order_columns: Sequence[OrderColumn]
) -> Iterator[RowT]:
    """Return the detached rows of `statement`, under the row filters of the calling request.

    Each batch has its own application context, so a slow download holds no database connection.
    """
    create_context = current_app.app_context
    filtered_statement = statement.options(*get_row_filters())

    def generate_rows() -> Iterator[RowT]:
        cursor = None
        while True:
            with create_context():
                page = fetch_page(
                    filtered_statement, order_columns, cursor, BATCH_SIZE, descending=False
                )
            yield from page.items
            if (cursor := page.next_cursor) is None:
                return

    return generate_rows()
