"""`gulrah serve`, Redis and PostgreSQL as child processes on loopback, for tests and benchmarks."""

import asyncio
import os
import shutil
import signal
import socket
import sys
from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path
from typing import Self

import asyncpg

HOST = "127.0.0.1"
START_TIMEOUT_S = 120
STOP_TIMEOUT_S = 60
# PostgreSQL refuses to run as root.
UNPRIVILEGED_USER = "nobody"


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])


@dataclass
class ServiceProcess:
    """A process that listens on `port`. It can be stopped and started again."""

    command: Sequence[str | Path]
    port: int
    url: str
    log_path: Path
    # The process inherits no variable, so that no setting of the caller's reaches it.
    environment: dict[str, str] = field(default_factory=dict)
    user: str | None = None
    stop_signal: signal.Signals = signal.SIGTERM
    process: asyncio.subprocess.Process = field(init=False)

    async def __aenter__(self) -> Self:
        await self.start()
        return self

    async def __aexit__(self, *_exc_info: object) -> None:
        await self.stop()

    async def start(self) -> None:
        with self.log_path.open("ab") as log:
            self.process = await asyncio.create_subprocess_exec(
                *self.command,
                stdout=log,
                stderr=log,
                env=self.environment,
                cwd="/",
                user=self.user,
            )
        try:
            await asyncio.wait_for(self._wait_until_listening(), START_TIMEOUT_S)
        except BaseException:
            await self.stop()
            raise

    async def stop(self, stop_signal: signal.Signals | None = None) -> None:
        with suppress(ProcessLookupError):
            self.process.send_signal(stop_signal or self.stop_signal)
        try:
            await asyncio.wait_for(self.process.wait(), STOP_TIMEOUT_S)
        except TimeoutError:
            self.process.kill()
            raise

    async def _wait_until_listening(self) -> None:
        while self.process.returncode is None:
            with suppress(ConnectionRefusedError), socket.create_connection((HOST, self.port)):
                return
            await asyncio.sleep(0.05)
        raise RuntimeError(f"{self.command[0]} exited:\n{self.log_path.read_text()[-2000:]}")


def create_server_process(
    directory: Path, environment: dict[str, str], *options: str
) -> ServiceProcess:
    port = find_free_port()
    program = str(Path(sys.executable).with_name("gulrah"))
    command = [program, "serve", "--port", str(port), *options]
    log_path = directory / f"gulrah-{port}.log"
    return ServiceProcess(command, port, f"http://{HOST}:{port}", log_path, environment)


def create_redis_process(directory: Path) -> ServiceProcess:
    port = find_free_port()
    return ServiceProcess(
        [find_program("redis-server"), "--bind", HOST, "--port", str(port), "--save", ""],
        port,
        f"redis://{HOST}:{port}",
        directory / "redis.log",
        user=get_service_user(),
        # This also ends a process that a test has suspended.
        stop_signal=signal.SIGKILL,
    )


async def create_postgres_process(directory: Path) -> ServiceProcess:
    """Create a cluster under `directory`, which becomes the service user's."""
    user = get_service_user()
    if user:
        shutil.chown(directory, user)
    data_directory = directory / "postgres"
    initdb = await asyncio.create_subprocess_exec(
        *(find_program("initdb"), "--pgdata", data_directory, "--username", "postgres"),
        *("--auth", "trust", "--encoding", "UTF8", "--no-locale", "--no-sync"),
        stdout=asyncio.subprocess.DEVNULL,
        cwd=directory,
        user=user,
    )
    if await initdb.wait():
        raise RuntimeError(f"initdb exited with status {initdb.returncode}")
    port = find_free_port()
    return ServiceProcess(
        [find_program("postgres"), "-D", data_directory, "-h", HOST, "-p", str(port), "-k", ""],
        port,
        f"postgresql://postgres@{HOST}:{port}/postgres",
        directory / "postgres.log",
        user=user,
        # SIGTERM would wait for every client to disconnect.
        stop_signal=signal.SIGINT,
    )


async def wait_for_postgres(process: ServiceProcess) -> None:
    """PostgreSQL listens before it accepts connections."""
    async with asyncio.timeout(START_TIMEOUT_S):
        while True:
            with suppress(asyncpg.CannotConnectNowError):
                await (await asyncpg.connect(process.url)).close()
                return
            await asyncio.sleep(0.05)


def get_service_user() -> str | None:
    return UNPRIVILEGED_USER if os.geteuid() == 0 else None


def find_program(name: str) -> str:
    """Search PATH, and then the directories in which Debian keeps PostgreSQL's programs."""
    postgres_directories = sorted(Path("/usr/lib/postgresql").glob("*/bin"), reverse=True)
    search_path = os.pathsep.join(map(str, [*os.get_exec_path(), *postgres_directories]))
    program = shutil.which(name, path=search_path)
    if program is None:
        raise FileNotFoundError(f"{name} is not installed")
    return program
