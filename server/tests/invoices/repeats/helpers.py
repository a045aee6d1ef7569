from datetime import date

from sqlalchemy import select

from couvert.core.database import db
from couvert.invoices.models import Invoice
from tests.factories.payments import REGULAR_IBAN, create_invoice


def create_rent_bill(account, due_date, reference="Flat 3b"):
    due_date = date.fromisoformat(due_date)
    return create_invoice(
        account, amount="1670.00", iban=REGULAR_IBAN, reference=reference, due_date=due_date
    )


def list_created_invoices():
    db.session.rollback()
    statement = select(Invoice).where(Invoice.is_manual).order_by(Invoice.due_date)
    return db.session.scalars(statement).all()
