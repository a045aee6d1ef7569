"""The category of a document that has nothing to pay. Each public function is one rule."""

import re

from couvert.extraction.details.finding import Finding
from couvert.extraction.details.letter import Letter
from couvert.extraction.details.lines import has_amount_in_row, list_words
from couvert.extraction.details.names import DOCUMENT_NAME_KEYS
from couvert.extraction.details.title import Title
from couvert.extraction.results import DocumentCategory, Origin
from couvert.extraction.tokens.spans import AmountToken, Phrase, Span

_CATEGORIES_BY_TITLE_KEY = {
    "categories.certificate_titles": DocumentCategory.CERTIFICATE,
    "categories.statement_titles": DocumentCategory.STATEMENT,
    "categories.contract_titles": DocumentCategory.CONTRACT,
    "categories.insurance_titles": DocumentCategory.CONTRACT,
    "categories.receipt_titles": DocumentCategory.RECEIPT,
    "categories.letter_titles": DocumentCategory.LETTER,
}
_CATEGORIES_BY_VOCABULARY_KEY = {
    "contents.contract_words": DocumentCategory.CONTRACT,
    "contents.statement_words": DocumentCategory.STATEMENT,
}
_SUMMARY_TITLE_KEYS = ("categories.attestation_titles", "categories.statement_titles")
_YEAR = re.compile(r"(?<![0-9.])20[0-9]{2}")
_MIN_VOCABULARY_SIZE = 3
_MIN_TABLE_ROW_COUNT = 2
_MAX_SHORT_LINE_WORD_COUNT = 6
# Less text than this is noise, or the caption of a picture.
_MIN_LETTER_WORD_COUNT = 12


def find_category(
    letter: Letter, title: Title | None, *, has_deadline: bool
) -> Finding[DocumentCategory] | None:
    by_title = classify_by_title(letter, title) if title else None
    # A letter that asks for records mentions the tax return too.
    if has_deadline and letter.salutation and not (title and title.find(*_SUMMARY_TITLE_KEYS)):
        return by_title or classify_by_vocabulary(letter) or classify_as_letter(letter, title)
    return (
        classify_by_tax_purpose(letter, title, by_title.value if by_title else None)
        or by_title
        or classify_till_receipt(letter)
        or classify_by_vocabulary(letter)
        or classify_as_letter(letter, title)
    )


def classify_by_title(letter: Letter, title: Title) -> Finding[DocumentCategory] | None:
    """The first document that the title names counts, unless the title is only about it."""
    phrases = title.find(*DOCUMENT_NAME_KEYS)
    named = [phrase for phrase in phrases if phrase.entry.key in _CATEGORIES_BY_TITLE_KEY]
    if not named:
        return None
    phrase = named[0]
    category = _CATEGORIES_BY_TITLE_KEY[phrase.entry.key]
    if phrase.entry.key == "categories.insurance_titles" and phrase.page.find(
        "contents.pension_words"
    ):
        category = DocumentCategory.STATEMENT
    if category is not DocumentCategory.CERTIFICATE and _is_only_topic(letter, phrase, phrases):
        category = DocumentCategory.LETTER
    return Finding(category, phrase.create_origin("classify_by_title", phrase))


def classify_by_tax_purpose(
    letter: Letter, title: Title | None, title_category: DocumentCategory | None
) -> Finding[DocumentCategory] | None:
    """A document that certifies or lists amounts for the tax return is a certificate."""
    page = letter.first_page
    has_sum = any(amount.currency for amount in page.get_tokens(AmountToken)) or _has_table(letter)
    if not has_sum or (title and title.find("categories.bill_titles")):
        return None
    purposes = _list_tax_purposes(letter, title, title_category)
    names = title.find(*_SUMMARY_TITLE_KEYS) if title else []
    evidence = names or page.find("contents.certifying_words")
    if not purposes or not (evidence or _has_table(letter)):
        return None
    origin = purposes[0].create_origin("classify_by_tax_purpose", purposes[0], *evidence[:1])
    return Finding(DocumentCategory.CERTIFICATE, origin)


