"""Refuses the requests of an app that is older than `MINIMUM_APP_VERSION`."""

import re

from flask import request

from couvert.api.routes import BLUEPRINTS
from couvert.core.config import APP_VERSION_PATTERN, get_settings
from couvert.core.errors import UnavailableError

APP_VERSION_HEADER = "X-App-Version"
# The app of this release sends no version.
FIRST_APP_VERSION = "1.0.0"
APP_BLUEPRINT_NAMES = {blueprint.name for blueprint in BLUEPRINTS} - {"health", "scanning_centre"}


class AppUpdateRequiredError(UnavailableError):
    """Its status is 503: after a 4xx, an app stops retrying its queued uploads."""

    code = "app_update_required"


def require_supported_app() -> None:
    minimum_version = get_settings().minimum_app_version
    if minimum_version is None or request.blueprint not in APP_BLUEPRINT_NAMES:
        return
    # Any app can end its session.
    if request.endpoint == "auth.sign_out":
        return
    version = request.headers.get(APP_VERSION_HEADER, "")
    if not re.fullmatch(APP_VERSION_PATTERN, version):
        version = FIRST_APP_VERSION
    if _parse_version(version) < _parse_version(minimum_version):
        raise AppUpdateRequiredError(f"{APP_VERSION_HEADER} must be {minimum_version} or later")


def _parse_version(version: str) -> list[int]:
    return [int(part) for part in version.split(".")]
