"""Column types that store ciphertext. Key rotation finds its columns by these types."""

import json

from sqlalchemy import Dialect, LargeBinary, TypeDecorator

from couvert.core.encryption import get_key_ring


class EncryptedText(TypeDecorator[str]):
    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: str | None, dialect: Dialect) -> bytes | None:
        # Mail headers and PDF text layers can hold lone surrogates, which UTF-8 cannot encode.
        return None if value is None else get_key_ring().encrypt(value.encode(errors="replace"))

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> str | None:
        return None if value is None else get_key_ring().decrypt(value).decode()


class EncryptedBytes(TypeDecorator[bytes]):
    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: bytes | None, dialect: Dialect) -> bytes | None:
        return None if value is None else get_key_ring().encrypt(value)

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> bytes | None:
        return None if value is None else get_key_ring().decrypt(value)


class EncryptedJson(TypeDecorator[object]):
    """A JSON value. Assign a new value to change it: in-place mutation is not tracked."""

    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: object, dialect: Dialect) -> bytes | None:
        return None if value is None else get_key_ring().encrypt(json.dumps(value).encode())

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> object:
        return None if value is None else json.loads(get_key_ring().decrypt(value))


class RowCiphertext(TypeDecorator[bytes]):
    """Bytes that the caller encrypts, with the row's `id.bytes` as associated data."""

    impl = LargeBinary
    cache_ok = True