def classify_till_receipt(letter: Letter) -> Finding[DocumentCategory] | None:
    """A total and the means of payment, on a page without a salutation, make a receipt."""
    page = letter.first_page
    totals = [total for total in page.find("contents.totals") if has_amount_in_row(total.cell)]
    if letter.salutation or not totals or _find_vocabulary(letter, "contents.statement_words"):
        return None
    key = "contents.payment_means"
    cells = (cell for cell in page.cells if cell.start > totals[0].start)
    short_cells = (
        cell for cell in cells if len(list_words(cell.sentence)) <= _MAX_SHORT_LINE_WORD_COUNT
    )
    means = [p for cell in short_cells if (p := cell.find_leading(key) or cell.find_trailing(key))]
    if not means:
        return None
    origin = totals[0].create_origin("classify_till_receipt", totals[0], means[0])
    return Finding(DocumentCategory.RECEIPT, origin)


def classify_by_vocabulary(letter: Letter) -> Finding[DocumentCategory] | None:
    """Several typical words make a contract or a statement of a document that is not prose."""
    if letter.salutation and not _has_table(letter):
        return None
    for key, category in _CATEGORIES_BY_VOCABULARY_KEY.items():
        if phrases := _find_vocabulary(letter, key):
            return Finding(category, phrases[0].create_origin("classify_by_vocabulary", *phrases))
    return None


def classify_as_letter(letter: Letter, title: Title | None) -> Finding[DocumentCategory] | None:
    """Any other text is a letter."""
    page = letter.first_page
    if not title and len(list_words(Span(page, 0, len(page.text)))) < _MIN_LETTER_WORD_COUNT:
        return None
    return Finding(DocumentCategory.LETTER, Origin(page.index, None, "classify_as_letter"))


def _list_tax_purposes(
    letter: Letter, title: Title | None, title_category: DocumentCategory | None
) -> list[Phrase]:
    """The more clearly the title names another category, the more explicit the purpose must be."""
    if title_category in (DocumentCategory.CERTIFICATE, DocumentCategory.CONTRACT):
        return []
    if title and title_category is DocumentCategory.LETTER:
        return title.find("contents.tax_purposes")
    purposes = [
        phrase
        for page in letter.pages[:2]
        for phrase in page.find("contents.tax_purposes")
        if not phrase.sentence.find("contents.tax_purpose_exclusions")
    ]
    if title and title_category is DocumentCategory.STATEMENT and not _YEAR.search(title.value):
        purposes = [phrase for phrase in purposes if not phrase.sentence.find("contents.keeping")]
    if title_category:
        return [phrase for phrase in purposes if _describes_document(phrase.sentence)]
    if title and title.find("categories.attestation_titles"):
        return purposes + title.find("contents.tax_subjects")
    return purposes


def _describes_document(sentence: Span) -> bool:
    """Return whether `sentence` is a subtitle or about this document, and not a piece of advice."""
    keys = (*_SUMMARY_TITLE_KEYS, "categories.receipt_titles", "contents.self_references")
    return len(list_words(sentence)) <= _MAX_SHORT_LINE_WORD_COUNT or bool(sentence.find(*keys))


def _is_only_topic(letter: Letter, phrase: Phrase, title_phrases: list[Phrase]) -> bool:
    """Return whether the document is a letter about the one that `phrase` names."""
    before = Span(phrase.page, phrase.cell.start, phrase.start)
    if before.find("contents.topic_markers"):
        return True
    if letter.salutation and any(p.entry.key == "categories.letter_titles" for p in title_phrases):
        return True
    if not (letter.salutation and letter.closing):
        return False
    has_amount = any(page.get_tokens(AmountToken) for page in letter.pages)
    return not has_amount and not _find_vocabulary(letter, "contents.contract_words")


def _find_vocabulary(letter: Letter, key: str) -> list[Phrase]:
    """Return one phrase for each entry of `key` on the first page, or none if they are few."""
    phrases = {phrase.entry.text: phrase for phrase in letter.first_page.find(key)}
    return list(phrases.values()) if len(phrases) >= _MIN_VOCABULARY_SIZE else []


def _has_table(letter: Letter) -> bool:
    rows = [cell for cell in letter.cells if cell.right_cells and has_amount_in_row(cell)]
    return len(rows) >= _MIN_TABLE_ROW_COUNT
