from uuid import UUID

from flask import Response
from pypdfium2 import PdfiumError

from couvert.accounts.errors import RoleForbiddenError
from couvert.api.access import get_current_membership, get_current_user, require_membership
from couvert.api.blueprint import ApiBlueprint
from couvert.api.file_transfers import BINARY_SCHEMA, create_download_response
from couvert.api.schemas.document_pages import (
    DocumentPassword,
    DocumentPasswordSchema,
    PageEdit,
    PageEditSchema,
)
from couvert.core.errors import NotFoundError
from couvert.core.file_storage import read_file, stream_file
from couvert.documents.originals import get_original_name, may_see_original
from couvert.documents.queries import get_document, lock_editable_document
from couvert.extraction.page_images import render_page_image
from couvert.extraction.results import THUMBNAIL_MIME_TYPE
from couvert.ingestion import page_editing, unlocking

PAGE_THUMBNAIL_LONG_EDGE = 480
# The page preview is about 450 pt high on a display with three pixels per point.
PAGE_IMAGE_LONG_EDGE = 1400

blueprint = ApiBlueprint("document_pages", __name__)


@blueprint.post("/documents/<uuid:document_id>/page-edits")
@require_membership()
@blueprint.arguments(PageEditSchema)
@blueprint.response(204)
def edit_pages(body: PageEdit, document_id: UUID) -> None:
    """Rotate pages and split a document, which keeps the first part. Each part is read again."""
    document = lock_editable_document(get_current_membership().account_id, document_id)
    page_editing.edit_pages(document, get_current_user().id, **body)


@blueprint.post("/documents/<uuid:document_id>/unlock")
@require_membership()
@blueprint.arguments(DocumentPasswordSchema)
@blueprint.response(204)
def unlock_document(body: DocumentPassword, document_id: UUID) -> None:
    """Store and read an unlocked copy of a password-protected PDF. The password is not stored."""
    document = lock_editable_document(get_current_membership().account_id, document_id)
    unlocking.unlock_document(document, get_current_user().id, body["password"])


@blueprint.get("/documents/<uuid:document_id>/pages/<int:page_number>/thumbnail")
@require_membership()
@blueprint.response(200, BINARY_SCHEMA, content_type=THUMBNAIL_MIME_TYPE)
def download_page_thumbnail(document_id: UUID, page_number: int) -> Response:
    """Download the thumbnail of a page of the viewer PDF. Pages count from 1."""
    return _create_page_response(document_id, page_number, PAGE_THUMBNAIL_LONG_EDGE)


@blueprint.get("/documents/<uuid:document_id>/pages/<int:page_number>/image")
@require_membership()
@blueprint.response(200, BINARY_SCHEMA, content_type=THUMBNAIL_MIME_TYPE)
def download_page_image(document_id: UUID, page_number: int) -> Response:
    """Download a page of the viewer PDF in a readable size. Pages count from 1."""
    return _create_page_response(document_id, page_number, PAGE_IMAGE_LONG_EDGE)


@blueprint.get("/documents/<uuid:document_id>/original")
@require_membership()
@blueprint.response(200, BINARY_SCHEMA, content_type="*/*")
def download_whole_original(document_id: UUID) -> Response:
    """Download the file as it arrived, byte for byte, also after it was unlocked or split."""
    document = get_document(get_current_membership().account_id, document_id)
    if not may_see_original(get_current_membership(), document):
        raise RoleForbiddenError(f"The original of document {document_id} has other parts")
    original = document.original or document
    return create_download_response(
        stream_file(original.file_key),
        original.mime_type,
        original.size_bytes,
        get_original_name(document),
    )


def _create_page_response(document_id: UUID, page_number: int, long_edge: int) -> Response:
    document = get_document(get_current_membership().account_id, document_id)
    if document.viewer_file_key is None or not 1 <= page_number <= (document.page_count or 0):
        raise NotFoundError(f"Document {document_id} has no page {page_number}")
    pdf = read_file(document.viewer_file_key)
    try:
        image = render_page_image(pdf, page_number - 1, long_edge)
    except PdfiumError as error:
        raise NotFoundError(f"Page {page_number} of {document_id} cannot be rendered") from error
    return Response(image, content_type=THUMBNAIL_MIME_TYPE)
