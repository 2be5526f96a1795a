from fleet.tests.factories import VesselFactory
from planning.tests.support import create_absence, create_assignment, on_first_of_may

pytestmark = on_first_of_may


def test_new_vessel_is_understaffed_and_has_no_captain(office_client, vessel):
    dashboard = office_client.get("/api/dashboard").json()

    dates = {"startDate": "2027-05-01", "endDate": "2027-06-29"}
    assert dashboard["vessels"][0]["coverage"] == [
        {"kind": "understaffed", "missingCount": 3, **dates},
        {"kind": "no_captain", "missingCount": 1, **dates},
    ]
    assert (dashboard["vesselsNeedingCrewCount"], dashboard["hasAssignments"]) == (1, False)


def test_vessel_shows_who_is_on_board_at_this_moment(office_client, vessel, captain, crew):
    create_assignment(vessel, captain, -5, 1)
    create_assignment(vessel, "captain", 1, 20)
    create_assignment(vessel, crew, -5, 20)
    create_absence(crew, 1, 3, kind="sick")

    [row] = office_client.get("/api/dashboard").json()["vessels"]

    assert (row["crewCount"], row["captainName"]) == (1, captain.name)


def test_crew_changes_are_counted_by_vessel_and_day_for_a_week(office_client, vessel):
    create_assignment(vessel, "crew", -5, 3)
    create_assignment(vessel, "crew", 3, 8)
    create_assignment(VesselFactory(), "crew", -5, 7)

    assert office_client.get("/api/dashboard").json()["crewChangeCount"] == 2


def test_open_leave_requests_are_counted(office_client, crew):
    create_absence(crew, 100, 110, status="requested")
    create_absence(crew, 10, 11)

    assert office_client.get("/api/dashboard").json()["absenceRequestCount"] == 1


def test_deleted_vessel_is_left_out(office_client):
    VesselFactory(archived=True)

    assert office_client.get("/api/dashboard").json()["vessels"] == []
