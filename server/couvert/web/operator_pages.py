"""Stable addresses for the operator's pages and the app's store pages. The app links to them."""

from flask import Blueprint, abort, redirect
from flask.typing import ResponseReturnValue

from couvert.core.config import get_settings
from couvert.web.page_context import get_page_language

blueprint = Blueprint("operator_pages", __name__)


@blueprint.get("/<any(help, terms, privacy):page>")
def open_page(page: str) -> ResponseReturnValue:
    settings = get_settings()
    urls = {"help": settings.help_url, "terms": settings.terms_url, "privacy": settings.privacy_url}
    return redirect(urls[page].replace("{language}", get_page_language()))


@blueprint.get("/store/<any(ios, android):platform>")
def open_store(platform: str) -> ResponseReturnValue:
    settings = get_settings()
    url = settings.app_store_url if platform == "ios" else settings.play_store_url
    return redirect(url) if url else abort(404)
