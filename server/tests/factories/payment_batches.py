"""Bills of distinct creditors, and the requests that review and pay several invoices."""

from couvert.swiss_payments.iban import is_valid_iban
from tests.factories.payments import build_pay_body, create_invoice


def create_iban(account_number):
    """Return a valid Swiss IBAN that is not a QR-IBAN."""
    candidates = (f"CH{digits:02}00762{account_number:012}" for digits in range(2, 99))
    return next(filter(is_valid_iban, candidates))


def create_bill(account, index, **values):
    """Create an invoice whose creditor and IBAN differ from those of every other `index`."""
    name = " ".join(f"{letter * 3}{position}" for position, letter in enumerate(f"{index:03}"))
    name = name.translate(str.maketrans("0123456789", "cdfghkpqtz"))
    defaults = {"creditor_name": name, "iban": create_iban(index), "reference": None}
    return create_invoice(account, **defaults | values)


def post_review(client, invoices):
    return client.post("/payments/review", json={"invoiceIds": [item.id for item in invoices]})


def build_batch_body(invoices, bank_account=None, **values):
    return {
        "payments": [
            build_pay_body(invoice, bank_account, invoiceId=str(invoice.id), **values)
            for invoice in invoices
        ]
    }
