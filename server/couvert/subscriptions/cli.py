"""`flask subscriptions …`"""

import click
from flask.cli import AppGroup
from sqlalchemy import select

from couvert.accounts.cli import get_account_by_identifier
from couvert.accounts.models import Plan
from couvert.core.database import db
from couvert.subscriptions import lifecycle
from couvert.subscriptions.bills import get_bill_reference
from couvert.subscriptions.models import SubscriptionBill

cli = AppGroup("subscriptions", help="Set plans and list their bills.")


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
def list_bills() -> None:
    """List each bill's date, reference, amount in CHF and account id, to match payments."""
    for bill in db.session.scalars(select(SubscriptionBill).order_by(SubscriptionBill.number)):
        reference = get_bill_reference(bill)
        click.echo(f"{bill.issue_date}\t{reference}\t{bill.amount_chf}\t{bill.account_id}")
