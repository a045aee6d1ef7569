"""The web app: sign-in, plans and the pages that open the phone app."""

from flask import Flask

from couvert.web.login import login_manager


def init_web(app: Flask) -> None:
    login_manager.init_app(app, add_context_processor=False)
