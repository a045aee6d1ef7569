"""The documents of a tax year, and the certificates that have not arrived for it yet."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.documents.events import emit_document_changed
from couvert.documents.models import DismissedTaxHint, Document
from couvert.documents.queries import DATE_ORDER_COLUMNS, IS_NOT_IN_TRASH, select_documents
from couvert.extraction.results import DocumentCategory
from couvert.partners.company_names import get_name_key
from couvert.partners.models import Partner
from couvert.search_terms.folding import fold_letters

_NEWEST_FIRST = [column.desc() for column in DATE_ORDER_COLUMNS]


@dataclass(frozen=True)
class MissingCertificate:
    """A sender with fewer certificates for a year than for the year before.

    `document_id` is its latest certificate of the year before that has no successor.
    """

    document_id: UUID
    sender_name: str
    last_date: date
    received_count: int
    expected_count: int
    is_dismissed: bool


@dataclass(frozen=True)
class TaxYearSummary:
    year: int
    document_count: int
    missing_count: int


def get_current_tax_year() -> int:
    """Return the latest year that has ended, whose return is the next to be filed."""
    return get_today().year - 1


def summarize_tax_years(account_id: UUID) -> list[TaxYearSummary]:
    """Return the current tax year and every year that has documents, latest first."""
    rows = db.session.execute(
        select(Document.tax_year, func.count())
        .where(Document.account_id == account_id, IS_NOT_IN_TRASH, Document.tax_year.is_not(None))
        .group_by(Document.tax_year)
    )
    document_counts = {get_current_tax_year(): 0} | {year: count for year, count in rows if year}
    certificates = _Certificates.load(account_id, Document.tax_year.is_not(None))
    return [
        TaxYearSummary(
            year,
            document_count,
            missing_count=sum(not item.is_dismissed for item in certificates.list_missing(year)),
        )
        for year, document_count in sorted(document_counts.items(), reverse=True)
    ]


def list_tax_documents(account_id: UUID, user_id: UUID, year: int) -> Sequence[Document]:
    statement = select_documents(account_id, user_id).where(
        IS_NOT_IN_TRASH, Document.tax_year == year
    )
    return db.session.scalars(statement.order_by(*_NEWEST_FIRST)).all()


def list_missing_certificates(account_id: UUID, year: int) -> list[MissingCertificate]:
    """Return the senders with fewer certificates for `year` than for the year before."""
    certificates = _Certificates.load(account_id, Document.tax_year.between(year - 1, year))
    return certificates.list_missing(year)


def dismiss_hint(certificate: Document, year: int) -> None:
    dismissal = insert(DismissedTaxHint).values(document_id=certificate.id, tax_year=year)
    db.session.execute(dismissal.on_conflict_do_nothing())
    emit_document_changed(certificate)


def restore_hint(certificate: Document, year: int) -> None:
    db.session.execute(
        delete(DismissedTaxHint).filter_by(document_id=certificate.id, tax_year=year)
    )
    emit_document_changed(certificate)


class _Certificate(NamedTuple):
    id: UUID
    title: str
    tax_year: int | None
    sort_date: date
    sender_name: str | None
    partner_name: str | None


@dataclass(frozen=True)
class _Certificates:
    """The certificates of an account, newest first, and the id and year of each dismissal."""

    documents: Sequence[_Certificate]
    dismissals: set[tuple[UUID, int]]

    @classmethod
    def load(cls, account_id: UUID, has_year: ColumnElement[bool]) -> "_Certificates":
        columns = (Document.id, Document.title, Document.tax_year, Document.sort_date)
        rows = db.session.execute(
            select(*columns, Document.sender_name, Partner.name)
            .outerjoin(Document.sender_partner)
            .where(Document.account_id == account_id)
            .where(Document.category == DocumentCategory.CERTIFICATE)
            .where(IS_NOT_IN_TRASH, has_year, ~Document.is_invoice)
            .order_by(*_NEWEST_FIRST)
        )
        dismissals = db.session.execute(
            select(DismissedTaxHint.document_id, DismissedTaxHint.tax_year)
            .join(Document, Document.id == DismissedTaxHint.document_id)
            .where(Document.account_id == account_id, IS_NOT_IN_TRASH, has_year)
        )
        return cls(
            [_Certificate(*row) for row in rows],
            {(document_id, year) for document_id, year in dismissals},
        )

    def list_missing(self, year: int) -> list[MissingCertificate]:
        # Certificates are issued after the end of their year.
        if year > get_current_tax_year():
            return []
        missing = []
        documents = [item for item in self.documents if item.tax_year in (year - 1, year)]
        for group in _group_by_sender(documents):
            predecessors = [document for document in group if document.tax_year != year]
            expected_titles = set(map(_get_title_key, predecessors))
            received_titles = {_get_title_key(item) for item in group if item.tax_year == year}
            if len(received_titles) >= len(expected_titles):
                continue
            # A dismissed certificate represents its sender, so that restoring the hint finds it.
            dismissed = [item for item in predecessors if (item.id, year) in self.dismissals]
            pending = [item for item in predecessors if _get_title_key(item) not in received_titles]
            document = (dismissed or pending)[0]
            missing.append(
                MissingCertificate(
                    document.id,
                    document.partner_name or document.sender_name or "",
                    document.sort_date,
                    received_count=len(received_titles),
                    expected_count=len(expected_titles),
                    is_dismissed=bool(dismissed),
                )
            )
        return sorted(missing, key=lambda certificate: certificate.last_date, reverse=True)


def _group_by_sender(documents: Sequence[_Certificate]) -> list[list[_Certificate]]:
    """A sender is identified by the name that was read, and by the name of its partner."""
    groups: dict[frozenset[str], list[_Certificate]] = {}
    partner_keys = {
        get_name_key(document.sender_name): get_name_key(document.partner_name)
        for document in documents
        if document.sender_name and document.partner_name
    }
    for document in documents:
        if name := document.partner_name or document.sender_name:
            key = get_name_key(name)
            key = key if document.partner_name else partner_keys.get(key, key)
            groups.setdefault(key, []).append(document)
    return list(groups.values())


def _get_title_key(document: _Certificate) -> tuple[str, ...]:
    """Return the words of the title without numbers, which a copy and a successor share."""
    return tuple(re.findall(r"[^\W\d_]+", fold_letters(document.title)))
