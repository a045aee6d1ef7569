"""Names the device of the current request, for the list of a user's sessions."""

from dataclasses import dataclass
from urllib.parse import unquote

import ua_parser
from flask import has_request_context, request

from couvert.auth.models import SessionKind

# The value is percent-encoded, since HTTP clients refuse other characters than ASCII.
DEVICE_NAME_HEADER = "X-Device-Name"
MAX_DEVICE_NAME_LENGTH = 60
# The parser's time grows with the length of its input.
MAX_USER_AGENT_LENGTH = 500


@dataclass(frozen=True)
class Device:
    """`name` is the model of a phone, or the operating system of a browser."""

    name: str | None = None
    browser_name: str | None = None


def get_request_device(kind: SessionKind) -> Device:
    if not has_request_context():
        return Device()
    if kind == SessionKind.APP:
        return Device(_sanitize_name(unquote(request.headers.get(DEVICE_NAME_HEADER, ""))))
    user_agent = request.user_agent.string[:MAX_USER_AGENT_LENGTH]
    system, browser = ua_parser.parse_os(user_agent), ua_parser.parse_user_agent(user_agent)
    return Device(
        _sanitize_name(system.family) if system else None,
        _sanitize_name(browser.family) if browser else None,
    )


def _sanitize_name(name: str) -> str | None:
    return "".join(filter(str.isprintable, name)).strip()[:MAX_DEVICE_NAME_LENGTH] or None
