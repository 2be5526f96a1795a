from datetime import date, datetime

import pytest
from django.utils import timezone

from accounts.models import User
from accounts.tests.factories import UserFactory
from core.models import ChangeRecord
from fleet.tests.factories import VesselFactory
from planning.models import Assignment
from planning.tests.factories import AbsenceFactory, AssignmentFactory
from spreadsheets.tests.support import (
    build_xlsx,
    commit_file,
    download_file,
    list_row_errors,
    open_sheet,
    preview_file,
    save_workbook,
)

HEADER = "Schip;Naam;Van;Tot\n"
YEAR = {"startDate": "2027-01-01", "endDate": "2027-12-31"}


def parse_time(text):
    return datetime.fromisoformat(f"2027-{text}+02:00")


@pytest.fixture(autouse=True)
def jan(company):
    return UserFactory(name="Jan Smit", email="jan@example.nl", role="captain")


@pytest.fixture(autouse=True)
def anna(company):
    return VesselFactory(name="Anna", registration_no="02334517")


@pytest.fixture
def assignment(jan, anna):
    return AssignmentFactory(
        user=jan, vessel=anna, start=parse_time("05-01T08:00"), end=parse_time("05-15T08:00")
    )


@pytest.mark.parametrize(
    "row",
    [
        ["Anna", "Jan Smit", "01-05-2027", "15.5.2027"],
        [" ANNA", "jan  smit", "2027-05-01", "2027-05-15 12:00"],
        ["Anna.", "Ján Smit", "1/5/27", "za 15-5-2027"],
        [2334517, "Jan@example.nl", date(2027, 5, 1), date(2027, 5, 15)],
        ["Anna", "Smit, Jan", datetime.fromisoformat("2027-05-01T12:00"), "15 mei 2027"],
    ],
)
def test_row_becomes_an_assignment_that_changes_at_noon(office_client, jan, anna, row):
    commit_file(office_client, "assignments", build_xlsx(["Schip", "Naam", "Van", "Tot"], row))

    values = Assignment.objects.values_list("user", "vessel", "role_on_board", "start", "end").get()
    period = (parse_time("05-01T12:00"), parse_time("05-15T12:00"))
    assert values == (jan.id, anna.id, "captain", *period)


def test_times_may_have_their_own_columns(office_client):
    content = "Schip;Naam;Van;Tijd;Tot;Tijd\nAnna;Jan Smit;1-5-2027;8:00;14-5-2027;24:00\n"

    commit_file(office_client, "assignments", content)

    period = Assignment.objects.values_list("start", "end").get()
    assert period == (parse_time("05-01T08:00"), parse_time("05-15T00:00"))


def test_preview_spells_out_dates_in_the_language_of_the_user(office, office_client):
    User.objects.filter(id=office.id).update(language="nl")

    preview = preview_file(office_client, "assignments", HEADER + "Anna;Jan Smit;1.5.2027;2.6.2027")

    assert preview["rows"][0]["details"] == [
        "Anna · Kapitein",
        "1 mei 2027, 12:00 – 2 juni 2027, 12:00",
    ]


def test_each_person_is_notified_once_also_after_a_repeat(office, office_client, jan):
    content = HEADER + "Anna;Jan Smit;1-5-2027;15-5-2027\nAnna;Jan Smit;1-6-2027;15-6-2027\n"

    counts = [commit_file(office_client, "assignments", content) for _ in range(2)]

    assert counts == [{"create": 2}, {"unchanged": 2}]
    assert [item.params["count"] for item in jan.notifications.all()] == [2]
    assert ChangeRecord.objects.filter(actor=office, action="created").count() == 2


def test_date_without_a_time_keeps_the_stored_time(office_client, assignment):
    counts = commit_file(office_client, "assignments", HEADER + "Anna;Jan Smit;1-5-2027;20-5-2027")

    assignment.refresh_from_db()
    assert counts == {"update": 1}
    assert assignment.start == parse_time("05-01T08:00")
    assert assignment.end == parse_time("05-20T12:00")


