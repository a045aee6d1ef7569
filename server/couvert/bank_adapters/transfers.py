from couvert.core.clock import get_today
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
        # After an outage the execution date can be past, which a bank may reject.
        execution_date=max(order.execution_date, get_today()),
        reference=order.reference,
        message=order.message,
        ultimate_debtor=order.ultimate_debtor,
    )
