from decimal import Decimal

from couvert.core.clock import get_today
from dev.deployment.client import build_message, register_user, send_message
from dev.deployment.processes import wait_until
from dev.letters.rendering import render_sample_bill


def pay_emailed_bill(stack):
    """Register, receive a bill by SMTP, top up and pay by file. Return the paid invoice."""
    user = register_user(stack)
    postbox_email = user.get_account()["postboxEmail"]
    send_message(stack, build_message(postbox_email, "Stromrechnung", render_sample_bill()))
    [open_invoice] = wait_until(lambda: list(user.list_items("/invoices", status="open")))

    bank = stack.file_bank
    reference = user.get_json("/transaction-account/top-up-instructions")["reference"]
    stack.run_command("ledger", "import", str(bank.credit_transfer(reference, Decimal("300.00"))))

    # The cut-off for today has always passed.
    user.pay_invoice({**open_invoice, "defaultExecutionDate": get_today().isoformat()}, None)
    [payment_id] = wait_until(bank.collect_orders)
    bank.execute_order(payment_id)
    bank.write_statement()
    stack.run_command("ledger", "import", str(bank.write_archive()))

    [paid_invoice] = user.list_items("/invoices", status="paid")
    return paid_invoice
