"""Reads of the plan for the office."""

from typing import TypedDict
from uuid import UUID

from django.http import Http404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.parsing import parse_query
from core.payload_schema import describe_payload
from core.views import CompanyView
from planning.models import RoleOnBoard
from planning.reads.board import BoardPayload, VesselPlanPayload, read_board, read_vessel_plan
from planning.reads.candidates import (
    AvailabilityListPayload,
    CandidateListPayload,
    read_availability,
    read_candidates,
)
from planning.reads.plan import Plan, get_coverage_window
from planning.reads.queries import query_vessels
from planning.reads.work_summary import WorkSummaryPayload, read_work_summary
from planning.rules.coverage import CoverageDay, list_coverage_days
from planning.serializers.queries import (
    AvailabilityQuerySerializer,
    CandidateQuerySerializer,
    WindowSerializer,
)


class CoveragePayload(TypedDict):
    days: list[CoverageDay]


class CoverageView(CompanyView):
    @extend_schema(responses=describe_payload(CoveragePayload))
    def get(self, request: Request, pk: UUID) -> Response:
        """The crew count and warnings of each of the next 60 days."""
        plan = Plan(get_coverage_window(self.user.company), pk, coverage_only=True)
        return Response(
            CoveragePayload(days=list_coverage_days(plan.crewings[str(pk)], plan.window))
        )


class BoardView(CompanyView):
    @extend_schema(parameters=[WindowSerializer], responses=describe_payload(BoardPayload))
    def get(self, request: Request) -> Response:
        return Response(read_board(parse_query(WindowSerializer, request).get_window()))


class VesselPlanView(CompanyView):
    @extend_schema(parameters=[WindowSerializer], responses=describe_payload(VesselPlanPayload))
    def get(self, request: Request, pk: UUID) -> Response:
        return Response(read_vessel_plan(parse_query(WindowSerializer, request).get_window(), pk))


class AvailabilityView(CompanyView):
    @extend_schema(
        parameters=[AvailabilityQuerySerializer],
        responses=describe_payload(AvailabilityListPayload),
    )
    def get(self, request: Request) -> Response:
        """Every active person, with what occupies them between `start` and `end`."""
        query = parse_query(AvailabilityQuerySerializer, request)
        excluded_id = query.validated_data.get("exclude_assignment_id")
        time_zone = self.user.company.zone_info
        return Response(read_availability(query.get_interval(), excluded_id, time_zone))


class CandidatesView(CompanyView):
    @extend_schema(
        parameters=[CandidateQuerySerializer], responses=describe_payload(CandidateListPayload)
    )
    def get(self, request: Request, pk: UUID) -> Response:
        """The 20 free people who best suit a gap, best first."""
        if not query_vessels(id=pk).get_result():
            raise Http404
        query = parse_query(CandidateQuerySerializer, request)
        is_captain = query.validated_data["role_on_board"] == RoleOnBoard.CAPTAIN
        time_zone = self.user.company.zone_info
        return Response(read_candidates(pk, query.get_interval(), is_captain, time_zone))


class WorkSummaryView(CompanyView):
    @extend_schema(responses=describe_payload(WorkSummaryPayload))
    def get(self, request: Request, pk: UUID) -> Response:
        """Days on board in the previous, current and next year, and open warnings."""
        return Response(read_work_summary(self.user.company, pk))
