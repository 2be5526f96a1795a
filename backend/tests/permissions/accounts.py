from accounts.tokens import issue_token
from tests.permissions.table import Row


def get_crew(tenant):
    return tenant.crew


def create_crew_device(tenant):
    issue_token(tenant.crew)
    return tenant.crew.device_tokens.earliest("created_at")


ROWS = [
    Row("GET /health", 200, 200, 200, is_public=True),
    Row("GET /changes", 200, data=lambda tenant: {"recordId": tenant.vessel.id}),
    Row(
        "POST /auth/request-code",
        204,
        204,
        204,
        data=lambda tenant: {"email": tenant.crew.email},
        is_public=True,
    ),
    Row("POST /auth/verify", 400, 400, 400, is_public=True),
    Row("POST /auth/sign-out", 204, 204, 204),
    Row("GET /me", 200, 200, 200),
    Row("PATCH /me", 200, 200, 200, data=lambda tenant: {"language": "de"}),
    Row("GET /company", 200, 200, 200),
    Row("PATCH /company", 200, data=lambda tenant: {"phone": "+31 24 555 0100"}),
    Row("GET /devices", 200, 200, 200),
    Row("DELETE /devices/{id}", 404, 404, 204, target=create_crew_device),
    Row("GET /users", 200),
    Row("POST /users", 201, data=lambda tenant: {"name": "Jan Smit", "role": "crew"}),
    Row("GET /users/{id}", 200, target=get_crew),
    Row("PATCH /users/{id}", 200, target=get_crew, data=lambda tenant: {"role": "office"}),
    Row("POST /users/{id}/invite", 204, target=get_crew),
    Row("POST /users/{id}/sign-out", 204, target=get_crew),
]
