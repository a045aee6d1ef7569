"""A page as tokens, sentences and cells."""

import re
from bisect import bisect_right
from collections.abc import Iterator, Sequence
from functools import cache, cached_property
from itertools import pairwise
from math import inf
from operator import attrgetter

from couvert.extraction.layout import PageText, TextBox, group_into_rows
from couvert.extraction.tokens.dates import is_month_first, scan_dates
from couvert.extraction.tokens.durations import scan_durations
from couvert.extraction.tokens.identifiers import scan_ibans, scan_references
from couvert.extraction.tokens.languages import detect_languages
from couvert.extraction.tokens.numbers import scan_amounts, scan_currencies, scan_percentages
from couvert.extraction.tokens.paragraphs import group_into_paragraphs
from couvert.extraction.tokens.spans import Cell, Phrase, Span, SpanT, Token, Word
from couvert.extraction.tokens.words import find_sentence_starts, scan_words
from couvert.extraction.wording import fold_text
from couvert.extraction.wording.matching import fold_word, has_entry, match_entries
from couvert.extraction.wording.tables import LANGUAGES, MULTILINGUAL_SUBJECTS, load_table

# Each scanner sees only the text that the scanners before it have left.
_SCANNERS = (
    scan_ibans,
    scan_references,
    scan_dates,
    scan_percentages,
    scan_durations,
    scan_amounts,
    scan_currencies,
    scan_words,
)
_PLAIN_WORD = re.compile(r"[a-z]\w*")
# A form or a till receipt can have too few words to rule a language out.
_MIN_COMMON_WORD_COUNT = 3
_MASK = "\0"
_get_start = attrgetter("start")


def tokenize_pages(page_texts: Sequence[PageText]) -> list["TokenPage"]:
    """Return the pages of one document. A page is tokenised when a rule first queries it."""
    month_first = is_month_first("\n".join(page_text.text for page_text in page_texts))
    return [TokenPage(index, text, month_first) for index, text in enumerate(page_texts)]


def tokenize_text(text: str, page_index: int = 0) -> "TokenPage":
    """Return a page without geometry, on which two spaces separate cells."""
    return TokenPage(page_index, PageText.from_plain_text(text), is_month_first(text))


