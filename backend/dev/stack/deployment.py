"""Deploys a copy of the server without dev/, with its own PostgreSQL, Redis and SMTP server."""

import os
import secrets
import shutil
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
from django.conf import settings

from dev.stack.postgres import PostgresCluster
from dev.stack.processes import HOST, Service, find_free_port, is_listening

REQUEST_TIMEOUT_SECONDS = 30
UNRELEASED_FILES = shutil.ignore_patterns("dev", "tests", "conftest.py", ".*")


class Deployment:
    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self.media_root = directory / "media"
        self.postgres = PostgresCluster(directory)
        self._services: list[Service] = [self.postgres]
        self._source_directory = directory / "source"
        redis_port, smtp_port, self._inbox_port = (find_free_port() for _ in range(3))
        self.environment = {
            "PATH": os.environ["PATH"],
            "SECRET_KEY": secrets.token_urlsafe(50),
            "DATABASE_URL": self.postgres.url,
            "REDIS_URL": f"redis://{HOST}:{redis_port}/0",
            "EMAIL_URL": f"smtp://{HOST}:{smtp_port}",
            "MEDIA_ROOT": str(self.media_root),
            "WEB_ROOT": str(settings.WEB_ROOT),
            # Celery otherwise warns when a test runs as root.
            "C_FORCE_ROOT": "1",
        }
        self.redis = Service(
            ["redis-server", "--bind", HOST, "--port", str(redis_port), "--save", ""],
            directory / "redis.log",
            lambda: is_listening(redis_port),
            cwd=directory,
        )
        mail_options = [f"--smtp-port={smtp_port}", f"--inbox-port={self._inbox_port}"]
        self.smtp = Service(
            [sys.executable, "-m", "dev.mail_server", *mail_options],
            directory / "smtp.log",
            lambda: is_listening(self._inbox_port),
            cwd=settings.BASE_DIR,
        )
        self._services += [self.redis, self.smtp]

    def start_backing_services(self) -> None:
        shutil.copytree(settings.BASE_DIR, self._source_directory, ignore=UNRELEASED_FILES)
        self.postgres.create()
        self.redis.start()
        self.smtp.start()

    def start_web_process(self) -> tuple[Service, int]:
        """Return the daphne process and its port."""
        port = find_free_port()
        options = [f"--bind={HOST}", f"--port={port}", f"--access-log={os.devnull}"]
        service = Service(
            [sys.executable, "-m", "daphne", *options, "config.asgi:application"],
            self.directory / f"web-{port}.log",
            lambda: is_listening(port),
            cwd=self._source_directory,
            env=self.environment,
        )
        return self._start_service(service), port

    def start_worker(self, queue: str) -> Service:
        options = ["--concurrency=1", f"--queues={queue}", f"--hostname={queue}"]
        return self._start_celery(f"worker-{queue}", "worker", *options)

    def start_beat(self) -> Service:
        return self._start_celery("beat", "beat", f"--schedule={self.directory / 'beat-schedule'}")

    def run_command(self, *arguments: str, **environment: str) -> str:
        """Run `manage.py` with the overrides in `environment`, and return its output."""
        result = subprocess.run(
            [sys.executable, "manage.py", *arguments],
            cwd=self._source_directory,
            env=self.environment | environment,
            capture_output=True,
            text=True,
        )
        if result.returncode:
            raise RuntimeError(f"manage.py {arguments[0]} failed:\n{result.stderr}")
        return result.stdout

    def list_mail(self, recipient: str) -> list[dict[str, str]]:
        return list(httpx.get(f"http://{HOST}:{self._inbox_port}/{recipient}").json())

    def sign_in(self, port: int, email: str, headers: dict[str, str] | None = None) -> httpx.Client:
        client = create_api_client(port)
        client.headers.update(headers)
        client.post("/auth/request-code", json={"email": email}).raise_for_status()
        code = next(mail["code"] for mail in reversed(self.list_mail(email)) if mail["code"])
        response = client.post("/auth/verify", json={"email": email, "code": code})
        client.headers["Authorization"] = f"Token {response.raise_for_status().json()['token']}"
        return client

    def stop(self) -> None:
        for service in reversed(self._services):
            service.stop()

    def _start_celery(self, name: str, *arguments: str) -> Service:
        # Celery creates this file when it has started, and a killed process leaves it behind.
        pid_path = self.directory / f"{name}.pid"
        pid_path.unlink(missing_ok=True)
        service = Service(
            [sys.executable, "-m", "celery", "-qA", "config", *arguments, f"--pidfile={pid_path}"],
            self.directory / f"{name}.log",
            pid_path.exists,
            cwd=self._source_directory,
            env=self.environment,
        )
        return self._start_service(service)

    def _start_service(self, service: Service) -> Service:
        self._services.append(service)
        service.start()
        return service


def create_api_client(port: int) -> httpx.Client:
    return httpx.Client(base_url=f"http://{HOST}:{port}/api", timeout=REQUEST_TIMEOUT_SECONDS)


@contextmanager
def run_deployment() -> Iterator[Deployment]:
    """Yield a deployment whose database is empty, and remove all of it afterwards."""
    with TemporaryDirectory(prefix="walboord-") as directory:
        # PostgreSQL may run as another user, who has to reach its data directory.
        Path(directory).chmod(0o711)
        deployment = Deployment(Path(directory))
        try:
            deployment.start_backing_services()
            yield deployment
        finally:
            deployment.stop()
