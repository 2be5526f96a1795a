"""The states of a run. A killed worker cannot report, so failure is derived from deadlines."""

import time
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.utils import timezone

from accounts.models import Company
from core.tenancy import company_scope
from planning.gap_filling.loading import load_plan, load_problem, remove_elapsed_time
from planning.gap_filling.results import build_result
from planning.models import GapFill, GapFillStatus
from planning.solver.problem import Problem, Score, count_hours

QUEUE_TIMEOUT = timedelta(seconds=20)
# Time for loading the plan and explaining the result, beyond the solver's own limit.
RUN_TIMEOUT_MARGIN = timedelta(seconds=30)
RETENTION_PERIOD = timedelta(days=1)
PROGRESS_INTERVAL_SECONDS = 0.5
MIN_TIME_LIMIT_SECONDS, MAX_TIME_LIMIT_SECONDS = 10, 60
VESSELS_PER_SECOND = 5


def get_time_limit(vessel_count: int) -> int:
    """Return 10 seconds for up to 50 vessels, rising to 60 seconds at 300."""
    seconds = vessel_count // VESSELS_PER_SECOND
    return min(max(seconds, MIN_TIME_LIMIT_SECONDS), MAX_TIME_LIMIT_SECONDS)


def get_status(gap_fill: GapFill) -> GapFillStatus:
    now = timezone.now()
    if gap_fill.status == GapFillStatus.QUEUED and now > gap_fill.created_at + QUEUE_TIMEOUT:
        return GapFillStatus.UNAVAILABLE
    if gap_fill.status == GapFillStatus.RUNNING and gap_fill.started_at:
        time_limit = timedelta(seconds=gap_fill.time_limit_seconds)
        if now > gap_fill.started_at + time_limit + RUN_TIMEOUT_MARGIN:
            return GapFillStatus.FAILED
    return GapFillStatus(gap_fill.status)


def cancel_gap_fill(gap_fill: GapFill) -> None:
    """Stop a run that has not ended. The caller holds its row lock."""
    if get_status(gap_fill) in (GapFillStatus.QUEUED, GapFillStatus.RUNNING):
        gap_fill.status = GapFillStatus.CANCELLED
        gap_fill.save()


def purge_gap_fills(company: Company) -> None:
    GapFill.objects.filter(created_at__lt=timezone.now() - RETENTION_PERIOD).delete()


class GapFillRun:
    """Reads in one company scope, solves outside any, and writes in another."""

    def __init__(self, company_id: UUID | str, gap_fill_id: UUID | str) -> None:
        self._company_id = company_id
        self._gap_fill_id = gap_fill_id
        self._next_report_time = 0.0
        self._is_running = True

    def execute(self) -> None:
        # Imported here to keep OR-Tools out of the web process.
        from planning.solver.search import Search

        gap_fill = self._start_run()
        if gap_fill is None:
            return
        try:
            with company_scope(self._company_id):
                plan = load_plan(Company.objects.get(), gap_fill.vessel_id)
                problem = remove_elapsed_time(load_problem(plan), plan.now)
            search = Search(
                problem,
                gap_fill.time_limit_seconds,
                lambda score: self._report_progress(problem, score),
            )
            self._update_if_running(
                status=GapFillStatus.DONE, result=build_result(problem, *search.run())
            )
        finally:
            # This has no effect after the update above, so it marks only a run that raised.
            self._update_if_running(status=GapFillStatus.FAILED)

    def _start_run(self) -> GapFill | None:
        with company_scope(self._company_id):
            gap_fill = GapFill.objects.select_for_update().filter(id=self._gap_fill_id).first()
            if gap_fill is None or get_status(gap_fill) != GapFillStatus.QUEUED:
                return None
            gap_fill.status, gap_fill.started_at = GapFillStatus.RUNNING, timezone.now()
            gap_fill.save()
            return gap_fill

    def _report_progress(self, problem: Problem, score: Score) -> bool:
        if self._is_running and time.monotonic() >= self._next_report_time:
            self._next_report_time = time.monotonic() + PROGRESS_INTERVAL_SECONDS
            vacant_hours = sum(count_hours(gap.interval) for gap in problem.gaps)
            self._is_running = self._update_if_running(
                covered_share=score.covered_hours / max(vacant_hours, 1)
            )
        return self._is_running

    def _update_if_running(self, **values: Any) -> bool:
        """Write `values` only while the run is in progress, and return whether it is."""
        with company_scope(self._company_id):
            running = GapFill.objects.filter(id=self._gap_fill_id, status=GapFillStatus.RUNNING)
            return bool(running.update(**values))
