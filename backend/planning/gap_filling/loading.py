from dataclasses import replace
from datetime import datetime
from uuid import UUID

from accounts.models import Company
from planning.reads.plan import Plan, get_coverage_window
from planning.reads.workforce import Workforce
from planning.rules.intervals import Timestamp
from planning.rules.rotation import DEFAULT_CHANGE_TIME
from planning.solver.problem import Problem

START_STEP_SECONDS = 15 * 60


def load_plan(company: Company, vessel_id: UUID | None) -> Plan:
    return Plan(get_coverage_window(company), vessel_id, coverage_only=True)


def load_problem(plan: Plan) -> Problem:
    window = plan.window
    workforce = Workforce(window)
    return Problem(
        people={person.id: person for person in workforce.people},
        gaps=[
            workforce.build_position(vessel.id, gap.interval, gap.is_captain)
            for vessel in plan.vessels
            for gap in plan.list_gaps(vessel.id)
        ],
        change_times=[
            datetime.combine(day, DEFAULT_CHANGE_TIME, window.time_zone).timestamp()
            for day in window.dates
        ],
    )


def remove_elapsed_time(problem: Problem, now: Timestamp) -> Problem:
    """Start each open gap at `now`, rounded down so that a proposal leaves no gap before it."""
    earliest_start = now - now % START_STEP_SECONDS
    gaps = [
        gap._replace(interval=gap.interval._replace(start=max(gap.interval.start, earliest_start)))
        for gap in problem.gaps
    ]
    return replace(problem, gaps=gaps)
