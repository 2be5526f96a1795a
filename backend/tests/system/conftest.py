"""One production deployment on private loopback ports serves every system test."""

from contextlib import closing
from dataclasses import dataclass

import httpx
import pytest

from dev.stack.deployment import run_deployment


@dataclass(frozen=True)
class OfficeSession:
    email: str
    company_id: str
    client: httpx.Client


@pytest.fixture(scope="package")
def deployment():
    with run_deployment() as deployment:
        deployment.run_command("migrate")
        deployment.start_worker("default")
        yield deployment


@pytest.fixture(scope="package")
def web_process(deployment):
    return deployment.start_web_process()


@pytest.fixture(scope="package")
def port(web_process):
    return web_process[1]


@pytest.fixture(scope="package")
def session(deployment, port):
    """The office user of a company that the operator's command created."""
    email = "office@example.com"
    deployment.run_command(
        "create_company", "--name=Maas BV", f"--office-email={email}", "--office-name=Eva Bakker"
    )
    with closing(deployment.sign_in(port, email)) as client:
        yield OfficeSession(email, client.get("/company").json()["id"], client)


@pytest.fixture
def compute_worker(deployment):
    worker = deployment.start_worker("compute")
    yield worker
    worker.stop()


@pytest.fixture(autouse=True)
def _restart_stopped_services(deployment):
    yield
    for service in (deployment.postgres, deployment.redis, deployment.smtp):
        service.start()
