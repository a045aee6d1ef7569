"""Turns a received e-mail into documents."""

import hashlib
import re
from email.parser import BytesHeaderParser
from uuid import UUID

from couvert.core.encryption import compute_keyed_hash
from couvert.documents.models import Document, DocumentSource
from couvert.extraction.mail.message import MailFile, parse_message
from couvert.extraction.naming import MAX_NAME_LENGTH
from couvert.ingestion.intake import IncomingDocument, MailDetails, ingest_documents
from couvert.ingestion.mail_authentication import find_from_address

# Each of up to 100 attachments stores a copy of the body.
MAX_BODY_LENGTH = 50_000

_IDENTIFYING_HEADERS = ("Message-ID", "Date", "From", "Subject")
_HEADER_END = re.compile(rb"\r?\n\r?\n")


def deliver_message(account_id: UUID, raw_message: bytes) -> list[Document]:
    """Store the documents of `raw_message`, once however often it arrives. The caller commits.

    Raises:
        InputRefusedError: If `raw_message` exceeds a limit on messages.
        PlanLimitError: If its documents exceed a limit of the plan.
    """
    files = parse_message(raw_message)
    digest = _compute_message_digest(raw_message)
    from_address = find_from_address(raw_message)
    batch = []
    for index, file in enumerate(files):
        client_id = UUID(bytes=compute_keyed_hash("mail", account_id, digest, str(index))[:16])
        batch.append(_describe_file(file, from_address, client_id))
    return ingest_documents(account_id, batch)


def _describe_file(file: MailFile, from_address: str | None, client_id: UUID) -> IncomingDocument:
    sender = file.stated_sender
    return IncomingDocument(
        file.content,
        file.file_name,
        DocumentSource.EMAIL,
        sender_name=sender.display_name[:MAX_NAME_LENGTH] if sender else None,
        client_id=client_id,
        file_type=file.file_type,
        mail=MailDetails(
            from_address=from_address,
            sender_address=sender.address if sender else None,
            subject=file.subject,
            body=file.body.text[:MAX_BODY_LENGTH],
            skipped_attachment_names=[attachment.file_name for attachment in file.skipped],
        ),
    )


def _compute_message_digest(raw_message: bytes) -> str:
    """Hash the body and the author's headers. Relays add other headers on each attempt."""
    header_end = _HEADER_END.search(raw_message)
    body_offset = header_end.end() if header_end else 0
    headers = BytesHeaderParser().parsebytes(raw_message[:body_offset])
    header_values = [str(headers.get(name, "")) for name in _IDENTIFYING_HEADERS]
    digest = hashlib.sha256(ascii(header_values).encode())
    # Without any of these headers, the first paragraph may be text rather than a header block.
    digest.update(memoryview(raw_message)[body_offset if any(header_values) else 0 :])
    return digest.hexdigest()
