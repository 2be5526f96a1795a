import random
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from django.utils import timezone

from accounts.models import Company, User
from bunker.models import BunkerReading
from core.roles import Role
from fleet.models import Vessel
from planning.models import Assignment, RoleOnBoard

HISTORY_DAYS = 380
BACK_DATED_INDEX = 1


class Profile(NamedTuple):
    tank_litres: int
    litres_per_day: int
    latest_level: int
    latest_age: timedelta


PROFILES = {
    "Rijnstroom": Profile(30_000, 890, 18_400, timedelta(days=4)),
    "Maasvlakte II": Profile(24_000, 640, 19_850, timedelta(hours=1)),
    "Loreley": Profile(36_000, 1_150, 5_900, timedelta(days=1)),
    "Stella Maris": Profile(22_000, 560, 12_300, timedelta(hours=2)),
    "Donau Star": Profile(48_000, 1_720, 41_200, timedelta(minutes=25)),
    "Vertrouwen": Profile(12_000, 310, 7_650, timedelta(days=1, hours=1)),
}


def seed_bunker_readings(company: Company) -> None:
    generator = random.Random(company.name)
    for vessel in Vessel.objects.filter(name__in=PROFILES).order_by("name"):
        readings = _build_readings(vessel, PROFILES[vessel.name], generator)
        BunkerReading.objects.bulk_create(readings)
        Vessel.objects.filter(pk=vessel.pk).update(last_bunker_at=readings[0].taken_at)


def _build_readings(
    vessel: Vessel, profile: Profile, generator: random.Random
) -> list[BunkerReading]:
    """Walk back in time from the latest level; where the tank would overflow, it was refuelled."""
    assignments = list(Assignment.objects.filter(vessel=vessel, role_on_board=RoleOnBoard.CAPTAIN))
    fallback_user = User.objects.filter(role=Role.CAPTAIN).earliest("name")
    taken_at, level = timezone.now() - profile.latest_age, profile.latest_level
    counter_reading = 9_000 + profile.litres_per_day * 11
    readings: list[BunkerReading] = []
    while taken_at > timezone.now() - timedelta(days=HISTORY_DAYS):
        readings.append(
            BunkerReading(
                vessel=vessel,
                user_id=_find_user_id(assignments, taken_at) or fallback_user.id,
                level_litres=level,
                counter_reading=counter_reading,
                taken_at=taken_at,
                created_at=taken_at,
                is_back_dated=len(readings) == BACK_DATED_INDEX and vessel.name == "Rijnstroom",
            )
        )
        day_count = generator.randint(1, 3)
        taken_at -= timedelta(days=day_count, minutes=generator.randint(-40, 40))
        counter_reading -= day_count * generator.randint(11, 16)
        level += 50 * round(day_count * profile.litres_per_day * generator.uniform(0.7, 1.3) / 50)
        if level > profile.tank_litres:
            level = 50 * round(profile.tank_litres * generator.uniform(0.2, 0.45) / 50)
    return readings


def _find_user_id(assignments: list[Assignment], time: datetime) -> UUID | None:
    return next((row.user_id for row in assignments if row.start <= time < row.end), None)
