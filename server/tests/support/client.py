"""A test client whose requests are isolated from the test's own database session."""

from contextvars import Context

from flask import has_app_context
from flask.testing import FlaskClient

from couvert.core.database import db


class IsolatedClient(FlaskClient):
    def open(self, *args, **kwargs):
        # Flask would reuse the test's application context, and with it `g` and the session.
        response = Context().run(super().open, *args, **kwargs)
        if has_app_context():
            db.session.expire_all()
        return response
