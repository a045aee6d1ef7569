"""Finds the names to which a label gives a role, such as sender or tenant."""

from collections.abc import Iterator

from couvert.extraction.details.letter import Letter
from couvert.extraction.details.lines import find_label, is_next_line, iterate_label_values
from couvert.extraction.details.names import Name, read_company_in_sentence, read_name
from couvert.extraction.tokens.spans import Phrase, Span

_MAX_ADDRESS_LINE_COUNT = 4
_MAX_TOKENS_BEFORE_ROLE = 4


def iterate_names_in_role(
    letter: Letter, *keys: str, is_contract: bool
) -> Iterator[tuple[Name, Phrase]]:
    """Yield each name that follows a label of `keys` or, in a contract, precedes one."""
    for label in letter.first_page.find(*keys):
        if find_label(label.cell, *keys) == label:
            name = next(filter(None, map(read_party_name, iterate_label_values(label))), None)
        else:
            name = _find_name_before(label) if is_contract and _is_apposition(label) else None
        if name:
            yield name, label


def read_party_name(line: Span) -> Name | None:
    """Return the name in `line` without a form of address."""
    form = line.find_leading("letter.forms_of_address")
    return read_name(Span(line.page, min(form.end + 1, line.end), line.end) if form else line)


def _is_apposition(label: Phrase) -> bool:
    """Return whether `label` is the role in "Muster AG (nachfolgend Vermieterin)"."""
    tokens = label.before.tokens[-_MAX_TOKENS_BEFORE_ROLE:]
    following = label.after.tokens
    if not tokens or (len(following) > 1 and following[0].text not in ")»,"):
        return False
    introduction = Span(label.page, tokens[0].start, label.start).find("letter.role_introductions")
    return bool(introduction) or any(token.text in "(«" for token in tokens)


def _find_name_before(label: Phrase) -> Name | None:
    """Return the name in the sentence of `label`, else the first one in the address above it."""
    # An earlier party in the same sentence ends with the bracket around its role.
    sentence_start = label.sentence.start
    previous_end = label.page.text.rfind(")", sentence_start, label.start) + 1
    party = Span(label.page, max(sentence_start, previous_end), label.start)
    lines = [label.cell]
    while not previous_end and len(lines) <= _MAX_ADDRESS_LINE_COUNT:
        above = lines[0].cell_above
        if above is None or not is_next_line(above, lines[0]):
            break
        lines.insert(0, above)
    names = (
        read_party_name(span) or read_company_in_sentence(span) for span in (party, *lines[:-1])
    )
    return next(filter(None, names), None)
