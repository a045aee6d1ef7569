"""JSON log lines with a correlation id, and without exception messages."""

import logging
import traceback
from contextvars import ContextVar
from types import TracebackType

from pythonjsonlogger.json import JsonFormatter

# The id of the current HTTP request, SMTP message or Celery task.
request_id: ContextVar[str | None] = ContextVar("request_id", default=None)

# These libraries quote the documents that they process.
SILENCED_LOGGERS = ("weasyprint", "fontTools", "tnefparse", "mail.log", "charset_normalizer", "PIL")

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


class ContentFreeFormatter(JsonFormatter):
    """Logs an exception's type and stack, but not its message, which can quote users' content."""

    def formatException(self, ei: ExceptionInfo) -> str:  # noqa: N802  # Overrides logging's name.
        return "" if ei[1] is None else _format_without_message(ei[1])


def _format_without_message(error: BaseException) -> str:
    stack = "".join(traceback.format_tb(error.__traceback__))
    text = f"{stack}{type(error).__module__}.{type(error).__qualname__}"
    cause = error.__cause__
    return text if cause is None else f"{_format_without_message(cause)}\n{text}"


def _prepare_record(record: logging.LogRecord) -> bool:
    record.request_id = request_id.get()
    if record.name.startswith("celery.") and isinstance(record.args, dict):
        # Celery repeats a failed task's exception message in the arguments and in `data`.
        record.args = {**record.args, "exc": "see exc_info"}
        vars(record).pop("data", None)
    return True


def configure_logging(level: int = logging.INFO) -> None:
    """Send every logger's records of at least `level` to standard error, as JSON lines."""
    handler = logging.StreamHandler()
    handler.addFilter(_prepare_record)
    handler.setFormatter(ContentFreeFormatter("%(levelname)s %(name)s %(message)s", timestamp=True))
    logging.basicConfig(level=level, handlers=[handler], force=True)
    for name in SILENCED_LOGGERS:
        logging.getLogger(name).setLevel(logging.CRITICAL)
