"""Turns a received e-mail into documents."""

import hashlib
import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import replace
from email.parser import BytesHeaderParser
from uuid import UUID

from couvert.core.config import get_settings
from couvert.core.encryption import compute_keyed_hash
from couvert.core.file_storage import require_free_space
from couvert.core.mail_marker import MARKER_HEADER, contains_marker
from couvert.documents.models import Document, DocumentSource
from couvert.extraction.file_types import FileType
from couvert.extraction.mail.message import MailFile, group_by_body_message, parse_message
from couvert.extraction.mail.own_mail import OwnMailFilter
from couvert.extraction.naming import MAX_NAME_LENGTH
from couvert.ingestion.intake import IncomingDocument, MailDetails, ingest_documents
from couvert.ingestion.mail_authentication import find_from_address, verify_from_address
from couvert.ingestion.pending_bodies import add_pending_body
from couvert.ingestion.txt_resolver import get_txt_resolver

# Each of up to 100 attachments stores a copy of the body.
MAX_BODY_LENGTH = 50_000
MAX_LINK_COUNT = 100
MAX_URL_LENGTH = 4000

_IDENTIFYING_HEADERS = ("Message-ID", "Date", "From", "Subject")
_HEADER_END = re.compile(rb"\r?\n\r?\n")


def deliver_message(account_id: UUID, raw_message: bytes) -> list[Document]:
    """Store the documents of `raw_message`, once however often it arrives. The caller commits.

    The result is empty for a returned e-mail of Couvert.

    Raises:
        InputRefusedError: If `raw_message` exceeds a limit on messages.
        PlanLimitError: If its documents exceed a limit of the plan.
        UnavailableError: If the volume is full.
    """
    require_free_space()
    own_mail = OwnMailFilter(contains_marker, MARKER_HEADER, get_settings().mail_from)
    files = parse_message(raw_message, own_mail)
    if not files:
        return []
    from_header = MailDetails(
        from_address=find_from_address(raw_message),
        is_from_verified=verify_from_address(raw_message, get_txt_resolver()),
    )
    digest = _compute_message_digest(raw_message, files)
    subject_counts = Counter(file.subject for file in files)
    batch = []
    for index, file in enumerate(files):
        client_id = _derive_client_id(account_id, digest, str(index))
        mail = replace(from_header, is_only_document=subject_counts[file.subject] == 1)
        batch.append(_describe_file(file, mail, client_id))
    documents = ingest_documents(account_id, batch)
    _add_pending_bodies(files, batch, documents)
    return documents


def _derive_client_id(account_id: UUID, *parts: str) -> UUID:
    return UUID(bytes=compute_keyed_hash("mail", account_id, *parts)[:16])


def _add_pending_bodies(
    files: Sequence[MailFile], batch: Sequence[IncomingDocument], documents: Sequence[Document]
) -> None:
    for content, indexes in group_by_body_message(files).items():
        client_ids = [batch[index].client_id for index in indexes]
        # The documents of a repeated message can have been purged since its first delivery.
        if attachments := [document for document in documents if document.client_id in client_ids]:
            client_id = _derive_client_id(attachments[0].account_id, str(client_ids[0]), "body")
            add_pending_body(client_id, content, batch[indexes[0]].sender_name, attachments)


def _describe_file(file: MailFile, mail: MailDetails, client_id: UUID) -> IncomingDocument:
    sender = file.stated_sender
    body = file.body.truncate(MAX_BODY_LENGTH)
    links = [link for link in body.links if len(link.url) <= MAX_URL_LENGTH]
    return IncomingDocument(
        file.content,
        file.file_name,
        DocumentSource.EMAIL,
        sender_name=sender.display_name[:MAX_NAME_LENGTH] if sender else None,
        client_id=client_id,
        file_type=file.file_type,
        mail=replace(
            mail,
            sender_address=sender.address if sender else None,
            subject=file.subject,
            body=body.text,
            links=links[:MAX_LINK_COUNT],
            cover_note=file.cover_note or None,
            skipped_attachment_names=[attachment.file_name for attachment in file.skipped],
        ),
    )


def _compute_message_digest(raw_message: bytes, files: Sequence[MailFile]) -> str:
    """Hash the author's headers and the decoded `files`.

    Each attempt can have other relay headers, and other MIME boundaries if it is serialised anew.
    """
    header_end = _HEADER_END.search(raw_message)
    headers = BytesHeaderParser().parsebytes(raw_message[: header_end.end() if header_end else 0])
    header_values = [str(headers.get(name, "")) for name in _IDENTIFYING_HEADERS]
    digest = hashlib.sha256(ascii(header_values).encode())
    for file in files:
        details = [file.file_name, file.body.text[:MAX_BODY_LENGTH], file.cover_note, file.skipped]
        digest.update(ascii(details).encode())
        is_body = file.file_type is FileType.EML
        digest.update(ascii(file.body).encode() if is_body else file.content)
    return digest.hexdigest()
