"""Removes an account's rows and files once its deletion is due."""

import logging
from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from couvert.accounts.events import emit_membership_revoked
from couvert.accounts.mails import build_account_mail, queue_operator_mail, queue_owner_mail
from couvert.accounts.models import Account, AccountType
from couvert.accounts.queries import get_owner, select_member_users
from couvert.accounts.redirecting import stop_redirecting
from couvert.auth.users import lock_user
from couvert.core.clock import get_now
from couvert.core.config import get_settings
from couvert.core.database import db, run_after_commit
from couvert.core.file_storage import delete_account_files
from couvert.core.mail import queue_mail
from couvert.core.task_names import TaskName
from couvert.core.task_queue import enqueue_after_commit
from couvert.deletion.login_purge import erase_private_details
from couvert.deletion.models import PendingFilePurge
from couvert.payments.retention import has_unsettled_payment
from couvert.payments.revocations import revoke_account_consents

logger = logging.getLogger(__name__)

DELAY_NOTIFICATION_INTERVAL = timedelta(days=7)


class DelayReason(StrEnum):
    UNSETTLED_PAYMENT = "unsettled_payment"
    REMAINING_BALANCE = "remaining_balance"
    SUSPENDED_OWNER = "suspended_owner"


OPERATOR_INSTRUCTIONS = {
    DelayReason.UNSETTLED_PAYMENT: (
        "A payment is not settled, and the purge follows once it is. If the command "
        "'ledger list-blocked-payments' lists it, record its outcome with 'ledger settle-payment'."
    ),
    DelayReason.REMAINING_BALANCE: (
        "The balance is above zero. Transfer it back to the owner, then record the transfer "
        "with the command 'deletion record-payout'. Transfer nothing while the command "
        "'ledger list-unmatched' lists a reversal_not_covered for this account."
    ),
    DelayReason.SUSPENDED_OWNER: (
        "The owner is suspended, and cannot cancel the deletion. The purge follows seven days "
        "after the command 'operator reinstate-user', unless the owner cancels it."
    ),
}


def find_delay_reason(account: Account) -> DelayReason | None:
    if get_owner(account.id).suspended_at is not None:
        return DelayReason.SUSPENDED_OWNER
    if has_unsettled_payment(account.id):
        return DelayReason.UNSETTLED_PAYMENT
    if account.balance_chf > 0:
        return DelayReason.REMAINING_BALANCE
    return None


def purge_account(account_id: UUID) -> None:
    """Delete the account if its deletion is due, or report what delays it."""
    if db.session.get(Account, account_id) is None:
        return
    owner = get_owner(account_id)
    lock_user(owner)
    # FOR UPDATE also blocks the insertion of payments and top-ups until the purge commits.
    account = db.session.get(Account, account_id, with_for_update=True, populate_existing=True)
    if account is None or account.deletion_due_at is None or account.deletion_due_at > get_now():
        return
    if reason := find_delay_reason(account):
        _report_delay(account, reason)
        return

    stop_redirecting(account_id)
    revoke_account_consents(account_id)
    for user in db.session.scalars(select_member_users(account_id)).all():
        emit_membership_revoked(account_id, user.id)
        queue_mail(
            build_account_mail(
                user.email, user.language, "account_deleted", None, account=account.name
            )
        )
    db.session.delete(account)
    # After a restore, the operator repeats the purge from this line.
    run_after_commit(lambda: logger.info("Account purged", extra={"id": account_id}))
    # Deleting files cannot be rolled back, so it follows the commit and is retried from this row.
    db.session.add(PendingFilePurge(id=account_id))
    db.session.flush()
    enqueue_after_commit(TaskName.PURGE_ACCOUNT_FILES, account_id)
    if account.type == AccountType.PRIVATE:
        erase_private_details(owner)
    enqueue_after_commit(TaskName.PURGE_LOGIN, owner.id)


def purge_account_files(account_id: UUID) -> None:
    if pending_purge := db.session.get(PendingFilePurge, account_id, with_for_update=True):
        delete_account_files(account_id)
        db.session.delete(pending_purge)


def _report_delay(account: Account, reason: DelayReason) -> None:
    notified_at = account.deletion_delay_notified_at
    if notified_at is not None and get_now() < notified_at + DELAY_NOTIFICATION_INTERVAL:
        return
    account.deletion_delay_notified_at = get_now()
    operator_email = get_settings().operator_email
    queue_owner_mail(account, f"deletion_delayed_by_{reason}", operator_email=operator_email)
    queue_operator_mail(f"Deletion delayed: account {account.id}", OPERATOR_INSTRUCTIONS[reason])
