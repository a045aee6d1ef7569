"""Decides which documents a message becomes."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field, replace
from pathlib import PureWindowsPath

from couvert.extraction import limits
from couvert.extraction.errors import InputRefusedError, RefusalReason
from couvert.extraction.file_types import FileType, check_file
from couvert.extraction.mail.body_message import compose_body_message
from couvert.extraction.mail.embedded_images import ImageRole, classify_image, find_display_widths
from couvert.extraction.mail.linked_text import LinkedText, join_paragraphs
from couvert.extraction.mail.mime import check_attachment_count
from couvert.extraction.mail.own_mail import OwnMailFilter
from couvert.extraction.mail.parts import Attachment
from couvert.extraction.mail.senders import MailSender, find_forwarded_sender
from couvert.extraction.mail.unpacking import UnpackedMessage, unpack_message
from couvert.extraction.naming import MAX_NAME_LENGTH
from couvert.extraction.text_cleanup import clean_line

BODY_FILE_NAME = "E-Mail.eml"
_BODY_TEXT_FILE_NAME = "E-Mail.txt"
_MAX_COVER_NOTE_LENGTH = 5000
_IGNORED_CONTENT = re.compile(
    rb"(?:\xef\xbb\xbf)?\s*(?:BEGIN:V(?:CALENDAR|CARD)|-----BEGIN PGP (?:SIGNATURE|PUBLIC KEY))",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class SkippedAttachment:
    """`reason` is None for an illustration of a body that does not become a document."""

    file_name: str
    reason: RefusalReason | None


@dataclass(frozen=True)
class MailFile:
    """A file that becomes a document, with the details of the innermost message that holds it.

    Attributes:
        stated_sender: The author that its body quotes as forwarded, else its From header.
        cover_note: The text of the messages around it that is no file's `body`.
        skipped: The attachments of that message, and of those around it, that are no documents.
        body_message: That message without attachments, if its body can be a bill or a receipt.
    """

    file_name: str
    content: bytes
    file_type: FileType
    subject: str = ""
    stated_sender: MailSender | None = None
    body: LinkedText = field(default_factory=LinkedText)
    cover_note: str = ""
    skipped: tuple[SkippedAttachment, ...] = ()
    body_message: bytes | None = None


def parse_message(content: bytes, own_mail: OwnMailFilter | None = None) -> list[MailFile]:
    """Unpack the RFC 5322 message `content` and check the type of each attachment.

    A message without a supported attachment is itself a file, of `FileType.EML`. The result is
    empty only if `own_mail` leaves nothing.

    Raises:
        InputRefusedError: If it exceeds the size, attachment count or nesting limit.
    """
    if len(content) > limits.MAX_MESSAGE_BYTES:
        raise InputRefusedError(RefusalReason.MESSAGE_TOO_LARGE)
    message = unpack_message(content)
    if own_mail:
        own_mail.discard_marked_parts(message)
    return _list_files(message, content)


def group_by_body_message(files: Sequence[MailFile]) -> dict[bytes, list[int]]:
    """Return each `body_message` with the indexes of the `files` that are attached to it."""
    indexes_by_message = defaultdict(list)
    for index, file in enumerate(files):
        if file.body_message:
            indexes_by_message[file.body_message].append(index)
    return indexes_by_message


def _list_files(message: UnpackedMessage, content: bytes | None = None) -> list[MailFile]:
    """Return the files of `message`. `content` is its original, which an attached one lacks."""
    files, skipped = _check_attachments(message)
    nested_files = []
    for attached_message in message.attached_messages:
        attached_files = _list_files(attached_message)
        if not attached_files and not attached_message.holds_own_mail:
            skipped.append(SkippedAttachment(BODY_FILE_NAME, RefusalReason.UNSUPPORTED_TYPE))
        nested_files += attached_files
        check_attachment_count(len(files) + len(nested_files))

    body = join_paragraphs(message.bodies)
    if not files and not nested_files:
        files = _list_body_files(message, body, content)
        skipped = [attachment for attachment in skipped if attachment.reason]
    elif not files and _is_single_body(nested_files) and not message.holds_own_mail:
        # A single forwarded message is shown in one document with the text that forwards it.
        [file] = nested_files
        content = content or message.root.serialize() or file.content
        nested_files = [replace(file, content=content, body=join_paragraphs([body, file.body]))]
        skipped = [attachment for attachment in skipped if attachment.reason]
    elif not files:
        nested_files = [_add_cover_note(file, body.text) for file in nested_files]
    else:
        body_message = compose_body_message(message)
        files = [replace(file, body_message=body_message) for file in files]

    sender = find_forwarded_sender(message.subject, body.text) or message.sender
    return [
        replace(file, subject=message.subject, stated_sender=sender, body=body, skipped=(*skipped,))
        for file in files
    ] + [
        replace(file, subject=file.subject or message.subject, skipped=(*file.skipped, *skipped))
        for file in nested_files
    ]


def _add_cover_note(file: MailFile, text: str) -> MailFile:
    return replace(file, cover_note=f"{text[:_MAX_COVER_NOTE_LENGTH]}\n\n{file.cover_note}".strip())


def _is_single_body(files: list[MailFile]) -> bool:
    return [file.file_type for file in files] == [FileType.EML]


def _list_body_files(
    message: UnpackedMessage, body: LinkedText, content: bytes | None
) -> list[MailFile]:
    if message.holds_own_mail:
        # The original still holds the discarded parts.
        text_file = MailFile(_BODY_TEXT_FILE_NAME, body.text.encode(), FileType.TXT)
        return [text_file] if message.has_other_text else []
    content = message.root.serialize() if content is None else content
    return [] if content is None else [MailFile(BODY_FILE_NAME, content, FileType.EML)]


def _check_attachments(message: UnpackedMessage) -> tuple[list[MailFile], list[SkippedAttachment]]:
    attachments = _select_attachments(message)
    check_attachment_count(len(attachments))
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
            files.append(MailFile(file_name, attachment.content, file_type))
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
