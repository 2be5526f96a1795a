import pytest
from django.db import IntegrityError

from accounts.tests.factories import UserFactory
from core.models import ChangeRecord
from fleet.tests.factories import VesselFactory
from planning.models import Assignment
from planning.tests.support import (
    build_assignment_body,
    create_assignment,
    list_messages,
    on_first_of_may,
    to_iso,
    to_time,
)
from tests.support import count_queries, create_client, get_errors, run_concurrently

pytestmark = on_first_of_may


def list_ids(response):
    return [item["id"] for item in response.json()["results"]]


def test_new_assignment_is_announced_and_recorded(
    office_client, office, vessel, crew, live_messages
):
    response = office_client.post("/api/assignments", build_assignment_body(vessel, crew, 1, 10))

    assert response.status_code == 201
    assert list_messages(crew) == ["new_assignment"]
    assert list(ChangeRecord.objects.values_list("actor", "action")) == [(office.id, "created")]
    groups = {group for group, message in live_messages if message.get("resource") == "assignments"}
    assert groups == {f"office.{office.company_id}", f"user.{crew.id}"}


def test_overlap_names_the_person_vessel_and_dates(office_client, vessel, crew):
    create_assignment(VesselFactory(name="Loreley"), crew, 1, 10)

    response = office_client.post("/api/assignments", build_assignment_body(vessel, crew, 8, 15))

    assert response.status_code == 409
    assert response.json()["errors"][0]["meta"] == {
        "code": "assignment_overlap",
        "userName": crew.name,
        "vesselName": "Loreley",
        "absenceKind": None,
        "start": to_iso(1),
        "end": to_iso(10),
    }
    assert Assignment.objects.count() == 1


@pytest.mark.parametrize(("time", "status"), [("12:00", 201), ("11:59", 409)])
def test_next_assignment_can_start_as_the_previous_ends(office_client, vessel, crew, time, status):
    create_assignment(vessel, crew, 1, 10)
    body = build_assignment_body(vessel, crew, 10, 20, start=f"2027-05-10T{time}:00+02:00")

    assert office_client.post("/api/assignments", body).status_code == status


def test_database_refuses_an_overlap(vessel, crew):
    create_assignment(vessel, crew, 1, 10)

    with pytest.raises(IntegrityError, match="assignment_no_overlap"):
        create_assignment(vessel, crew, 9, 12)


def test_one_of_two_concurrent_overlapping_saves_succeeds(transactional_db, office, vessel, crew):
    def build_request(start_day):
        client, body = create_client(office), build_assignment_body(vessel, crew, start_day, 20)
        return lambda: client.post("/api/assignments", body).status_code

    assert sorted(run_concurrently(build_request(1), build_request(2))) == [201, 409]


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ({"end": to_iso(1)}, ("end_before_start", "end")),
        ({"end": to_iso(2000)}, ("period_too_long", "end")),
        ({"start": "tomorrow"}, ("invalid", "start")),
        ({"roleOnBoard": "cook"}, ("invalid_choice", "roleOnBoard")),
    ],
)
def test_invalid_input_names_the_field(office_client, vessel, crew, values, expected):
    body = build_assignment_body(vessel, crew, 1, 10, **values)

    assert get_errors(office_client.post("/api/assignments", body)) == [expected]


def test_deactivated_person_cannot_be_assigned(office_client, vessel):
    body = build_assignment_body(vessel, UserFactory(active=False), 1, 10)

    assert get_errors(office_client.post("/api/assignments", body)) == [("user_inactive", "userId")]


def test_deleted_vessel_cannot_get_an_assignment(office_client, crew):
    body = build_assignment_body(VesselFactory(archived=True), crew, 1, 10)

    response = office_client.post("/api/assignments", body)

    assert get_errors(response) == [("vessel_archived", "vesselId")]


def test_repeated_create_stores_and_notifies_once(office_client, vessel, crew):
    body = build_assignment_body(vessel, crew, 1, 10, clientId="retry")

    statuses = [office_client.post("/api/assignments", body).status_code for _ in range(2)]

    assert statuses == [201, 200]
    assert list_messages(crew) == ["new_assignment"]


def test_edit_based_on_an_outdated_version_returns_the_newer_one(office_client, vessel, crew):
    assignment = create_assignment(vessel, crew, 1, 10)
    path = f"/api/assignments/{assignment.id}"
    version = office_client.get("/api/board").json()["assignments"][0]["updatedAt"]
    assert office_client.patch(path, {"end": to_iso(12), "updatedAt": version}).status_code == 200

    response = office_client.patch(path, {"end": to_iso(14), "updatedAt": version})

    assert get_errors(response) == [("stale_edit", None)]
    assert response.json()["errors"][0]["meta"]["current"]["end"] == to_iso(12)


