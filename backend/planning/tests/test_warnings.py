from fleet.tests.factories import VesselFactory
from planning.tests.factories import CertificateFactory
from planning.tests.support import (
    create_absence,
    create_assignment,
    on_first_of_may,
    to_date,
    to_iso,
)

pytestmark = on_first_of_may


def get_warnings(client, assignment):
    warnings = client.get(f"/api/assignments/{assignment.id}").json()["warnings"]
    return [(item["code"], item["count"], item["requiredCount"]) for item in warnings]


def test_back_to_back_assignments_on_two_vessels_are_one_period(office_client, vessel, crew):
    create_assignment(VesselFactory(), crew, -10, 10)

    assert get_warnings(office_client, create_assignment(vessel, crew, 10, 22)) == [
        ("long_period", 32, 31)
    ]


def test_short_rest_reports_the_days_taken_and_due(office_client, vessel, crew):
    create_assignment(vessel, crew, -20, 8)

    assert get_warnings(office_client, create_assignment(vessel, crew, 13, 20)) == [
        ("short_rest_before", 5, 8)
    ]


def test_assignment_that_outlasts_a_certificate_is_flagged_on_the_plan(office_client, vessel, crew):
    CertificateFactory(user=crew, expires_on=to_date(15))
    create_assignment(vessel, crew, 1, 8)
    outlasting = create_assignment(vessel, crew, 12, 16)

    [warning] = office_client.get(f"/api/vessels/{vessel.id}/plan").json()["warnings"]

    assert warning["assignmentId"] == str(outlasting.id)
    assert warning["reason"]["expiresOn"] == "2027-05-15"


def test_renewed_certificate_gives_no_warning(office_client, vessel, crew):
    for day in (5, 500):
        CertificateFactory(user=crew, expires_on=to_date(day))

    assert get_warnings(office_client, create_assignment(vessel, crew, 1, 10)) == []


def test_dismissed_warning_returns_when_the_times_change(office_client, vessel, crew):
    assignment = create_assignment(vessel, crew, 1, 40)
    path = f"/api/assignments/{assignment.id}"

    office_client.post(f"{path}/dismiss-warning", {"code": "long_period"})
    dismissed = get_warnings(office_client, assignment)
    office_client.patch(path, {"end": to_iso(41)})

    assert dismissed == []
    assert get_warnings(office_client, assignment) == [("long_period", 40, 31)]


def test_work_summary_counts_days_on_board_by_year_without_absences(office_client, vessel, crew):
    create_assignment(vessel, crew, -124, -115)
    create_assignment(vessel, crew, 0, 10)
    create_absence(crew, 9, 12, kind="sick")

    years = office_client.get(f"/api/users/{crew.id}/work-summary").json()["years"]

    assert years == [
        {"year": 2026, "sailedDayCount": 5, "plannedDayCount": 0},
        {"year": 2027, "sailedDayCount": 7, "plannedDayCount": 7},
        {"year": 2028, "sailedDayCount": 0, "plannedDayCount": 0},
    ]
