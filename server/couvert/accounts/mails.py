"""E-mails about an account, built from a section of `locales/`."""

from collections.abc import Collection

from couvert.accounts.links import add_page_language
from couvert.accounts.models import Account, Membership, Role
from couvert.accounts.queries import select_member_users
from couvert.core.config import get_settings
from couvert.core.database import db
from couvert.core.mail import MailAction, OutgoingMail, queue_mail
from couvert.core.translations import Language, translate_key


def build_account_mail(
    recipient: str, language: Language, section: str, action_url: str | None, **values: object
) -> OutgoingMail:
    """Build the mail from the `subject`, `body` and `action` of `section`, filled with `values`.

    Each line of `body` is a paragraph. The page of `action_url` opens in `language`.
    """

    def get_text(key: str) -> str:
        return translate_key("couvert.accounts", language, f"{section}.{key}", **values)

    action = None
    if action_url is not None:
        action = MailAction(get_text("action"), add_page_language(action_url, language))
    return OutgoingMail(
        recipient, language, get_text("subject"), get_text("body").splitlines(), action=action
    )


def queue_member_mails(
    account: Account,
    roles: Collection[Role],
    section: str,
    action_url: str | None = None,
    **values: object,
) -> None:
    """Send the mail of `section` to each active member who has one of `roles`."""
    recipients = select_member_users(account.id).where(Membership.role.in_(roles))
    for user in db.session.scalars(recipients).all():
        mail = build_account_mail(
            user.email, user.language, section, action_url, account=account.name, **values
        )
        queue_mail(mail, account.id)


def queue_owner_mail(
    account: Account, section: str, action_url: str | None = None, **values: object
) -> None:
    queue_member_mails(account, [Role.OWNER], section, action_url, **values)


def queue_operator_mail(subject: str, *paragraphs: str) -> None:
    queue_mail(OutgoingMail(get_settings().operator_email, Language.EN, subject, paragraphs))
