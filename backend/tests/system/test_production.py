import json

import pytest

from dev.stack.processes import wait_until
from tests.system.support import (
    create_vessel,
    invite_person,
    open_socket,
    receive_message,
    system_test,
)

pytestmark = system_test


def test_company_created_by_command_signs_in_without_dev_code(deployment, session):
    assert not (deployment.directory / "source" / "dev").exists()
    assert session.client.get("/me").json()["company"]["name"] == "Maas BV"


def test_worker_delivers_an_invitation(deployment, session):
    email = invite_person(session.client)["email"]

    wait_until(lambda: deployment.list_mail(email))

    assert deployment.list_mail(email)[0]["subject"] == "Maas BV invites you to Walboord"


def test_change_reaches_a_socket_of_another_web_process(deployment, session):
    second_process, second_port = deployment.start_web_process()

    with open_socket(second_port, session.client) as websocket:
        vessel_id = create_vessel(session.client).json()["id"]
        message = receive_message(websocket)
    second_process.stop()

    assert message == {"kind": "change", "resource": "vessels", "id": vessel_id}


def test_consecutive_downloads_do_not_exhaust_the_database_pool(session):
    for _ in range(150):
        download = session.client.get("/imports/template?kind=people")
        next_response = session.client.get("/me")

        assert (download.status_code, next_response.status_code) == (200, 200)


def test_log_is_json_without_addresses_codes_or_tokens(deployment, web_process, session):
    log = web_process[0].read_log()
    codes = [mail["code"] for mail in deployment.list_mail(session.email) if mail["code"]]
    token = session.client.headers["Authorization"].split()[1]

    entries = [json.loads(line) | {"time": None} for line in log.splitlines()]

    assert any(entry.get("route") == "api/auth/verify" for entry in entries)
    assert [secret for secret in (session.email, token, *codes) if secret in str(entries)] == []


def test_settings_pass_the_deployment_checks(deployment):
    output = deployment.run_command(
        "check", "--deploy", "--fail-level=WARNING", PUBLIC_URL="https://walboord.example.com"
    )

    assert "no issues" in output


@pytest.mark.parametrize("variable", ["SECRET_KEY", "DATABASE_URL", "REDIS_URL", "EMAIL_URL"])
def test_server_refuses_to_start_without_a_required_variable(deployment, monkeypatch, variable):
    monkeypatch.delitem(deployment.environment, variable)

    with pytest.raises(RuntimeError, match=f"Set the {variable} environment variable"):
        deployment.run_command("check")
