"""The behaviour that every resource inherits, shown on vessels."""

from functools import partial

import pytest
from channels.layers import get_channel_layer
from redis import ConnectionError as RedisConnectionError

from accounts.tests.factories import UserFactory
from fleet.models import Vessel
from fleet.tests.factories import VesselFactory
from fleet.views import VesselViewSet
from tests.support import create_client, get_errors, run_concurrently

NEW_VESSEL = {"name": "Test Barge", "minCrew": 3, "clientId": "request-1"}


def test_repeated_create_returns_the_first_record(office_client):
    first_response = office_client.post("/api/vessels", NEW_VESSEL)

    second_response = office_client.post("/api/vessels", NEW_VESSEL)

    assert (first_response.status_code, second_response.status_code) == (201, 200)
    assert second_response.json() == first_response.json()


def test_concurrent_repeats_create_one_record(transactional_db, office):
    requests = [partial(create_client(office).post, "/api/vessels", NEW_VESSEL) for _ in range(4)]

    responses = run_concurrently(*requests)

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 201]
    assert Vessel.objects.count() == 1


def test_client_id_is_unique_per_user(office_client):
    office_client.post("/api/vessels", NEW_VESSEL)

    response = create_client(UserFactory(role="office")).post("/api/vessels", NEW_VESSEL)

    assert response.status_code == 201


def test_refused_create_does_not_use_up_its_client_id(office_client):
    office_client.post("/api/vessels", NEW_VESSEL | {"minCrew": 0})

    assert office_client.post("/api/vessels", NEW_VESSEL).status_code == 201


def test_repeated_create_does_not_revive_a_deleted_record(office_client):
    office_client.post("/api/vessels", NEW_VESSEL)
    Vessel.objects.all().delete()

    assert get_errors(office_client.post("/api/vessels", NEW_VESSEL)) == [("record_deleted", None)]


def test_outdated_edit_is_refused_with_the_newer_record(office_client, vessel):
    path = f"/api/vessels/{vessel.id}"
    version = office_client.get(path).json()["updatedAt"]
    newer_record = office_client.patch(path, {"minCrew": 4, "updatedAt": version}).json()

    response = office_client.patch(path, {"minCrew": 5, "updatedAt": version})

    assert (response.status_code, get_errors(response)) == (409, [("stale_edit", None)])
    assert response.json()["errors"][0]["meta"] == {"current": newer_record}


def test_repeated_edit_succeeds_without_side_effects(office_client, vessel, live_messages):
    path = f"/api/vessels/{vessel.id}"
    edit = {"minCrew": 4, "updatedAt": office_client.get(path).json()["updatedAt"]}
    edited_record = office_client.patch(path, edit).json()
    live_messages.clear()

    response = office_client.patch(path, edit)

    assert (response.status_code, response.json(), live_messages) == (200, edited_record, [])


def test_one_of_two_concurrent_edits_wins(transactional_db, office, vessel):
    path, version = f"/api/vessels/{vessel.id}", vessel.updated_at.isoformat()
    requests = [
        partial(create_client(office).patch, path, {"minCrew": min_crew, "updatedAt": version})
        for min_crew in (4, 5)
    ]

    responses = run_concurrently(*requests)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_write_publishes_only_the_resource_and_id(office_client, company, live_messages):
    vessel_id = office_client.post("/api/vessels", NEW_VESSEL).json()["id"]

    assert live_messages == [
        (f"office.{company.id}", {"type": "live.event", "resource": "vessels", "id": vessel_id})
    ]


def test_unreachable_channel_layer_does_not_fail_a_save(office_client, monkeypatch):
    async def refuse_message(group, message):
        raise RedisConnectionError

    monkeypatch.setattr(get_channel_layer(), "group_send", refuse_message)

    assert office_client.post("/api/vessels", NEW_VESSEL).status_code == 201


def test_failure_after_a_write_rolls_it_back(office_client, monkeypatch, live_messages):
    def fail_serialization(view, record_id):
        raise RuntimeError

    monkeypatch.setattr(VesselViewSet, "serialize_record", fail_serialization)
    office_client.raise_request_exception = False

    response = office_client.post("/api/vessels", NEW_VESSEL)

    assert (response.status_code, response.json()["type"]) == (500, "server_error")
    assert (Vessel.objects.count(), live_messages) == (0, [])


@pytest.mark.parametrize("path", ["/api/vessels", "/api/users"])
def test_list_row_equals_the_single_record(office_client, vessel, path):
    [row] = office_client.get(path).json()["results"]

    assert row == office_client.get(f"{path}/{row['id']}").json()


def test_cursor_pages_cover_records_with_equal_names_once(office_client):
    expected_ids = sorted(str(vessel.id) for vessel in VesselFactory.create_batch(5, name="Maria"))
    listed_ids, url = [], "/api/vessels?pageSize=2"

    while url:
        page = office_client.get(url).json()
        listed_ids += [vessel["id"] for vessel in page["results"]]
        url = page["next"]

    assert listed_ids == expected_ids


@pytest.mark.parametrize(
    ("body", "expected_status", "expected_code"),
    [
        ("{", 400, "parse_error"),
        ("[]", 400, "invalid"),
        ("[" * 100_000, 400, "parse_error"),
        ('{"name": "a\\u0000", "minCrew": 3}', 400, "null_characters_not_allowed"),
        ('{"name": "a", "minCrew": NaN}', 400, "invalid"),
        ('"' + "x" * 3_000_000 + '"', 413, "request_too_large"),
    ],
    ids=["truncated", "array", "nested", "null character", "NaN", "oversized"],
)
def test_malformed_body_is_a_client_error(office_client, body, expected_status, expected_code):
    response = office_client.post("/api/vessels", body, content_type="application/json")

    assert (response.status_code, get_errors(response)[0][0]) == (expected_status, expected_code)


@pytest.mark.parametrize("path", ["/api/unknown", "/api/vessels/1", "/api/vessels/" + "-" * 36])
def test_unknown_path_is_not_found_in_the_error_format(office_client, path):
    response = office_client.get(path)

    assert (response.status_code, get_errors(response)) == (404, [("not_found", None)])
