"""`flask ledger …`, except the commands that `bank_adapters.files.cli` adds."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from uuid import UUID

import click
from flask.cli import AppGroup
from sqlalchemy import select

from couvert.accounts.cli import get_account_by_identifier
from couvert.accounts.models import Account
from couvert.accounts.queries import get_owner
from couvert.core.database import db
from couvert.core.errors import ApplicationError
from couvert.ledger.movements import find_unbalanced_account_ids
from couvert.ledger.review import (
    close_review,
    list_unmatched_transactions,
    lock_unmatched_transaction,
)
from couvert.ledger.top_up_instructions import find_account_id
from couvert.payments.gateway import PaymentStatus, StatusReport
from couvert.payments.manual_settlement import list_blocked_payments, settle_blocked_payment
from couvert.payments.models import UNSETTLED_STATUSES
from couvert.payments.reconciliation import assign_return, assign_transaction
from couvert.swiss_payments.references import normalize_reference

FINAL_STATUSES = [status for status in PaymentStatus if status not in UNSETTLED_STATUSES]

cli = AppGroup("ledger", help="Import and review bank statements, and settle blocked payments.")


@cli.command("list-unmatched")
def print_unmatched_transactions() -> None:
    """List the transactions to review: id, date, amount, reason, reference and description."""
    transactions = list_unmatched_transactions()
    for transaction in transactions:
        _print_row(
            transaction.id,
            transaction.value_date,
            f"{transaction.currency} {transaction.amount}",
            transaction.review_reason,
            transaction.reference or "-",
            transaction.description or "-",
        )
    if not transactions:
        click.echo("No transactions to review.", err=True)


@cli.command("assign")
@click.argument("transaction_id", type=click.UUID)
@click.argument("identifier", metavar="ACCOUNT")
def assign_to_account(transaction_id: UUID, identifier: str) -> None:
    """Book an unmatched transaction on ACCOUNT, which can also be a top-up reference."""
    account_id = (
        find_account_id(normalize_reference(identifier)) or get_account_by_identifier(identifier).id
    )
    with commit_or_report_error():
        transaction = assign_transaction(transaction_id, account_id)
    if transaction.review_reason:
        click.echo(f"Not booked: the balance of account {account_id} is too low, and now blocked.")
    else:
        click.echo(f"Booked transaction {transaction_id} on account {account_id}.")


@cli.command("assign-return")
@click.argument("transaction_id", type=click.UUID)
@click.argument("payment_id", type=click.UUID)
def assign_to_payment(transaction_id: UUID, payment_id: UUID) -> None:
    """Book an unmatched credit as the return of a payment, which fails and is refunded."""
    with commit_or_report_error():
        assign_return(transaction_id, payment_id)
    click.echo(f"Booked transaction {transaction_id} as the return of payment {payment_id}.")


@cli.command("dismiss")
@click.argument("transaction_id", type=click.UUID)
def dismiss_transaction(transaction_id: UUID) -> None:
    """Close an unmatched transaction without booking it, such as a bank fee."""
    with commit_or_report_error():
        close_review(lock_unmatched_transaction(transaction_id))
    click.echo(f"Dismissed transaction {transaction_id}.")


@cli.command("verify")
def verify_balances() -> None:
    """Check that every balance equals the sum of its movements."""
    if account_ids := find_unbalanced_account_ids():
        raise click.ClickException(f"Unbalanced accounts: {', '.join(map(str, account_ids))}")
    click.echo("Every balance equals the sum of its movements.")


@cli.command("list-balances")
def print_balances() -> None:
    """List the accounts with a balance above zero: id, owner and balance in CHF."""
    for account in db.session.scalars(select(Account).where(Account.balance_chf > 0)).all():
        _print_row(account.id, get_owner(account.id).email, account.balance_chf)


@cli.command("list-blocked-payments")
def print_blocked_payments() -> None:
    """List the payments to settle manually: id, date, amount, status, account and owner."""
    for payment in list_blocked_payments():
        _print_row(
            payment.id,
            payment.execution_date,
            f"{payment.currency} {payment.amount}",
            payment.status,
            payment.account_id,
            get_owner(payment.account_id).email,
        )


@cli.command("settle-payment")
@click.argument("payment_id", type=click.UUID)
@click.argument("status", type=click.Choice(FINAL_STATUSES, case_sensitive=False))
@click.option(
    "--date",
    "booked_at",
    type=click.DateTime(["%Y-%m-%d"]),
    help="The day on which the bank executed the payment. Defaults to today.",
)
def settle_payment(payment_id: UUID, status: PaymentStatus, booked_at: datetime | None) -> None:
    """Record the final status that a blocked payment has at its bank. The bank is not called."""
    report = StatusReport(status, booking_date=booked_at.date() if booked_at else None)
    with commit_or_report_error():
        settle_blocked_payment(payment_id, report)
    click.echo(f"Payment {payment_id} is {status}.")


def _print_row(*columns: object) -> None:
    click.echo("\t".join(map(str, columns)))


@contextmanager
def commit_or_report_error() -> Iterator[None]:
    try:
        yield
    except ApplicationError as error:
        raise click.ClickException(error.message) from error
    db.session.commit()
