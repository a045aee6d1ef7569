"""The SQLAlchemy session, the declarative base and the column types that most tables share."""

import logging
from collections.abc import Callable
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from flask_sqlalchemy import SQLAlchemy
from flask_sqlalchemy.session import Session
from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Numeric, Text
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from couvert.core.clock import get_now

logger = logging.getLogger(__name__)

CALLBACKS_KEY = "after_commit_callbacks"
NAMING_CONVENTION = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "pk": "pk_%(table_name)s",
}

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
AccountId = Annotated[UUID, mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))]
CreatedAt = Annotated[datetime, mapped_column(default=get_now)]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            Decimal: Numeric(12, 2),
            StrEnum: Enum(
                StrEnum,
                native_enum=False,
                length=40,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


class CallbackSession(Session):
    """A session that runs the callbacks of `run_after_commit`.

    SQLAlchemy's `after_commit` event is unsuitable, since its listeners cannot query.
    """

    def commit(self) -> None:
        callbacks = self.info.pop(CALLBACKS_KEY, [])
        super().commit()
        for callback in callbacks:
            try:
                callback()
            except Exception:
                # The data is committed, so the caller must report success even when Redis is
                # down. Beat re-enqueues lost tasks, and the app refetches when it reconnects.
                logger.exception("After-commit callback failed")
                self.rollback()

    def rollback(self) -> None:
        self.info.pop(CALLBACKS_KEY, None)
        super().rollback()


db = SQLAlchemy(
    metadata=Base.metadata,
    session_options={"class_": CallbackSession, "expire_on_commit": False},
    engine_options={
        "pool_pre_ping": True,
        "hide_parameters": True,
        "connect_args": {"connect_timeout": 5, "options": "-c timezone=UTC"},
    },
)


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` once the current transaction commits. A rollback discards it."""
    db.session.info.setdefault(CALLBACKS_KEY, []).append(callback)
