"""`flask restore …`"""

from datetime import datetime
from uuid import UUID

import click
from flask.cli import AppGroup

from couvert.accounts.members import mark_revoked
from couvert.accounts.models import Account, Membership, Role
from couvert.auth.models import User
from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.payments.models import Payment
from couvert.payments.state_machine import lock_payment, mark_cancelled
from couvert.restore import preparation

cli = AppGroup("restore", help="Repeat or contain what a database restore has undone.")

ids_argument = click.argument("row_ids", metavar="ID...", nargs=-1, required=True, type=click.UUID)


@cli.command("prepare")
def prepare_database() -> None:
    """End all sessions and invitations, guard against second payments, and postpone deletions."""
    preparation.prepare_restored_database()
    db.session.commit()
    click.echo("The database is prepared")


@cli.command("revoke-members")
@ids_argument
def revoke_members(row_ids: tuple[UUID, ...]) -> None:
    """Revoke again the memberships of the log lines "Member revoked"."""
    for row_id in row_ids:
        member = db.session.get(Membership, row_id)
        if member is None:
            click.echo(f"{row_id}: not in the backup")
        elif member.role == Role.OWNER:
            raise click.ClickException(
                f"{row_id} owns account {member.account_id}; run 'operator transfer-account' first"
            )
        else:
            mark_revoked(member)
            db.session.commit()
            click.echo(f"{row_id}: revoked")


@cli.command("cancel-payments")
@ids_argument
def cancel_payments(row_ids: tuple[UUID, ...]) -> None:
    """Cancel again the payments of the log lines "Payment cancelled". No bank is called."""
    for row_id in row_ids:
        payment = db.session.get(Payment, row_id)
        if payment is None:
            click.echo(f"{row_id}: not in the backup")
            continue
        lock_payment(payment)
        if payment.is_unsettled:
            mark_cancelled(payment, cancelled_by_id=None)
        db.session.commit()
        click.echo(f"{row_id}: {payment.status}")


@cli.command("purge")
@ids_argument
def schedule_purges(row_ids: tuple[UUID, ...]) -> None:
    """Purge again the ids of the log lines "Account purged" and "Login purged", within an hour."""
    for row_id in row_ids:
        row = db.session.get(Account, row_id) or db.session.get(User, row_id)
        if row is None:
            click.echo(f"{row_id}: not in the backup")
        else:
            row.deletion_due_at = get_now()
            db.session.commit()
            click.echo(f"{row_id}: due for its purge")


@cli.command("notify-users")
@click.argument("backup_time", type=click.DateTime(["%Y-%m-%dT%H:%M%z"]))
def notify_users(backup_time: datetime) -> None:
    """Notify all users that changes since BACKUP_TIME (2027-01-09T14:30+01:00) are lost."""
    user_count = preparation.notify_users(backup_time)
    db.session.commit()
    click.echo(f"Users notified: {user_count}")
