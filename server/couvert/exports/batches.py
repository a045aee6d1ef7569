"""Reads rows for a response that is streamed after its request's context has ended."""

from collections.abc import Iterator, Sequence
from itertools import chain
from typing import TypeVar

from flask import current_app
from sqlalchemy import Select

from couvert.core.pagination import OrderColumn, fetch_page
from couvert.core.row_filters import get_row_filters, set_row_filters

BATCH_SIZE = 500

BatchT = TypeVar("BatchT")
RowT = TypeVar("RowT")


def load_in_contexts(batches: Iterator[BatchT]) -> Iterator[BatchT]:
    """Run each step of the generator `batches` under the row filters of the calling request.

    Each step has its own application context, so a slow download holds no database connection.
    """
    create_context, row_filters = current_app.app_context, get_row_filters()

    def load_next_batch() -> BatchT | None:
        with create_context():
            set_row_filters(row_filters)
            return next(batches, None)

    return iter(load_next_batch, None)


def read_in_batches(
    statement: Select[RowT], order_columns: Sequence[OrderColumn]
) -> Iterator[RowT]:
    """Return the detached rows of `statement`. Iterating needs no application context."""
    return chain.from_iterable(load_in_contexts(_fetch_pages(statement, order_columns)))


def _fetch_pages(
    statement: Select[RowT], order_columns: Sequence[OrderColumn]
) -> Iterator[list[RowT]]:
    page = fetch_page(statement, order_columns, None, BATCH_SIZE, descending=False)
    yield page.items
    while page.next_cursor:
        page = fetch_page(statement, order_columns, page.next_cursor, BATCH_SIZE, descending=False)
        yield page.items
