"""The title under which a document is listed."""

import re
from dataclasses import dataclass
from pathlib import PureWindowsPath

from couvert.extraction.generated_names import is_generated_name
from couvert.extraction.text_cleanup import clean_line

MAX_NAME_LENGTH = 200

FORWARD_PREFIXES = ("fwd", "fw", "wg", "tr", "i", "inoltro")
REPLY_PREFIXES = ("re", "aw", "antw", "rép", "r", "rif")
_PREFIX = "|".join(FORWARD_PREFIXES + REPLY_PREFIXES)
_SUBJECT_PREFIXES = re.compile(
    rf"^(?:(?:{_PREFIX})\.?(?:\[\d+\])? ?: ?|\[(?:ext|extern|externe|external|esterno)\] ?)+",
    re.IGNORECASE,
)
_FILE_EXTENSION = re.compile(r"\.(?:pdf|jpe?g|png|hei[cf]|tiff?|docx|xlsx|txt|csv|eml)$", re.I)


@dataclass(frozen=True)
class Title:
    """A provisional title is replaced by the one that is read from the content."""

    text: str
    is_provisional: bool


def choose_title(user_title: str | None, subject: str | None, file_name: str | None) -> Title:
    """Return `user_title`, else `subject` without prefixes, else the stem of `file_name`."""
    if stated_title := clean_line(user_title or "") or remove_subject_prefixes(subject or ""):
        return Title(stated_title[:MAX_NAME_LENGTH], is_provisional=False)
    file_stem = _FILE_EXTENSION.sub("", PureWindowsPath(clean_line(file_name or "")).name)
    text = clean_line(file_stem.replace("_", " "))[:MAX_NAME_LENGTH]
    return Title(text, is_provisional=is_generated_name(text))


def remove_subject_prefixes(subject: str) -> str:
    """Return `subject` without leading forward and reply prefixes, such as "Fwd:" and "WG:"."""
    return _SUBJECT_PREFIXES.sub("", clean_line(subject))
