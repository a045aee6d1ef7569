"""Alembic's environment. The `alembic` command takes the database from `DATABASE_URL`."""

import os
from typing import Literal

from alembic import context
from sqlalchemy import Enum, NullPool, TypeDecorator, create_engine

from couvert.core.database import Base
from couvert.core.discovery import import_feature_modules


def render_item(kind: str, item: object, _: object) -> str | Literal[False]:
    """Render storage types, so that a migration never depends on application code."""
    if kind == "type" and isinstance(item, TypeDecorator):
        return f"sa.{item.impl!r}"
    if kind == "type" and isinstance(item, Enum):
        return f"sa.String(length={item.length})"
    return False


import_feature_modules("models")
database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
