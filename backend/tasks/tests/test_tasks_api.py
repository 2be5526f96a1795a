from datetime import date, timedelta

import pytest
from django.utils import timezone

from accounts.tests.factories import UserFactory
from fleet.tests.factories import VesselFactory
from notifications.models import Notification
from planning.tests.factories import AssignmentFactory
from tasks.models import Task
from tasks.tests.factories import TaskFactory, TaskPhotoFactory
from tests.support import count_queries, get_errors

TASKS_PATH = "/api/tasks"


def post_task(client, vessel, **fields):
    return client.post(TASKS_PATH, {"vesselId": vessel.id, "title": "Bilge pump leaks", **fields})


def list_titles(client, **params):
    return [task["title"] for task in client.get(TASKS_PATH, params).json()["results"]]


def list_messages(user):
    return list(Notification.objects.filter(user=user).values_list("message", flat=True))


def test_office_creates_a_task_and_the_assignee_is_notified(office_client, captain, vessel):
    response = post_task(office_client, vessel, deadline="2099-05-01", assigneeId=captain.id)

    task = response.json()
    assert (task["status"], task["deadline"], task["photos"]) == ("open", "2099-05-01", [])
    assert (task["assigneeName"], task["vesselName"]) == (captain.name, vessel.name)
    assert list_messages(captain) == ["task_assigned"]


def test_blank_title_is_refused(office_client, vessel):
    assert get_errors(post_task(office_client, vessel, title="  ")) == [("blank", "title")]


def test_deactivated_user_cannot_be_assigned(office_client, vessel):
    response = post_task(office_client, vessel, assigneeId=UserFactory(active=False).id)

    assert get_errors(response) == [("user_inactive", "assigneeId")]


def test_task_stays_editable_after_its_assignee_is_deactivated(office_client):
    task = TaskFactory(assignee=UserFactory(active=False))

    response = office_client.patch(
        f"{TASKS_PATH}/{task.id}", {"title": "Renamed", "assigneeId": task.assignee_id}
    )

    assert response.json()["title"] == "Renamed"


def test_work_item_starts_open_and_unplanned_and_notifies_the_office(
    office, crew, crew_client, vessel
):
    AssignmentFactory(user=crew, vessel=vessel)

    task = post_task(crew_client, vessel, status="done", assigneeId=crew.id).json()

    assert (task["status"], task["assigneeId"], task["createdBy"]) == ("open", None, str(crew.id))
    assert list_messages(office) == ["task_reported"]


def test_report_from_someone_not_on_board_is_refused(crew, crew_client, vessel):
    AssignmentFactory(user=crew, vessel=VesselFactory())

    response = post_task(crew_client, vessel)

    assert response.status_code == 403
    assert get_errors(response) == [("not_on_board", None)]
    assert not Task.objects.exists()


def test_report_typed_on_board_arrives_after_the_reporter_left(crew, crew_client, vessel):
    left_at = timezone.now() - timedelta(days=1)
    AssignmentFactory(user=crew, vessel=vessel, start=left_at - timedelta(days=14), end=left_at)

    response = post_task(crew_client, vessel, reportedAt=left_at - timedelta(hours=1))

    assert response.status_code == 201
    assert response.json()["vesselName"] == vessel.name


def test_report_dated_in_a_future_assignment_is_refused(crew, crew_client, vessel):
    start = timezone.now() + timedelta(days=1)
    AssignmentFactory(user=crew, vessel=vessel, start=start, end=start + timedelta(days=14))

    response = post_task(crew_client, vessel, reportedAt=start)

    assert get_errors(response) == [("time_in_future", "reportedAt")]


def test_crew_read_only_the_tasks_of_the_current_vessel(crew, crew_client, vessel):
    AssignmentFactory(user=crew, vessel=vessel)
    TaskFactory(vessel=vessel, title="Here")
    other_task = TaskFactory(title="Elsewhere")

    assert list_titles(crew_client) == ["Here"]
    assert crew_client.get(f"{TASKS_PATH}/{other_task.id}").status_code == 404


def test_assignee_ashore_opens_the_task_of_the_notification(
    office_client, crew, crew_client, vessel
):
    post_task(office_client, vessel, assigneeId=crew.id)

    response = crew_client.get(f"{TASKS_PATH}/{crew.notifications.get().ref_id}")

    assert response.json()["title"] == "Bilge pump leaks"


def test_assignee_ashore_gets_the_live_event(office_client, crew, live_messages):
    task = TaskFactory(assignee=crew)

    office_client.patch(f"{TASKS_PATH}/{task.id}", {"title": "Renamed"})

    assert f"user.{crew.id}" in [group for group, _ in live_messages]


