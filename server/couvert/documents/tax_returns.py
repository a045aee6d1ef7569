"""The documents of a tax year, and the certificates that have not arrived for it yet."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload, load_only

from couvert.core.clock import get_today
from couvert.core.database import db
from couvert.documents.events import emit_document_changed
from couvert.documents.models import DismissedTaxHint, Document
from couvert.documents.queries import DATE_ORDER_COLUMNS, IS_NOT_IN_TRASH, select_documents
from couvert.extraction.results import DocumentCategory
from couvert.partners.company_names import get_name_key
from couvert.partners.models import Partner

_NEWEST_FIRST = [column.desc() for column in DATE_ORDER_COLUMNS]


@dataclass(frozen=True)
class MissingCertificate:
    """A sender without a certificate for a year. `document_id` is its latest of the year before."""

    document_id: UUID
    sender_name: str
    last_date: date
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
    certificates = _Certificates.load(account_id)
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
    """Return the senders with a certificate for the year before `year`, and none for `year`."""
    return _Certificates.load(account_id).list_missing(year)


def dismiss_hint(certificate: Document, year: int) -> None:
    dismissal = insert(DismissedTaxHint).values(document_id=certificate.id, tax_year=year)
    db.session.execute(dismissal.on_conflict_do_nothing())
    emit_document_changed(certificate)


def restore_hint(certificate: Document, year: int) -> None:
    db.session.execute(
        delete(DismissedTaxHint).filter_by(document_id=certificate.id, tax_year=year)
    )
    emit_document_changed(certificate)


@dataclass(frozen=True)
class _Certificates:
    """The certificates of an account, newest first, and the id and year of each dismissal."""

    documents: Sequence[Document]
    dismissals: set[tuple[UUID, int]]

    @classmethod
    def load(cls, account_id: UUID) -> "_Certificates":
        documents = db.session.scalars(
            select(Document)
            .filter_by(account_id=account_id, category=DocumentCategory.CERTIFICATE)
            .where(IS_NOT_IN_TRASH, Document.tax_year.is_not(None), ~Document.is_invoice)
            .order_by(*_NEWEST_FIRST)
            .options(
                load_only(Document.sender_name, Document.tax_year, Document.sort_date),
                joinedload(Document.sender_partner).load_only(Partner.name),
            )
        ).all()
        dismissals = db.session.execute(
            select(DismissedTaxHint.document_id, DismissedTaxHint.tax_year).where(
                DismissedTaxHint.document_id.in_([document.id for document in documents])
            )
        )
        return cls(documents, {(document_id, year) for document_id, year in dismissals})

    def list_missing(self, year: int) -> list[MissingCertificate]:
        # Certificates are issued after the end of their year.
        if year > get_current_tax_year():
            return []
        listed_senders = {
            key
            for document in self.documents
            if document.tax_year == year
            for key in _list_sender_keys(document)
        }
        predecessors = [document for document in self.documents if document.tax_year == year - 1]
        # A dismissed certificate represents its sender, so that restoring the hint finds it.
        predecessors.sort(key=lambda document: (document.id, year) not in self.dismissals)
        missing = []
        for document in predecessors:
            sender_name, keys = document.sender_display_name, _list_sender_keys(document)
            if sender_name and listed_senders.isdisjoint(keys):
                is_dismissed = (document.id, year) in self.dismissals
                missing.append(
                    MissingCertificate(document.id, sender_name, document.sort_date, is_dismissed)
                )
            listed_senders.update(keys)
        return missing


def _list_sender_keys(document: Document) -> set[frozenset[str]]:
    """A sender is identified by the name that was read, and by the name of its partner."""
    names = (document.sender_name, document.sender_display_name)
    return {get_name_key(name) for name in names if name}
