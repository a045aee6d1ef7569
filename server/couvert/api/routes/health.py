"""Probes for load balancers, and for the app's reachability check."""

from sqlalchemy import select

from couvert.api.blueprint import ApiBlueprint
from couvert.core.database import db
from couvert.core.file_storage import require_free_space
from couvert.core.redis_client import ping_redis

blueprint = ApiBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.response(204)
def check_health() -> None:
    """Answer as long as the process serves requests."""


@blueprint.get("/ready")
@blueprint.response(204)
def check_readiness() -> None:
    """Answer 503 unless PostgreSQL and Redis are available, and the volume has free space."""
    db.session.execute(select(1))
    ping_redis()
    require_free_space()
