"""Discards Couvert's own notifications, codes and invitations from a received message."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from itertools import pairwise

from couvert.extraction.bills.slips import PageContent, find_slips
from couvert.extraction.file_types import is_binary_document
from couvert.extraction.mail.linked_text import LinkedText, join_paragraphs
from couvert.extraction.mail.parts import Attachment, Body
from couvert.extraction.mail.senders import FORWARD_HEADING, is_reply, quotes_original_message
from couvert.extraction.mail.unpacking import UnpackedMessage
from couvert.extraction.tokens.page import tokenize_text
from couvert.extraction.wording import fold_text

_MAX_SEARCH_LENGTH = 20_000
_MAX_SECTION_COUNT = 20
_CODE_OR_LINK = re.compile(r"\b\d{6}\b|https?://\S+")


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
        attached_secrets = self._list_attached_secrets(message)
        for attached_message in message.attached_messages:
            self.discard_marked_parts(attached_message)
        attachments = [part for part in message.attachments if not self._is_marked(part)]
        body = join_paragraphs(message.bodies)
        is_own_mail = self._has_marker(message.root.get(self.marker_header, ""))
        message.holds_own_mail = (
            is_own_mail
            or self._has_marker(body.text)
            or len(attachments) < len(message.attachments)
            or any(attached.holds_own_mail for attached in message.attached_messages)
            or self._has_marked_text_part(message)
        )
        if not message.holds_own_mail:
            return
        is_bounce = message.root.get_content_subtype() == "report"
        message.attachments = [] if is_bounce else attachments
        body = LinkedText() if is_own_mail or is_bounce else self._remove_quotations(body)
        # A spam filter's wrapper previews the attached message, without its marker.
        for secret in attached_secrets:
            body = _truncate_at_line(body, secret)
        # The HTML is kept only to recognise its embedded logos.
        html = "".join(part.html or "" for part in message.bodies)
        message.bodies = [Body(body.text, body.links, html)]
        message.has_other_text = bool(body.text) and (
            is_reply(message.subject) or quotes_original_message(body.text) or _is_bill(body.text)
        )

    def _list_attached_secrets(self, message: UnpackedMessage) -> list[str]:
        """Return the codes and links of the own mail that is attached to `message`."""
        texts = [join_paragraphs(attached.bodies).text for attached in message.attached_messages]
        return _CODE_OR_LINK.findall("\n".join(filter(self._has_marker, texts)))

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

    def _remove_quotations(self, body: LinkedText) -> LinkedText:
        """Return the text above the first quotation, and the other forwarded messages."""
        note, *sections = map(self._truncate_at_quotation, _split_at_forward_headings(body))
        other_messages = [section for section in sections if quotes_original_message(section.text)]
        return join_paragraphs([note, *other_messages])

    def _truncate_at_quotation(self, section: LinkedText) -> LinkedText:
        """Return the lines above `from_address`, or nothing if they hold a marker."""
        section = _truncate_at_line(section, self.from_address)
        return LinkedText() if self._has_marker(section.text) else section


def _truncate_at_line(body: LinkedText, substring: str) -> LinkedText:
    """Return the lines of `body` above the first one that contains `substring`."""
    text = fold_text(body.text[:_MAX_SEARCH_LENGTH])
    offset = text.find(substring.lower())
    return body if offset < 0 else body.truncate(text.rfind("\n", 0, offset) + 1)


def _split_at_forward_headings(body: LinkedText) -> list[LinkedText]:
    text = fold_text(body.text[:_MAX_SEARCH_LENGTH])
    offsets = [text.rfind("\n", 0, match.start()) + 1 for match in FORWARD_HEADING.finditer(text)]
    bounds = [0, *offsets[:_MAX_SECTION_COUNT], len(body.text)]
    return [body.extract_range(start, end) for start, end in pairwise(bounds)]


def _is_bill(text: str) -> bool:
    page = tokenize_text(text[:_MAX_SEARCH_LENGTH])
    return bool(find_slips([PageContent(page.page_text)], [page], is_text_complete=True))
