"""The page's language, and the values that every template can use."""

from functools import partial
from uuid import uuid4

from flask import request, session, url_for

from couvert.accounts.formats import format_chf, format_date, format_percent
from couvert.accounts.plans import BYTES_PER_GIGABYTE, PLAN_LIMITS
from couvert.core.config import get_settings
from couvert.core.translations import Language, translate_key
from couvert.subscriptions.pricing import get_yearly_price
from couvert.web.login import find_signed_in_user

BYTES_PER_MEGABYTE = 1024**2


def store_language_choice() -> None:
    if language := request.args.get("language", type=Language):
        session["language"] = language.value


def get_page_language() -> Language:
    """Return the language that a link last named, else the user's, else the browser's."""
    if "language" in session:
        return Language(session["language"])
    if user := find_signed_in_user():
        return user.language
    return Language(request.accept_languages.best_match(list(Language), default=Language.EN))


def get_app_url(app_path: str = "") -> str:
    """Return a link that opens `app_path` in the phone app, and ends the visitor's session."""
    if find_signed_in_user() is None:
        return get_settings().app_link_base_url + app_path
    # Werkzeug would shorten a redirect to a bare `couvert://` to `couvert:`.
    return url_for("web.public_pages.open_app", app_path=app_path or "open")


def format_size(language: Language, size_bytes: int) -> str:
    if size_bytes < BYTES_PER_GIGABYTE:
        unit, count = "megabytes", size_bytes / BYTES_PER_MEGABYTE
    else:
        unit, count = "gigabytes", size_bytes / BYTES_PER_GIGABYTE
    return translate_key("couvert.web", language, f"size.{unit}", count=f"{round(count, 1):g}")


def get_page_context() -> dict[str, object]:
    language = get_page_language()
    return {
        "t": partial(translate_key, "couvert.web", language),
        "language": language,
        "language_names": {
            option: translate_key("couvert.web", option, "layout.language_name")
            for option in Language
        },
        "user": find_signed_in_user(),
        "get_app_url": get_app_url,
        "operator_email": get_settings().operator_email,
        "client_id": uuid4(),
        "plan_limits": PLAN_LIMITS,
        "get_yearly_price": get_yearly_price,
        "vat_rate": get_settings().vat_rate_percent,
        "vat_number": get_settings().operator_vat_number,
        "format_percent": format_percent,
        "format_chf": format_chf,
        "format_date": format_date,
        "format_size": partial(format_size, language),
    }