def test_edit_notifies_and_needs_a_new_acknowledgement(office_client, vessel, crew):
    assignment = create_assignment(vessel, crew, 1, 10, acknowledged_at=to_time(0))

    response = office_client.patch(f"/api/assignments/{assignment.id}", {"end": to_iso(12)})

    assert response.json()["acknowledgedAt"] is None
    assert list_messages(crew) == ["assignment_changed"]
    assert [change["field"] for change in ChangeRecord.objects.get().changes] == ["end"]


def test_reassignment_notifies_both_people(office_client, vessel, crew, captain):
    assignment = create_assignment(vessel, crew, 1, 10)

    office_client.patch(f"/api/assignments/{assignment.id}", {"userId": captain.id})

    assert list_messages(crew) == ["assignment_cancelled"]
    assert list_messages(captain) == ["new_assignment"]


def test_deletion_notifies_the_person(office_client, vessel, crew):
    office_client.delete(f"/api/assignments/{create_assignment(vessel, crew, 1, 10).id}")

    assert not Assignment.objects.exists()
    assert list_messages(crew) == ["assignment_cancelled"]


def test_acknowledgement_does_not_make_a_planners_edit_stale(crew_client, vessel, crew):
    assignment = create_assignment(vessel, crew, 1, 10)

    crew_client.post(f"/api/assignments/{assignment.id}/acknowledge")

    stored = Assignment.objects.get()
    assert stored.acknowledged_at is not None
    assert stored.updated_at == assignment.updated_at


def test_outdated_version_cannot_be_acknowledged(crew_client, vessel, crew):
    path = f"/api/assignments/{create_assignment(vessel, crew, 1, 10).id}/acknowledge"

    assert get_errors(crew_client.post(path, {"updatedAt": to_iso(0)})) == [("stale_edit", None)]


def test_crew_list_only_their_own_assignments(crew_client, vessel, crew):
    own = create_assignment(vessel, crew, 1, 10)
    create_assignment(vessel, "crew", 1, 10)

    assert list_ids(crew_client.get("/api/assignments")) == [str(own.id)]


@pytest.mark.parametrize(
    ("query", "indexes"),
    [
        ("isFinished=false", [2, 3]),
        ("isFinished=true", [1, 0]),
        ("from=2027-05-10&to=2027-05-19", [2]),
        ("from=2027-05-11&to=2027-05-20", [3]),
    ],
)
def test_list_filters_by_period(office_client, vessel, crew, query, indexes):
    ids = [str(create_assignment(vessel, crew, day, day + 10).id) for day in (-40, -20, 0, 20)]

    assert list_ids(office_client.get(f"/api/assignments?{query}")) == [ids[i] for i in indexes]


def test_filtered_list_continues_on_the_next_page(office_client, vessel, crew):
    ids = [str(create_assignment(vessel, crew, day, day + 10).id) for day in (0, 20, 40)]

    first_page = office_client.get("/api/assignments?isFinished=false&pageSize=2")
    second_page = office_client.get(first_page.json()["next"])

    assert [list_ids(first_page), list_ids(second_page)] == [ids[:2], ids[2:]]


def test_shipmates_are_those_who_share_the_rest_of_the_assignment(crew_client, vessel, crew):
    own = create_assignment(vessel, crew, -10, 10)
    relief = create_assignment(vessel, "crew", 5, 20)
    captain = create_assignment(vessel, "captain", -3, 20)
    create_assignment(vessel, "crew", -10, -2)
    create_assignment(vessel, "crew", 10, 20)
    create_assignment(VesselFactory(), "crew", -10, 10)

    results = crew_client.get(f"/api/assignments/{own.id}/shipmates").json()["results"]

    assert [(item["name"], item["isOnBoard"]) for item in results] == [
        (captain.user.name, True),
        (relief.user.name, False),
    ]


@pytest.mark.parametrize(
    "path",
    [
        "/api/assignments",
        "/api/schedule",
        "/api/board",
        "/api/crew-changes",
        "/api/dashboard",
        f"/api/availability?start={to_iso(1)}&end={to_iso(9)}",
        "/api/vessels/{id}/plan",
        f"/api/vessels/{{id}}/candidates?roleOnBoard=crew&start={to_iso(1)}&end={to_iso(9)}",
    ],
)
def test_query_count_does_not_grow_with_the_plan(office_client, office, vessel, path):
    path = path.format(id=vessel.id)
    create_assignment(vessel, office, 1, 5)
    expected = count_queries(office_client, path)
    for day in (10, 20, 30):
        create_assignment(VesselFactory(), office, day, day + 5)
        create_assignment(vessel, "crew", day, day + 5)

    assert count_queries(office_client, path) == expected
