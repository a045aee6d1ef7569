"""Lets the caller of a long extraction run other work between two pages."""

from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from typing import TypeVar

ItemT = TypeVar("ItemT")

_callback: ContextVar[Callable[[], None]] = ContextVar("yield_callback", default=lambda: None)


@contextmanager
def call_at_yield_points(callback: Callable[[], None]) -> Iterator[None]:
    token = _callback.set(callback)
    try:
        yield
    finally:
        _callback.reset(token)


def add_yield_points(items: Iterable[ItemT]) -> Iterator[ItemT]:
    """Iterate `items`, and call the callback before each of them but the first."""
    for index, item in enumerate(items):
        if index > 0:
            _callback.get()()
        yield item
