"""Unlocks a password-protected PDF within the request, so that no task receives the password."""

from uuid import UUID

from couvert.core.errors import InvalidInputError
from couvert.core.file_storage import read_file
from couvert.documents.errors import DocumentFieldError, PagesNotEditableError
from couvert.documents.history import record_event
from couvert.documents.models import Document, DocumentEventKind, ExtractionStatus
from couvert.extraction.errors import FailureCause, UnreadableFileError
from couvert.extraction.pdf_editing import remove_password
from couvert.ingestion.file_replacement import replace_file


def unlock_document(document: Document, actor_id: UUID, password: str) -> None:
    """Store an unlocked copy of the locked `document`, unless it needs no password any more.

    Raises:
        InvalidInputError: If `password` does not open it.
        PagesNotEditableError: If it is damaged, or is protected by other means than a password.
    """
    if document.extraction_status is not ExtractionStatus.PASSWORD_PROTECTED:
        return
    try:
        pdf = remove_password(read_file(document.file_key), password)
    except UnreadableFileError as error:
        if error.cause is FailureCause.DAMAGED:
            raise PagesNotEditableError(f"Document {document.id} cannot be decrypted") from error
        raise InvalidInputError(
            f"password does not open document {document.id}",
            fields={"password": DocumentFieldError.WRONG_DOCUMENT_PASSWORD},
        ) from error
    replace_file(document, pdf)
    record_event(document.id, DocumentEventKind.UNLOCKED, actor_id)
