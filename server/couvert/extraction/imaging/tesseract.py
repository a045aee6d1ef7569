"""The Tesseract engines of this process, one for each language."""

import os
import re
import subprocess
from collections import defaultdict
from dataclasses import dataclass
from functools import cache

from couvert.extraction.imaging.text_blocks import TextBlock
from couvert.extraction.layout import TextBox
from couvert.extraction.text_cleanup import clean_text

# OpenMP reads this when the library loads. Its threads slow a busy worker down.
os.environ.setdefault("OMP_THREAD_LIMIT", "1")

import tesserocr

MODEL_BY_LANGUAGE = {"de": "deu", "fr": "fra", "it": "ita", "en": "eng"}
LANGUAGES = tuple(MODEL_BY_LANGUAGE.values())

_RESOLUTION_DPI = 200
_WORD_LEVEL = "5"


class TesseractUnavailableError(Exception):
    """Tesseract or one of `LANGUAGES` is not installed."""


@dataclass(frozen=True)
class Word:
    """A recognised word. `confidence` is between 0 and 100."""

    box: TextBox
    confidence: float


def find_data_directory() -> str:
    """Return the directory of the language data, as the `tesseract` program reports it.

    tesserocr's wheels bundle the engine without data, and do not know the system's directory.

    Raises:
        TesseractUnavailableError: If the program or one of `LANGUAGES` is missing.
    """
    try:
        listing = subprocess.check_output(["tesseract", "--list-langs"], text=True)
    except (OSError, subprocess.CalledProcessError) as error:
        raise TesseractUnavailableError(f"`tesseract --list-langs` failed: {error}") from error
    if missing_languages := [name for name in LANGUAGES if name not in listing.split()]:
        raise TesseractUnavailableError(f"Tesseract lacks {', '.join(missing_languages)}")
    directory = re.search(r'"(.+)"', listing)
    if not directory:
        raise TesseractUnavailableError("Tesseract 5 or later is required")
    return directory[1]


@cache
def load_engines() -> dict[str, tesserocr.PyTessBaseAPI]:
    """Load an engine for each key of `MODEL_BY_LANGUAGE`, once per process."""
    data_directory = find_data_directory()
    return {
        language: tesserocr.PyTessBaseAPI(
            path=data_directory,
            lang=model,
            psm=tesserocr.PSM.SINGLE_BLOCK,
            oem=tesserocr.OEM.LSTM_ONLY,
            # `isolate_text` has already inverted light text.
            variables={"tessedit_do_invert": "0", "debug_file": os.devnull},
        )
        for language, model in MODEL_BY_LANGUAGE.items()
    }


def recognize_lines(block: TextBlock, language: str) -> list[list[Word]]:
    """Return the words of `block` by line, with their positions on the page."""
    height, width = block.pixels.shape
    engine = load_engines()[language]
    engine.SetImageBytes(block.pixels.tobytes(), width, height, 1, width)
    engine.SetSourceResolution(_RESOLUTION_DPI)
    words_by_line = defaultdict(list)
    for tsv_row in engine.GetTSVText(0).splitlines():
        level, *line_key, _, x, y, word_width, word_height, confidence, text = tsv_row.split("\t")
        # Remains of table borders are read as "|" and "_".
        text = clean_text(text).strip(" |_")
        if level == _WORD_LEVEL and text:
            left, top = block.left + int(x), block.top + int(y)
            box = TextBox(text, left, top, left + int(word_width), top + int(word_height))
            words_by_line[tuple(line_key)].append(Word(box, float(confidence)))
    return list(words_by_line.values())
