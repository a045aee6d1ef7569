from marshmallow import fields

from couvert.api.schemas.base import ResponseSchema


class ExportSchema(ResponseSchema):
    download_path = fields.String()
    file_name = fields.String()
    document_count = fields.Integer()
    size_bytes = fields.Integer(metadata={"description": "The total size of the originals."})
    unreadable_titles = fields.List(fields.String())
