"""Runs Celery workers and beat: `python -m couvert.supervisor default=2 ocr=4 mail=1 beat`.

They are forks of one process, so they share one copy of the modules.
"""

import gc
import multiprocessing
import signal
import sys
from collections.abc import Sequence
from contextlib import suppress
from importlib import import_module
from multiprocessing.connection import wait

import click

from couvert.base_app import create_base_app
from couvert.core.task_queue import Queue, celery
from couvert.ingestion.tasks import preload_parsers
from couvert.production import create_production_app

# Celery imports these only when a worker starts, which is after the fork.
CELERY_MODULES = (
    "celery.apps.worker",
    "celery.bin.celery",
    "celery.concurrency.prefork",
    "celery.worker.consumer",
    "kombu.transport.redis",
)


def build_celery_arguments(role: str) -> list[str]:
    """Return the command line for `role`, which is `beat` or `QUEUE=POOL_SIZE`."""
    if role == "beat":
        return ["--quiet", "beat"]
    queue, _, pool_size = role.partition("=")
    if queue not in list(Queue) or not pool_size.isdecimal() or int(pool_size) == 0:
        raise click.BadParameter(
            f"expected beat or QUEUE=POOL_SIZE with one of {', '.join(Queue)}, got {role}"
        )
    options = [f"--queues={queue}", f"--concurrency={pool_size}", f"--hostname={queue}@%h"]
    return ["--quiet", "worker", *options]


def run_processes(command_lines: Sequence[list[str]]) -> int:
    """Stop all processes on SIGTERM, or when one ends. Return the exit status: 0 or 1."""
    gc.freeze()
    context = multiprocessing.get_context("fork")
    processes = [context.Process(target=celery.start, args=[line]) for line in command_lines]
    for process in processes:
        process.start()
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    ended_processes = []
    with suppress(KeyboardInterrupt):
        ended_processes = wait([process.sentinel for process in processes])
    for process in processes:
        process.terminate()
    for process in processes:
        process.join()
    return 1 if ended_processes else 0


@click.command()
@click.argument("roles", nargs=-1, required=True)
def main(roles: tuple[str, ...]) -> None:
    """Run each of ROLES: `beat`, or a worker as `QUEUE=POOL_SIZE`."""
    command_lines = list(map(build_celery_arguments, roles))
    create_production_app(create_base_app)
    preload_parsers()
    for module_name in CELERY_MODULES:
        import_module(module_name)
    sys.exit(run_processes(command_lines))


if __name__ == "__main__":
    main()
