"""Starting and stopping the recovery of a login whose mailbox is lost."""

from datetime import datetime, time, timedelta
from textwrap import wrap
from uuid import UUID

from authlib.common.security import generate_token
from sqlalchemy import delete, select

from couvert.accounts.errors import AddressNotVerifiedError
from couvert.accounts.formats import format_date
from couvert.accounts.identifiers import UNAMBIGUOUS_ALPHABET, normalize_redirect_code
from couvert.accounts.letterhead import render_letter
from couvert.accounts.links import get_recovery_page_url, get_recovery_stop_page_url
from couvert.accounts.mails import build_account_mail, queue_operator_mail
from couvert.auth.models import User
from couvert.auth.session_events import emit_profile_changed
from couvert.auth.users import lock_user
from couvert.core.clock import ZURICH, get_now, get_today
from couvert.core.database import db
from couvert.core.encryption import compute_keyed_hash
from couvert.core.letters import Letter, get_letter_sender
from couvert.core.mail import queue_mail
from couvert.operator_actions.models import LoginRecovery, RecoveryStatus

# The day of the start does not count, so the login has seven whole days to stop the recovery.
WAITING_PERIOD = timedelta(days=8)
CODE_LIFETIME = timedelta(days=30)
# The code alone identifies the login, so it is too long to guess: 79 bits.
CODE_LENGTH = 16
CODE_GROUP_LENGTH = 4
STOP_TOKEN_LENGTH = 32


def start_recovery(user: User) -> None:
    """Print the letter to the verified address of `user`, and warn their mailbox and sessions.

    The code of an earlier letter stops working.

    Raises:
        AddressNotVerifiedError: If `user` has no verified address.
        OSError: If the letter cannot be handed over for printing.
    """
    lock_user(user)
    if not user.address_verified:
        raise AddressNotVerifiedError(
            f"User {user.id} has no verified address. "
            "An admin can invite an employee again, at their new e-mail address"
        )
    code = generate_token(CODE_LENGTH, UNAMBIGUOUS_ALPHABET).upper()
    stop_token = generate_token(STOP_TOKEN_LENGTH)
    first_valid_date = get_today() + WAITING_PERIOD
    usable_from = datetime.combine(first_valid_date, time.min, ZURICH)
    db.session.execute(delete(LoginRecovery).filter_by(user_id=user.id))
    db.session.add(
        LoginRecovery(
            user_id=user.id,
            code_hash=hash_recovery_code(code),
            stop_token_hash=_hash_stop_token(stop_token),
            usable_from=usable_from,
            expires_at=usable_from + CODE_LIFETIME,
        )
    )
    stop_url = get_recovery_stop_page_url(stop_token)
    date = format_date(first_valid_date)
    queue_mail(
        build_account_mail(user.email, user.language, "recovery_started", stop_url, date=date)
    )
    emit_profile_changed(user.id)
    pdf = render_letter(
        "operator_actions",
        "recovery_letter.html",
        user.language,
        recipient_name=user.name,
        address=user.private_address,
        letter_date=get_today(),
        first_valid_date=first_valid_date,
        last_valid_date=first_valid_date + CODE_LIFETIME - timedelta(days=1),
        code="-".join(wrap(code, CODE_GROUP_LENGTH)),
        page_url=get_recovery_page_url(),
    )
    get_letter_sender().send_letter(Letter(user.name, pdf, is_personal=True))


def is_recovery_open(recovery: LoginRecovery) -> bool:
    return recovery.status == RecoveryStatus.PENDING and get_now() < recovery.expires_at


def find_open_recovery(user_id: UUID) -> LoginRecovery | None:
    recoveries = select(LoginRecovery).filter_by(user_id=user_id)
    recovery = db.session.scalar(recoveries.execution_options(populate_existing=True))
    return recovery if recovery and is_recovery_open(recovery) else None


def find_recovery_by_stop_token(token: str) -> LoginRecovery | None:
    token_hash = _hash_stop_token(token)
    return db.session.scalar(select(LoginRecovery).filter_by(stop_token_hash=token_hash))


def stop_recovery(user: User) -> None:
    """End the open recovery of `user`, if there is one, and notify the operator."""
    lock_user(user)
    recovery = find_open_recovery(user.id)
    if recovery is None:
        return
    mark_stopped(recovery)
    queue_operator_mail(
        f"Login recovery stopped: user {user.id}",
        "The recovery was stopped from the login's mailbox or from a signed-in device. "
        "The code in its letter no longer works.",
    )


def mark_stopped(recovery: LoginRecovery) -> None:
    recovery.status, recovery.password_hash = RecoveryStatus.STOPPED, None
    emit_profile_changed(recovery.user_id)


def hash_recovery_code(code: str) -> bytes:
    """Return the lookup key of `code`, which ignores letter case and separators."""
    return compute_keyed_hash("recovery_code", normalize_redirect_code(code))


def _hash_stop_token(token: str) -> bytes:
    return compute_keyed_hash("recovery_stop_token", token)
