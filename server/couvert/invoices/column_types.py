"""The column type for the value objects of a bill."""

from pydantic import TypeAdapter
from sqlalchemy import Dialect

from couvert.core.encrypted_types import EncryptedJson


class EncryptedValue(EncryptedJson):
    """A value of `value_type`, such as a dataclass, that is stored as JSON.

    A field that is added to a stored dataclass needs a default.
    """

    cache_ok = True

    def __init__(self, value_type: type[object]) -> None:
        super().__init__()
        self.value_type = value_type
        self._adapter: TypeAdapter[object] = TypeAdapter(value_type)

    def process_bind_param(self, value: object, dialect: Dialect) -> bytes | None:
        data = None if value is None else self._adapter.dump_python(value, mode="json")
        return super().process_bind_param(data, dialect)

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> object:
        data = super().process_result_value(value, dialect)
        return None if data is None else self._adapter.validate_python(data)
