import pytest

from accounts.tests.factories import UserFactory
from fleet.tests.factories import VesselFactory
from planning.presence import find_assignment_at, get_captain_ids_by_vessel, is_captain
from planning.tests.support import create_assignment, to_time


@pytest.mark.parametrize(("day", "is_on_board"), [(0, False), (1, True), (10, False)])
def test_person_is_on_board_from_the_start_until_the_end(vessel, crew, day, is_on_board):
    create_assignment(vessel, crew, 1, 10)

    assert (find_assignment_at(crew, to_time(day), vessel.id) is not None) is is_on_board


def test_assignment_on_another_vessel_does_not_count(vessel, crew):
    create_assignment(VesselFactory(), crew, 1, 10)

    assert find_assignment_at(crew, to_time(5), vessel.id) is None


@pytest.mark.parametrize(
    ("role", "role_on_board", "expected"),
    [("captain", "crew", True), ("crew", "captain", True), ("crew", "crew", False)],
)
def test_either_role_makes_a_captain(vessel, role, role_on_board, expected):
    assignment = create_assignment(vessel, role, 1, 10, role_on_board=role_on_board)

    assert is_captain(assignment) is expected
    assert (vessel.id in get_captain_ids_by_vessel(to_time(5))) is expected


def test_deactivated_captain_is_not_listed(vessel):
    create_assignment(vessel, UserFactory(role="captain", active=False), 1, 10)

    assert get_captain_ids_by_vessel(to_time(5)) == {}
