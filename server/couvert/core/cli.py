"""`flask database …`"""

from flask.cli import AppGroup

from couvert.core.config import get_settings
from couvert.core.migration import upgrade_database

cli = AppGroup("database", help="Manage the database schema.")


@cli.command("upgrade")
def apply_migrations() -> None:
    """Apply the pending migrations."""
    upgrade_database(get_settings().database_url)
