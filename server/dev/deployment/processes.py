"""A child process that can be killed and started again."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from pathlib import Path
from typing import TypeVar

ResultT = TypeVar("ResultT")

START_TIMEOUT_SECONDS = 180


class ManagedProcess:
    """Runs `arguments` in its own process group, with its output appended to `log_path`."""

    def __init__(
        self,
        arguments: Sequence[str],
        log_path: Path,
        environment: Mapping[str, str] | None = None,
    ) -> None:
        self.arguments = arguments
        self.log_path = log_path
        self.environment = {**os.environ, **(environment or {})}
        self._process = self._spawn_process()

    @property
    def pid(self) -> int:
        return self._process.pid

    def read_output(self) -> str:
        """Return the output since the latest start."""
        return self.log_path.read_bytes()[self._log_offset :].decode()

    def wait_until_ready(self, is_ready: Callable[[], object]) -> None:
        wait_until(lambda: self._process.poll() is not None or is_ready(), START_TIMEOUT_SECONDS)
        if self._process.returncode is not None:
            raise RuntimeError(f"{self.arguments} exited:\n{self.read_output()}")

    def signal_group(self, signal_number: signal.Signals) -> None:
        os.killpg(self.pid, signal_number)

    def kill_group(self) -> None:
        with suppress(ProcessLookupError):
            self.signal_group(signal.SIGKILL)
        self._process.wait()

    def kill_and_restart(self) -> None:
        self.kill_group()
        self._process = self._spawn_process()

    def _spawn_process(self) -> subprocess.Popen[bytes]:
        with self.log_path.open("ab") as log_file:
            self._log_offset = log_file.tell()
            return subprocess.Popen(
                self.arguments,
                cwd=self.log_path.parent,
                env=self.environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )


def wait_until(get_result: Callable[[], ResultT | None], timeout_seconds: float = 60) -> ResultT:
    """Return the first truthy value of `get_result`.

    Raises:
        TimeoutError: If there is none within `timeout_seconds`.
    """
    deadline = time.monotonic() + timeout_seconds
    while time.monotonic() < deadline:
        if result := get_result():
            return result
        time.sleep(0.1)
    raise TimeoutError(f"{get_result.__qualname__} stayed falsy for {timeout_seconds} s")


def find_free_port() -> int:
    """Return a port in TIME_WAIT: a server can bind it, but the kernel assigns it to no socket."""
    with socket.create_server(("127.0.0.1", 0)) as server:
        port: int = server.getsockname()[1]
        with socket.create_connection(("127.0.0.1", port)):
            server.accept()[0].close()
        return port


def is_port_open(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0
