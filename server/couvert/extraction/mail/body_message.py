"""The body of a message with attachments. It is a document if it is the only bill or receipt."""

import re
from collections.abc import Iterator
from email.header import Header
from email.mime.application import MIMEApplication
from email.mime.multipart import MIMEMultipart
from email.mime.text import MIMEText
from email.policy import compat32

from couvert.extraction.limits import MEGABYTE
from couvert.extraction.mail.embedded_images import find_display_widths
from couvert.extraction.mail.senders import MailSender
from couvert.extraction.mail.unpacking import UnpackedMessage
from couvert.extraction.results import DocumentCategory, DocumentContent

# These limits bound the work of the SMTP process.
_MAX_BODY_LENGTH = MEGABYTE
_MAX_BODY_COUNT = 20
_MAX_IMAGE_BYTES = 2 * MEGABYTE
_AMOUNT = re.compile(r"[0-9][.,](?:[0-9]{2}(?!\.?[0-9])|[-\u2013])|\b(?:CHF|EUR|Fr\.)|€")
_CONTENT_ID = re.compile(r"[!-~]{1,200}")
_POLICY = compat32.clone(linesep="\r\n")


def compose_body_message(message: UnpackedMessage) -> bytes | None:
    """Return `message` in ASCII with only its bodies and their images, if it states an amount."""
    bodies = message.bodies[:_MAX_BODY_COUNT]
    if (
        message.holds_own_mail
        or sum(len(body.html or body.text) for body in bodies) > _MAX_BODY_LENGTH
    ):
        return None
    if not any(_AMOUNT.search(body.text) for body in bodies):
        return None
    result = MIMEMultipart()
    result["Subject"] = Header(message.subject, "utf-8").encode()
    if message.sender:
        result["From"] = _encode_sender(message.sender)
    for body in bodies:
        result.attach(MIMEText(body.html or body.text, "html" if body.html else "plain", "utf-8"))
    for image in _iterate_embedded_images(message):
        result.attach(image)
    return result.as_bytes(policy=_POLICY)


def is_bill_or_receipt(content: DocumentContent) -> bool:
    return bool(content.slips) or content.details.category is DocumentCategory.RECEIPT


def _encode_sender(sender: MailSender) -> str:
    header = Header(sender.name, "utf-8")
    if sender.address:
        header.append(f"<{sender.address}>", "us-ascii" if sender.address.isascii() else "utf-8")
    return header.encode()


def _iterate_embedded_images(message: UnpackedMessage) -> Iterator[MIMEApplication]:
    content_ids = set(filter(_CONTENT_ID.fullmatch, find_display_widths(message.bodies)))
    remaining_bytes = _MAX_IMAGE_BYTES
    for attachment in message.attachments:
        if attachment.content_id in content_ids and len(attachment.content) <= remaining_bytes:
            remaining_bytes -= len(attachment.content)
            image = MIMEApplication(attachment.content)
            image["Content-ID"] = f"<{attachment.content_id}>"
            yield image
