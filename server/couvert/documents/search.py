"""Full-text search: the decrypted index finds the matches, and SQL filters and orders them."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Integer, Uuid, func, literal, select, tuple_

from couvert.core.database import db
from couvert.core.pagination import Page, apply_cursor, fetch_page
from couvert.documents.index_lookup import build_match_condition, find_matches
from couvert.documents.models import Document, Passage
from couvert.documents.queries import DATE_ORDER_COLUMNS, select_documents
from couvert.documents.search_criteria import SearchCriteria, build_conditions
from couvert.search_terms.snippets import (
    TextSegment,
    compile_query_pattern,
    create_snippet,
    highlight_matches,
)


@dataclass(frozen=True)
class SearchResult:
    document: Document
    title: list[TextSegment]
    sender: list[TextSegment]
    snippet: list[TextSegment]


def search_documents(
    account_id: UUID, user_id: UUID, criteria: SearchCriteria, cursor: str | None, limit: int
) -> Page[SearchResult]:
    """Return a page of the documents that meet `criteria`, newest first, with highlights."""
    conditions, matches = _find_candidates(account_id, criteria)
    # On its own, this query reads only an index, also when it has to skip most documents.
    page_ids = apply_cursor(
        select(Document.id).where(*conditions), DATE_ORDER_COLUMNS, cursor, descending=True
    ).limit(limit + 1)
    statement = select_documents(account_id, user_id).where(
        Document.id.in_(page_ids.correlate(None))
    )
    page = fetch_page(statement, DATE_ORDER_COLUMNS, None, limit, descending=True)

    pattern = compile_query_pattern(criteria.query)
    passages = _load_passages(page.items, matches) if matches else {}
    results = [
        SearchResult(
            document,
            title=highlight_matches(document.title, pattern),
            sender=highlight_matches(document.sender_display_name or "", pattern),
            snippet=create_snippet(passages.get(document.id, ""), pattern) if pattern else [],
        )
        for document in page.items
    ]
    return Page(results, page.next_cursor)


def resolve_criteria(account_id: UUID, criteria: SearchCriteria) -> list[ColumnElement[bool]]:
    """Return SQL conditions for the documents that meet `criteria`."""
    conditions, _ = _find_candidates(account_id, criteria)
    return conditions


def _find_candidates(
    account_id: UUID, criteria: SearchCriteria
) -> tuple[list[ColumnElement[bool]], dict[int, int]]:
    """Return the conditions for `criteria`, and the result of `find_matches` for its query."""
    conditions = build_conditions(account_id, criteria.filters)
    if not criteria.query.strip():
        return conditions, {}
    matches = find_matches(account_id, criteria.query)
    return [*conditions, build_match_condition(matches)], matches


def _load_passages(documents: Sequence[Document], matches: Mapping[int, int]) -> dict[UUID, str]:
    """A document that matches only by its title, sender or tags has no passage."""
    document_ids = [document.id for document in documents]
    passage_indexes = [matches[document.index_number] for document in documents]
    keys = select(
        func.unnest(literal(document_ids, ARRAY(Uuid))),
        func.unnest(literal(passage_indexes, ARRAY(Integer))),
    )
    statement = select(Passage.document_id, Passage.text).where(
        tuple_(Passage.document_id, Passage.passage_index).in_(keys)
    )
    return dict(db.session.execute(statement).all())
