"""`flask deletion …`"""

import re
from decimal import Decimal

import click
from flask.cli import AppGroup
from sqlalchemy import select

from couvert.accounts.cli import get_account_by_identifier
from couvert.accounts.models import Account
from couvert.accounts.queries import get_owner, lock_account
from couvert.core.clock import get_now
from couvert.core.config import get_settings
from couvert.core.database import db
from couvert.deletion.account_purge import find_delay_reason
from couvert.ledger.movements import pay_out_balance

cli = AppGroup("deletion", help="Resolve account deletions that are delayed.")


def parse_amount(text: str) -> Decimal:
    if not re.fullmatch(r"[0-9]+(\.[0-9]{1,2})?", text):
        raise ValueError(f"expected an amount such as 1234.50, got {text!r}")
    return Decimal(text)


@cli.command("list-delayed")
def list_delayed_deletions() -> None:
    """List the account id, owner, reason and balance in CHF of each delayed deletion."""
    due_accounts = select(Account).where(Account.deletion_due_at <= get_now())
    for account in db.session.scalars(due_accounts.order_by(Account.deletion_due_at)).all():
        if reason := find_delay_reason(account):
            owner_email = get_owner(account.id).email
            click.echo(f"{account.id}\t{owner_email}\t{reason}\t{account.balance_chf}")


@cli.command("record-payout")
@click.argument("identifier", metavar="ACCOUNT")
@click.argument("amount", type=parse_amount)
def record_payout(identifier: str, amount: Decimal) -> None:
    """Record that the whole balance of ACCOUNT, AMOUNT in CHF, was transferred to its owner."""
    account = lock_account(get_account_by_identifier(identifier).id)
    if account.deletion_due_at is None and get_settings().transaction_account_enabled:
        raise click.ClickException(f"Account {account.id} has no deletion request")
    # A top-up or refund can arrive between the operator's transfer and this command.
    if amount != account.balance_chf:
        raise click.ClickException(
            f"AMOUNT is {amount:.2f}, but the balance is {account.balance_chf}"
        )
    paid_amount = pay_out_balance(account.id)
    db.session.commit()
    click.echo(f"Recorded a payout of CHF {paid_amount} for {account.name}")
