import json
import logging
from smtplib import SMTPRecipientsRefused
from uuid import uuid4

import pytest

from core.log_formatting import JsonFormatter

logger = logging.getLogger(__name__)


@pytest.fixture
def read_log(caplog):
    caplog.set_level(logging.INFO)
    return lambda: [json.loads(JsonFormatter().format(record)) for record in caplog.records]


@pytest.mark.parametrize("value", ["jan@example.nl", "Jan", "012345", "/api/calendar/secret.ics"])
def test_text_argument_is_redacted(read_log, value):
    logger.info("Value %s", value)

    assert read_log()[0]["message"] == "Value [redacted]"


def test_ids_numbers_and_job_names_are_kept(read_log):
    job_id = uuid4()

    logger.info("%(name)s[%(id)s] ran %(count)d", {"name": "a.jobs.b", "id": job_id, "count": 2})

    assert read_log()[0]["message"] == f"a.jobs.b[{job_id}] ran 2"


def test_exception_is_logged_without_its_message(read_log):
    try:
        raise SMTPRecipientsRefused({"jan@example.nl": (550, b"Unknown")})
    except SMTPRecipientsRefused as error:
        logger.exception("Mail failed: %s", error)

    [entry] = read_log()
    assert entry["exceptions"][0]["type"] == "smtplib.SMTPRecipientsRefused"
    assert "jan@" not in json.dumps(entry)


def test_request_is_logged_by_route_and_company(read_log, office_client, crew):
    office_client.get(f"/api/users/{crew.id}?name=Jan")

    [entry] = read_log()
    assert (entry["status"], entry["company_id"]) == (200, str(crew.company_id))
    assert entry["route"].startswith("api/users/")
    assert str(crew.id) not in json.dumps(entry)
