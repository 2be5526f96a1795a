import pytest

from expenses.models import Expense
from expenses.tests.factories import ExpenseFactory, build_claim_form, submit_claim
from fleet.tests.factories import VesselFactory
from tests.support import get_errors, run_concurrently


def test_claim_is_stored_as_submitted_by_its_sender(crew, crew_client, captain, vessel):
    response = submit_claim(
        crew_client, vesselId=vessel.id, note=" Train ", status="paid", userId=captain.id
    )

    claim = response.json()
    assert response.status_code == 201
    assert (claim["status"], claim["userId"]) == ("submitted", str(crew.id))
    assert (claim["amount"], claim["spentOn"], claim["note"]) == ("42.50", "2027-01-09", "Train")
    assert claim["vesselName"] == vessel.name


@pytest.mark.parametrize(
    ("typed_amount", "expected_amount"),
    [("42,50", "42.50"), ("42,5", "42.50"), ("1.234,50", "1234.50"), ("1,234.50", "1234.50")],
)
def test_amount_is_read_with_either_decimal_separator(crew_client, typed_amount, expected_amount):
    assert submit_claim(crew_client, amount=typed_amount).json()["amount"] == expected_amount


@pytest.mark.parametrize("amount", ["0.01", "100000"])
def test_amount_at_a_limit_is_accepted(crew_client, amount):
    assert submit_claim(crew_client, amount=amount).status_code == 201


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("amount", "0", "min_value"),
        ("amount", "-5", "min_value"),
        ("amount", "100000.01", "max_value"),
        ("amount", "1.234", "max_decimal_places"),
        ("amount", "1,234", "invalid"),
        ("amount", "1,234,50", "invalid"),
        ("amount", "NaN", "invalid"),
        ("currency", "EURO", "invalid"),
        ("spentOn", "2027-02-30", "invalid"),
        ("category", "fuel", "invalid_choice"),
        ("receipt", "photo.jpg", "invalid"),
    ],
)
def test_invalid_value_is_refused_at_its_field(crew_client, field, value, expected_code):
    assert get_errors(submit_claim(crew_client, **{field: value})) == [(expected_code, field)]


def test_receipt_is_required(crew_client):
    form = build_claim_form()
    del form["receipt"]

    response = crew_client.post("/api/expenses", form, format="multipart")

    assert get_errors(response) == [("required", "receipt")]


def test_currency_is_trimmed_and_upper_cased(crew_client):
    assert submit_claim(crew_client, currency=" czk ").json()["currency"] == "CZK"


def test_claim_queued_for_a_vessel_that_was_archived_since_arrives(crew_client):
    assert submit_claim(crew_client, vesselId=VesselFactory(archived=True).id).status_code == 201


def test_retry_after_a_lost_response_returns_the_first_claim(crew_client):
    first = submit_claim(crew_client, clientId="claim-1")
    retry = submit_claim(crew_client, clientId="claim-1")

    assert (retry.status_code, retry.json()["id"]) == (200, first.json()["id"])


@pytest.mark.django_db(transaction=True)
def test_concurrent_retries_store_one_claim(crew_client):
    def submit_keyed_claim():
        return submit_claim(crew_client, clientId="claim-1").status_code

    assert sorted(run_concurrently(submit_keyed_claim, submit_keyed_claim)) == [200, 201]
    assert Expense.objects.count() == 1


def test_crew_list_holds_only_own_claims(crew, crew_client, captain):
    own_claim = ExpenseFactory(user=crew)
    ExpenseFactory(user=captain)

    results = crew_client.get("/api/expenses").json()["results"]

    assert [row["id"] for row in results] == [str(own_claim.id)]


@pytest.mark.parametrize(
    ("status", "expected_status_code"),
    [("submitted", 204), ("approved", 409), ("rejected", 409), ("paid", 409)],
)
def test_claim_can_be_deleted_only_while_submitted(crew, crew_client, status, expected_status_code):
    claim = ExpenseFactory(user=crew, status=status)

    assert crew_client.delete(f"/api/expenses/{claim.id}").status_code == expected_status_code
    assert Expense.objects.exists() == (status != "submitted")
