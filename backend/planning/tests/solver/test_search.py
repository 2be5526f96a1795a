from dataclasses import replace
from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dev.benchmark.tight_fleet import generate_problem
from planning.rules.eligibility import CertificateExpiry, Person, Position, iterate_violations
from planning.rules.intervals import Interval, merge_intervals
from planning.solver.explanations import Explainer
from planning.solver.greedy import GreedyPlanner
from planning.solver.problem import Problem, Proposal
from planning.solver.reservations import can_propose
from planning.solver.search import Search
from planning.tests.rules.builders import build_interval, to_timestamp

NOONS = [to_timestamp(day) for day in range(1, 61)]


def build_problem(people, gaps):
    return Problem({person.id: person for person in people}, gaps, NOONS)


def build_gap(start_day, end_day, is_captain=False, vessel_id="vessel"):
    return Position(vessel_id, build_interval(start_day, end_day), is_captain)


def solve_problem(problem):
    solution = Search(problem, time_limit=60).run()
    assert solution.is_optimal
    return solution.proposals


def list_turns(proposals):
    return sorted((item.user_id, item.interval) for item in proposals)


def assert_hard_constraints(problem, proposals):
    """Check each proposal as a planner would: against the plan with all the others saved."""
    for proposal in proposals:
        others = [item for item in proposals if item is not proposal]
        person, gap = problem.people[proposal.user_id], problem.gaps[proposal.gap_index]
        own = [item.interval for item in others if item.user_id == person.id]
        planned = replace(person, assignments=[*person.assignments, *own])
        assert list(iterate_violations(planned, problem.get_position(proposal))) == []
        assert merge_intervals([gap.interval, proposal.interval]) == [gap.interval]
        assert not any(
            item.gap_index == proposal.gap_index and item.interval.overlaps(proposal.interval)
            for item in others
        )


def iterate_plans(problem, gap_index=0, start_index=0, plan=()):
    """Yield every feasible plan: each day of each gap stays open or begins someone's turn."""
    if gap_index == len(problem.gaps):
        yield plan
        return
    times = problem.list_split_times(problem.gaps[gap_index].interval)
    if start_index == len(times) - 1:
        yield from iterate_plans(problem, gap_index + 1, 0, plan)
        return
    yield from iterate_plans(problem, gap_index, start_index + 1, plan)
    for end_index in range(start_index + 1, len(times)):
        interval = Interval(times[start_index], times[end_index])
        for person in problem.people.values():
            proposal = Proposal(person.id, gap_index, interval)
            own = [item.interval for item in plan if item.user_id == person.id]
            if can_propose(person, problem.get_position(proposal), own):
                yield from iterate_plans(problem, gap_index, end_index, (*plan, proposal))


def generate_intervals(first_day, last_day, max_length):
    return st.builds(
        lambda day, length, hour: build_interval(day, day + length, hour, hour),
        st.integers(first_day, last_day),
        st.integers(1, max_length),
        st.sampled_from([12, 12, 8]),
    )


@st.composite
def generate_small_problems(draw):
    vessel_ids = st.sampled_from(["a", "b"])
    people = [
        Person(
            f"user-{index}",
            is_captain=draw(st.booleans()),
            available_from=to_timestamp(draw(st.sampled_from([1, 1, 12])), 0),
            assignments=merge_intervals(
                draw(st.lists(generate_intervals(-20, 20, 30), max_size=2))
            ),
            absences=draw(st.lists(generate_intervals(8, 16, 2), max_size=1)),
            certificates=[
                CertificateExpiry("medical", date(2027, 5, day), to_timestamp(day + 1, 0))
                for day in draw(st.lists(st.integers(10, 20), max_size=1))
            ],
            vessel_counts=draw(st.dictionaries(vessel_ids, st.integers(1, 3))),
        )
        for index in range(draw(st.integers(1, 3)))
    ]
    gap = st.builds(Position, vessel_ids, generate_intervals(10, 14, 3), st.booleans())
    return build_problem(people, draw(st.lists(gap, min_size=1, max_size=3)))


