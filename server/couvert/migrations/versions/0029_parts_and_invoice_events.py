"""Count the parts of an original, and link history entries to their invoices."""

import sqlalchemy as sa
from alembic import op

revision = "0029"
down_revision = "0028"


def upgrade() -> None:
    op.add_column(
        "original_files", sa.Column("part_count", sa.Integer(), server_default="1", nullable=False)
    )
    op.execute(
        """
        UPDATE original_files
        SET part_count = (SELECT count(*) FROM documents WHERE original_id = original_files.id)
        """
    )
    op.add_column(
        "document_events",
        sa.Column(
            "invoice_id", sa.Uuid(), sa.ForeignKey("invoices.id", ondelete="SET NULL"), index=True
        ),
    )
    # In a document with several invoices, an entry does not identify its invoice.
    op.execute(
        """
        UPDATE document_events SET invoice_id = invoices.id
        FROM invoices
        WHERE invoices.document_id = document_events.document_id
            AND document_events.kind IN (
                'edited', 'invoice_declared', 'invoice_dismissed', 'invoice_restored',
                'marked_paid', 'marked_unpaid', 'payment_scheduled', 'payment_cancelled',
                'payment_rejected', 'paid'
            )
            AND NOT EXISTS (
                SELECT FROM invoices AS others
                WHERE others.document_id = invoices.document_id AND others.id != invoices.id
            )
        """
    )


def downgrade() -> None:
    op.drop_column("document_events", "invoice_id")
    op.drop_column("original_files", "part_count")
