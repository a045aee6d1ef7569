"""Mark every term list as outdated, so that workers add tags, subjects and spaced amounts."""

from alembic import op

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.execute("UPDATE documents SET is_term_list_outdated = true")
