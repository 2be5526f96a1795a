from accounts.models import User
from planning.tests.factories import GapFillFactory
from tests.permissions.table import Row


def create_gap_fill(tenant):
    return GapFillFactory(company=tenant.company, status="applied")


def build_start_data(tenant):
    """With nobody available in time, the solver returns at once."""
    User.objects.filter(company=tenant.company).update(notice_days=90)
    return {"vesselId": tenant.vessel.id}


ROWS = [
    Row("POST /gap-fills", 201, data=build_start_data),
    Row("GET /gap-fills/{id}", 200, target=create_gap_fill),
    Row("GET /gap-fills/{id}/coverage", 200, target=create_gap_fill),
    Row("POST /gap-fills/{id}/cancel", 200, target=create_gap_fill),
    Row(
        "POST /gap-fills/{id}/apply",
        200,
        target=create_gap_fill,
        data=lambda tenant: {"proposalIndexes": [0]},
    ),
]
