import signal

from dev.deployment.client import register_user
from dev.deployment.processes import wait_until
from dev.deployment.stack import Topology, start_temporary_stack
from dev.letters.rendering import render_sample_bill


def test_payment_confirmed_while_redis_is_suspended_is_executed_afterwards():
    with start_temporary_stack(Topology(gunicorn_worker_count=1, has_linked_bank=True)) as stack:
        user = register_user(stack)
        user.upload_file(render_sample_bill())
        [invoice] = wait_until(lambda: list(user.list_items("/invoices", status="open")))
        bank_account_id = user.link_bank()

        stack.processes["redis"].signal_group(signal.SIGSTOP)
        user.pay_invoice(invoice, bank_account_id)
        stack.processes["redis"].signal_group(signal.SIGCONT)

        [paid_invoice] = wait_until(lambda: list(user.list_items("/invoices", status="paid")))
        assert paid_invoice["id"] == invoice["id"]
