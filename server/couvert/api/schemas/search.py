from typing import Any, TypedDict  # Any: marshmallow passes the loaded fields without types.

from marshmallow import fields, post_load, validate

from couvert.api.schemas.base import (
    EnumField,
    PageQuery,
    PageQuerySchema,
    PageSchema,
    RequestSchema,
    ResponseSchema,
)
from couvert.api.schemas.document_changes import validate_tag_count, validate_tax_year
from couvert.api.schemas.documents import DocumentSummarySchema
from couvert.documents.search_criteria import DocumentType, SearchCriteria, SearchFilters
from couvert.extraction.results import DocumentCategory
from couvert.extraction.text_cleanup import clean_line

MAX_QUERY_LENGTH = 200


class SearchFiltersSchema(RequestSchema):
    tag_ids = fields.List(
        fields.UUID(),
        validate=validate_tag_count,
        metadata={"description": "A document must have all of these tags."},
    )
    partner_id = fields.UUID(allow_none=True)
    sender_key = fields.String(allow_none=True, validate=validate.Regexp(r"^[0-9a-f]{64}$"))
    date_from = fields.Date(allow_none=True)
    date_to = fields.Date(allow_none=True)
    type = EnumField(DocumentType, allow_none=True)
    category = EnumField(DocumentCategory, allow_none=True)
    tax_year = fields.Integer(allow_none=True, validate=validate_tax_year)

    @post_load
    def create_filters(self, data: dict[str, Any], **_: object) -> SearchFilters:
        return SearchFilters(**data)


class SearchCriteriaInput(TypedDict):
    query: str
    filters: SearchFilters


class SearchCriteriaSchema(RequestSchema):
    query = fields.String(
        load_default="",
        metadata={"description": f"Any text. The first {MAX_QUERY_LENGTH} characters count."},
    )
    filters = fields.Nested(SearchFiltersSchema, load_default=SearchFilters)


def create_criteria(body: SearchCriteriaInput) -> SearchCriteria:
    return SearchCriteria(clean_line(body["query"])[:MAX_QUERY_LENGTH], body["filters"])


class SearchRequest(SearchCriteriaInput, PageQuery):
    pass


class SearchRequestSchema(SearchCriteriaSchema, PageQuerySchema):
    pass


class TextSegmentSchema(ResponseSchema):
    text = fields.String()
    is_match = fields.Boolean()


class SearchResultSchema(ResponseSchema):
    document = fields.Nested(DocumentSummarySchema)
    title = fields.Nested(TextSegmentSchema, many=True)
    sender = fields.Nested(TextSegmentSchema, many=True)
    snippet = fields.Nested(TextSegmentSchema, many=True)


class SearchPageSchema(PageSchema):
    items = fields.List(fields.Nested(SearchResultSchema))


class RecentSearchSchema(ResponseSchema):
    id = fields.UUID()
    query = fields.String()
    filters = fields.Nested(SearchFiltersSchema)
    searched_at = fields.DateTime()


class RecentSearchListSchema(ResponseSchema):
    items = fields.List(fields.Nested(RecentSearchSchema))


class SenderSchema(ResponseSchema):
    key = fields.String(metadata={"description": "The value for the senderKey filter."})
    name = fields.String()
    document_count = fields.Integer()


class SenderListSchema(ResponseSchema):
    items = fields.List(fields.Nested(SenderSchema))
