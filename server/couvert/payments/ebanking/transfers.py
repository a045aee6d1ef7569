"""The payment details of an invoice, in the form that both file formats are written from."""

from datetime import date
from uuid import uuid4

from couvert.invoices.models import Invoice
from couvert.swiss_payments.address import Address, Party
from couvert.swiss_payments.credit_transfer import CreditTransfer


def build_transfer(invoice: Invoice, execution_date: date) -> CreditTransfer:
    """`invoice` must have no field error."""
    assert invoice.iban
    assert invoice.amount
    assert invoice.currency
    return CreditTransfer(
        id=uuid4().hex,
        creditor=Party(invoice.creditor_name, invoice.creditor_address),
        iban=invoice.iban,
        amount=invoice.amount,
        currency=invoice.currency,
        execution_date=execution_date,
        reference=invoice.reference,
        message=invoice.message,
        ultimate_debtor=Party(invoice.debtor_name, invoice.debtor_address or Address()),
    )
