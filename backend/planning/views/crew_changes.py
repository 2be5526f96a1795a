from uuid import UUID

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import PermissionDenied
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import User
from core.parsing import parse_body, parse_query
from core.payload_schema import describe_payload
from core.roles import ALL_ROLES
from core.views import CompanyView
from planning.presence import find_assignment_at, is_captain
from planning.reads.crew_changes import CrewChangeListPayload, list_crew_changes
from planning.reads.flights import PlanFlights
from planning.reads.plan import Plan
from planning.serializers.crew_changes import CrewChangeLocationSerializer, CrewChangeMoveSerializer
from planning.serializers.queries import CrewChangeQuerySerializer
from planning.services.assignments import lock_plan
from planning.services.crew_changes import move_crew_change, set_location


def resolve_vessel_id(user: User, requested_id: UUID | None) -> UUID | None:
    """Allow the office any vessel or the fleet, and a captain only the current vessel."""
    if user.is_office:
        return requested_id
    assignment = find_assignment_at(user, timezone.now(), requested_id)
    if assignment is None or not is_captain(assignment):
        raise PermissionDenied
    return assignment.vessel_id


class CrewChangeListView(CompanyView):
    roles = ALL_ROLES

    @extend_schema(
        parameters=[CrewChangeQuerySerializer], responses=describe_payload(CrewChangeListPayload)
    )
    def get(self, request: Request) -> Response:
        """Who leaves and who boards, by day and vessel. A captain gets the current vessel."""
        query = parse_query(CrewChangeQuerySerializer, request)
        vessel_id = resolve_vessel_id(self.user, query.validated_data.get("vessel_id"))
        plan = Plan(query.get_window(), vessel_id, margin_days=1)
        flights = PlanFlights(plan) if self.user.is_office else None
        return Response(CrewChangeListPayload(results=list_crew_changes(plan, flights)))


class CrewChangeMoveView(CompanyView):
    @extend_schema(request=CrewChangeMoveSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Shift the ends of the leavers and the starts of the joiners together, or none of them."""
        lock_plan()
        move_crew_change(self.user, **parse_body(CrewChangeMoveSerializer, request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class CrewChangeLocationView(CompanyView):
    roles = ALL_ROLES

    @extend_schema(request=CrewChangeLocationSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        values = parse_body(CrewChangeLocationSerializer, request)
        vessel_id = values["vessel"].id
        resolve_vessel_id(self.user, vessel_id)
        set_location(self.user, vessel_id, values["date"], values["location"])
        return Response(status=status.HTTP_204_NO_CONTENT)