class TokenPage:
    """One page of a document.

    Attributes:
        is_month_first: Whether the document writes 3 February as 02/03.
    """

    def __init__(self, index: int, page_text: PageText, is_month_first: bool = False) -> None:
        self.index = index
        self.page_text = page_text
        self.is_month_first = is_month_first
        # Many rules ask for the neighbours of the same cells.
        self.find_row = cache(page_text.get_row)
        self.find_box_above = cache(page_text.find_cell_above)
        self.find_box_below = cache(page_text.find_cell_below)
        self._phrases_by_key: dict[str, list[Phrase]] = {}
        self._phrases_by_keys: dict[tuple[str, ...], list[Phrase]] = {}

    @cached_property
    def text(self) -> str:
        """One line for each paragraph or table cell, from top to bottom."""
        return "\n".join(" ".join(box.text for box in boxes) for boxes in self._paragraphs)

    @cached_property
    def languages(self) -> tuple[str, ...]:
        """The languages whose wording applies, the main one first."""
        return detect_languages(self.page_text.text, _MIN_COMMON_WORD_COUNT) or LANGUAGES

    @cached_property
    def tokens(self) -> list[Token]:
        tokens: list[Token] = []
        characters = list(fold_text(self.text))
        for scan in _SCANNERS:
            for token in scan(self, "".join(characters)):
                if _MASK not in characters[token.start : token.end]:
                    characters[token.start : token.end] = _MASK * (token.end - token.start)
                    tokens.append(token)
        return sorted(tokens, key=_get_start)

    @cached_property
    def sentences(self) -> list[Span]:
        starts = [0, *find_sentence_starts(self), len(self.text) + 1]
        return [Span(self, start, end - 1) for start, end in pairwise(starts)]

    @cached_property
    def cells(self) -> list[Cell]:
        """The cells in the order of `text`."""
        cells, start = [], 0
        for boxes in self._paragraphs:
            for box in boxes:
                cells.append(Cell(self, start, start + len(box.text), box))
                start += len(box.text) + 1
        return cells

    @cached_property
    def cells_by_box(self) -> dict[TextBox, Cell]:
        return {cell.box: cell for cell in self.cells}

    @cached_property
    def rows(self) -> list[list[Cell]]:
        """The lines of the page from top to bottom, each from left to right."""
        rows = group_into_rows(self.page_text.cells)
        return [[self.cells_by_box[box] for box in row] for row in rows]

    @cached_property
    def row_indexes(self) -> dict[TextBox, int]:
        return {cell.box: index for index, row in enumerate(self.rows) for cell in row}

    def get_tokens(self, token_type: type[SpanT]) -> list[SpanT]:
        return [token for token in self.tokens if isinstance(token, token_type)]

    def find(self, *keys: str) -> list[Phrase]:
        """Return the phrases of the wording lists `keys`, from top to bottom."""
        return Span(self, 0, len(self.text)).find(*keys)

    def may_contain(self, *keys: str) -> bool:
        """A fast check before `find`, which spares the inner pages of a long file their tokens."""
        return has_entry(self._plain_words, keys, self.languages)

    def get_phrases(self, keys: tuple[str, ...]) -> list[Phrase]:
        """Return the phrases of the lists `keys`, from top to bottom. The result is shared.

        Raises:
            KeyError: If the wording files lack one of the lists.
        """
        if keys not in self._phrases_by_keys:
            phrases = (phrase for key in keys for phrase in self._get_list_phrases(key))
            self._phrases_by_keys[keys] = sorted(phrases, key=_get_start)
        return self._phrases_by_keys[keys]

    def split(self, cuts: Sequence[float]) -> list["TokenPage"]:
        """Return the parts of the page between the ascending vertical positions `cuts`."""
        if not cuts:
            return [self]
        return [
            TokenPage(self.index, self.page_text.crop(top, bottom), self.is_month_first)
            for top, bottom in pairwise([-inf, *cuts, inf])
        ]

    def get_sentence(self, offset: int) -> Span:
        return self.sentences[bisect_right(self.sentences, offset, key=_get_start) - 1]

    def get_cell(self, offset: int) -> Cell:
        return self.cells[bisect_right(self.cells, offset, key=_get_start) - 1]

    def get_word_boxes(self, span: Span) -> list[TextBox]:
        boxes = []
        first_index = max(0, bisect_right(self.cells, span.start, key=_get_start) - 1)
        for cell in self.cells[first_index : bisect_right(self.cells, span.end, key=_get_start)]:
            words = list(re.finditer(r"\S+", cell.box.text))
            # Normalisation can split or join printed words. The cell is then the closest box.
            has_word_boxes = len(words) == len(cell.box.words)
            boxes += [
                cell.box.words[index] if has_word_boxes else cell.box
                for index, word in enumerate(words)
                if cell.start + word.start() < span.end and span.start < cell.start + word.end()
            ]
        return boxes

    @cached_property
    def _paragraphs(self) -> list[list[TextBox]]:
        return group_into_paragraphs(self.page_text)

    @cached_property
    def _sentence_words(self) -> tuple[list[Token | None], list[str]]:
        """The tokens with None after each sentence, and what each of them offers to the wording."""
        tokens = [token for sentence in self.sentences for token in (*sentence.tokens, None)]
        return tokens, [token.folded if isinstance(token, Word) else "" for token in tokens]

    @cached_property
    def _plain_words(self) -> list[str]:
        return _PLAIN_WORD.findall(fold_word(self.page_text.text))

    def _get_list_phrases(self, key: str) -> list[Phrase]:
        if key not in self._phrases_by_key:
            subject = key.partition(".")[0]
            self._phrases_by_key |= {f"{subject}.{name}": [] for name in load_table(subject, "en")}
            for phrase in self._match_phrases(subject):
                self._phrases_by_key[phrase.entry.key].append(phrase)
        return self._phrases_by_key[key]

    def _get_languages(self, subject: str) -> tuple[str, ...]:
        return LANGUAGES if subject in MULTILINGUAL_SUBJECTS else self.languages

    def _match_phrases(self, subject: str) -> Iterator[Phrase]:
        tokens, words = self._sentence_words
        for index, entry in match_entries(words, subject, self._get_languages(subject)):
            first, last = tokens[index], tokens[index + len(entry.words) - 1]
            if first and last:
                yield Phrase(self, first.start, last.end, entry)
