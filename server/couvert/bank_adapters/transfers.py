from couvert.payments.gateway import PaymentOrder
from couvert.swiss_payments.address import Party
from couvert.swiss_payments.credit_transfer import CreditTransfer


def build_transfer(order: PaymentOrder) -> CreditTransfer:
    """Return `order` as a transfer whose id is `payment_id.hex`."""
    return CreditTransfer(
        id=order.payment_id.hex,
        creditor=Party(order.creditor_name, order.creditor_address),
        iban=order.iban,
        amount=order.amount,
        currency=order.currency,
        execution_date=order.execution_date,
        reference=order.reference,
        message=order.message,
        ultimate_debtor=order.ultimate_debtor,
    )
