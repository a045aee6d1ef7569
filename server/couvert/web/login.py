"""Flask-Login on revocable sessions of the kind `web`."""

from uuid import UUID

from flask import flash, redirect, request, url_for
from flask.typing import ResponseReturnValue
from flask_login import LoginManager, UserMixin, current_user, logout_user

from couvert.auth.models import SessionKind, User, UserSession
from couvert.auth.sessions import resume_session, revoke_session

login_manager = LoginManager()


class WebLogin(UserMixin):  # type: ignore[misc]  # Flask-Login has no type annotations.
    """The cookie names the session rather than the user, so that it can be revoked."""

    def __init__(self, session: UserSession) -> None:
        self.id = session.id
        self.user = session.user


def load_login(session_id: str) -> WebLogin | None:
    session = resume_session(UUID(session_id), SessionKind.WEB)
    return WebLogin(session) if session else None


login_manager.user_loader(load_login)


def get_signed_in_user() -> User:
    user: User = current_user.user
    return user


def find_signed_in_user() -> User | None:
    return get_signed_in_user() if current_user.is_authenticated else None


def end_login() -> None:
    if current_user.is_authenticated:
        revoke_session(current_user.id)
    logout_user()


def require_login() -> ResponseReturnValue | None:
    """Redirect a visitor who is not signed in. Register it with `before_request`.

    The phone app's link names its user in the `user` parameter. Another user's session ends.
    """
    user = find_signed_in_user()
    if user is not None and request.args.get("user", user.id, type=UUID) == user.id:
        return None
    if request.method == "POST":
        flash("session_ended", "form_error")
    return redirect_to_sign_in()


def redirect_to_sign_in() -> ResponseReturnValue:
    """End the current session. The next sign-in continues on the requested page."""
    end_login()
    next_path = request.path if request.method == "GET" else None
    return redirect(url_for("web.sign_in.show_password_form", next=next_path))
