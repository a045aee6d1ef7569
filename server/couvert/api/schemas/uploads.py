"""The multipart requests of the app and of the scanning centre."""

from typing import TypedDict
from uuid import UUID

from flask_smorest.fields import Upload
from marshmallow import ValidationError, fields, validate
from werkzeug.datastructures import FileStorage

from couvert.api.schemas.base import RequestSchema, ResponseSchema, Text
from couvert.api.schemas.documents import DocumentSummarySchema
from couvert.api.schemas.personal_details import SingleLineText
from couvert.documents.models import DocumentSource
from couvert.extraction.naming import MAX_NAME_LENGTH

UPLOAD_SOURCES = (DocumentSource.SCAN.value, DocumentSource.UPLOAD.value)


def validate_file_part(value: object) -> None:
    if not isinstance(value, FileStorage):
        raise ValidationError("Must be a file part.")


class FileForm(TypedDict):
    file: FileStorage


class FileFormSchema(RequestSchema):
    file = Upload(required=True, validate=validate_file_part)


class UploadForm(FileForm):
    client_id: UUID
    source: str
    title: str | None
    file_name: str | None


class UploadFormSchema(FileFormSchema):
    client_id = fields.UUID(required=True, metadata={"description": "A retry repeats this id."})
    source = fields.String(required=True, validate=validate.OneOf(UPLOAD_SOURCES))
    # These two are cleaned and shortened, not validated: a queued scan cannot be corrected.
    title = fields.String(load_default=None)
    file_name = fields.String(
        load_default=None, metadata={"description": "Replaces the name of the file part."}
    )


class UploadedDocumentSchema(DocumentSummarySchema):
    client_id = fields.UUID(metadata={"description": "Confirms that this upload is stored."})


class LetterForm(FileForm):
    redirect_code: str
    letter_id: str
    sender_name: str | None
    title: str | None


class LetterFormSchema(FileFormSchema):
    redirect_code = SingleLineText(max_length=40, required=True)
    letter_id = Text(
        max_length=200, required=True, metadata={"description": "A retry repeats this id."}
    )
    sender_name = SingleLineText(max_length=MAX_NAME_LENGTH, load_default=None)
    title = SingleLineText(max_length=MAX_NAME_LENGTH, load_default=None)


class DeliveredLetterSchema(ResponseSchema):
    document_id = fields.UUID(attribute="id")
