from pathlib import PurePosixPath

from files.tests.factories import StoredFileFactory
from planning.calendar_feed import build_feed_url
from planning.models import CalendarFeed
from planning.tests.factories import (
    AbsenceFactory,
    AssignmentFactory,
    CertificateFactory,
    OutOfServicePeriodFactory,
)
from tests.permissions.fleet import get_vessel
from tests.permissions.table import Row

PERIOD = {"start": "2027-05-01T12:00:00+02:00", "end": "2027-05-10T12:00:00+02:00"}
DATES = {"startDate": "2027-05-01", "endDate": "2027-05-10"}


def create_assignment(tenant):
    """Put the crew member on board, unless they already are."""
    return tenant.crew.assignments.first() or AssignmentFactory(
        company=tenant.company, vessel=tenant.vessel, user=tenant.crew
    )


def assign_captain(tenant):
    if not tenant.captain.assignments.exists():
        AssignmentFactory(company=tenant.company, vessel=tenant.vessel, user=tenant.captain)
    return {}


def create_shared_assignment(tenant):
    assign_captain(tenant)
    return create_assignment(tenant)


def create_planned_vessel(tenant):
    create_leave_request(tenant)
    return create_shared_assignment(tenant).vessel


def create_leave_request(tenant):
    return AbsenceFactory(company=tenant.company, user=tenant.crew, status="requested")


def create_certificate(tenant):
    scan = StoredFileFactory(company=tenant.company)
    return CertificateFactory(company=tenant.company, user=tenant.crew, scan=scan)


def create_out_of_service_period(tenant):
    return OutOfServicePeriodFactory(company=tenant.company, vessel=tenant.vessel)


def build_assignment_data(tenant):
    return {
        "vesselId": tenant.vessel.id,
        "userId": tenant.captain.id,
        "roleOnBoard": "crew",
        **PERIOD,
    }


def build_rotation_data(tenant):
    return {
        "vesselId": tenant.vessel.id,
        "userId": tenant.captain.id,
        "partnerId": tenant.crew.id,
        "roleOnBoard": "crew",
        "start": f"{tenant.company.get_today().year}-01-01T12:00:00Z",
        "weeksOn": 4,
        "weeksOff": 4,
        "untilDate": f"{tenant.company.get_today().year}-03-01",
    }


def build_move_data(tenant):
    leaver = create_assignment(tenant)
    joiner = AssignmentFactory(company=tenant.company, vessel=tenant.vessel, start=leaver.end)
    return {"leaverIds": [leaver.id], "joinerIds": [joiner.id], "time": leaver.end}


def create_feed_token(tenant):
    create_assignment(tenant)
    feed = CalendarFeed.objects.create(company=tenant.company, user=tenant.crew)
    return {"token": PurePosixPath(build_feed_url(feed)).stem}


def build_user_data(tenant):
    return {"userId": tenant.crew.id}


ROWS = [
    Row("GET /assignments", 200, 200, 200, target=create_assignment),
    Row("POST /assignments", 201, data=build_assignment_data),
    Row("GET /assignments/{id}", 200, 404, 200, target=create_assignment),
    Row("PATCH /assignments/{id}", 200, target=create_assignment, data=build_assignment_data),
    Row("DELETE /assignments/{id}", 204, target=create_assignment),
    Row("GET /assignments/{id}/shipmates", 200, 404, 200, target=create_shared_assignment),
    Row("POST /assignments/{id}/acknowledge", 404, 404, 200, target=create_assignment),
    Row(
        "POST /assignments/{id}/dismiss-warning",
        204,
        target=create_assignment,
        data=lambda tenant: {"code": "long_period"},
    ),
    Row("GET /schedule", 200, 200, 200, target=create_assignment),
    Row("GET /dashboard", 200, target=create_assignment),
    Row("GET /board", 200, target=create_planned_vessel),
    Row("GET /availability", 200, data=lambda tenant: PERIOD),
    Row("GET /vessels/{id}/coverage", 200, target=get_vessel),
    Row("GET /vessels/{id}/plan", 200, target=create_planned_vessel),
    Row(
        "GET /vessels/{id}/candidates",
        200,
        target=get_vessel,
        data=lambda tenant: {"roleOnBoard": "crew", **PERIOD},
    ),
    Row("GET /users/{id}/work-summary", 200, target=lambda tenant: tenant.crew),
    Row("GET /crew-changes", 200, 200, target=assign_captain),
    Row("POST /crew-changes/move", 204, data=build_move_data),
    Row(
        "POST /crew-changes/location",
        204,
        204,
        target=assign_captain,
        data=lambda tenant: {
            "vesselId": tenant.vessel.id,
            "date": "2027-05-01",
            "location": "Lobith",
        },
    ),
    Row("POST /rotations", 201, data=build_rotation_data),
    Row("POST /rotations/preview", 200, data=build_rotation_data),
    Row("GET /absences", 200, 200, 200, target=create_leave_request),
    Row(
        "POST /absences",
        201,
        403,
        201,
        data=lambda tenant: {"userId": tenant.crew.id, "kind": "leave", **DATES},
    ),
    Row("GET /absences/{id}", 200, 404, 200, target=create_leave_request),
    Row("PATCH /absences/{id}", 200, target=create_leave_request, data=build_user_data),
    Row("DELETE /absences/{id}", 204, 404, 204, target=create_leave_request),
    Row("POST /absences/{id}/approve", 200, target=create_leave_request),
    Row("POST /absences/{id}/decline", 200, target=create_leave_request),
    Row("GET /certificates", 200, 200, 200, target=create_certificate),
    Row(
        "POST /certificates",
        201,
        data=lambda tenant: {"userId": tenant.crew.id, "kind": "adn", "expiresOn": "2030-01-01"},
    ),
    Row("GET /certificates/{id}", 200, 404, 200, target=create_certificate),
    Row("PATCH /certificates/{id}", 200, target=create_certificate, data=build_user_data),
    Row("DELETE /certificates/{id}", 204, target=create_certificate),
    Row("GET /certificates/{id}/scan", 200, 404, 200, target=create_certificate),
    Row("GET /out-of-service-periods", 200, target=create_out_of_service_period),
    Row(
        "POST /out-of-service-periods",
        201,
        data=lambda tenant: {"vesselId": tenant.vessel.id, **DATES},
    ),
    Row("GET /out-of-service-periods/{id}", 200, target=create_out_of_service_period),
    Row(
        "PATCH /out-of-service-periods/{id}",
        200,
        target=create_out_of_service_period,
        data=lambda tenant: {"vesselId": tenant.vessel.id},
    ),
    Row("DELETE /out-of-service-periods/{id}", 204, target=create_out_of_service_period),
    Row("GET /calendar-feed", 200, 200, 200),
    Row("POST /calendar-feed", 200, 200, 200),
    Row("DELETE /calendar-feed", 204, 204, 204),
    Row("GET /calendars/{token}.ics", 200, 200, 200, target=create_feed_token, is_public=True),
]
