"""Reads the readings of a period and derives the figures of the bunker screens."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from typing import TypedDict
from uuid import UUID

from django.db.models import F, OuterRef, QuerySet, Subquery
from django.utils import timezone

from bunker.consumption import (
    LevelSample,
    build_intervals,
    calculate_average_litres_per_day,
    estimate_empty_at,
)
from bunker.models import BunkerReading
from bunker.reminders import filter_overdue_vessels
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


class Forecast(TypedDict):
    average_litres_per_day: float | None
    empty_at: datetime | None


class BunkerStatusPayload(Forecast):
    vessel_id: UUID
    vessel_name: str
    level_litres: int | None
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
    latest_readings = (
        BunkerReading.objects.filter(vessel=OuterRef("pk")).order_by(*CHRONOLOGICAL_ORDER).reverse()
    )
    annotated_vessels = list(
        vessels.annotate(level_litres=Subquery(latest_readings.values("level_litres")[:1]))
    )
    samples_by_vessel = _read_recent_samples([vessel.id for vessel in annotated_vessels])
    overdue_vessels = set(filter_overdue_vessels(annotated_vessels, today))
    return [
        {
            "vessel_id": vessel.id,
            "vessel_name": vessel.name,
            "level_litres": vessel.level_litres,
            "last_bunker_at": vessel.last_bunker_at,
            "bunker_reminder_days": vessel.bunker_reminder_days,
            "is_overdue": vessel in overdue_vessels,
            **_build_forecast(samples_by_vessel[vessel.id]),
        }
        for vessel in annotated_vessels
    ]


def _read_recent_samples(vessel_ids: Sequence[UUID]) -> defaultdict[UUID, list[LevelSample]]:
    rows = (
        BunkerReading.objects.filter(
            vessel_id__in=vessel_ids, taken_at__gte=timezone.now() - RECENT_PERIOD
        )
        .order_by(*CHRONOLOGICAL_ORDER)
        .values_list("vessel_id", "taken_at", "level_litres")
    )
    samples_by_vessel = defaultdict(list)
    for vessel_id, taken_at, level_litres in rows:
        samples_by_vessel[vessel_id].append(LevelSample(taken_at, level_litres))
    return samples_by_vessel


def _build_forecast(samples: Sequence[LevelSample]) -> Forecast:
    litres_per_day = calculate_average_litres_per_day(build_intervals(samples))
    return {
        "average_litres_per_day": litres_per_day,
        "empty_at": estimate_empty_at(samples[-1], litres_per_day) if samples else None,
    }
