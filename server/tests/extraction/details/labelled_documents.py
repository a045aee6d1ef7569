"""The labelled documents in documents/."""

import datetime
import tomllib
from dataclasses import dataclass, field
from pathlib import Path

from weasyprint import HTML

# The classes place the parts of a letter on an A4 page. "flow" is a page without such parts.
STYLE = """<style>
@page { size: A4; margin: 0 }
body { margin: 0; font: 10pt/1.3 Helvetica, Arial, sans-serif }
h1, h2, h3 { margin: 2mm 0 } small, .footer { font-size: 7pt } pre { margin: 6mm; font-size: 9pt }
table { width: 100%; margin: 2mm 0 } td, th { text-align: left; vertical-align: top }
.head, .window, .window-right, .info, .footer { position: absolute; left: 22mm }
.head { top: 10mm; right: 20mm } .right { text-align: right }
.window, .window-right, .info { top: 50mm } .window-right, .info { left: 120mm; right: 15mm }
.footer { top: 276mm; right: 20mm }
.text { padding: 92mm 20mm 0 22mm } .flow { padding: 20mm }
</style>"""


@dataclass(frozen=True)
class LabelledDocument:
    """`senders` and `titles` list the accepted forms. A missing key means that none is printed."""

    name: str
    html: str
    category: str
    senders: list[str] = field(default_factory=list)
    titles: list[str] = field(default_factory=list)
    date: datetime.date | None = None
    tax_year: int | None = None
    deadline: datetime.date | None = None


def load_documents():
    return [
        LabelledDocument(name=f"{path.stem}.{name}", **values)
        for path in sorted(Path(__file__).with_name("documents").glob("*.toml"))
        for name, values in tomllib.loads(path.read_text("utf-8")).items()
    ]


def render_html(html):
    return HTML(string=STYLE + html).write_pdf()
