"""gunicorn's settings: `--config python:couvert.gunicorn_config`. Its options override them."""

import gc
import os

from couvert.core.logs import build_logging_config

_is_socket_process = os.environ.get("SOCKET_ASYNC_MODE") == "gevent"

# Password hashing and search would block a gevent worker, so the API runs on threads.
worker_class = "gthread"
# One gevent worker holds all sockets of a host.
workers = 1 if _is_socket_process else 2
# The workers then share one copy of the modules. gevent must patch them before they load.
preload_app = not _is_socket_process
threads = 8
timeout = 120
control_socket_disable = True
logconfig_dict = build_logging_config()


def pre_fork(_server: object, _worker: object) -> None:
    """Keep the garbage collector from writing to the memory that the workers share."""
    gc.freeze()
