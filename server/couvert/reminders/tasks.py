from couvert.core.task_queue import celery
from couvert.reminders.sending import (
    remind_of_due_invoices,
    remind_of_expiring_consents,
    remind_of_failed_payments,
)


@celery.task
def send_reminders() -> None:
    remind_of_due_invoices()
    remind_of_failed_payments()
    remind_of_expiring_consents()


celery.add_periodic_task(60, send_reminders.s(), name="send-reminders")
