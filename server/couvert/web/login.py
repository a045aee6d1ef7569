"""Flask-Login on the revocable sessions that the API also uses."""

from uuid import UUID

from flask.typing import ResponseReturnValue
from flask_login import LoginManager, UserMixin, current_user

from couvert.auth.models import User, UserSession
from couvert.auth.sessions import resume_session

login_manager = LoginManager()
login_manager.login_view = "web.sign_in.show_password_form"
login_manager.login_message = None


class WebLogin(UserMixin):  # type: ignore[misc]  # Flask-Login has no type annotations.
    """The cookie names the session rather than the user, so that it can be revoked."""

    def __init__(self, session: UserSession) -> None:
        self.id = session.id
        self.user = session.user


def load_login(session_id: str) -> WebLogin | None:
    session = resume_session(UUID(session_id))
    return WebLogin(session) if session else None


login_manager.user_loader(load_login)


def get_signed_in_user() -> User:
    user: User = current_user.user
    return user


def find_signed_in_user() -> User | None:
    return get_signed_in_user() if current_user.is_authenticated else None


def require_login() -> ResponseReturnValue | None:
    """Redirect a visitor who is not signed in. Register it with `before_request`."""
    return None if current_user.is_authenticated else login_manager.unauthorized()
