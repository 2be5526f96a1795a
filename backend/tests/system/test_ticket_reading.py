"""The compute worker is slow or dies while it reads a ticket."""

import os
from contextlib import closing, contextmanager, suppress
from datetime import UTC, datetime, timedelta

import pytest

from dev.stack.processes import wait_until
from dev.tickets.bookings import ONE_WAY
from dev.tickets.generator import generate_pdf
from tests.system.support import (
    create_vessel,
    invite_person,
    open_socket,
    receive_message,
    system_test,
)
from tickets.tests.factories import build_leg

pytestmark = system_test

CONTENT = generate_pdf(ONE_WAY)


@pytest.fixture
def passenger(session):
    return invite_person(session.client)


@pytest.fixture
def draft_path(session, passenger):
    client, start = session.client, datetime.now(UTC) + timedelta(days=7)
    assignment = {
        "vesselId": create_vessel(client).json()["id"],
        "userId": passenger["id"],
        "roleOnBoard": "crew",
        "start": start.isoformat(),
        "end": (start + timedelta(days=14)).isoformat(),
    }
    form = {"assignmentId": client.post("/assignments", json=assignment).json()["id"]}
    draft = client.post("/tickets", data=form, files={"file": ("ticket.pdf", CONTENT)}).json()
    return f"/tickets/{draft['id']}"


@contextmanager
def block_read(deployment, client, draft_path):
    """Hold the worker inside its read, by serving the stored file from a pipe without data."""
    stored_paths = [path for path in deployment.media_root.rglob("*") if path.is_file()]
    path = max(
        (path for path in stored_paths if path.read_bytes() == CONTENT), key=os.path.getmtime
    )
    path.unlink()
    os.mkfifo(path)
    descriptors = []

    def open_write_end():
        # This fails until the worker has opened the read end.
        with suppress(OSError):
            descriptors.append(os.open(path, os.O_WRONLY | os.O_NONBLOCK))
        return descriptors

    client.post(f"{draft_path}/extract").raise_for_status()
    wait_until(open_write_end)
    try:
        yield
    finally:
        os.close(descriptors[0])
        path.unlink()
        path.write_bytes(CONTENT)


def get_extraction(client, draft_path):
    return client.get(draft_path).json()["extraction"]


def test_slow_read_does_not_delay_a_push(
    deployment, port, session, compute_worker, passenger, draft_path
):
    client = session.client
    manual_ticket = build_leg(assignmentId=client.get(draft_path).json()["assignmentId"])

    with (
        closing(deployment.sign_in(port, passenger["email"])) as passenger_client,
        open_socket(port, passenger_client) as websocket,
        block_read(deployment, client, draft_path),
    ):
        client.post("/tickets", json=manual_ticket).raise_for_status()

        wait_until(lambda: "KL1372" in str(receive_message(websocket)))
        assert get_extraction(client, draft_path) == "pending"


def test_read_fails_when_its_worker_is_killed_and_the_next_succeeds(
    deployment, session, compute_worker, draft_path
):
    client = session.client
    with block_read(deployment, client, draft_path):
        compute_worker.stop()
    assert get_extraction(client, draft_path) == "pending"

    wait_until(lambda: get_extraction(client, draft_path) == "failed")
    compute_worker.start()
    client.post(f"{draft_path}/extract").raise_for_status()

    wait_until(lambda: get_extraction(client, draft_path) != "pending")
    assert get_extraction(client, draft_path) == "done"
    assert client.post(f"{draft_path}/confirm", json={"legs": [build_leg()]}).status_code == 200
