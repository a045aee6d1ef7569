"""The histogram of request times. Under gunicorn, each worker writes it to a file."""

from flask import Response, request
from prometheus_client import Histogram

REQUEST_DURATION = Histogram(
    "couvert_request_duration_seconds",
    "The time until the response headers.",
    ["route", "status"],
    buckets=(0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10),
)


def record_request(response: Response, duration_seconds: float) -> None:
    # A client chooses the path and the method of an unmatched request, so they are no labels.
    route = f"{request.method} {request.url_rule}" if request.url_rule else "unmatched"
    REQUEST_DURATION.labels(route, response.status_code).observe(duration_seconds)
