"""The devices, the recovery and the suspension of dev/README.md."""

from datetime import timedelta

from couvert.auth.models import User
from couvert.auth.sessions import create_session
from couvert.core.clock import get_now
from couvert.operator_actions.recovery import find_open_recovery, start_recovery
from couvert.operator_actions.suspension import suspend_user
from dev.seed.accounts import AccountState, seed_private_account, seed_user

# A session of release 1.0.0 has no name.
IDLE_DAYS_BY_DEVICE_NAME = {"Google Pixel 8": 1, None: 21}


def add_devices(user: User) -> None:
    for device_name, day_count in IDLE_DAYS_BY_DEVICE_NAME.items():
        session = create_session(user)
        session.device_name = device_name
        session.last_used_at = get_now() - timedelta(days=day_count)


def seed_recovering_user() -> None:
    """Start a recovery, and end its waiting period."""
    user = seed_user("urs@amstutz.example", "Urs Amstutz")
    seed_private_account(user, AccountState())
    start_recovery(user)
    recovery = find_open_recovery(user.id)
    assert recovery is not None
    recovery.usable_from = get_now()


def seed_suspended_user() -> None:
    user = seed_user("sofia@bernasconi.example", "Sofia Bernasconi")
    seed_private_account(user, AccountState())
    suspend_user(user)
