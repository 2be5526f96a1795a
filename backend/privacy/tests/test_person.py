from io import BytesIO
from pathlib import Path

import pytest
from django.db import models

from accounts.models import User
from expenses.tests.factories import ExpenseFactory
from files.models import StoredFile
from notifications.tests.factories import NotificationFactory
from privacy.erasure import DELETED_RECORDS, RETAINED_RECORDS
from privacy.registry import get_subject_field_name, list_company_models, list_relations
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


def list_labels_about(person):
    return {
        model._meta.label
        for model in list_company_models()
        if (name := get_subject_field_name(model)) and model.objects.filter(**{name: person})
    }


def test_person_fixture_has_a_record_in_every_model_about_people(person):
    models_about_people = filter(get_subject_field_name, list_company_models())

    assert list_labels_about(person) == {model._meta.label for model in models_about_people}


def test_export_holds_own_and_authored_records_with_their_files(office_client, person):
    records, files = export_person(office_client, person)

    assert set(records) == {
        "accounts.user",
        "accounts.devicetoken",
        "accounts.pendinginvitation",
        "bunker.bunkerreading",
        "core.changerecord",
        "expenses.expense",
        "files.storedfile",
        "notifications.notification",
        "planning.absence",
        "planning.assignment",
        "planning.calendarfeed",
        "planning.certificate",
        "tasks.task",
        "tasks.taskevent",
        "tasks.taskphoto",
        "tickets.ticket",
    }
    assert [user["name"] for user in records["accounts.user"]] == ["Jürgen Krause"]
    assert len(files) == 4
    assert person.expenses.get().receipt.original.read() in files.values()


def test_export_joins_its_chunks_into_one_array(office_client, crew, monkeypatch):
    monkeypatch.setattr("privacy.archive.CHUNK_ROW_COUNT", 2)
    notifications = NotificationFactory.create_batch(5, user=crew)

    records, _ = export_person(office_client, crew)

    exported_ids = [row["id"] for row in records["notifications.notification"]]
    assert exported_ids == [str(notification.id) for notification in notifications]


@pytest.mark.parametrize("time", ["2027-01-09T10:00:00Z", "2027-01-09T23:00:00.250Z"])
def test_export_has_times_in_utc_to_the_millisecond(office_client, crew, time):
    ExpenseFactory(user=crew, created_at=time)

    [claim] = export_person(office_client, crew)[0]["expenses.expense"]

    assert (claim["created_at"], claim["paid_at"], claim["amount"]) == (time, None, "42.50")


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


def test_anonymization_removes_an_earlier_name_from_task_notifications(
    office, person, anonymize_person
):
    task = person.created_tasks.get()
    NotificationFactory(user=office, ref_id=task.id, params={"person": "Jürgen Meier"})
    reminder = NotificationFactory(user=office, ref_id=task.id, params={"title": task.title})

    anonymize_person()

    assert list(office.notifications.all()) == [reminder]


def test_anonymization_replaces_the_file_name_of_a_receipt(person, anonymize_person):
    StoredFile.objects.update(name="Taxi Jürgen Krause")

    anonymize_person()

    assert person.expenses.get().receipt.name == "receipt"


def test_anonymization_leaves_only_the_retained_records(person, anonymize_person):
    expected_labels = list_labels_about(person) & set(RETAINED_RECORDS)

    anonymize_person()

    assert list_labels_about(person) == expected_labels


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
