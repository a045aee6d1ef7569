from couvert.accounts import registration
from couvert.api.access import SESSION_SECURITY, get_token_session_id
from couvert.api.blueprint import ApiBlueprint
from couvert.api.schemas.auth import (
    ChallengeReference,
    ChallengeReferenceSchema,
    ChallengeSchema,
    CodeConfirmation,
    CodeConfirmationSchema,
    Credentials,
    CredentialsSchema,
    PasswordResetConfirmation,
    PasswordResetConfirmationSchema,
    PasswordResetRequest,
    PasswordResetRequestSchema,
    RegistrationInput,
    RegistrationSchema,
    SessionSchema,
)
from couvert.auth import challenges, password_changes, sessions, sign_in
from couvert.auth.models import Challenge, UserSession
from couvert.auth.rate_limits import limit_client_attempts

blueprint = ApiBlueprint("auth", __name__)


@blueprint.post("/auth/register")
@limit_client_attempts
@blueprint.arguments(RegistrationSchema)
@blueprint.response(202, ChallengeSchema)
def start_registration(body: RegistrationInput) -> Challenge:
    """Send the code that confirms a registration."""
    return registration.start_registration(registration.Registration(**body))


@blueprint.post("/auth/register/confirm")
@limit_client_attempts
@blueprint.arguments(CodeConfirmationSchema)
@blueprint.response(201, SessionSchema)
def confirm_registration(body: CodeConfirmation) -> UserSession:
    """Create the user with a private account, and sign in."""
    return registration.complete_registration(**body)


@blueprint.post("/auth/sign-in")
@limit_client_attempts
@blueprint.arguments(CredentialsSchema)
@blueprint.response(202, ChallengeSchema)
def start_sign_in(body: Credentials) -> Challenge:
    """Check the password and send the sign-in code."""
    return sign_in.start_sign_in(**body)


@blueprint.post("/auth/sign-in/confirm")
@limit_client_attempts
@blueprint.arguments(CodeConfirmationSchema)
@blueprint.response(201, SessionSchema)
def confirm_sign_in(body: CodeConfirmation) -> UserSession:
    """Exchange the sign-in code for a session."""
    return sign_in.complete_sign_in(**body)


@blueprint.post("/auth/password-reset")
@limit_client_attempts
@blueprint.arguments(PasswordResetRequestSchema)
@blueprint.response(202, ChallengeSchema)
def start_password_reset(body: PasswordResetRequest) -> Challenge:
    """Send the code that allows a new password."""
    return password_changes.start_password_reset(**body)


@blueprint.post("/auth/password-reset/confirm")
@limit_client_attempts
@blueprint.arguments(PasswordResetConfirmationSchema)
@blueprint.response(201, SessionSchema)
def confirm_password_reset(body: PasswordResetConfirmation) -> UserSession:
    """Set the new password, revoke every session and sign in."""
    return password_changes.complete_password_reset(**body)


@blueprint.post("/auth/resend-code")
@limit_client_attempts
@blueprint.arguments(ChallengeReferenceSchema)
@blueprint.response(202, ChallengeSchema)
def resend_code(body: ChallengeReference) -> Challenge:
    """Send a new code for a registration, sign-in, password reset or e-mail change."""
    return challenges.resend_code(**body)


@blueprint.post("/auth/sign-out")
@blueprint.doc(security=SESSION_SECURITY)
@blueprint.response(204)
def sign_out() -> None:
    """Revoke the token's session. This also succeeds if it has already ended."""
    sessions.revoke_session(get_token_session_id())
