"""Chooses the sender: the name whose occurrences have the highest total weight."""

import re
from collections import Counter
from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace

from couvert.extraction.details import sender_candidates as rules
from couvert.extraction.details.finding import Finding
from couvert.extraction.details.letter import Letter
from couvert.extraction.details.logos import is_logo
from couvert.extraction.details.names import Name, is_fragment
from couvert.extraction.details.recipient import find_recipient_blocks, list_recipient_names
from couvert.extraction.details.sender_candidates import Candidate
from couvert.extraction.wording.matching import fold_word

_DOMAIN = re.compile(r"(?:www\.|@|https?://(?!www\.))([\w-]+)\.")
_MIN_DOMAIN_WORD_LENGTH = 4
_DOMAIN_WEIGHT = 1
_MIN_SCORE = 2
# Bounds the pairwise comparison on a page that lists many companies.
_MAX_CANDIDATE_COUNT = 40


@dataclass(frozen=True)
class Sender(Finding[str]):
    name: Name


def find_sender(
    letter: Letter, *, is_contract: bool = False, is_excluded: Callable[[Name], bool] | None = None
) -> Sender | None:
    """Return the fullest form of the name with the highest score."""
    candidates = _list_candidates(letter, is_contract)
    if is_excluded:
        candidates = [candidate for candidate in candidates if not is_excluded(candidate.name)]
    return _choose_sender(letter, candidates)


def _list_candidates(letter: Letter, is_contract: bool) -> list[Candidate]:
    """Return the names that could be the sender's, without any that is the recipient's."""
    recipient_blocks = find_recipient_blocks(letter)
    recipient_cells = {line for block in recipient_blocks for line in block.lines}
    other_blocks = [block for block in letter.address_blocks if block not in recipient_blocks]
    candidates = [
        *rules.find_letterhead_names(letter, recipient_cells),
        *rules.find_address_names(letter, other_blocks),
        *rules.find_names_outside_addresses(letter),
        *rules.find_contact_names(letter),
        *rules.find_names_below_dateline(letter),
        *rules.find_labelled_names(letter, is_contract=is_contract),
    ][:_MAX_CANDIDATE_COUNT]
    recipient_names = list_recipient_names(letter, recipient_blocks, is_contract=is_contract)
    return [
        candidate
        for candidate in candidates
        if not is_fragment(candidate.name)
        and not any(_is_same_party(candidate.name, name) for name in recipient_names)
    ]


def _choose_sender(letter: Letter, candidates: Sequence[Candidate]) -> Sender | None:
    domains = _DOMAIN.findall(fold_word(letter.first_page.text))
    groups = [
        [other for other in candidates if other.name.matches(candidate.name)]
        for candidate in candidates
    ]
    group = max(groups, key=lambda group: _rank_group(letter, group, domains), default=[])
    if _compute_score(letter, group, domains) < _MIN_SCORE:
        return None
    spelling_counts = Counter(text for text, _ in {(c.name.text, c.name.span) for c in group})
    best = max(group, key=lambda candidate: _rank_form(candidate, spelling_counts))
    name = best.name
    phrases = (best.label, name.legal_form, name.organisation_word)
    origin = name.span.create_origin(best.rule, *phrases)
    if name.first_line:
        box = name.span.page.page_text.get_viewer_box(name.first_line.boxes + name.span.boxes)
        origin = replace(origin, box=box)
    return Sender(name.text, origin, name)


def _is_same_party(name: Name, recipient: Name) -> bool:
    """An organisation can bear the recipient's surname, or be the pension fund of its firm."""
    if not name.matches(recipient):
        return False
    if name.is_organisation and not recipient.is_organisation:
        return len(name.words) == len(recipient.words)
    return not (name.is_organisation and len(name.words) > len(recipient.words))


def _rank_group(
    letter: Letter, group: Sequence[Candidate], domains: Sequence[str]
) -> tuple[int, bool]:
    """Among equal scores, the logo outranks the branch or department beside it."""
    return _compute_score(letter, group, domains), _has_logo(letter, group)


def _has_logo(letter: Letter, group: Sequence[Candidate]) -> bool:
    cells = (candidate.name.span.cell for candidate in group)
    return any(cell.page is letter.first_page and is_logo(letter, cell) for cell in cells)


def _compute_score(letter: Letter, group: Sequence[Candidate], domains: Sequence[str]) -> int:
    """Add the weights of the name's occurrences, and one for the document's web domain."""
    weights_by_cell = {
        candidate.name.span.cell: candidate.weight
        for candidate in sorted(group, key=lambda candidate: candidate.weight)
    }
    has_domain = any(_is_in_domain(item.name, domain) for item in group for domain in domains)
    score = sum(weights_by_cell.values()) + _DOMAIN_WEIGHT * has_domain
    # A department or a branch counts only if the document names no organisation.
    is_subunit = all(item.name.is_generic or item.name.is_branch for item in group)
    return min(score, _MIN_SCORE) if is_subunit and not _has_logo(letter, group) else score


def _is_in_domain(name: Name, domain: str) -> bool:
    long_words = (word for word in name.words if len(word) >= _MIN_DOMAIN_WORD_LENGTH)
    return "".join(name.words) == domain or any(word in domain for word in long_words)


def _rank_form(candidate: Candidate, spelling_counts: Counter[str]) -> tuple[int, ...]:
    """Prefer the legal name. Of two OCR readings, the repeated one is more likely right."""
    name = candidate.name
    return (
        bool(name.legal_form),
        name.is_organisation,
        len(name.words) > 1,
        spelling_counts[name.text],
        candidate.weight,
        not name.text.isupper(),
    )
