"""Decides which documents a message becomes."""

import re
from dataclasses import dataclass
from pathlib import PureWindowsPath

from couvert.extraction import limits
from couvert.extraction.errors import InputRefusedError, RefusalReason
from couvert.extraction.file_types import FileType, check_file
from couvert.extraction.mail.embedded_images import ImageRole, classify_image, find_display_widths
from couvert.extraction.mail.mime import check_attachment_count
from couvert.extraction.mail.parts import Attachment
from couvert.extraction.mail.senders import MailSender
from couvert.extraction.mail.unpacking import UnpackedMessage, unpack_message
from couvert.extraction.naming import MAX_NAME_LENGTH
from couvert.extraction.text_cleanup import clean_line

_BODY_FILE_NAME = "E-Mail.eml"
_IGNORED_CONTENT = re.compile(
    rb"(?:\xef\xbb\xbf)?\s*(?:BEGIN:V(?:CALENDAR|CARD)|-----BEGIN PGP (?:SIGNATURE|PUBLIC KEY))",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class MailFile:
    """A file that becomes a document.

    Attributes:
        original_sender: The author of the forwarded message that has the file, else the sender.
    """

    file_name: str
    content: bytes
    file_type: FileType
    original_sender: MailSender | None


@dataclass(frozen=True)
class SkippedAttachment:
    """`reason` is None for an illustration of a body that does not become a document."""

    file_name: str
    reason: RefusalReason | None


@dataclass(frozen=True)
class ParsedMessage:
    """The documents of a message.

    Attributes:
        files: Never empty. Without a supported attachment, it is the message as `FileType.EML`.
    """

    subject: str
    body_text: str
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
    files, skipped = _check_attachments(message)
    # A single forwarded message is shown in one document with the text that forwards it.
    if files or len(message.attached_messages) > 1:
        for attached in filter(_has_only_body, message.attached_messages):
            if attached_content := attached.root.serialize():
                files.append(_create_body_file(attached, attached_content))
            else:
                skipped.append(SkippedAttachment(_BODY_FILE_NAME, RefusalReason.UNSUPPORTED_TYPE))
    check_attachment_count(len(files))
    if not files:
        files = [_create_body_file(message, content)]
        skipped = [attachment for attachment in skipped if attachment.reason]
    return ParsedMessage(
        subject=message.subject,
        body_text=message.body_text,
        files=tuple(files),
        skipped=tuple(skipped),
    )


def _has_only_body(message: UnpackedMessage) -> bool:
    files, _ = _check_attachments(message)
    return not files


def _create_body_file(message: UnpackedMessage, content: bytes) -> MailFile:
    return MailFile(_BODY_FILE_NAME, content, FileType.EML, message.original_sender)


def _check_attachments(message: UnpackedMessage) -> tuple[list[MailFile], list[SkippedAttachment]]:
    attachments = _select_attachments(message)
    check_attachment_count(len(attachments))
    original_sender = message.original_sender
    files, skipped = [], []
    for number, (attachment, role) in enumerate(attachments, start=1):
        file_name = PureWindowsPath(clean_line(attachment.file_name)).name[-MAX_NAME_LENGTH:]
        if role is ImageRole.ILLUSTRATION:
            skipped.append(SkippedAttachment(file_name or f"#{number}", None))
            continue
        try:
            file_type = check_file(attachment.content, file_name)
        except InputRefusedError as error:
            skipped.append(SkippedAttachment(file_name or f"#{number}", error.reason))
        else:
            file_name = file_name or f"{file_type.name} {number}{file_type.extension}"
            file_sender = attachment.sender or original_sender
            files.append(MailFile(file_name, attachment.content, file_type, file_sender))
    return files, skipped


def _select_attachments(message: UnpackedMessage) -> list[tuple[Attachment, ImageRole]]:
    """Return the attachments without logos, signatures, calendar entries and vCards."""
    display_widths = find_display_widths(message.bodies)
    return [
        (attachment, role)
        for attachment in message.attachments
        if not _IGNORED_CONTENT.match(attachment.content)
        and attachment.file_name.lower() != "smime.p7s"
        and (role := classify_image(attachment, display_widths)) is not ImageRole.LOGO
    ]
