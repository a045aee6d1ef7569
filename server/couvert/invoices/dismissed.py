"""Reads dismissed invoices, which the functions of `queries` omit."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select

from couvert.core.database import db
from couvert.invoices.models import Invoice


def list_dismissed_invoices(document_id: UUID) -> Sequence[Invoice]:
    statement = select(Invoice).where(Invoice.document_id == document_id, Invoice.is_dismissed)
    return db.session.scalars(statement.order_by(Invoice.slip_index)).all()


def find_dismissed_ids(invoice_ids: Collection[UUID]) -> set[UUID]:
    statement = select(Invoice.id).where(Invoice.id.in_(invoice_ids), Invoice.is_dismissed)
    return set(db.session.scalars(statement))
