import json
import subprocess
import sys

from django.conf import settings

# Sentry patches Django for the life of a process, so the failing request runs in its own.
CRASH_SCRIPT = """
import json, os, sys
import django, sentry_sdk
from config.crash_reports import start_crash_reports

class PrintingTransport(sentry_sdk.Transport):
    def capture_envelope(self, envelope):
        print(json.dumps(envelope.get_event()))

start_crash_reports("http://key@127.0.0.1/1", transport=PrintingTransport)
django.setup()

from django.test import Client
from accounts import sign_in_views

def fail(request, operation, email):
    raise RuntimeError(f"No mailbox {email}")

sign_in_views._enforce_rate_limits = fail
Client(raise_request_exception=False).post(
    "/api/auth/request-code?secret=" + os.environ["PRIVATE_VALUE"],
    {"email": os.environ["PRIVATE_VALUE"] + "@example.nl"},
    content_type="application/json",
    headers={"Authorization": "Token " + os.environ["PRIVATE_VALUE"]},
    REMOTE_ADDR="192.0.2.7",
)
"""


def test_crash_report_names_the_fault_and_nothing_private(monkeypatch):
    monkeypatch.setenv("PRIVATE_VALUE", "janjansen")

    output = subprocess.run(
        [sys.executable, "-c", CRASH_SCRIPT],
        cwd=settings.BASE_DIR,
        capture_output=True,
        text=True,
        check=True,
    ).stdout

    event = json.loads(output.splitlines()[0])
    assert event["exception"]["values"][-1]["type"] == "RuntimeError"
    assert event["transaction"] == "/api/auth/request-code"
    assert "janjansen" not in output
    assert "192.0.2.7" not in output
