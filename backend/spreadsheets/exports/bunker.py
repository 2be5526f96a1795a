"""The bunker readings of a period, with the consumption since each previous reading."""

from collections.abc import Iterator
from decimal import Decimal

from django.db.models import OuterRef, Subquery
from django.utils.translation import gettext as _

from bunker.consumption import Interval
from bunker.models import BunkerReading
from fleet.models import Vessel
from planning.reads.rows import to_datetime
from planning.rules.intervals import DayGrid
from spreadsheets.writing import Column, Table, Value


def build_bunker_table(grid: DayGrid) -> Table:
    columns = [
        Column(_("Vessel"), 22),
        Column(_("ENI number")),
        Column(_("Time"), 18),
        Column(_("Level (L)")),
        Column(_("Counter reading")),
        Column(_("Consumed (L)")),
        Column(_("Consumption per day (L)")),
        Column(_("Rise after refuelling (L)")),
        Column(_("Entered by"), 26),
    ]
    return Table(_("Bunker readings"), columns, _build_rows(grid))


def _build_rows(grid: DayGrid) -> Iterator[list[Value]]:
    start, end = map(to_datetime, grid.interval)
    earlier_readings = BunkerReading.objects.filter(vessel=OuterRef("pk"), taken_at__lt=start)
    latest_earlier_id = earlier_readings.order_by("-taken_at", "-created_at").values("id")[:1]
    previous_ids = Vessel.objects.values(reading_id=Subquery(latest_earlier_id))
    previous_by_vessel = {
        reading.vessel_id: reading for reading in BunkerReading.objects.filter(id__in=previous_ids)
    }
    readings = (
        BunkerReading.objects.filter(taken_at__gte=start, taken_at__lt=end)
        .select_related("vessel", "user")
        .order_by("vessel__name", "vessel_id", "taken_at", "created_at")
    )
    for reading in readings.iterator():
        yield [
            reading.vessel.name,
            reading.vessel.registration_no,
            reading.taken_at,
            reading.level_litres,
            reading.counter_reading,
            *_describe_change(previous_by_vessel.get(reading.vessel_id), reading),
            reading.user.name,
        ]
        previous_by_vessel[reading.vessel_id] = reading


def _describe_change(previous: BunkerReading | None, reading: BunkerReading) -> list[Value]:
    """Return the litres consumed, the litres per day and the rise."""
    if previous is None:
        return [None, None, None]
    consumed_litres = previous.level_litres - reading.level_litres
    interval = Interval(previous.taken_at, reading.taken_at, consumed_litres)
    if interval.is_refuel:
        return [None, None, -consumed_litres]
    rate = interval.litres_per_day
    return [consumed_litres, None if rate is None else round(Decimal(rate), 2), None]
