"""The application with the fake gateways and the dev console."""

import logging
from datetime import timedelta

from flask import Flask, Response, request
from flask_cors import CORS
from werkzeug.exceptions import MethodNotAllowed, NotFound

from couvert.api.response_marker import RESPONSE_MARKER_HEADER
from couvert.app import create_app
from couvert.base_app import Gateways
from dev import environment
from dev.console import page
from dev.databases import build_database_url
from dev.e2e_api import accounts, bank, commands, mail, reminders, repeats
from dev.fake_bank import consent_page
from dev.fake_bank.gateway import FakeBankGateway
from dev.mail_signing import LocalTxtResolver
from dev.outbox import DirectoryOutbox
from dev.sample_pages import pages as sample_pages
from dev.settings import create_settings

CONFIRMATION_DELAY = timedelta(seconds=10)
SAMPLE_PAGES_URL = environment.PUBLIC_BASE_URL + "/dev/pages/{language}"


def create_dev_app() -> Flask:
    logging.basicConfig(level=logging.WARNING, format="%(levelname)s %(name)s: %(message)s")
    logging.getLogger("werkzeug").setLevel(logging.ERROR)
    for directory in (environment.STORAGE_DIRECTORY, environment.OUTBOX_DIRECTORY):
        directory.mkdir(parents=True, exist_ok=True)

    settings = create_settings(
        build_database_url(environment.DATABASE_NAME),
        environment.STORAGE_DIRECTORY,
        redis_key_prefix=environment.DATABASE_NAME,
        public_base_url=environment.PUBLIC_BASE_URL,
        app_link_base_url=environment.APP_LINK_BASE_URL,
        help_url=f"{SAMPLE_PAGES_URL}/help",
        terms_url=f"{SAMPLE_PAGES_URL}/terms",
        privacy_url=f"{SAMPLE_PAGES_URL}/privacy",
        # Every developer's and every end-to-end test's sign-in comes from the same address.
        auth_rate_limit_per_client="1000/minute",
    )
    bank_state_path = environment.DATA_DIRECTORY / "bank.sqlite"
    fake_bank = FakeBankGateway(bank_state_path, settings.public_base_url, CONFIRMATION_DELAY)
    outbox = DirectoryOutbox(environment.OUTBOX_DIRECTORY)

    gateways = Gateways(
        fake_bank, mail_sender=outbox, letter_sender=outbox, txt_resolver=LocalTxtResolver()
    )
    app = create_app(settings, gateways)
    app.register_blueprint(consent_page.blueprint)
    app.register_blueprint(page.blueprint)
    app.register_blueprint(sample_pages.blueprint)
    for module in (accounts, bank, commands, mail, reminders, repeats):
        app.register_blueprint(module.blueprint, url_prefix="/dev/api")
    app.after_request(mark_unhandled_request)
    CORS(
        app,
        origins=[r"http://(localhost|127\.0\.0\.1):\d+$"],
        expose_headers=[RESPONSE_MARKER_HEADER],
        max_age=600,
    )
    return app


def mark_unhandled_request(response: Response) -> Response:
    """Set the header that fails an end-to-end test, if no route matches the request."""
    if isinstance(request.routing_exception, NotFound | MethodNotAllowed):
        response.headers["X-Unhandled-Request"] = "true"
    return response
