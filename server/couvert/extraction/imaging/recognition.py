"""Recognises a page in its own language, and single foreign words in theirs.

With several languages loaded, Tesseract accepts the first confident reading of a word. The German
model is confident of "Reference" where the page says "Référence".
"""

import re
import unicodedata
from collections.abc import Sequence

import cv2
import numpy as np
from cv2.typing import MatLike

from couvert.extraction.imaging.filters import WHITE, create_dark_mask
from couvert.extraction.imaging.tesseract import Word, recognize_lines
from couvert.extraction.imaging.text_blocks import TextBlock, find_text_blocks
from couvert.extraction.layout import TextBox
from couvert.extraction.tokens.languages import detect_languages

_DEFAULT_LANGUAGE = "de"
_MIN_FORM_LANGUAGE_COUNT = 3
_MAX_NOISE_CONFIDENCE = 20
_MIN_CERTAIN_CONFIDENCE = 80
_MIN_FOREIGN_CONFIDENCE = 60
_MIN_CERTAIN_ACCENT_CONFIDENCE = 95
_MIN_CONFIDENCE_GAIN = 10
_MIN_ACCENT_GAIN = 1.5
# What a model without umlauts makes of "ü".
_MISREAD_UMLAUT = "ii"
# These two models cover every accent of the four languages but the Italian ì and ò.
_ACCENT_LANGUAGES = ("fr", "de")
# The English model reads separators in numbers best.
_NUMBER_LANGUAGE = "en"
# Bounds the time for a page of noise.
_MAX_REREAD_COUNT = 150
_MARGIN = 8
# A Swiss apostrophe leaves a number almost no confidence, whether it is read or skipped.
_AMOUNT = re.compile(r"\d{3}[.,]\d\d|\d['’]\d{3}")
_SWISS_NUMBER = re.compile(r"\d['’]\d{3}")


def recognize_text(page: MatLike, sample_text: str) -> list[list[Word]]:
    """Return the lines of the upright `page`. `sample_text` is a part that is already known."""
    blocks = list(find_text_blocks(page))
    language = _choose_language(detect_languages(sample_text))
    lines = _recognize_blocks(blocks, language)
    languages = detect_languages(" ".join(word.box.text for line in lines for word in line))
    if languages and _choose_language(languages) != language:
        language = _choose_language(languages)
        lines = _recognize_blocks(blocks, language)

    other_languages = dict.fromkeys((*languages, *_ACCENT_LANGUAGES))
    other_languages.pop(language, None)
    doubtful_words = [word for line in lines for word in line if _is_doubtful(page, word)]
    corrections = {
        word: _reread_word(page, word, list(other_languages))
        for word in doubtful_words[:_MAX_REREAD_COUNT]
    }
    lines = [[new for word in line for new in corrections.get(word, [word])] for line in lines]
    return [line for line in lines if any(map(_is_plausible, line))]


def _choose_language(languages: Sequence[str]) -> str:
    # On a multilingual form, the French model loses fewer accents than any other.
    if len(languages) >= _MIN_FORM_LANGUAGE_COUNT and "fr" in languages:
        return "fr"
    return languages[0] if languages else _DEFAULT_LANGUAGE


def _recognize_blocks(blocks: Sequence[TextBlock], language: str) -> list[list[Word]]:
    return [line for block in blocks for line in recognize_lines(block, language)]


def _is_plausible(word: Word) -> bool:
    return word.confidence > _MAX_NOISE_CONFIDENCE or bool(_AMOUNT.search(word.box.text))


def _is_doubtful(page: MatLike, word: Word) -> bool:
    text = word.box.text
    if _SWISS_NUMBER.search(text):
        return False
    if word.confidence < _MIN_CERTAIN_CONFIDENCE or _MISREAD_UMLAUT in text:
        return any(map(str.isalnum, text))
    if _count_accents(text) and word.confidence < _MIN_CERTAIN_ACCENT_CONFIDENCE:
        return True
    expected_mark_count = sum(map(text.count, "ij'’")) + sum(map(text.count, "äöü"))
    return _count_marks(_crop_word(page, word.box)) > expected_mark_count + _count_accents(text)


def _reread_word(page: MatLike, word: Word, languages: Sequence[str]) -> list[Word]:
    """Return the best reading of `word`, which can turn out to be several words."""
    block = _crop_word(page, word.box)
    best = [word]
    is_number = not any(map(str.isalpha, word.box.text))
    for language in [_NUMBER_LANGUAGE, *languages] if is_number else languages:
        lines = recognize_lines(block, language)
        if len(lines) == 1 and _is_better(lines[0], best):
            best = lines[0]
    return best


def _is_better(reading: Sequence[Word], current: Sequence[Word]) -> bool:
    text, current_text = (" ".join(word.box.text for word in words) for words in (reading, current))
    confidence = min(word.confidence for word in reading)
    gain = confidence - min(word.confidence for word in current)
    if confidence < _MIN_FOREIGN_CONFIDENCE:
        return False
    if not _differs_only_in_accents(text, current_text.replace(_MISREAD_UMLAUT, "u")):
        return gain >= _MIN_CONFIDENCE_GAIN
    # A model omits or misreads an accent that its language lacks, but rarely invents one.
    extra_accent_count = _count_accents(text) - _count_accents(current_text)
    return extra_accent_count > 0 or (extra_accent_count == 0 and gain >= _MIN_ACCENT_GAIN)


def _crop_word(page: MatLike, box: TextBox) -> TextBlock:
    left, top = max(0, int(box.left) - 2), max(0, int(box.top) - 2)
    pixels = page[top : int(box.bottom) + 2, left : int(box.right) + 2]
    return TextBlock(np.pad(pixels, _MARGIN, constant_values=WHITE), left - _MARGIN, top - _MARGIN)


def _count_marks(word_image: TextBlock) -> int:
    """Return the number of dots and accents in the image of a word."""
    statistics = cv2.connectedComponentsWithStats(create_dark_mask(word_image.pixels))[2][1:]
    bottoms = statistics[:, cv2.CC_STAT_TOP] + statistics[:, cv2.CC_STAT_HEIGHT]
    return int(np.count_nonzero(bottoms < len(word_image.pixels) / 2))


def _count_accents(text: str) -> int:
    return len(unicodedata.normalize("NFD", text)) - len(text)


def _differs_only_in_accents(text: str, other_text: str) -> bool:
    """Return whether the texts are equal, except where one has an accented letter."""
    return len(text) == len(other_text) and all(
        character == other or _count_accents(character + other)
        for character, other in zip(text, other_text, strict=True)
    )
