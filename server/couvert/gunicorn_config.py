"""gunicorn's settings: `--config python:couvert.gunicorn_config`. Its options override them."""

from couvert.core.logs import build_logging_config

# Password hashing and search would block a gevent worker, so the API runs on threads.
worker_class = "gthread"
workers = 2
threads = 8
timeout = 120
control_socket_disable = True
logconfig_dict = build_logging_config()