def test_captain_of_another_vessel_cannot_update_an_assigned_task(captain, captain_client):
    AssignmentFactory(user=captain, vessel=VesselFactory())
    task = TaskFactory(assignee=captain)

    response = captain_client.patch(f"{TASKS_PATH}/{task.id}", {"status": "done"})

    assert get_errors(response) == [("not_captain", None)]


def test_crew_ashore_read_no_tasks(crew, crew_client):
    TaskFactory(created_by=crew)

    assert list_titles(crew_client) == []


@pytest.mark.parametrize(("role_on_board", "expected_status"), [("captain", 200), ("crew", 403)])
def test_crew_member_updates_a_task_only_as_acting_captain(
    crew, crew_client, vessel, role_on_board, expected_status
):
    AssignmentFactory(user=crew, vessel=vessel, role_on_board=role_on_board)
    task = TaskFactory(vessel=vessel)

    response = crew_client.patch(f"{TASKS_PATH}/{task.id}", {"status": "done"})

    assert response.status_code == expected_status


def test_captain_cannot_move_a_task_to_another_vessel(captain, captain_client, vessel):
    AssignmentFactory(user=captain, vessel=vessel)
    task = TaskFactory(vessel=vessel)

    response = captain_client.patch(f"{TASKS_PATH}/{task.id}", {"vesselId": VesselFactory().id})

    assert get_errors(response) == [("office_only", "vesselId")]


def test_unfinished_tasks_page_by_deadline_with_undated_ones_last(office_client):
    TaskFactory(title="Undated")
    TaskFactory(title="Later", deadline=date(2099, 5, 2), status="in_progress")
    TaskFactory(title="Sooner", deadline=date(2099, 5, 1))
    TaskFactory(title="Finished", deadline=date(2099, 4, 1), status="done")

    first_page = office_client.get(TASKS_PATH, {"isUnfinished": "true", "pageSize": 2}).json()
    second_page = office_client.get(first_page["next"]).json()

    assert [task["title"] for task in first_page["results"]] == ["Sooner", "Later"]
    assert [task["title"] for task in second_page["results"]] == ["Undated"]


def test_only_an_unfinished_task_past_its_deadline_is_overdue(office_client, company):
    yesterday = company.get_today() - timedelta(days=1)
    TaskFactory(title="Late", deadline=yesterday)
    TaskFactory(title="Today", deadline=company.get_today())
    TaskFactory(title="Finished", deadline=yesterday, status="done")
    TaskFactory(title="Undated")

    tasks = office_client.get(TASKS_PATH).json()["results"]

    assert [task["isOverdue"] for task in tasks] == [False, False, False, True]
    assert list_titles(office_client, isOverdue="true") == ["Late"]


def test_list_filters_by_vessel_assignee_and_status(office_client, captain, vessel):
    TaskFactory(title="On vessel", vessel=vessel)
    TaskFactory(title="Assigned", assignee=captain)
    TaskFactory(title="Finished", status="done")

    assert list_titles(office_client, vesselId=vessel.id) == ["On vessel"]
    assert list_titles(office_client, userId=captain.id) == ["Assigned"]
    assert list_titles(office_client, status="done") == ["Finished"]


def test_list_row_equals_the_record(office_client, captain):
    photo = TaskPhotoFactory(task__assignee=captain, task__deadline=date(2020, 5, 1))

    [row] = office_client.get(TASKS_PATH).json()["results"]

    assert row == office_client.get(f"{TASKS_PATH}/{photo.task_id}").json()


def test_tasks_of_an_archived_vessel_are_not_listed(office_client):
    TaskFactory(vessel=VesselFactory(archived=True))

    assert list_titles(office_client) == []


def test_live_event_reaches_the_office_and_those_on_board(
    office_client, captain, crew, vessel, live_messages
):
    AssignmentFactory(user=crew, vessel=vessel)
    AssignmentFactory(user=captain, vessel=VesselFactory())

    post_task(office_client, vessel)

    assert {group for group, _ in live_messages} == {
        f"office.{vessel.company_id}",
        f"user.{crew.id}",
    }


def test_list_takes_a_constant_query_count(office_client, captain):
    TaskPhotoFactory(task__assignee=captain)
    expected_count = count_queries(office_client, TASKS_PATH)
    TaskPhotoFactory.create_batch(5, task__assignee=captain)

    assert count_queries(office_client, TASKS_PATH) == expected_count
