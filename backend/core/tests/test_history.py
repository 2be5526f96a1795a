from datetime import UTC, datetime

from planning.tests.factories import AssignmentFactory


def list_changes(client, record):
    return client.get("/api/changes", {"recordId": record.id}).json()["results"]


def test_edit_records_its_author_and_the_changed_values(office, office_client):
    assignment = AssignmentFactory(start=datetime(2040, 5, 1, 10, tzinfo=UTC))

    office_client.patch(f"/api/assignments/{assignment.id}", {"end": "2040-05-20T12:00+02:00"})

    [change] = list_changes(office_client, assignment)
    assert (change["actorName"], change["action"]) == (office.name, "updated")
    assert change["changes"] == [
        {
            "field": "end",
            "before": "2040-05-15T10:00:00+00:00",
            "after": "2040-05-20T10:00:00+00:00",
        }
    ]


def test_history_outlives_its_record_and_lists_the_newest_first(office_client):
    assignment = AssignmentFactory()
    office_client.patch(f"/api/assignments/{assignment.id}", {"note": "Bring boots"})

    office_client.delete(f"/api/assignments/{assignment.id}")

    actions = [change["action"] for change in list_changes(office_client, assignment)]
    assert actions == ["deleted", "updated"]


def test_timestamp_without_offset_is_read_in_the_company_time_zone(office_client):
    assignment = AssignmentFactory(start=datetime(2040, 5, 1, 10, tzinfo=UTC))

    response = office_client.patch(f"/api/assignments/{assignment.id}", {"end": "2040-05-20T12:00"})

    assert response.json()["end"] == "2040-05-20T10:00:00Z"
