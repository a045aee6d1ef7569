"""Decides which documents a message becomes."""

import re
from dataclasses import dataclass
from pathlib import PureWindowsPath
from urllib.parse import unquote

import numpy as np

from couvert.extraction import limits
from couvert.extraction.errors import InputRefusedError, RefusalReason
from couvert.extraction.file_types import (
    EMBEDDED_IMAGE_FORMATS,
    IMAGE_DECODE_ERRORS,
    FileType,
    check_file,
    open_image,
)
from couvert.extraction.imaging.qr_decoding import decode_qr_codes
from couvert.extraction.mail.mime import check_attachment_count
from couvert.extraction.mail.parts import Attachment
from couvert.extraction.mail.senders import MailSender
from couvert.extraction.mail.unpacking import UnpackedMessage, unpack_message
from couvert.extraction.naming import MAX_NAME_LENGTH
from couvert.extraction.text_cleanup import clean_line
from couvert.swiss_payments.qr_payload import parse_qr_payload

_BODY_FILE_NAME = "E-Mail.eml"
_MAX_EMBEDDED_LOGO_PIXELS = 500_000
_MAX_UNREFERENCED_LOGO_PIXELS = 70_000
_CONTENT_ID_URL = re.compile(r"cid:([^\s\"'<>)]+)", re.IGNORECASE)
_IGNORED_CONTENT = re.compile(
    rb"(?:\xef\xbb\xbf)?\s*(?:BEGIN:V(?:CALENDAR|CARD)|-----BEGIN PGP (?:SIGNATURE|PUBLIC KEY))",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class MailFile:
    """A file that becomes a document.

    Attributes:
        original_sender: Differs from that of the message if several messages are attached.
    """

    file_name: str
    content: bytes
    file_type: FileType
    original_sender: MailSender | None


@dataclass(frozen=True)
class SkippedAttachment:
    file_name: str
    reason: RefusalReason


@dataclass(frozen=True)
class ParsedMessage:
    """The documents of a message.

    Attributes:
        original_sender: The author of the forwarded message, else `sender`.
        files: Never empty. Without a supported attachment, it is the message as `FileType.EML`.
    """

    subject: str
    body_text: str
    sender: MailSender | None
    original_sender: MailSender | None
    files: tuple[MailFile, ...]
    skipped: tuple[SkippedAttachment, ...]


def parse_message(content: bytes) -> ParsedMessage:
    """Unpack the RFC 5322 message `content` and check the type of each attachment.

    Raises:
        InputRefusedError: If it exceeds the size, attachment count or nesting limit.
    """
    if len(content) > limits.MAX_MESSAGE_BYTES:
        raise InputRefusedError(RefusalReason.MESSAGE_TOO_LARGE)
    message = unpack_message(content)
    original_sender = message.original_sender
    attachments = _select_attachments(message)
    check_attachment_count(len(attachments))

    files, skipped = [], []
    for number, attachment in enumerate(attachments, start=1):
        file_name = PureWindowsPath(clean_line(attachment.file_name)).name[-MAX_NAME_LENGTH:]
        try:
            file_type = check_file(attachment.content, file_name)
        except InputRefusedError as error:
            skipped.append(SkippedAttachment(file_name or f"#{number}", error.reason))
        else:
            file_name = file_name or f"{file_type.name} {number}{file_type.extension}"
            file_sender = attachment.sender or original_sender
            files.append(MailFile(file_name, attachment.content, file_type, file_sender))
    return ParsedMessage(
        subject=message.subject,
        body_text=message.body_text,
        sender=message.sender,
        original_sender=original_sender,
        files=tuple(files or [MailFile(_BODY_FILE_NAME, content, FileType.EML, original_sender)]),
        skipped=tuple(skipped),
    )


def _select_attachments(message: UnpackedMessage) -> list[Attachment]:
    """Return the attachments without logos, signatures, calendar entries and vCards."""
    embedded_ids = {
        unquote(content_id)
        for body in message.bodies
        for content_id in _CONTENT_ID_URL.findall(body.html or "")
    }
    return [
        attachment
        for attachment in message.attachments
        if not _IGNORED_CONTENT.match(attachment.content)
        and attachment.file_name.lower() != "smime.p7s"
        and not _is_logo(attachment, is_embedded=attachment.content_id in embedded_ids)
    ]


def _is_logo(attachment: Attachment, *, is_embedded: bool) -> bool:
    if not is_embedded and not attachment.is_inline:
        return False
    max_pixels = _MAX_EMBEDDED_LOGO_PIXELS if is_embedded else _MAX_UNREFERENCED_LOGO_PIXELS
    try:
        image = open_image(attachment.content, EMBEDDED_IMAGE_FORMATS)
        if image.width * image.height > max_pixels:
            return False
        codes = decode_qr_codes(np.asarray(image.convert("L")))
    except IMAGE_DECODE_ERRORS:
        return False
    # A pasted screenshot of a payment part is as small as a banner.
    return not any(parse_qr_payload(code.payload) for code in codes)
