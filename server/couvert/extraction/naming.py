"""The title and the sender under which a document is listed."""

import re
from collections.abc import Sequence
from pathlib import PureWindowsPath

from couvert.extraction.results import PaymentSlip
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


def choose_title(user_title: str | None, subject: str | None, file_name: str | None) -> str | None:
    """Return `user_title`, else `subject` without prefixes, else the stem of `file_name`."""
    file_stem = _FILE_EXTENSION.sub("", PureWindowsPath(clean_line(file_name or "")).name)
    title = (
        clean_line(user_title or "")
        or remove_subject_prefixes(subject or "")
        or clean_line(file_stem.replace("_", " "))
    )
    return title[:MAX_NAME_LENGTH] or None


def choose_sender(slips: Sequence[PaymentSlip], mail_sender: str | None) -> str | None:
    """Return the first creditor name in `slips`, else `mail_sender`."""
    return next((slip.creditor_name for slip in slips if slip.creditor_name), mail_sender)


def remove_subject_prefixes(subject: str) -> str:
    """Return `subject` without leading forward and reply prefixes, such as "Fwd:" and "WG:"."""
    return _SUBJECT_PREFIXES.sub("", clean_line(subject))
