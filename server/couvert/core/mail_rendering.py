"""Turns an `OutgoingMail` into a MIME message in Couvert's layout."""

from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import format_datetime
from uuid import UUID

import idna
from flask import render_template

from couvert.core.clock import get_now
from couvert.core.config import get_settings
from couvert.core.file_storage import read_file
from couvert.core.mail import OutgoingMail
from couvert.core.mail_marker import MARKER_HEADER, create_marker
from couvert.core.translations import translate_key


def render_mail(mail: OutgoingMail, mail_id: UUID) -> EmailMessage:
    """Build the message. `mail_id` becomes its Message-ID, which a repeated delivery keeps."""
    settings = get_settings()
    sender = Address("Couvert", addr_spec=settings.mail_from)
    message = EmailMessage()
    message["From"] = sender
    message["To"] = _encode_domain(mail.recipient)
    message["Subject"] = _sanitize_header(mail.subject)
    message["Date"] = format_datetime(get_now())
    message["Message-ID"] = f"<{mail_id}@{sender.domain}>"
    message["Auto-Submitted"] = "auto-generated"
    if mail.reply_to:
        message["Reply-To"] = _encode_domain(mail.reply_to)
    # A postbox discards marked mail. A document that a user forwards must arrive with its text.
    marker = None if mail.attachment else create_marker(mail_id)
    if marker:
        message[MARKER_HEADER] = marker

    context = {
        "mail": mail,
        "marker": marker,
        "marker_label": translate_key("couvert.core", mail.language, "mail.marker_label"),
        "footer": translate_key("couvert.core", mail.language, "mail.footer"),
        "settings": settings,
    }
    message.set_content(render_template("mail/message.txt", **context))
    message.add_alternative(render_template("mail/message.html", **context), subtype="html")

    if mail.attachment:
        maintype, subtype = mail.attachment.mime_type.split("/")
        message.add_attachment(
            read_file(mail.attachment.file_key),
            maintype=maintype,
            subtype=subtype,
            filename=_sanitize_header(mail.attachment.file_name),
        )
    if mail.attached_message:
        message.add_attachment(
            mail.attached_message, "application", "octet-stream", filename="message.eml"
        )
    return message


def _encode_domain(address: str) -> str:
    """Return `address` with its domain in ASCII, which relays without SMTPUTF8 require."""
    local_part, _, domain = address.rpartition("@")
    return f"{local_part}@{idna.encode(domain, uts46=True).decode()}"


def _sanitize_header(header_value: str) -> str:
    """Remove line breaks, and break up encoded words, which `EmailMessage` would decode."""
    return " ".join(header_value.split()).replace("=?", "= ?")
