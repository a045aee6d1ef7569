"""Mail of blocked senders. It has its own limit, so that it cannot fill a postbox."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import func, select

from couvert.accounts.blocked_senders import block_sender
from couvert.accounts.models import BlockedSender
from couvert.accounts.plans import reserve_quota
from couvert.core.database import db
from couvert.core.errors import ConflictError
from couvert.documents.history import record_event
from couvert.documents.models import Document, DocumentEventKind, ExtractionStatus
from couvert.extraction.limits import MEGABYTE
from couvert.ingestion.jobs import create_job
from couvert.ingestion.models import ExtractionJob

MAX_BLOCKED_DOCUMENT_COUNT = 200
MAX_BLOCKED_BYTES = 100 * MEGABYTE


class BlockedMailLimitError(Exception):
    """The trash holds as much mail of blocked senders as an account may have."""


def block_document_sender(document: Document) -> BlockedSender:
    """Block the From header of `document`, never a sender that its body quotes.

    Raises:
        ConflictError: If `document` has no From address.
    """
    if document.mail_from_address is None:
        raise ConflictError(f"Document {document.id} has no From address")
    return block_sender(document.account_id, document.mail_from_address)


def check_blocked_mail_limit(account_id: UUID, size_bytes: int, document_count: int) -> None:
    """Check that the locked account can take `document_count` more blocked documents.

    Raises:
        BlockedMailLimitError: If their number or their `size_bytes` exceeds a limit.
    """
    totals = select(func.count(), func.coalesce(func.sum(Document.size_bytes), 0)).where(
        Document.account_id == account_id, Document.deleted_at.is_not(None), Document.is_blocked
    )
    stored_count, stored_bytes = db.session.execute(totals).one()
    if (
        stored_count + document_count > MAX_BLOCKED_DOCUMENT_COUNT
        or stored_bytes + size_bytes > MAX_BLOCKED_BYTES
    ):
        raise BlockedMailLimitError(f"Account {account_id} holds too much blocked mail")


def move_to_trash_as_blocked(documents: Iterable[Document]) -> None:
    for document in documents:
        document.is_blocked = True
        document.deleted_at = document.received_at
        record_event(document.id, DocumentEventKind.BLOCKED)


def unblock_document(document: Document) -> None:
    """Count the locked `document` against the plan, and extract it again with its invoices.

    Raises:
        PlanLimitError: If it exceeds the starter allowance or the storage of the plan.
    """
    reserve_quota(document.account_id, document.size_bytes)
    document.is_blocked = False
    # An outstanding job reads `is_blocked` only once it holds the document's lock.
    if db.session.get(ExtractionJob, document.id) is None:
        document.extraction_status = ExtractionStatus.PENDING
        create_job(document.id)
