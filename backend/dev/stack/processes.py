import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import Any

HOST = "127.0.0.1"
DEFAULT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.1


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as probe_socket:
        return int(probe_socket.getsockname()[1])


def is_listening(port: int) -> bool:
    with socket.socket() as probe_socket:
        return probe_socket.connect_ex((HOST, port)) == 0


def wait_until(condition: Callable[[], object], timeout: float = DEFAULT_TIMEOUT_SECONDS) -> None:
    deadline = time.monotonic() + timeout
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition did not hold within {timeout} s.")
        time.sleep(POLL_INTERVAL_SECONDS)


class Service:
    """A restartable process, in its own process group, whose output goes to `log_path`."""

    def __init__(
        self,
        command: Sequence[str | Path],
        log_path: Path,
        is_ready: Callable[[], object],
        **popen_options: Any,
    ) -> None:
        self.log_path = log_path
        self._command = command
        self._is_ready = is_ready
        self._popen_options = popen_options
        self._process: subprocess.Popen[bytes] | None = None

    def start(self) -> None:
        """Start the process unless it runs, and wait until it is ready."""
        if self._process:
            return
        with self.log_path.open("ab") as log:
            process = self._process = subprocess.Popen(
                self._command, stdout=log, stderr=log, start_new_session=True, **self._popen_options
            )
        wait_until(lambda: process.poll() is not None or self._is_ready())
        if process.poll() is not None:
            raise RuntimeError(f"{self._command[0]} exited:\n{self.read_log()}")

    def stop(self, signal_number: int = signal.SIGKILL) -> None:
        if self._process:
            with suppress(ProcessLookupError):
                os.killpg(self._process.pid, signal_number)
            self._process.wait()
            self._process = None

    @contextmanager
    def freeze(self) -> Iterator[None]:
        """Suspend the process, so that it accepts connections and never answers."""
        assert self._process is not None, "The service is not running."
        os.killpg(self._process.pid, signal.SIGSTOP)
        try:
            yield
        finally:
            os.killpg(self._process.pid, signal.SIGCONT)

    def read_log(self) -> str:
        return self.log_path.read_text()
