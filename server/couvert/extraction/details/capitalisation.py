"""Converts a title or a name that is printed in capitals to the case of running text."""

import re
from collections.abc import Sequence

from couvert.extraction.tokens.page import TokenPage
from couvert.extraction.wording.tables import get_entries

# Letters that are joined to a digit belong to a code, such as "3A" or "INV-2041".
_WORD = re.compile(r"(?<!\w)(?<!\d[-/])[^\W\d_]+(?!\w|[-/]\d)")
_WEB_ADDRESS = re.compile(r"\S*(?:@|\w\.[a-z]{2})\S*")
_ABBREVIATION = re.compile(r"\w{1,3}|[B-DF-HJ-NP-TV-XZ]+")
_SENTENCE_CASE_LANGUAGES = ("fr", "it")


def normalize_title_case(title: str, page: TokenPage) -> str:
    """Return "Contrat de travail" for "CONTRAT DE TRAVAIL". `page` prints `title`."""
    return _normalize_case(title, page, is_name=False)


def normalize_name_case(name: str, page: TokenPage) -> str:
    """Return "Garage du Lac Sàrl" for "GARAGE DU LAC SÀRL". `page` prints `name`."""
    return _normalize_case(name, page, is_name=True)


def _normalize_case(text: str, page: TokenPage, *, is_name: bool) -> str:
    if not text.isupper():
        return text
    uses_sentence_case = not is_name and page.languages[0] in _SENTENCE_CASE_LANGUAGES
    printed_words = [word for word in _list_running_words(page) if not (is_name and word.islower())]
    spellings = _index_spellings(
        [
            *sorted(printed_words, key=str.islower),
            *get_entries("companies.legal_forms"),
            *get_entries("language.minor_words", page.languages),
        ]
    )

    def convert_word(match: re.Match[str]) -> str:
        word = match[0]
        if word in spellings:
            return spellings[word]
        if _ABBREVIATION.fullmatch(word):
            return word
        return word.lower() if uses_sentence_case else word.capitalize()

    converted = _WORD.sub(convert_word, text)
    return converted[0].upper() + converted[1:]


def _list_running_words(page: TokenPage) -> list[str]:
    """Return the words of the cells in mixed case, where one in capitals is an abbreviation."""
    texts = (_WEB_ADDRESS.sub("", cell.text) for cell in page.cells)
    return [word for text in texts if not text.isupper() for word in _WORD.findall(text)]


def _index_spellings(words: Sequence[str]) -> dict[str, str]:
    """Map the capitals of each of `words` to its last spelling."""
    return {word.upper(): word for word in words}
