"""gunicorn's settings: `--config python:couvert.gunicorn_config`. Its options override them."""

import gc
import os
import shutil
import tempfile
from pathlib import Path

from couvert.core.logs import build_logging_config

_METRICS_DIRECTORY_PREFIX = "couvert-metrics-"

_is_socket_process = os.environ.get("SOCKET_ASYNC_MODE") == "gevent"

# The workers add up their metrics through files. prometheus_client reads this variable at its
# import, so it is set before the application loads. A reload keeps the directory.
if "PROMETHEUS_MULTIPROC_DIR" not in os.environ:
    os.environ["PROMETHEUS_MULTIPROC_DIR"] = tempfile.mkdtemp(prefix=_METRICS_DIRECTORY_PREFIX)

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


def on_exit(_server: object) -> None:
    directory = Path(os.environ["PROMETHEUS_MULTIPROC_DIR"])
    # A directory that the operator has named is not removed.
    if directory.name.startswith(_METRICS_DIRECTORY_PREFIX):
        shutil.rmtree(directory, ignore_errors=True)
