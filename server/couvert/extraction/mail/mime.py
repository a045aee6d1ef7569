"""Parses MIME structure within the limits, without decoding any part."""

from email.errors import MessageError
from email.feedparser import BytesFeedParser
from email.headerregistry import HeaderRegistry
from email.message import Message
from email.policy import EmailPolicy, Policy, compat32
from email.utils import collapse_rfc2231_value
from functools import lru_cache
from itertools import count
from typing import cast

from couvert.extraction import limits
from couvert.extraction.errors import InputRefusedError, RefusalReason
from couvert.extraction.text_cleanup import decode_text

# Bodies, containers and logos are parts too, so this is well above the attachment limit.
_MAX_PART_COUNT = 10 * limits.MAX_ATTACHMENT_COUNT
_MAX_HEADER_LENGTH = 4000

# The structured header parsers of the standard library raise on many malformed values.
_UNSTRUCTURED_HEADERS = HeaderRegistry(use_default_map=False)


class MimePart(Message):
    """A part that knows its nesting level. A message and its own multipart are one level."""

    level = 0
    is_message = True

    def attach(self, payload: Message | str) -> None:
        """Add a child. The parser calls this before it reads the child."""
        if isinstance(payload, MimePart):
            payload.is_message = self.get_content_maintype() == "message"
            is_own_multipart = self.is_message and not payload.is_message
            payload.level = self.level if is_own_multipart else self.level + 1
            check_nesting_level(payload.level)
        super().attach(payload)

    def get_children(self) -> list["MimePart"]:
        children = self.get_payload() if self.is_multipart() else []
        return [child for child in children if isinstance(child, MimePart)]

    def get_param(  # type: ignore[override]  # Narrows the result to decoded text.
        self,
        param: str,
        failobj: object = None,
        header: str = "content-type",
        unquote: bool = True,
    ) -> object:
        """Return a parameter, or `failobj` if it is absent or its RFC 2231 form is malformed.

        The file name, the charset and the boundary are all read through this method.
        """
        try:
            value = super().get_param(param, None, header, unquote)
            return failobj if value is None else collapse_rfc2231_value(value)
        except (ValueError, TypeError):
            return failobj

    def decode_content(self) -> bytes:
        content = self.get_payload(decode=True)
        return content if isinstance(content, bytes) else b""

    def serialize(self) -> bytes | None:
        """Return the part as a message of its own, or None if it is too malformed to write."""
        try:
            return self.as_bytes(policy=compat32)
        except (ValueError, MessageError):
            return None


def check_nesting_level(level: int) -> None:
    """Raise `InputRefusedError` if `level` exceeds `MAX_NESTING_DEPTH`."""
    if level > limits.MAX_NESTING_DEPTH:
        raise InputRefusedError(RefusalReason.NESTING_TOO_DEEP)


def check_attachment_count(attachment_count: int) -> None:
    """Raise `InputRefusedError` if `attachment_count` exceeds `MAX_ATTACHMENT_COUNT`."""
    if attachment_count > limits.MAX_ATTACHMENT_COUNT:
        raise InputRefusedError(RefusalReason.TOO_MANY_ATTACHMENTS)


def parse_mime(content: bytes, level: int) -> MimePart:
    """Parse the message `content`, which is inside `level` containers.

    Raises:
        InputRefusedError: As soon as the parser meets too many parts or nesting levels.
    """
    check_nesting_level(level)
    part_numbers = count()

    def create_part(policy: "Policy[Message]") -> MimePart:
        if next(part_numbers) > _MAX_PART_COUNT:
            raise InputRefusedError(RefusalReason.TOO_MANY_ATTACHMENTS)
        part = MimePart(policy)
        part.level = level
        return part

    # The policy parses a header again on each access.
    policy = EmailPolicy(header_factory=lru_cache(_decode_header), message_factory=create_part)
    parser = BytesFeedParser(policy=policy)
    # Feeding the whole message at once would hold it in a buffer of four bytes a character.
    for start in range(0, len(content), limits.MEGABYTE):
        parser.feed(content[start : start + limits.MEGABYTE])
    return cast(MimePart, parser.close())


def _decode_header(name: str, value: str) -> str:
    value = value[:_MAX_HEADER_LENGTH]
    if not value.isascii():
        value = decode_text(value.encode(errors="surrogateescape"))
    try:
        return str(_UNSTRUCTURED_HEADERS(name, value)).strip()
    except ValueError:  # An encoded word that decodes to a lone surrogate.
        return ""
