"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(length=40), nullable=False),
        sa.Column("name", sa.LargeBinary(), nullable=False),
        sa.Column("business_address", sa.LargeBinary(), nullable=True),
        sa.Column("postbox_email", sa.LargeBinary(), nullable=False),
        sa.Column("postbox_email_hash", sa.LargeBinary(), nullable=False),
        sa.Column("plan", sa.String(length=40), nullable=False),
        sa.Column("starter_uploads_used", sa.Integer(), nullable=False),
        sa.Column("storage_used_bytes", sa.BigInteger(), nullable=False),
        sa.Column("plan_limit_notified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("redirect_status", sa.String(length=40), nullable=False),
        sa.Column("redirect_code", sa.Text(), nullable=False),
        sa.Column("balance_chf", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("deletion_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deletion_delay_notified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("balance_chf >= 0", name=op.f("ck_accounts_balance_not_negative")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("postbox_email_hash", name=op.f("uq_accounts_postbox_email_hash")),
        sa.UniqueConstraint("redirect_code", name=op.f("uq_accounts_redirect_code")),
    )
    op.create_table(
        "issued_postbox_addresses",
        sa.Column("address_hash", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("address_hash", name=op.f("pk_issued_postbox_addresses")),
    )
    op.create_table(
        "pending_file_purges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_file_purges")),
    )
    op.create_table(
        "statement_transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("deduplication_key", sa.Text(), nullable=False),
        sa.Column("entry_id", sa.Text(), nullable=True),
        sa.Column("detail_level", sa.String(length=40), nullable=False),
        sa.Column("is_batch_total", sa.Boolean(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("value_date", sa.Date(), nullable=False),
        sa.Column("review_reason", sa.String(length=40), nullable=True),
        sa.Column("reference", sa.LargeBinary(), nullable=True),
        sa.Column("end_to_end_id", sa.LargeBinary(), nullable=True),
        sa.Column("description", sa.LargeBinary(), nullable=True),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_statement_transactions")),
        sa.UniqueConstraint(
            "deduplication_key", name=op.f("uq_statement_transactions_deduplication_key")
        ),
    )
    op.create_index(
        op.f("ix_statement_transactions_entry_id"),
        "statement_transactions",
        ["entry_id"],
        unique=False,
    )
    op.create_index(
        "ix_statement_transactions_review",
        "statement_transactions",
        ["review_reason"],
        unique=False,
        postgresql_where=sa.text("review_reason IS NOT NULL"),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.LargeBinary(), nullable=False),
        sa.Column("email_hash", sa.LargeBinary(), nullable=False),
        sa.Column("name", sa.LargeBinary(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("language", sa.String(length=40), nullable=False),
        sa.Column("iso_birth_date", sa.LargeBinary(), nullable=True),
        sa.Column("private_address", sa.LargeBinary(), nullable=True),
        sa.Column("address_verified", sa.Boolean(), nullable=False),
        sa.Column("deletion_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email_hash", name=op.f("uq_users_email_hash")),
    )
    op.create_table(
        "address_letters",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_address_letters_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_address_letters")),
        sa.UniqueConstraint("user_id", name=op.f("uq_address_letters_user_id")),
    )
    op.create_table(
        "bank_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("bank_id", sa.LargeBinary(), nullable=False),
        sa.Column("bank_name", sa.LargeBinary(), nullable=False),
        sa.Column("iban", sa.LargeBinary(), nullable=False),
        sa.Column("iban_hash", sa.LargeBinary(), nullable=False),
        sa.Column("consent_token", sa.LargeBinary(), nullable=False),
        sa.Column("consent_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_bank_accounts_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bank_accounts")),
        sa.UniqueConstraint(
            "account_id", "iban_hash", name=op.f("uq_bank_accounts_account_id_iban_hash")
        ),
    )
    op.create_index(
        op.f("ix_bank_accounts_consent_expires_at"),
        "bank_accounts",
        ["consent_expires_at"],
        unique=False,
    )
    op.create_table(
        "challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("purpose", sa.String(length=40), nullable=False),
        sa.Column("email", sa.LargeBinary(), nullable=False),
        sa.Column("language", sa.String(length=40), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("code_hash", sa.LargeBinary(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_challenges_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_challenges")),
    )
    op.create_index(op.f("ix_challenges_user_id"), "challenges", ["user_id"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("role", sa.String(length=40), nullable=False),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("may_pay_invoices", sa.Boolean(), nullable=False),
        sa.Column("invited_email", sa.LargeBinary(), nullable=True),
        sa.Column("invited_email_hash", sa.LargeBinary(), nullable=True),
        sa.Column("invite_token_hash", sa.LargeBinary(), nullable=True),
        sa.Column("invited_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_memberships_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint("invite_token_hash", name=op.f("uq_memberships_invite_token_hash")),
    )
    op.create_index("ix_memberships_account_id", "memberships", ["account_id"], unique=False)
    op.create_index(
        "uq_memberships_active_user",
        "memberships",
        ["user_id", "account_id"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "uq_memberships_pending_invitation",
        "memberships",
        ["account_id", "invited_email_hash"],
        unique=True,
        postgresql_where=sa.text("status = 'invited'"),
    )
    op.create_table(
        "notification_opt_outs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(length=40), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_notification_opt_outs_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "kind", name=op.f("pk_notification_opt_outs")),
    )
    op.create_table(
        "outbox_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("content_json", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_outbox_mails_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_mails")),
    )
    op.create_table(
        "partners",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(length=40), nullable=False),
        sa.Column("name", sa.LargeBinary(), nullable=False),
        sa.Column("name_hash", sa.LargeBinary(), nullable=False),
        sa.Column("iban", sa.LargeBinary(), nullable=True),
        sa.Column("iban_hash", sa.LargeBinary(), nullable=True),
        sa.Column("email", sa.LargeBinary(), nullable=True),
        sa.Column("email_hash", sa.LargeBinary(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_partners_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_partners")),
    )
    op.create_index("ix_partners_account_id", "partners", ["account_id"], unique=False)
    op.create_table(
        "pending_consents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("state_hash", sa.LargeBinary(), nullable=False),
        sa.Column("code_verifier", sa.LargeBinary(), nullable=False),
        sa.Column("bank_id", sa.LargeBinary(), nullable=False),
        sa.Column("bank_name", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_pending_consents_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_pending_consents_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_consents")),
        sa.UniqueConstraint("state_hash", name=op.f("uq_pending_consents_state_hash")),
    )
    op.create_index(
        op.f("ix_pending_consents_account_id"), "pending_consents", ["account_id"], unique=False
    )
    op.create_index(
        op.f("ix_pending_consents_user_id"), "pending_consents", ["user_id"], unique=False
    )
    op.create_table(
        "recent_searches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("criteria_json", sa.LargeBinary(), nullable=False),
        sa.Column("criteria_hash", sa.LargeBinary(), nullable=False),
        sa.Column("searched_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_recent_searches_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_recent_searches_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recent_searches")),
        sa.UniqueConstraint(
            "account_id",
            "user_id",
            "criteria_hash",
            name=op.f("uq_recent_searches_account_id_user_id_criteria_hash"),
        ),
    )
    op.create_index(
        op.f("ix_recent_searches_user_id"), "recent_searches", ["user_id"], unique=False
    )
    op.create_table(
        "sent_reminders",
        sa.Column("kind", sa.String(length=40), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("event_date", sa.Date(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_sent_reminders_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("kind", "subject_id", "event_date", name=op.f("pk_sent_reminders")),
    )
    op.create_index(
        op.f("ix_sent_reminders_account_id"), "sent_reminders", ["account_id"], unique=False
    )
    op.create_table(
        "subscription_bills",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), sa.Identity(always=False, start=10001), nullable=False),
        sa.Column("plan", sa.String(length=40), nullable=False),
        sa.Column("price_chf", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("credit_chf", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("period_start", sa.Date(), nullable=False),
        sa.Column("period_end", sa.Date(), nullable=False),
        sa.Column("issue_date", sa.Date(), nullable=False),
        sa.Column("is_delivered", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_subscription_bills_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscription_bills")),
        sa.UniqueConstraint("number", name=op.f("uq_subscription_bills_number")),
    )
    op.create_index(
        op.f("ix_subscription_bills_account_id"), "subscription_bills", ["account_id"], unique=False
    )
    op.create_table(
        "subscriptions",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("period_end", sa.Date(), nullable=False),
        sa.Column("is_cancelled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_subscriptions_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_subscriptions")),
    )
    op.create_table(
        "tags",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.LargeBinary(), nullable=False),
        sa.Column("name_hash", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_tags_account_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tags")),
        sa.UniqueConstraint("account_id", "name_hash", name=op.f("uq_tags_account_id_name_hash")),
    )
    op.create_table(
        "top_up_references",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_top_up_references_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_top_up_references")),
        sa.UniqueConstraint("reference", name=op.f("uq_top_up_references_reference")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("source", sa.String(length=40), nullable=False),
        sa.Column("title", sa.LargeBinary(), nullable=False),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("is_invoice", sa.Boolean(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sender_name", sa.LargeBinary(), nullable=True),
        sa.Column("sender_hash", sa.LargeBinary(), nullable=True),
        sa.Column("sender_partner_id", sa.Uuid(), nullable=True),
        sa.Column("is_partner_set_by_user", sa.Boolean(), nullable=False),
        sa.Column("file_name", sa.LargeBinary(), nullable=False),
        sa.Column("mime_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("file_key", sa.Text(), nullable=False),
        sa.Column("viewer_file_key", sa.Text(), nullable=True),
        sa.Column("viewer_size_bytes", sa.Integer(), nullable=True),
        sa.Column("thumbnail_file_key", sa.Text(), nullable=True),
        sa.Column("extraction_status", sa.String(length=40), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=True),
        sa.Column("is_truncated", sa.Boolean(), nullable=False),
        sa.Column("text_content", sa.LargeBinary(), nullable=False),
        sa.Column("term_list_version", sa.BigInteger(), nullable=True),
        sa.Column("is_term_list_outdated", sa.Boolean(), nullable=False),
        sa.Column("mail_sender_address", sa.LargeBinary(), nullable=True),
        sa.Column("mail_subject", sa.LargeBinary(), nullable=True),
        sa.Column("mail_body", sa.LargeBinary(), nullable=True),
        sa.Column("skipped_attachment_names", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_documents_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["assignee_id"],
            ["users.id"],
            name=op.f("fk_documents_assignee_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["sender_partner_id"],
            ["partners.id"],
            name=op.f("fk_documents_sender_partner_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
        sa.UniqueConstraint(
            "account_id", "client_id", name=op.f("uq_documents_account_id_client_id")
        ),
    )
    op.create_index(
        "ix_documents_archive",
        "documents",
        ["account_id", "archived_at", "id"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NULL AND archived_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_documents_assignee_id"), "documents", ["assignee_id"], unique=False)
    op.create_index(
        "ix_documents_outdated",
        "documents",
        ["id"],
        unique=False,
        postgresql_where=sa.text("is_term_list_outdated"),
    )
    op.create_index(
        "ix_documents_partner",
        "documents",
        ["account_id", "sender_partner_id"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_index(
        "ix_documents_postbox",
        "documents",
        ["account_id", "received_at", "id"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NULL AND archived_at IS NULL"),
    )
    op.create_index(
        "ix_documents_search",
        "documents",
        ["account_id", "received_at", "id"],
        unique=False,
        postgresql_include=["term_list_version"],
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_index("ix_documents_sender", "documents", ["account_id", "sender_hash"], unique=False)
    op.create_index(
        op.f("ix_documents_sender_partner_id"), "documents", ["sender_partner_id"], unique=False
    )
    op.create_index(
        op.f("ix_documents_term_list_version"), "documents", ["term_list_version"], unique=False
    )
    op.create_index(
        "ix_documents_trash",
        "documents",
        ["account_id", "deleted_at", "id"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_table(
        "pending_registrations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("challenge_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.LargeBinary(), nullable=False),
        sa.Column("iso_birth_date", sa.LargeBinary(), nullable=False),
        sa.Column("address", sa.LargeBinary(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["challenge_id"],
            ["challenges.id"],
            name=op.f("fk_pending_registrations_challenge_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_registrations")),
        sa.UniqueConstraint("challenge_id", name=op.f("uq_pending_registrations_challenge_id")),
    )
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("text", sa.LargeBinary(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_comments_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_comments_document_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
        sa.UniqueConstraint(
            "document_id", "client_id", name=op.f("uq_comments_document_id_client_id")
        ),
    )
    op.create_index(op.f("ix_comments_author_id"), "comments", ["author_id"], unique=False)
    op.create_table(
        "document_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(length=40), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("detail", sa.LargeBinary(), nullable=True),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"],
            ["users.id"],
            name=op.f("fk_document_events_actor_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_document_events_document_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_document_events")),
    )
    op.create_index(
        op.f("ix_document_events_actor_id"), "document_events", ["actor_id"], unique=False
    )
    op.create_index(
        op.f("ix_document_events_document_id"), "document_events", ["document_id"], unique=False
    )
    op.create_table(
        "document_tags",
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("tag_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_document_tags_document_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["tag_id"], ["tags.id"], name=op.f("fk_document_tags_tag_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("document_id", "tag_id", name=op.f("pk_document_tags")),
    )
    op.create_index(
        "ix_document_tags_tag", "document_tags", ["tag_id", "document_id"], unique=False
    )
    op.create_table(
        "extraction_jobs",
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("stage", sa.String(length=40), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("enqueued_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_extraction_jobs_document_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("document_id", name=op.f("pk_extraction_jobs")),
    )
    op.create_table(
        "invoices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=True),
        sa.Column("slip_index", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("status_date", sa.Date(), nullable=True),
        sa.Column(
            "sort_date",
            sa.Date(),
            sa.Computed("COALESCE(status_date, due_date, '9999-12-31'::date)", persisted=True),
            nullable=False,
        ),
        sa.Column("is_marked_paid", sa.Boolean(), nullable=False),
        sa.Column("is_dismissed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("creditor_name", sa.LargeBinary(), nullable=True),
        sa.Column("creditor_street", sa.LargeBinary(), nullable=True),
        sa.Column("creditor_building_number", sa.LargeBinary(), nullable=True),
        sa.Column("creditor_postal_code", sa.LargeBinary(), nullable=True),
        sa.Column("creditor_town", sa.LargeBinary(), nullable=True),
        sa.Column("creditor_country", sa.LargeBinary(), nullable=True),
        sa.Column("iban", sa.LargeBinary(), nullable=True),
        sa.Column("reference", sa.LargeBinary(), nullable=True),
        sa.Column("message", sa.LargeBinary(), nullable=True),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("currency", sa.String(length=40), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("creditor_hash", sa.LargeBinary(), nullable=True),
        sa.Column("iban_hash", sa.LargeBinary(), nullable=True),
        sa.Column("reference_hash", sa.LargeBinary(), nullable=True),
        sa.Column("extraction_confidence", sa.Double(), nullable=False),
        sa.Column("fields_to_check", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("edited_fields", sa.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_invoices_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_invoices_document_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoices")),
        sa.UniqueConstraint(
            "document_id", "slip_index", name=op.f("uq_invoices_document_id_slip_index")
        ),
    )
    op.create_index("ix_invoices_creditor", "invoices", ["creditor_hash"], unique=False)
    op.create_index(
        "ix_invoices_due",
        "invoices",
        ["due_date"],
        unique=False,
        postgresql_where=sa.text("status IN ('open', 'failed')"),
    )
    op.create_index("ix_invoices_iban", "invoices", ["iban_hash"], unique=False)
    op.create_index(
        "ix_invoices_list",
        "invoices",
        ["account_id", "status", "sort_date", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "read_receipts",
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_read_receipts_document_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_read_receipts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("document_id", "user_id", name=op.f("pk_read_receipts")),
    )
    op.create_index(op.f("ix_read_receipts_user_id"), "read_receipts", ["user_id"], unique=False)
    op.create_table(
        "term_lists",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("ciphertext", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["id"], ["documents.id"], name=op.f("fk_term_lists_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_term_lists")),
        sa.UniqueConstraint("version", name=op.f("uq_term_lists_version")),
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("confirmed_by_id", sa.Uuid(), nullable=True),
        sa.Column("source_type", sa.String(length=40), nullable=False),
        sa.Column("bank_account_id", sa.Uuid(), nullable=True),
        sa.Column("invoice_version", sa.Integer(), nullable=False),
        sa.Column("creditor_name", sa.LargeBinary(), nullable=False),
        sa.Column("creditor_address", sa.LargeBinary(), nullable=False),
        sa.Column("iban", sa.LargeBinary(), nullable=False),
        sa.Column("reference", sa.LargeBinary(), nullable=True),
        sa.Column("message", sa.LargeBinary(), nullable=True),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("currency", sa.String(length=40), nullable=False),
        sa.Column("execution_date", sa.Date(), nullable=False),
        sa.Column("status", sa.String(length=40), nullable=False),
        sa.Column("bank_message", sa.LargeBinary(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("submission_attempted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("submission_attempt_count", sa.Integer(), nullable=False),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("settled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_poll_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_reconciled", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(source_type = 'bank') = (bank_account_id IS NOT NULL)",
            name=op.f("ck_payments_source_consistent"),
        ),
        sa.CheckConstraint("amount > 0", name=op.f("ck_payments_amount_positive")),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_payments_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["bank_account_id"], ["bank_accounts.id"], name=op.f("fk_payments_bank_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["confirmed_by_id"],
            ["users.id"],
            name=op.f("fk_payments_confirmed_by_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["invoice_id"], ["invoices.id"], name=op.f("fk_payments_invoice_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
        sa.UniqueConstraint(
            "account_id", "client_id", name=op.f("uq_payments_account_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_payments_bank_account_id"), "payments", ["bank_account_id"], unique=False
    )
    op.create_index(
        op.f("ix_payments_confirmed_by_id"), "payments", ["confirmed_by_id"], unique=False
    )
    op.create_index(
        "ix_payments_due",
        "payments",
        ["next_poll_at"],
        unique=False,
        postgresql_where=sa.text("next_poll_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_payments_invoice_id"), "payments", ["invoice_id"], unique=False)
    op.create_index(
        "ix_payments_reconciliation",
        "payments",
        ["amount"],
        unique=False,
        postgresql_where=sa.text("source_type = 'transaction'"),
    )
    op.create_index(
        "uq_payments_effective_invoice",
        "payments",
        ["invoice_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('pending', 'sent', 'executed')"),
    )
    op.create_table(
        "transaction_movements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(length=40), nullable=False),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("booking_date", sa.Date(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("reference", sa.LargeBinary(), nullable=True),
        sa.Column("creditor_name", sa.LargeBinary(), nullable=True),
        sa.Column("payment_id", sa.Uuid(), nullable=True),
        sa.Column("invoice_id", sa.Uuid(), nullable=True),
        sa.Column("deduplication_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_transaction_movements_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["invoice_id"], ["invoices.id"], name=op.f("fk_transaction_movements_invoice_id")
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_transaction_movements_payment_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transaction_movements")),
        sa.UniqueConstraint(
            "deduplication_key", name=op.f("uq_transaction_movements_deduplication_key")
        ),
        sa.UniqueConstraint(
            "payment_id", "kind", name=op.f("uq_transaction_movements_payment_id_kind")
        ),
    )
    op.create_index(
        op.f("ix_transaction_movements_invoice_id"),
        "transaction_movements",
        ["invoice_id"],
        unique=False,
    )
    op.create_index(
        "ix_transaction_movements_list",
        "transaction_movements",
        ["account_id", "booking_date", "sequence_number"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index("ix_transaction_movements_list", table_name="transaction_movements")
    op.drop_index(op.f("ix_transaction_movements_invoice_id"), table_name="transaction_movements")
    op.drop_table("transaction_movements")
    op.drop_index(
        "uq_payments_effective_invoice",
        table_name="payments",
        postgresql_where=sa.text("status IN ('pending', 'sent', 'executed')"),
    )
    op.drop_index(
        "ix_payments_reconciliation",
        table_name="payments",
        postgresql_where=sa.text("source_type = 'transaction'"),
    )
    op.drop_index(op.f("ix_payments_invoice_id"), table_name="payments")
    op.drop_index(
        "ix_payments_due",
        table_name="payments",
        postgresql_where=sa.text("next_poll_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_payments_confirmed_by_id"), table_name="payments")
    op.drop_index(op.f("ix_payments_bank_account_id"), table_name="payments")
    op.drop_table("payments")
    op.drop_table("term_lists")
    op.drop_index(op.f("ix_read_receipts_user_id"), table_name="read_receipts")
    op.drop_table("read_receipts")
    op.drop_index("ix_invoices_list", table_name="invoices")
    op.drop_index("ix_invoices_iban", table_name="invoices")
    op.drop_index(
        "ix_invoices_due",
        table_name="invoices",
        postgresql_where=sa.text("status IN ('open', 'failed')"),
    )
    op.drop_index("ix_invoices_creditor", table_name="invoices")
    op.drop_table("invoices")
    op.drop_table("extraction_jobs")
    op.drop_index("ix_document_tags_tag", table_name="document_tags")
    op.drop_table("document_tags")
    op.drop_index(op.f("ix_document_events_document_id"), table_name="document_events")
    op.drop_index(op.f("ix_document_events_actor_id"), table_name="document_events")
    op.drop_table("document_events")
    op.drop_index(op.f("ix_comments_author_id"), table_name="comments")
    op.drop_table("comments")
    op.drop_table("pending_registrations")
    op.drop_index(
        "ix_documents_trash",
        table_name="documents",
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_documents_term_list_version"), table_name="documents")
    op.drop_index(op.f("ix_documents_sender_partner_id"), table_name="documents")
    op.drop_index("ix_documents_sender", table_name="documents")
    op.drop_index(
        "ix_documents_search",
        table_name="documents",
        postgresql_include=["term_list_version"],
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.drop_index(
        "ix_documents_postbox",
        table_name="documents",
        postgresql_where=sa.text("deleted_at IS NULL AND archived_at IS NULL"),
    )
    op.drop_index(
        "ix_documents_partner",
        table_name="documents",
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.drop_index(
        "ix_documents_outdated",
        table_name="documents",
        postgresql_where=sa.text("is_term_list_outdated"),
    )
    op.drop_index(op.f("ix_documents_assignee_id"), table_name="documents")
    op.drop_index(
        "ix_documents_archive",
        table_name="documents",
        postgresql_where=sa.text("deleted_at IS NULL AND archived_at IS NOT NULL"),
    )
    op.drop_table("documents")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_table("top_up_references")
    op.drop_table("tags")
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_subscription_bills_account_id"), table_name="subscription_bills")
    op.drop_table("subscription_bills")
    op.drop_index(op.f("ix_sent_reminders_account_id"), table_name="sent_reminders")
    op.drop_table("sent_reminders")
    op.drop_index(op.f("ix_recent_searches_user_id"), table_name="recent_searches")
    op.drop_table("recent_searches")
    op.drop_index(op.f("ix_pending_consents_user_id"), table_name="pending_consents")
    op.drop_index(op.f("ix_pending_consents_account_id"), table_name="pending_consents")
    op.drop_table("pending_consents")
    op.drop_index("ix_partners_account_id", table_name="partners")
    op.drop_table("partners")
    op.drop_table("outbox_mails")
    op.drop_table("notification_opt_outs")
    op.drop_index(
        "uq_memberships_pending_invitation",
        table_name="memberships",
        postgresql_where=sa.text("status = 'invited'"),
    )
    op.drop_index(
        "uq_memberships_active_user",
        table_name="memberships",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index("ix_memberships_account_id", table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(op.f("ix_challenges_user_id"), table_name="challenges")
    op.drop_table("challenges")
    op.drop_index(op.f("ix_bank_accounts_consent_expires_at"), table_name="bank_accounts")
    op.drop_table("bank_accounts")
    op.drop_table("address_letters")
    op.drop_table("users")
    op.drop_index(
        "ix_statement_transactions_review",
        table_name="statement_transactions",
        postgresql_where=sa.text("review_reason IS NOT NULL"),
    )
    op.drop_index(op.f("ix_statement_transactions_entry_id"), table_name="statement_transactions")
    op.drop_table("statement_transactions")
    op.drop_table("pending_file_purges")
    op.drop_table("issued_postbox_addresses")
    op.drop_table("accounts")
