"""The ids by which a client marks the attempts of one request."""

from uuid import UUID

from sqlalchemy import func, select

from couvert.core.database import db


def lock_client_id(client_id: UUID) -> None:
    """Wait until any running attempt with `client_id` ends. It may have no row to lock yet."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(str(client_id)))))
