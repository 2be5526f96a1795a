import json
from contextlib import contextmanager
from uuid import uuid4

import pytest
from websockets.sync.client import connect

from dev.stack.processes import HOST
from files.tests.samples import build_image

SOCKET_TIMEOUT_SECONDS = 30

# pytest-xdist runs the tests of one group in one process, so they share one deployment.
system_test = pytest.mark.xdist_group("system")


def create_vessel(client, client_id=None):
    client_id = client_id or str(uuid4())
    return client.post("/vessels", json={"name": client_id, "minCrew": 3, "clientId": client_id})


def invite_person(client):
    email = f"crew-{uuid4().hex}@example.com"
    person = {"name": "Jan Smit", "email": email, "role": "crew"}
    return client.post("/users", json=person).raise_for_status().json()


def build_claim_request(client, client_id):
    fields = {
        "amount": "42.50",
        "currency": "EUR",
        "spentOn": "2025-01-09",
        "category": "travel",
        "note": client_id,
        "clientId": client_id,
    }
    receipt = ("receipt.jpg", build_image(size=(600, 800)))
    return client.build_request("POST", "/expenses", data=fields, files={"receipt": receipt})


def list_records(client, path):
    return client.get(path, params={"pageSize": 500}).raise_for_status().json()["results"]


@contextmanager
def open_socket(port, client):
    with connect(f"ws://{HOST}:{port}/api/live", proxy=None) as websocket:
        websocket.send(json.dumps({"token": client.headers["Authorization"].split()[1]}))
        assert receive_message(websocket) == {"kind": "ready"}
        yield websocket


def receive_message(websocket):
    return json.loads(websocket.recv(SOCKET_TIMEOUT_SECONDS))
