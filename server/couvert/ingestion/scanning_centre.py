"""Redirected paper mail, as the scanning centre delivers it."""

from dataclasses import dataclass
from uuid import uuid5

from couvert.accounts.queries import find_account_by_redirect_code
from couvert.documents.models import Document, DocumentSource
from couvert.ingestion.errors import UnknownRedirectCodeError
from couvert.ingestion.intake import IncomingDocument, ingest_document


@dataclass(frozen=True)
class ScannedLetter:
    """`letter_id` is the scanning centre's own id, which a retry repeats."""

    redirect_code: str
    letter_id: str
    sender_name: str | None = None
    title: str | None = None


def deliver_letter(letter: ScannedLetter, content: bytes, file_name: str) -> Document:
    """Store `letter` in its account, whatever the plan's limits. The caller commits.

    Raises:
        UnknownRedirectCodeError: If no account has `letter.redirect_code`.
    """
    account = find_account_by_redirect_code(letter.redirect_code)
    if account is None:
        raise UnknownRedirectCodeError(f"No account has the redirect code {letter.redirect_code}")
    incoming = IncomingDocument(
        content,
        file_name,
        DocumentSource.REDIRECT,
        title=letter.title,
        sender_name=letter.sender_name,
        client_id=uuid5(account.id, letter.letter_id),
        is_exempt_from_limits=True,
    )
    return ingest_document(account.id, incoming)
