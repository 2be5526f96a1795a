from accounts.tests.factories import UserFactory
from tests.permissions.table import Row

ROWS = [
    Row("GET /users/{id}/export", 200, target=lambda tenant: tenant.crew),
    Row(
        "POST /users/{id}/anonymize",
        200,
        target=lambda tenant: UserFactory(company=tenant.company, active=False),
    ),
]
