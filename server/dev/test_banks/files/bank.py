"""The bank, together with the operator's transfer program. A test drives each step."""

from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from pathlib import Path
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

from couvert.core.clock import get_today
from couvert.payments.gateway import PaymentStatus
from dev.test_banks.files.messages import (
    Booking,
    StatusLevel,
    build_notification,
    build_statement,
    build_status_report,
)
from dev.test_banks.files.orders import Order, parse_order


@dataclass
class FileBank:
    """Its state is in memory. Each step writes its messages to `report_directory`.

    Attributes:
        received_files: Every file that it has collected, including duplicates.
        orders: The orders without their duplicates, by `EndToEndId`.
        statuses: SENT for an accepted order, and then EXECUTED or REJECTED.
    """

    spool_directory: Path
    report_directory: Path
    iban: str
    received_files: list[bytes] = field(default_factory=list)
    orders: dict[UUID, Order] = field(default_factory=dict)
    statuses: dict[UUID, PaymentStatus] = field(default_factory=dict)
    bookings: list[Booking] = field(default_factory=list)

    def collect_orders(self) -> list[UUID]:
        """Move the files out of the spool, answer each, and return the ids of the new orders."""
        new_ids = []
        for path in sorted(self.spool_directory.glob("*.xml")):
            self.received_files.append(path.read_bytes())
            path.unlink()
            order = parse_order(self.received_files[-1])
            if any(known.message_id == order.message_id for known in self.orders.values()):
                self._write_report(build_status_report(order, "group", "RJCT", "DU01", "Duplicate"))
                continue
            if (order.debtor_iban, order.currency) != (self.iban, "CHF"):
                raise ValueError(f"{path.name} does not pay CHF from {self.iban}")
            payment_id = UUID(order.end_to_end_id)
            self.orders[payment_id] = order
            self.statuses[payment_id] = PaymentStatus.SENT
            self._write_report(build_status_report(order, "group", "ACCP"))
            new_ids.append(payment_id)
        return new_ids

    def list_open_ids(self) -> list[UUID]:
        return [key for key, status in self.statuses.items() if status is PaymentStatus.SENT]

    def execute_order(self, payment_id: UUID, booking_date: date | None = None) -> Path:
        order = self._change_status(payment_id, PaymentStatus.SENT, PaymentStatus.EXECUTED)
        return self._book(
            Booking(-order.amount, booking_date or get_today(), order.reference, order)
        )

    def reject_order(self, payment_id: UUID, level: StatusLevel = "transaction") -> Path:
        order = self._change_status(payment_id, PaymentStatus.SENT, PaymentStatus.REJECTED)
        return self._write_report(
            build_status_report(order, level, "RJCT", "AC04", "Account closed")
        )

    def return_order(self, payment_id: UUID) -> Path:
        """Credit an executed order, as when the creditor's bank returns the payment."""
        order = self._change_status(payment_id, PaymentStatus.EXECUTED, PaymentStatus.REJECTED)
        return self._book(
            Booking(order.amount, get_today(), order.reference, order, True, "Account closed")
        )

    def credit_transfer(self, reference: str, amount: Decimal) -> Path:
        return self._book(Booking(amount, get_today(), reference))

    def write_statement(self) -> Path:
        """Write a camt.053 that repeats every booking."""
        return self._write_report(build_statement(self.iban, self.bookings))

    def list_reports(self) -> list[Path]:
        """Return all messages that the bank has written, oldest first."""
        return sorted(self.report_directory.glob("*.xml"))

    def write_archive(self) -> Path:
        """Write a ZIP archive of all messages."""
        archive_path = self.report_directory / "reports.zip"
        with ZipFile(archive_path, "w", ZIP_DEFLATED) as archive:
            for path in self.list_reports():
                archive.write(path, path.name)
        return archive_path

    def _change_status(self, payment_id: UUID, old: PaymentStatus, new: PaymentStatus) -> Order:
        if self.statuses[payment_id] is not old:
            raise ValueError(f"Order {payment_id} is {self.statuses[payment_id]}, not {old}")
        self.statuses[payment_id] = new
        return self.orders[payment_id]

    def _book(self, booking: Booking) -> Path:
        self.bookings.append(booking)
        return self._write_report(build_notification(self.iban, booking))

    def _write_report(self, content: bytes) -> Path:
        path = self.report_directory / f"{len(self.list_reports()):06}.xml"
        path.write_bytes(content)
        return path
