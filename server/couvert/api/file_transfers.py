"""Receiving uploads in memory and streaming downloads."""

from collections.abc import Iterable
from io import BytesIO
from urllib.parse import quote

from flask import Request, Response, request
from marshmallow import Schema
from webargs.flaskparser import FlaskParser
from werkzeug.datastructures import FileStorage
from werkzeug.exceptions import RequestEntityTooLarge

from couvert.api.blueprint import ApiBlueprint
from couvert.api.errors import handle_application_error
from couvert.core.file_storage import require_free_space
from couvert.extraction.errors import InputRefusedError, RefusalReason
from couvert.extraction.limits import MAX_FILE_BYTES, MEGABYTE
from couvert.ingestion.errors import FileTooLargeError

BINARY_SCHEMA = {"type": "string", "format": "binary"}
# One megabyte is left for the other form fields and the multipart framing.
MAX_UPLOAD_REQUEST_BYTES = MAX_FILE_BYTES + MEGABYTE


class _MultipartParser(FlaskParser):
    """Reads the form fields with the files, since flask-smorest documents one schema per body."""

    def load_files(self, req: Request, schema: Schema) -> object:
        return req.form.to_dict() | req.files.to_dict()


def accept_uploads(blueprint: ApiBlueprint) -> None:
    """Let the routes of `blueprint` receive a file and its form fields at the location "files"."""
    blueprint.ARGUMENTS_PARSER = _MultipartParser()
    blueprint.before_request(_raise_size_limit)
    blueprint.register_error_handler(RequestEntityTooLarge, _refuse_large_upload)


def read_upload(file: FileStorage) -> bytes:
    """Return the content of `file`, or raise `UnavailableError` if the volume is full."""
    require_free_space()
    assert isinstance(file.stream, BytesIO)
    # Unlike `read`, this does not copy the buffer.
    return file.stream.getvalue()


def create_download_response(
    chunks: Iterable[bytes], mime_type: str, size_bytes: int | None, file_name: str | None = None
) -> Response:
    response = Response(chunks, content_type=mime_type)
    if size_bytes is not None:
        response.content_length = size_bytes
    if file_name is not None:
        response.headers["Content-Disposition"] = f"attachment; filename*=UTF-8''{quote(file_name)}"
    return response


def _raise_size_limit() -> None:
    request.max_content_length = MAX_UPLOAD_REQUEST_BYTES


def _refuse_large_upload(error: RequestEntityTooLarge) -> Response:
    message = str(InputRefusedError(RefusalReason.FILE_TOO_LARGE))
    return handle_application_error(FileTooLargeError(message))
