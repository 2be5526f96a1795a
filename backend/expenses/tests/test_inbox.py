from datetime import date, timedelta

import pytest
from django.utils import timezone

from expenses.tests.factories import ExpenseFactory
from tests.support import count_queries


def list_ids(client, **query):
    return [row["id"] for row in client.get("/api/expenses", query).json()["results"]]


def get_duplicate_id(client, claim):
    return client.get(f"/api/expenses/{claim.id}").json()["duplicateId"]


@pytest.mark.parametrize("client_name", ["office_client", "crew_client"])
def test_list_row_equals_the_record(request, client_name, crew, office, vessel):
    client = request.getfixturevalue(client_name)
    claim = ExpenseFactory(
        user=crew, vessel=vessel, reimbursed_eur="2", decided_by=office, decided_at=timezone.now()
    )

    results = client.get("/api/expenses").json()["results"]

    assert results == [client.get(f"/api/expenses/{claim.id}").json()]


def test_filters_combine(office_client, crew, vessel):
    match = ExpenseFactory(user=crew, vessel=vessel)
    ExpenseFactory(user=crew, vessel=vessel, status="paid")
    ExpenseFactory(user=crew)
    ExpenseFactory(vessel=vessel)

    ids = list_ids(office_client, status="submitted", userId=crew.id, vesselId=vessel.id)

    assert ids == [str(match.id)]


def test_pages_hold_each_claim_of_one_batch_once(office_client):
    claims = ExpenseFactory.create_batch(5, status_changed_at=timezone.now())
    ids, path = [], "/api/expenses?pageSize=2"

    while path:
        page = office_client.get(path).json()
        ids += [row["id"] for row in page["results"]]
        path = page["next"]

    assert sorted(ids) == sorted(str(claim.id) for claim in claims)


def test_totals_never_mix_currencies(office_client):
    ExpenseFactory(amount="640", currency="CZK")
    ExpenseFactory(amount="0.10")
    ExpenseFactory(amount="0.20")

    assert office_client.get("/api/expenses/summary").json()["submitted"] == {
        "count": 3,
        "totals": [{"currency": "EUR", "amount": "0.30"}, {"currency": "CZK", "amount": "640.00"}],
    }


def test_recorded_euro_amount_replaces_the_original_in_totals(office_client):
    ExpenseFactory(status="approved", amount="640", currency="CZK", reimbursed_eur="25.60")

    totals = office_client.get("/api/expenses/summary").json()["approved"]["totals"]

    assert totals == [{"currency": "EUR", "amount": "25.60"}]


def test_only_closed_claims_leave_the_totals_after_30_days(office_client):
    for status in ["submitted", "paid"]:
        for age_days in [29, 31]:
            changed_at = timezone.now() - timedelta(days=age_days)
            ExpenseFactory(status=status, status_changed_at=changed_at)

    summary = office_client.get("/api/expenses/summary").json()

    assert (summary["submitted"]["count"], summary["paid"]["count"]) == (2, 1)


def test_crew_totals_hold_only_own_claims(crew_client, captain):
    ExpenseFactory(user=captain)

    summary = crew_client.get("/api/expenses/summary", {"userId": captain.id}).json()

    assert summary["submitted"] == {"count": 0, "totals": []}


def test_likely_duplicate_is_flagged_to_the_office_only(office_client, crew, crew_client):
    paid_claim = ExpenseFactory(user=crew, status="paid")
    claim = ExpenseFactory(user=crew, category="food")

    assert get_duplicate_id(office_client, claim) == str(paid_claim.id)
    assert get_duplicate_id(crew_client, claim) is None


@pytest.mark.parametrize(
    "difference",
    [
        {"amount": "42.51"},
        {"currency": "CHF"},
        {"spent_on": date(2027, 1, 8)},
        {"status": "rejected"},
    ],
)
def test_claim_that_differs_is_no_duplicate(office_client, crew, difference):
    ExpenseFactory(user=crew, **difference)

    assert get_duplicate_id(office_client, ExpenseFactory(user=crew)) is None


def test_same_claim_of_a_colleague_is_no_duplicate(office_client):
    claim, _ = ExpenseFactory.create_batch(2)

    assert get_duplicate_id(office_client, claim) is None


@pytest.mark.parametrize("path", ["/api/expenses", "/api/expenses/summary"])
def test_query_count_is_constant(office, office_client, vessel, path):
    ExpenseFactory()
    expected_count = count_queries(office_client, path)
    ExpenseFactory.create_batch(5, vessel=vessel, decided_by=office, paid_by=office)

    assert count_queries(office_client, path) == expected_count


def test_dashboard_counts_submitted_claims(office_client, vessel):
    ExpenseFactory(vessel=vessel)
    ExpenseFactory(vessel=vessel, status="approved")
    ExpenseFactory(vessel=None)

    dashboard = office_client.get("/api/dashboard").json()

    assert dashboard["pendingExpenseCount"] == 2
    assert dashboard["vessels"][0]["pendingExpenseCount"] == 1
