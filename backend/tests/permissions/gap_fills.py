from accounts.models import User
from core.tenancy import company_scope
from planning.gap_filling.loading import load_plan, load_problem
from planning.gap_filling.results import build_result
from planning.rules.intervals import Interval
from planning.solver.problem import Proposal
from planning.tests.factories import GapFillFactory
from tests.permissions.table import Row


def create_gap_fill(tenant):
    """A finished run that proposes the crew member and leaves the captain's position open."""
    with company_scope(tenant.company.id):
        problem = load_problem(load_plan(tenant.company, None))
    gap_index = next(index for index, gap in enumerate(problem.gaps) if not gap.is_captain)
    proposal = Proposal(str(tenant.crew.id), gap_index, Interval(*problem.change_times[1:3]))
    result = build_result(problem, [proposal], is_optimal=False)
    return GapFillFactory(company=tenant.company, status="done", result=result)


def build_start_data(tenant):
    """With nobody available in time, the solver returns at once."""
    User.objects.filter(company=tenant.company).update(notice_days=90)
    return {"vesselId": tenant.vessel.id}


ROWS = [
    Row("POST /gap-fills", 201, data=build_start_data),
    Row("GET /gap-fills/{id}", 200, target=create_gap_fill),
    Row("GET /gap-fills/{id}/coverage", 200, target=create_gap_fill),
    Row("POST /gap-fills/{id}/cancel", 200, target=create_gap_fill),
    Row(
        "POST /gap-fills/{id}/apply",
        200,
        target=create_gap_fill,
        data=lambda tenant: {"proposalIndexes": [0]},
    ),
]
