"""E-mails about an account, built from a section of `locales/`."""

from couvert.accounts.models import Account
from couvert.accounts.queries import get_owner
from couvert.core.config import get_settings
from couvert.core.mail import MailAction, OutgoingMail, queue_mail
from couvert.core.translations import Language, translate


def build_account_mail(
    recipient: str, language: Language, section: str, action_url: str | None, **values: object
) -> OutgoingMail:
    """Build the mail from the `subject`, `body` and `action` of `section`, filled with `values`.

    Each line of `body` is a paragraph.
    """

    def get_text(key: str) -> str:
        return translate("couvert.accounts", language, f"{section}.{key}", **values)

    return OutgoingMail(
        recipient,
        language,
        get_text("subject"),
        get_text("body").splitlines(),
        action=MailAction(get_text("action"), action_url) if action_url else None,
    )


def queue_owner_mail(
    account: Account, section: str, action_url: str | None = None, **values: object
) -> None:
    owner = get_owner(account.id)
    mail = build_account_mail(
        owner.email, owner.language, section, action_url, account=account.name, **values
    )
    queue_mail(mail, account.id)


def queue_operator_mail(subject: str, *paragraphs: str) -> None:
    queue_mail(OutgoingMail(get_settings().operator_email, Language.EN, subject, paragraphs))
