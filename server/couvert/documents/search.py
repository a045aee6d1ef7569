"""Full-text search: SQL applies the filters, and the decrypted term lists are tested in memory."""

from dataclasses import dataclass
from itertools import islice
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ColumnElement, any_, func, literal, select
from sqlalchemy.orm import undefer, with_expression

from couvert.core.encrypted_types import EncryptedText
from couvert.core.pagination import Page, apply_cursor, fetch_page
from couvert.documents.models import Comment, Document
from couvert.documents.queries import DATE_ORDER_COLUMNS, select_documents
from couvert.documents.search_criteria import SearchCriteria, build_conditions
from couvert.documents.term_cache import load_term_table
from couvert.search_terms.snippets import (
    TextSegment,
    compile_query_pattern,
    create_snippet,
    highlight_matches,
)

_COMMENT_TEXTS = select(Comment.text).where(Comment.document_id == Document.id).scalar_subquery()
_SNIPPET_OPTIONS = (
    undefer(Document.text_content),
    undefer(Document.mail_body),
    undefer(Document.mail_cover_note),
    undefer(Document.mail_subject),
    with_expression(Document.comment_texts, func.array(_COMMENT_TEXTS, type_=ARRAY(EncryptedText))),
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
    conditions = resolve_criteria(account_id, criteria, cursor, max_count=limit + 1)
    statement = select_documents(account_id, user_id).where(*conditions)
    pattern = compile_query_pattern(criteria.query)
    if pattern:
        statement = statement.options(*_SNIPPET_OPTIONS)
    page = fetch_page(statement, DATE_ORDER_COLUMNS, cursor, limit, descending=True)
    results = [
        SearchResult(
            document,
            title=highlight_matches(document.title, pattern),
            sender=highlight_matches(document.sender_display_name or "", pattern),
            snippet=create_snippet(_list_snippet_sources(document), pattern) if pattern else [],
        )
        for document in page.items
    ]
    return Page(results, page.next_cursor)


def resolve_criteria(
    account_id: UUID,
    criteria: SearchCriteria,
    cursor: str | None = None,
    max_count: int | None = None,
) -> list[ColumnElement[bool]]:
    """Return SQL conditions for the documents that meet `criteria`.

    With a query, they cover only the newest `max_count` matches that follow `cursor`.
    """
    conditions = build_conditions(account_id, criteria.filters)
    if not criteria.query.strip():
        return conditions
    version_query = apply_cursor(
        select(Document.term_list_version).where(*conditions),
        DATE_ORDER_COLUMNS,
        cursor,
        descending=True,
    )
    matches = load_term_table(account_id, version_query).find_matching_keys(criteria.query)
    versions = literal(list(islice(matches, max_count)), ARRAY(BigInteger))
    return [*conditions, Document.term_list_version == any_(versions)]


def _list_snippet_sources(document: Document) -> list[str]:
    subject = None if document.mail_subject == document.title else document.mail_subject
    mail_texts = [document.mail_body, document.mail_cover_note, subject]
    texts = [document.text_content, *(document.comment_texts or ()), *mail_texts]
    return list(filter(None, texts))
