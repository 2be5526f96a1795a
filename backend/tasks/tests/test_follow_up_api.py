import pytest

from notifications.models import Notification
from planning.tests.factories import AssignmentFactory
from tasks.tests.factories import TaskFactory
from tests.support import get_errors


def post_comment(client, task, text="Part is ordered", **fields):
    return client.post(f"/api/tasks/{task.id}/comments", {"text": text, **fields})


def list_events(client, task):
    events = client.get(f"/api/tasks/{task.id}/events").json()["events"]
    return [(event["userName"], event["status"], event["text"]) for event in events]


def test_history_lists_comments_and_status_changes_in_order(
    office, office_client, captain, captain_client, vessel
):
    AssignmentFactory(user=captain, vessel=vessel)
    task = TaskFactory(vessel=vessel)

    captain_client.patch(f"/api/tasks/{task.id}", {"status": "in_progress"})
    post_comment(office_client, task)
    captain_client.patch(f"/api/tasks/{task.id}", {"status": "done"})

    assert list_events(office_client, task) == [
        (captain.name, "in_progress", ""),
        (office.name, None, "Part is ordered"),
        (captain.name, "done", ""),
    ]


def test_edit_that_keeps_the_status_adds_no_history(office_client):
    task = TaskFactory()

    office_client.patch(f"/api/tasks/{task.id}", {"title": "Renamed", "status": "open"})

    assert list_events(office_client, task) == []


def test_retried_comment_is_stored_once(office_client):
    task = TaskFactory()

    responses = [post_comment(office_client, task, clientId="comment-1") for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 200]
    assert len(list_events(office_client, task)) == 1


def test_blank_comment_is_refused(office_client):
    assert get_errors(post_comment(office_client, TaskFactory(), text=" ")) == [("blank", "text")]


def test_comment_notifies_the_participants_except_its_author(office_client, captain, crew):
    task = TaskFactory(created_by=crew, assignee=captain)
    AssignmentFactory(user=crew, vessel=task.vessel)

    post_comment(office_client, task)

    assert {notification.user for notification in Notification.objects.all()} == {crew, captain}


def test_comment_does_not_notify_a_reporter_who_can_no_longer_read_the_task(office_client, crew):
    post_comment(office_client, TaskFactory(created_by=crew))

    assert not crew.notifications.exists()


def test_assignee_ashore_comments_on_the_task(crew, crew_client):
    assert post_comment(crew_client, TaskFactory(assignee=crew)).status_code == 201


def test_reassignment_notifies_the_new_assignee_only(office_client, captain, crew):
    task = TaskFactory(assignee=captain)

    office_client.patch(f"/api/tasks/{task.id}", {"assigneeId": crew.id})

    assert [notification.user for notification in Notification.objects.all()] == [crew]


@pytest.mark.parametrize(
    ("relations", "expected_status"), [(["created_by"], 201), (["assignee"], 201), ([], 403)]
)
def test_crew_comment_only_as_reporter_or_assignee(
    crew, crew_client, vessel, relations, expected_status
):
    AssignmentFactory(user=crew, vessel=vessel)
    task = TaskFactory(vessel=vessel, **dict.fromkeys(relations, crew))

    assert post_comment(crew_client, task).status_code == expected_status