@settings(max_examples=150)
@given(generate_small_problems())
def test_small_problem_reaches_the_brute_force_optimum_of_every_objective(problem):
    proposals = solve_problem(problem)

    assert_hard_constraints(problem, proposals)
    assert problem.compute_score(proposals) == max(
        map(problem.compute_score, iterate_plans(problem))
    )


@pytest.mark.parametrize("seed", range(3))
def test_plan_at_the_time_limit_is_feasible_and_beats_the_top_candidates(seed):
    problem = generate_problem(vessel_count=12, seed=seed)
    baseline = GreedyPlanner(problem)
    baseline.fill_whole_gaps()

    proposals = Search(problem, time_limit=1.5).run().proposals

    assert_hard_constraints(problem, proposals)
    assert problem.compute_score(proposals) > problem.compute_score(baseline.proposals)


def test_gap_longer_than_31_days_is_split_between_people():
    problem = build_problem([Person("a"), Person("b")], [build_gap(1, 41)])

    intervals = sorted(item.interval for item in solve_problem(problem))

    assert intervals == [build_interval(1, 21), build_interval(21, 41)]


def test_captain_days_come_before_crew_days():
    gaps = [build_gap(1, 21), build_gap(1, 3, is_captain=True)]

    proposals = solve_problem(build_problem([Person("captain", is_captain=True)], gaps))

    assert Proposal("captain", 1, build_interval(1, 3)) in proposals


def test_top_candidate_gives_way_if_only_they_can_fill_another_gap():
    flexible = Person("flexible", vessel_counts={"a": 9})
    limited = Person("limited", absences=[build_interval(10, 20)])
    gaps = [build_gap(1, 8, vessel_id="a"), build_gap(5, 12, vessel_id="b")]

    assert list_turns(solve_problem(build_problem([flexible, limited], gaps))) == [
        ("flexible", build_interval(5, 12)),
        ("limited", build_interval(1, 8)),
    ]


def test_leaver_stays_for_a_handover_gap_rather_than_someone_boarding():
    leaver = Person("leaver", assignments=[build_interval(1, 10, end_hour=8)])
    relief = Person("relief", vessel_counts={"vessel": 9})
    gap = Position("vessel", build_interval(10, 10, 8, 18), is_captain=False)
    leaver.crew_changes = [("vessel", gap.interval.start)]

    [proposal] = solve_problem(build_problem([relief, leaver], [gap]))

    assert proposal.user_id == "leaver"


def test_familiarity_comes_before_an_even_workload():
    busy = Person("familiar", assignments=[build_interval(-30, -10)], vessel_counts={"vessel": 1})

    [proposal] = solve_problem(build_problem([Person("idle"), busy], [build_gap(1, 8)]))

    assert proposal.user_id == "familiar"


def test_equal_people_share_the_work():
    proposals = solve_problem(
        build_problem([Person("a"), Person("b")], [build_gap(1, 8), build_gap(20, 27)])
    )

    assert {item.user_id for item in proposals} == {"a", "b"}


def test_cancelled_search_stops_at_the_next_report():
    solution = Search(generate_problem(vessel_count=12, seed=0), 60, lambda _score: False).run()

    assert (solution.proposals, solution.is_optimal) == ([], False)


def test_open_gap_is_explained_by_what_holds_each_captain():
    people = [
        Person("on-board", is_captain=True, assignments=[build_interval(1, 20)]),
        Person("on-leave", is_captain=True, absences=[build_interval(1, 20)]),
        Person("proposed", is_captain=True),
        Person("crew"),
    ]
    problem = build_problem(people, [build_gap(5, 10, True), build_gap(5, 10, True)])
    proposals = [Proposal("proposed", 0, build_interval(5, 10))]
    [vacancy] = problem.list_vacancies(proposals)

    assert Explainer(problem, proposals).count_obstacles(vacancy) == {"on_board": 2, "absent": 1}
