"""The words that a value belongs to: its clause and its labels."""

from collections.abc import Iterator

from couvert.extraction.tokens.labels import find_heading
from couvert.extraction.tokens.spans import (
    AmountToken,
    Cell,
    DateToken,
    DurationToken,
    Phrase,
    Span,
    Word,
)

_CLAUSE_MARKS = frozenset(",;|·•/-")
_FILLERS = ("grammar.fillers", "grammar.deadline_prepositions", "topics.net_words")
_MAX_LABEL_WORDS = 10
_MAX_WORDS_AFTER_LABEL = 4
_MAX_WORDS_BEFORE_VALUE = 2
# A schedule has up to twelve monthly instalments.
_MAX_COLUMN_LENGTH = 12


def get_words(span: Span) -> list[Word]:
    return [word for word in span.get_tokens(Word) if word.folded[0].isalnum()]


def get_deadlines(span: Span) -> list[Span]:
    return [token for token in span.tokens if isinstance(token, DateToken | DurationToken)]


def get_clause(span: Span) -> Span:
    """Return the part of the sentence of `span` between the nearest commas or alternatives."""
    sentence = span.sentence
    boundaries: list[Span] = [
        token
        for token in sentence.tokens
        if token.text in _CLAUSE_MARKS and span.page.text[token.end : token.end + 1] == " "
    ]
    boundaries += sentence.find("grammar.alternative_words")
    # "And" separates clauses only between two deadlines. Elsewhere it joins nouns.
    boundaries += [
        word
        for word in sentence.find("grammar.conjunctions")
        if get_deadlines(word.before) and get_deadlines(word.after)
    ]
    start = max((mark.end for mark in boundaries if mark.end <= span.start), default=sentence.start)
    end = min((mark.start for mark in boundaries if mark.start >= span.end), default=sentence.end)
    return Span(span.page, start, end)


def has_only_fillers(span: Span) -> bool:
    """Return whether `span` adds nothing, like ": spätestens am" between a label and its date."""
    fillers = span.find(*_FILLERS)
    is_in_brackets = False
    for token in span.tokens:
        is_in_brackets = token.text == "(" or (is_in_brackets and token.text != ")")
        # A single character is a mark, or what OCR leaves of a short word or a table border.
        is_filler = len(token.text) == 1 or any(f.start <= token.start < f.end for f in fillers)
        if not (is_filler or is_in_brackets):
            return False
    return True


def iterate_labels(value: Span) -> Iterator[Span]:
    """Yield the cell left of `value` and the heading of its column, unless it is in a sentence."""
    if len(get_words(value.before)) > _MAX_WORDS_BEFORE_VALUE:
        return
    for cell in filter(None, _iterate_label_cells(value.cell)):
        # A label can wrap.
        label = Span(cell.page, cell.sentence.start, cell.end)
        if _is_label(label):
            yield label


def _iterate_label_cells(cell: Cell) -> Iterator[Cell | None]:
    yield cell.left_cell
    heading = find_heading(cell)
    for _ in range(_MAX_COLUMN_LENGTH):
        if heading is None or not isinstance(heading.first_token, DateToken):
            break
        heading = find_heading(heading)
    yield heading


def find_date_label(date: DateToken) -> Phrase | None:
    """Return the phrase of `date_labels` that names `date`: before it, to its left or above it."""
    if label := _find_final_label(date.before, is_field=date.before.text.endswith(":")):
        return label
    if not has_only_fillers(date.before):
        return None
    for span in iterate_labels(date):
        if label := _find_final_label(span, is_field=True):
            return label
        if span.find("topics.event_words", "topics.other_deadline_words"):
            return None
    return None


def _find_final_label(span: Span, *, is_field: bool) -> Phrase | None:
    """The name of a field can go on after its label, as in "Fälligkeit der Prämie:"."""
    for label in span.find(
        "date_labels.due_date",
        "date_labels.reminder_date",
        "date_labels.invoice_date",
        "date_labels.any_date",
        "date_labels.instalment",
    ):
        rest = Span(span.page, label.end, span.end)
        is_short = len(rest.tokens) <= _MAX_WORDS_AFTER_LABEL + 1 and not get_deadlines(rest)
        is_specific = label.entry.key != "date_labels.any_date"
        continues = is_field and is_specific and is_short and not rest.find("topics.event_words")
        if has_only_fillers(rest) or continues:
            return label
    return None


def _is_label(span: Span) -> bool:
    has_value = get_deadlines(span) or span.get_tokens(AmountToken)
    words = get_words(span)
    is_sentence = span.text.endswith((".", "!")) and len(words) > _MAX_WORDS_AFTER_LABEL
    return 0 < len(words) < _MAX_LABEL_WORDS and not has_value and not is_sentence
