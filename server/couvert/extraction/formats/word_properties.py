"""Reads the properties of WordprocessingML elements."""

from docx.oxml.ns import nsmap, qn
from lxml.etree import _Element


def get_property(element: _Element, path: str) -> str | None:
    """Return the value of the property at `path`: "" if it has none, None if it is absent."""
    property_element = element.find(path, nsmap)
    return None if property_element is None else property_element.get(qn("w:val"), "")


def is_enabled(element: _Element, path: str) -> bool:
    return get_property(element, path) not in (None, "0", "false", "off", "none")
