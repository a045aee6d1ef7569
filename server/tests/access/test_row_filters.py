"""The visibility condition reaches each form of ORM statement."""

import pytest
from flask import Response, current_app, stream_with_context
from sqlalchemy import delete, exists, func, select, union_all, update
from sqlalchemy.orm import aliased

from couvert.accounts.models import MemberAccess
from couvert.core.database import db
from couvert.core.row_filters import include_hidden_rows
from couvert.documents.models import Document
from couvert.invoices.models import Invoice
from couvert.visibility import restrict_queries
from tests.factories.accounts import create_business_account, create_member
from tests.factories.documents import create_document
from tests.factories.payments import create_invoice

OtherDocument = aliased(Document)
IS_HIDDEN = Document.page_count == 2
COUNT_STATEMENTS = {
    "count": select(func.count()).where(IS_HIDDEN),
    "sum": select(func.coalesce(func.sum(Invoice.amount), 0)),
    "alias": select(func.count()).where(OtherDocument.page_count == 2),
    "join": select(func.count(Invoice.id)).join(Document).where(IS_HIDDEN),
    "subquery": select(func.count()).select_from(select(Document.id).where(IS_HIDDEN).subquery()),
    "common table": select(func.count()).select_from(select(Document.id).where(IS_HIDDEN).cte()),
    "exists": select(exists().where(IS_HIDDEN)),
    "correlated exists": select(func.count()).where(Invoice.document.has(IS_HIDDEN)),
    "array": select(func.cardinality(func.array(select(Invoice.id).scalar_subquery()))),
    "union": select(func.count()).select_from(
        union_all(select(Invoice.id), select(Document.id).where(IS_HIDDEN)).subquery()
    ),
}
WRITE_STATEMENTS = {
    "update": update(Document).where(IS_HIDDEN).values(tax_year=2026).returning(Document.id),
    "delete": delete(Invoice).returning(Invoice.id),
}


@pytest.fixture
def member():
    account = create_business_account()
    member = create_member(account, access=MemberAccess.ASSIGNED)
    create_document(account, assignee_id=member.user_id)
    create_invoice(account, create_document(account, page_count=2))
    return member


@pytest.mark.parametrize("name", COUNT_STATEMENTS)
def test_query_finds_a_hidden_row_only_with_include_hidden_rows(member, name):
    restrict_queries(member)

    with include_hidden_rows():
        unfiltered_result = db.session.scalar(COUNT_STATEMENTS[name])

    assert (bool(unfiltered_result), db.session.scalar(COUNT_STATEMENTS[name])) == (True, 0)


@pytest.mark.parametrize("name", WRITE_STATEMENTS)
def test_write_leaves_hidden_rows_unchanged(member, name):
    restrict_queries(member)

    assert db.session.scalars(WRITE_STATEMENTS[name]).all() == []


def test_streamed_response_is_filtered(member):
    def generate_count():
        yield str(db.session.scalar(select(func.count(Document.id))))

    with current_app.app_context(), current_app.test_request_context():
        restrict_queries(member)
        response = Response(stream_with_context(generate_count()))

    assert response.get_data() == b"1"
