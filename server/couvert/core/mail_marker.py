"""The keyed marker by which a postbox recognises Couvert's own e-mails.

A marker is "CVT", 8 hexadecimal digits of the mail's id and 16 of their keyed hash.
"""

import hmac
import re
from uuid import UUID

from couvert.core.encryption import compute_keyed_hash

MARKER_HEADER = "Couvert-Marker"

_MARKER = re.compile(r"CVT(?P<nonce>[0-9A-F]{8})[0-9A-F]{16}")
_SEPARATOR_BYTES = bytes(value for value in range(256) if not bytes([value]).isalnum())


def create_marker(mail_id: UUID) -> str:
    return _build_marker(mail_id.hex[-8:].upper())


def contains_marker(content: bytes) -> bool:
    """Return whether the text `content` holds a marker of this installation.

    Only ASCII letters and digits are compared, so line breaks, quotation prefixes, soft line
    breaks of quoted-printable and the zero bytes of UTF-16 may interrupt it.
    """
    text = content.translate(None, _SEPARATOR_BYTES).decode()
    return any(
        hmac.compare_digest(match[0], _build_marker(match["nonce"]))
        for match in _MARKER.finditer(text)
    )


def _build_marker(nonce: str) -> str:
    return f"CVT{nonce}{compute_keyed_hash('mail_marker', nonce)[:8].hex().upper()}"
