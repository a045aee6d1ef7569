"""The payment methods of `BankGateway` for the collection account."""

import logging
from dataclasses import dataclass
from datetime import datetime, time
from uuid import uuid4

from couvert.bank_adapters.files.models import SpoolOrder, find_spool_order
from couvert.bank_adapters.files.spool import PaymentSpool
from couvert.bank_adapters.transfers import build_transfer
from couvert.core.clock import ZURICH, get_now
from couvert.core.database import db
from couvert.payments.errors import BankUnavailableError
from couvert.payments.gateway import PaymentNotice, PaymentOrder, PaymentStatus, StatusReport
from couvert.swiss_payments.business_days import get_previous_business_day
from couvert.swiss_payments.credit_transfer import InvalidTransferError, validate_transfer
from couvert.swiss_payments.pain001 import build_pain001

logger = logging.getLogger(__name__)

# For a payment that another adapter has submitted. Writing a file for it could pay it twice.
FOREIGN_ORDER_REPORT = StatusReport(PaymentStatus.PENDING, notice=PaymentNotice.OUTCOME_UNKNOWN)


@dataclass(frozen=True)
class FileBankGateway:
    """Keeps an order pending until its cut-off, and then delivers it to `spool`.

    It never reports a final status: the import of the bank's files settles the payment. Its
    changes are committed with the report, in the caller's transaction.

    Attributes:
        cut_off_time: In Europe/Zurich, on the last business day before the execution date.
    """

    spool: PaymentSpool
    cut_off_time: time
    debtor_name: str
    debtor_iban: str

    def create_payment(self, order: PaymentOrder) -> StatusReport:
        if order.is_from_other_adapter:
            return FOREIGN_ORDER_REPORT
        try:
            validate_transfer(build_transfer(order))
        except InvalidTransferError as error:
            logger.warning("Payment %s is not a valid transfer: %s", order.payment_id, error)
            return StatusReport(PaymentStatus.REJECTED)
        spool_order = find_spool_order(order.payment_id)
        if spool_order is None:
            db.session.add(SpoolOrder(payment_id=order.payment_id))
        elif spool_order.content is not None:
            return StatusReport(PaymentStatus.SENT)
        return StatusReport(PaymentStatus.PENDING, next_poll_at=self._get_cut_off(order))

    def cancel_payment(self, order: PaymentOrder) -> StatusReport:
        spool_order = find_spool_order(order.payment_id)
        if spool_order is None:
            return FOREIGN_ORDER_REPORT
        # After the cut-off, a row without a file proves nothing: it can be from a backup.
        if self._is_due(spool_order, order):
            return self.get_payment_status(order)
        return StatusReport(PaymentStatus.CANCELLED)

    def get_payment_status(self, order: PaymentOrder) -> StatusReport:
        """From the cut-off, one poll stages the file, and the next one publishes it."""
        spool_order = find_spool_order(order.payment_id)
        if spool_order is None:
            return FOREIGN_ORDER_REPORT
        if not self._is_due(spool_order, order):
            return StatusReport(PaymentStatus.PENDING, next_poll_at=self._get_cut_off(order))
        try:
            if spool_order.delivery_id is None:
                self._stage_file(spool_order, order)
                return StatusReport(PaymentStatus.SENT, next_poll_at=get_now())
            self.spool.publish_file(order.payment_id, spool_order.delivery_id)
            self.spool.delete_uncommitted_files(order.payment_id, spool_order.delivery_id)
        except OSError as error:
            logger.exception("PAYMENT_SPOOL_DIRECTORY is not writable")
            raise BankUnavailableError("The payment spool is not writable") from error
        return StatusReport(PaymentStatus.SENT)

    def _is_due(self, spool_order: SpoolOrder, order: PaymentOrder) -> bool:
        return spool_order.content is not None or get_now() >= self._get_cut_off(order)

    def _get_cut_off(self, order: PaymentOrder) -> datetime:
        day = get_previous_business_day(order.execution_date)
        return datetime.combine(day, self.cut_off_time, ZURICH)

    def _stage_file(self, spool_order: SpoolOrder, order: PaymentOrder) -> None:
        content = spool_order.content or self._build_file(order)
        delivery_id = uuid4()
        self.spool.stage_file(order.payment_id, delivery_id, content.encode())
        spool_order.content = content
        spool_order.delivery_id = delivery_id
        spool_order.delivery_count += 1

    def _build_file(self, order: PaymentOrder) -> str:
        content = build_pain001(
            # Banks check only this id across files. It keeps them from paying an order twice,
            # even one that is written again after the database was restored.
            message_id=order.payment_id.hex,
            created_at=get_now(),
            debtor_name=self.debtor_name,
            debtor_iban=self.debtor_iban,
            transfers=[build_transfer(order)],
        )
        return content.decode()
