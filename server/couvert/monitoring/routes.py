"""`GET /metrics`, for Prometheus. It is not part of the API."""

import hmac
import os

from flask import Blueprint, Response, request
from prometheus_client import CONTENT_TYPE_LATEST, CollectorRegistry, generate_latest
from prometheus_client.multiprocess import MultiProcessCollector
from werkzeug.exceptions import NotFound

from couvert.core.config import get_settings
from couvert.core.request_metrics import REQUEST_DURATION
from couvert.monitoring.gauges import StateCollector

blueprint = Blueprint("monitoring", __name__)


@blueprint.get("/metrics")
def get_metrics() -> Response:
    if not _has_metrics_token():
        raise NotFound
    registry = CollectorRegistry()
    registry.register(StateCollector())
    if "PROMETHEUS_MULTIPROC_DIR" in os.environ:
        MultiProcessCollector(registry)  # type: ignore[no-untyped-call]  # It has no annotations.
    else:
        registry.register(REQUEST_DURATION)
    return Response(generate_latest(registry), content_type=CONTENT_TYPE_LATEST)


def _has_metrics_token() -> bool:
    expected_token = get_settings().metrics_token
    token = request.authorization.token if request.authorization else None
    if token is None or expected_token is None:
        return False
    return hmac.compare_digest(token.encode(), expected_token.encode())
