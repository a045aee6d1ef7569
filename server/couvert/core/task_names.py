from enum import StrEnum, auto


class TaskName(StrEnum):
    """Every Celery task. A service enqueues by name, since the task's module imports it."""

    # accounts/tasks.py
    SEND_ADDRESS_LETTER = auto()
    ENQUEUE_UNPRINTED_LETTERS = auto()

    # auth/tasks.py
    DELETE_EXPIRED_CREDENTIALS = auto()

    # core/tasks.py
    DELIVER_MAIL = auto()
    ENQUEUE_DUE_MAILS = auto()

    # deletion/tasks.py
    PURGE_ACCOUNT = auto()
    PURGE_ACCOUNT_FILES = auto()
    PURGE_LOGIN = auto()
    ENQUEUE_DUE_PURGES = auto()
    PURGE_EXPIRED_DOCUMENTS = auto()

    # documents/tasks.py
    ENQUEUE_DUE_INDEX_MERGES = auto()
    MERGE_INDEX = auto()
    REFRESH_TERM_LISTS = auto()

    # ingestion/tasks.py
    EXTRACT_TEXT_LAYER = auto()
    RECOGNIZE_TEXT = auto()
    IMPORT_MAIL_BODY = auto()
    RECOVER_STALE_JOBS = auto()

    # invoices/tasks.py
    CREATE_REPEAT_INVOICES = auto()
    ENQUEUE_DUE_REPEATS = auto()

    # payments/tasks.py
    PROCESS_PAYMENT = auto()
    ENQUEUE_DUE_PAYMENTS = auto()
    POLL_BANK = auto()
    REVOKE_CONSENT = auto()
    DELETE_EXPIRED_CONSENT_STATES = auto()

    # reminders/tasks.py
    SEND_REMINDERS = auto()
    ENQUEUE_DUE_REMINDERS = auto()

    # subscriptions/tasks.py
    DELIVER_BILL = auto()
    ENQUEUE_UNDELIVERED_BILLS = auto()
    CLOSE_PERIOD = auto()
    ENQUEUE_ENDED_PERIODS = auto()
    COLLECT_BILLS = auto()
    ENQUEUE_OVERDUE_BILLS = auto()
