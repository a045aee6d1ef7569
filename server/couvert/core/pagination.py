"""Keyset pagination. A cursor holds the sort values of the last row of the previous page."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeAlias, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute
from sqlalchemy.sql.elements import ColumnElement

from couvert.core.database import db
from couvert.core.errors import CommonFieldError, InvalidInputError

ItemT = TypeVar("ItemT")
OrderColumn: TypeAlias = ColumnElement[Any] | InstrumentedAttribute[Any]  # Any: types differ.
BigInt = Annotated[int, Field(ge=-(2**63), lt=2**63)]


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def fetch_page(
    statement: Select[ItemT],
    order_columns: Sequence[OrderColumn],
    cursor: str | None,
    limit: int,
    descending: bool,
) -> Page[ItemT]:
    """Return up to `limit` rows of `statement` that follow `cursor`.

    `order_columns` must be non-null and, together, unique.

    Raises:
        InvalidInputError: If `cursor` does not match `order_columns`.
    """
    ordered = apply_cursor(statement, order_columns, cursor, descending)
    rows = db.session.execute(ordered.add_columns(*order_columns).limit(limit + 1)).all()
    next_cursor = encode_cursor(rows[limit - 1][1:]) if len(rows) > limit else None
    return Page([row[0] for row in rows[:limit]], next_cursor)


SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])  # Any: every row type is accepted.


def apply_cursor(
    statement: SelectT, order_columns: Sequence[OrderColumn], cursor: str | None, descending: bool
) -> SelectT:
    """Order `statement` by `order_columns`, and restrict it to the rows that follow `cursor`."""
    if cursor is not None:
        sort_key = tuple_(*order_columns)
        values = decode_cursor(cursor, order_columns)
        statement = statement.where(sort_key < values if descending else sort_key > values)
    return statement.order_by(
        *(column.desc() if descending else column.asc() for column in order_columns)
    )


def encode_cursor(sort_values: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(list(sort_values))).decode()


def decode_cursor(cursor: str, order_columns: Sequence[OrderColumn]) -> tuple[object, ...]:
    try:
        values = TypeAdapter(list[str | int]).validate_json(base64.urlsafe_b64decode(cursor))
        return tuple(
            _parse_sort_value(value, column.type.python_type)
            for column, value in zip(order_columns, values, strict=True)
        )
    except ValueError as error:
        raise InvalidInputError(
            "cursor is not a nextCursor of this list", fields={"cursor": CommonFieldError.INVALID}
        ) from error


def _parse_sort_value(value: str | int, python_type: type) -> object:
    return TypeAdapter(BigInt if python_type is int else python_type).validate_python(value)
