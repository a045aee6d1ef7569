"""Store the redirected address, and the dates of a user's earlier letters."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.add_column("accounts", sa.Column("redirect_address", sa.LargeBinary()))
    # An unverified private address replaced the redirected one, which is then unknown.
    op.execute(
        """
        UPDATE accounts SET redirect_address = COALESCE(business_address, users.private_address)
        FROM memberships JOIN users ON users.id = memberships.user_id
        WHERE memberships.account_id = accounts.id AND memberships.role = 'owner'
          AND redirect_status <> 'off' AND (type = 'business' OR users.address_verified)
        """
    )
    op.add_column(
        "address_letters",
        sa.Column(
            "earlier_sent_times",
            sa.ARRAY(sa.DateTime(timezone=True)),
            nullable=False,
            server_default="{}",
        ),
    )
    op.alter_column("address_letters", "earlier_sent_times", server_default=None)


def downgrade() -> None:
    op.drop_column("address_letters", "earlier_sent_times")
    op.drop_column("accounts", "redirect_address")
