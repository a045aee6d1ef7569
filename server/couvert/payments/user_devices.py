"""Banks check the IP address and the user agent of the user who causes a call."""

import re

from flask import has_request_context, request

from couvert.payments.gateway import UserDevice

MAX_USER_AGENT_LENGTH = 200


def find_request_device() -> UserDevice | None:
    """Return the client of the current request, or None in a task or a command."""
    if not has_request_context() or request.remote_addr is None:
        return None
    user_agent = re.sub(r"[^ -~]", "", request.user_agent.string)[:MAX_USER_AGENT_LENGTH].strip()
    return UserDevice(request.remote_addr, user_agent or "Couvert")
