"""E-mails about a user's login."""

from couvert.auth.models import Challenge, User
from couvert.core.mail import OutgoingMail, queue_mail
from couvert.core.translations import Language, translate


def queue_code_mail(challenge: Challenge, code: str) -> None:
    _queue_login_mail(challenge.email, challenge.language, f"{challenge.purpose}_code", code)


def queue_already_registered_mail(user: User) -> None:
    _queue_login_mail(user.email, user.language, "already_registered")


def queue_password_changed_mail(user: User) -> None:
    _queue_login_mail(user.email, user.language, "password_changed")


def _queue_login_mail(
    recipient: str, language: Language, section: str, code: str | None = None
) -> None:
    subject, body, advice = (
        translate("couvert.auth", language, f"{section}.{key}")
        for key in ("subject", "body", "advice")
    )
    queue_mail(OutgoingMail(recipient, language, subject, [body, advice], code=code))
