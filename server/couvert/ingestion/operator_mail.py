"""The addresses that RFC 5321 and RFC 2142 require of a mail domain."""

from couvert.core.config import get_settings
from couvert.core.mail import OutgoingMail, check_attachment_size, queue_mail
from couvert.core.translations import Language


def is_operator_address(address: str) -> bool:
    """Return whether the lower-case `address` is one of them. `postmaster` needs no domain."""
    domain = get_settings().postbox_domain
    return address in {"postmaster", f"postmaster@{domain}", f"abuse@{domain}"}


def forward_to_operator(address: str, raw_message: bytes) -> None:
    """Queue a mail to the operator with `raw_message` attached.

    Raises:
        AttachmentTooLargeError: If `raw_message` exceeds the forwarding limit.
    """
    check_attachment_size(len(raw_message))
    mail = OutgoingMail(
        recipient=get_settings().operator_email,
        language=Language.EN,
        subject=f"Message for {address}",
        paragraphs=[f"The attached message arrived for {address}. Its sender is not verified."],
        attached_message=raw_message,
    )
    queue_mail(mail)
