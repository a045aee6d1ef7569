"""Records the SQL statements that the server executes."""

from contextlib import contextmanager

from sqlalchemy import event

from couvert.core.database import db


@contextmanager
def record_statements():
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
