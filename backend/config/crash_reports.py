"""Sentry, without request bodies, local variables, job arguments or personal data."""

from typing import Any

import sentry_sdk
from sentry_sdk.types import Event, Hint

from core.log_formatting import REDACTED, format_redacted_message


def start_crash_reports(dsn: str, **options: Any) -> None:
    sentry_sdk.init(
        dsn=dsn,
        data_collection={
            "user_info": False,
            "cookies": {"mode": "off"},
            "http_headers": {"request": {"mode": "off"}},
            "http_bodies": [],
            "url_query_params": {"mode": "off"},
            "database_query_data": False,
            "queues": False,
            "stack_frame_variables": False,
        },
        max_breadcrumbs=0,
        auto_session_tracking=False,
        before_send=_redact_event,
        **options,
    )


def _redact_event(event: Event, hint: Hint) -> Event:
    """Apply the log's rules to what `data_collection` does not cover."""
    # `transaction` still names the route or the job.
    event.pop("request", None)
    event.pop("extra", None)
    for exception in event.get("exception", {}).get("values", []):
        exception["value"] = REDACTED
    if "log_record" in hint:
        event["logentry"] = {"message": format_redacted_message(hint["log_record"])}
    return event
