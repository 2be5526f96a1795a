from datetime import timedelta

from django.utils import timezone

from bunker.tests.factories import BunkerReadingFactory
from tests.permissions.planning import assign_captain, create_assignment
from tests.permissions.table import Row


def staff_vessel(tenant):
    assign_captain(tenant)
    create_assignment(tenant)
    return tenant.vessel


def create_reading(tenant, **values):
    return BunkerReadingFactory(
        company=tenant.company, vessel=staff_vessel(tenant), user=tenant.captain, **values
    )


def create_two_readings(tenant):
    create_reading(tenant, taken_at=timezone.now() - timedelta(days=1), level_litres=21_000)
    return create_reading(tenant).vessel


def build_reading_body(tenant):
    return {"vesselId": staff_vessel(tenant).id, "levelLitres": 15_000}


def build_correction_body(tenant):
    return {"vesselId": tenant.vessel.id, "levelLitres": 15_000}


ROWS = [
    Row("GET /bunker-readings", 200, 200, target=create_reading),
    Row("POST /bunker-readings", 201, 201, data=build_reading_body),
    Row("GET /bunker-readings/{id}", 200, 200, target=create_reading),
    Row("PATCH /bunker-readings/{id}", 200, target=create_reading, data=build_correction_body),
    Row("DELETE /bunker-readings/{id}", 204, target=create_reading),
    Row("GET /bunker-status", 200, 200, target=create_two_readings),
    Row("GET /vessels/{id}/bunker-summary", 200, 200, target=create_two_readings),
]
