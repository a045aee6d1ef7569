"""New payments and repeats. Each factory commits."""

from datetime import date
from decimal import Decimal
from uuid import uuid4

from couvert.core.database import db
from couvert.invoices.manual import create_new_payment
from couvert.invoices.models import InvoiceField
from couvert.invoices.repeat_models import RepeatInterval
from couvert.invoices.repeats import start_repeat
from couvert.invoices.templates import Template
from couvert.swiss_payments.currency import Currency
from tests.factories.accounts import get_owner_membership
from tests.factories.payments import REGULAR_IBAN

RENT = {
    "creditorName": "Immobiliare Ceresiana SA",
    "creditorTown": "Lugano",
    "creditorCountry": "CH",
    "iban": REGULAR_IBAN,
    "reference": "Flat 3b",
    "amount": "1670.00",
    "currency": "CHF",
}


def post_new_payment(client, **values):
    return client.post("/invoices", json=RENT | {"clientId": str(uuid4())} | values)


def create_manual_invoice(account, **values):
    """Create an open invoice with the details `RENT`; `values` overrides them by API name."""
    details = {InvoiceField(name): value for name, value in (RENT | values).items()}
    details[InvoiceField.AMOUNT] = Decimal(details[InvoiceField.AMOUNT])
    details[InvoiceField.CURRENCY] = Currency(details[InvoiceField.CURRENCY])
    invoice = create_new_payment(
        get_owner_membership(account), uuid4(), details, Template({}), None
    )
    db.session.commit()
    return invoice


def create_repeat(account, invoice, next_due_date, interval="monthly", **settings):
    settings["interval"] = RepeatInterval(interval)
    settings["next_due_date"] = date.fromisoformat(str(next_due_date))
    repeat = start_repeat(get_owner_membership(account), invoice.id, settings)
    db.session.commit()
    return repeat
