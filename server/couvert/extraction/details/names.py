"""Recognises the name of an organisation or a person, and compares names."""

import re
from dataclasses import dataclass
from difflib import get_close_matches
from functools import cached_property

from couvert.extraction.details.lines import (
    get_rest_of_cell,
    has_contact_data,
    is_next_line,
    is_same_type,
    split_parts,
)
from couvert.extraction.tokens.spans import (
    Cell,
    DateToken,
    MonthToken,
    NumberToken,
    Phrase,
    Span,
    Word,
)
from couvert.extraction.wording.matching import fold_word

DOCUMENT_NAME_KEYS = (
    "categories.certificate_titles",
    "categories.attestation_titles",
    "categories.statement_titles",
    "categories.contract_titles",
    "categories.insurance_titles",
    "categories.receipt_titles",
    "categories.letter_titles",
    "categories.bill_titles",
)
_OTHER_LINE_KEYS = (
    "letter.salutations",
    "letter.forms_of_address",
    "letter.postal_marks",
    "letter.field_labels",
    "letter.subject_labels",
    "letter.sender_labels",
    "letter.issuing_party_labels",
    "letter.recipient_labels",
    "letter.bank_labels",
    "letter.countries",
    "letter.courtesies",
    "dating.issue_labels",
    "dating.dateline_openings",
)
# OCR reads the emblem before a name as punctuation or as one or two letters.
_EMBLEM = re.compile(r"(?:(?:\S?[^\w\s.'’&+]\S?|[&+]|[a-z]{1,2}|\w) )*(?:© ?)?")
_CAPITALISED_WORDS = re.compile(r"(?<!\S)(?:(?:[A-ZÀ-Ý][^\s,:;]*|&) ){1,5}$")
_POSTAL_CODE = re.compile(r"\b[0-9]{4,5} [A-ZÀ-Ý]")
_MAX_WORD_COUNT = 9
_MAX_PERSON_WORD_COUNT = 5
_MAX_PARTICLE_LENGTH = 3
_MIN_LETTER_COUNT = 3
_MIN_WORD_SIMILARITY = 0.8


@dataclass(frozen=True)
class Name:
    """A printed name. A person's name and a bare brand have neither of the two phrases.

    Attributes:
        first_line: The line above `span`, if a logo sets the name on two lines.
    """

    span: Span
    legal_form: Phrase | None
    organisation_word: Phrase | None
    first_line: Span | None = None

    @property
    def text(self) -> str:
        text = self.span.text.replace("\n", " ")
        return f"{self.first_line.text} {text}" if self.first_line else text

    @property
    def is_organisation(self) -> bool:
        return bool(self.legal_form or self.organisation_word)

    @property
    def is_distinctive(self) -> bool:
        """Whether this names one organisation, unlike "Die Verwaltung"."""
        has_own_word = len(self.words) > 2 or (
            len(self.words) == 2 and not self.span.find_leading("letter.articles")
        )
        return bool(self.legal_form or (self.organisation_word and has_own_word))

    @property
    def is_generic(self) -> bool:
        """Whether this names only a kind of body, such as "Einwohnerdienste"."""
        return self.is_organisation and not self.is_distinctive

    @property
    def is_branch(self) -> bool:
        """Whether this names a company's local office, such as "Ihre Generalagentur Aarau"."""
        possessive = self.span.find_leading("letter.possessives")
        rest = get_rest_of_cell(possessive) if possessive else self.span
        return not self.legal_form and bool(rest.find_leading("name_parts.branches"))

    @cached_property
    def words(self) -> list[str]:
        """The folded words before the legal form."""
        end = self.legal_form.start if self.legal_form else self.span.end
        first_words = _split_words(self.first_line.text) if self.first_line else []
        return first_words + _split_words(self.span.page.text[self.span.start : end])

    def matches(self, other: "Name") -> bool:
        return _have_same_words(self.words, other.words)

    def matches_text(self, text: str) -> bool:
        return _have_same_words(self.words, _split_words(text))


def read_name(line: Span) -> Name | None:
    """Return the name with which `line` starts. An address or a slogan can follow a separator."""
    emblem = _EMBLEM.match(line.page.text, line.start, line.end)
    parts = split_parts(Span(line.page, emblem.end() if emblem else line.start, line.end))
    # The first part of a dateline is its town.
    if not parts or any(
        isinstance(token, DateToken | MonthToken)
        for part in parts[1:2]
        for token in part.tokens[:2]
    ):
        return None
    first_part = _cut_before_street(_include_wrapped_line(parts[0]))
    span, legal_form = _cut_after_legal_form([first_part, *parts[1:]])
    name = Name(span, legal_form, next(iter(span.find("companies.organisation_words")), None))
    return name if _has_name_form(name) and not _is_other_line(name) else None


def read_company_in_sentence(span: Span) -> Name | None:
    """Return the capitalised words before the first legal form, as in "émise par Cartalis SA"."""
    legal_form = next(filter(_is_legal_form, span.find("companies.legal_forms")), None)
    if legal_form is None:
        return None
    words = _CAPITALISED_WORDS.search(span.page.text[span.start : legal_form.start])
    return read_name(Span(span.page, span.start + words.start(), span.end)) if words else None


def _split_words(text: str) -> list[str]:
    return re.findall(r"\w+", fold_word(text))


