"""The sender of a message, and the author of a message that was forwarded inline."""

import re
from dataclasses import dataclass

from couvert.extraction.naming import FORWARD_PREFIXES, MAX_NAME_LENGTH, REPLY_PREFIXES
from couvert.extraction.text_cleanup import clean_line
from couvert.extraction.tokens.patterns import join_words
from couvert.extraction.wording import fold_text
from couvert.extraction.wording.tables import get_entries

_ADDRESS = re.compile(r"[\w.+=%&-][\w.+=%&'-]{0,63}@[\w-]+(?:\.[\w-]+)+")
_ADDRESS_WITH_BRACKETS = re.compile(rf"[<\[(]? ?(?:mailto:)?{_ADDRESS.pattern} ?[>\])]*")
_COMMENT = re.compile(r"\([^()]*\)")
_FORWARD_SUBJECT = re.compile(rf"(?:^|[\]:] ?)(?:{'|'.join(FORWARD_PREFIXES)}) ?:", re.IGNORECASE)
_REPLY_SUBJECT = re.compile(rf"(?:^|[\]:] ?)(?:{'|'.join(REPLY_PREFIXES)}) ?:", re.IGNORECASE)
FORWARD_HEADING = re.compile(join_words(get_entries("mail.forward_markers")))
_QUOTED_HEADER = r"(?m)^[> *]*{} ?:[* ]*(?P<value>.{})"
_QUOTED_FROM = re.compile(_QUOTED_HEADER.format(join_words(get_entries("mail.from_headers")), "+"))
_QUOTED_SUBJECT = re.compile(
    _QUOTED_HEADER.format(join_words(get_entries("mail.subject_headers")), "*")
)
_MAX_SEARCH_LENGTH = 20_000


@dataclass(frozen=True)
class MailSender:
    """At least one of `name` and `address` is set. `address` is in lower case."""

    name: str | None
    address: str | None

    @property
    def display_name(self) -> str:
        return self.name or self.address or ""


def parse_sender(value: str) -> MailSender | None:
    """Parse a From header, also in the forms that mail programs quote in a forwarded body."""
    line = clean_line(value)
    addresses = _ADDRESS.findall(_COMMENT.sub("", line)) or _ADDRESS.findall(line)
    name = _ADDRESS_WITH_BRACKETS.sub("", line).replace("\\", "").strip(" \"'<>*,;")
    name = re.sub(r"^\((.*)\)$", r"\1", name)
    if not name and not addresses:
        return None
    return MailSender(name[:MAX_NAME_LENGTH] or None, addresses[-1].lower() if addresses else None)


def find_forwarded_sender(subject: str, body_text: str) -> MailSender | None:
    """Return the author of the innermost message that `body_text` quotes as forwarded."""
    text = body_text[:_MAX_SEARCH_LENGTH]
    folded_text = fold_text(text)
    heading = FORWARD_HEADING.search(folded_text)
    if not heading and not _FORWARD_SUBJECT.search(subject):
        return None
    sender = None
    for from_line in _QUOTED_FROM.finditer(folded_text, heading.end() if heading else 0):
        sender = parse_sender(text[from_line.start("value") : from_line.end()])
        subject_line = _QUOTED_SUBJECT.search(folded_text, from_line.end())
        # Below a message that is not a forward, From lines belong to quoted replies.
        if not subject_line or not _FORWARD_SUBJECT.search(subject_line["value"]):
            break
    return sender


def quotes_original_message(body_text: str) -> bool:
    """Return whether `body_text` quotes a From address and a subject without a forward prefix."""
    text = fold_text(body_text[:_MAX_SEARCH_LENGTH])
    address_count = sum("@" in line["value"] for line in _QUOTED_FROM.finditer(text))
    subjects = [line["value"] for line in _QUOTED_SUBJECT.finditer(text)]
    return not all(map(_FORWARD_SUBJECT.search, subjects[:address_count]))


def is_reply(subject: str) -> bool:
    return _REPLY_SUBJECT.search(subject) is not None
