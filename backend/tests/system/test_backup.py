"""Follows the backup and restore steps of docs/operations.md."""

import shutil
import subprocess
from uuid import uuid4

import psycopg
import pytest

from core.tenancy import TENANT_ROLE
from dev.stack.deployment import create_api_client, run_deployment
from dev.stack.postgres import find_postgres_program
from privacy.tests.archives import read_archive
from tests.system.support import build_claim_request, create_vessel, system_test

pytestmark = system_test


def run_postgres_program(name, *arguments):
    subprocess.run([find_postgres_program(name), *arguments], check=True)


def export_company(deployment, company_id):
    archive_path = deployment.directory / "export.zip"
    deployment.run_command("export_company", company_id, str(archive_path))
    return read_archive(archive_path)


@pytest.fixture(scope="module")
def restored_deployment(deployment, session):
    create_vessel(session.client).raise_for_status()
    session.client.send(build_claim_request(session.client, str(uuid4()))).raise_for_status()
    dump_path = deployment.directory / "walboord.dump"
    run_postgres_program("pg_dump", "--format=custom", "-f", dump_path, deployment.postgres.url)

    with run_deployment() as restored:
        url = restored.postgres.url
        create_role = f"CREATE ROLE {TENANT_ROLE} NOLOGIN; GRANT {TENANT_ROLE} TO CURRENT_USER"
        run_postgres_program("psql", url, "--command", create_role)
        run_postgres_program("pg_restore", "--no-owner", "--exit-on-error", "-d", url, dump_path)
        shutil.copytree(deployment.media_root, restored.media_root)
        yield restored


def test_restore_gives_the_same_records_and_files(deployment, restored_deployment, session):
    records, files = export_company(restored_deployment, session.company_id)

    assert (records, files) == export_company(deployment, session.company_id)
    assert files


def test_device_stays_signed_in_after_a_restore(restored_deployment, session):
    _, port = restored_deployment.start_web_process()

    with create_api_client(port) as client:
        response = client.get("/me", headers=session.client.headers)

    assert response.json()["email"] == session.email


def test_row_level_security_holds_after_a_restore(restored_deployment, session):
    with psycopg.connect(restored_deployment.postgres.url) as connection:
        connection.execute(f"SET ROLE {TENANT_ROLE}")

        def count_vessels(company_id):
            connection.execute("SELECT set_config('app.company_id', %s, true)", [company_id])
            return connection.execute("SELECT count(*) FROM fleet_vessel").fetchone()[0]

        assert count_vessels(session.company_id) > 0
        assert count_vessels(str(uuid4())) == 0
