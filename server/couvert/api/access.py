"""Authentication by bearer token, and the membership check of every account route."""

from collections.abc import Callable
from functools import wraps
from typing import cast
from uuid import UUID

from flask import Flask, g, request
from flask_jwt_extended import JWTManager, create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from marshmallow import fields

from couvert.accounts.models import Membership
from couvert.accounts.permissions import Permission, require_permission
from couvert.accounts.queries import get_membership
from couvert.api.blueprint import ApiBlueprint, ViewT
from couvert.api.schemas.base import RequestSchema
from couvert.auth.models import User, UserSession
from couvert.auth.sessions import resume_session
from couvert.core.errors import UnauthenticatedError
from couvert.visibility import restrict_queries

MAX_HOST_CLOCK_SKEW_SECONDS = 60
SAFE_METHODS = ("GET", "HEAD")
SESSION_SECURITY: list[dict[str, list[str]]] = [{"sessionToken": []}]
SECURITY_SCHEMES = {
    "sessionToken": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"},
    "scanningCentreToken": {"type": "http", "scheme": "bearer"},
}


class AccountHeaderSchema(RequestSchema):
    selected_account_id = fields.UUID(required=True, data_key="X-Account-Id")


# flask-smorest offers `arguments`, which parses and documents, only on a blueprint instance.
_parse_account_header = ApiBlueprint("access", __name__).arguments(
    AccountHeaderSchema, location="headers", as_kwargs=True
)


def init_access(app: Flask) -> None:
    # A token only names its session; the session's row decides whether it is still valid.
    app.config["JWT_ACCESS_TOKEN_EXPIRES"] = False
    app.config["JWT_DECODE_LEEWAY"] = MAX_HOST_CLOCK_SKEW_SECONDS
    JWTManager(app)


def create_session_token(session: UserSession) -> str:
    token: str = create_access_token(str(session.id))
    return token


def find_session_by_token(token: str) -> UserSession | None:
    """Return the session of `token`, or None if it is malformed, revoked or expired."""
    session_id = _decode_session_id(token)
    return resume_session(session_id) if session_id else None


def get_token_session_id() -> UUID:
    """Return the session id in the request's bearer token, whether or not the session is live."""
    token = request.authorization.token if request.authorization else None
    session_id = _decode_session_id(token) if token else None
    if session_id is None:
        raise UnauthenticatedError("The session token is missing or malformed")
    return session_id


def _decode_session_id(token: str) -> UUID | None:
    try:
        return UUID(decode_token(token)["sub"])
    except (PyJWTError, JWTExtendedException):
        return None


def require_user(view: ViewT) -> ViewT:
    """Answer 401 unless the request carries the bearer token of a live session."""

    @wraps(view)
    def authenticate_request(*args: object, **kwargs: object) -> object:
        g.user_session = resume_session(get_token_session_id())
        if g.user_session is None:
            raise UnauthenticatedError("The session is expired or revoked")
        return view(*args, **kwargs)

    return ApiBlueprint.doc(security=SESSION_SECURITY)(cast(ViewT, authenticate_request))


def require_membership(
    permission: Permission | None = None, *, allows_read_only: bool = False
) -> Callable[[ViewT], ViewT]:
    """Require a signed-in, active member of the account in the `X-Account-Id` header.

    Any other user gets 404, and a member who lacks `permission` gets 403. A read-only member gets
    403 for every method but GET, unless `allows_read_only`. The view's queries return only the
    rows that the member may see.
    """

    def decorate_view(view: ViewT) -> ViewT:
        @wraps(view)
        def check_membership(*args: object, selected_account_id: UUID, **kwargs: object) -> object:
            g.membership = get_membership(get_current_user().id, selected_account_id)
            if permission is not None:
                require_permission(g.membership, permission)
            if request.method not in SAFE_METHODS and not allows_read_only:
                require_permission(g.membership, Permission.CHANGE_CONTENT)
            restrict_queries(g.membership)
            return view(*args, **kwargs)

        return require_user(_parse_account_header(cast(ViewT, check_membership)))

    return decorate_view


def get_current_session() -> UserSession:
    session: UserSession = g.user_session
    return session


def get_current_user() -> User:
    return get_current_session().user


def get_current_membership() -> Membership:
    membership: Membership = g.membership
    return membership
