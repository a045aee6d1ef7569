"""Base schemas and fields. Attributes are snake_case; their JSON names are camelCase."""

import unicodedata
from collections.abc import Mapping
from decimal import Decimal
from enum import StrEnum
from typing import (  # Any: marshmallow's own signatures take arbitrary options.
    Any,
    TypedDict,
    TypeVar,
)
from uuid import UUID, uuid4

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate
from pydantic.alias_generators import to_camel

from couvert.core.errors import CommonFieldError

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100
MONEY_PATTERN = r"^-?[0-9]{1,10}(\.[0-9]{1,2})?$"

EnumT = TypeVar("EnumT", bound=StrEnum)


class RequestSchema(Schema):
    class Meta:
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or to_camel(field_name)


class ResponseSchema(Schema):
    """Every field is always present. Mark those that can be null with `allow_none=True`."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or to_camel(field_name)
        field_obj.required = True


class Text(fields.String):
    """Typed text: trimmed and in NFC. Blank text is None if `allow_none`, else too short."""

    def __init__(self, *, max_length: int, min_length: int = 1, **options: Any) -> None:
        metadata = {"maxLength": max_length, **options.pop("metadata", {})}
        super().__init__(metadata=metadata, **options)
        self.min_length = min_length
        self.max_length = max_length

    def deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        is_blank = isinstance(value, str) and not value.strip()
        return super().deserialize(None if is_blank and self.allow_none else value, *args, **kwargs)

    def _deserialize(
        self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **kwargs: Any
    ) -> str:
        text = unicodedata.normalize("NFC", super()._deserialize(value, attr, data)).strip()
        if len(text) < self.min_length:
            raise ValidationError(CommonFieldError.REQUIRED)
        if len(text) > self.max_length:
            raise ValidationError(CommonFieldError.TOO_LONG)
        if any(character == "\0" or unicodedata.category(character) == "Cs" for character in text):
            raise ValidationError("Must not contain NUL or an unpaired surrogate.")
        return text


class Money(fields.Field[Decimal]):
    """An amount as a decimal string with at most two places, such as "1234.50"."""

    def __init__(self, **options: Any) -> None:
        metadata = {"type": "string", "pattern": MONEY_PATTERN, **options.pop("metadata", {})}
        super().__init__(metadata=metadata, **options)

    def _serialize(self, value: Decimal | None, attr: str | None, obj: Any, **kwargs: Any) -> Any:
        return None if value is None else f"{value:.2f}"

    def _deserialize(
        self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **kwargs: Any
    ) -> Decimal:
        return Decimal(fields.String(validate=validate.Regexp(MONEY_PATTERN)).deserialize(value))


class EnumField(fields.Enum[EnumT]):
    """A member of `enum`, represented by its value."""

    def __init__(self, enum: type[EnumT], **options: Any) -> None:
        super().__init__(enum, by_value=fields.String(), **options)


class RetryableRequest(TypedDict):
    client_id: UUID


class RetryableRequestSchema(RequestSchema):
    client_id = fields.UUID(
        load_default=uuid4,
        metadata={"description": "A retry repeats it, and has no second effect."},
    )


class PageQuery(TypedDict):
    cursor: str | None
    limit: int


class PageQuerySchema(RequestSchema):
    cursor = fields.String(load_default=None)
    limit = fields.Integer(
        load_default=DEFAULT_PAGE_SIZE, validate=validate.Range(min=1, max=MAX_PAGE_SIZE)
    )


class PageSchema(ResponseSchema):
    """Subclasses add `items`."""

    next_cursor = fields.String(allow_none=True)
