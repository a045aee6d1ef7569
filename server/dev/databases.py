"""Creates and drops databases on the PostgreSQL server of `DATABASE_URL`."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from dev.settings import get_database_url


def build_database_url(database_name: str) -> str:
    url = make_url(get_database_url()).set(database=database_name)
    return url.render_as_string(hide_password=False)


def create_database_if_missing(database_name: str) -> None:
    with connect_to_server() as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))


def drop_database(database_name: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with connect_to_server() as connection:
        connection.execute(statement.format(sql.Identifier(database_name)))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, empty database, and drop it afterwards."""
    database_name = f"couvert_test_{uuid4().hex[:12]}"
    create_database_if_missing(database_name)
    try:
        yield build_database_url(database_name)
    finally:
        drop_database(database_name)


def connect_to_server() -> psycopg.Connection:
    return psycopg.connect(build_database_url("postgres"), autocommit=True, connect_timeout=5)
