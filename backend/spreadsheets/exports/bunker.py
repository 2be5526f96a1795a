"""The bunker readings of a period, with the consumption since each previous reading."""

from collections.abc import Iterable, Iterator
from datetime import datetime
from decimal import Decimal
from typing import IO, Any

from django.db.models import OuterRef, QuerySet, Subquery
from django.utils.translation import gettext as _

from bunker.consumption import Interval, LevelSample
from bunker.models import BunkerReading
from core.compiled_queries import CompiledQuery, open_rows
from core.sql_functions import Epoch
from fleet.models import Vessel
from planning.reads.rows import to_datetime
from planning.rules.intervals import DayGrid
from spreadsheets.writing import Column, Table, Value, write_xlsx


def write_bunker_readings(output: IO[bytes], grid: DayGrid) -> None:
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
    start, end = map(to_datetime, grid.interval)
    previous_by_vessel = _load_last_samples(before=start)
    with open_rows(_select_readings(start=start, end=end)) as readings:
        rows = _build_rows(readings, previous_by_vessel)
        write_xlsx(output, Table(_("Bunker readings"), columns, rows))


@CompiledQuery
def _select_readings(start: datetime, end: datetime) -> QuerySet[BunkerReading, Any]:
    return (
        BunkerReading.objects.filter(taken_at__gte=start, taken_at__lt=end)
        .order_by("vessel__name", "vessel_id", "taken_at", "created_at")
        .values_list(
            "vessel_id",
            "vessel__name",
            "vessel__registration_no",
            Epoch("taken_at"),
            "level_litres",
            "counter_reading",
            "user__name",
        )
    )


def _build_rows(
    readings: Iterable[Any], previous_by_vessel: dict[str, LevelSample]
) -> Iterator[list[Value]]:
    for vessel_id, *vessel_cells, timestamp, level, counter, user_name in readings:
        sample = LevelSample(to_datetime(timestamp), level)
        change_cells = _describe_change(previous_by_vessel.get(vessel_id), sample)
        yield [*vessel_cells, sample.taken_at, level, counter, *change_cells, user_name]
        previous_by_vessel[vessel_id] = sample


@CompiledQuery
def _select_last_readings(before: datetime) -> QuerySet[Vessel, Any]:
    earlier_readings = BunkerReading.objects.filter(vessel=OuterRef("pk"), taken_at__lt=before)
    last_reading = earlier_readings.order_by("-taken_at", "-created_at")[:1]
    return Vessel.objects.values_list(
        "id",
        Subquery(last_reading.values("taken_at")),
        Subquery(last_reading.values("level_litres")),
    )


def _load_last_samples(before: datetime) -> dict[str, LevelSample]:
    rows = _select_last_readings(before=before).get_result()
    return {
        vessel_id: LevelSample(taken_at, level) for vessel_id, taken_at, level in rows if taken_at
    }


def _describe_change(previous: LevelSample | None, sample: LevelSample) -> list[Value]:
    """Return the litres consumed, the litres per day and the rise."""
    if previous is None:
        return [None, None, None]
    consumed_litres = previous.level_litres - sample.level_litres
    interval = Interval(previous.taken_at, sample.taken_at, consumed_litres)
    if interval.is_refuel:
        return [None, None, -consumed_litres]
    rate = interval.litres_per_day
    return [consumed_litres, None if rate is None else round(Decimal(rate), 2), None]
