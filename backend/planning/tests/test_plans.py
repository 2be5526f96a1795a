import pytest

from accounts.tests.factories import UserFactory
from fleet.tests.factories import VesselFactory
from planning.tests.factories import CertificateFactory, OutOfServicePeriodFactory
from planning.tests.support import (
    create_absence,
    create_assignment,
    on_first_of_may,
    to_date,
    to_iso,
    to_time,
)

pytestmark = on_first_of_may


@pytest.fixture
def vessel(company):
    return VesselFactory(min_crew=1)


def get_warning_days(client, vessel):
    days = client.get(f"/api/vessels/{vessel.id}/coverage").json()["days"]
    return [number for number, day in enumerate(days, start=1) if day["warnings"]]


def test_coverage_lists_sixty_days_from_today(office_client, vessel):
    days = office_client.get(f"/api/vessels/{vessel.id}/coverage").json()["days"]

    assert len(days) == 60
    assert days[0] == {
        "date": "2027-05-01",
        "crewCount": 0,
        "warnings": ["understaffed", "no_captain"],
    }


def test_full_crew_clears_the_warnings_for_its_week_only(office_client):
    vessel = VesselFactory(min_crew=3)
    for role in ("captain", "crew", "crew"):
        create_assignment(vessel, role, 3, 9)

    assert get_warning_days(office_client, vessel) == [1, 2, *range(10, 61)]


def test_days_follow_the_company_time_zone(office_client, company, vessel):
    company.time_zone = "Europe/Bucharest"
    company.save()
    create_assignment(vessel, "captain", -5, 10, end=to_time(9, 23.5))

    assert get_warning_days(office_client, vessel)[0] == 11


def test_deactivated_person_stops_counting_from_the_deactivation(office_client, vessel):
    create_assignment(vessel, UserFactory(role="captain", active=False), -5, 70)

    assert get_warning_days(office_client, vessel)[0] == 2


@pytest.mark.parametrize(("status", "expected"), [("approved", [5, 6]), ("requested", [])])
def test_only_an_approved_absence_removes_coverage(
    office_client, vessel, captain, status, expected
):
    create_assignment(vessel, captain, -5, 70)
    create_absence(captain, 5, 6, status=status)

    assert get_warning_days(office_client, vessel) == expected


def test_out_of_service_period_has_no_warnings(office_client, vessel):
    OutOfServicePeriodFactory(vessel=vessel, start_date=to_date(1), end_date=to_date(58))

    assert get_warning_days(office_client, vessel) == [59, 60]


def test_renewed_adn_certificate_extends_the_cover(office_client, captain):
    vessel = VesselFactory(min_crew=1, requires_adn=True)
    create_assignment(vessel, captain, -5, 70)
    for day in (10, 59):
        CertificateFactory(user=captain, kind="adn", expires_on=to_date(day))

    assert get_warning_days(office_client, vessel) == [60]


def test_gap_keeps_its_real_bounds_beyond_the_board_window(office_client, vessel):
    create_assignment(vessel, "captain", -5, 10)
    create_assignment(vessel, "captain", 30, 70)

    board = office_client.get("/api/board?from=2027-05-12&days=14").json()

    assert board["assignments"] == []
    assert board["vessels"][0]["gaps"] == [
        {"start": to_iso(10), "end": to_iso(30), "roleOnBoard": "captain", "isHandover": False}
    ]


def test_past_days_have_coverage_but_no_gaps(office_client, vessel):
    [row] = office_client.get("/api/board?from=2027-04-01&days=14").json()["vessels"]

    assert [item["kind"] for item in row["coverage"]] == ["understaffed", "no_captain"]
    assert row["gaps"] == []


def test_board_lists_crew_and_the_office_users_who_sail(office_client, vessel, crew):
    owner = UserFactory(role="office")
    create_assignment(vessel, owner, 1, 10)
    UserFactory(active=False)

    people = office_client.get("/api/board").json()["people"]

    assert [person["name"] for person in people] == [crew.name, owner.name]


def test_availability_gives_the_reason_for_each_busy_person(office_client, vessel, crew, captain):
    create_assignment(vessel, crew, 1, 10)
    create_absence(captain, 8, 9, kind="training")

    response = office_client.get("/api/availability", {"start": to_iso(5), "end": to_iso(9)})

    conflicts = {item["name"]: item["conflict"] for item in response.json()["results"]}
    assert conflicts[crew.name]["vesselName"] == vessel.name
    assert conflicts[captain.name]["absenceKind"] == "training"
    assert list(conflicts.values()).count(None) == 1


def test_availability_ignores_the_assignment_being_edited(office_client, vessel, crew):
    query = {
        "start": to_iso(5),
        "end": to_iso(9),
        "excludeAssignmentId": create_assignment(vessel, crew, 1, 10).id,
    }

    results = office_client.get("/api/availability", query).json()["results"]

    assert [item["conflict"] for item in results] == [None, None]


def test_candidates_are_ranked_with_their_reasons(office_client, vessel):
    leaver = create_assignment(vessel, UserFactory(rank="helmsman"), -4, 10).user
    short_notice = UserFactory(notice_days=14)
    uncertified = CertificateFactory(expires_on=to_date(12)).user
    familiar = create_assignment(vessel, "crew", -22, -8).user
    helmsman = UserFactory(rank="helmsman")
    create_absence(UserFactory(), 12, 13)
    UserFactory(active=False)
    query = {"roleOnBoard": "crew", "start": to_iso(10), "end": to_iso(30)}

    body = office_client.get(f"/api/vessels/{vessel.id}/candidates", query).json()

    assert body["eligibleCount"] == 2
    assert [(item["name"], [r["code"] for r in item["reasons"]]) for item in body["results"]] == [
        (helmsman.name, ["same_rank", "new_to_vessel"]),
        (familiar.name, ["rested", "sailed_here"]),
        (uncertified.name, ["certificate_expires", "new_to_vessel"]),
        (short_notice.name, ["short_notice", "new_to_vessel"]),
        (leaver.name, ["long_period", "stays_on_board", "sailed_here"]),
    ]
