"""Writes to tasks, with their follow-up entries and notifications."""

from collections.abc import Collection, Sequence
from uuid import UUID

from accounts.models import User
from accounts.services import list_office_user_ids
from core.errors import InvalidInputError
from files.services import Upload, store_file
from notifications.messages import Message
from notifications.services import Notice, send_notices
from tasks.access import get_reader_ids
from tasks.models import MAX_PHOTO_COUNT, Task, TaskEvent, TaskPhoto


def create_task(task: Task, uploads: Sequence[Upload]) -> None:
    task.save()
    add_photos(task, uploads)
    author = task.created_by
    if not author.is_office:
        _notify_about_task(list_office_user_ids(), Message.TASK_REPORTED, task, person=author.name)
    _notify_assignee(author, task)


def follow_up_edit(
    actor: User, task: Task, previous_status: str, previous_assignee_id: UUID | None
) -> None:
    if task.status != previous_status:
        TaskEvent.objects.create(task=task, user=actor, status=task.status)
    if task.assignee_id != previous_assignee_id:
        _notify_assignee(actor, task)


def add_photos(task: Task, uploads: Sequence[Upload]) -> None:
    """The caller holds the task's row lock, or has just created the task."""
    validate_photo_count(task.task_photos.count() + len(uploads))
    for upload in uploads:
        TaskPhoto.objects.create(task=task, file=store_file(upload))


def validate_photo_count(photo_count: int) -> None:
    if photo_count > MAX_PHOTO_COUNT:
        raise InvalidInputError(
            "too_many_photos",
            f"A task has at most {MAX_PHOTO_COUNT} photos.",
            attr="photos",
            meta={"max_count": MAX_PHOTO_COUNT},
        )


def add_comment(author: User, task: Task, text: str) -> TaskEvent:
    """Notify the task's creator, assignee and earlier participants, if they can still read it."""
    comment = TaskEvent.objects.create(task=task, user=author, text=text)
    user_ids = {
        task.created_by_id,
        task.assignee_id,
        *task.events.values_list("user_id", flat=True),
    }
    reader_ids = get_reader_ids(task).union(list_office_user_ids())
    recipient_ids = reader_ids.intersection(user_ids) - {author.id}
    _notify_about_task(recipient_ids, Message.TASK_COMMENTED, task, person=author.name)
    return comment


def build_task_notice(
    user_ids: Collection[UUID], message: Message, task: Task, **params: object
) -> Notice:
    params = {"title": task.title, "vessel": task.vessel.name, **params}
    return Notice(user_ids, message, task.id, params)


def _notify_about_task(
    user_ids: Collection[UUID], message: Message, task: Task, **params: object
) -> None:
    send_notices([build_task_notice(user_ids, message, task, **params)])


def _notify_assignee(actor: User, task: Task) -> None:
    if task.assignee_id and task.assignee_id != actor.id:
        _notify_about_task([task.assignee_id], Message.TASK_ASSIGNED, task)
