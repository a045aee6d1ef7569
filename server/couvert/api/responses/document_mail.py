from couvert.documents.mail_links import list_mail_links
from couvert.documents.models import Document


def describe_mail(document: Document) -> dict[str, object] | None:
    """Return the e-mail that delivered `document`, or None if it came another way."""
    if document.mail_body is None:
        return None
    return {
        "from_address": document.mail_from_address,
        "is_from_verified": document.is_mail_from_verified,
        "stated_sender_address": document.mail_sender_address,
        "subject": document.mail_subject,
        "body": document.mail_body,
        "links": list_mail_links(document),
        "cover_note": document.mail_cover_note,
    }
