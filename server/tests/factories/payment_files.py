"""Requests that export invoices for the user's own e-banking."""

from uuid import uuid4

from couvert.core.database import db
from couvert.core.translations import Language
from couvert.payments.ebanking import creation

DEBTOR_IBAN = "CH5604835012345678009"


def build_export_body(*invoices, **values):
    """Return the JSON body of a valid export; `values` overrides its fields."""
    return {
        "clientId": str(uuid4()),
        "invoiceIds": [str(invoice.id) for invoice in invoices],
        "debtorIban": DEBTOR_IBAN,
    } | values


def post_payment_file(client, *invoices, **values):
    return client.post("/payment-files", json=build_export_body(*invoices, **values))


def post_qr_bills(client, *invoices):
    return client.post("/payment-files/qr-bills", json=build_export_body(*invoices))


def download_file(client, export_response):
    return client.get(f"/payment-files/{export_response.json['id']}")


def create_payment_file(membership, invoice):
    request = creation.ExportRequest(uuid4(), [invoice.id], DEBTOR_IBAN)
    payment_file = creation.create_payment_file(membership, request, Language.EN)
    db.session.commit()
    return payment_file
