"""DKIM without DNS: every domain publishes the same development key."""

import base64
from email.parser import BytesHeaderParser
from email.utils import parseaddr

import dkim
from nacl.signing import SigningKey

SELECTOR = "dev"
SIGNING_KEY = SigningKey(bytes(32))


class LocalTxtResolver:
    def resolve_txt(self, name: str, timeout_seconds: float) -> bytes | None:
        if not name.startswith(f"{SELECTOR}._domainkey."):
            return None
        return b"v=DKIM1; k=ed25519; p=" + base64.b64encode(bytes(SIGNING_KEY.verify_key))


def sign_message(raw_message: bytes) -> bytes:
    """Return `raw_message` with a DKIM signature by the domain of its From address."""
    _, from_address = parseaddr(BytesHeaderParser().parsebytes(raw_message)["From"])
    signature: bytes = dkim.sign(
        raw_message,
        selector=SELECTOR.encode(),
        domain=from_address.rpartition("@")[2].encode(),
        privkey=base64.b64encode(bytes(SIGNING_KEY)),
        signature_algorithm=b"ed25519-sha256",
    )
    return signature + raw_message
