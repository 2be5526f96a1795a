"""Fill gaps with a real compute worker, and without one."""

from contextlib import closing

import pytest

from dev.stack.processes import wait_until
from tests.system.support import system_test

pytestmark = system_test

# A run on this many uncrewed vessels lasts for the solver's whole time limit of 30 s.
VESSEL_COUNT = 150


@pytest.fixture(scope="module")
def client(deployment, port):
    email = "planner@example.com"
    deployment.run_command(
        "create_company", "--name=Rhein AG", f"--office-email={email}", "--office-name=Uwe Lang"
    )
    vessels = ["Name;Minimum crew", *(f"Vessel {index};2" for index in range(VESSEL_COUNT))]
    people = ["Name;Role", *(f"Captain {index};captain" for index in range(VESSEL_COUNT))]
    with closing(deployment.sign_in(port, email)) as client:
        for kind, lines in (("vessels", vessels), ("people", people)):
            files = {"file": ("import.csv", "\n".join(lines))}
            client.post("/imports/commit", data={"kind": kind}, files=files).raise_for_status()
        yield client


def start_run(client):
    return f"/gap-fills/{client.post('/gap-fills', json={}).raise_for_status().json()['id']}"


def get_status(client, run_path):
    return client.get(run_path).json()["status"]


def wait_for_dequeued_status(client, run_path):
    wait_until(lambda: get_status(client, run_path) != "queued")
    return get_status(client, run_path)


@pytest.mark.usefixtures("compute_worker")
def test_cancelled_run_frees_the_worker_for_the_next(client):
    first_path = start_run(client)
    assert wait_for_dequeued_status(client, first_path) == "running"

    client.post(f"{first_path}/cancel").raise_for_status()

    assert wait_for_dequeued_status(client, start_run(client)) == "running"
    assert get_status(client, first_path) == "cancelled"


def test_run_without_a_worker_is_unavailable_and_a_retry_starts(client, compute_worker):
    compute_worker.stop()
    first_path = start_run(client)
    assert wait_for_dequeued_status(client, first_path) == "unavailable"

    compute_worker.start()

    assert wait_for_dequeued_status(client, start_run(client)) == "running"
    assert get_status(client, first_path) == "unavailable"
