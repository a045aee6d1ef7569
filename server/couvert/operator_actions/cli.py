"""`flask operator …`"""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import click
from flask.cli import AppGroup
from sqlalchemy import select

from couvert.accounts.cli import get_account_by_identifier
from couvert.accounts.queries import find_account_by_postbox_email, get_owner
from couvert.auth.models import User
from couvert.auth.users import find_user_by_email
from couvert.core.database import db
from couvert.core.errors import ApplicationError
from couvert.operator_actions import recovery, suspension, transfer
from couvert.operator_actions.models import OperatorAction, OperatorActionKind

logger = logging.getLogger(__name__)

cli = AppGroup("operator", help="Recover and suspend logins, and transfer accounts.")


def parse_operator_id(text: str) -> str:
    if len(text.split()) != 1:
        raise ValueError(f"expected an id without spaces, got {text!r}")
    return text.strip()


user_argument = click.argument("user_identifier", metavar="USER")
operator_option = click.option(
    "--by",
    "operator_id",
    type=parse_operator_id,
    required=True,
    metavar="ID",
    help="Your staff id, for the log.",
)


def get_user_by_identifier(identifier: str) -> User:
    """Return the user with the id or e-mail address `identifier`, or the owner of that postbox."""
    try:
        user = db.session.get(User, UUID(identifier))
    except ValueError:
        user = find_user_by_email(identifier)
    if user is None and (account := find_account_by_postbox_email(identifier)):
        user = get_owner(account.id)
    if user is None:
        raise click.ClickException(
            f"No user has the id, e-mail address or postbox address {identifier!r}"
        )
    return user


@contextmanager
def record_action(
    operator_id: str, kind: OperatorActionKind, user: User, account_id: UUID | None = None
) -> Iterator[None]:
    """Commit the changes of the block together with their log entry."""
    try:
        yield
    except ApplicationError as error:
        db.session.rollback()
        raise click.ClickException(error.message) from error
    values = {
        "operator_id": operator_id,
        "kind": kind,
        "user_id": user.id,
        "account_id": account_id,
    }
    db.session.add(OperatorAction(**values))
    db.session.commit()
    logger.info("Operator action", extra=values)


@cli.command("recover-login")
@user_argument
@operator_option
def recover_login(user_identifier: str, operator_id: str) -> None:
    """Send a recovery letter to the verified address of USER."""
    user = get_user_by_identifier(user_identifier)
    with record_action(operator_id, OperatorActionKind.RECOVER_LOGIN, user):
        recovery.start_recovery(user)
    click.echo(f"The letter for user {user.id} is in the spool. Send it for personal delivery")


@cli.command("suspend-user")
@user_argument
@operator_option
def suspend_user(user_identifier: str, operator_id: str) -> None:
    """End the sessions of USER, and refuse their sign-in."""
    user = get_user_by_identifier(user_identifier)
    with record_action(operator_id, OperatorActionKind.SUSPEND_USER, user):
        suspension.suspend_user(user)
    click.echo(f"User {user.id} is suspended")


@cli.command("reinstate-user")
@user_argument
@operator_option
def reinstate_user(user_identifier: str, operator_id: str) -> None:
    """Let the suspended USER sign in again."""
    user = get_user_by_identifier(user_identifier)
    with record_action(operator_id, OperatorActionKind.REINSTATE_USER, user):
        suspension.reinstate_user(user)
    click.echo(f"User {user.id} is reinstated")


@cli.command("transfer-account")
@click.argument("account_identifier", metavar="ACCOUNT")
@user_argument
@operator_option
def transfer_account(account_identifier: str, user_identifier: str, operator_id: str) -> None:
    """Make USER the owner of the business ACCOUNT. The previous owner becomes an admin."""
    account = get_account_by_identifier(account_identifier)
    user = get_user_by_identifier(user_identifier)
    with record_action(operator_id, OperatorActionKind.TRANSFER_ACCOUNT, user, account.id):
        transfer.transfer_account(account.id, user)
    click.echo(f"User {user.id} owns account {account.id}")
    if account.deletion_due_at is not None:
        click.echo("Its deletion is still requested. The new owner can cancel it in the app")


@cli.command("list-actions")
def list_actions() -> None:
    """List the time, operator, command, user id and account id of each logged command."""
    for action in db.session.scalars(select(OperatorAction).order_by(OperatorAction.created_at)):
        time = action.created_at.isoformat(timespec="seconds")
        values = (time, action.operator_id, action.kind, action.user_id, action.account_id)
        click.echo("\t".join(str(value or "-") for value in values))
