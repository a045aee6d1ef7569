"""Conditions that SQLAlchemy adds to every ORM statement of the current application context."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from uuid import UUID

from flask import g
from sqlalchemy import ARRAY, ColumnElement, Select, Uuid, any_, event, literal, true
from sqlalchemy.orm import Mapped, ORMExecuteState
from sqlalchemy.orm.interfaces import ORMOption

from couvert.core.database import CallbackSession, db


def set_row_filters(filters: Sequence[ORMOption]) -> None:
    # Unlike the session, `g` lasts until a streamed response has ended.
    g.row_filters = filters


def get_row_filters() -> Sequence[ORMOption]:
    filters: Sequence[ORMOption] = g.get("row_filters", ())
    return filters


@contextmanager
def include_hidden_rows() -> Iterator[None]:
    """Suspend the filters, as a block or a decorator. The caller must reveal no hidden row."""
    filters = get_row_filters()
    set_row_filters(())
    try:
        yield
    finally:
        set_row_filters(filters)


def match_visible_ids(column: Mapped[UUID], id_query: Select[UUID]) -> ColumnElement[bool]:
    """Return the condition that `column` is in the filtered result of `id_query`.

    It is for the subquery of a `with_expression` option, which SQLAlchemy does not filter. Without
    filters, it is true and `id_query` is not executed.
    """
    if not get_row_filters():
        return true()
    return column == any_(literal(db.session.scalars(id_query).all(), ARRAY(Uuid)))


@event.listens_for(CallbackSession, "do_orm_execute")
def _add_row_filters(state: ORMExecuteState) -> None:
    if filters := get_row_filters():
        state.statement = state.statement.options(*filters)
