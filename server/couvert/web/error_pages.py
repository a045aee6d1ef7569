"""Shows errors as pages in the visitor's language."""

from http import HTTPStatus
from typing import NoReturn

from flask import render_template
from flask_wtf.csrf import CSRFError
from werkzeug.exceptions import Forbidden, HTTPException, NotFound, TooManyRequests

from couvert.accounts import errors
from couvert.core.database import db

# Each name is a subsection of `error` in `locales/`.
ERROR_PAGES: dict[type[Exception], tuple[str, HTTPStatus]] = {
    errors.RoleForbiddenError: ("role_forbidden", HTTPStatus.FORBIDDEN),
    errors.InvitationNotFoundError: ("invitation_not_found", HTTPStatus.NOT_FOUND),
    errors.InvitationExpiredError: ("invitation_expired", HTTPStatus.GONE),
    errors.InvitationUsedError: ("invitation_used", HTTPStatus.GONE),
    errors.InvitationRevokedError: ("invitation_revoked", HTTPStatus.GONE),
    CSRFError: ("form_expired", HTTPStatus.BAD_REQUEST),
    Forbidden: ("https_required", HTTPStatus.FORBIDDEN),
    NotFound: ("not_found", HTTPStatus.NOT_FOUND),
    TooManyRequests: ("rate_limited", HTTPStatus.TOO_MANY_REQUESTS),
}


def raise_not_found(path: str) -> NoReturn:
    raise NotFound


def render_error_page(error: Exception) -> tuple[str, int]:
    # The layout loads the signed-in user, which a failed transaction would refuse.
    db.session.rollback()
    error_name, status = _classify_error(error)
    return render_template("web/error.html", error_name=error_name), status


def _classify_error(error: Exception) -> tuple[str, int]:
    for error_class, page in ERROR_PAGES.items():
        if isinstance(error, error_class):
            return page
    status = error.code if isinstance(error, HTTPException) else None
    return "unexpected", status or HTTPStatus.INTERNAL_SERVER_ERROR
