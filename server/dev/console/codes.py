"""Extracts the codes and links from outgoing mail and letters."""

import re
from functools import cache
from pathlib import Path

from pypdfium2 import PdfDocument

from dev.letters.rendering import pdf_lock
from dev.outbox import SentMail

CODE_LINE = re.compile(r"^\s*((?:\d\s*){6})$", re.MULTILINE)
URL = re.compile(r"\w+://\S+")


def find_mail_code(mail: SentMail) -> str | None:
    return _find_code(mail.get_body())


def find_mail_url(mail: SentMail) -> str | None:
    match = URL.search(mail.get_body())
    return match[0] if match else None


@cache
def find_letter_code(pdf_path: Path) -> str | None:
    with pdf_lock, PdfDocument(pdf_path) as pdf:
        return _find_code(pdf[0].get_textpage().get_text_range())


def _find_code(text: str) -> str | None:
    match = CODE_LINE.search(text)
    return "".join(match[1].split()) if match else None
