"""Each user's search history in an account."""

from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.dialects.postgresql import insert

from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.encryption import compute_keyed_hash
from couvert.core.errors import NotFoundError
from couvert.documents.models import RecentSearch
from couvert.documents.search_criteria import CRITERIA_SERIALIZER, SearchCriteria

MAX_RECENT_SEARCH_COUNT = 10


def list_recent_searches(account_id: UUID, user_id: UUID) -> list[RecentSearch]:
    return list(db.session.scalars(_select_newest_first(account_id, user_id)))


def parse_criteria(search: RecentSearch) -> SearchCriteria:
    return CRITERIA_SERIALIZER.validate_json(search.criteria_json)


def record_search(account_id: UUID, user_id: UUID, criteria: SearchCriteria) -> None:
    """Put `criteria` at the top of the history, once. Empty criteria are not recorded."""
    if criteria == SearchCriteria():
        return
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


def _select_newest_first(account_id: UUID, user_id: UUID) -> Select[RecentSearch]:
    statement = select(RecentSearch).filter_by(account_id=account_id, user_id=user_id)
    return statement.order_by(RecentSearch.searched_at.desc())
