"""Reads the postal address that is printed with a name."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import pairwise

from couvert.extraction.details.finding import Finding
from couvert.extraction.details.lines import has_contact_data, is_next_line, split_parts
from couvert.extraction.tokens.patterns import get_folded_mapping
from couvert.extraction.tokens.spans import AmountToken, Cell, DateToken, IbanToken, Span
from couvert.extraction.wording import fold_text
from couvert.swiss_payments.address import Address, parse_address_lines

_COUNTRIES = get_folded_mapping("parties.countries")
_POSTAL_CODE = re.compile(
    r"(?<![\w.'/+-])(?:(?:[A-Z]{1,2}) ?[-\u2013] ?|(?:CH|DE|AT|FR|FL) )?[0-9]{4,5} +(?=[A-ZÀ-Ý'])"
)
# British, Irish and American postal codes follow the town, also on the next line.
_TRAILING_CODE = re.compile(
    r"(?:(?P<town>\D+?),? )?(?P<GB>[A-Z]{1,2}[0-9][0-9A-Z]? [0-9][A-Z]{2})"
    r"|(?P<IE>[A-Z][0-9][0-9W] [A-Z][0-9A-Z]{3})"
    r"|(?!DE|FR|IT)[A-Z]{2} (?P<US>[0-9]{5}(?:-[0-9]{4})?)"
)
# What follows a town without a separator: a province, a postal district, or contact data.
_TOWN_SUFFIX = re.compile(r" (?:\(|[0-9+]|(?i:cedex|tel|fon|www)\b|[TF]:? [0-9+]|\S*@).*")
_LEADING_NUMBER = re.compile(r"(?P<number>[0-9]{1,4}[a-z]?),? (?P<street>\D+)")
_MAX_LINE_COUNT = 5
_MAX_TOWN_LENGTH = 35
_MAX_STREET_WORD_COUNT = 7


def iterate_following_parts(name: Span) -> Iterator[list[Span]]:
    """Yield what follows `name` in its cell and below it, then what follows it on its line."""
    cell = name.page.get_cell(name.end - 1)
    rest = split_parts(Span(name.page, name.end, cell.end))
    yield rest + list_parts(list_lines_below(cell))
    yield rest + list_parts(cell.right_cells[:2])


def list_lines_below(cell: Cell) -> list[Cell]:
    lines = [cell]
    while len(lines) <= _MAX_LINE_COUNT and (below := lines[-1].cell_below):
        if not is_next_line(lines[-1], below):
            break
        lines.append(below)
    return lines[1:]


def list_parts(lines: Sequence[Span]) -> list[Span]:
    return [part for line in lines for part in split_parts(line)]


def read_address(parts: Sequence[Span], rule: str) -> Finding[Address] | None:
    """Return the address around the first postal code and town in `parts`."""
    for index, part in enumerate(parts):
        if finding := _read_address_before_code(parts[: index + 1], rule):
            return finding
        if (town_line := _find_town_line(part)) and (address := _read_town(town_line)):
            same_line = Span(part.page, part.start, town_line.start)
            street = _read_street([*parts[:index], same_line])
            next_line = fold_text(parts[index + 1].text) if parts[index + 1 :] else ""
            address = replace(
                address,
                street=street.street,
                building_number=street.building_number,
                country=address.country or _COUNTRIES.get(next_line),
            )
            return Finding(address, town_line.create_origin(rule))
    return _read_address_without_code(parts, rule)


def _read_address_without_code(parts: Sequence[Span], rule: str) -> Finding[Address] | None:
    """As in "3 Lapps Quay, Cork, Ireland"."""
    for index, (town, country_part) in enumerate(pairwise(parts)):
        country = _COUNTRIES.get(fold_text(country_part.text))
        if country and _is_town_name(town.text):
            street = _read_street(parts[:index])
            if street.building_number:
                address = replace(street, town=town.text, country=country)
                return Finding(address, town.create_origin(rule))
    return None


def _is_town_name(text: str) -> bool:
    return len(text) <= _MAX_TOWN_LENGTH and not any(map(str.isdigit, text))


def _read_address_before_code(parts: Sequence[Span], rule: str) -> Finding[Address] | None:
    """As in "14 Calls Wharf, Leeds, LS2 7EW", where the last of `parts` has the postal code."""
    match = _TRAILING_CODE.fullmatch(parts[-1].text)
    if match is None or not (match["town"] or parts[:-1]):
        return None
    *street_parts, town_part = parts if match["town"] else parts[:-1]
    town = match["town"] or town_part.text
    country = next(code for code in ("GB", "IE", "US") if match[code])
    if not _is_town_name(town):
        return None
    address = replace(
        _read_street(street_parts), postal_code=match[country], town=town, country=country
    )
    return Finding(address, town_part.create_origin(rule))


def _find_town_line(part: Span) -> Span | None:
    if any(isinstance(token, DateToken | IbanToken) for token in part.tokens):
        return None
    amounts = part.get_tokens(AmountToken)
    end = amounts[0].start if amounts else part.end
    codes = list(_POSTAL_CODE.finditer(part.page.text, part.start, end))
    # The last match counts, since the number of a post office box looks like a postal code.
    return Span(part.page, codes[-1].start(), part.end) if codes else None


def _read_town(line: Span) -> Address | None:
    address = parse_address_lines("", line.text, None)
    town = _TOWN_SUFFIX.sub("", address.town or "").rstrip(" .")
    leading_words, _, last_word = town.rpartition(" ")
    if leading_words and (country := _COUNTRIES.get(fold_text(last_word))):
        return replace(address, town=leading_words, country=country)
    is_town = 1 < len(town) <= _MAX_TOWN_LENGTH and ":" not in town
    return replace(address, town=town) if is_town else None


def _read_street(parts: Sequence[Span]) -> Address:
    """Return the last of `parts` that has a building number, else the last that names a street."""
    lines = [part for part in parts if part.text and not has_contact_data(part)][-3:]
    streets = [line for line in lines if not line.find_leading("parties.post_office_boxes")]
    texts = [line.text for line in streets if len(line.text.split()) <= _MAX_STREET_WORD_COUNT]
    for previous, text in reversed(list(zip(["", *texts], texts, strict=False))):
        if leading := _LEADING_NUMBER.fullmatch(text):
            return Address(leading["street"], leading["number"])
        # A comma separates the number in "Via Roma, 12" and "12, rue Haute".
        line = f"{previous} {text}" if text[0].isdigit() else text
        if previous.isdigit() and not text[-1].isdigit():
            return Address(text, previous)
        if ":" not in line and (address := parse_address_lines(line, "", None)).building_number:
            return address
    named_lines = [line for line in lines if line.find("letter.street_words")]
    return Address(named_lines[-1].text if named_lines else None)
