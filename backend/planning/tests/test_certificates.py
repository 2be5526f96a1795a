import pytest

from core.tenancy import company_scope
from files.models import StoredFile
from files.tests.factories import StoredFileFactory
from files.tests.samples import build_upload
from planning.services.certificate_reminders import send_certificate_reminders
from planning.tests.factories import CertificateFactory
from planning.tests.support import list_messages, on_first_of_may, to_date, to_time

pytestmark = on_first_of_may


def send_reminders(company):
    with company_scope(company.id):
        send_certificate_reminders(company)


def test_holder_can_open_the_uploaded_scan(office_client, crew_client, crew):
    body = {"userId": crew.id, "kind": "adn", "expiresOn": "2030-01-01", "scan": build_upload()}

    certificate = office_client.post("/api/certificates", body, format="multipart").json()

    response = crew_client.get(f"/api/certificates/{certificate['id']}/scan")
    assert response["Content-Type"] == certificate["scanContentType"] == "image/jpeg"


def test_removing_the_scan_deletes_its_file(office_client):
    certificate = CertificateFactory(scan=StoredFileFactory())

    response = office_client.patch(f"/api/certificates/{certificate.id}", {"scan": None})

    assert response.json()["scanContentType"] is None
    assert not StoredFile.objects.exists()


@pytest.mark.parametrize(("day", "status"), [(0, "expired"), (1, "expiring"), (92, "valid")])
def test_status_follows_the_expiry_date(crew_client, crew, day, status):
    CertificateFactory(user=crew, expires_on=to_date(day))
    CertificateFactory()

    results = crew_client.get("/api/certificates").json()["results"]

    assert [item["status"] for item in results] == [status]


@pytest.mark.parametrize(("status", "count"), [("expired", 1), ("expiring", 2), ("valid", 1)])
def test_list_is_filtered_by_status(office_client, status, count):
    for day in (0, 1, 91, 92):
        CertificateFactory(expires_on=to_date(day))

    results = office_client.get("/api/certificates", {"status": status}).json()["results"]

    assert [item["status"] for item in results] == [status] * count


def test_reminders_go_out_at_ninety_thirty_and_seven_days(company, office, crew, time_machine):
    CertificateFactory(user=crew, expires_on=to_date(100))
    counts = []

    for remaining_days in (91, 90, 90, 31, 30, 8, 7, 0, -1):
        time_machine.move_to(to_time(100 - remaining_days))
        send_reminders(company)
        counts.append(crew.notifications.count())

    assert counts == [0, 1, 1, 1, 2, 2, 3, 3, 3]
    assert list_messages(office) == ["crew_certificate_expiring"] * 3


def test_renewed_certificate_gets_no_reminder(company, crew):
    for day in (5, 500):
        CertificateFactory(user=crew, expires_on=to_date(day))

    send_reminders(company)

    assert list_messages(crew) == []


def test_reminder_names_a_certificate_of_another_kind(company, crew, crew_client):
    CertificateFactory(user=crew, kind="other", name="First aid", expires_on=to_date(5))

    send_reminders(company)

    (notification,) = crew_client.get("/api/notifications").json()["results"]
    assert notification["body"].startswith("First aid ")
