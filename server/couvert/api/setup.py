"""Registers the API on a Flask application, and describes it as OpenAPI."""

from collections.abc import Iterator
from importlib.metadata import version

from flask import Flask
from flask_smorest import Api

from couvert.api.access import SECURITY_SCHEMES, init_access
from couvert.api.app_version import require_supported_app
from couvert.api.errors import register_error_handlers
from couvert.api.response_marker import add_response_marker
from couvert.api.routes import BLUEPRINTS
from couvert.api.schemas.accounts import AccountEventSchema
from couvert.api.sockets import register_socket_handlers
from couvert.core.errors import ApplicationError, FieldErrorCode

ERROR_SCHEMA = {
    "type": "object",
    "required": ["code", "message", "fields"],
    "properties": {
        "code": {"$ref": "#/components/schemas/ErrorCode"},
        "message": {"type": "string", "description": "For developers; show users the code's text."},
        "fields": {
            "type": "object",
            "additionalProperties": {"$ref": "#/components/schemas/FieldErrorCode"},
        },
    },
}


class CouvertApi(Api):
    ERROR_SCHEMA = "Error"  # type: ignore[assignment]  # apispec also accepts a component name.


def init_api(app: Flask) -> None:
    """Register `BLUEPRINTS` and the error format."""
    api = CouvertApi(
        app,
        spec_kwargs={"title": "Couvert", "version": version("couvert"), "openapi_version": "3.1.0"},
    )
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
    init_access(app)
    register_error_handlers(app)
    app.before_request(require_supported_app)
    app.after_request(add_response_marker)
    register_socket_handlers()

    error_codes = sorted(set(_list_error_codes(ApplicationError)))
    field_codes = sorted({code.value for enum in FieldErrorCode.__subclasses__() for code in enum})
    components = api.spec.components
    components.schema("ErrorCode", {"type": "string", "enum": error_codes})
    components.schema("FieldErrorCode", {"type": "string", "enum": field_codes})
    components.schema("Error", ERROR_SCHEMA)
    components.schema("AccountEvent", schema=AccountEventSchema)
    for name, scheme in SECURITY_SCHEMES.items():
        components.security_scheme(name, scheme)


def _list_error_codes(error_class: type[ApplicationError]) -> Iterator[str]:
    yield error_class.code
    for subclass in error_class.__subclasses__():
        yield from _list_error_codes(subclass)
