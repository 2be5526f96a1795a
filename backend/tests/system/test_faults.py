"""Each test breaks one real process. No acknowledged write may be lost or doubled."""

import socket
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from uuid import uuid4

import pytest

from accounts.sign_in import MAX_FAILED_ATTEMPTS
from config.base_settings import HOURLY_RATE_LIMITS
from dev.stack.processes import HOST, wait_until
from tests.support import get_errors
from tests.system.support import (
    build_claim_request,
    create_vessel,
    invite_person,
    list_records,
    open_socket,
    receive_message,
    system_test,
)

pytestmark = system_test

APP_TIMEOUT_SECONDS = 15
BEAT_INTERVAL_SECONDS = 60


def count_claims(client, note):
    return [claim["note"] for claim in list_records(client, "/expenses")].count(note)


def test_saves_and_sign_in_work_while_redis_is_down(deployment, port, session):
    deployment.redis.stop()

    email = invite_person(session.client)["email"]
    with closing(deployment.sign_in(port, email)) as client:
        assert client.get("/me").json()["email"] == email
    assert session.client.get("/health").json() == {"database": True, "redis": False}


def test_attempt_limits_hold_while_redis_is_down(deployment, session):
    deployment.redis.stop()
    client, address = session.client, {"email": invite_person(session.client)["email"]}
    request_limit = HOURLY_RATE_LIMITS["request_code_address"]

    requests = [client.post("/auth/request-code", json=address) for _ in range(request_limit + 1)]
    codes = [mail["code"] for mail in deployment.list_mail(address["email"])]
    incorrect_code = min({f"{number:06}" for number in range(len(codes) + 1)} - set(codes))
    for _ in range(MAX_FAILED_ATTEMPTS):
        client.post("/auth/verify", json=address | {"code": incorrect_code})

    assert [request.status_code for request in requests] == [204] * request_limit + [429]
    assert client.post("/auth/verify", json=address | {"code": codes[-1]}).status_code == 400


def test_save_succeeds_before_the_app_times_out_while_redis_is_frozen(deployment, session):
    person = {"name": "Jan Smit", "email": f"{uuid4()}@example.com", "role": "crew"}

    with deployment.redis.freeze():
        response = session.client.post("/users", json=person, timeout=APP_TIMEOUT_SECONDS)

    assert response.status_code == 201


def test_jobs_and_live_events_resume_when_redis_returns(deployment, port, session):
    deployment.redis.stop()
    invite_person(session.client)
    deployment.redis.start()

    with open_socket(port, session.client) as websocket:
        person = invite_person(session.client)
        assert receive_message(websocket)["id"] == person["id"]
    wait_until(lambda: deployment.list_mail(person["email"]))


@pytest.fixture
def beat(deployment):
    process = deployment.start_beat()
    yield process
    process.stop()


@pytest.mark.usefixtures("beat")
def test_invitation_from_a_redis_outage_is_sent_once_afterwards(deployment, session):
    deployment.redis.stop()
    email = invite_person(session.client)["email"]

    deployment.redis.start()

    wait_until(lambda: deployment.list_mail(email), timeout=2 * BEAT_INTERVAL_SECONDS)
    assert len(deployment.list_mail(email)) == 1


def test_sign_in_names_the_cause_while_smtp_is_down(deployment, session):
    address = {"email": session.email}
    deployment.smtp.stop()

    response = session.client.post("/auth/request-code", json=address)
    deployment.smtp.start()

    assert (response.status_code, get_errors(response)) == (503, [("mail_unavailable", None)])
    assert session.client.post("/auth/request-code", json=address).status_code == 204


def test_request_names_the_cause_while_postgres_is_down(deployment, session):
    deployment.postgres.stop()

    response = session.client.get("/me", timeout=APP_TIMEOUT_SECONDS)
    deployment.postgres.start()

    assert (response.status_code, get_errors(response)) == (503, [("database_unavailable", None)])
    wait_until(lambda: session.client.get("/me").is_success)


def test_postgres_crash_loses_and_doubles_no_acknowledged_write(deployment, session):
    client_ids = [str(uuid4()) for _ in range(60)]
    statuses = []

    def create_with_retries(client_id):
        def attempt_create():
            statuses.append(status := create_vessel(session.client, client_id).status_code)
            return status in (200, 201)

        wait_until(attempt_create)

    with ThreadPoolExecutor(4) as executor:
        results = executor.map(create_with_retries, client_ids)
        wait_until(lambda: len(statuses) >= 5)
        deployment.postgres.stop()
        deployment.postgres.start()
        list(results)

    names = [vessel["name"] for vessel in list_records(session.client, "/vessels")]
    assert [names.count(client_id) for client_id in client_ids] == [1] * len(client_ids)
    assert set(statuses) <= {200, 201, 503}


def test_upload_is_refused_while_storage_is_not_writable(deployment, session):
    client, client_id = session.client, str(uuid4())
    # File modes do not bind root, so a regular file takes the directory's path instead.
    deployment.media_root.mkdir(exist_ok=True)
    moved_directory = deployment.media_root.rename(deployment.directory / "unmounted-media")
    deployment.media_root.touch()

    response = client.send(build_claim_request(client, client_id))
    deployment.media_root.unlink()
    moved_directory.rename(deployment.media_root)

    assert (response.status_code, get_errors(response)) == (503, [("storage_unavailable", None)])
    assert client.send(build_claim_request(client, client_id)).status_code == 201
    assert count_claims(client, client_id) == 1


@pytest.mark.parametrize("sent_fraction", [0.5, 1], ids=["during upload", "before response"])
def test_retry_after_a_cut_connection_stores_one_whole_claim(port, session, sent_fraction):
    client, client_id = session.client, str(uuid4())
    request = build_claim_request(client, client_id)
    headers = "".join(f"{name}: {value}\r\n" for name, value in request.headers.items())
    body = request.read()
    with socket.create_connection((HOST, port)) as connection:
        connection.sendall(f"POST /api/expenses HTTP/1.1\r\n{headers}\r\n".encode())
        connection.sendall(body[: int(len(body) * sent_fraction)])

    claim = client.send(build_claim_request(client, client_id)).raise_for_status().json()

    assert count_claims(client, client_id) == 1
    assert client.get(f"/expenses/{claim['id']}/receipt").content.startswith(b"\xff\xd8")
