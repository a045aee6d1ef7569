from uuid import UUID

from couvert.bank_adapters.files.models import find_spool_order
from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.errors import ConflictError
from couvert.payments.gateway import PaymentStatus
from couvert.payments.models import Payment


def request_redelivery(payment_id: UUID) -> None:
    """Let the payment's next poll write its stored file to the spool again.

    Raises:
        ConflictError: Unless the payment has a file and the status `sent`.
    """
    payment = db.session.get(
        Payment, payment_id, with_for_update={"key_share": True}, populate_existing=True
    )
    spool_order = find_spool_order(payment_id)
    if payment is None or spool_order is None:
        raise ConflictError(f"{payment_id} is not an order from the spool")
    if payment.status is not PaymentStatus.SENT:
        raise ConflictError(f"Payment {payment_id} is {payment.status}, not sent")
    spool_order.delivery_id = None
    payment.next_poll_at = get_now()
