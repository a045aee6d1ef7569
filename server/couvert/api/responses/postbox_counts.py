from uuid import UUID

from sqlalchemy import select

from couvert.accounts.queries import select_member_users
from couvert.auth.models import User
from couvert.core.database import db
from couvert.documents.queries import DocumentView, count_documents


def describe_postbox_counts(account_id: UUID, user_id: UUID) -> dict[str, object]:
    other_members = select_member_users(account_id).where(User.id != user_id)
    is_shared = db.session.scalar(select(other_members.exists()))
    return {
        "count": count_documents(account_id, user_id, DocumentView.UNREAD),
        "assigned_count": (
            count_documents(account_id, user_id, DocumentView.ASSIGNED) if is_shared else None
        ),
    }
