import pytest

from planning.models import Absence
from planning.tests.support import (
    build_assignment_body,
    create_absence,
    create_assignment,
    list_messages,
    list_periods,
    on_first_of_may,
    to_date,
    to_iso,
    to_time,
)
from tests.support import get_errors

pytestmark = on_first_of_may

LEAVE = {"kind": "leave", "startDate": "2027-05-10", "endDate": "2027-05-12"}


def test_leave_request_notifies_the_office(crew_client, office):
    response = crew_client.post("/api/absences", LEAVE)

    assert response.json()["status"] == "requested"
    assert list_messages(office) == ["absence_requested"]


def test_crew_can_request_only_leave(crew_client):
    response = crew_client.post("/api/absences", LEAVE | {"kind": "training"})

    assert get_errors(response) == [("absence_not_requestable", None)]


@pytest.mark.parametrize("decision", ["approve", "decline"])
def test_repeated_decision_notifies_once(office_client, crew, decision):
    path = f"/api/absences/{create_absence(crew, 10, 12, status='requested').id}/{decision}"

    statuses = [office_client.post(path).status_code for _ in range(2)]

    assert statuses == [200, 200]
    assert list_messages(crew) == [f"absence_{decision}d"]


def test_declined_request_cannot_be_approved(office_client, crew):
    absence = create_absence(crew, 10, 12, status="declined")

    response = office_client.post(f"/api/absences/{absence.id}/approve")

    assert get_errors(response) == [("absence_already_decided", None)]


def test_crew_cannot_withdraw_approved_leave(crew_client, crew):
    response = crew_client.delete(f"/api/absences/{create_absence(crew, 10, 12).id}")

    assert get_errors(response) == [("absence_already_decided", None)]


def test_second_absence_of_the_same_kind_on_a_day_is_refused(crew_client, crew):
    create_absence(crew, 12, 14)

    assert get_errors(crew_client.post("/api/absences", LEAVE)) == [("absence_duplicate", None)]
    assert Absence.objects.count() == 1


def test_end_date_before_start_date_is_refused(crew_client):
    response = crew_client.post("/api/absences", LEAVE | {"endDate": "2027-05-09"})

    assert get_errors(response) == [("end_before_start", "endDate")]


@pytest.mark.parametrize(("status", "expected"), [("approved", 409), ("requested", 201)])
def test_only_an_approved_absence_blocks_an_assignment(
    office_client, vessel, crew, status, expected
):
    create_absence(crew, 10, 12, status=status)

    response = office_client.post("/api/assignments", build_assignment_body(vessel, crew, 12, 20))

    assert response.status_code == expected


def test_assignment_kept_over_an_absence_remains_editable(office_client, vessel, crew):
    assignment = create_assignment(vessel, crew, 1, 20)
    create_absence(crew, 10, 12)

    response = office_client.patch(f"/api/assignments/{assignment.id}", {"end": to_iso(22)})

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("action", "periods", "vacated_until"),
    [
        ("keep", [(to_time(1), to_time(20))], to_iso(13, 0)),
        ("shorten", [(to_time(1), to_time(10, 0))], to_iso(20)),
        ("split", [(to_time(1), to_time(10, 0)), (to_time(13, 0), to_time(20))], to_iso(13, 0)),
    ],
)
def test_sick_report_vacates_the_position(
    office_client, vessel, crew, action, periods, vacated_until
):
    create_assignment(vessel, crew, 1, 20)
    body = LEAVE | {"userId": crew.id, "kind": "sick", "assignmentAction": action}

    [position] = office_client.post("/api/absences", body).json()["vacatedPositions"]

    assert list_periods(crew) == periods
    assert (position["start"], position["end"]) == (to_iso(10, 0), vacated_until)


def test_assignment_can_be_split_although_it_was_kept_over_a_later_absence(
    office_client, vessel, crew
):
    create_assignment(vessel, crew, 1, 20)
    create_absence(crew, 16, 17)
    body = LEAVE | {"userId": crew.id, "kind": "sick", "assignmentAction": "split"}

    office_client.post("/api/absences", body)

    assert list_periods(crew) == [(to_time(1), to_time(10, 0)), (to_time(13, 0), to_time(20))]


def test_approval_removes_an_assignment_wholly_within_the_absence(office_client, vessel, crew):
    create_assignment(vessel, crew, 10, 12)
    absence = create_absence(crew, 9, 14, status="requested")

    office_client.post(f"/api/absences/{absence.id}/approve", {"assignmentAction": "shorten"})

    assert list_periods(crew) == []


def test_extending_an_absence_shortens_the_next_assignment(office_client, vessel, crew):
    create_assignment(vessel, crew, 13, 20)
    path = f"/api/absences/{create_absence(crew, 10, 12, kind='sick').id}"

    office_client.patch(path, {"endDate": to_date(15), "assignmentAction": "shorten"})

    assert list_periods(crew) == [(to_time(16, 0), to_time(20))]
