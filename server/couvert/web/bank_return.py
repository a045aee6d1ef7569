"""The page to which a bank redirects after a consent. It passes the result on to the phone app."""

from urllib.parse import quote, urlencode

from flask import Blueprint, Response, make_response, render_template, request
from werkzeug.exceptions import NotFound

from couvert.core.config import get_settings

FORWARDED_PARAMETERS = ("state", "code", "error", "iss")

blueprint = Blueprint("bank_return", __name__)


@blueprint.get("/bank-consent")
def show_bank_return() -> Response:
    if not request.args.get("state"):
        raise NotFound
    parameters = {name: request.args[name] for name in FORWARDED_PARAMETERS if name in request.args}
    query = urlencode(parameters, quote_via=quote)
    app_url = f"{get_settings().app_link_base_url}bank-consent?{query}"
    # The sign-out form of a signed-in visitor would need a referrer for its CSRF check.
    response = make_response(render_template("web/bank_return.html", app_url=app_url, user=None))
    # A browser that opens an app only after a tap ignores this, and shows the page's button.
    response.headers["Refresh"] = f"0; url={app_url}"
    response.headers["Referrer-Policy"] = "no-referrer"
    return response
