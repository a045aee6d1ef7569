"""Sends documents and pays invoices, retrying as the app and mail servers do."""

import smtplib
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from itertools import cycle
from random import Random
from uuid import uuid4

import requests

from couvert.core.clock import get_today
from dev.deployment.client import build_message, send_message
from dev.deployment.processes import wait_until
from dev.letters.rendering import render_sample_bill
from tests.faults.banks import (
    RECOVERY_TIMEOUT_SECONDS,
    execute_payment_files,
    resolve_unknown_outcome,
    wait_for_unknown_outcomes,
)
from tests.faults.injection import FAULTS

DOCUMENT_COUNT = 500
PAYMENT_COUNT = 100
ROUND_COUNT = 25


class Workload:
    def __init__(self, stack, user):
        self.stack = stack
        self.user = user
        self.postbox_email = user.get_account()["postboxEmail"]
        self.bank_account_id = user.link_bank()
        # A comment after the end of the PDF makes each file distinct.
        self.content_by_title = {
            f"Bill {index}": render_sample_bill() + f"% {index}\n".encode()
            for index in range(DOCUMENT_COUNT)
        }
        self.paid_invoice_ids = set()
        self.unknown_payments = []
        self.retry_count = 0

    def run_with_faults(self):
        """Run the rounds. In each, one fault is injected while requests are in progress."""
        random = Random(2027)
        titles = list(self.content_by_title)
        with ThreadPoolExecutor(max_workers=6) as executor:
            for round_index, inject_fault in zip(range(ROUND_COUNT), cycle(FAULTS)):
                operations = [
                    self.create_delivery(t, random) for t in titles[round_index::ROUND_COUNT]
                ]
                operations += self.create_payments(PAYMENT_COUNT * round_index // (ROUND_COUNT - 1))
                random.shuffle(operations)
                futures = [executor.submit(self.retry_until_acknowledged, o) for o in operations]
                futures[random.randrange(len(futures) // 2)].result()
                inject_fault(self.stack, random)
                for future in futures:
                    future.result()
                self.stack.wait_until_ready()
                self.stack.file_bank.collect_orders()

    def settle_payments(self):
        """End the faults, let the banks execute, and resolve each unknown outcome."""
        self.stack.sfti_bank.faults.clear()
        execute_payment_files(self.stack, PAYMENT_COUNT // 2)
        self.unknown_payments = wait_for_unknown_outcomes(self.user)
        for payment in self.unknown_payments:
            resolve_unknown_outcome(self.user, payment)

    def create_delivery(self, title, random):
        content = self.content_by_title[title]
        if random.random() < 0.5:
            return partial(self.user.upload_file, content, client_id=uuid4(), title=title)
        return partial(send_message, self.stack, build_message(self.postbox_email, title, content))

    def create_payments(self, total_count):
        """Return the operations that bring the number of paid invoices to `total_count`."""
        operations = []
        while len(self.paid_invoice_ids) < total_count:
            invoice = wait_until(self.find_unpaid_invoice, RECOVERY_TIMEOUT_SECONDS)
            self.paid_invoice_ids.add(invoice["id"])
            source = self.bank_account_id if len(self.paid_invoice_ids) % 2 else None
            operations.append(
                partial(self.user.pay_invoice, invoice, source, executionDate=str(get_today()))
            )
        return operations

    def find_unpaid_invoice(self):
        invoices = self.user.list_items("/invoices", status="open")
        return next((item for item in invoices if item["id"] not in self.paid_invoice_ids), None)

    def retry_until_acknowledged(self, operation):
        wait_until(partial(self.attempt_operation, operation), RECOVERY_TIMEOUT_SECONDS)

    def attempt_operation(self, operation):
        try:
            operation()
        except OSError as error:
            if is_permanent_refusal(error):
                raise
            self.retry_count += 1
            return False
        return True


def is_permanent_refusal(error):
    if isinstance(error, requests.HTTPError):
        return error.response.status_code < 500
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        return any(code >= 500 for code, _reply in error.recipients.values())
    return isinstance(error, smtplib.SMTPResponseException) and error.smtp_code >= 500
