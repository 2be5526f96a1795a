import pytest

from fleet.models import Vessel
from fleet.tests.factories import VesselFactory
from spreadsheets.tests.support import build_xlsx, commit_file, list_row_errors

HEADER = ["Schiff", "ENI-Nummer", "Mindestbesatzung", "Davon Schiffsführer", "ADN"]


@pytest.mark.parametrize("cell", ["02334517", "2334517", 2334517, 2334517.0, "ENI 02334517"])
def test_eni_number_gets_its_leading_zero_back(office_client, cell):
    commit_file(office_client, "vessels", build_xlsx(HEADER, ["Loreley", cell, 4, 2, "ja"]))

    values = Vessel.objects.values_list(
        "registration_no", "min_crew", "min_captains", "requires_adn"
    )
    assert values.get() == ("02334517", 4, 2, True)


def test_name_may_end_in_a_question_mark(office_client):
    commit_file(office_client, "vessels", build_xlsx(HEADER, ["Quo Vadis?", 2334517, 4]))

    assert Vessel.objects.get().name == "Quo Vadis?"


def test_vessel_is_renamed_by_its_eni_number(office_client):
    vessel = VesselFactory(name="Anna", registration_no="02334517")
    content = build_xlsx(HEADER, ["Loreley", 2334517, 5])

    counts = [commit_file(office_client, "vessels", content) for _ in range(2)]

    vessel.refresh_from_db()
    assert counts == [{"update": 1}, {"unchanged": 1}]
    assert (vessel.name, vessel.min_crew) == ("Loreley", 5)


def test_vessel_of_another_company_is_not_matched(office_client, other_company):
    VesselFactory(company=other_company, name="Loreley", registration_no="02334517")

    counts = commit_file(office_client, "vessels", build_xlsx(HEADER, ["Loreley", "02334517", 4]))

    assert counts == {"create": 1}


@pytest.mark.parametrize(
    ("crew_counts", "expected_error"),
    [
        ([21], (2, "C", "max_value")),
        ([0], (2, "C", "min_value")),
        ([None], (2, "C", "required")),
        ([3.5], (2, "C", "number_unreadable")),
        ([2, 3], (2, "D", "captains_exceed_crew")),
    ],
)
def test_rules_of_the_form_apply(office_client, crew_counts, expected_error):
    content = build_xlsx(HEADER, ["Loreley", None, *crew_counts])

    assert list_row_errors(office_client, "vessels", content) == [expected_error]
