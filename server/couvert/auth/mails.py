"""E-mails about a user's login."""

from couvert.auth.models import Challenge, User
from couvert.core.config import get_settings
from couvert.core.mail import OutgoingMail, queue_mail
from couvert.core.translations import Language, translate_key


def queue_code_mail(challenge: Challenge, code: str) -> None:
    _queue_login_mail(challenge.email, challenge.language, f"{challenge.purpose}_code", code)


def queue_already_registered_mail(user: User) -> None:
    _queue_login_mail(user.email, user.language, "already_registered")


def queue_password_changed_mail(user: User) -> None:
    _queue_login_mail(user.email, user.language, "password_changed")


def queue_address_in_use_mail(user: User) -> None:
    _queue_login_mail(user.email, user.language, "address_in_use")


def queue_email_changed_mail(user: User) -> None:
    """Notify the current address of `user`. Call it before the address is replaced."""
    _queue_login_mail(user.email, user.language, "email_changed")


def _queue_login_mail(
    recipient: str, language: Language, section: str, code: str | None = None
) -> None:
    operator_email = get_settings().operator_email
    subject, body, advice = (
        translate_key("couvert.auth", language, f"{section}.{key}", operator_email=operator_email)
        for key in ("subject", "body", "advice")
    )
    queue_mail(OutgoingMail(recipient, language, subject, [body, advice], code=code))
