from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from core.idempotency import create_once
from core.job_queue import enqueue_after_commit
from core.parsing import parse_body, parse_query
from core.payload_schema import describe_payload
from core.views import CompanyViewSet
from planning.gap_filling.application import apply_proposals
from planning.gap_filling.lifecycle import cancel_gap_fill, get_time_limit
from planning.gap_filling.loading import load_plan
from planning.gap_filling.review import (
    CoverageComparisonPayload,
    GapFillPayload,
    compare_coverage,
    describe_gap_fill,
)
from planning.jobs import solve_gaps
from planning.models import GapFill, GapFillStatus
from planning.serializers.gap_fills import (
    CoverageComparisonQuerySerializer,
    GapFillApplicationSerializer,
    GapFillStartSerializer,
)


class GapFillViewSet(CompanyViewSet[GapFill]):
    queryset = GapFill.objects.none()
    resource = "gap-fills"
    serializer_class = describe_payload(GapFillPayload)

    @extend_schema(request=GapFillStartSerializer)
    def create(self, request: Request) -> Response:
        """Start the solver on the gaps of the next 60 days. It saves no assignment."""
        gap_fill_id, status_code = create_once(request, self.user, self.resource, self._start_run)
        self.kwargs["pk"] = gap_fill_id
        return Response(describe_gap_fill(self.get_object()), status=status_code)

    def retrieve(self, request: Request, pk: str) -> Response:
        return Response(describe_gap_fill(self.get_object()))

    @extend_schema(
        parameters=[CoverageComparisonQuerySerializer],
        responses=describe_payload(CoverageComparisonPayload),
    )
    @action(detail=True, url_path="coverage")
    def get_coverage(self, request: Request, pk: str) -> Response:
        """The coverage of each vessel with a gap, now and with the proposals."""
        query = parse_query(CoverageComparisonQuerySerializer, request)
        excluded = set(query.validated_data.get("excluded", ()))
        return Response(compare_coverage(self.user.company, self.get_object(), excluded))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def cancel(self, request: Request, pk: str) -> Response:
        gap_fill = self.lock_object()
        cancel_gap_fill(gap_fill)
        return Response(describe_gap_fill(gap_fill))

    @extend_schema(request=GapFillApplicationSerializer)
    @action(detail=True, methods=["post"])
    def apply(self, request: Request, pk: str) -> Response:
        """Save the chosen proposals, or refuse with `proposals_outdated` and save none."""
        gap_fill = self.lock_object()
        indexes = parse_body(GapFillApplicationSerializer, request)["proposal_indexes"]
        apply_proposals(self.user, gap_fill, set(indexes))
        return Response(describe_gap_fill(gap_fill))

    def _start_run(self) -> UUID:
        vessel = parse_body(GapFillStartSerializer, self.request).get("vessel")
        plan = load_plan(self.user.company, vessel.id if vessel else None)
        has_gaps = any(plan.list_gaps(row.id) for row in plan.vessels)
        gap_fill = GapFill.objects.create(
            vessel=vessel,
            time_limit_seconds=get_time_limit(len(plan.vessels)),
            status=GapFillStatus.QUEUED if has_gaps else GapFillStatus.DONE,
        )
        if has_gaps:
            arguments = (str(gap_fill.company_id), str(gap_fill.id))
            enqueue_after_commit(solve_gaps, *arguments, queue="compute")
        return gap_fill.id
