"""The From header of a received message, and its verification by an aligned DKIM signature."""

import logging
import re
import time
from email.message import Message
from email.parser import HeaderParser
from email.utils import getaddresses

import dkim
from dkim.util import InvalidTagValueList, parse_tag_value
from publicsuffixlist import PublicSuffixList

from couvert.extraction.text_cleanup import clean_line
from couvert.ingestion.txt_resolver import TxtResolver

# dkimpy logs the sender's domain, which must stay out of logs.
logging.getLogger("dkimpy").setLevel(logging.CRITICAL)

DNS_TIMEOUT_SECONDS = 5
MAX_SIGNATURE_COUNT = 5

_MAX_ADDRESS_LENGTH = 254
_MAX_HEADER_BYTES = 256 * 1024
# dkimpy's time is quadratic in the length of a signature and of a run of blanks.
_MAX_SIGNATURE_LENGTH = 4000
_LONG_BLANK_RUN = b" " * 250
# The record of an RSA key of 8,192 bits fits.
_MAX_KEY_RECORD_BYTES = 2000

# Python's parser and dkimpy divide any other header block differently, such as one with a bare CR.
# Text that is shown as the body could then be an unsigned header.
_WELL_FORMED_HEADERS = re.compile(rb"(?:[!-9;-~]+:[^\r\n]*+\r?\n(?:[ \t][^\r\n]*+\r?\n)*+)++\r?\n")
# `getaddresses` takes such a display name for an address if it contains "@".
_UNQUOTED_NAME = re.compile(r'^[^<,"(]*(?=<)')
_SINGLE_HEADER_NAMES = ("From", "Subject", "Content-Type", "Content-Transfer-Encoding")
_SECURE_ALGORITHMS = (b"rsa-sha256", b"ed25519-sha256")
# dkimpy does not validate every tag and key: a malformed one fails where it is used.
_DKIM_ERRORS = (
    dkim.DKIMException,
    InvalidTagValueList,
    ArithmeticError,
    AssertionError,
    LookupError,
    ValueError,
)
_PUBLIC_SUFFIXES = PublicSuffixList()


def find_from_address(raw_message: bytes) -> str | None:
    """Return the first address in the From header of `raw_message`, in lower case."""
    addresses = _list_from_addresses(_parse_headers(raw_message))
    return addresses[0] if addresses else None


def verify_from_address(raw_message: bytes, resolver: TxtResolver) -> bool:
    """Return whether the registrable domain of the only From address has signed `raw_message`.

    All key lookups together take at most `DNS_TIMEOUT_SECONDS`.
    """
    headers = _parse_headers(raw_message)
    addresses = _list_from_addresses(headers)
    signatures = headers.get_all("DKIM-Signature", [])[:MAX_SIGNATURE_COUNT]
    if not signatures or len(addresses) != 1 or not _is_verifiable(raw_message, headers):
        return False
    from_domain = addresses[0].rpartition("@")[2]
    deadline = time.monotonic() + DNS_TIMEOUT_SECONDS

    def resolve_key(name: bytes, timeout: float) -> bytes | None:
        record = resolver.resolve_txt(name.decode(), min(timeout, deadline - time.monotonic()))
        return record if record and len(record) <= _MAX_KEY_RECORD_BYTES else None

    def verify_signature(index: int, signature: str) -> bool:
        try:
            is_acceptable = _is_acceptable_signature(signature, from_domain)
            return is_acceptable and dkim.DKIM(raw_message).verify(index, resolve_key)
        except _DKIM_ERRORS:
            return False

    return any(verify_signature(index, signature) for index, signature in enumerate(signatures))


def _parse_headers(raw_message: bytes) -> Message:
    """Leave encoded words as they are: a decoded display name could imitate an address."""
    return HeaderParser().parsestr(raw_message[:_MAX_HEADER_BYTES].decode(errors="replace"))


def _list_from_addresses(headers: Message) -> list[str]:
    values = [_UNQUOTED_NAME.sub("", clean_line(value)) for value in headers.get_all("From", [])]
    try:
        mailboxes = getaddresses(values)
    except RecursionError:  # Deeply nested comments or groups.
        return []
    return [
        address.lower()
        for _, address in mailboxes
        if "@" in address and len(address) <= _MAX_ADDRESS_LENGTH
    ]


def _is_verifiable(raw_message: bytes, headers: Message) -> bool:
    return (
        _WELL_FORMED_HEADERS.match(raw_message, endpos=_MAX_HEADER_BYTES) is not None
        and all(len(headers.get_all(name, [])) <= 1 for name in _SINGLE_HEADER_NAMES)
        and _LONG_BLANK_RUN not in raw_message.replace(b"\t", b" ")
    )


def _is_acceptable_signature(signature: str, from_domain: str) -> bool:
    """Return whether `signature` is aligned with `from_domain`, and covers From and the body."""
    tags = parse_tag_value(signature.encode())
    signing_domain = _PUBLIC_SUFFIXES.privatesuffix(tags[b"d"].decode())
    return (
        len(signature) <= _MAX_SIGNATURE_LENGTH
        and signing_domain is not None
        and signing_domain == _PUBLIC_SUFFIXES.privatesuffix(from_domain)
        and tags[b"a"] in _SECURE_ALGORITHMS
        and b"from" in (name.strip() for name in tags[b"h"].lower().split(b":"))
        # With a body length, anyone can append text.
        and b"l" not in tags
    )
