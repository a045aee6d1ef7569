"""Finds a reference that a payer typed into a message, or that a bank put into its booking text."""

import re

from couvert.swiss_payments.references import is_valid_creditor_reference, is_valid_qr_reference

MAX_REFERENCE_LENGTH = 27


def find_reference_in_text(text: str) -> str | None:
    """Return the first QR or creditor reference in `text` whose check digits are correct.

    A reference can be written in groups, so each run of adjacent words is a candidate. Of the runs
    that start at one word the longest counts, since a part of a reference can be valid by chance.
    """
    words = re.findall(r"[0-9A-Z]+", text.upper())
    for start_index, word in enumerate(words):
        if not (word.isdigit() or word.startswith("RF")):
            continue
        for word_count in range(MAX_REFERENCE_LENGTH, 0, -1):
            candidate = "".join(words[start_index : start_index + word_count])
            if len(candidate) <= MAX_REFERENCE_LENGTH and _is_reference(candidate):
                return candidate
    return None


def _is_reference(candidate: str) -> bool:
    return is_valid_qr_reference(candidate) or is_valid_creditor_reference(candidate)
