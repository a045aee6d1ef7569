from uuid import UUID

from flask import Response

from couvert.api.access import get_current_membership, require_membership
from couvert.api.blueprint import ApiBlueprint
from couvert.api.file_transfers import BINARY_SCHEMA, create_download_response
from couvert.api.schemas.page_excerpts import ExcerptQuery, ExcerptQuerySchema
from couvert.core.errors import NotFoundError
from couvert.core.file_storage import read_file, stream_file
from couvert.documents.excerpts import create_excerpt
from couvert.documents.file_names import get_download_name
from couvert.documents.queries import get_document
from couvert.extraction.file_types import FileType
from couvert.extraction.page_excerpts import EXCERPT_MIME_TYPE
from couvert.extraction.results import THUMBNAIL_MIME_TYPE, Box

blueprint = ApiBlueprint("document_files", __name__)


@blueprint.get("/documents/<uuid:document_id>/file")
@require_membership()
@blueprint.response(200, BINARY_SCHEMA, content_type="*/*")
def download_original(document_id: UUID) -> Response:
    """Download the original, byte for byte, or its copy once it was unlocked, rotated or split."""
    document = get_document(get_current_membership().account_id, document_id)
    return create_download_response(
        stream_file(document.file_key),
        document.mime_type,
        document.size_bytes,
        get_download_name(document),
    )


@blueprint.get("/documents/<uuid:document_id>/pdf")
@require_membership()
@blueprint.response(200, BINARY_SCHEMA, content_type=FileType.PDF.value)
def download_viewer_pdf(document_id: UUID) -> Response:
    """Download the PDF for the page viewer."""
    document = get_document(get_current_membership().account_id, document_id)
    if document.viewer_file_key is None or document.viewer_size_bytes is None:
        raise NotFoundError(f"Document {document_id} has no viewer PDF")
    chunks = stream_file(document.viewer_file_key)
    return create_download_response(chunks, FileType.PDF.value, document.viewer_size_bytes)


@blueprint.get("/documents/<uuid:document_id>/thumbnail")
@require_membership()
@blueprint.response(200, BINARY_SCHEMA, content_type=THUMBNAIL_MIME_TYPE)
def download_thumbnail(document_id: UUID) -> Response:
    """Download the thumbnail of the first page."""
    document = get_document(get_current_membership().account_id, document_id)
    if document.thumbnail_file_key is None:
        raise NotFoundError(f"Document {document_id} has no thumbnail")
    return Response(read_file(document.thumbnail_file_key), content_type=THUMBNAIL_MIME_TYPE)


@blueprint.get("/documents/<uuid:document_id>/excerpt")
@require_membership()
@blueprint.arguments(ExcerptQuerySchema, location="query")
@blueprint.response(200, BINARY_SCHEMA, content_type=EXCERPT_MIME_TYPE)
def download_excerpt(query: ExcerptQuery, document_id: UUID) -> Response:
    """Download the strip of a page around a box, which is highlighted."""
    document = get_document(get_current_membership().account_id, document_id)
    box = Box(query["left"], query["top"], query["right"], query["bottom"])
    return Response(
        create_excerpt(document, query["page_number"], box), content_type=EXCERPT_MIME_TYPE
    )
