"""The web app: sign-in, plans, recovery and the pages that open the phone app."""

from flask import Blueprint, Flask
from flask_wtf import CSRFProtect
from werkzeug.exceptions import HTTPException

from couvert.core.errors import ApplicationError
from couvert.web import bank_return, operator_pages, plans, public_pages, recovery, sign_in
from couvert.web.error_pages import raise_not_found, render_error_page
from couvert.web.login import login_manager
from couvert.web.page_context import get_page_context, store_language_choice

csrf = CSRFProtect()

blueprint = Blueprint(
    "web", __name__, url_prefix="/web", template_folder="templates", static_folder="static"
)
blueprint.register_blueprint(sign_in.blueprint)
blueprint.register_blueprint(plans.blueprint)
blueprint.register_blueprint(public_pages.blueprint)
blueprint.register_blueprint(recovery.blueprint)
blueprint.register_blueprint(operator_pages.blueprint)
blueprint.register_blueprint(bank_return.blueprint)
# Without this rule, an unknown path would get the API's JSON error.
blueprint.add_url_rule("/<path:path>", view_func=raise_not_found)
blueprint.before_request(csrf.protect)
blueprint.before_request(store_language_choice)
blueprint.context_processor(get_page_context)
blueprint.register_error_handler(ApplicationError, render_error_page)
blueprint.register_error_handler(HTTPException, render_error_page)


def init_web(app: Flask) -> None:
    # The API authenticates by bearer token, so only this blueprint needs the CSRF check.
    app.config["WTF_CSRF_CHECK_DEFAULT"] = False
    csrf.init_app(app)
    login_manager.init_app(app, add_context_processor=False)
    app.register_blueprint(blueprint)
