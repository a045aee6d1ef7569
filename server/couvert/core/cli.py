"""`flask database …`"""

from flask.cli import AppGroup

from couvert.core.config import get_settings

cli = AppGroup("database", help="Manage the database schema.")


@cli.command("upgrade")
def apply_migrations() -> None:
    """Apply the pending migrations."""
    # Every process imports this module, and only this command needs Alembic.
    from couvert.core.migration import upgrade_database

    upgrade_database(get_settings().database_url)
