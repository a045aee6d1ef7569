"""Steps of the two test banks, the operator and the user that settle payments on a stack."""

from decimal import Decimal
from uuid import UUID, uuid4

from couvert.core.clock import get_today
from dev.deployment.processes import wait_until

RECOVERY_TIMEOUT_SECONDS = 600


def import_top_up(user, amount):
    reference = user.get_json("/transaction-account/top-up-instructions")["reference"]
    path = user.stack.file_bank.credit_transfer(reference, Decimal(amount))
    user.stack.run_command("ledger", "import", str(path))


def execute_payment_files(stack, order_count):
    """Wait until the bank has `order_count` orders, execute them, and import its files."""
    bank = stack.file_bank

    def collect_all_orders():
        bank.collect_orders()
        return len(bank.orders) >= order_count

    wait_until(collect_all_orders, RECOVERY_TIMEOUT_SECONDS)
    for payment_id in bank.list_open_ids():
        bank.execute_order(payment_id)
    stack.run_command("ledger", "import", str(bank.write_archive()))


def list_scheduled_payments(user):
    invoices = list(user.list_items("/invoices", status="scheduled"))
    return [user.get_json(f"/invoices/{invoice['id']}")["payment"] for invoice in invoices]


def wait_for_unknown_outcomes(user):
    """Wait until each payment is settled or has an unknown outcome, and return the latter."""

    def has_only_unknown_outcomes():
        return all(item["notice"] == "outcome_unknown" for item in list_scheduled_payments(user))

    wait_until(has_only_unknown_outcomes, RECOVERY_TIMEOUT_SECONDS)
    return list_scheduled_payments(user)


def resolve_unknown_outcome(user, payment):
    """Record what e-banking shows, and pay again if the bank has no such payment."""
    today = str(get_today())
    is_paid = bool(user.stack.sfti_bank.list_submissions(UUID(payment["id"])))
    detail = user.post_json(
        f"/payments/{payment['id']}/settle", paidDate=today if is_paid else None
    )
    if not is_paid:
        bank_account_id = payment["bankAccount"]["id"]
        user.pay_invoice(
            detail["invoice"], bank_account_id, clientId=str(uuid4()), executionDate=today
        )