@pytest.mark.parametrize(
    ("rows", "expected_error"),
    [
        ("Berta;Jan Smit;1-6-2027;9-6-2027", (2, "A", "vessel_unknown")),
        ("Anna;Piet;1-6-2027;9-6-2027", (2, "B", "person_unknown")),
        ("Anna;Jan Smit;9-6-2027;1-6-2027", (2, "D", "end_before_start")),
        ("Anna;Jan Smit;1-6-2027;1-6-2037", (2, "D", "period_too_long")),
        ("Anna;Jan Smit;1-6-2027;", (2, "D", "required")),
        ("Anna;Jan Smit;6/1/2027;6/15/2027", (2, "D", "date_month_first")),
        ("Anna;Jan Smit;8-5-2027;20-5-2027", (2, "C", "assignment_overlap")),
        (
            "Anna;Jan Smit;1-6-2027;9-6-2027\nAnna;Jan Smit;8-6-2027;20-6-2027",
            (3, "C", "assignment_overlap"),
        ),
    ],
)
def test_invalid_row_names_its_column_and_cause(office_client, assignment, rows, expected_error):
    assert list_row_errors(office_client, "assignments", HEADER + rows) == [expected_error]


@pytest.mark.parametrize(
    ("arrange", "expected_error"),
    [
        (lambda jan: UserFactory(name="Jan Smit"), (2, "B", "person_ambiguous")),
        (
            lambda jan: AbsenceFactory(user=jan, start_date=date(2027, 6, 3)),
            (2, "C", "absence_overlap"),
        ),
        (
            lambda jan: User.objects.filter(id=jan.id).update(
                active=False, deactivated_at=parse_time("01-01T00:00")
            ),
            (2, "B", "user_inactive"),
        ),
    ],
)
def test_person_must_be_unambiguous_and_available(office_client, jan, arrange, expected_error):
    arrange(jan)

    errors = list_row_errors(office_client, "assignments", HEADER + "Anna;Jan Smit;1-6-27;9-6-27")

    assert errors == [expected_error]


@pytest.mark.parametrize("language", ["nl", "en", "de"])
def test_exported_plan_imports_with_no_changes(office, office_client, assignment, language):
    User.objects.filter(id=office.id).update(language=language)
    former = UserFactory(name="Anonymised", email=None, active=False, anonymized_at=timezone.now())
    for values in (
        {"start": parse_time("06-01T00:00"), "note": "=1+1"},
        {"start": parse_time("06-01T08:15:42.5"), "note": "Two\r\nlines\x07"},
        {"start": parse_time("06-01T09:00"), "note": "_x0041_ _x000D_"},
        {"start": datetime.fromisoformat("2027-10-31T02:30+01:00"), "note": "#N/A"},
        {"start": parse_time("06-01T12:00"), "user": UserFactory(name="Jan Smit", email=None)},
        {"start": parse_time("06-01T12:00"), "user": former, "vessel__archived": True},
    ):
        AssignmentFactory(**values)

    exported = download_file(office_client, "exports/plan", **YEAR)

    assert commit_file(office_client, "assignments", exported) == {"unchanged": 7}


def test_edited_export_reassigns_by_id(office_client, assignment):
    piet = UserFactory(name="Piet", email=None)
    sheet = open_sheet(download_file(office_client, "exports/plan", **YEAR))
    sheet["C2"], sheet["D2"] = "Piet", None

    commit_file(office_client, "assignments", save_workbook(sheet.parent))

    assert Assignment.objects.values_list("id", "user").get() == (assignment.id, piet.id)


def test_name_that_contradicts_the_address_is_not_guessed(office_client, assignment):
    UserFactory(name="Piet")
    sheet = open_sheet(download_file(office_client, "exports/plan", **YEAR))
    sheet["C2"] = "Piet"

    errors = list_row_errors(office_client, "assignments", save_workbook(sheet.parent))

    assert errors == [(2, "C", "person_mismatch")]


def test_copied_row_with_the_same_id_is_an_error(office_client, assignment):
    sheet = open_sheet(download_file(office_client, "exports/plan", **YEAR))
    sheet.append([cell.value for cell in sheet[2]])

    errors = list_row_errors(office_client, "assignments", save_workbook(sheet.parent))

    assert errors == [(3, "I", "id_duplicate")]
