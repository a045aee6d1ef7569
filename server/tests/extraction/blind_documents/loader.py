"""Loads the synthetic, model-labelled documents whose authors had not seen the rules.

Each set is a directory of HTML files and their labels, `expected.json`, keyed by PDF file name.
"""

import json
from dataclasses import dataclass
from pathlib import Path

from weasyprint import HTML


@dataclass(frozen=True)
class BlindDocument:
    path: Path
    labels: dict

    @property
    def name(self):
        return f"{self.path.parent.name}/{self.path.stem}"

    def render_pdf(self):
        return HTML(self.path, encoding="utf-8").write_pdf(presentational_hints=True)


def load_blind_documents(directory_name):
    """Return the documents of all sets in `directory_name`: "letters" or "bills"."""
    return [
        BlindDocument(labels_path.with_name(file_name).with_suffix(".html"), labels)
        for labels_path in sorted(Path(__file__).with_name(directory_name).glob("*/expected.json"))
        for file_name, labels in json.loads(labels_path.read_text("utf-8")).items()
    ]
