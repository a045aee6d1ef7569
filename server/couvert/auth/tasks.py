from couvert.auth.challenges import delete_expired_challenges
from couvert.auth.sessions import delete_expired_sessions
from couvert.core.task_queue import celery


@celery.task
def delete_expired_credentials() -> None:
    delete_expired_challenges()
    delete_expired_sessions()


celery.add_periodic_task(3600, delete_expired_credentials.s(), name="delete-expired-credentials")
