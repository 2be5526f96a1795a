import subprocess
import sys
from datetime import timedelta

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from kombu.exceptions import OperationalError

from dev.tickets.bookings import MULTI_LEG_RETURN, ONE_WAY, Booking, parse_flight
from dev.tickets.generator import generate_pdf
from dev.tickets.readers import FIXED_READING, FixedTicketReader
from planning.tests.support import on_first_of_may
from tests.support import get_errors
from tickets.extraction import run_extraction
from tickets.jobs import extract_ticket
from tickets.models import Ticket
from tickets.reader.interface import TicketReading
from tickets.tests.factories import DraftFactory, build_leg

pytestmark = on_first_of_may


@pytest.fixture
def queued_jobs(monkeypatch):
    """Collect the jobs, as a broker without a worker does."""
    jobs = []
    monkeypatch.setattr(
        extract_ticket, "apply_async", lambda arguments, queue: jobs.append((arguments, queue))
    )
    return jobs


def upload_ticket(client, assignment, content):
    form = {"assignmentId": assignment.id, "file": SimpleUploadedFile("e-ticket.pdf", content)}
    return client.post("/api/tickets", form, format="multipart")


def get_ticket(client, ticket_id):
    return client.get(f"/api/tickets/{ticket_id}").json()


def request_extraction(client, ticket_id):
    assert client.post(f"/api/tickets/{ticket_id}/extract").status_code == 202
    return get_ticket(client, ticket_id)


def test_reading_is_a_suggestion_and_fills_no_field(office_client, draft):
    body = request_extraction(office_client, draft.id)

    assert (body["extraction"], body["flightNo"], body["departAt"]) == ("done", "", None)
    assert body["suggestion"]["legs"][0]["flightNo"]["needsCheck"] is False
    assert body["suggestion"]["bookingRef"] == {
        "value": "X7K2PQ",
        "confidence": 0.6,
        "needsCheck": True,
    }


def test_every_leg_is_offered_and_the_assignment_decides_the_selection(
    office_client, assignment, settings
):
    settings.TICKET_READER = "tickets.reader.local.LocalTicketReader"
    flights = [
        "KL1372 OTP AMS 2027-05-10T06:00 2027-05-10T07:55",
        "KL1379 AMS OTP 2027-05-24T20:50 2027-05-25T00:35",
        "KL1374 OTP AMS 2027-06-07T14:00 2027-06-07T15:55",
    ]
    names = ("Dorin Munteanu", "Ion Popescu")
    booking = Booking("X7K2PQ", names, tuple(map(parse_flight, flights)), ONE_WAY.issued_on)
    draft_id = upload_ticket(office_client, assignment, generate_pdf(booking)).json()["id"]

    suggestion = request_extraction(office_client, draft_id)["suggestion"]

    assert [(leg["flightNo"]["value"], leg["isPreselected"]) for leg in suggestion["legs"]] == [
        ("KL1372", True),
        ("KL1379", True),
        ("KL1374", False),
    ]
    assert "popescu" in suggestion["passengerName"]["value"].lower()
    assert len(suggestion["passengerNames"]) == 2


def test_reader_error_fails_the_read_and_manual_entry_saves(office_client, draft, settings):
    settings.TICKET_READER = "dev.tickets.readers.FailingTicketReader"

    body = request_extraction(office_client, draft.id)
    response = office_client.post(f"/api/tickets/{draft.id}/confirm", {"legs": [build_leg()]})

    assert (body["extraction"], body["suggestion"]) == ("failed", None)
    assert response.status_code == 200


def test_file_without_a_flight_fails(office_client, draft, monkeypatch):
    monkeypatch.setattr(FixedTicketReader, "read", lambda *arguments: TicketReading())

    assert request_extraction(office_client, draft.id)["extraction"] == "failed"


@pytest.mark.parametrize(("seconds", "expected"), [(59, "pending"), (61, "failed")])
def test_read_without_a_worker_fails_at_the_deadline(
    office_client, draft, queued_jobs, time_machine, seconds, expected
):
    request_extraction(office_client, draft.id)

    time_machine.shift(timedelta(seconds=seconds))

    assert get_ticket(office_client, draft.id)["extraction"] == expected


def test_read_without_a_broker_fails(office_client, draft, monkeypatch, time_machine):
    def refuse_job(*arguments, **options):
        raise OperationalError

    monkeypatch.setattr(extract_ticket, "apply_async", refuse_job)
    request_extraction(office_client, draft.id)

    time_machine.shift(timedelta(seconds=61))

    assert get_ticket(office_client, draft.id)["extraction"] == "failed"


def test_result_after_the_deadline_is_discarded(office_client, draft, monkeypatch, time_machine):
    def read_slowly(*arguments):
        time_machine.shift(timedelta(seconds=61))
        return FIXED_READING

    monkeypatch.setattr(FixedTicketReader, "read", read_slowly)

    body = request_extraction(office_client, draft.id)

    assert (body["extraction"], body["suggestion"]) == ("failed", None)


def test_repeated_request_queues_one_job_on_the_compute_queue(office_client, draft, queued_jobs):
    request_extraction(office_client, draft.id)
    request_extraction(office_client, draft.id)

    assert [queue for _, queue in queued_jobs] == ["compute"]


def test_read_leaves_a_ticket_that_was_confirmed_meanwhile(office_client, draft, queued_jobs):
    request_extraction(office_client, draft.id)
    office_client.post(f"/api/tickets/{draft.id}/confirm", {"legs": [build_leg()]})

    run_extraction(*queued_jobs[0][0])

    body = get_ticket(office_client, draft.id)
    assert (body["extraction"], body["suggestion"]) == ("none", None)


def test_draft_without_a_file_cannot_be_read(office_client, assignment):
    draft = DraftFactory(assignment=assignment, file=None)

    response = office_client.post(f"/api/tickets/{draft.id}/extract")

    assert get_errors(response) == [("ticket_has_no_file", None)]


@pytest.mark.parametrize(
    ("content", "code"),
    [
        (generate_pdf(ONE_WAY, password="secret"), "file_encrypted"),
        (b"%PDF-1.7 truncated", "file_corrupt"),
    ],
    ids=["encrypted", "corrupt"],
)
def test_unusable_file_is_refused_at_upload(office_client, assignment, content, code):
    assert get_errors(upload_ticket(office_client, assignment, content)) == [(code, "file")]
    assert not Ticket.objects.exists()


def test_original_is_kept_byte_for_byte(office_client, assignment):
    content = generate_pdf(MULTI_LEG_RETURN)

    body = upload_ticket(office_client, assignment, content).json()

    assert (body["fileType"], body["fileName"]) == ("pdf", "e-ticket.pdf")
    assert office_client.get(body["fileUrl"]).content == content


def test_web_process_does_not_load_the_ocr_runtime():
    script = "import sys, config.asgi, config.urls; print('onnxruntime' in sys.modules)"

    output = subprocess.check_output([sys.executable, "-c", script], text=True)

    assert output.strip() == "False"
