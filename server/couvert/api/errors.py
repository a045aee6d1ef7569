"""Maps exceptions to HTTP statuses and to the error format `{code, message, fields}`."""

import errno
import logging
from collections.abc import Iterator
from http import HTTPStatus

from flask import Flask, Response, jsonify
from marshmallow import ValidationError
from marshmallow.fields import Field
from redis import RedisError
from sqlalchemy.exc import OperationalError
from werkzeug.exceptions import HTTPException

from couvert.core import errors
from couvert.core.errors import ApplicationError, CommonFieldError, FieldErrorCode

logger = logging.getLogger(__name__)

ERROR_CLASS_BY_STATUS: dict[int, type[ApplicationError]] = {
    HTTPStatus.UNAUTHORIZED: errors.UnauthenticatedError,
    HTTPStatus.FORBIDDEN: errors.ForbiddenError,
    HTTPStatus.NOT_FOUND: errors.NotFoundError,
    HTTPStatus.CONFLICT: errors.ConflictError,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: errors.TooLargeError,
    HTTPStatus.UNSUPPORTED_MEDIA_TYPE: errors.UnsupportedTypeError,
    HTTPStatus.UNPROCESSABLE_ENTITY: errors.InvalidInputError,
    HTTPStatus.TOO_MANY_REQUESTS: errors.RateLimitedError,
    HTTPStatus.SERVICE_UNAVAILABLE: errors.UnavailableError,
    HTTPStatus.INTERNAL_SERVER_ERROR: ApplicationError,
}
MISSING_MESSAGES = (Field.default_error_messages["required"], Field.default_error_messages["null"])


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApplicationError, handle_application_error)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(OperationalError, handle_lost_connection)
    app.register_error_handler(RedisError, handle_lost_connection)
    app.register_error_handler(OSError, handle_full_volume)


def get_error_status(error: ApplicationError) -> int:
    return next(
        status
        for status, error_class in ERROR_CLASS_BY_STATUS.items()
        if isinstance(error, error_class)
    )


def handle_application_error(error: ApplicationError) -> Response:
    response = jsonify(code=error.code, message=error.message, fields=error.fields)
    response.status_code = get_error_status(error)
    return response


def handle_http_exception(exception: HTTPException) -> Response:
    """Convert the exceptions of Flask and its extensions, unhandled errors included."""
    # webargs attaches the ValidationError of a request schema as `exc`.
    cause = getattr(exception, "exc", None)
    if isinstance(cause, ValidationError):
        return handle_application_error(_convert_validation_error(cause))

    original = exception.get_response()
    error_class = ERROR_CLASS_BY_STATUS.get(original.status_code, errors.InvalidInputError)
    response = handle_application_error(error_class(exception.description or exception.name))
    response.status_code = original.status_code
    response.allow.update(original.allow)
    return response


def handle_lost_connection(error: Exception) -> Response:
    logger.error("PostgreSQL or Redis is unavailable", exc_info=error)
    return handle_application_error(errors.UnavailableError("A backing service is unavailable"))


def handle_full_volume(error: OSError) -> Response:
    """A quota, or a file larger than the free space, fails after `require_free_space`."""
    if error.errno not in (errno.ENOSPC, errno.EDQUOT):
        raise error
    logger.error("The volume is full", exc_info=error)
    return handle_application_error(errors.UnavailableError("The volume is full"))


def _convert_validation_error(error: ValidationError) -> errors.InvalidInputError:
    messages = {
        path: message
        for messages_of_location in error.messages_dict.values()
        for path, message in _flatten_messages(messages_of_location)
    }
    return errors.InvalidInputError(
        "; ".join(f"{path}: {message}" for path, message in messages.items()),
        fields={path: _get_field_code(message) for path, message in messages.items()},
    )


def _get_field_code(message: object) -> FieldErrorCode:
    if isinstance(message, FieldErrorCode):
        return message
    return CommonFieldError.REQUIRED if message in MISSING_MESSAGES else CommonFieldError.INVALID


def _flatten_messages(messages: object, path: tuple[str, ...] = ()) -> Iterator[tuple[str, object]]:
    """Yield the dotted path and the first message of each field in marshmallow's `messages`."""
    if isinstance(messages, dict):
        for name, nested_messages in messages.items():
            yield from _flatten_messages(nested_messages, (*path, str(name)))
    elif isinstance(messages, list):
        yield ".".join(path), messages[0]
