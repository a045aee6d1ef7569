"""Mark the missing details of uncertain unpaid invoices to check, and preselect CHF."""

from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.execute(
        """
        UPDATE invoices
        SET currency = COALESCE(currency, 'CHF'),
            fields_to_check = fields_to_check || ARRAY(
                SELECT name
                FROM (VALUES
                    ('creditorName', creditor_name IS NULL),
                    ('iban', iban IS NULL),
                    ('amount', amount IS NULL),
                    ('currency', currency IS NULL)
                ) AS required_fields (name, is_missing)
                WHERE is_missing AND name <> ALL (fields_to_check)
            )
        WHERE status IN ('open', 'failed') AND extraction_confidence < 0.8
        """
    )


def downgrade() -> None:
    """The previous schema accepts the upgraded rows."""
