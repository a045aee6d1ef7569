"""Adds an id, a transaction, security headers and a log line to every HTTP request."""

import logging
import time
from http import HTTPStatus
from io import BytesIO
from uuid import uuid4

from flask import Flask, Request, Response, g, request
from werkzeug.exceptions import Forbidden
from werkzeug.middleware.proxy_fix import ProxyFix

from couvert.core.config import Settings, get_settings
from couvert.core.database import db
from couvert.core.logs import ExceptionInfo, request_id
from couvert.core.request_metrics import record_request

logger = logging.getLogger(__name__)

# Routes that receive a file raise `request.max_content_length` before they read the body.
DEFAULT_MAX_CONTENT_LENGTH = 1024 * 1024
# A load balancer's probes and Prometheus address one host, and bypass the TLS proxy.
PROBE_PATHS = ("/health", "/ready", "/metrics")


class InMemoryUploadRequest(Request):
    def _get_file_stream(self, *args: object, **kwargs: object) -> BytesIO:
        # Werkzeug's default spools a file over 500 kB to an unencrypted temporary file.
        return BytesIO()


def init_http(app: Flask, settings: Settings) -> None:
    app.request_class = InMemoryUploadRequest
    app.config.update(
        SECRET_KEY=settings.secret_key,
        MAX_CONTENT_LENGTH=DEFAULT_MAX_CONTENT_LENGTH,
        SESSION_COOKIE_SECURE=settings.uses_https,
        SESSION_COOKIE_SAMESITE="Lax",
    )
    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]  # Flask's way to add middleware.
        app.wsgi_app, x_for=proxy_count, x_proto=proxy_count
    )
    app.log_exception = log_exception  # type: ignore[method-assign]  # Flask's logs the URL.
    app.before_request(start_request)
    app.before_request(require_https)
    # Flask calls these in reverse order.
    app.after_request(log_request)
    app.after_request(add_security_headers)
    app.after_request(finish_transaction)


def start_request() -> None:
    request_id.set(uuid4().hex)
    g.start_time = time.perf_counter()


def is_transport_allowed() -> bool:
    """Return whether the request used HTTPS, where `PUBLIC_BASE_URL` requires it."""
    return request.is_secure or not get_settings().uses_https


def require_https() -> None:
    if not is_transport_allowed() and request.path not in PROBE_PATHS:
        raise Forbidden("The request must use HTTPS; a proxy reports it in X-Forwarded-Proto")


def finish_transaction(response: Response) -> Response:
    """Commit before a success is sent, so that a failed commit becomes an error response."""
    if response.status_code < HTTPStatus.BAD_REQUEST:
        db.session.commit()
    else:
        db.session.rollback()
    return response


def add_security_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers.setdefault(
        "Content-Security-Policy", "default-src 'self'; frame-ancestors 'none'"
    )
    response.headers.setdefault("Referrer-Policy", "same-origin")
    response.headers["X-Content-Type-Options"] = "nosniff"
    if get_settings().uses_https:
        response.headers["Strict-Transport-Security"] = "max-age=31536000; includeSubDomains"
    return response


def log_request(response: Response) -> Response:
    response.headers["X-Request-Id"] = str(request_id.get())
    duration_seconds = time.perf_counter() - g.start_time
    record_request(response, duration_seconds)
    # The rule, unlike the URL, contains no token and no search query.
    logger.info(
        "%s %s",
        request.method,
        request.url_rule,
        extra={
            "status": response.status_code,
            "duration_ms": round(duration_seconds * 1000),
        },
    )
    return response


def log_exception(exc_info: ExceptionInfo) -> None:
    logger.error("%s %s failed", request.method, request.url_rule, exc_info=exc_info)
