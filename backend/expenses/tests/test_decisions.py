import uuid

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from core.models import ChangeRecord
from expenses.models import Expense
from expenses.tests.factories import ExpenseFactory
from tests.support import get_errors, run_concurrently

REASON = {"reason": "Private purchase"}


def post_action(client, claim, action, data=REASON):
    return client.post(f"/api/expenses/{claim.id}/{action}", data)


def post_batch(client, claims, action):
    return client.post(f"/api/expenses/batch-{action}", {"ids": [c.id for c in claims], **REASON})


def list_notification_texts(client):
    results = client.get("/api/notifications").json()["results"]
    return [(row["title"], row["body"]) for row in reversed(results)]


@pytest.mark.parametrize(
    ("status", "action", "expected_status_code", "expected_status"),
    [
        ("submitted", "approve", 200, "approved"),
        ("submitted", "reject", 200, "rejected"),
        ("submitted", "mark-paid", 409, "submitted"),
        ("approved", "approve", 200, "approved"),
        ("approved", "reject", 409, "approved"),
        ("approved", "mark-paid", 200, "paid"),
        ("rejected", "approve", 409, "rejected"),
        ("rejected", "reject", 200, "rejected"),
        ("rejected", "mark-paid", 409, "rejected"),
        ("paid", "approve", 409, "paid"),
        ("paid", "reject", 409, "paid"),
        ("paid", "mark-paid", 200, "paid"),
    ],
)
def test_status_changes(office_client, status, action, expected_status_code, expected_status):
    claim = ExpenseFactory(status=status)

    response = post_action(office_client, claim, action)

    claim.refresh_from_db()
    assert (response.status_code, claim.status) == (expected_status_code, expected_status)


def test_claim_says_who_decided_and_paid_and_when(office, office_client, time_machine):
    claim = ExpenseFactory()
    time_machine.move_to("2027-01-11T09:00:00Z", tick=False)
    post_action(office_client, claim, "approve")
    time_machine.move_to("2027-01-12T09:00:00Z", tick=False)

    paid = post_action(office_client, claim, "mark-paid").json()

    assert (paid["decidedBy"], paid["decidedAt"]) == (str(office.id), "2027-01-11T09:00:00Z")
    assert (paid["paidByName"], paid["paidAt"]) == (office.name, "2027-01-12T09:00:00Z")


@pytest.mark.parametrize(
    ("data", "expected_code"), [({}, "required"), ({"reason": " \n\u00a0"}, "blank")]
)
def test_rejection_needs_a_reason(office_client, data, expected_code):
    response = post_action(office_client, ExpenseFactory(), "reject", data)

    assert get_errors(response) == [(expected_code, "reason")]


@pytest.mark.django_db(transaction=True)
def test_one_of_a_concurrent_approval_and_rejection_wins(office_client):
    claim = ExpenseFactory()

    status_codes = run_concurrently(
        lambda: post_action(office_client, claim, "approve").status_code,
        lambda: post_action(office_client, claim, "reject").status_code,
    )

    assert sorted(status_codes) == [200, 409]
    assert claim.user.notifications.count() == 1


def test_submitter_is_told_once_at_each_step(office_client, crew, crew_client):
    claim = ExpenseFactory(user=crew)

    for action in ["approve", "approve", "mark-paid", "mark-paid"]:
        post_action(office_client, claim, action)

    assert list_notification_texts(crew_client) == [
        ("Claim approved", "€42.50, receipt of Sat 9 Jan"),
        ("Claim paid", "€42.50, receipt of Sat 9 Jan"),
    ]


def test_submitter_is_told_the_reason(office_client, crew, crew_client):
    post_action(office_client, ExpenseFactory(user=crew), "reject")

    assert list_notification_texts(crew_client) == [
        ("Claim rejected", "€42.50. Reason: Private purchase")
    ]


def test_decision_is_in_the_history(office, office_client):
    claim = ExpenseFactory()

    post_action(office_client, claim, "approve")

    entry = ChangeRecord.objects.get(record_id=claim.id)
    assert entry.actor == office
    assert entry.changes == [{"field": "status", "before": "submitted", "after": "approved"}]


def test_batch_payment_notifies_each_person_once(office_client, crew, crew_client, captain):
    claims = [
        ExpenseFactory(status="approved", user=crew),
        ExpenseFactory(status="approved", user=crew, currency="CZK", reimbursed_eur="2.00"),
        ExpenseFactory(status="approved", user=captain),
    ]

    post_batch(office_client, claims, "mark-paid")

    assert Expense.objects.filter(status="paid").count() == 3
    assert list_notification_texts(crew_client) == [("2 claims paid", "€44.50 in total")]
    assert captain.notifications.count() == 1


def test_batch_with_a_conflict_changes_nothing(office_client):
    claims = [ExpenseFactory(), ExpenseFactory(status="rejected")]

    response = post_batch(office_client, claims, "approve")

    assert get_errors(response) == [("expense_is_rejected", None)]
    assert not Expense.objects.filter(status="approved").exists()


def test_batch_with_a_deleted_claim_changes_nothing(office_client):
    response = post_batch(office_client, [ExpenseFactory(), Expense(id=uuid.uuid4())], "reject")

    assert (response.status_code, Expense.objects.get().status) == (404, "submitted")


@pytest.mark.parametrize(
    ("currency", "status", "expected_status_code"),
    [
        ("CZK", "approved", 200),
        ("CZK", "paid", 200),
        ("CZK", "rejected", 409),
        ("EUR", "paid", 400),
    ],
)
def test_euro_amount_is_only_for_payable_claims_in_another_currency(
    office_client, currency, status, expected_status_code
):
    claim = ExpenseFactory(currency=currency, status=status)

    response = office_client.patch(f"/api/expenses/{claim.id}", {"reimbursedEur": "25.60"})

    assert response.status_code == expected_status_code


def test_edit_changes_nothing_but_the_euro_amount(office_client):
    claim = ExpenseFactory(currency="CZK")

    edited = office_client.patch(
        f"/api/expenses/{claim.id}", {"reimbursedEur": "1.70", "amount": "1", "status": "paid"}
    ).json()

    assert (edited["reimbursedEur"], edited["amount"]) == ("1.70", "42.50")
    assert edited["status"] == "submitted"


def test_batch_query_count_does_not_grow_with_the_number_of_people(office_client):
    query_counts = []
    for claim_count in (2, 6):
        claims = ExpenseFactory.create_batch(claim_count, user__notifications_enabled=False)
        with CaptureQueriesContext(connection) as queries:
            post_batch(office_client, claims, "approve")
        query_counts.append(len(queries))

    assert query_counts[0] == query_counts[1]
