"""Reads the elements of an ISO 20022 message. Paths ignore namespaces."""

import re
from xml.etree.ElementTree import Element, ParseError

from defusedxml.ElementTree import fromstring

_ROOT_TAG = re.compile(r"\{urn:iso:std:iso:20022:tech:xsd:([a-z]{4}\.\d{3})\.001\.\d\d\}Document")
_ANY_NAMESPACE = {"": "*"}


class InvalidMessageError(ValueError):
    """The file is not a message of an expected type, or a required value is malformed."""


def parse_document(content: bytes, *expected_types: str) -> tuple[Element, str]:
    """Return the root element of `content` and its message type, such as "camt.053".

    Raises:
        InvalidMessageError: If `content` is not a well-formed message of `expected_types`.
    """
    try:
        root = fromstring(content, forbid_dtd=True)
    except (ParseError, ValueError, LookupError) as error:  # The last two: a DTD, an encoding.
        raise InvalidMessageError(f"not well-formed XML: {error}") from error
    root_match = _ROOT_TAG.fullmatch(root.tag)
    if root_match is None or root_match[1] not in expected_types:
        expected = " or ".join(expected_types)
        raise InvalidMessageError(f"expected a {expected} Document, got {root.tag}")
    return root, root_match[1]


def find_elements(parent: Element, path: str) -> list[Element]:
    return parent.findall(path, _ANY_NAMESPACE)


def find_texts(parent: Element, *paths: str) -> list[str]:
    """Return the non-empty texts of all elements at `paths`, with whitespace collapsed."""
    elements = (element for path in paths for element in find_elements(parent, path))
    texts = (" ".join((element.text or "").split()) for element in elements)
    return [text for text in texts if text]


def find_text(parent: Element, *paths: str) -> str | None:
    return next(iter(find_texts(parent, *paths)), None)


def require_text(parent: Element, *paths: str) -> str:
    text = find_text(parent, *paths)
    if text is None:
        raise InvalidMessageError(f"{paths[-1]} is missing")
    return text
