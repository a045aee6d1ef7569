"""flask-smorest's blueprint, with operation ids and with type annotations for its decorators."""

from collections.abc import Callable
from typing import TYPE_CHECKING, TypeVar

from flask_smorest import Blueprint
from pydantic.alias_generators import to_camel

ViewT = TypeVar("ViewT", bound=Callable[..., object])


class ApiBlueprint(Blueprint):
    def route(self, rule: str, **options: object) -> Callable[[ViewT], ViewT]:
        """Register a view at `rule`. Its name, in camelCase, becomes the operation id."""
        register_view = Blueprint.route(self, rule, **options)

        def decorate_view(view: ViewT) -> ViewT:
            register_view(self.doc(operationId=to_camel(view.__name__))(view))
            return view

        return decorate_view

    if TYPE_CHECKING:

        def __init__(self, name: str, import_name: str) -> None: ...

        def get(self, rule: str, **options: object) -> Callable[[ViewT], ViewT]: ...

        def post(self, rule: str, **options: object) -> Callable[[ViewT], ViewT]: ...

        def put(self, rule: str, **options: object) -> Callable[[ViewT], ViewT]: ...

        def patch(self, rule: str, **options: object) -> Callable[[ViewT], ViewT]: ...

        def delete(self, rule: str, **options: object) -> Callable[[ViewT], ViewT]: ...

        def arguments(self, schema: object, **options: object) -> Callable[[ViewT], ViewT]: ...

        def response(
            self, status_code: int, schema: object = None, **options: object
        ) -> Callable[[ViewT], ViewT]: ...

        def alt_response(
            self, status_code: int, response: object = None, **options: object
        ) -> Callable[[ViewT], ViewT]: ...

        @staticmethod
        def doc(**attributes: object) -> Callable[[ViewT], ViewT]: ...