def _have_same_words(words: list[str], other_words: list[str]) -> bool:
    """Return whether one list has all words of the other, allowing for OCR errors."""
    shorter, longer = sorted((words, other_words), key=len)
    return all(
        word in longer or get_close_matches(word, longer, 1, _MIN_WORD_SIMILARITY)
        for word in shorter
    )


def _include_wrapped_line(span: Span) -> Span:
    """Extend a name such as "Administration cantonale" by its second line, "des impôts"."""
    cell = span.cell
    below = cell.cell_below
    is_wrapped = below and span.end == cell.end and _continues_line(cell, below)
    if not below or not is_wrapped or len(below.text.split()) > _MAX_PERSON_WORD_COUNT:
        return span
    has_only_words = all(isinstance(token, Word) for token in below.tokens)
    is_name = is_same_type(cell, below) and has_only_words and not has_contact_data(below)
    return Span(span.page, span.start, below.end) if is_name else span


def _continues_line(cell: Cell, below: Cell) -> bool:
    """Return whether the break is at a lower-case word or, between capitals, at a connective."""
    if cell.text.isupper() and below.text.isupper():
        key = "name_parts.connectives"
        has_connective = cell.find_trailing(key) or below.find_leading(key)
        return bool(has_connective) and cell.end < below.start and is_next_line(cell, below)
    is_lower_case = below.text.split()[0].islower() or cell.text.split()[-1].islower()
    return is_lower_case and below.sentence == cell.sentence


def _cut_before_street(span: Span) -> Span:
    """OCR can lose the separators of "Stiftung Provisa · Lindenweg 42 · 8400 Winterthur"."""
    streets = span.find("letter.street_words") if _POSTAL_CODE.search(span.text) else []
    if not streets:
        return span
    text = span.page.text[span.start : streets[0].start].rstrip(" .:")
    name = Span(span.page, span.start, span.start + len(text))
    return name if name.find("companies.organisation_words") else span


def _cut_after_legal_form(parts: list[Span]) -> tuple[Span, Phrase | None]:
    """Return the first part up to its legal form, which can follow a comma as in "Acme, Inc."."""
    first = parts[0]
    page = first.page
    forms = [form for form in first.find("companies.legal_forms") if form.start > first.start]
    if not forms and parts[1:] and (form := parts[1].find_leading("companies.legal_forms")):
        forms = [form] if parts[1].text.rstrip(".") == form.text else []
    forms = [form for form in forms if _is_legal_form(form)]
    if not forms:
        return first, None
    end = forms[-1].end
    # The point belongs to "S.A." and "Inc.", but after "AG" it ends a sentence.
    is_abbreviated = "." in forms[-1].text or forms[-1].text.istitle()
    keeps_point = is_abbreviated and page.text[end : end + 1] == "."
    return Span(page, first.start, end + keeps_point), forms[0]


def _is_legal_form(phrase: Phrase) -> bool:
    """The case distinguishes "SA" and "Limited" from the words "sa" and "limited"."""
    return phrase.text[0].isupper() or phrase.text == phrase.entry.text


def _has_name_form(name: Name) -> bool:
    text, tokens = name.text, name.span.tokens
    words = text.split()
    if sum(map(str.isalpha, text)) < _MIN_LETTER_COUNT or re.search(r"[:!?=@]|www|-[0-9]{4}", text):
        return False
    # A number at either end is a postal code or a house number.
    allows_number = name.is_organisation and text[0].isalpha() and not words[-1].isdecimal()
    token_types = (Word, NumberToken) if allows_number else (Word,)
    if any(type(token) not in token_types for token in tokens) or not name.words:
        return False
    long_words = [word for word in words[1:] if len(word.strip(".")) > _MAX_PARTICLE_LENGTH]
    lower_case_count = sum(word.islower() for word in long_words)
    if not name.is_organisation:
        is_capitalised = text[0].isupper() or (len(words) == 1 and text.isalpha())
        has_number = any(word[0].isdigit() for word in words) or re.search("[0-9]{3}", text)
        is_short = len(words) <= _MAX_PERSON_WORD_COUNT
        # As in "Chœur mixte Les Alouettes".
        max_lower_case_count = int(len(words) > 3 and words[-1][0].isupper())
        is_cased = is_capitalised and lower_case_count <= max_lower_case_count
        return is_cased and is_short and not has_number
    # French and Italian names have lower-case words, as in "Caisse cantonale de compensation".
    word = name.organisation_word
    allows_lower_case = word and word.start == name.span.start and word.entry.language != "de"
    return len(words) <= _MAX_WORD_COUNT and bool(
        (allows_lower_case and text[0].isupper()) or lower_case_count <= 1
    )


def is_fragment(name: Name) -> bool:
    """Return whether `name` is only a part of a name, such as "Commune de" or "Genossenschaft"."""
    if name.legal_form:
        return False
    entity_type = name.span.find_leading("name_parts.entity_types")
    is_entity_type = entity_type and entity_type.text == name.text
    return bool(is_entity_type or name.span.find_trailing("name_parts.connectives"))


def _is_other_line(name: Name) -> bool:
    span = name.span
    if span.find("companies.carriers") and len(name.words) <= 2:
        return True
    if span.find("letter.attributions"):
        return True
    if name.legal_form:
        return False
    label = span.find_leading(*_OTHER_LINE_KEYS)
    street = span.find("letter.street_words")
    return bool(
        (label and not (name.organisation_word and name.organisation_word.start == span.start))
        or (street and not name.is_organisation)
        or span.find(*DOCUMENT_NAME_KEYS, "letter.closings")
        or has_contact_data(span)
    )
