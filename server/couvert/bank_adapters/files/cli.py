"""Adds the commands that exchange files with the bank to `flask ledger`."""

from collections import Counter
from collections.abc import Mapping
from enum import StrEnum
from pathlib import Path
from typing import TypeVar
from uuid import UUID

import click

from couvert.bank_adapters.files.redelivery import request_redelivery
from couvert.bank_adapters.files.status_import import (
    UNREFUNDED_OUTCOMES,
    StatusOutcome,
    import_status,
)
from couvert.core.database import db
from couvert.ledger.review import list_unmatched_transactions
from couvert.ledger.statement_import import import_transactions
from couvert.payments.cli import cli, commit_or_report_error
from couvert.payments.debits import reconcile_debits
from couvert.payments.reconciliation import refund_returned_payments
from couvert.payments.statement_matching import find_payment_by_order_ids
from couvert.subscriptions.statement_import import import_billing_messages, is_billing_account
from couvert.swiss_payments.bank_files import BankMessage, read_bank_file
from couvert.swiss_payments.xml_messages import InvalidMessageError

__all__ = ["cli"]

OutcomeT = TypeVar("OutcomeT", bound=StrEnum)


@cli.command("import")
@click.argument("paths", metavar="FILE...", nargs=-1, required=True, type=Path)
def import_files(paths: tuple[Path, ...]) -> None:
    """Import camt.053, camt.054 and pain.002 files, also from ZIP archives.

    Files can be imported in any order, and repeatedly. If one is invalid, none is imported.
    """
    try:
        messages = [message for path in paths for message in read_bank_file(path)]
    except InvalidMessageError as error:
        raise click.ClickException(str(error)) from error
    # Bookings come first, so that a payment with a debit is not refunded for a rejection.
    _import_bookings([message for message in messages if not message.statuses])
    _import_billing_account(messages)
    _import_statuses([message for message in messages if message.statuses])
    click.echo(f"Transactions to review: {len(list_unmatched_transactions())}")


@cli.command("redeliver")
@click.argument("payment_id", type=click.UUID)
def redeliver_file(payment_id: UUID) -> None:
    """Write the file of a sent payment to the spool again, unchanged."""
    with commit_or_report_error():
        request_redelivery(payment_id)
    click.echo(f"A payments worker will write {payment_id.hex}.xml again.")


def _import_bookings(messages: list[BankMessage]) -> None:
    for message in messages:
        transactions = [
            item for item in message.transactions if not is_billing_account(item.account_iban)
        ]
        if message.transactions and not transactions:
            continue
        outcome_counts = import_transactions(transactions)
        db.session.commit()
        _print_summary(message.name, outcome_counts)
    with commit_or_report_error():
        click.echo(f"Debits matched to payments: {reconcile_debits()}")
        click.echo(f"Returned payments refunded: {refund_returned_payments()}")


def _import_billing_account(messages: list[BankMessage]) -> None:
    outcome_counts = import_billing_messages(messages)
    db.session.commit()
    if outcome_counts:
        _print_summary("Billing account", outcome_counts)


def _import_statuses(messages: list[BankMessage]) -> None:
    for message in messages:
        outcome_counts: Counter[StatusOutcome] = Counter()
        for status in message.statuses:
            payment = find_payment_by_order_ids(status.order_ids)
            outcome = import_status(status, payment)
            db.session.commit()
            outcome_counts[outcome] += 1
            if payment and outcome in UNREFUNDED_OUTCOMES:
                click.echo(f"Payment {payment.id}: {outcome}")
        _print_summary(message.name, outcome_counts)


def _print_summary(name: str, outcome_counts: Mapping[OutcomeT, int]) -> None:
    summary = ", ".join(f"{count} {outcome}" for outcome, count in outcome_counts.items())
    click.echo(f"{name}: {summary or 'no transactions'}")
