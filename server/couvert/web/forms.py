"""What the forms of the sign-in and of a recovery share."""

from http import HTTPStatus
from uuid import UUID, uuid4

from flask import render_template, request
from flask.typing import ResponseReturnValue

from couvert.auth.errors import TooManyAttemptsError


def get_form_client_id() -> UUID:
    """Return the id of the rendered form, which the browser repeats when it submits again."""
    return request.form.get("client_id", uuid4(), type=UUID)


def render_form_error(template_name: str, error_code: str) -> ResponseReturnValue:
    """Render the form with the text of `error_code`, a key of `form_error` in `locales/`."""
    is_rate_limited = error_code == TooManyAttemptsError.code
    status = HTTPStatus.TOO_MANY_REQUESTS if is_rate_limited else HTTPStatus.UNPROCESSABLE_ENTITY
    return render_template(template_name, error_code=error_code), status
