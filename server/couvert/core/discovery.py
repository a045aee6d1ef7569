"""Finds the conventional modules of the feature packages, such as `models` and `tasks`."""

import pkgutil
from importlib import import_module
from importlib.util import find_spec
from types import ModuleType

import couvert


def import_feature_modules(module_name: str) -> list[ModuleType]:
    """Import `couvert.<package>.<module_name>` from every package that has it."""
    packages = (info.name for info in pkgutil.iter_modules(couvert.__path__) if info.ispkg)
    names = (f"couvert.{package}.{module_name}" for package in packages)
    return [import_module(name) for name in names if find_spec(name)]
