"""Derive changes without a field from "Details edited" entries, so that they cause a warning."""

from alembic import op

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    op.alter_column("invoice_field_changes", "field", nullable=True)
    op.execute(
        """
        INSERT INTO invoice_field_changes (id, invoice_id, author_id, changed_at)
        SELECT gen_random_uuid(), invoices.id, events.actor_id, events.created_at
        FROM invoices JOIN document_events AS events USING (document_id)
        WHERE events.kind = 'edited'
            AND invoices.edited_fields && '{iban,reference,amount,currency}'
        ORDER BY events.sequence_number
        """
    )


def downgrade() -> None:
    op.execute("DELETE FROM invoice_field_changes WHERE field IS NULL")
    op.alter_column("invoice_field_changes", "field", nullable=False)
