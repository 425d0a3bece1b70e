import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Sequence
from contextlib import ExitStack, suppress
from typing import Any, Self

HOST = "127.0.0.1"
TIMEOUT_SECONDS = 180


class Process:
    """A child process that can be killed and started again. It stops with its `with` block."""

    def __init__(
        self,
        command: Sequence[str],
        *,
        port: int | None = None,
        kill_signal: signal.Signals = signal.SIGKILL,
        **popen_options: Any,
    ) -> None:
        self.command = command
        self.port = port
        self.kill_signal = kill_signal
        self.popen_options = popen_options

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_exception_info: object) -> None:
        self.kill()

    @property
    def address(self) -> str:
        return f"{HOST}:{self.port}"

    def start(self) -> None:
        """Start the process, and wait until it listens on `port`, if it has one."""
        # With a session of its own, kill also reaches its children, such as ffmpeg.
        self.popen = subprocess.Popen(self.command, start_new_session=True, **self.popen_options)  # noqa: S603
        with ExitStack() as on_failure:
            on_failure.callback(self.kill)
            wait_until(self._is_ready)
            on_failure.pop_all()

    def kill(self) -> None:
        if self.popen.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(self.popen.pid, self.kill_signal)
            self.popen.wait(TIMEOUT_SECONDS)

    def _is_ready(self) -> bool:
        if (exit_status := self.popen.poll()) is not None:
            raise subprocess.CalledProcessError(exit_status, self.command)
        with socket.socket() as client:
            return self.port is None or client.connect_ex((HOST, self.port)) == 0


def build_redis_process(port: int, **popen_options: Any) -> Process:
    command = ["redis-server", "--bind", HOST, "--port", str(port), "--save", ""]
    return Process(command, port=port, **popen_options)


def find_free_ports(port_count: int) -> list[int]:
    with ExitStack() as stack:
        servers = [stack.enter_context(socket.create_server((HOST, 0))) for _ in range(port_count)]
        return [server.getsockname()[1] for server in servers]


def wait_until(predicate: Callable[[], object]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate stayed false for {TIMEOUT_SECONDS} s.")
        time.sleep(0.1)
