"""Sign-in with the password and the e-mailed code, and sign-out."""

import re

from flask import Blueprint, flash, redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue
from flask_login import login_user

from couvert.auth import challenges
from couvert.auth.errors import (
    CodeAttemptsExceededError,
    CodeExpiredError,
    InvalidCredentialsError,
    LoginSuspendedError,
    TooManyAttemptsError,
    WrongCodeError,
)
from couvert.auth.models import SessionKind
from couvert.auth.rate_limits import limit_client_attempts
from couvert.auth.sign_in import complete_sign_in, start_sign_in
from couvert.web.forms import get_form_client_id, render_form_error
from couvert.web.login import WebLogin, end_login

# Only a page of the web app can follow the sign-in, so that a link cannot redirect elsewhere.
WEB_APP_PATH = re.compile(r"/web/[a-z0-9/-]*")

blueprint = Blueprint("sign_in", __name__)


@blueprint.get("/sign-in")
def show_password_form() -> str:
    if WEB_APP_PATH.fullmatch(request.args.get("next", "")):
        session["next_path"] = request.args["next"]
    return render_template("web/password.html")


@blueprint.post("/sign-in")
@limit_client_attempts
def submit_password() -> ResponseReturnValue:
    try:
        challenge = start_sign_in(
            request.form["email"], request.form["password"], get_form_client_id()
        )
    except (InvalidCredentialsError, LoginSuspendedError, TooManyAttemptsError) as error:
        return render_form_error("web/password.html", error.code)
    session["challenge_id"] = challenge.id
    return redirect(url_for(".show_code_form"))


@blueprint.get("/sign-in/code")
def show_code_form() -> ResponseReturnValue:
    if "challenge_id" not in session:
        return redirect(url_for(".show_password_form"))
    return render_template("web/code.html")


@blueprint.post("/sign-in/code")
@limit_client_attempts
def submit_code_form() -> ResponseReturnValue:
    if "challenge_id" not in session:
        return redirect(url_for(".show_password_form"))
    try:
        return _resend_code() if "resend" in request.form else _confirm_code()
    except (WrongCodeError, CodeAttemptsExceededError, TooManyAttemptsError) as error:
        return render_form_error("web/code.html", error.code)
    except (CodeExpiredError, LoginSuspendedError) as error:
        del session["challenge_id"]
        return render_form_error("web/password.html", error.code)


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    end_login()
    return redirect(url_for(".show_password_form"))


def _confirm_code() -> ResponseReturnValue:
    user_session = complete_sign_in(
        session["challenge_id"], request.form["code"], get_form_client_id(), SessionKind.WEB
    )
    login_user(WebLogin(user_session))
    del session["challenge_id"]
    return redirect(session.pop("next_path", url_for("web.public_pages.show_home")))


def _resend_code() -> ResponseReturnValue:
    challenges.resend_code(session["challenge_id"], get_form_client_id())
    flash("code_sent")
    return redirect(url_for(".show_code_form"))
