from tests.permissions.planning import create_assignment
from tests.permissions.table import Row
from tickets.tests.factories import DraftFactory, TicketFactory, build_leg


def create_ticket(tenant):
    return TicketFactory(company=tenant.company, assignment=create_assignment(tenant))


def create_draft(tenant):
    return DraftFactory(company=tenant.company, assignment=create_assignment(tenant))


def build_flight(tenant):
    return build_leg(assignmentId=create_assignment(tenant).id)


ROWS = [
    Row("GET /airports", 200, data=lambda tenant: {"search": "Amsterdam"}),
    Row("GET /tickets", 200, 200, 200, target=create_ticket),
    Row("POST /tickets", 201, data=build_flight),
    Row("POST /tickets/check", 200, data=build_flight),
    Row("GET /tickets/{id}", 200, 404, 200, target=create_ticket),
    Row("GET /tickets/{id}/file", 200, 404, 200, target=create_ticket),
    Row("PATCH /tickets/{id}", 200, target=create_ticket, data=lambda tenant: build_leg()),
    Row("DELETE /tickets/{id}", 204, target=create_ticket),
    Row("POST /tickets/{id}/extract", 202, target=create_draft),
    Row(
        "POST /tickets/{id}/confirm",
        200,
        target=create_draft,
        data=lambda tenant: {"legs": [build_leg()]},
    ),
]
