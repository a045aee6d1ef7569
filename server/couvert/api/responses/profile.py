from couvert.accounts.address_verification import find_letter
from couvert.accounts.notifications import get_notification_switches
from couvert.auth.models import User


def describe_profile(user: User) -> dict[str, object]:
    """Return the values of `ProfileSchema` for `user`."""
    letter = find_letter(user.id)
    return {
        "id": user.id,
        "name": user.name,
        "email": user.email,
        "language": user.language,
        "birth_date": user.iso_birth_date,
        "private_address": user.private_address,
        "address_verified": user.address_verified,
        "letter_sent_at": letter.sent_at if letter else None,
        "notifications": get_notification_switches(user.id),
        "deletion_due_at": user.deletion_due_at,
    }
