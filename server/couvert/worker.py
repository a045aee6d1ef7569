"""The entry point of Celery's workers and beat."""

from couvert.base_app import create_base_app
from couvert.core.task_queue import celery
from couvert.production import create_production_app

__all__ = ["celery"]

create_production_app(create_base_app)
