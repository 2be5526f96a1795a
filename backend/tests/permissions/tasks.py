from files.tests.samples import build_upload
from tasks.tests.factories import TaskFactory, TaskPhotoFactory
from tests.permissions.bunker import staff_vessel
from tests.permissions.table import Row


def create_task(tenant):
    return TaskFactory(
        company=tenant.company, vessel=staff_vessel(tenant), created_by=tenant.office
    )


def create_commented_task(tenant):
    task = create_task(tenant)
    task.events.create(company=tenant.company, user=tenant.office, text="Ordered")
    return task


def create_photo(tenant):
    photo = TaskPhotoFactory(company=tenant.company, task=create_task(tenant))
    return {"id": photo.task_id, "photo": photo.id}


def build_task_body(tenant):
    return {"vesselId": tenant.vessel.id, "title": "Bilge pump", "assigneeId": tenant.crew.id}


def build_report_body(tenant):
    staff_vessel(tenant)
    return build_task_body(tenant)


ROWS = [
    Row("GET /tasks", 200, 200, 200, target=create_photo),
    Row("POST /tasks", 201, 201, 201, data=build_report_body),
    Row("GET /tasks/{id}", 200, 200, 200, target=create_task),
    Row("PATCH /tasks/{id}", 200, 200, target=create_task, data=build_task_body),
    Row("DELETE /tasks/{id}", 204, target=create_task),
    Row("GET /tasks/{id}/events", 200, 200, 200, target=create_commented_task),
    Row(
        "POST /tasks/{id}/comments",
        201,
        201,
        target=create_task,
        data=lambda tenant: {"text": "Ordered"},
    ),
    Row(
        "POST /tasks/{id}/photos",
        200,
        200,
        target=create_task,
        data=lambda tenant: {"photos": [build_upload()]},
        format="multipart",
    ),
    Row("GET /tasks/{id}/photos/{photo}", 200, 200, 200, target=create_photo),
    Row("DELETE /tasks/{id}/photos/{photo}", 204, 204, target=create_photo),
]
