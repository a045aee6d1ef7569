"""Starts the processes of docs/deployment.md, configured by environment variables alone."""

import json
import os
import subprocess
import sys
from collections.abc import Iterator, Sequence
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Self

import requests
import trustme

from couvert.core.task_queue import Queue
from dev.databases import create_temporary_database
from dev.deployment.mail_relay import start_mail_relay
from dev.deployment.processes import ManagedProcess, find_free_port, is_port_open
from dev.outbox import DirectoryOutbox
from dev.settings import FIXED_VALUES
from dev.test_banks.files.bank import FileBank
from dev.test_banks.sfti.bank import SftiBank
from dev.test_banks.sfti.server import SftiBankServer

CELERY = ("celery", "--app=couvert.worker", "--quiet")
GUNICORN_CONFIG = "--config=python:couvert.gunicorn_config"


@dataclass(frozen=True)
class Topology:
    api_process_count: int = 1
    gunicorn_worker_count: int = 2
    # One worker process, with a pool of one, for each entry.
    worker_queues: Sequence[Queue] = tuple(Queue)
    # Whether one supervisor runs the workers and beat. Otherwise a test can kill each of them.
    uses_supervisor: bool = False
    python_path: str = sys.executable
    has_linked_bank: bool = False


class ProductionStack:
    """A context manager that keeps all state, except the database's, below `directory`.

    It has a Redis server of its own, so that a test can flush it.
    """

    def __init__(self, directory: Path, database_url: str, topology: Topology) -> None:
        self.directory = directory
        self.database_url = database_url
        self.topology = topology
        self.storage_directory = self._create_directory("storage")
        self.letter_directory = self._create_directory("letters")
        self.outbox = DirectoryOutbox(self._create_directory("outbox"))
        self.file_bank = FileBank(
            spool_directory=self._create_directory("payments"),
            report_directory=self._create_directory("bank-reports"),
            iban=str(FIXED_VALUES["collection_iban"]),
        )
        # It executes each payment at once. Only `has_linked_bank` serves it.
        self.sfti_bank = SftiBank(initial_status_code="ACSC")

        self.api_ports = [find_free_port() for _ in range(topology.api_process_count)]
        self.api_urls = [f"http://127.0.0.1:{port}" for port in self.api_ports]
        self.socket_port = find_free_port()
        self.smtp_port = find_free_port()
        self.redis_port = find_free_port()
        self.redis_url = f"redis://127.0.0.1:{self.redis_port}"

        self.processes: dict[str, ManagedProcess] = {}
        self._environment: dict[str, str] = {}

    def __enter__(self) -> Self:
        with ExitStack() as self._cleanup:
            self._start_backing_services()
            self.run_command("database", "upgrade")
            self._start_processes()
            self._cleanup = self._cleanup.pop_all()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self._cleanup.close()

    def run_command(self, *arguments: str) -> str:
        """Run `flask` with `arguments`, and return its output."""
        command = [self.topology.python_path, "-m", "flask", "--app=couvert.wsgi", *arguments]
        environment = {**os.environ, **self._environment}
        return subprocess.check_output(command, cwd=self.directory, env=environment, text=True)

    def start_worker(self, queue: Queue) -> ManagedProcess:
        name = f"worker-{queue}-{len(self.find_processes(f'worker-{queue}'))}"
        options = [f"--queues={queue}", "--concurrency=1", f"--hostname={name}@%h"]
        return self._start_module(name, *CELERY, "worker", *options)

    def find_processes(self, name_prefix: str) -> list[ManagedProcess]:
        return [process for name, process in self.processes.items() if name.startswith(name_prefix)]

    def wait_until_ready(self) -> None:
        urls = [*self.api_urls, f"http://127.0.0.1:{self.socket_port}"]
        for process, url in zip(self.find_processes("http"), urls, strict=True):
            process.wait_until_ready(partial(_is_api_ready, url))
        for process in self.find_processes("worker"):
            process.wait_until_ready(partial(_is_worker_ready, process))
        self.processes["smtp"].wait_until_ready(partial(is_port_open, self.smtp_port))

    def _start_backing_services(self) -> None:
        options = ["--bind", "127.0.0.1", "--port", str(self.redis_port), "--save", ""]
        redis = self._start_process("redis", ["redis-server", *options])
        redis.wait_until_ready(partial(is_port_open, self.redis_port))

        authority = trustme.CA()
        certificate = authority.issue_cert("127.0.0.1")
        authority.cert_pem.write_to_path(self.directory / "authority.pem")
        certificate.private_key_and_cert_chain_pem.write_to_path(self.directory / "server.pem")
        relay = start_mail_relay(self.outbox, certificate)
        self._cleanup.callback(relay.stop)

        values = {
            **FIXED_VALUES,
            "encryption_keys": json.dumps(FIXED_VALUES["encryption_keys"]),
            "database_url": self.database_url,
            "redis_url": self.redis_url,
            "storage_directory": self.storage_directory,
            "letter_spool_directory": self.letter_directory,
            "public_base_url": "https://couvert.example",
            "mail_relay_host": relay.hostname,
            "mail_relay_port": relay.port,
            "smtp_host": "127.0.0.1",
            "smtp_port": self.smtp_port,
            "smtp_rate_limit": "1000/minute",
            "smtp_tls_certificate_file": self.directory / "server.pem",
            "smtp_tls_key_file": self.directory / "server.pem",
            "ssl_cert_file": self.directory / "authority.pem",
            "payment_spool_directory": self.file_bank.spool_directory,
        }
        if self.topology.has_linked_bank:
            bank_server = SftiBankServer(self.directory, self.sfti_bank)
            values["banks_file"] = self._cleanup.enter_context(bank_server).banks_file
        self._environment = {name.upper(): str(value) for name, value in values.items()}

    def _start_processes(self) -> None:
        worker_option = f"--workers={self.topology.gunicorn_worker_count}"
        for index, port in enumerate(self.api_ports):
            self._start_module(f"http-api-{index}", *_build_gunicorn_command(port), worker_option)
        self._start_module(
            "http-sockets",
            *_build_gunicorn_command(self.socket_port),
            "--worker-class=gevent",
            SOCKET_ASYNC_MODE="gevent",
        )
        if self.topology.uses_supervisor:
            roles = (f"{queue}=1" for queue in self.topology.worker_queues)
            self._start_module("workers", "couvert.supervisor", *roles, "beat")
        else:
            for queue in self.topology.worker_queues:
                self.start_worker(queue)
            self._start_module("beat", *CELERY, "beat")
        self._start_module("smtp", "couvert.smtp")
        self.wait_until_ready()

    def _start_module(self, name: str, *arguments: str, **variables: str) -> ManagedProcess:
        return self._start_process(name, [self.topology.python_path, "-m", *arguments], **variables)

    def _start_process(self, name: str, arguments: list[str], **variables: str) -> ManagedProcess:
        log_path = self.directory / f"{name}.log"
        process = ManagedProcess(arguments, log_path, {**self._environment, **variables})
        self._cleanup.callback(process.kill_group)
        self.processes[name] = process
        return process

    def _create_directory(self, name: str) -> Path:
        (self.directory / name).mkdir(parents=True, exist_ok=True)
        return self.directory / name


@contextmanager
def start_temporary_stack(topology: Topology) -> Iterator[ProductionStack]:
    """Run a stack on a new database and directory, and delete both afterwards."""
    with (
        TemporaryDirectory() as directory,
        create_temporary_database() as database_url,
        ProductionStack(Path(directory), database_url, topology) as stack,
    ):
        yield stack


def _build_gunicorn_command(port: int) -> list[str]:
    return ["gunicorn", "couvert.wsgi:app", GUNICORN_CONFIG, f"--bind=127.0.0.1:{port}"]


def _is_api_ready(url: str) -> bool:
    try:
        return requests.get(f"{url}/ready", timeout=5).ok
    except requests.RequestException:
        return False


def _is_worker_ready(process: ManagedProcess) -> bool:
    return " ready." in process.read_output()
