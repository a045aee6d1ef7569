from couvert.auth.challenges import delete_expired_challenges
from couvert.auth.sessions import delete_expired_sessions
from couvert.core.task_names import TaskName
from couvert.core.task_queue import celery


@celery.task(name=TaskName.DELETE_EXPIRED_CREDENTIALS)
def delete_expired_credentials() -> None:
    delete_expired_challenges()
    delete_expired_sessions()
