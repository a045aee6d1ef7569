"""Prints the address verification letters."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from couvert.accounts.address_letters import is_letter_postponed
from couvert.accounts.address_verification import LETTER_CODE_LIFETIME
from couvert.accounts.letterhead import render_letter
from couvert.accounts.models import AddressLetter
from couvert.auth.codes import assign_code
from couvert.auth.models import User
from couvert.core.clock import ZURICH
from couvert.core.database import db
from couvert.core.letters import Letter, get_letter_sender
from couvert.core.task_names import TaskName
from couvert.core.task_queue import celery, enqueue_after_commit


@celery.task(name=TaskName.SEND_ADDRESS_LETTER)
def send_address_letter(letter_id: UUID) -> None:
    """Assign the code of the letter `letter_id` and print it, once it is due and only once."""
    letter = db.session.get(AddressLetter, letter_id, with_for_update={"skip_locked": True})
    if letter is None or letter.code_hash is not None or is_letter_postponed(letter):
        return
    user = db.session.get_one(User, letter.user_id)
    letter_date = letter.sent_at.astimezone(ZURICH).date()
    pdf = render_letter(
        "accounts",
        "address_letter.html",
        user.language,
        recipient_name=user.name,
        address=user.private_address,
        letter_date=letter_date,
        last_valid_date=letter_date + LETTER_CODE_LIFETIME - timedelta(days=1),
        code=assign_code(letter),
    )
    get_letter_sender().send_letter(Letter(user.name, pdf))


@celery.task(name=TaskName.ENQUEUE_UNPRINTED_LETTERS)
def enqueue_unprinted_letters() -> None:
    unprinted_ids = select(AddressLetter.id).where(AddressLetter.code_hash.is_(None))
    for letter_id in db.session.scalars(unprinted_ids):
        enqueue_after_commit(TaskName.SEND_ADDRESS_LETTER, letter_id)
