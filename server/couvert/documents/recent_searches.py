"""Each user's search history in an account."""

from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.dialects.postgresql import insert

from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.encryption import compute_keyed_hash
from couvert.core.errors import NotFoundError
from couvert.documents.models import Document, RecentSearch, Tag
from couvert.documents.queries import IS_NOT_IN_TRASH
from couvert.documents.search_criteria import CRITERIA_SERIALIZER, SearchCriteria, SearchFilters
from couvert.partners.models import Partner

MAX_RECENT_SEARCH_COUNT = 10
MAX_TYPING_PAUSE = timedelta(minutes=1)


@dataclass(frozen=True)
class HistoryEntry:
    id: UUID
    query: str
    filters: SearchFilters
    searched_at: datetime


def list_recent_searches(account_id: UUID, user_id: UUID) -> list[HistoryEntry]:
    """Return the searches whose tags, partner and sender still exist, newest first."""
    entries = []
    for search in db.session.scalars(_select_newest_first(account_id, user_id)).all():
        criteria = CRITERIA_SERIALIZER.validate_json(search.criteria_json)
        if filters := _resolve_filters(account_id, criteria.filters):
            entries.append(HistoryEntry(search.id, criteria.query, filters, search.searched_at))
    return entries


def record_search(account_id: UUID, user_id: UUID, criteria: SearchCriteria) -> None:
    """Put `criteria` at the top of the history, once. Empty criteria are not recorded."""
    if criteria == SearchCriteria():
        return
    _delete_incomplete_search(account_id, user_id, criteria)
    criteria_json = CRITERIA_SERIALIZER.dump_json(criteria).decode()
    key_columns = {
        "account_id": account_id,
        "user_id": user_id,
        "criteria_hash": compute_keyed_hash("search", account_id, user_id, criteria_json.lower()),
    }
    columns = {"criteria_json": criteria_json, "searched_at": get_now()}
    db.session.execute(
        insert(RecentSearch)
        .values(**key_columns, **columns)
        .on_conflict_do_update(index_elements=list(key_columns), set_=columns)
    )
    surplus_ids = (
        _select_newest_first(account_id, user_id)
        .with_only_columns(RecentSearch.id)
        .offset(MAX_RECENT_SEARCH_COUNT)
    )
    db.session.execute(delete(RecentSearch).where(RecentSearch.id.in_(surplus_ids)))


def delete_recent_search(account_id: UUID, user_id: UUID, search_id: UUID) -> None:
    """Remove one entry from the history.

    Raises:
        NotFoundError: If `search_id` is not an entry of `user_id` in `account_id`.
    """
    statement = delete(RecentSearch).filter_by(id=search_id, account_id=account_id, user_id=user_id)
    if db.session.scalar(statement.returning(RecentSearch.id)) is None:
        raise NotFoundError(f"Recent search {search_id} does not exist")


def clear_recent_searches(account_id: UUID, user_id: UUID) -> None:
    db.session.execute(delete(RecentSearch).filter_by(account_id=account_id, user_id=user_id))


def _resolve_filters(account_id: UUID, filters: SearchFilters) -> SearchFilters | None:
    """Return `filters`, with the partner in place of a sender that has become one.

    Return None if a tag, the partner or the sender no longer exists.
    """
    if any(db.session.get(Tag, tag_id) is None for tag_id in filters.tag_ids):
        return None
    if filters.partner_id and db.session.get(Partner, filters.partner_id) is None:
        return None
    if filters.sender_key is None:
        return filters
    partner_ids = db.session.scalars(
        select(Document.sender_partner_id)
        .filter_by(account_id=account_id, sender_hash=bytes.fromhex(filters.sender_key))
        .where(IS_NOT_IN_TRASH)
        .distinct()
    ).all()
    if None in partner_ids:
        return filters
    return replace(filters, sender_key=None, partner_id=partner_ids[0]) if partner_ids else None


def _delete_incomplete_search(account_id: UUID, user_id: UUID, criteria: SearchCriteria) -> None:
    """Delete the latest entry if it was recorded during a pause in typing `criteria.query`."""
    latest = db.session.scalar(_select_newest_first(account_id, user_id).limit(1))
    if latest is None or get_now() - latest.searched_at > MAX_TYPING_PAUSE:
        return
    previous = CRITERIA_SERIALIZER.validate_json(latest.criteria_json)
    previous_query, query = previous.query.lower(), criteria.query.lower()
    is_prefix = previous_query not in ("", query) and query.startswith(previous_query)
    if is_prefix and previous.filters == criteria.filters:
        db.session.execute(delete(RecentSearch).filter_by(id=latest.id))


def _select_newest_first(account_id: UUID, user_id: UUID) -> Select[RecentSearch]:
    statement = select(RecentSearch).filter_by(account_id=account_id, user_id=user_id)
    return statement.order_by(RecentSearch.searched_at.desc())
