from couvert.accounts import address_verification, profile_changes
from couvert.accounts.models import NotificationKind
from couvert.accounts.notifications import set_notification_switches
from couvert.api.access import get_current_session, get_current_user, require_user
from couvert.api.blueprint import ApiBlueprint
from couvert.api.responses.accounts import describe_account
from couvert.api.responses.profile import describe_profile
from couvert.api.schemas.accounts import AccountSchema
from couvert.api.schemas.auth import (
    ChallengeSchema,
    CodeConfirmation,
    CodeConfirmationSchema,
    CodeInput,
    CodeSchema,
    Credentials,
    CredentialsSchema,
)
from couvert.api.schemas.base import RetryableRequest, RetryableRequestSchema
from couvert.api.schemas.personal_details import PostalAddressSchema
from couvert.api.schemas.profile import (
    NewPrivateAccount,
    NewPrivateAccountSchema,
    NotificationChange,
    NotificationChangeSchema,
    PasswordChange,
    PasswordChangeSchema,
    PasswordConfirmation,
    PasswordConfirmationSchema,
    ProfileChange,
    ProfileChangeSchema,
    ProfileSchema,
)
from couvert.auth import email_changes, password_changes
from couvert.auth.models import Challenge
from couvert.auth.postal_address import PostalAddress
from couvert.auth.rate_limits import limit_client_attempts
from couvert.deletion import scheduling
from couvert.operator_actions import recovery

blueprint = ApiBlueprint("profile", __name__)


@blueprint.get("/me")
@require_user
@blueprint.response(200, ProfileSchema)
def get_profile() -> dict[str, object]:
    """Get the signed-in user."""
    return describe_profile(get_current_user())


@blueprint.patch("/me")
@require_user
@blueprint.arguments(ProfileChangeSchema)
@blueprint.response(200, ProfileSchema)
def update_profile(body: ProfileChange) -> dict[str, object]:
    """Set the language of e-mails and letters, or the name, which needs a new verification."""
    user = get_current_user()
    user.language = body.get("language", user.language)
    if "name" in body:
        profile_changes.change_name(user, body["name"])
    return describe_profile(user)


@blueprint.patch("/me/notifications")
@require_user
@blueprint.arguments(NotificationChangeSchema)
@blueprint.response(200, ProfileSchema)
def update_notifications(body: NotificationChange) -> dict[str, object]:
    """Switch kinds of notification e-mail on or off."""
    user = get_current_user()
    switches = {NotificationKind(name): bool(is_enabled) for name, is_enabled in body.items()}
    set_notification_switches(user.id, switches)
    return describe_profile(user)


@blueprint.put("/me/password")
@require_user
@blueprint.arguments(PasswordChangeSchema)
@blueprint.response(204)
def change_password(body: PasswordChange) -> None:
    """Change the password and revoke the other sessions."""
    password_changes.change_password(get_current_session(), **body)


@blueprint.post("/me/email")
@limit_client_attempts
@require_user
@blueprint.arguments(CredentialsSchema)
@blueprint.response(202, ChallengeSchema)
def start_email_change(body: Credentials) -> Challenge:
    """Check the current password, and send a code to the new e-mail address."""
    return email_changes.start_email_change(get_current_user(), **body)


@blueprint.post("/me/email/confirm")
@limit_client_attempts
@require_user
@blueprint.arguments(CodeConfirmationSchema)
@blueprint.response(200, ProfileSchema)
def confirm_email_change(body: CodeConfirmation) -> dict[str, object]:
    """Replace the e-mail address, and notify the previous one."""
    user = get_current_user()
    profile_changes.change_email(user, **body)
    return describe_profile(user)


@blueprint.delete("/me/recovery")
@require_user
@blueprint.response(200, ProfileSchema)
def stop_login_recovery() -> dict[str, object]:
    """Stop the open recovery of the login."""
    user = get_current_user()
    recovery.stop_recovery(user)
    return describe_profile(user)


@blueprint.post("/me/private-account")
@require_user
@blueprint.arguments(NewPrivateAccountSchema)
@blueprint.response(201, AccountSchema)
def add_private_account(body: NewPrivateAccount) -> dict[str, object]:
    """Create the private account of a user who joined by invitation."""
    return describe_account(address_verification.add_private_account(get_current_user(), **body))


@blueprint.put("/me/address")
@require_user
@blueprint.arguments(PostalAddressSchema)
@blueprint.response(200, ProfileSchema)
def change_address(body: PostalAddress) -> dict[str, object]:
    """Change the private address and send a verification letter to it."""
    user = get_current_user()
    address_verification.change_private_address(user, body)
    return describe_profile(user)


@blueprint.post("/me/address/letter")
@require_user
@blueprint.arguments(RetryableRequestSchema)
@blueprint.response(200, ProfileSchema)
def request_address_letter(body: RetryableRequest) -> dict[str, object]:
    """Send a new verification letter."""
    user = get_current_user()
    address_verification.request_new_letter(user, body["client_id"])
    return describe_profile(user)


@blueprint.post("/me/address/verification")
@require_user
@blueprint.arguments(CodeSchema)
@blueprint.response(200, ProfileSchema)
def verify_address(body: CodeInput) -> dict[str, object]:
    """Verify the private address with the code of the letter."""
    user = get_current_user()
    address_verification.verify_address(user, body["code"])
    return describe_profile(user)


@blueprint.post("/me/deletion")
@require_user
@blueprint.arguments(PasswordConfirmationSchema)
@blueprint.response(200, ProfileSchema)
def request_login_deletion(body: PasswordConfirmation) -> dict[str, object]:
    """Delete the login in 30 days."""
    user = get_current_user()
    scheduling.request_login_deletion(user, body["password"])
    return describe_profile(user)


@blueprint.delete("/me/deletion")
@require_user
@blueprint.response(200, ProfileSchema)
def cancel_login_deletion() -> dict[str, object]:
    """Cancel the deletion of the login."""
    user = get_current_user()
    scheduling.cancel_login_deletion(user)
    return describe_profile(user)
