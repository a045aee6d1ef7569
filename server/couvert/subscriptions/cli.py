"""`flask subscriptions …`"""

import click
from flask.cli import AppGroup
from sqlalchemy import select

from couvert.accounts.cli import get_account_by_identifier
from couvert.accounts.models import Plan
from couvert.accounts.queries import lock_account
from couvert.core.database import db
from couvert.subscriptions import collection, lifecycle
from couvert.subscriptions.coverage import find_last_covered_day
from couvert.subscriptions.models import SubscriptionBill
from couvert.subscriptions.pending_payments import find_pending_payment_date

cli = AppGroup("subscriptions", help="Set plans and collect their bills.")

numbers_argument = click.argument(
    "numbers", metavar="NUMBER...", nargs=-1, required=True, type=click.IntRange(1, 999_999_999)
)


@cli.command("set-plan")
@click.argument("identifier", metavar="ACCOUNT")
@click.argument("plan", type=click.Choice(Plan, case_sensitive=False))
def set_plan(identifier: str, plan: Plan) -> None:
    """Set the plan of ACCOUNT, without a bill or a renewal. This ends its subscription."""
    account = get_account_by_identifier(identifier)
    lifecycle.set_plan(account.id, plan)
    db.session.commit()
    click.echo(f"{account.name} is on the {plan} plan")


@cli.command("list-bills")
@click.option("--unsettled", "is_unsettled", is_flag=True, help="Only unpaid and overpaid bills.")
def list_bills(is_unsettled: bool) -> None:
    """List each bill's number, date, reference, amount, VAT, open amount, state and account id."""
    bills = select(SubscriptionBill).order_by(SubscriptionBill.number)
    if is_unsettled:
        bills = bills.where(SubscriptionBill.open_chf != 0)
    for bill in db.session.scalars(bills).all():
        amounts = (bill.amount_chf, bill.vat_chf if bill.vat_rate else "-", bill.open_chf)
        columns = (bill.number, bill.issue_date, bill.reference, *amounts, _describe_state(bill))
        click.echo("\t".join(map(str, (*columns, bill.account_id))))


@cli.command("collect")
@numbers_argument
def collect_bills(numbers: tuple[int, ...]) -> None:
    """Collect closed or written-off bills, or those of release 1.0.0, with 60 days from today."""
    for number in numbers:
        collection.start_collecting(_lock_bill(number))
    db.session.commit()
    click.echo(f"Bills that are now collected: {len(numbers)}")


@cli.command("close")
@numbers_argument
def close_bills(numbers: tuple[int, ...]) -> None:
    """Treat bills as paid in another way. A plan that they have ended is restored."""
    for number in numbers:
        collection.close_bill(_lock_bill(number))
    db.session.commit()
    click.echo(f"Bills that are now closed: {len(numbers)}")


@cli.command("write-off")
@numbers_argument
def write_off_bills(numbers: tuple[int, ...]) -> None:
    """Stop collecting unpaid bills. The account's plan stays as it is."""
    for number in numbers:
        collection.stop_collecting(_lock_bill(number))
    db.session.commit()
    click.echo(f"Bills that are now written off: {len(numbers)}")


def _lock_bill(number: int) -> SubscriptionBill:
    bill = db.session.scalar(select(SubscriptionBill).filter_by(number=number))
    if bill is None:
        raise click.ClickException(f"No bill has the number {number}; nothing was changed")
    lock_account(bill.account_id)
    db.session.refresh(bill)
    return bill


def _describe_state(bill: SubscriptionBill) -> str:
    if bill.open_chf <= 0:
        return "paid" if bill.open_chf == 0 else "overpaid"
    if bill.deadline is None:
        return "not collected"
    if bill.has_ended_plan:
        return "plan ended"
    if payment_date := find_pending_payment_date(bill):
        return f"deadline {bill.deadline}, payment pending for {payment_date}"
    covered_day = find_last_covered_day(bill.issue_date)
    return f"deadline {bill.deadline}, statements until {covered_day or '-'}"
