"""Reads the readings of a period and derives the figures of the bunker screens."""

from collections.abc import Iterable, Sequence
from datetime import UTC, date, datetime, timedelta
from typing import TypedDict
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import F, Q, QuerySet
from django.utils import timezone

from bunker.consumption import (
    LevelSample,
    build_intervals,
    calculate_average_litres_per_day,
    estimate_empty_at,
)
from bunker.models import BunkerReading
from bunker.reminders import filter_overdue_vessels
from core.sql_functions import Epoch
from fleet.models import Vessel

DEFAULT_SUMMARY_PERIOD = timedelta(days=90)
RECENT_PERIOD = timedelta(days=30)
CHRONOLOGICAL_ORDER = ("taken_at", "created_at")


class SummaryReadingPayload(TypedDict):
    id: UUID
    taken_at: datetime
    level_litres: int
    counter_reading: int | None
    is_back_dated: bool
    user_name: str


class BunkerIntervalPayload(TypedDict):
    start: datetime
    end: datetime
    litres_per_day: float | None
    is_refuel: bool


class BunkerSummaryPayload(TypedDict):
    average_litres_per_day: float | None
    readings: list[SummaryReadingPayload]
    intervals: list[BunkerIntervalPayload]


class FuelFigures(TypedDict):
    level_litres: int | None
    average_litres_per_day: float | None
    empty_at: datetime | None


class BunkerStatusPayload(FuelFigures):
    vessel_id: UUID
    vessel_name: str
    last_bunker_at: datetime | None
    bunker_reminder_days: int
    is_overdue: bool


class FleetBunkerStatusPayload(TypedDict):
    vessels: list[BunkerStatusPayload]


def build_summary(
    vessel: Vessel, start: datetime | None, end: datetime | None
) -> BunkerSummaryPayload:
    """Return the readings from `start` to `end`, both inclusive, and their consumption."""
    start = start or (end or timezone.now()) - DEFAULT_SUMMARY_PERIOD
    period_readings = BunkerReading.objects.filter(vessel=vessel, taken_at__gte=start)
    if end:
        period_readings = period_readings.filter(taken_at__lte=end)
    readings: list[SummaryReadingPayload] = list(
        period_readings.order_by(*CHRONOLOGICAL_ORDER).values(
            "id",
            "taken_at",
            "level_litres",
            "counter_reading",
            "is_back_dated",
            user_name=F("user__name"),
        )
    )
    intervals = build_intervals(
        LevelSample(row["taken_at"], row["level_litres"]) for row in readings
    )
    return {
        "average_litres_per_day": calculate_average_litres_per_day(intervals),
        "readings": readings,
        "intervals": [
            {
                "start": interval.start,
                "end": interval.end,
                "litres_per_day": interval.litres_per_day,
                "is_refuel": interval.is_refuel,
            }
            for interval in intervals
        ],
    }


def list_statuses(vessels: QuerySet[Vessel], today: date) -> list[BunkerStatusPayload]:
    """Return each vessel's latest level, with the consumption and forecast of RECENT_PERIOD."""
    vessels = vessels.only("name", "last_bunker_at", "created_at", "bunker_reminder_days")
    overdue_vessels = set(filter_overdue_vessels(vessels, today))
    samples_by_vessel = _read_recent_samples(vessels)
    return [
        {
            "vessel_id": vessel.id,
            "vessel_name": vessel.name,
            "last_bunker_at": vessel.last_bunker_at,
            "bunker_reminder_days": vessel.bunker_reminder_days,
            "is_overdue": vessel in overdue_vessels,
            **_build_fuel_figures(samples_by_vessel.get(vessel.id, [])),
        }
        for vessel in vessels
    ]


def _read_recent_samples(vessels: Iterable[Vessel]) -> dict[UUID, list[LevelSample]]:
    """Return the samples of RECENT_PERIOD, oldest first, or else a vessel's latest one."""
    period_start = timezone.now() - RECENT_PERIOD
    condition = Q(vessel_id__in=[vessel.id for vessel in vessels], taken_at__gte=period_start)
    for vessel in vessels:
        if vessel.last_bunker_at and vessel.last_bunker_at < period_start:
            condition |= Q(vessel_id=vessel.id, taken_at=vessel.last_bunker_at)
    # One row of arrays for each vessel is much faster to load than one row for each reading.
    rows = (
        BunkerReading.objects.filter(condition)
        .values_list("vessel_id")
        .annotate(
            times=ArrayAgg(Epoch("taken_at"), order_by=CHRONOLOGICAL_ORDER),
            levels=ArrayAgg("level_litres", order_by=CHRONOLOGICAL_ORDER),
        )
    )
    return {
        vessel_id: [
            LevelSample(datetime.fromtimestamp(time, UTC), level)
            for time, level in zip(times, levels, strict=True)
        ]
        for vessel_id, times, levels in rows
    }


def _build_fuel_figures(samples: Sequence[LevelSample]) -> FuelFigures:
    litres_per_day = calculate_average_litres_per_day(build_intervals(samples))
    return {
        "level_litres": samples[-1].level_litres if samples else None,
        "average_litres_per_day": litres_per_day,
        "empty_at": estimate_empty_at(samples[-1], litres_per_day) if samples else None,
    }
