"""Writes readings and keeps `Vessel.last_bunker_at` equal to the latest `taken_at`."""

from uuid import UUID

from django.db.models import Max

from bunker.models import BunkerReading
from fleet.models import Vessel


def save_reading(reading: BunkerReading) -> None:
    _lock_vessel(reading.vessel_id)
    reading.is_back_dated = BunkerReading.objects.filter(
        vessel_id=reading.vessel_id,
        taken_at__gt=reading.taken_at,
        created_at__lt=reading.created_at,
    ).exists()
    reading.save()
    _update_last_bunker_at(reading.vessel_id)


def delete_reading(reading: BunkerReading) -> None:
    _lock_vessel(reading.vessel_id)
    reading.delete()
    _update_last_bunker_at(reading.vessel_id)


def _lock_vessel(vessel_id: UUID) -> None:
    """Serialise the writes to one vessel's readings, so that each sees those before it."""
    Vessel.objects.select_for_update(no_key=True).only("pk").get(pk=vessel_id)


def _update_last_bunker_at(vessel_id: UUID) -> None:
    readings = BunkerReading.objects.filter(vessel_id=vessel_id)
    # update() keeps `updated_at`, so a new reading does not make an open vessel form stale.
    Vessel.objects.filter(pk=vessel_id).update(**readings.aggregate(last_bunker_at=Max("taken_at")))
