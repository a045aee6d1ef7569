"""Runs the file adapter against its test bank, in the test's process."""

from datetime import time

from flask import current_app

from couvert.bank_adapters.files.gateway import FileBankGateway
from couvert.bank_adapters.files.spool import PaymentSpool
from couvert.bank_adapters.gateway import RoutingBankGateway
from couvert.core.database import db
from couvert.payments.gateway import get_bank_gateway
from dev.fake_bank.scenarios import poll_payment
from dev.test_banks.files.bank import FileBank
from tests.factories.camt import COLLECTION_IBAN
from tests.factories.payments import create_payment


def install_file_bank(directory):
    """Send the collection account's payments to a new test bank, and return that bank."""
    bank = FileBank(directory / "spool", directory / "reports", COLLECTION_IBAN)
    bank.spool_directory.mkdir()
    bank.report_directory.mkdir()
    files = FileBankGateway(PaymentSpool(bank.spool_directory), time(18), "Couvert AG", bank.iban)
    current_app.extensions["bank_gateway"] = RoutingBankGateway(files, get_bank_gateway())
    return bank


def deliver_file(payment):
    """Run the three tasks that submit an order, stage its file and publish it, if it is due."""
    for _ in range(3):
        poll_payment(payment)


def create_delivered_payment(bank, account, invoice=None):
    """Create a payment that is due today, and let `bank` collect it."""
    payment = create_payment(account, invoice)
    deliver_file(payment)
    bank.collect_orders()
    return payment


def run_ledger_command(*arguments):
    db.session.commit()
    result = current_app.test_cli_runner().invoke(
        args=["ledger", *map(str, arguments)], catch_exceptions=False
    )
    db.session.expire_all()
    return result
