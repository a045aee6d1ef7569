"""The Tesseract engine of this process."""

import os
import re
import subprocess
from dataclasses import dataclass
from functools import cache
from itertools import groupby

from cv2.typing import MatLike

from couvert.extraction.layout import PageText, TextBox
from couvert.extraction.text_cleanup import clean_text

# OpenMP reads this when the library loads. Its threads slow a busy worker down.
os.environ.setdefault("OMP_THREAD_LIMIT", "1")

import tesserocr

LANGUAGES = ("deu", "fra", "ita", "eng")

_WORD_LEVEL = "5"
# A line box of a PDF text layer is this much taller than the glyphs that Tesseract measures.
_LINE_BOX_FACTOR = 1.25


class TesseractUnavailableError(Exception):
    """Tesseract or one of `LANGUAGES` is not installed."""


@dataclass(frozen=True)
class _Word:
    line_key: tuple[str, ...]
    box: TextBox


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
def load_engine() -> tesserocr.PyTessBaseAPI:
    """Load the four languages, once per process."""
    return tesserocr.PyTessBaseAPI(
        path=find_data_directory(),
        lang="+".join(LANGUAGES),
        oem=tesserocr.OEM.LSTM_ONLY,
        # `clean_page` has already inverted light text.
        variables={"tessedit_do_invert": "0", "debug_file": os.devnull},
    )


def recognize_text(page: MatLike) -> PageText:
    """Return the text of the clean, upright `page`."""
    engine = _set_image(page, int(os.environ.get("PSM", 6)))
    words = [word for row in engine.GetTSVText(0).splitlines() if (word := _parse_word(row))]
    engine.Clear()
    lines = [
        [word.box for word in line] for _, line in groupby(words, key=lambda word: word.line_key)
    ]
    text = "\n".join(" ".join(box.text for box in line) for line in lines)
    return PageText(text, (box for line in lines for box in _equalize_heights(line)))


def measure_line_confidence(line: MatLike) -> int:
    """Return Tesseract's mean word confidence, 0 to 100, for the image of one text line."""
    return _set_image(line, tesserocr.PSM.SINGLE_LINE).MeanTextConf()


def _set_image(image: MatLike, segmentation_mode: tesserocr.PSM) -> tesserocr.PyTessBaseAPI:
    height, width = image.shape
    engine = load_engine()
    engine.SetPageSegMode(segmentation_mode)
    engine.SetImageBytes(image.tobytes(), width, height, 1, width)
    engine.SetSourceResolution(200)
    return engine


def _parse_word(tsv_row: str) -> _Word | None:
    level, *line_key, _, left, top, width, height, _, text = tsv_row.split("\t")
    if level != _WORD_LEVEL or not text.strip(" |_"):
        return None
    right, bottom = int(left) + int(width), int(top) + int(height)
    box = TextBox(clean_text(text).strip(" |_"), int(left), int(top), right, bottom)
    return _Word(tuple(line_key), box)


def _equalize_heights(line: list[TextBox]) -> list[TextBox]:
    """Give a word without ascenders, or a dash, the height that is usual on its line."""
    usual_height = sorted(box.height for box in line)[len(line) // 2]
    boxes = []
    for box in line:
        offset = _LINE_BOX_FACTOR * max(box.height, usual_height) / 2
        boxes.append(
            TextBox(box.text, box.left, box.center_y - offset, box.right, box.center_y + offset)
        )
    return boxes
