from accounts.sign_in import issue_code
from accounts.tokens import issue_token
from core.history import record_change
from core.models import ChangeAction
from core.tenancy import company_scope
from tests.permissions.planning import create_assignment
from tests.permissions.table import Row


def get_crew(tenant):
    return tenant.crew


def create_crew_device(tenant):
    issue_token(tenant.crew)
    return tenant.crew.device_tokens.earliest("created_at")


def build_history_query(tenant):
    assignment = create_assignment(tenant)
    record_change(tenant.office, "assignments", assignment, ChangeAction.UPDATED, {"note": "Old"})
    return {"recordId": assignment.id}


def build_verification_body(tenant):
    with company_scope(tenant.company.id):
        return {"email": tenant.crew.email, "code": issue_code(tenant.crew)}


ROWS = [
    Row("GET /health", 200, 200, 200, is_public=True),
    Row("GET /changes", 200, data=build_history_query),
    Row(
        "POST /auth/request-code",
        204,
        204,
        204,
        data=lambda tenant: {"email": tenant.crew.email},
        is_public=True,
    ),
    Row("POST /auth/verify", 200, 200, 200, data=build_verification_body, is_public=True),
    Row("POST /auth/sign-out", 204, 204, 204),
    Row("GET /me", 200, 200, 200),
    Row("PATCH /me", 200, 200, 200, data=lambda tenant: {"language": "de"}),
    Row("GET /company", 200, 200, 200),
    Row("PATCH /company", 200, data=lambda tenant: {"phone": "+31 24 555 0100"}),
    Row("GET /devices", 200, 200, 200, target=create_crew_device),
    Row("DELETE /devices/{id}", 404, 404, 204, target=create_crew_device),
    Row("GET /users", 200),
    Row("POST /users", 201, data=lambda tenant: {"name": "Jan Smit", "role": "crew"}),
    Row("GET /users/{id}", 200, target=get_crew),
    Row("PATCH /users/{id}", 200, target=get_crew, data=lambda tenant: {"role": "office"}),
    Row("POST /users/{id}/invite", 204, target=get_crew),
    Row("POST /users/{id}/sign-out", 204, target=get_crew),
]
