"""Attachments that wrap other content: S/MIME signed data and Outlook's winmail.dat."""

import logging
import struct
from collections.abc import Iterator

from asn1crypto import cms
from tnefparse import TNEF, TNEFAttachment, properties

from couvert.extraction.mail.parts import Attachment, Body, create_body
from couvert.extraction.text_cleanup import decode_text

# tnefparse logs attribute values, which are message content.
logging.getLogger("tnefparse").setLevel(logging.CRITICAL)

_TNEF_SIGNATURE = b"\x78\x9f\x3e\x22"
_SIGNED_DATA_OID = cms.ContentType("signed_data").dump()
_SIGNED_DATA_HEADER_BYTES = 20

# tnefparse does not validate its input: malformed data fails where it is used.
_TNEF_ERRORS = (
    ValueError,
    LookupError,
    TypeError,
    AttributeError,
    ArithmeticError,
    AssertionError,
    UnboundLocalError,
    RecursionError,
    struct.error,
)


def read_signed_content(content: bytes) -> bytes | None:
    """Return what the CMS SignedData `content` wraps, or None. The signature is not verified."""
    if _SIGNED_DATA_OID not in content[:_SIGNED_DATA_HEADER_BYTES]:
        return None
    try:
        signed_content = cms.ContentInfo.load(content)["content"]["encap_content_info"]["content"]
        return signed_content.native if isinstance(signed_content.native, bytes) else None
    except (ValueError, TypeError, KeyError, RecursionError):
        return None


def read_tnef_parts(content: bytes) -> list[Body | Attachment] | None:
    """Return the body and attachments of `content`, or None if it is not readable TNEF."""
    if not content.startswith(_TNEF_SIGNATURE):
        return None
    try:
        return list(_iterate_tnef_parts(TNEF(content, do_checksum=False))) or None
    except _TNEF_ERRORS:
        return None


def _iterate_tnef_parts(container: TNEF) -> Iterator[Body | Attachment]:
    if source := container.htmlbody or container.body:
        yield create_body(_convert_to_text(source), is_html=bool(container.htmlbody))
    yield from map(_convert_tnef_attachment, container.attachments)


def _convert_tnef_attachment(attachment: TNEFAttachment) -> Attachment:
    values = {attribute.name: attribute.data for attribute in attachment.mapi_attrs}
    # The public `name` decodes as UTF-8, and so raises on a Windows-1252 name with an umlaut.
    file_name = values.get(properties.MAPI_ATTACH_LONG_FILENAME) or attachment._name
    content_id = _convert_to_text(values.get(properties.MAPI_ATTACH_CONTENT_ID, ""))
    return Attachment(
        _convert_to_text(file_name), bytes(attachment.data), content_id, is_inline=bool(content_id)
    )


def _convert_to_text(value: str | bytes) -> str:
    return value if isinstance(value, str) else decode_text(value.rstrip(b"\x00"))
