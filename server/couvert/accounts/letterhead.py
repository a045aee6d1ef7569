"""Renders letters on Couvert's letterhead as print-ready A4 PDFs."""

from functools import partial

from jinja2 import Environment, PackageLoader, StrictUndefined

from couvert.accounts.formats import format_chf, format_date, format_percent
from couvert.core.config import get_settings
from couvert.core.translations import Language, translate_key

_environment = Environment(
    loader=PackageLoader("couvert", "."), autoescape=True, undefined=StrictUndefined
)
_environment.filters.update(chf=format_chf, date=format_date, percent=format_percent)


def render_letter(feature: str, template_name: str, language: Language, **values: object) -> bytes:
    return convert_to_pdf(render_letter_html(feature, template_name, language, **values))


def render_letter_html(
    feature: str, template_name: str, language: Language, **values: object
) -> str:
    """Render `template_name` from the package `feature`, with that package's texts as `t`.

    The template extends `letterhead.html`, which needs `recipient_name`, `address` and
    `letter_date` in `values`.
    """
    return _environment.get_template(f"{feature}/templates/{template_name}").render(
        t=partial(translate_key, f"couvert.{feature}", language),
        language=language,
        settings=get_settings(),
        **values,
    )


def convert_to_pdf(html: str) -> bytes:
    # WeasyPrint takes 20 MB, and the SMTP and socket processes never render a PDF.
    from weasyprint import HTML

    pdf: bytes = HTML(string=html).write_pdf()
    return pdf
