"""Queues address verification letters within the letter limit."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select

from couvert.accounts.models import AddressLetter
from couvert.core.clock import get_now
from couvert.core.database import db
from couvert.core.task_names import TaskName
from couvert.core.task_queue import enqueue_after_commit

# Each letter costs postage and grants five more attempts at a code.
MAX_LETTERS_PER_PERIOD = 3
LETTER_LIMIT_PERIOD = timedelta(days=7)


def find_letter(user_id: UUID) -> AddressLetter | None:
    """Return the letter whose code is awaited. A verified address has none."""
    return db.session.scalar(select(AddressLetter).filter_by(user_id=user_id))


def is_letter_postponed(letter: AddressLetter) -> bool:
    return letter.sent_at > get_now()


def find_letter_limit_end(letter: AddressLetter | None) -> datetime | None:
    """Return when the limit allows a successor of `letter`, or None if it allows one now."""
    sent_times = _list_recent_sent_times(letter)
    if len(sent_times) < MAX_LETTERS_PER_PERIOD:
        return None
    return sent_times[-MAX_LETTERS_PER_PERIOD] + LETTER_LIMIT_PERIOD


def queue_letter(user_id: UUID, client_id: UUID | None = None) -> None:
    """Replace the letter of the locked user with one that is sent as soon as the limit allows."""
    previous_letter = find_letter(user_id)
    letter = AddressLetter(
        user_id=user_id,
        client_id=client_id,
        sent_at=find_letter_limit_end(previous_letter) or get_now(),
        earlier_sent_times=_list_recent_sent_times(previous_letter),
    )
    db.session.execute(delete(AddressLetter).filter_by(user_id=user_id))
    db.session.add(letter)
    db.session.flush()
    enqueue_after_commit(TaskName.SEND_ADDRESS_LETTER, letter.id)


def _list_recent_sent_times(letter: AddressLetter | None) -> list[datetime]:
    sent_times = [*letter.earlier_sent_times, letter.sent_at] if letter else []
    return [time for time in sent_times if get_now() - LETTER_LIMIT_PERIOD < time <= get_now()]
