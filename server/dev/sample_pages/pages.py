from functools import partial

from flask import Blueprint, render_template

from couvert.core.translations import Language, translate_key

blueprint = Blueprint("sample_pages", __name__, url_prefix="/dev", template_folder="templates")


@blueprint.get("/pages/<any(de, fr, it, en):language>/<any(help, terms, privacy):page>")
def show_page(language: str, page: str) -> str:
    translate_text = partial(translate_key, "dev.sample_pages", Language(language))
    return render_template("sample_page.html", t=translate_text, language=language, page=page)
