"""Bills of distinct creditors, and the requests that review and pay several invoices."""

from couvert.swiss_payments.iban import create_iban
from tests.factories.payments import build_pay_body, create_invoice

NAME_LETTERS = "cdfghkpqtz"


def create_regular_iban(account_number):
    return create_iban("CH", f"00762{account_number:012}")


def create_bill(account, index, **values):
    """Create an invoice whose creditor and IBAN differ from those of every other `index`."""
    # Names that differ in one letter count as similar, so each digit becomes three letters.
    name = "".join(NAME_LETTERS[int(digit)] * 3 for digit in f"{index:03}")
    defaults = {"creditor_name": name, "iban": create_regular_iban(index), "reference": None}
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
