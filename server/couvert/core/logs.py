"""JSON log lines with a correlation id, and without users' content."""

import logging
import traceback
from contextvars import ContextVar
from logging.config import dictConfig
from types import TracebackType

from pythonjsonlogger.json import JsonFormatter

# The id of the current HTTP request, SMTP message or Celery task.
request_id: ContextVar[str | None] = ContextVar("request_id", default=None)

# These loggers quote documents, messages or URLs; Alembic's only lists its plugins.
SILENCED_LOGGERS = (
    "weasyprint",
    "fontTools",
    "tnefparse",
    "mail.log",
    "PIL",
    "gunicorn.access",
    "alembic.runtime.plugins",
)

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


class ContentFreeFormatter(JsonFormatter):
    """Logs an exception's type and stack, and its message only if that cannot quote content."""

    def formatException(self, ei: ExceptionInfo) -> str:  # noqa: N802  # Overrides logging's name.
        return "" if ei[1] is None else _format_error(ei[1])


def _format_error(error: BaseException) -> str:
    # gunicorn imports this module before gevent patches `ssl`, which the error types import.
    from couvert.core.loggable_errors import get_content_free_message

    stack = "".join(traceback.format_tb(error.__traceback__))
    text = f"{stack}{type(error).__module__}.{type(error).__qualname__}"
    if message := get_content_free_message(error):
        text += f": {message}"
    cause = error.__cause__
    return text if cause is None else f"{_format_error(cause)}\n{text}"


def _prepare_record(record: logging.LogRecord) -> bool:
    record.request_id = request_id.get()
    if record.name.startswith("celery.") and isinstance(record.args, dict):
        # Celery repeats a failed task's exception message in the arguments and in `data`.
        record.args = {**record.args, "exc": "see exc_info"}
        vars(record).pop("data", None)
    return True


def build_logging_config() -> dict[str, object]:
    """Return the `dictConfig` that writes JSON lines to standard error."""
    formatter = {
        "()": ContentFreeFormatter,
        "fmt": "%(levelname)s %(name)s %(message)s",
        "timestamp": True,
    }
    handler = {"class": "logging.StreamHandler", "formatter": "json", "filters": [_prepare_record]}
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {"json": formatter},
        "handlers": {"stderr": handler},
        "root": {"level": "INFO", "handlers": ["stderr"]},
        "loggers": {
            "gunicorn.error": {"handlers": [], "propagate": True},
            **{name: {"level": "CRITICAL"} for name in SILENCED_LOGGERS},
        },
    }


def configure_logging() -> None:
    dictConfig(build_logging_config())
    logging.captureWarnings(True)
