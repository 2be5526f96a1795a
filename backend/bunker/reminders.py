from collections.abc import Iterable
from datetime import date, datetime, timedelta

from django.utils import timezone

from accounts.models import Company
from accounts.services import list_office_user_ids
from fleet.models import Vessel
from notifications.messages import Message
from notifications.services import Notice, send_notices
from planning.presence import get_captain_ids_by_vessel, get_out_of_service_vessel_ids


def filter_overdue_vessels(vessels: Iterable[Vessel], today: date) -> list[Vessel]:
    """Return the `vessels` in service whose reminder interval has elapsed."""
    elapsed_vessels = [
        vessel
        for vessel in vessels
        if has_interval_elapsed(
            vessel.last_bunker_at, vessel.created_at, vessel.bunker_reminder_days
        )
    ]
    out_of_service_ids = get_out_of_service_vessel_ids(today) if elapsed_vessels else set()
    return [vessel for vessel in elapsed_vessels if vessel.id not in out_of_service_ids]


def has_interval_elapsed(
    last_bunker_at: datetime | None, created_at: datetime, reminder_days: int
) -> bool:
    """A vessel without a reading counts from `created_at`."""
    return timezone.now() - (last_bunker_at or created_at) >= timedelta(days=reminder_days)


def send_bunker_reminders(company: Company) -> None:
    """Remind the office of every overdue vessel and each captain of their own, once a day."""
    today = company.get_today()
    vessels = filter_overdue_vessels(Vessel.objects.filter(archived=False).order_by("name"), today)
    if not vessels:
        return

    once_key = f"bunker_reminder:{today}"
    office_notice = Notice(
        list_office_user_ids(),
        Message.FLEET_BUNKER_REMINDER if len(vessels) > 1 else Message.BUNKER_REMINDER,
        vessels[0].id,
        params={"vessels": [vessel.name for vessel in vessels]},
        once_key=once_key,
    )
    captain_ids_by_vessel = get_captain_ids_by_vessel(timezone.now())
    captain_notices = [
        Notice(
            captain_ids_by_vessel.get(vessel.id, []),
            Message.BUNKER_REMINDER,
            vessel.id,
            params={"vessels": [vessel.name]},
            once_key=once_key,
        )
        for vessel in vessels
    ]
    # The office goes first: the shared key then skips an office user who is also a captain.
    send_notices([office_notice, *captain_notices])
