"""Sends each person one notification for a batch of changes to their assignments."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from notifications.messages import Message
from notifications.services import Notice, send_notices
from planning.models import Assignment

BATCH_MESSAGES = {
    Message.NEW_ASSIGNMENT: Message.NEW_ASSIGNMENTS,
    Message.ASSIGNMENT_CHANGED: Message.ASSIGNMENTS_CHANGED,
    Message.ASSIGNMENT_CANCELLED: Message.ASSIGNMENTS_CANCELLED,
}


def notify_assignees(
    created: Sequence[Assignment],
    updates: Sequence[tuple[Assignment, Assignment]],
    deleted: Sequence[Assignment],
) -> None:
    """`updates` holds (before, after) pairs. A reassignment is a cancellation and a creation."""
    events = [(Message.NEW_ASSIGNMENT, item) for item in created]
    events += [(Message.ASSIGNMENT_CANCELLED, item) for item in deleted]
    for before, after in updates:
        if before.user_id == after.user_id:
            events.append((Message.ASSIGNMENT_CHANGED, after))
        else:
            events += [(Message.ASSIGNMENT_CANCELLED, before), (Message.NEW_ASSIGNMENT, after)]

    events_by_user = defaultdict(list)
    for message, assignment in sorted(events, key=lambda event: event[1].start):
        events_by_user[assignment.user_id].append((message, assignment))
    send_notices([_build_notice(user_id, items) for user_id, items in events_by_user.items()])


def _build_notice(user_id: UUID, events: Sequence[tuple[Message, Assignment]]) -> Notice:
    message, first = events[0]
    params: dict[str, object]
    if len(events) == 1:
        params = {"vessel": first.vessel.name, "start": first.start, "end": first.end}
    else:
        is_uniform = all(other == message for other, _ in events)
        message = BATCH_MESSAGES[message] if is_uniform else Message.ASSIGNMENTS_CHANGED
        params = {"count": len(events), "start": first.start}
    return Notice([user_id], message, first.id, params)
