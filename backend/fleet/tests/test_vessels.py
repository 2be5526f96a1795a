from datetime import timedelta

import pytest
from django.utils import timezone

from fleet.tests.factories import VesselFactory
from planning.tests.factories import AssignmentFactory
from tests.support import count_queries, get_errors

NEW_VESSEL = {"name": "Test Barge", "minCrew": 3}


def list_vessel_ids(client):
    return [vessel["id"] for vessel in client.get("/api/vessels").json()["results"]]


def test_registration_number_keeps_its_leading_zero(office_client):
    response = office_client.post("/api/vessels", NEW_VESSEL | {"registrationNo": "02334517"})

    assert response.json()["registrationNo"] == "02334517"


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"name": ""}, ("blank", "name")),
        ({"minCrew": 0}, ("min_value", "minCrew")),
        ({"minCrew": 21}, ("max_value", "minCrew")),
        ({"minCrew": "three"}, ("invalid", "minCrew")),
        ({"minCaptains": 4}, ("captains_exceed_crew", "minCaptains")),
        ({"bunkerReminderDays": 0}, ("min_value", "bunkerReminderDays")),
        ({"bunkerReminderDays": 31}, ("max_value", "bunkerReminderDays")),
        ({"registrationNo": "0" * 31}, ("max_length", "registrationNo")),
    ],
)
def test_invalid_input_names_the_field(office_client, fields, expected_error):
    response = office_client.post("/api/vessels", NEW_VESSEL | fields)

    assert (response.status_code, get_errors(response)) == (400, [expected_error])


def test_company_in_the_body_is_ignored(office_client, company, other_company):
    response = office_client.post("/api/vessels", NEW_VESSEL | {"companyId": other_company.id})

    assert response.json()["companyId"] == str(company.id)


def test_crew_see_only_the_vessels_they_are_assigned_to(crew, crew_client, vessel):
    assignment = AssignmentFactory(user=crew)

    assert list_vessel_ids(crew_client) == [str(assignment.vessel_id)]


@pytest.mark.parametrize("start_in_days", [-1, 30], ids=["current", "future"])
def test_assignment_blocks_deletion(office_client, vessel, start_in_days):
    AssignmentFactory(vessel=vessel, start=timezone.now() + timedelta(days=start_in_days))

    response = office_client.delete(f"/api/vessels/{vessel.id}")

    assert (response.status_code, get_errors(response)) == (409, [("vessel_has_assignments", None)])


def test_deletion_hides_the_vessel_and_keeps_its_past(office_client, vessel):
    AssignmentFactory(vessel=vessel, start=timezone.now() - timedelta(days=30))

    office_client.delete(f"/api/vessels/{vessel.id}")

    assert list_vessel_ids(office_client) == []
    assert vessel.assignments.count() == 1


def test_list_query_count_is_constant(office_client, vessel):
    initial_count = count_queries(office_client, "/api/vessels")
    VesselFactory.create_batch(5)

    assert count_queries(office_client, "/api/vessels") == initial_count
