"""Forces one order of two transactions, so that a test fails whenever a lock is missing."""

from concurrent.futures import ThreadPoolExecutor, wait

from sqlalchemy import text

from couvert.core.database import db

POLL_TIMEOUT_SECONDS = 0.01
IS_BLOCKING_ANOTHER_TRANSACTION = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid)))"
)


def run_before_commit(function):
    """Call `function` in a thread while the test's transaction is open, and return its result.

    The test's transaction commits as soon as `function` waits for one of its locks, or returns.
    """
    db.session.flush()
    with ThreadPoolExecutor(max_workers=1) as executor:
        future = executor.submit(function)
        while not future.done() and not db.session.scalar(IS_BLOCKING_ANOTHER_TRANSACTION):
            wait([future], POLL_TIMEOUT_SECONDS)
        db.session.commit()
    db.session.expire_all()
    return future.result()
