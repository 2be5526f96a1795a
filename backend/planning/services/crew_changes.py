"""Moves a crew change and sets its location."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from uuid import UUID

from accounts.models import User
from core.errors import InvalidInputError
from core.live import Audience, publish_event
from planning.models import Assignment, CrewChangeLocation
from planning.rules.rotation import shift_local_time
from planning.services.assignments import RESOURCE, copy_assignment, save_assignments


def move_crew_change(
    actor: User, leavers: Sequence[Assignment], joiners: Sequence[Assignment], new_time: datetime
) -> None:
    """Move the earliest leaver or joiner to `new_time`, and the others by the same amount.

    The caller holds `lock_plan`. The location moves along, unless the new day has its own.
    """
    time_zone = actor.company.zone_info
    movements = [(item, "end") for item in leavers] + [(item, "start") for item in joiners]
    vessel_ids = {item.vessel_id for item, _ in movements}
    if len(vessel_ids) != 1 or len({item.id for item, _ in movements}) != len(movements):
        raise InvalidInputError(
            "invalid_crew_change",
            "leaverIds and joinerIds must name distinct assignments of one vessel.",
        )
    old_time = min(getattr(item, name) for item, name in movements)
    if old_time.timestamp() == new_time.timestamp():
        return

    def shift_assignment(item: Assignment, name: str) -> Assignment:
        value = shift_local_time(getattr(item, name), old_time, new_time, time_zone)
        return copy_assignment(item, **{name: value})

    save_assignments(actor, updated=[shift_assignment(*movement) for movement in movements])

    locations = CrewChangeLocation.objects.filter(vessel_id__in=vessel_ids)
    new_date = new_time.astimezone(time_zone).date()
    if not locations.filter(date=new_date).exists():
        locations.filter(date=old_time.astimezone(time_zone).date()).update(date=new_date)


def set_location(actor: User, vessel_id: UUID, day: date, location: str) -> None:
    """Store `location` for the crew change on `day`. An empty one removes it."""
    if location:
        CrewChangeLocation.objects.update_or_create(
            vessel_id=vessel_id, date=day, defaults={"location": location}
        )
    else:
        CrewChangeLocation.objects.filter(vessel_id=vessel_id, date=day).delete()

    day_start = datetime.combine(day, time.min, actor.company.zone_info)
    on_board = Assignment.objects.filter(
        vessel_id=vessel_id, end__gte=day_start, start__lt=day_start + timedelta(days=1)
    )
    user_ids = [actor.id, *on_board.values_list("user_id", flat=True)]
    publish_event(RESOURCE, None, Audience.for_office_and_users(actor.company_id, user_ids))
