"""A throwaway PostgreSQL cluster, run from the programs that are installed on this machine."""

import os
import shutil
import signal
import subprocess
from pathlib import Path
from typing import Any

import psycopg

from dev.stack.processes import HOST, Service, find_free_port

DATABASE_NAME = OWNER_NAME = "walboord"
# PostgreSQL refuses to run as root.
UNPRIVILEGED_USER = "nobody"


def find_postgres_program(name: str) -> Path:
    """Debian keeps the server's programs off PATH."""
    initdb_path = shutil.which("initdb") or max(
        Path("/usr/lib/postgresql").glob("*/bin/initdb"), default=None
    )
    if initdb_path is None:
        raise FileNotFoundError("initdb is neither on PATH nor in /usr/lib/postgresql.")
    return Path(initdb_path).resolve().with_name(name)


class PostgresCluster(Service):
    """Holds one empty database, whose owner has CREATEROLE but is no superuser."""

    def __init__(self, directory: Path) -> None:
        self._port = find_free_port()
        self._data_directory = directory / "postgres"
        self._run_options: dict[str, Any] = {"cwd": directory}
        if os.geteuid() == 0:
            self._run_options["user"] = UNPRIVILEGED_USER
        self.url = f"postgres://{OWNER_NAME}@{HOST}:{self._port}/{DATABASE_NAME}"
        command = [
            str(find_postgres_program("postgres")),
            *("-D", str(self._data_directory), "-h", HOST, "-p", str(self._port), "-k", ""),
        ]
        super().__init__(
            command, directory / "postgres.log", self._accepts_connections, **self._run_options
        )

    def create(self) -> None:
        self._data_directory.mkdir()
        if "user" in self._run_options:
            shutil.chown(self._data_directory, UNPRIVILEGED_USER)
        options = ["--auth=trust", "--username=postgres", "--encoding=UTF8", "--no-locale"]
        subprocess.run(
            [find_postgres_program("initdb"), *options, "--no-sync", self._data_directory],
            check=True,
            stdout=subprocess.DEVNULL,
            **self._run_options,
        )
        self.start()
        with self._connect_as_superuser() as connection:
            connection.execute(f"CREATE ROLE {OWNER_NAME} LOGIN CREATEROLE")
            connection.execute(f"CREATE DATABASE {DATABASE_NAME} OWNER {OWNER_NAME}")

    def stop(self, signal_number: int = signal.SIGQUIT) -> None:
        """Stop without a checkpoint, so that the next start runs crash recovery."""
        super().stop(signal_number)

    def _connect_as_superuser(self) -> psycopg.Connection:
        return psycopg.connect(host=HOST, port=self._port, user="postgres", autocommit=True)

    def _accepts_connections(self) -> bool:
        try:
            self._connect_as_superuser().close()
        except psycopg.OperationalError:
            return False
        return True
