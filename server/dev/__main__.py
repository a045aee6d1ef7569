"""Runs one development process: `python -m dev prepare|api|worker|beat|smtp`."""

import sys

import click
import trustme

from couvert.core.config import SmtpSettings
from couvert.core.sockets import socketio
from couvert.core.task_queue import Queue, celery
from couvert.ingestion.smtp_server import run_smtp_server
from dev import environment
from dev.app import create_dev_app
from dev.preparation import delete_data, prepare_data


@click.group()
def main() -> None:
    """Run one development process."""


@main.command("prepare")
@click.option("--reset", is_flag=True, help="Delete the database and its files first.")
@click.option("--seed/--no-seed", default=True, help="Fill an empty database.")
def prepare_database(reset: bool, seed: bool) -> None:
    """Create, migrate and seed the database."""
    if reset:
        delete_data()
    prepare_data(should_seed=seed)


@main.command("api")
def run_api() -> None:
    """Serve the API, the sockets, the web app and the dev console."""
    app = create_dev_app()
    socketio.run(
        app, host=environment.API_HOST, port=environment.API_PORT, allow_unsafe_werkzeug=True
    )


@main.command("worker")
def run_worker() -> None:
    """Run the tasks of every queue."""
    create_dev_app()
    # macOS starts pool processes without fork, so they would not inherit the application.
    pool = "solo" if sys.platform == "darwin" else "prefork"
    options = [f"--queues={','.join(Queue)}", f"--pool={pool}", "--concurrency=2"]
    celery.start(["--quiet", "worker", *options, "--without-mingle", "--without-gossip"])


@main.command("beat")
def run_beat() -> None:
    """Enqueue the periodic tasks."""
    create_dev_app()
    celery.start(["--quiet", "beat", f"--schedule={environment.DATA_DIRECTORY / 'beat-schedule'}"])


@main.command("smtp")
def run_smtp() -> None:
    """Receive mail, with a self-signed certificate for STARTTLS."""
    app = create_dev_app()
    certificate = trustme.CA().issue_cert("localhost")
    with certificate.private_key_and_cert_chain_pem.tempfile() as pem_path:
        settings = SmtpSettings(
            smtp_host="127.0.0.1",
            smtp_port=environment.SMTP_PORT,
            smtp_tls_certificate_file=pem_path,
            smtp_tls_key_file=pem_path,
        )
        run_smtp_server(app, settings)


if __name__ == "__main__":
    main()
