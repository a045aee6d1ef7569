"""Alembic's environment. The `alembic` command takes the database from `DATABASE_URL`."""

import os
from typing import Literal

from alembic import context
from sqlalchemy import Enum, NullPool, TypeDecorator, create_engine

from couvert.accounts import models as accounts_models
from couvert.auth import models as auth_models
from couvert.bank_adapters.files import models as spool_models
from couvert.core import models as core_models
from couvert.core.database import Base
from couvert.deletion import models as deletion_models
from couvert.documents import models as documents_models
from couvert.ingestion import models as ingestion_models
from couvert.invoices import models as invoices_models
from couvert.ledger import models as ledger_models
from couvert.operator_actions import models as operator_actions_models
from couvert.partners import models as partners_models
from couvert.payments import models as payments_models
from couvert.payments.ebanking import models as ebanking_models
from couvert.reminders import models as reminders_models
from couvert.subscriptions import models as subscriptions_models

# Importing a module adds its tables to `Base.metadata`.
MODEL_MODULES = (
    accounts_models,
    auth_models,
    core_models,
    deletion_models,
    documents_models,
    ebanking_models,
    ingestion_models,
    invoices_models,
    ledger_models,
    operator_actions_models,
    partners_models,
    payments_models,
    reminders_models,
    spool_models,
    subscriptions_models,
)


def render_item(kind: str, item: object, _: object) -> str | Literal[False]:
    """Render storage types, so that a migration never depends on application code."""
    if kind == "type" and isinstance(item, TypeDecorator):
        return f"sa.{item.impl!r}"
    if kind == "type" and isinstance(item, Enum):
        return f"sa.String(length={item.length})"
    return False


database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
