"""Discards Couvert's own notifications, codes and invitations from a received message."""

from collections.abc import Callable
from dataclasses import dataclass

from couvert.extraction.bills.slips import PageContent, find_slips
from couvert.extraction.file_types import is_binary_document
from couvert.extraction.layout import PageText
from couvert.extraction.mail.linked_text import LinkedText, join_paragraphs
from couvert.extraction.mail.parts import Attachment, Body
from couvert.extraction.mail.senders import FORWARD_HEADING
from couvert.extraction.mail.unpacking import UnpackedMessage
from couvert.extraction.wording import fold_text

_MAX_NOTE_LENGTH = 20_000


@dataclass(frozen=True)
class OwnMailFilter:
    """What identifies Couvert's own mail.

    Attributes:
        contains_marker: Returns whether encoded text holds a valid keyed marker.
        marker_header: The name of the header that repeats the marker.
        from_address: Mail programs name it in the line that introduces a quotation.
    """

    contains_marker: Callable[[bytes], bool]
    marker_header: str
    from_address: str

    def discard_marked_parts(self, message: UnpackedMessage) -> None:
        """Remove own mail from `message` and its attached messages, and set `holds_own_mail`."""
        for attached_message in message.attached_messages:
            self.discard_marked_parts(attached_message)
        attachments = [part for part in message.attachments if not self._is_marked(part)]
        body = join_paragraphs(message.bodies)
        is_own_mail = self._has_marker(message.root.get(self.marker_header, ""))
        is_body_marked = is_own_mail or self._has_marker(body.text)
        message.holds_own_mail = (
            is_body_marked
            or len(attachments) < len(message.attachments)
            or any(attached.holds_own_mail for attached in message.attached_messages)
            or self._has_marked_text_part(message)
        )
        is_bounce = message.holds_own_mail and message.root.get_content_subtype() == "report"
        message.attachments = [] if is_bounce else attachments
        if is_body_marked:
            note = LinkedText() if is_own_mail else self._find_note(body)
            # The HTML is kept only to recognise its embedded logos.
            html = "".join(part.html or "" for part in message.bodies)
            message.bodies = [Body(note.text, note.links, html)]

    def _has_marker(self, text: str) -> bool:
        return self.contains_marker(text.encode(errors="replace"))

    def _is_marked(self, attachment: Attachment) -> bool:
        content = attachment.content
        return not is_binary_document(content) and self.contains_marker(content)

    def _has_marked_text_part(self, message: UnpackedMessage) -> bool:
        """Cover the parts that unpacking omits: alternative bodies and a bounce's headers."""
        return any(
            self.contains_marker(part.decode_content())
            for part in message.root.walk()
            if part.get_content_maintype() == "text"
        )

    def _find_note(self, body: LinkedText) -> LinkedText:
        """Return the text above the quotation, or nothing if its start is not certain."""
        text = fold_text(body.text[:_MAX_NOTE_LENGTH])
        heading = FORWARD_HEADING.search(text)
        offsets = [text.find(self.from_address.lower()), heading.start() if heading else -1]
        quotation_offset = min((offset for offset in offsets if offset >= 0), default=0)
        note = body.truncate(text.rfind("\n", 0, quotation_offset) + 1)
        return LinkedText() if self._has_marker(note.text) else note


def is_bill(text: str) -> bool:
    page = PageContent(PageText.from_plain_text(text[:_MAX_NOTE_LENGTH]))
    return bool(find_slips([page], is_text_complete=True))
