from couvert.accounts.address_letters import find_letter, find_letter_limit_end, is_letter_postponed
from couvert.accounts.notifications import get_notification_switches
from couvert.auth.models import User
from couvert.operator_actions.recovery import find_open_recovery


def describe_profile(user: User) -> dict[str, object]:
    """Return the values of `ProfileSchema` for `user`."""
    letter = find_letter(user.id)
    recovery = find_open_recovery(user.id)
    return {
        "id": user.id,
        "name": user.name,
        "email": user.email,
        "language": user.language,
        "birth_date": user.iso_birth_date,
        "private_address": user.private_address,
        "address_verified": user.address_verified,
        "letter_sent_at": letter.sent_at if letter and not is_letter_postponed(letter) else None,
        "next_letter_at": find_letter_limit_end(letter),
        "notifications": get_notification_switches(user.id),
        "deletion_due_at": user.deletion_due_at,
        "recovery_usable_from": recovery.usable_from if recovery else None,
    }
