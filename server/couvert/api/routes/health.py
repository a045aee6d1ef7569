"""Probes for load balancers, and for the app's reachability check."""

import os

from sqlalchemy import select

from couvert.api.blueprint import ApiBlueprint
from couvert.core.config import get_settings
from couvert.core.database import db
from couvert.core.errors import UnavailableError
from couvert.core.redis_client import ping_redis

blueprint = ApiBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.response(204)
def check_health() -> None:
    """Answer as long as the process serves requests."""


@blueprint.get("/ready")
@blueprint.response(204)
def check_readiness() -> None:
    """Answer 503 unless PostgreSQL, Redis and the storage volume are available."""
    settings = get_settings()
    db.session.execute(select(1))
    ping_redis()
    if not os.access(settings.storage_directory, os.W_OK):
        raise UnavailableError("STORAGE_DIRECTORY is not writable")
