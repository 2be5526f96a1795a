from io import BytesIO
from pathlib import Path

import pytest
from django.db import models

from accounts.models import User
from expenses.tests.factories import ExpenseFactory
from notifications.tests.factories import NotificationFactory
from privacy.erasure import DELETED_RECORDS, RETAINED_RECORDS
from privacy.registry import list_company_models, list_relations
from privacy.tests.archives import read_archive
from tests.support import get_errors


def export_person(client, person):
    return read_archive(BytesIO(client.get(f"/api/users/{person.id}/export").getvalue()))


@pytest.fixture
def anonymize_person(office_client, person):
    def deactivate_and_anonymize():
        office_client.patch(f"/api/users/{person.id}", {"active": False})
        return office_client.post(f"/api/users/{person.id}/anonymize")

    return deactivate_and_anonymize


def test_export_holds_own_and_authored_records_with_their_files(office_client, person):
    records, files = export_person(office_client, person)

    assert set(records) == {
        "accounts.user",
        "accounts.devicetoken",
        "expenses.expense",
        "files.storedfile",
        "planning.absence",
        "planning.assignment",
        "planning.certificate",
        "tasks.task",
        "tasks.taskphoto",
        "tickets.ticket",
    }
    assert [user["name"] for user in records["accounts.user"]] == ["Jürgen Krause"]
    assert len(files) == 4
    assert person.expenses.get().receipt.original.read() in files.values()


def test_export_leaves_out_a_claim_that_the_person_only_decided(office_client, office):
    ExpenseFactory(decided_by=office)

    records, files = export_person(office_client, office)

    assert ("expenses.expense" in records, files) == (False, {})


def test_export_holds_no_token_hash(office_client, person):
    records, _ = export_person(office_client, person)

    assert person.device_tokens.get().key_hash not in str(records)


def test_active_person_cannot_be_anonymized(office_client, person):
    response = office_client.post(f"/api/users/{person.id}/anonymize")

    assert (response.status_code, get_errors(response)) == (409, [("user_active", None)])


def test_no_table_identifies_an_anonymized_person(office, office_client, person, anonymize_person):
    NotificationFactory(user=office, params={"person": person.name})
    NotificationFactory(user=office, ref_id=person.id, params={"person": "J. Krause"})
    ExpenseFactory(user=person, status="rejected", reject_reason="Jürgen’s private trip")
    office_client.patch(f"/api/assignments/{person.assignments.get().id}", {"note": "Call Jürgen"})

    anonymize_person()

    all_rows = str([list(model.objects.values()) for model in list_company_models()])
    assert [text for text in ("Jürgen", "Krause", "juergen@", "555010") if text in all_rows] == []


def test_anonymization_keeps_the_plan_and_the_books(person, anonymize_person):
    anonymize_person()

    assert person.assignments.count() == 1
    assert str(person.expenses.get().amount) == "42.50"


def test_anonymization_deletes_absences_and_certificate_scans(person, anonymize_person):
    scan_path = Path(person.certificates.get().scan.original.path)

    anonymize_person()

    assert (person.absences.count(), person.certificates.count()) == (0, 0)
    assert not scan_path.exists()


def test_repeated_anonymization_changes_nothing(anonymize_person):
    assert anonymize_person().json() == anonymize_person().json()


def test_anonymized_person_cannot_be_reactivated(office_client, person, anonymize_person):
    anonymize_person()

    response = office_client.patch(f"/api/users/{person.id}", {"active": True})

    assert get_errors(response) == [("user_anonymized", None)]


def test_every_model_that_can_hold_personal_data_has_an_erasure_rule():
    personal_labels = {
        model._meta.label
        for model in list_company_models()
        if list_relations(model, User)
        or any(isinstance(field, models.JSONField) for field in model._meta.fields)
    }

    assert personal_labels == DELETED_RECORDS | set(RETAINED_RECORDS)
