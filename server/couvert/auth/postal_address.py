"""A Swiss postal address and its encrypted column type."""

from dataclasses import asdict, dataclass

from sqlalchemy import Dialect

from couvert.core.encrypted_types import EncryptedJson


@dataclass(frozen=True)
class PostalAddress:
    street: str
    postcode: str
    town: str


class EncryptedPostalAddress(EncryptedJson):
    cache_ok = True

    def process_bind_param(self, value: object, dialect: Dialect) -> bytes | None:
        fields = asdict(value) if isinstance(value, PostalAddress) else None
        return super().process_bind_param(fields, dialect)

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> PostalAddress | None:
        fields = super().process_result_value(value, dialect)
        return PostalAddress(**fields) if isinstance(fields, dict) else None
