from expenses.tests.factories import ExpenseFactory, build_claim_form
from tests.permissions.table import Row

REASON = {"reason": "Private purchase"}


def create_crew_claim(tenant, **values):
    return ExpenseFactory(company=tenant.company, user=tenant.crew, **values)


def create_approved_claim(tenant):
    return create_crew_claim(tenant, status="approved", currency="CZK")


ROWS = [
    Row("GET /expenses", 200, 200, 200, target=create_crew_claim),
    Row("GET /expenses/summary", 200, 200, 200, target=create_crew_claim),
    Row(
        "POST /expenses",
        201,
        201,
        201,
        data=lambda tenant: build_claim_form(vesselId=tenant.vessel.id),
        format="multipart",
    ),
    Row("GET /expenses/{id}", 200, 404, 200, target=create_crew_claim),
    Row("GET /expenses/{id}/receipt", 200, 404, 200, target=create_crew_claim),
    Row("DELETE /expenses/{id}", 403, 404, 204, target=create_crew_claim),
    Row(
        "PATCH /expenses/{id}",
        200,
        target=create_approved_claim,
        data=lambda tenant: {"reimbursedEur": "1.70"},
    ),
    Row("POST /expenses/{id}/approve", 200, target=create_crew_claim),
    Row("POST /expenses/{id}/reject", 200, target=create_crew_claim, data=lambda tenant: REASON),
    Row("POST /expenses/{id}/mark-paid", 200, target=create_approved_claim),
    Row(
        "POST /expenses/batch-approve",
        204,
        data=lambda tenant: {"ids": [create_crew_claim(tenant).id]},
    ),
    Row(
        "POST /expenses/batch-reject",
        204,
        data=lambda tenant: {"ids": [create_crew_claim(tenant).id], **REASON},
    ),
    Row(
        "POST /expenses/batch-mark-paid",
        204,
        data=lambda tenant: {"ids": [create_approved_claim(tenant).id]},
    ),
]
