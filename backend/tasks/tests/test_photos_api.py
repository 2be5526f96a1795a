import pytest

from files.models import StoredFile
from files.tests.samples import build_pdf, build_upload
from planning.tests.factories import AssignmentFactory
from tasks.models import Task
from tasks.tests.factories import TaskFactory, TaskPhotoFactory
from tests.support import get_errors


def build_photos(photo_count):
    return [build_upload() for _ in range(photo_count)]


def post_report(client, vessel, photos, **fields):
    body = {"vesselId": vessel.id, "title": "Bilge pump leaks", "photos": photos, **fields}
    return client.post("/api/tasks", body, format="multipart")


def post_photos(client, task, photos, **fields):
    return client.post(
        f"/api/tasks/{task.id}/photos", {"photos": photos, **fields}, format="multipart"
    )


@pytest.mark.parametrize("photo_count", [0, 2, 5])
def test_office_opens_the_photos_of_a_report(
    captain, captain_client, office_client, vessel, photo_count
):
    AssignmentFactory(user=captain, vessel=vessel)

    post_report(captain_client, vessel, build_photos(photo_count))

    [task] = office_client.get("/api/tasks").json()["results"]
    content_types = [office_client.get(path)["Content-Type"] for path in task["photos"]]
    assert content_types == ["image/jpeg"] * photo_count


def test_sixth_photo_is_refused_and_nothing_is_stored(office_client, vessel):
    response = post_report(office_client, vessel, build_photos(6))

    assert response.status_code == 400
    assert get_errors(response) == [("too_many_photos", "photos")]
    assert not Task.objects.exists()


def test_pdf_is_refused_as_a_photo(office_client, vessel):
    response = post_report(office_client, vessel, [build_upload(build_pdf())])

    assert get_errors(response) == [("file_not_a_photo", "photos")]


def test_retried_report_stores_its_photos_once(office_client, vessel):
    for _ in range(2):
        post_report(office_client, vessel, build_photos(2), clientId="queued-1")

    assert (Task.objects.count(), StoredFile.objects.count()) == (1, 2)


def test_retried_addition_stores_its_photo_once(office_client):
    task = TaskFactory()

    for _ in range(2):
        response = post_photos(office_client, task, build_photos(1), clientId="addition-1")

    assert len(response.json()["photos"]) == 1


def test_added_photos_count_towards_the_limit(office_client):
    task = TaskFactory()
    TaskPhotoFactory.create_batch(4, task=task)

    response = post_photos(office_client, task, build_photos(2))

    assert get_errors(response) == [("too_many_photos", "photos")]


def test_photo_is_not_served_through_another_task(crew, crew_client, vessel):
    AssignmentFactory(user=crew, vessel=vessel)
    visible_task = TaskFactory(vessel=vessel)
    hidden_photo = TaskPhotoFactory()

    response = crew_client.get(f"/api/tasks/{visible_task.id}/photos/{hidden_photo.id}")

    assert response.status_code == 404


@pytest.mark.parametrize("path", ["/api/tasks/{task}", "/api/tasks/{task}/photos/{photo}"])
def test_deleting_a_task_or_photo_deletes_the_file(office_client, path):
    photo = TaskPhotoFactory()

    response = office_client.delete(path.format(task=photo.task_id, photo=photo.id))

    assert response.status_code == 204
    assert not StoredFile.objects.exists()
