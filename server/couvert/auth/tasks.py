from datetime import timedelta

from couvert.auth.challenges import delete_expired_challenges
from couvert.auth.sessions import delete_expired_sessions
from couvert.core.task_queue import Queue, celery


@celery.task(queue=Queue.DEFAULT)
def delete_expired_credentials() -> None:
    delete_expired_challenges()
    delete_expired_sessions()


celery.add_periodic_task(
    timedelta(hours=1).total_seconds(),
    delete_expired_credentials.s(),
    name="delete_expired_credentials",
)
