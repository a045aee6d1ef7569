"""`flask accounts …`"""

from uuid import UUID

import click
from flask.cli import AppGroup

from couvert.accounts import queries, redirecting
from couvert.accounts.models import Account
from couvert.auth.users import find_user_by_email
from couvert.core.database import db
from couvert.core.errors import ApplicationError

cli = AppGroup("accounts", help="Find accounts and handle mail redirecting.")


def get_account_by_identifier(identifier: str) -> Account:
    """Return the account whose id, postbox address or redirect code is `identifier`."""
    try:
        account = db.session.get(Account, UUID(identifier))
    except ValueError:
        account = queries.find_account_by_postbox_email(identifier)
    account = account or queries.find_account_by_redirect_code(identifier)
    if account is None:
        raise click.ClickException(
            f"No account has the id, postbox address or redirect code {identifier!r}"
        )
    return account


@cli.command("find")
@click.argument("email")
def find_accounts(email: str) -> None:
    """List the accounts of the user who signs in with EMAIL."""
    user = find_user_by_email(email)
    if user is None:
        raise click.ClickException(f"No user has the e-mail address {email!r}")
    for membership in queries.list_memberships(user.id):
        account = membership.account
        click.echo(f"{account.id}\t{account.name}\t{account.plan}\t{membership.role}")


@cli.command("list-redirect-requests")
def list_redirect_requests() -> None:
    """List the redirect code, name and postal address of each request that awaits activation."""
    for account in redirecting.list_redirect_requests():
        address = queries.get_postal_address(account)
        address_line = f"{address.street}, {address.postal_code} {address.town}"
        click.echo(f"{account.redirect_code}\t{account.name}\t{address_line}")


@cli.command("activate-redirecting")
@click.argument("identifier", metavar="ACCOUNT")
def activate_redirecting(identifier: str) -> None:
    """Activate the request of ACCOUNT: an id, a postbox address or a redirect code."""
    account = get_account_by_identifier(identifier)
    try:
        redirecting.activate_redirecting(account.id)
    except ApplicationError as error:
        raise click.ClickException(error.message) from error
    db.session.commit()
    click.echo(f"Mail redirecting is active for {account.name} ({account.redirect_code})")
