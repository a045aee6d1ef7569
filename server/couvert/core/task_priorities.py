"""The order in which a worker takes the tasks of a queue."""

from enum import IntEnum

from sqlalchemy import Select, func, select

from couvert.core.database import Base, db

SMALL_BACKLOG_SIZE = 3
LARGE_BACKLOG_SIZE = 20


class Priority(IntEnum):
    """The four priority levels of Celery's Redis transport."""

    URGENT = 0
    NORMAL = 3
    LOW = 6
    BULK = 9


def choose_priority(backlog: Select[Base]) -> Priority:
    """Return the priority for new work of an account whose waiting rows `backlog` selects.

    The work of an account with a large backlog waits for that of all others.
    """
    rows = backlog.limit(LARGE_BACKLOG_SIZE).subquery()
    row_count = db.session.scalars(select(func.count()).select_from(rows)).one()
    if row_count < SMALL_BACKLOG_SIZE:
        return Priority.NORMAL
    return Priority.LOW if row_count < LARGE_BACKLOG_SIZE else Priority.BULK
