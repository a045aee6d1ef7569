"""A Swiss postal address and its encrypted column type."""

from dataclasses import dataclass

from sqlalchemy import Dialect

from couvert.core.encrypted_types import EncryptedJson


@dataclass(frozen=True)
class PostalAddress:
    street: str
    postal_code: str
    town: str


class EncryptedPostalAddress(EncryptedJson):
    cache_ok = True

    def process_bind_param(self, value: object, dialect: Dialect) -> bytes | None:
        if not isinstance(value, PostalAddress):
            return None
        fields = {"street": value.street, "postcode": value.postal_code, "town": value.town}
        return super().process_bind_param(fields, dialect)

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> PostalAddress | None:
        fields = super().process_result_value(value, dialect)
        if not isinstance(fields, dict):
            return None
        return PostalAddress(fields["street"], fields["postcode"], fields["town"])
