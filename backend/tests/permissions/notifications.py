from notifications.tests.factories import NotificationFactory
from tests.permissions.table import Row


def create_crew_notification(tenant):
    return NotificationFactory(company=tenant.company, user=tenant.crew)


ROWS = [
    Row("GET /notifications", 200, 200, 200, target=create_crew_notification),
    Row("GET /notifications/unread-count", 200, 200, 200),
    Row("POST /notifications/mark-all-read", 204, 204, 204),
    Row("GET /notifications/{id}", 404, 404, 200, target=create_crew_notification),
    Row(
        "PATCH /notifications/{id}",
        404,
        404,
        200,
        target=create_crew_notification,
        data=lambda tenant: {"read": True},
    ),
]
