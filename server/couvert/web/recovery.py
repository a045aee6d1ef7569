"""The pages that complete a login's recovery with the code of its letter, or stop it."""

from flask import Blueprint, flash, redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue
from werkzeug.exceptions import NotFound

from couvert.auth import challenges
from couvert.auth.errors import (
    CodeAttemptsExceededError,
    CodeExpiredError,
    EmailTakenError,
    TooManyAttemptsError,
    WrongCodeError,
)
from couvert.auth.passwords import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from couvert.auth.rate_limits import limit_client_attempts
from couvert.auth.users import is_email_valid
from couvert.core.database import db
from couvert.operator_actions.errors import RecoveryError
from couvert.operator_actions.models import LoginRecovery
from couvert.operator_actions.recovery import (
    find_recovery_by_stop_token,
    is_recovery_open,
    stop_recovery,
)
from couvert.operator_actions.recovery_completion import complete_recovery, submit_new_credentials
from couvert.web.forms import get_form_client_id, render_form_error

CHALLENGE_KEY = "recovery_challenge_id"
CREDENTIALS_FORM = "web/recovery.html"
CODE_FORM = "web/recovery_code.html"

blueprint = Blueprint("recovery", __name__, url_prefix="/recovery")


@blueprint.get("")
def show_credentials_form() -> str:
    return render_template(CREDENTIALS_FORM)


@blueprint.post("")
@limit_client_attempts
def submit_credentials_form() -> ResponseReturnValue:
    email, password = request.form["email"].strip(), request.form["password"]
    if not is_email_valid(email):
        return render_form_error(CREDENTIALS_FORM, "invalid_email")
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        return render_form_error(CREDENTIALS_FORM, "invalid_password_length")
    letter_code = request.form["letter_code"]
    try:
        challenge = submit_new_credentials(letter_code, email, password, get_form_client_id())
    except (RecoveryError, TooManyAttemptsError) as error:
        return render_form_error(CREDENTIALS_FORM, error.code)
    session[CHALLENGE_KEY] = challenge.id
    return redirect(url_for(".show_code_form"))


@blueprint.get("/code")
def show_code_form() -> ResponseReturnValue:
    if CHALLENGE_KEY not in session:
        return redirect(url_for(".show_credentials_form"))
    return render_template(CODE_FORM)


@blueprint.post("/code")
@limit_client_attempts
def submit_code_form() -> ResponseReturnValue:
    if CHALLENGE_KEY not in session:
        return redirect(url_for(".show_credentials_form"))
    try:
        return _resend_code() if "resend" in request.form else _confirm_code()
    except (WrongCodeError, CodeAttemptsExceededError, TooManyAttemptsError) as error:
        return render_form_error(CODE_FORM, error.code)
    except (CodeExpiredError, EmailTakenError, RecoveryError):
        # The first form names the cause, if the recovery itself has ended.
        flash("recovery_interrupted", "form_error")
        db.session.rollback()
        return redirect(url_for(".show_credentials_form"))


@blueprint.get("/completed")
def show_completion() -> str:
    return render_template("web/recovery_completed.html")


@blueprint.get("/stop/<token>")
def show_stop_form(token: str) -> str:
    """Ask before stopping, since a mail scanner also opens the link."""
    recovery = _get_recovery(token)
    return render_template(
        "web/recovery_stop.html", status=recovery.status, is_open=is_recovery_open(recovery)
    )


@blueprint.post("/stop/<token>")
def submit_stop_form(token: str) -> ResponseReturnValue:
    stop_recovery(_get_recovery(token).user)
    return redirect(url_for(".show_stop_form", token=token))


def _confirm_code() -> ResponseReturnValue:
    complete_recovery(session[CHALLENGE_KEY], request.form["code"], get_form_client_id())
    return redirect(url_for(".show_completion"))


def _resend_code() -> ResponseReturnValue:
    challenges.resend_code(session[CHALLENGE_KEY], get_form_client_id())
    flash("code_sent")
    return redirect(url_for(".show_code_form"))


def _get_recovery(stop_token: str) -> LoginRecovery:
    recovery = find_recovery_by_stop_token(stop_token)
    if recovery is None:
        raise NotFound
    return recovery
