"""The numbers and bullets of a DOCX file's lists and headings, which its text does not hold."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from string import ascii_uppercase

import roman
from docx.oxml.ns import nsmap, qn
from lxml.etree import _Element

from couvert.extraction.formats.word_properties import get_property, is_enabled

_BULLET = "•"
_MAX_LEVEL_INDEX = 8
_MAX_STYLE_DEPTH = 20
_MAX_ALPHABETIC_NUMBER = 999
_PLACEHOLDER = re.compile(r"%([1-9])")


@dataclass(frozen=True)
class ListLabel:
    text: str
    level_index: int


class Numbering:
    """Counts the paragraphs of each list, in the order in which `create_label` receives them."""

    def __init__(self, roots: Sequence[_Element]) -> None:
        """`roots` are the root elements of the numbering part and the styles part."""
        self._styles = _index_children(roots, "w:style", "w:styleId")
        self._lists = _index_children(roots, "w:num", "w:numId")
        self._definitions = _index_children(roots, "w:abstractNum", "w:abstractNumId")
        # Lists with the same definition continue one another. The inner key is the level index.
        self._counters: dict[_Element, dict[int, int]] = defaultdict(dict)
        self._started_levels: set[tuple[_Element, int]] = set()

    def create_label(self, paragraph: _Element) -> ListLabel | None:
        """Count `paragraph` and return its label, or None if it belongs to no list."""
        list_element = self._lists.get(self._find_inherited(paragraph, "w:numId"))
        definition = None if list_element is None else self._find_definition(list_element)
        if list_element is None or definition is None or _is_removed(paragraph):
            return None
        overrides = _index_children([list_element], "w:lvlOverride", "w:ilvl")
        levels = _index_children([definition, *overrides.values()], "w:lvl", "w:ilvl")
        level_index = min(int(self._find_inherited(paragraph, "w:ilvl") or 0), _MAX_LEVEL_INDEX)
        if (level := levels.get(str(level_index))) is None:
            return None

        counters = self._counters[definition]
        number = counters[level_index] + 1 if level_index in counters else _get_start(level)
        override = overrides.get(str(level_index))
        if override is not None and (list_element, level_index) not in self._started_levels:
            number = int(get_property(override, "w:startOverride") or number)
        self._started_levels.add((list_element, level_index))
        counters[level_index] = number
        _update_other_counters(counters, levels, level_index)
        return ListLabel(_format_label(level, levels, counters), level_index)

    def _find_inherited(self, paragraph: _Element, name: str) -> str:
        """Return the numbering property `name` of `paragraph` or of its styles, else ""."""
        element: _Element | None = paragraph
        for _ in range(_MAX_STYLE_DEPTH):
            if element is None:
                break
            if value := get_property(element, f"w:pPr/w:numPr/{name}"):
                return value
            style_id = get_property(element, "w:pPr/w:pStyle") or get_property(element, "w:basedOn")
            element = self._styles.get(style_id or "")
        return ""

    def _find_definition(self, list_element: _Element) -> _Element | None:
        definition = self._definitions.get(get_property(list_element, "w:abstractNumId") or "")
        if definition is None or not (style_id := get_property(definition, "w:numStyleLink")):
            return definition
        linked_definitions = (
            other
            for other in self._definitions.values()
            if get_property(other, "w:styleLink") == style_id
        )
        return next(linked_definitions, None)


def _index_children(
    parents: Sequence[_Element], tag: str, key_attribute: str
) -> dict[str, _Element]:
    return {
        key: child
        for parent in parents
        for child in parent.iterfind(tag, nsmap)
        if (key := child.get(qn(key_attribute)))
    }


def _is_removed(paragraph: _Element) -> bool:
    """Return whether a tracked change deletes `paragraph` or moves it elsewhere."""
    return any(is_enabled(paragraph, f"w:pPr/w:rPr/w:{name}") for name in ("del", "moveFrom"))


def _update_other_counters(
    counters: dict[int, int], levels: dict[str, _Element], level_index: int
) -> None:
    """Start the skipped levels above `level_index`, and restart those below it."""
    for key, level in levels.items():
        index = int(key)
        if index < level_index:
            counters.setdefault(index, _get_start(level))
        # `lvlRestart` is the number of outer levels that restart this one.
        elif level_index < min(index, int(get_property(level, "w:lvlRestart") or index)):
            counters.pop(index, None)


def _get_start(level: _Element) -> int:
    return int(get_property(level, "w:start") or 0)


def _format_label(level: _Element, levels: dict[str, _Element], counters: dict[int, int]) -> str:
    def format_placeholder(match: re.Match[str]) -> str:
        index = int(match[1]) - 1
        counted_level = levels.get(str(index), level)
        is_legal_style = is_enabled(level, "w:isLgl")
        number_format = None if is_legal_style else get_property(counted_level, "w:numFmt")
        return _format_number(counters.get(index, _get_start(counted_level)), number_format)

    if get_property(level, "w:numFmt") == "bullet":
        return _BULLET  # The level's own character needs a symbol font.
    return _PLACEHOLDER.sub(format_placeholder, get_property(level, "w:lvlText") or "")


def _format_number(number: int, number_format: str | None) -> str:
    has_alphabetic_form = 1 <= number <= _MAX_ALPHABETIC_NUMBER
    match number_format:
        case "none":
            text = ""
        case "decimalZero":
            text = f"{number:02}"
        case "ordinal":
            text = f"{number}."
        case "upperRoman" | "lowerRoman" if has_alphabetic_form:
            text = roman.toRoman(number)
        case "upperLetter" | "lowerLetter" if has_alphabetic_form:
            repeat_count, letter_index = divmod(number - 1, len(ascii_uppercase))
            text = ascii_uppercase[letter_index] * (repeat_count + 1)
        case _:
            text = str(number)
    return text.lower() if number_format in ("lowerRoman", "lowerLetter") else text
