"""`flask ledger …`. The commands are in this package because an import also settles payments."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import UUID

import click
from flask.cli import AppGroup

from couvert.accounts.queries import find_account_by_postbox_email
from couvert.core.database import db
from couvert.core.errors import ApplicationError
from couvert.ledger.movements import find_unbalanced_account_ids
from couvert.ledger.review import (
    close_review,
    list_unmatched_transactions,
    lock_unmatched_transaction,
)
from couvert.ledger.statement_import import import_transactions
from couvert.ledger.top_up_instructions import find_account_id
from couvert.payments.reconciliation import (
    assign_transaction,
    reconcile_debits,
    refund_returned_payments,
)
from couvert.swiss_payments.camt.parser import InvalidCamtError, parse_camt
from couvert.swiss_payments.camt.transactions import CamtTransaction
from couvert.swiss_payments.references import normalize_reference

cli = AppGroup("ledger", help="Import the collection account's statements and review them.")


@cli.command("import")
@click.argument("paths", metavar="FILE...", nargs=-1, required=True, type=Path)
def import_files(paths: tuple[Path, ...]) -> None:
    """Credit the top-ups in camt.053 and camt.054 files. If one is invalid, none is imported."""
    parsed_files = [(path, _parse_file(path)) for path in paths]
    for path, transactions in parsed_files:
        outcome_counts = import_transactions(transactions)
        db.session.commit()
        summary = ", ".join(f"{count} {outcome}" for outcome, count in outcome_counts.items())
        click.echo(f"{path}: {summary or 'no transactions'}")
    with _commit_or_report_error():
        click.echo(f"Debits matched to payments: {reconcile_debits()}")
        click.echo(f"Returned payments refunded: {refund_returned_payments()}")
    click.echo(f"Transactions to review: {len(list_unmatched_transactions())}")


@cli.command("list-unmatched")
def print_unmatched_transactions() -> None:
    """List the transactions to review: id, date, amount, reason, reference and description."""
    transactions = list_unmatched_transactions()
    for transaction in transactions:
        columns = (
            transaction.id,
            transaction.value_date,
            f"{transaction.currency} {transaction.amount}",
            transaction.review_reason,
            transaction.reference or "-",
            transaction.description or "-",
        )
        click.echo("\t".join(map(str, columns)))
    if not transactions:
        click.echo("No transactions to review.", err=True)


@cli.command("assign")
@click.argument("transaction_id", type=click.UUID)
@click.argument("account_key", metavar="ACCOUNT")
def assign_to_account(transaction_id: UUID, account_key: str) -> None:
    """Book an unmatched transaction on ACCOUNT, a postbox address or a top-up reference."""
    account = find_account_by_postbox_email(account_key)
    account_id = account.id if account else find_account_id(normalize_reference(account_key))
    if account_id is None:
        raise click.ClickException(f"{account_key!r} is no postbox address or top-up reference")
    with _commit_or_report_error():
        assign_transaction(transaction_id, account_id)
    click.echo(f"Booked transaction {transaction_id} on account {account_id}.")


@cli.command("dismiss")
@click.argument("transaction_id", type=click.UUID)
def dismiss_transaction(transaction_id: UUID) -> None:
    """Close an unmatched transaction without booking it, such as a bank fee."""
    with _commit_or_report_error():
        close_review(lock_unmatched_transaction(transaction_id))
    click.echo(f"Dismissed transaction {transaction_id}.")


@cli.command("verify")
def verify_balances() -> None:
    """Check that every balance equals the sum of its movements."""
    if account_ids := find_unbalanced_account_ids():
        raise click.ClickException(f"Unbalanced accounts: {', '.join(map(str, account_ids))}")
    click.echo("Every balance equals the sum of its movements.")


def _parse_file(path: Path) -> list[CamtTransaction]:
    try:
        return parse_camt(path.read_bytes())
    except (OSError, InvalidCamtError) as error:
        raise click.ClickException(f"{path}: {error}") from error


@contextmanager
def _commit_or_report_error() -> Iterator[None]:
    try:
        yield
    except ApplicationError as error:
        raise click.ClickException(error.message) from error
    db.session.commit()
